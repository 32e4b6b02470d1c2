import type { FieldSyntax, MemberSyntax, TypeSyntax } from '../../classModel/syntaxTree';
import type { Span } from '../../diagnostics/SourceFile';
import { DEFERRED_BODY, parseDeferredBody } from '../../syntax/deferredBodies';
import { bindSupertypeInitialization } from '../binding/staticInitialization';
import type { JavaClass, JavaCreation } from './javaNodes';
import { createNamedType, ENCLOSING_FIELD_NAME } from './javaNodes';
import type { JavaParser } from './JavaParser';
import { createLexer } from './lexicalGrammar';
import type { MemberOwner } from './parseMember';
import {
  createField,
  createHiddenField,
  createInitializerBlock,
  parseMember,
  parseParameter,
} from './parseMember';
import type { ModifierList } from './parseModifiers';
import { parseModifiers, translateAccess } from './parseModifiers';
import { parseArguments } from './parsePrimary';
import { checkTypeArguments, parseType, parseTypeParameters } from './parseType';

export function isAtTypeDeclaration(parser: JavaParser): boolean {
  const isRecord =
    parser.isAt('record') &&
    parser.peek(1).kind === 'identifier' &&
    (parser.isAt('(', 2) || parser.isAt('<', 2));
  return isRecord || parser.isAt('class') || parser.isAt('interface') || parser.isAt('enum');
}

function parseEnumConstants(parser: JavaParser, enumName: string): FieldSyntax[] {
  const constants: FieldSyntax[] = [];
  while (!parser.isAt(';') && !parser.isAt('}')) {
    parseModifiers(parser);
    const name = parser.requireIdentifier();
    const type = createNamedType(enumName, name);
    const initializer: JavaCreation = {
      kind: 'new',
      type,
      initializer: null,
      enumConstant: { name: name.text, ordinal: constants.length },
      arguments: parser.isAt('(') ? parseArguments(parser) : [],
      body: parser.isAt('{') ? parseAnonymousClass(parser, enumName) : undefined,
      ...parser.getSpanFrom(name.start),
    };
    constants.push({
      ...createField(name, type, ['public', 'static', 'readonly', 'enumConstant']),
      initializer,
      end: initializer.end,
    });
    if (!parser.accept(',')) break;
  }
  if (!parser.isAt('}')) parser.expect(';');
  return constants;
}

function parseBody(
  parser: JavaParser,
  owner: MemberOwner,
  binaryName: string,
  isEnum = false,
): MemberSyntax[] {
  const { className } = parser;
  parser.className = binaryName;
  let expectsConstants = isEnum && !parser.isAt('}', 1);
  const members = parser.parseNested(() =>
    parser.parseBraced(() => {
      if (!expectsConstants) return parseMember(parser, owner);
      expectsConstants = false;
      return parseEnumConstants(parser, owner.name);
    }),
  );
  parser.className = className;
  return members.flat();
}

function recordSubclass(
  { fileIndex }: JavaParser,
  baseName: string,
  name: string,
  members: readonly MemberSyntax[],
): void {
  const methodNames = new Set(
    members.flatMap((member) => (member.kind === 'method' ? [member.name.text] : [])),
  );
  const siblings = fileIndex.subclasses.get(baseName) ?? [];
  siblings.push({ name, methodNames });
  fileIndex.subclasses.set(baseName, siblings);
}

function parseTypeList(parser: JavaParser, keyword: string): TypeSyntax[] {
  return parser.accept(keyword)
    ? parser.parseSeparated(',', () => checkTypeArguments(parser, parseType(parser)))
    : [];
}

/** A class with static initializers initializes its supertypes before them. */
function createBaseInitializers(members: readonly MemberSyntax[], { start }: Span): FieldSyntax[] {
  const hasInitializer = members.some(
    (member) => member.kind === 'field' && member.initializer && member.modifiers.has('static'),
  );
  return hasInitializer
    ? [
        createInitializerBlock(
          { kind: 'custom', start, end: start, bind: bindSupertypeInitialization },
          true,
        ),
      ]
    : [];
}

interface Placement {
  access: string;
  canBeInner: boolean;
  getBinaryName(name: string): string;
}

/** An enum is final unless a constant has a body, and abstract if all have one. */
function listEnumModifiers(members: readonly MemberSyntax[]): string[] {
  const bodies = members.flatMap((member) =>
    member.kind === 'field' && member.modifiers.has('enumConstant')
      ? [(member.initializer as JavaCreation).body]
      : [],
  );
  if (!bodies.some(Boolean)) return ['enum', 'sealed'];
  return bodies.every(Boolean) ? ['enum', 'abstract'] : ['enum'];
}

/** Parses the body at the cursor when the members of `declaration` are first read. */
function deferMembers(parser: JavaParser, declaration: JavaClass, owner: MemberOwner): JavaClass {
  const { file, diagnostics } = parser;
  const body = parser.advance();
  const parseMembers = () => [
    ...declaration.members,
    ...parseDeferredBody(createLexer(file, diagnostics), body, diagnostics, (tokens) =>
      parseBody(parser.createInnerParser(tokens), owner, declaration.binaryName as string),
    ),
  ];
  let members: MemberSyntax[] | undefined;
  return Object.defineProperty(
    { ...declaration, end: body.end, deferred: { hasExtensions: false } },
    'members',
    { get: () => (members ??= parseMembers()) },
  );
}

/** Parses up to the body. The result has the members that the header implies. */
function parseHeader(parser: JavaParser, head: ModifierList, placement: Placement): JavaClass {
  const { text: keyword } = parser.advance();
  const name = parser.requireIdentifier();
  const typeParameters = parseTypeParameters(parser);
  const components =
    keyword === 'record' && parser.accept('(')
      ? parser.parseList(')', () => parseParameter(parser))
      : undefined;
  const extended = parseTypeList(parser, 'extends');
  const implemented = parseTypeList(parser, 'implements');
  const permittedTypes = parseTypeList(parser, 'permits');
  const modifiers = new Set([placement.access]);
  const members: MemberSyntax[] = (components ?? []).map((component) =>
    createField(component.name, component.type as TypeSyntax, ['private', 'readonly']),
  );
  for (const modifier of ['abstract', 'protected', 'restricted', 'unrestricted'])
    if (head.keywords.has(modifier)) modifiers.add(modifier);
  if (head.keywords.has('final') || components) modifiers.add('sealed');
  if (keyword === 'class' && placement.canBeInner && !head.keywords.has('static')) {
    modifiers.add('inner');
    members.push(createHiddenField(ENCLOSING_FIELD_NAME, name));
  }
  if (keyword === 'enum')
    extended.unshift(createNamedType('java.lang.Enum', name, [createNamedType(name.text, name)]));
  if (components) extended.unshift(createNamedType('java.lang.Record', name));
  return {
    kind: 'type',
    category: keyword === 'interface' ? 'interface' : 'class',
    name,
    binaryName: placement.getBinaryName(name.text),
    modifiers,
    attributes: head.attributes,
    typeParameters,
    components,
    baseTypes: [...extended, ...implemented],
    interfaceTypes: keyword === 'interface' ? extended : implemented,
    permittedTypes,
    members,
    ...parser.getSpanFrom(head.start),
  };
}

function parseTypeDeclaration(
  parser: JavaParser,
  head: ModifierList,
  placement: Placement,
): JavaClass {
  const [isEnum, isClass] = [parser.isAt('enum'), parser.isAt('class')];
  const header = parseHeader(parser, head, placement);
  const { name, category, components, binaryName, baseTypes, interfaceTypes } = header;
  const owner = { name: name.text, isInterface: category === 'interface', components };
  if (parser.isAt(DEFERRED_BODY)) return deferMembers(parser, header, owner);
  const members = [...header.members, ...parseBody(parser, owner, binaryName as string, isEnum)];
  const [base] = baseTypes;
  if (isClass && base?.kind === 'name' && !interfaceTypes?.includes(base))
    recordSubclass(parser, base.name.text, name.text, members);
  if (isClass && base) members.unshift(...createBaseInitializers(members, name));
  return {
    ...header,
    modifiers: new Set([...header.modifiers, ...(isEnum ? listEnumModifiers(members) : [])]),
    members,
    ...parser.getSpanFrom(head.start),
  };
}

export function parseTopLevelClass(parser: JavaParser): JavaClass {
  const head = parseModifiers(parser);
  if (!isAtTypeDeclaration(parser)) parser.fail('expectedToken', { token: 'class' });
  return parseTypeDeclaration(parser, head, {
    access: translateAccess(parser, head, false),
    canBeInner: false,
    getBinaryName: (name) => name,
  });
}

export function parseMemberClass(
  parser: JavaParser,
  head: ModifierList,
  { isInterface = false }: MemberOwner,
): JavaClass {
  return parseTypeDeclaration(parser, head, {
    access: translateAccess(parser, head, isInterface),
    canBeInner: !isInterface,
    getBinaryName: (name) => `${parser.className}$${name}`,
  });
}

function listIdentifiers(parser: JavaParser, startIndex: number): Set<string> {
  return new Set(
    parser.tokens
      .slice(startIndex, parser.index)
      .filter(({ kind }) => kind === 'identifier')
      .map(({ text }) => text),
  );
}

export function parseLocalClass(parser: JavaParser, head: ModifierList): JavaClass {
  const { index } = parser;
  const declaration = parseTypeDeclaration(parser, head, {
    access: 'internal',
    canBeInner: true,
    getBinaryName: (name) => parser.createLocalBinaryName(name),
  });
  return { ...declaration, mentionedNames: listIdentifiers(parser, index) };
}

/** The binder adds the base type, which may have inferred type arguments. */
export function parseAnonymousClass(parser: JavaParser, baseName: string): JavaClass {
  const {
    index,
    current: { start, end },
  } = parser;
  const binaryName = parser.createLocalBinaryName('');
  const name = { start, end, text: binaryName };
  const members = parseBody(parser, { name: binaryName }, binaryName);
  recordSubclass(parser, baseName, binaryName, members);
  return {
    kind: 'type',
    category: 'class',
    name,
    binaryName,
    modifiers: new Set(['internal', 'inner', 'anonymous']),
    attributes: [],
    typeParameters: [],
    baseTypes: [],
    members: [createHiddenField(ENCLOSING_FIELD_NAME, name), ...members],
    mentionedNames: listIdentifiers(parser, index),
    ...parser.getSpanFrom(start),
  };
}
