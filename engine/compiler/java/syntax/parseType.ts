import type { ArgumentKind } from '../../classModel/symbols/types';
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

/** A wildcard becomes its bound. */
function parseTypeArgument(parser: JavaParser): [ArgumentKind, TypeSyntax] {
  const { current } = parser;
  if (!parser.accept('?')) return ['exact', parseType(parser)];
  if (parser.accept('super')) return ['super', parseType(parser)];
  return [
    'extends',
    parser.accept('extends') ? parseType(parser) : createNamedType('java.lang.Object', current),
  ];
}

/** `argumentKinds` is empty for a diamond, and undefined without angle brackets. */
export function parseTypeArguments(
  parser: JavaParser,
): Pick<NamedTypeSyntax, 'typeArguments' | 'argumentKinds'> {
  if (!parser.accept('<')) return { typeArguments: [] };
  const entries = parser.parseList('>', () => parseTypeArgument(parser));
  return {
    typeArguments: entries.map(([, type]) => type),
    argumentKinds: entries.map(([kind]) => kind),
  };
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
      ...parseTypeArguments(parser),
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

/** Reports `List<int>`, and records what can be a raw type. It is separate from parsing, which is often speculative. */
export function checkTypeArguments<Checked extends TypeSyntax>(
  parser: JavaParser,
  type: Checked,
): Checked {
  if (type.kind === 'array') checkTypeArguments(parser, type.element);
  if (type.kind === 'name' && !type.argumentKinds)
    parser.fileIndex.bareTypeNames.add(type.name.text);
  for (const argument of type.kind === 'name' ? type.typeArguments : []) {
    if (isPrimitiveSyntax(argument)) parser.reportError(argument, 'primitiveTypeArgument');
    checkTypeArguments(parser, argument);
  }
  return type;
}

export function parseTypeParameters(parser: JavaParser): TypeParameterSyntax[] {
  if (!parser.accept('<')) return [];
  const parameters = parser.parseList('>', () => ({
    name: parser.requireIdentifier(),
    variance: null,
    constraints: [
      'class' as const,
      ...(parser.accept('extends') ? parser.parseSeparated('&', () => parseType(parser)) : []),
    ],
  }));
  for (const { name } of parameters) parser.fileIndex.typeParameterNames.add(name.text);
  return parameters;
}
