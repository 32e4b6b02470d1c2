import type { TypeRole } from '../../classModel/dialect';
import type { NamedTypeSyntax, TypeSyntax } from '../../classModel/syntaxTree';
import type { Span } from '../../diagnostics/SourceFile';
import type { Token } from '../../syntax/Lexer';
import type { CSharpParser } from './CSharpParser';

export const ROLES_BY_KEYWORD = new Map(
  Object.entries<TypeRole>({
    bool: 'boolean',
    byte: 'uint8',
    sbyte: 'int8',
    short: 'int16',
    ushort: 'uint16',
    int: 'int32',
    uint: 'uint32',
    long: 'int64',
    ulong: 'uint64',
    float: 'float32',
    double: 'float64',
    decimal: 'decimal',
    char: 'char',
    string: 'string',
    object: 'object',
  }),
);

const EXPRESSION_PUNCTUATORS = new Set(['(', '[', '!', '~', '-', '+', '++', '--', '^', '..']);

export function isTypeKeyword({ kind, text }: Token): boolean {
  return kind === 'keyword' && (ROLES_BY_KEYWORD.has(text) || text === 'void');
}

export function canStartExpression({ kind, text }: Token): boolean {
  if (kind === 'punctuator') return EXPRESSION_PUNCTUATORS.has(text);
  return kind !== 'end' && !(kind === 'keyword' && ['is', 'as', 'switch', 'in'].includes(text));
}

export function createNamedType(
  text: string,
  { start, end }: Span,
  typeArguments: TypeSyntax[] = [],
  qualifier: NamedTypeSyntax | null = null,
): NamedTypeSyntax {
  return { kind: 'name', start, end, qualifier, name: { text, start, end }, typeArguments };
}

/** Calls `scan`, and rewinds if it returns null. It is faster than `attempt`, which catches errors. */
export function scanOrRewind<Node>(parser: CSharpParser, scan: () => Node | null): Node | null {
  const { index } = parser;
  const node = parser.parseNested(scan);
  if (node === null) parser.index = index;
  return node;
}

export function scanTypeArguments(parser: CSharpParser): TypeSyntax[] | null {
  if (!parser.isAt('<')) return null;
  return scanOrRewind(parser, () => {
    const types: TypeSyntax[] = [];
    do {
      parser.advance();
      const type = scanType(parser);
      if (!type) return null;
      types.push(type);
    } while (parser.isAt(','));
    return parser.accept('>') ? types : null;
  });
}

export function skipGlobalAlias(parser: CSharpParser): void {
  if (parser.isAt('global') && parser.isAt('::', 1)) parser.index += 2;
}

export function scanNamedType(parser: CSharpParser): NamedTypeSyntax | null {
  const { start } = parser.current;
  if (isTypeKeyword(parser.current)) return createNamedType(parser.current.text, parser.advance());
  skipGlobalAlias(parser);
  let type: NamedTypeSyntax | null = null;
  while (parser.isAtIdentifier()) {
    const name = parser.parseName();
    type = {
      kind: 'name',
      qualifier: type,
      name,
      typeArguments: scanTypeArguments(parser) ?? [],
      ...parser.getSpanFrom(start),
    };
    if (!parser.isAt('.') || !parser.isAtIdentifier(1)) break;
    parser.advance();
    parser.enterLevel();
  }
  return type;
}

function scanTupleType(parser: CSharpParser): TypeSyntax | null {
  const { start } = parser.current;
  const elements: { type: TypeSyntax; name: string | null }[] = [];
  do {
    parser.advance();
    const type = scanType(parser);
    if (!type) return null;
    elements.push({ type, name: parser.isAtIdentifier() ? parser.advance().text : null });
  } while (parser.isAt(','));
  return elements.length > 1 && parser.accept(')')
    ? { kind: 'tuple', elements, ...parser.getSpanFrom(start) }
    : null;
}

/** Parses `[]`, `[,]` and so on. */
export function scanRanks(parser: CSharpParser): number[] {
  const ranks: number[] = [];
  while (parser.isAt('[')) {
    let rank = 1;
    while (parser.isAt(',', rank)) rank++;
    if (!parser.isAt(']', rank)) break;
    parser.enterLevel();
    parser.index += rank + 1;
    ranks.push(rank);
  }
  return ranks;
}

/** The first rank is the outermost array. */
export function applyRanks(element: TypeSyntax, ranks: number[], { start, end }: Span): TypeSyntax {
  return ranks.reduceRight<TypeSyntax>(
    (inner, rank) => ({ kind: 'array', element: inner, rank, start, end }),
    element,
  );
}

/**
 * Returns null, without moving, if no type is there. With `isInExpression`, a `?` before an operand
 * belongs to a conditional expression.
 */
export function scanType(parser: CSharpParser, isInExpression = false): TypeSyntax | null {
  const { start } = parser.current;
  return scanOrRewind(parser, () => {
    let type = parser.isAt('(') ? scanTupleType(parser) : scanNamedType(parser);
    while (type) {
      const isNullable =
        type.kind !== 'nullable' &&
        parser.isAt('?') &&
        !(isInExpression && canStartExpression(parser.peek(1)));
      if (isNullable) parser.advance();
      const ranks = isNullable ? [] : scanRanks(parser);
      if (!isNullable && ranks.length === 0) break;
      type = isNullable
        ? { kind: 'nullable', element: type, ...parser.getSpanFrom(start) }
        : applyRanks(type, ranks, parser.getSpanFrom(start));
    }
    return type;
  });
}

export function parseType(parser: CSharpParser, isInExpression = false): TypeSyntax {
  if (parser.isAt('ref')) parser.failUnsupported('ref');
  const type = scanType(parser, isInExpression) ?? parser.fail('expectedType');
  if (!isInExpression && parser.isAt('*')) parser.failUnsupported('*');
  return type;
}
