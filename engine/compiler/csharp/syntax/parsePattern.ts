import type { Identifier, PatternSyntax, TypeSyntax } from '../../classModel/syntaxTree';
import { C_PRECEDENCES } from '../../syntax/parseBinaryExpression';
import type { CSharpParser } from './CSharpParser';
import { isTypeKeyword, scanOrRewind, scanType } from './parseType';

const CONSTANT_PRECEDENCE = C_PRECEDENCES.get('<<') as number;
const RESERVED_WORDS = new Set([
  'and',
  'or',
  'when',
  'select',
  'where',
  'orderby',
  'group',
  'let',
  'from',
  'join',
]);

function isAtDesignation(parser: CSharpParser): boolean {
  return parser.isAtIdentifier() && !RESERVED_WORDS.has(parser.current.text);
}

/** `A.B: p` is short for `A: { B: p }`. */
function parsePropertyPattern(parser: CSharpParser): { name: Identifier; pattern: PatternSyntax } {
  const name = parser.parseName();
  if (!parser.accept('.')) {
    parser.require(':');
    return { name, pattern: parser.parsePattern() };
  }
  const properties = [parser.parseNested(() => parsePropertyPattern(parser))];
  return {
    name,
    pattern: {
      kind: 'object',
      type: null,
      positional: null,
      properties,
      name: null,
      ...parser.getSpanFrom(name.start),
    },
  };
}

function parseObjectPattern(
  parser: CSharpParser,
  type: TypeSyntax | null,
  start: number,
): PatternSyntax {
  const parsePositional = () => {
    if (parser.isAtIdentifier() && parser.isAt(':', 1)) parser.index += 2;
    return parser.parsePattern();
  };
  const positional = parser.accept('(') ? parser.parseList(')', parsePositional) : null;
  if (!type && positional?.length === 1) return positional[0];
  const properties = parser.accept('{')
    ? parser.parseList('}', () => parsePropertyPattern(parser), true)
    : [];
  return {
    kind: 'object',
    type,
    positional,
    properties,
    name: isAtDesignation(parser) ? parser.parseName() : null,
    ...parser.getSpanFrom(start),
  };
}

function parseVariablePattern(parser: CSharpParser): PatternSyntax {
  const { start } = parser.current;
  if (!parser.accept('('))
    return { kind: 'var', name: parser.parseName(), ...parser.getSpanFrom(start) };
  const positional = parser.parseList(')', () =>
    parser.parseNested(() => parseVariablePattern(parser)),
  );
  return {
    kind: 'object',
    type: null,
    positional,
    properties: [],
    name: null,
    ...parser.getSpanFrom(start),
  };
}

function parseListPattern(parser: CSharpParser): PatternSyntax {
  const { start } = parser.advance();
  let sliceIndex = -1;
  let index = 0;
  const elements = parser.parseList(
    ']',
    (): PatternSyntax => {
      const token = parser.current;
      if (sliceIndex < 0 && parser.accept('..')) sliceIndex = index;
      index++;
      const isBareSlice = parser.isAt('..', -1) && (parser.isAt(',') || parser.isAt(']'));
      return isBareSlice
        ? { kind: 'var', name: { ...token, text: '_' }, start: token.start, end: token.end }
        : parser.parsePattern();
    },
    true,
  );
  return { kind: 'list', elements, sliceIndex, ...parser.getSpanFrom(start) };
}

function isAtCastConstant(parser: CSharpParser): boolean {
  const operand = parser.peek(parser.findEndOfParentheses(0));
  return (
    parser.isAt(')', 2) &&
    (isTypeKeyword(parser.peek(1)) || parser.isAtIdentifier(1)) &&
    (operand.kind === 'number' ||
      operand.kind === 'character' ||
      (operand.kind === 'identifier' && !RESERVED_WORDS.has(operand.text)))
  );
}

/** A bare name is parsed as a constant, and the binder finds out whether it is a type. */
function scanPatternType(parser: CSharpParser): TypeSyntax | null {
  return scanOrRewind(parser, () => {
    const type = parser.isAt('nameof') ? null : scanType(parser, true);
    if (!type || parser.isAt('.')) return null;
    return type.kind !== 'name' ||
      type.typeArguments.length > 0 ||
      isAtDesignation(parser) ||
      parser.isAt('(') ||
      parser.isAt('{')
      ? type
      : null;
  });
}

function parsePrimaryPattern(parser: CSharpParser): PatternSyntax {
  const { start } = parser.current;
  const getSpan = () => parser.getSpanFrom(start);
  if (parser.accept('not'))
    return {
      kind: 'not',
      operand: parser.parseNested(() => parsePrimaryPattern(parser)),
      ...getSpan(),
    };
  if (parser.isAt('_') || parser.accept('var')) return parseVariablePattern(parser);
  if (parser.isAt('[')) return parseListPattern(parser);
  if (parser.isAt('{') || (parser.isAt('(') && !isAtCastConstant(parser)))
    return parseObjectPattern(parser, null, start);
  const { text: operator, tokenCount } = parser.peekOperator();
  if (['<', '<=', '>', '>='].includes(operator)) {
    parser.index += tokenCount;
    return {
      kind: 'relational',
      operator,
      value: parser.parseBinary(CONSTANT_PRECEDENCE),
      ...getSpan(),
    };
  }
  const type = parser.isAt('(') ? null : scanPatternType(parser);
  if (type) return parseObjectPattern(parser, type, start);
  const isCaseLabel = parser.tokens[parser.index - 1].text === 'case';
  return {
    kind: 'constant',
    value: parser.parseBinary(isCaseLabel ? 0 : CONSTANT_PRECEDENCE),
    ...getSpan(),
  };
}

function parseChain(
  parser: CSharpParser,
  kind: 'and' | 'or',
  parseOperand: () => PatternSyntax,
): PatternSyntax {
  let left = parseOperand();
  while (parser.accept(kind)) {
    parser.enterLevel();
    left = { kind, left, right: parseOperand(), ...parser.getSpanFrom(left.start) };
  }
  return left;
}

export function parsePattern(parser: CSharpParser): PatternSyntax {
  return parseChain(parser, 'or', () =>
    parseChain(parser, 'and', () => parsePrimaryPattern(parser)),
  );
}
