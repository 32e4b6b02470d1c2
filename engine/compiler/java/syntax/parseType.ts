import type { NamedTypeSyntax, TypeParameterSyntax, TypeSyntax } from '../../classModel/syntaxTree';
import { createNamedType } from './javaNodes';
import type { JavaParser } from './JavaParser';
import { ROLES_BY_KEYWORD } from './lexicalGrammar';

export function isPrimitiveSyntax(type: TypeSyntax): boolean {
  return type.kind === 'name' && ROLES_BY_KEYWORD.has(type.name.text);
}

export function isAtKeywordType({ current }: JavaParser): boolean {
  return (
    current.kind === 'keyword' && (ROLES_BY_KEYWORD.has(current.text) || current.text === 'void')
  );
}

/** A wildcard becomes its bound. `isSubtype` makes up for it by accepting related arguments. */
function parseTypeArgument(parser: JavaParser): TypeSyntax {
  const { current } = parser;
  if (parser.accept('?') && !parser.accept('extends') && !parser.accept('super'))
    return createNamedType('java.lang.Object', current);
  return parseType(parser);
}

export function parseTypeArguments(parser: JavaParser): TypeSyntax[] {
  return parser.accept('<') ? parser.parseList('>', () => parseTypeArgument(parser)) : [];
}

export function parseNamedType(parser: JavaParser): NamedTypeSyntax {
  const { start } = parser.current;
  if (isAtKeywordType(parser))
    return {
      kind: 'name',
      qualifier: null,
      name: parser.advance(),
      typeArguments: [],
      ...parser.getSpanFrom(start),
    };
  if (parser.current.kind !== 'identifier') parser.fail('expectedType');
  let type: NamedTypeSyntax | null = null;
  do {
    parser.enterLevel();
    type = {
      kind: 'name',
      qualifier: type,
      name: parser.advance(),
      typeArguments: parseTypeArguments(parser),
      ...parser.getSpanFrom(start),
    };
  } while (parser.peek(1).kind === 'identifier' && parser.accept('.'));
  return type;
}

/** Applies any `[]` at the cursor to `element`. */
export function parseDimensions(parser: JavaParser, element: TypeSyntax): TypeSyntax {
  if (!parser.isAt('[') || !parser.isAt(']', 1)) return element;
  parser.index += 2;
  return parser.parseNested(() =>
    parseDimensions(parser, {
      kind: 'array',
      element,
      rank: 1,
      ...parser.getSpanFrom(element.start),
    }),
  );
}

export function parseType(parser: JavaParser): TypeSyntax {
  return parser.parseNested(() => parseDimensions(parser, parseNamedType(parser)));
}

/** Reports `List<int>`. It is separate from parsing, which is often speculative. */
export function checkTypeArguments<Checked extends TypeSyntax>(
  parser: JavaParser,
  type: Checked,
): Checked {
  if (type.kind === 'array') checkTypeArguments(parser, type.element);
  for (const argument of type.kind === 'name' ? type.typeArguments : []) {
    if (isPrimitiveSyntax(argument)) parser.reportError(argument, 'primitiveTypeArgument');
    checkTypeArguments(parser, argument);
  }
  return type;
}

export function parseTypeParameters(parser: JavaParser): TypeParameterSyntax[] {
  if (!parser.accept('<')) return [];
  return parser.parseList('>', () => ({
    name: parser.requireIdentifier(),
    variance: null,
    constraints: [
      'class' as const,
      ...(parser.accept('extends') ? parser.parseSeparated('&', () => parseType(parser)) : []),
    ],
  }));
}
