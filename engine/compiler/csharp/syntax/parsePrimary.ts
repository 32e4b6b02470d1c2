import type { ArgumentSyntax, ExpressionSyntax, TypeSyntax } from '../../classModel/syntaxTree';
import { parseParenthesized } from '../../syntax/parseCommonStatement';
import type { CSharpParser } from './CSharpParser';
import { parseArguments, scanDeclaration } from './parseArguments';
import { parseNew } from './parseCreation';
import { createHelperCall, createLiteral, parseLiteral } from './parseLiteral';
import { parseParameterList } from './parseSignature';
import {
  createNamedType,
  isTypeKeyword,
  parseType,
  scanOrRewind,
  scanTypeArguments,
  skipGlobalAlias,
} from './parseType';

const TOKENS_AFTER_TYPE_ARGUMENTS = [
  '(',
  ')',
  ']',
  '}',
  ':',
  ';',
  ',',
  '.',
  '?',
  '==',
  '!=',
  '|',
  '^',
  '&&',
  '||',
  '&',
  '[',
  '=>',
];
const UNSUPPORTED_KEYWORDS = new Set(['ref', 'fixed', 'unsafe', '&', '*']);
const BYTE_COUNTS = new Map(
  Object.entries({
    bool: 1,
    byte: 1,
    sbyte: 1,
    char: 2,
    short: 2,
    ushort: 2,
    int: 4,
    uint: 4,
    float: 4,
    long: 8,
    ulong: 8,
    double: 8,
    decimal: 16,
  }),
);

function parseTypeArgumentsOfName(parser: CSharpParser): TypeSyntax[] {
  const scan = () => {
    const types = scanTypeArguments(parser);
    return types &&
      (parser.isAtEnd || TOKENS_AFTER_TYPE_ARGUMENTS.some((text) => parser.isAt(text)))
      ? types
      : null;
  };
  return (parser.isAt('<') && scanOrRewind(parser, scan)) || [];
}

/** Parses the `(a, (b, c))` after `var`. */
function parseDesignation(parser: CSharpParser): ExpressionSyntax {
  const { start } = parser.current;
  if (!parser.accept('('))
    return {
      kind: 'declaration',
      type: createNamedType('var', parser.current),
      name: parser.parseName(),
      ...parser.getSpanFrom(start),
    };
  return {
    kind: 'tuple',
    elements: parser.parseList(')', () => ({
      value: parser.parseNested(() => parseDesignation(parser)),
    })),
    ...parser.getSpanFrom(start),
  };
}

function isAtDeconstruction(parser: CSharpParser): boolean {
  if (!parser.isAt('var') || !parser.isAt('(', 1)) return false;
  const end = parser.findEndOfParentheses(1);
  return ['=', 'in', ',', ')'].some((text) => parser.isAt(text, end));
}

function parseParenthesesOrTuple(parser: CSharpParser): ExpressionSyntax {
  const { start } = parser.advance();
  const elements = parser.parseList(')', (): ArgumentSyntax => {
    const name = parser.isAtIdentifier() && parser.isAt(':', 1) ? parser.advance().text : undefined;
    if (name) parser.advance();
    return { name, value: scanDeclaration(parser) ?? parser.parseExpression() };
  });
  if (elements.length === 0) parser.fail('expectedExpression', {}, parser.peek(-1));
  if (elements.length > 1) return { kind: 'tuple', elements, ...parser.getSpanFrom(start) };
  return { ...elements[0].value, ...parser.getSpanFrom(start) };
}

function parseNameOf(parser: CSharpParser): ExpressionSyntax {
  const { start } = parser.advance();
  const operand = parseParenthesized(parser, () => parser.parseExpression());
  if (operand.kind !== 'name' && operand.kind !== 'member')
    return parser.fail('expectedIdentifier', {}, operand);
  return createLiteral(operand.name.text, 'string', parser.getSpanFrom(start));
}

function parseKeywordExpression(parser: CSharpParser): ExpressionSyntax {
  const token = parser.advance();
  const getSpan = () => parser.getSpanFrom(token.start);
  const parseTypeOperand = () => parseParenthesized(parser, () => parseType(parser));
  switch (token.text) {
    case 'this':
    case 'base':
      return { kind: token.text, ...getSpan() };
    case 'new':
      return parseNew(parser, token.start);
    case 'stackalloc':
      return createHelperCall('CreateSpan', [parseNew(parser, token.start)], getSpan());
    case 'default':
      return { kind: 'default', type: parser.isAt('(') ? parseTypeOperand() : null, ...getSpan() };
    case 'typeof':
      return {
        kind: 'helperCall',
        name: 'GetTypeOf',
        typeArguments: [parseTypeOperand()],
        arguments: [],
        ...getSpan(),
      };
    case 'checked':
    case 'unchecked':
      return {
        kind: 'overflowContext',
        isChecked: token.text === 'checked',
        operand: parseParenthesized(parser, () => parser.parseExpression()),
        ...getSpan(),
      };
    case 'sizeof': {
      const type = parseTypeOperand();
      return createLiteral(
        (type.kind === 'name' && BYTE_COUNTS.get(type.name.text)) ||
          parser.failUnsupported('sizeof', token),
        'int32',
        getSpan(),
      );
    }
    case 'delegate': {
      const parameters = parser.isAt('(') ? parseParameterList(parser) : null;
      if (!parser.isAt('{')) parser.require('{');
      return { kind: 'lambda', parameters, body: parser.parseFunctionBody().body, ...getSpan() };
    }
    default:
      parser.index--;
      return parser.fail('expectedExpression');
  }
}

function parsePrimary(parser: CSharpParser): ExpressionSyntax {
  skipGlobalAlias(parser);
  const token = parser.current;
  const { kind, text, start, end } = token;
  if (kind === 'identifier' || isTypeKeyword(token)) {
    if (text === 'nameof' && parser.isAt('(', 1)) return parseNameOf(parser);
    const isDeconstruction = isAtDeconstruction(parser);
    parser.advance();
    return isDeconstruction
      ? parseDesignation(parser)
      : {
          kind: 'name',
          name: { text, start, end },
          typeArguments: parseTypeArgumentsOfName(parser),
          ...parser.getSpanFrom(start),
        };
  }
  const literal = parseLiteral(parser);
  if (literal) return literal;
  if (UNSUPPORTED_KEYWORDS.has(text)) parser.failUnsupported(text);
  if (kind === 'keyword') return parseKeywordExpression(parser);
  if (parser.isAt('(')) return parseParenthesesOrTuple(parser);
  if (!parser.accept('[')) return parser.fail('expectedExpression');
  const elements = parser.parseList(
    ']',
    () => ({ isSpread: parser.accept('..'), value: parser.parseExpression() }),
    true,
  );
  return { kind: 'collection', elements, ...parser.getSpanFrom(start) };
}

function parseCall(parser: CSharpParser, callee: ExpressionSyntax): ExpressionSyntax {
  const values = parseArguments(parser, ')');
  const span = parser.getSpanFrom(callee.start);
  const isHelper =
    parser.isSynthesized &&
    callee.kind === 'member' &&
    callee.target.kind === 'name' &&
    callee.target.name.text === '__helpers';
  return isHelper
    ? {
        kind: 'helperCall',
        name: callee.name.text,
        typeArguments: [],
        arguments: values.map(({ value }) => value),
        ...span,
      }
    : { kind: 'call', callee, arguments: values, ...span };
}

/** `?[` is an access only without a space, which tells it from `c ? [a] : [b]`. */
function isAtConditionalAccess(parser: CSharpParser): boolean {
  return (
    parser.isAt('?') &&
    (parser.isAt('.', 1) || (parser.isAt('[', 1) && parser.current.end === parser.peek(1).start))
  );
}

function parseSuffixes(parser: CSharpParser, first: ExpressionSyntax): ExpressionSyntax {
  const getSpan = () => parser.getSpanFrom(first.start);
  for (let target = first; ; parser.enterLevel()) {
    if (parser.current.kind !== 'punctuator') return target;
    const { text } = parser.current;
    if (parser.accept('.'))
      target = {
        kind: 'member',
        target,
        name: parser.parseName(),
        typeArguments: parseTypeArgumentsOfName(parser),
        ...getSpan(),
      };
    else if (parser.accept('(')) target = parseCall(parser, target);
    else if (parser.accept('['))
      target = { kind: 'index', target, arguments: parseArguments(parser, ']'), ...getSpan() };
    else if (text === '++' || text === '--')
      target = {
        kind: 'increment',
        operator: text,
        isPrefix: false,
        operand: target,
        start: first.start,
        end: parser.advance().end,
      };
    else if (text === '->') parser.failUnsupported(text);
    else if (isAtConditionalAccess(parser)) {
      const { start, end } = parser.advance();
      return {
        kind: 'conditionalAccess',
        target,
        whenNotNull: parser.parseNested(() =>
          parseSuffixes(parser, { kind: 'conditionalReceiver', start, end }),
        ),
        ...getSpan(),
      };
    } else if (!parser.accept('!')) return target;
  }
}

export function parsePostfix(parser: CSharpParser): ExpressionSyntax {
  return parseSuffixes(parser, parsePrimary(parser));
}
