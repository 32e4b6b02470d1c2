import type { FieldSyntax, MemberSyntax, TypeSyntax } from '../../classModel/syntaxTree';
import type { Span } from '../../diagnostics/SourceFile';
import { bindBaseInitialization } from '../binding/creation';
import type { JavaClass, JavaCreation } from './javaNodes';
import { createNamedType, ENCLOSING_FIELD_NAME } from './javaNodes';
import type { JavaParser } from './JavaParser';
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
import { parseType, parseTypeParameters } from './parseType';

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
  return parser.accept(keyword) ? parser.parseSeparated(',', () => parseType(parser)) : [];
}

/** A class with static initializers initializes its base class before them. */
function createBaseInitializers(members: readonly MemberSyntax[], { start }: Span): FieldSyntax[] {
  const hasInitializer = members.some(
    (member) => member.kind === 'field' && member.initializer && member.modifiers.has('static'),
  );
  return hasInitializer
    ? [
        createInitializerBlock(
          { kind: 'custom', start, end: start, bind: bindBaseInitialization },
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

function parseTypeDeclaration(
  parser: JavaParser,
  head: ModifierList,
  placement: Placement,
): JavaClass {
  const { text: keyword } = parser.advance();
  const name = parser.requireIdentifier();
  const typeParameters = parseTypeParameters(parser);
  const components =
    keyword === 'record' && parser.accept('(')
      ? parser.parseList(')', () => parseParameter(parser))
      : undefined;
  const extended = parseTypeList(parser, 'extends');
  const implemented = parseTypeList(parser, 'implements');
  parseTypeList(parser, 'permits');
  const isInterface = keyword === 'interface';
  const binaryName = placement.getBinaryName(name.text);
  const members = parseBody(
    parser,
    { name: name.text, isInterface, components },
    binaryName,
    keyword === 'enum',
  );

  const modifiers = new Set([placement.access]);
  if (head.keywords.has('abstract')) modifiers.add('abstract');
  if (head.keywords.has('final') || components) modifiers.add('sealed');
  if (keyword === 'class' && placement.canBeInner && !head.keywords.has('static')) {
    modifiers.add('inner');
    members.unshift(createHiddenField(ENCLOSING_FIELD_NAME, name));
  }
  if (extended[0]?.kind === 'name' && !isInterface) {
    recordSubclass(parser, extended[0].name.text, name.text, members);
    members.unshift(...createBaseInitializers(members, name));
  }
  if (keyword === 'enum') {
    modifiers.add('enum');
    const hasConstantBody = members.some(
      (member) =>
        member.kind === 'field' &&
        member.modifiers.has('enumConstant') &&
        (member.initializer as JavaCreation).body,
    );
    const hasPlainConstant = members.some(
      (member) =>
        member.kind === 'field' &&
        member.modifiers.has('enumConstant') &&
        !(member.initializer as JavaCreation).body,
    );
    if (!hasConstantBody) modifiers.add('sealed');
    else if (!hasPlainConstant) modifiers.add('abstract');
    extended.unshift(createNamedType('java.lang.Enum', name, [createNamedType(name.text, name)]));
  }
  if (components) {
    extended.unshift(createNamedType('java.lang.Record', name));
    members.unshift(
      ...components.map((component) =>
        createField(component.name, component.type as TypeSyntax, ['private', 'readonly']),
      ),
    );
  }
  return {
    kind: 'type',
    category: isInterface ? 'interface' : 'class',
    name,
    binaryName,
    modifiers,
    attributes: head.attributes,
    typeParameters,
    components,
    baseTypes: [...extended, ...implemented],
    interfaceTypes: isInterface ? extended : implemented,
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
