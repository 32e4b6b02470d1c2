import type { AttributeSyntax } from '../../classModel/syntaxTree';
import type { JavaParser } from './JavaParser';
import { parseInitializer } from './parseExpression';

export interface ModifierList {
  start: number;
  keywords: Set<string>;
  attributes: AttributeSyntax[];
}

const MODIFIERS = new Set(
  'public protected private static abstract final native synchronized transient volatile strictfp default'.split(
    ' ',
  ),
);

function parseAnnotation(parser: JavaParser): AttributeSyntax {
  const names = parser.parseSeparated('.', () => parser.requireIdentifier().text);
  const values = parser.accept('(')
    ? parser.parseList(')', () => {
        if (parser.isAt('=', 1)) parser.index += 2;
        return parser.isAt('@')
          ? parser.failUnsupported('nested annotation')
          : parseInitializer(parser);
      })
    : [];
  return { name: names[names.length - 1], arguments: values };
}

export function parseModifiers(parser: JavaParser): ModifierList {
  const list: ModifierList = { start: parser.current.start, keywords: new Set(), attributes: [] };
  for (;;) {
    const { kind, text } = parser.current;
    if (parser.isAt('@') && parser.isAt('interface', 1)) {
      parser.advance();
      return list;
    }
    if (parser.accept('@')) list.attributes.push(parseAnnotation(parser));
    else if (kind === 'keyword' && MODIFIERS.has(text)) list.keywords.add(parser.advance().text);
    else if (
      parser.isAt('sealed') &&
      parser.peek(1).kind === 'keyword' &&
      !parser.isAt('instanceof', 1)
    ) {
      // The class model's `sealed` is Java's `final`.
      list.keywords.add('restricted');
      parser.advance();
    } else if (parser.isAt('non') && parser.isAt('-', 1) && parser.isAt('sealed', 2)) {
      list.keywords.add('unrestricted');
      parser.index += 3;
    } else return list;
  }
}

/** Returns the class model's accessibility. The prelude counts as one package. */
export function translateAccess(
  parser: JavaParser,
  { keywords }: ModifierList,
  isPublicByDefault: boolean,
): string {
  if (keywords.has('private')) return 'private';
  return keywords.has('public') ||
    isPublicByDefault ||
    (keywords.has('protected') && parser.isLibrary)
    ? 'public'
    : 'internal';
}
