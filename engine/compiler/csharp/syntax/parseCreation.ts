import type { ExpressionSyntax, InitializerEntry, TypeSyntax } from '../../classModel/syntaxTree';
import { bindAnonymousObject } from '../anonymousTypes';
import type { CSharpParser } from './CSharpParser';
import { parseArguments } from './parseArguments';
import { applyRanks, parseType, scanOrRewind, scanRanks, scanType } from './parseType';

/** Parses an expression, or the braces of an array. */
export function parseVariableInitializer(parser: CSharpParser): ExpressionSyntax {
  const { start } = parser.current;
  return parser.isAt('{')
    ? {
        kind: 'arrayInitializer',
        elements: parseArrayElements(parser),
        ...parser.getSpanFrom(start),
      }
    : parser.parseExpression();
}

function parseArrayElements(parser: CSharpParser): ExpressionSyntax[] {
  parser.require('{');
  return parser.parseNested(() =>
    parser.parseList('}', () => parseVariableInitializer(parser), true),
  );
}

function isAtIndexInitializer(parser: CSharpParser): boolean {
  let distance = 0;
  for (
    let depth = 0;
    distance === 0 || (depth > 0 && parser.peek(distance).kind !== 'end');
    distance++
  ) {
    depth += Number(parser.isAt('[', distance)) - Number(parser.isAt(']', distance));
  }
  return parser.isAt('[') && parser.isAt('=', distance);
}

function parseInitializerEntry(parser: CSharpParser): InitializerEntry {
  const { start } = parser.current;
  const isMember = parser.isAtIdentifier() && parser.isAt('=', 1);
  if (!isMember && !isAtIndexInitializer(parser)) {
    const values = parser.accept('{')
      ? parser.parseList('}', () => parser.parseExpression())
      : [parser.parseExpression()];
    return { kind: 'add', values, ...parser.getSpanFrom(start) };
  }
  const target = parser.accept('[') ? parseArguments(parser, ']') : parser.parseName();
  parser.require('=');
  return {
    kind: 'set',
    target,
    value: parser.isAt('{') ? parseInitializer(parser) : parser.parseExpression(),
    ...parser.getSpanFrom(start),
  };
}

export function parseInitializer(parser: CSharpParser): InitializerEntry[] {
  parser.require('{');
  return parser.parseNested(() => parser.parseList('}', () => parseInitializerEntry(parser), true));
}

function parseNewArray(parser: CSharpParser, type: TypeSyntax, start: number): ExpressionSyntax {
  if (type.kind === 'array')
    return {
      kind: 'newArray',
      element: type.element,
      rank: type.rank,
      lengths: [],
      elements: parseArrayElements(parser),
      ...parser.getSpanFrom(start),
    };
  parser.require('[');
  const lengths = parser.parseList(']', () => parser.parseExpression());
  if (lengths.length === 0) parser.fail('expectedExpression');
  const element = applyRanks(type, scanRanks(parser), type);
  return {
    kind: 'newArray',
    element,
    rank: lengths.length,
    lengths,
    elements: parser.isAt('{') ? parseArrayElements(parser) : null,
    ...parser.getSpanFrom(start),
  };
}

/** The cursor is after `new`. */
export function parseNew(parser: CSharpParser, start: number): ExpressionSyntax {
  const [rank] = scanRanks(parser);
  if (rank)
    return {
      kind: 'newArray',
      element: null,
      rank,
      lengths: [],
      elements: parseArrayElements(parser),
      ...parser.getSpanFrom(start),
    };
  if (parser.isAt('{')) {
    const entries = parseInitializer(parser);
    const span = parser.getSpanFrom(start);
    return {
      kind: 'custom',
      bind: (binder) => bindAnonymousObject(binder, entries, span),
      ...span,
    };
  }
  const scanTupleArray = () => {
    const tuple = scanType(parser);
    return tuple && (tuple.kind === 'array' || parser.isAt('[')) ? tuple : null;
  };
  const type = parser.isAt('(') ? scanOrRewind(parser, scanTupleArray) : parseType(parser);
  if (type && (type.kind === 'array' || parser.isAt('[')))
    return parseNewArray(parser, type, start);
  const hasArguments = !parser.isAt('{');
  if (hasArguments) parser.expect('(');
  const values = hasArguments && parser.isAt('(', -1) ? parseArguments(parser, ')') : [];
  return {
    kind: 'new',
    type,
    arguments: values,
    initializer: parser.isAt('{') ? parseInitializer(parser) : null,
    ...parser.getSpanFrom(start),
  };
}
