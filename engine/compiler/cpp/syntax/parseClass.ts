import { parseDeclaration } from './parseDeclaration';
import { parseConditional } from './parseExpression';
import { parseName } from './parseName';
import type { Parser } from './Parser';
import type { Specifiers } from './parseType';
import { parseTypeId, parseTypeSpecifiers } from './parseType';
import type { Access, ClassNode, DeclarationNode, Name, TypeNode } from './syntaxTree';
import { createName } from './syntaxTree';

function parseTagName(parser: Parser): Name {
  parser.skipAttributes();
  if (parser.isAtIdentifier()) return parseName(parser, 'type');
  return createName({ ...parser.token, kind: 'identifier', text: `(unnamed ${parser.index})` });
}

function parseBase(parser: Parser, defaultAccess: Access): ClassNode['bases'][number] {
  const words: string[] = [];
  while (parser.isAtAny('virtual public protected private')) words.push(parser.advance().text);
  const access = (words.find((word) => word !== 'virtual') as Access | undefined) ?? defaultAccess;
  const { index } = parser;
  const type: TypeNode = parser.isAt('decltype')
    ? parseTypeSpecifiers(parser).type
    : { kind: 'namedType', name: parseName(parser, 'type') };
  return {
    type,
    access,
    isVirtual: words.includes('virtual'),
    names: parser.listNamesFrom(index),
    isPack: parser.accept('...'),
  };
}

function parseMembers(parser: Parser, className: string): DeclarationNode[] {
  const outerName = parser.className;
  parser.className = className;
  try {
    return parser.parseInScope(() => {
      parser.declareType(className);
      return parser.parseBraced(() => parseDeclaration(parser, 'member')).flat();
    });
  } finally {
    parser.className = outerName;
  }
}

/** Parses from `class`, `struct` or `union` on. A definition or forward declaration goes into `result`. */
export function parseClass(parser: Parser, result: Specifiers): TypeNode {
  const keyword = parser.advance().text;
  const defaultAccess = keyword === 'class' ? 'private' : 'public';
  const name = parseTagName(parser);
  const { token, text } = name.last;
  parser.types.add(text);
  const specifiers = new Set([...result.specifiers, keyword]);
  if (parser.isAt('final') && parser.isAtAny('{ :', 1)) specifiers.add(parser.advance().text);
  if (!parser.isAtAny('{ : ;')) return { kind: 'namedType', name, isElaborated: true };
  parser.declareType(text);
  const bases = [];
  if (parser.accept(':'))
    do bases.push(parseBase(parser, defaultAccess));
    while (parser.accept(','));
  const members = parser.isAt(';') ? null : parseMembers(parser, text);
  result.definitions.push({
    kind: 'class',
    token,
    name,
    defaultAccess,
    specifiers,
    bases,
    members,
  });
  return { kind: 'namedType', name };
}

export function parseEnum(parser: Parser, result: Specifiers): TypeNode {
  parser.advance();
  const isScoped = parser.accept('class') || parser.accept('struct');
  const name = parseTagName(parser);
  if (!parser.isAtAny('{ : ;')) return { kind: 'namedType', name };
  parser.declareType(name.last.text);
  const underlyingType = parser.accept(':') ? parseTypeId(parser) : null;
  const parseEnumerator = () => {
    const enumerator = parser.takeIdentifier();
    if (!isScoped) parser.declareValue(enumerator.text);
    return { name: enumerator, value: parser.accept('=') ? parseConditional(parser) : null };
  };
  const enumerators = parser.accept('{') ? parser.parseList('}', parseEnumerator, true) : null;
  result.definitions.push({
    kind: 'enum',
    token: name.last.token,
    isScoped,
    underlyingType,
    enumerators,
  });
  return { kind: 'namedType', name };
}
