import type { ExpressionSyntax, ParameterSyntax } from '../../classModel/syntaxTree';
import {
  ASSIGNMENT_OPERATORS,
  C_PRECEDENCES,
  parseBinaryExpression,
} from '../../syntax/parseBinaryExpression';
import { bindIntersectionCast } from '../binding/intersectionTypes';
import { bindInstanceOf } from '../binding/typeTests';
import { bindGenericArraySource } from '../binding/uncheckedValues';
import type { JavaParser } from './JavaParser';
import { parseParameter } from './parseMember';
import { parsePostfix } from './parsePrimary';
import { checkTypeArguments, isPrimitiveSyntax, parseType } from './parseType';

const PRECEDENCES = new Map([
  ...C_PRECEDENCES,
  ['instanceof', C_PRECEDENCES.get('<') as number],
  ['>>>', C_PRECEDENCES.get('>>') as number],
]);
const PREFIX_OPERATORS = ['+', '-', '!', '~'];

function parseLambdaParameter(parser: JavaParser): ParameterSyntax {
  const isUntyped = parser.isAt(',', 1) || parser.isAt(')', 1) || parser.accept('var');
  return isUntyped ? { name: parser.requireIdentifier(), type: null } : parseParameter(parser);
}

function isAtLambda(parser: JavaParser): boolean {
  if (!parser.isAt('(')) return parser.current.kind === 'identifier' && parser.isAt('->', 1);
  let distance = 1;
  while (
    !parser.isAt(')', distance) &&
    !parser.isAt('(', distance) &&
    parser.peek(distance).kind !== 'end'
  )
    distance++;
  return parser.isAt(')', distance) && parser.isAt('->', distance + 1);
}

function parseLambda(parser: JavaParser): ExpressionSyntax {
  const { start } = parser.current;
  const parameters = parser.accept('(')
    ? parser.parseList(')', () => parseLambdaParameter(parser))
    : [{ name: parser.advance(), type: null }];
  parser.require('->');
  const body = parser.isAt('{') ? parser.parseBlock().statements : parser.parseExpression();
  const span = parser.getSpanFrom(start);
  parser.fileIndex.handlers.push({ ...span, types: null });
  return { kind: 'lambda', parameters, body, ...span };
}

function parseCast(parser: JavaParser): ExpressionSyntax | null {
  const { start } = parser.current;
  const types = parser.attempt(() => {
    parser.require('(');
    const targets = parser.parseSeparated('&', () => parseType(parser));
    parser.require(')');
    const { kind, text } = parser.current;
    const startsOperand =
      kind === 'punctuator' ? '(!~'.includes(text) : !parser.isAt('instanceof') && kind !== 'end';
    return isPrimitiveSyntax(targets[0]) || startsOperand ? targets : null;
  });
  if (!types) return null;
  for (const type of types) parser.fileIndex.castTypes.push(checkTypeArguments(parser, type));
  const createsObjectArray = ['new', 'Object', '['].every((text, offset) =>
    parser.isAt(text, offset),
  );
  const parsed = isAtLambda(parser) ? parseLambda(parser) : parseUnary(parser);
  const span = parser.getSpanFrom(start);
  const [target] = types;
  const isGenericArrayCast =
    target.kind === 'array' &&
    target.element.kind === 'name' &&
    parser.fileIndex.typeParameterNames.has(target.element.name.text);
  parser.fileIndex.hasGenericArrayCast ||= isGenericArrayCast;
  const operand: ExpressionSyntax = isGenericArrayCast
    ? { kind: 'custom', bind: (binder) => bindGenericArraySource(binder, parsed), ...span }
    : parsed;
  if (createsObjectArray) parser.fileIndex.objectArrayCasts.push(span);
  return types.length === 1
    ? { kind: 'cast', type: types[0], operand, ...span }
    : {
        kind: 'custom',
        bind: (binder) => bindIntersectionCast(binder, types, operand, span),
        ...span,
      };
}

function parseUnary(parser: JavaParser): ExpressionSyntax {
  return parser.parseNested((): ExpressionSyntax => {
    const { start, kind, text: operator } = parser.current;
    if (kind !== 'punctuator') return parsePostfix(parser);
    if (operator === '(') return parseCast(parser) ?? parsePostfix(parser);
    const isIncrement = operator === '++' || operator === '--';
    if (!isIncrement && !PREFIX_OPERATORS.includes(operator)) return parsePostfix(parser);
    parser.advance();
    const operand = parseUnary(parser);
    if (isIncrement && operand.kind === 'name')
      parser.fileIndex.assignedNames.add(operand.name.text);
    return isIncrement
      ? { kind: 'increment', operator, isPrefix: true, operand, ...parser.getSpanFrom(start) }
      : { kind: 'unary', operator, operand, ...parser.getSpanFrom(start) };
  });
}

function parseInstanceOf(parser: JavaParser, operand: ExpressionSyntax): ExpressionSyntax {
  parser.accept('final');
  const type = parseType(parser);
  const name = parser.current.kind === 'identifier' ? parser.advance() : null;
  if (name) parser.patternCount++;
  return {
    kind: 'custom',
    bind: (binder) => bindInstanceOf(binder, operand, type, name),
    ...parser.getSpanFrom(operand.start),
  };
}

function callsEquals(syntax: ExpressionSyntax): boolean {
  if (syntax.kind === 'unary') return callsEquals(syntax.operand);
  if (syntax.kind === 'binary') return callsEquals(syntax.right);
  return (
    syntax.kind === 'call' &&
    syntax.callee.kind === 'member' &&
    syntax.callee.name.text === 'equals'
  );
}

/** Parses an expression that is no lambda or assignment, as a `case` label is. */
export function parseConditional(parser: JavaParser): ExpressionSyntax {
  const condition = parseBinaryExpression<ExpressionSyntax>(parser, {
    precedences: PRECEDENCES,
    parseOperand: () => parseUnary(parser),
    finishBinary: (operator, left, parseRight) => {
      if (operator === 'instanceof') return parseInstanceOf(parser, left);
      const right = parseRight();
      if ((operator === '||' || operator === '&&') && callsEquals(right))
        parser.fileIndex.equalityShortcuts.add(left);
      return { kind: 'binary', operator, left, right, ...parser.getSpanFrom(left.start) };
    },
  });
  if (!parser.accept('?')) return condition;
  const whenTrue = parser.parseExpression();
  if (!parser.requireUnlessUnfinished(':')) return whenTrue;
  return {
    kind: 'conditional',
    condition,
    whenTrue,
    whenFalse: parser.parseExpression(),
    ...parser.getSpanFrom(condition.start),
  };
}

export function parseExpression(parser: JavaParser): ExpressionSyntax {
  if (isAtLambda(parser)) return parseLambda(parser);
  const target = parseConditional(parser);
  const { text, tokenCount } = parser.peekOperator();
  if (!ASSIGNMENT_OPERATORS.has(text)) return target;
  parser.index += tokenCount;
  if (target.kind === 'name' || target.kind === 'member')
    parser.fileIndex.assignedNames.add(target.name.text);
  return {
    kind: 'assignment',
    operator: text.slice(0, -1) || null,
    target,
    value: parser.parseExpression(),
    ...parser.getSpanFrom(target.start),
  };
}

/** Parses the initializer of a variable, which can be `{ a, b }`. */
export function parseInitializer(parser: JavaParser): ExpressionSyntax {
  const { start } = parser.current;
  if (!parser.accept('{')) return parser.parseExpression();
  const elements = parser.parseNested(() =>
    parser.parseList('}', () => parseInitializer(parser), true),
  );
  return { kind: 'arrayInitializer', elements, ...parser.getSpanFrom(start) };
}
