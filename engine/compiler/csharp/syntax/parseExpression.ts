import type { CaseLabel, ExpressionSyntax, TypeSyntax } from '../../classModel/syntaxTree';
import type { BinaryGrammar } from '../../syntax/parseBinaryExpression';
import {
  ASSIGNMENT_OPERATORS,
  C_PRECEDENCES,
  parseBinaryExpression,
} from '../../syntax/parseBinaryExpression';
import { createAsyncBody, createAwait } from '../asyncFunctions';
import type { CSharpParser } from './CSharpParser';
import { parseInitializer } from './parseCreation';
import { createHelperCall, createLiteral, findMinimumLiteral } from './parseLiteral';
import { parsePostfix } from './parsePrimary';
import { isAtQuery, parseQuery, QUERY_KEYWORDS } from './parseQuery';
import { parseParameter } from './parseSignature';
import {
  canStartExpression,
  parseType,
  ROLES_BY_KEYWORD,
  scanOrRewind,
  scanType,
} from './parseType';

const RELATIONAL_PRECEDENCE = C_PRECEDENCES.get('<') as number;
const PRECEDENCES = new Map([
  ...C_PRECEDENCES,
  ['??', 5],
  ['is', RELATIONAL_PRECEDENCE],
  ['as', RELATIONAL_PRECEDENCE],
  ['>>>', C_PRECEDENCES.get('>>') as number],
]);
const PREFIX_OPERATORS = new Set(['+', '-', '!', '~', '++', '--', '^']);
const WORDS_AFTER_OPERANDS = new Set([...QUERY_KEYWORDS, 'with', 'and', 'or', 'when']);

function isAtLambda(parser: CSharpParser): boolean {
  let distance = Number(parser.isAt('static'));
  if (parser.isAt('async', distance) && !parser.isAt('=>', distance + 1)) distance++;
  if (parser.isAtIdentifier(distance)) return parser.isAt('=>', distance + 1);
  return parser.isAt('(', distance) && parser.isAt('=>', parser.findEndOfParentheses(distance));
}

function parseLambda(parser: CSharpParser): ExpressionSyntax {
  const { start } = parser.current;
  parser.accept('static');
  const isAsync = !parser.isAt('=>', 1) && parser.accept('async');
  const parameters = parser.accept('(')
    ? parser.parseList(')', () => parseParameter(parser, true))
    : [{ name: parser.parseName(), type: null }];
  parser.require('=>');
  const { body } = parser.parseFunctionBody();
  const span = parser.getSpanFrom(start);
  return {
    kind: 'lambda',
    parameters,
    body: isAsync ? createAsyncBody(body, span) : body,
    ...span,
  };
}

/** `a?.b = c` assigns only if `a` is not null. */
function createAssignment(
  operator: string | null,
  target: ExpressionSyntax,
  value: ExpressionSyntax,
): ExpressionSyntax {
  const span = { start: target.start, end: value.end };
  if (target.kind === 'conditionalAccess')
    return {
      ...target,
      ...span,
      whenNotNull: createAssignment(operator, target.whenNotNull, value),
    };
  return { kind: 'assignment', operator, target, value, ...span };
}

export function parseExpression(parser: CSharpParser): ExpressionSyntax {
  if (isAtLambda(parser)) return parseLambda(parser);
  if (isAtQuery(parser)) return parseQuery(parser);
  const left = parser.parseBinary();
  if (parser.accept('?')) {
    const whenTrue = parser.parseExpression();
    return {
      kind: 'conditional',
      condition: left,
      whenTrue,
      whenFalse: parser.parseExpressionAfter(':'),
      ...parser.getSpanFrom(left.start),
    };
  }
  const { text, tokenCount } = parser.peekOperator();
  if (!ASSIGNMENT_OPERATORS.has(text)) return left;
  parser.index += tokenCount;
  return createAssignment(text.slice(0, -1) || null, left, parser.parseExpression());
}

export function parseCaseLabel(parser: CSharpParser): CaseLabel {
  const { start } = parser.current;
  return {
    pattern: parser.parsePattern(),
    guard: parser.accept('when') ? parser.parseBinary() : null,
    ...parser.getSpanFrom(start),
  };
}

function parseSwitchArms(parser: CSharpParser, operand: ExpressionSyntax): ExpressionSyntax {
  parser.require('{');
  const arms = parser.parseList(
    '}',
    () => {
      const label = parseCaseLabel(parser);
      return { label, value: parser.parseExpressionAfter('=>') };
    },
    true,
  );
  return { kind: 'switch', operand, arms, ...parser.getSpanFrom(operand.start) };
}

function parseRange(parser: CSharpParser): ExpressionSyntax {
  const token = parser.current;
  const first = parser.isAt('..') ? createLiteral(0, 'int32', token) : parser.parseUnary();
  if (!parser.accept('..')) return first;
  const last = canStartExpression(parser.current)
    ? parser.parseUnary()
    : createHelperCall('CreateIndexFromEnd', [createLiteral(0, 'int32', token)], token);
  return createHelperCall('CreateRange', [first, last], parser.getSpanFrom(token.start));
}

function parseOperand(parser: CSharpParser): ExpressionSyntax {
  let operand = parseRange(parser);
  while (parser.isAt('switch') || (parser.isAt('with') && parser.isAt('{', 1))) {
    parser.enterLevel();
    operand =
      parser.advance().text === 'switch'
        ? parseSwitchArms(parser, operand)
        : {
            kind: 'with',
            operand,
            initializer: parseInitializer(parser),
            ...parser.getSpanFrom(operand.start),
          };
  }
  return operand;
}

export function parseBinary(parser: CSharpParser, minimumPrecedence: number): ExpressionSyntax {
  const grammar: BinaryGrammar<ExpressionSyntax> = {
    precedences: PRECEDENCES,
    parseOperand: () => parseOperand(parser),
    finishBinary(operator, left, parseRight) {
      if (operator === 'is')
        return {
          kind: 'is',
          operand: left,
          pattern: parser.parsePattern(),
          ...parser.getSpanFrom(left.start),
        };
      if (operator === 'as')
        return {
          kind: 'as',
          operand: left,
          type: parseType(parser, true),
          ...parser.getSpanFrom(left.start),
        };
      const right = operator === '??' ? parser.parseBinary() : parseRight();
      return { kind: 'binary', operator, left, right, start: left.start, end: right.end };
    },
  };
  return parseBinaryExpression(parser, grammar, minimumPrecedence);
}

/** In `(a) - b`, `a` is a value unless it can only be a type. */
export function scanCastType(parser: CSharpParser): TypeSyntax | null {
  return scanOrRewind(parser, () => {
    const type = parser.accept('(') ? scanType(parser) : null;
    if (!type || !parser.accept(')') || !canStartExpression(parser.current)) return null;
    const { kind, text } = parser.current;
    const isOnlyType =
      type.kind === 'name'
        ? type.typeArguments.length > 0 || ROLES_BY_KEYWORD.has(type.name.text)
        : type.kind !== 'tuple';
    const isOperand =
      kind === 'punctuator'
        ? text === '(' || text === '~' || (text === '!' && canStartExpression(parser.peek(1)))
        : !(kind === 'identifier' && WORDS_AFTER_OPERANDS.has(text));
    return isOnlyType || isOperand ? type : null;
  });
}

function parsePrefix(parser: CSharpParser): ExpressionSyntax {
  const { text: operator, start } = parser.advance();
  const minimum =
    operator === '-' && !parser.isAt('.', 1) ? findMinimumLiteral(parser.current) : null;
  if (minimum) {
    parser.advance();
    return minimum;
  }
  const operand = parser.parseUnary();
  const span = parser.getSpanFrom(start);
  if (operator === '^') return createHelperCall('CreateIndexFromEnd', [operand], span);
  return operator === '++' || operator === '--'
    ? { kind: 'increment', operator, isPrefix: true, operand, ...span }
    : { kind: 'unary', operator, operand, ...span };
}

function parseAwait(parser: CSharpParser): ExpressionSyntax {
  const { start } = parser.advance();
  if (parser.isAt('foreach') || parser.isAt('using'))
    parser.failUnsupported(`await ${parser.current.text}`);
  parser.facts.hasAwait = true;
  return createAwait(parser.parseUnary(), parser.getSpanFrom(start));
}

export function parseUnary(parser: CSharpParser): ExpressionSyntax {
  const { kind, text, start } = parser.current;
  if (kind === 'punctuator' && PREFIX_OPERATORS.has(text)) return parsePrefix(parser);
  if (parser.accept('throw'))
    return { kind: 'throw', operand: parser.parseBinary(), ...parser.getSpanFrom(start) };
  if (parser.isAt('async') && parser.isAt('delegate', 1)) parser.failUnsupported('async delegate');
  if (parser.isAt('await') && (parser.peek(1).kind !== 'punctuator' || parser.isAt('(', 1)))
    return parseAwait(parser);
  const type = parser.isAt('(') ? scanCastType(parser) : null;
  return type
    ? { kind: 'cast', type, operand: parser.parseUnary(), ...parser.getSpanFrom(start) }
    : parsePostfix(parser);
}
