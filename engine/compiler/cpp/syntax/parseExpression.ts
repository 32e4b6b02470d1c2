import {
  ASSIGNMENT_OPERATORS,
  C_PRECEDENCES,
  parseBinaryExpression,
} from '../../syntax/parseBinaryExpression';
import { parseLambda } from './parseLambda';
import { parseName } from './parseName';
import type { Parser } from './Parser';
import {
  BUILTIN_KEYWORDS,
  isAtType,
  parsePointerOperators,
  parseTypeId,
  parseTypeSpecifiers,
} from './parseType';
import type { ArgumentNode, Expansion, ExpressionNode, Initializer, TypeNode } from './syntaxTree';
import type { CppToken } from './tokens';
import { parseLiteral, parsePrefixedLiteral } from './parseLiteral';
import { isMemberPointerAccess } from './syntaxTree';

const TEMPLATE_PRECEDENCES = new Map(
  [...C_PRECEDENCES].filter(([operator]) => operator !== '>' && operator !== '>>'),
);
const ARITHMETIC_PRECEDENCES = new Map(
  [...C_PRECEDENCES].filter(([operator]) => '+-*/%'.includes(operator)),
);

export function parseWithExpansion<Node>(
  parser: Parser,
  parse: () => Node,
): Node | Expansion<Node> {
  const { index, token } = parser;
  const pattern = parse();
  return parser.accept('...')
    ? { kind: 'expansion', token, pattern, names: parser.listNamesFrom(index) }
    : pattern;
}

function parseArguments(parser: Parser, closer: string): ArgumentNode[] {
  parser.advance();
  return parser.parseList(
    closer,
    () => parseWithExpansion(parser, () => parseAssignment(parser)),
    closer === '}',
  );
}

function parseList(parser: Parser): ExpressionNode {
  return { kind: 'list', token: parser.token, items: parseArguments(parser, '}') };
}

export function parseInitializer(parser: Parser): Initializer | null {
  if (parser.accept('=')) return { style: 'copy', arguments: [parseAssignment(parser)] };
  if (parser.isAt('(')) return { style: 'direct', arguments: parseArguments(parser, ')') };
  return parser.isAt('{') ? { style: 'list', arguments: [parseList(parser)] } : null;
}

export function parseParenthesized(parser: Parser): ExpressionNode {
  parser.require('(');
  const expression = parseExpression(parser);
  parser.expect(')');
  return expression;
}

/** Parses `(Type)` if that is at the cursor. */
function attemptParenthesizedType(parser: Parser): TypeNode | null {
  if (!parser.isAt('(')) return null;
  parser.index++;
  const isType = isAtType(parser);
  parser.index--;
  if (!isType) return null;
  return parser.attempt(() => {
    parser.advance();
    const type = parseTypeId(parser);
    return type.kind !== 'functionType' && parser.accept(')') ? type : null;
  });
}

/** Returns the index of the `...` of the fold expression whose `(` is at the cursor, or -1. */
function findFoldEllipsis(parser: Parser): number {
  for (
    let distance = 1, depth = 0;
    depth >= 0 && !parser.isAt(';', distance) && parser.peek(distance).kind !== 'end';
    distance++
  ) {
    if (depth === 0 && parser.isAt('...', distance) && !parser.isAt('sizeof', distance - 1))
      return parser.index + distance;
    depth += Number(parser.isAtAny('( { [', distance)) - Number(parser.isAtAny(') } ]', distance));
  }
  return -1;
}

function parseFold(parser: Parser): ExpressionNode {
  const token = parser.takeToken();
  let operator = '';
  const takeOperator = () => {
    const { text, tokenCount } = parser.peekOperator();
    operator = text;
    parser.index += tokenCount;
  };
  const parseOperand = (): Expansion<ExpressionNode> => {
    const { index } = parser;
    return {
      kind: 'expansion',
      token,
      pattern: parseUnary(parser),
      names: parser.listNamesFrom(index),
    };
  };
  const left = parser.isAt('...') ? null : parseOperand();
  if (left) takeOperator();
  parser.require('...');
  if (!parser.isAt(')')) takeOperator();
  const right = parser.isAt(')') ? null : parseOperand();
  parser.require(')');
  return { kind: 'fold', token, operator, left, right };
}

function parsePrimary(parser: Parser): ExpressionNode {
  const { token } = parser;
  if (/^(number|string|character)$/.test(token.kind) || parser.isAtAny('true false nullptr'))
    return parseLiteral(parser);
  if (parser.accept('this')) {
    parser.recordUse('this');
    return { kind: 'this', token };
  }
  if (parser.isAt('[')) return parseLambda(parser);
  if (parser.isAt('('))
    return findFoldEllipsis(parser) >= 0
      ? parseFold(parser)
      : { kind: 'parenthesized', token, operand: parseParenthesized(parser) };
  if (parser.accept('typeid'))
    return {
      kind: 'typeid',
      token,
      operand: attemptParenthesizedType(parser) ?? parseParenthesized(parser),
    };
  if (parser.isAtAny('static_cast dynamic_cast const_cast reinterpret_cast')) {
    parser.advance();
    parser.require('<');
    const type = parseTypeId(parser);
    parser.require('>');
    return { kind: 'cast', token, keyword: token.text, type, operand: parseParenthesized(parser) };
  }
  if (parser.isAtAny(`${BUILTIN_KEYWORDS} typename decltype`)) {
    const { type } = parseTypeSpecifiers(parser);
    const initializer = parser.isAtAny('( {') ? parseInitializer(parser) : null;
    if (type.kind === 'namedType' && token.text === 'decltype' && initializer?.style !== 'list') {
      const callee: ExpressionNode = { kind: 'name', token: type.name.last.token, name: type.name };
      return initializer ? createCall(callee, initializer.arguments) : callee;
    }
    return {
      kind: 'construct',
      token,
      type,
      initializer: initializer ?? parser.fail('expectedExpression', {}, token),
    };
  }
  if (parser.accept('alignof'))
    return {
      kind: 'alignof',
      token,
      operand: attemptParenthesizedType(parser) ?? parseParenthesized(parser),
    };
  if (parser.isAtAny('noexcept asm')) parser.failUnsupported(token.text);
  const prefixed = parsePrefixedLiteral(parser);
  if (prefixed) return prefixed;
  if (!parser.isAtIdentifier() && !parser.isAtAny(':: operator')) parser.fail('expectedExpression');
  const name = parseName(parser, 'expression');
  parser.recordUse(name.last.text);
  if (
    !parser.isAt('{') ||
    (name.qualifiers.length === 0 && parser.scope.find(name.last.text) === 'value')
  )
    return { kind: 'name', token: name.last.token, name };
  return {
    kind: 'construct',
    token,
    type: { kind: 'namedType', name },
    initializer: { style: 'list', arguments: [parseList(parser)] },
  };
}

/** `object.*member` is parsed as `member(object)`, and `(object.*member)(value)` as `member(object, value)`. */
function createCall(callee: ExpressionNode, values: ArgumentNode[]): ExpressionNode {
  const inner = callee.kind === 'parenthesized' ? callee.operand : callee;
  return inner !== callee && inner.kind === 'call' && isMemberPointerAccess(inner)
    ? { ...inner, arguments: [...inner.arguments, ...values] }
    : { kind: 'call', token: callee.token, callee, arguments: values };
}

function parsePostfix(parser: Parser): ExpressionNode {
  for (let operand = parsePrimary(parser); ; parser.enterLevel()) {
    const { token } = parser;
    if (parser.isAt('(')) operand = createCall(operand, parseArguments(parser, ')'));
    else if (parser.accept('.*') || parser.accept('->*'))
      operand = {
        kind: 'call',
        token,
        callee: parsePostfix(parser),
        arguments: [
          token.text === '.*' ? operand : { kind: 'unary', token, operator: '*', operand },
        ],
      };
    else if (parser.accept('[')) {
      operand = {
        kind: 'binary',
        token,
        operator: '[]',
        left: operand,
        right: parseExpression(parser),
      };
      parser.expect(']');
    } else if (parser.accept('.') || parser.accept('->')) {
      const name = parseName(parser, 'member');
      operand = {
        kind: 'member',
        token: name.last.token,
        object: operand,
        name,
        isArrow: token.text === '->',
      };
    } else if (parser.isAtAny('++ --'))
      operand = { kind: 'postfix', token, operator: parser.advance().text, operand };
    else return operand;
  }
}

function parseArrayLengths(parser: Parser, target: TypeNode): TypeNode {
  if (!parser.accept('[')) return target;
  const length = parser.isAt(']') ? null : parseExpression(parser);
  parser.require(']');
  return {
    kind: 'arrayType',
    length,
    target: parser.parseNested(() => parseArrayLengths(parser, target)),
  };
}

function parseNew(parser: Parser): ExpressionNode {
  const token = parser.takeToken();
  if (parser.isAt('(') && parser.isAt('nothrow', parser.isAt('::', 2) ? 3 : 1))
    parser.skipBalanced('(', ')');
  const parenthesizedType = attemptParenthesizedType(parser);
  if (!parenthesizedType && parser.isAt('(')) parser.failUnsupported('new (address)');
  const type =
    parenthesizedType ??
    parseArrayLengths(parser, parsePointerOperators(parser, parseTypeSpecifiers(parser).type));
  return {
    kind: 'new',
    token,
    type,
    initializer: parser.isAtAny('( {') ? parseInitializer(parser) : null,
  };
}

function parseSizeof(parser: Parser): ExpressionNode {
  const token = parser.takeToken();
  if (!parser.accept('...'))
    return {
      kind: 'sizeof',
      token,
      operand: attemptParenthesizedType(parser) ?? parseUnary(parser),
    };
  return { kind: 'packSize', token: parseParenthesized(parser).token };
}

function parseUnary(parser: Parser): ExpressionNode {
  return parser.parseNested((): ExpressionNode => {
    const { token } = parser;
    if (parser.isAtAny('+ - ! ~ * & ++ --'))
      return { kind: 'unary', token, operator: parser.advance().text, operand: parseUnary(parser) };
    if (parser.isAt('sizeof')) return parseSizeof(parser);
    if (parser.isAt('new')) return parseNew(parser);
    if (parser.accept('delete')) {
      const isArray = parser.accept('[');
      if (isArray) parser.require(']');
      return { kind: 'delete', token, isArray, operand: parseUnary(parser) };
    }
    const type = attemptParenthesizedType(parser);
    if (!type) return parsePostfix(parser);
    if (parser.isAt('{'))
      return {
        kind: 'construct',
        token,
        type,
        initializer: { style: 'list', arguments: [parseList(parser)] },
      };
    return { kind: 'cast', token, keyword: '(', type, operand: parseUnary(parser) };
  });
}

function parseBinary(parser: Parser, precedences: ReadonlyMap<string, number>): ExpressionNode {
  return parseBinaryExpression<ExpressionNode>(parser, {
    precedences,
    parseOperand: () => parseUnary(parser),
    finishBinary: (operator, left, parseRight) => ({
      kind: 'binary',
      token: parser.peek(-1) as CppToken,
      operator,
      left,
      right: parseRight(),
    }),
  });
}

/** Parses a template argument, in which `>` is not an operator. */
export function parseTemplateValue(parser: Parser, allowsLogical: boolean): ExpressionNode {
  const value = parseBinary(parser, allowsLogical ? TEMPLATE_PRECEDENCES : ARITHMETIC_PRECEDENCES);
  const { token } = parser;
  if (!allowsLogical || !parser.accept('?')) return value;
  const whenTrue = parseExpression(parser);
  parser.require(':');
  return {
    kind: 'conditional',
    token,
    condition: value,
    whenTrue,
    whenFalse: parser.parseNested(() => parseTemplateValue(parser, true)),
  };
}

export function parseConditional(parser: Parser): ExpressionNode {
  const condition = parseBinary(parser, C_PRECEDENCES);
  const { token } = parser;
  if (!parser.accept('?')) return condition;
  const whenTrue = parseExpression(parser);
  const isUnfinished = !parser.isAt(':');
  parser.expect(':');
  return isUnfinished
    ? whenTrue
    : { kind: 'conditional', token, condition, whenTrue, whenFalse: parseAssignment(parser) };
}

export function parseAssignment(parser: Parser): ExpressionNode {
  return parser.parseNested((): ExpressionNode => {
    if (parser.isAt('{')) return parseList(parser);
    if (parser.isAt('.') && parser.isAt('=', 2)) {
      parser.advance();
      const token = parser.takeIdentifier();
      parser.advance();
      return { kind: 'designated', token, operand: parseAssignment(parser) };
    }
    if (parser.isAt('throw'))
      return {
        kind: 'throw',
        token: parser.takeToken(),
        operand: parser.isAtAny('; ) :') ? null : parseAssignment(parser),
      };
    const left = parseConditional(parser);
    const { token } = parser;
    const { text, tokenCount } = parser.peekOperator();
    if (!ASSIGNMENT_OPERATORS.has(text)) return left;
    parser.index += tokenCount;
    return { kind: 'binary', token, operator: text, left, right: parseAssignment(parser) };
  });
}

export function parseExpression(parser: Parser): ExpressionNode {
  const { depth } = parser;
  let left = parseAssignment(parser);
  while (parser.isAt(',')) {
    parser.enterLevel();
    left = {
      kind: 'binary',
      token: parser.takeToken(),
      operator: ',',
      left,
      right: parseAssignment(parser),
    };
  }
  parser.depth = depth;
  return left;
}
