import type {
  FieldSyntax,
  MemberSyntax,
  MethodSyntax,
  TypeCategory,
  TypeDeclarationSyntax,
  TypeSyntax,
} from '../../classModel/syntaxTree';
import { CONSTRUCTOR_NAME } from '../../classModel/syntaxTree';
import { DEFERRED_BODY, parseDeferredBody } from '../../syntax/deferredBodies';
import { Lexer } from '../../syntax/Lexer';
import type { CSharpParser } from './CSharpParser';
import { createLexicalGrammar } from './lexicalGrammar';
import { parseArguments } from './parseArguments';
import type { Prefix } from './parseMember';
import { parseMember, parsePrefix } from './parseMember';
import {
  parseAttributes,
  parseConstraintClauses,
  parseMethodRest,
  parseParameterList,
  parseTypeParameters,
} from './parseSignature';
import { createNamedType, parseType } from './parseType';

const PUBLIC = new Set(['public']);
const ENUM_MEMBER_MODIFIERS = new Set(['public', 'const']);

export function isAtTypeKeyword(parser: CSharpParser, distance = 0): boolean {
  if (parser.isAt('record', distance))
    return parser.peek(distance + 1).kind !== 'punctuator' && !parser.isAt('=', distance + 2);
  if (parser.isAt('delegate', distance)) return !parser.isAt('{', distance + 1);
  return ['class', 'struct', 'interface', 'enum'].some((keyword) => parser.isAt(keyword, distance));
}

export function parseMembers(
  parser: CSharpParser,
  typeName: string,
  category: TypeCategory,
): MemberSyntax[] {
  return parser
    .parseBraced(() => {
      const prefix = parsePrefix(parser);
      return isAtTypeKeyword(parser)
        ? [parser.parseNested(() => parseTypeDeclaration(parser, prefix))]
        : parseMember(parser, prefix, typeName, category === 'interface');
    })
    .flat();
}

function parseEnumMembers(parser: CSharpParser): FieldSyntax[] {
  parser.require('{');
  return parser.parseList(
    '}',
    (): FieldSyntax => {
      const attributes = parseAttributes(parser);
      const name = parser.parseName();
      return {
        kind: 'field',
        name,
        attributes,
        modifiers: ENUM_MEMBER_MODIFIERS,
        type: null,
        initializer: parser.accept('=') ? parser.parseExpression() : null,
        ...parser.getSpanFrom(name.start),
      };
    },
    true,
  );
}

function parseDelegate(parser: CSharpParser, prefix: Prefix): TypeDeclarationSyntax {
  const returnType = parseType(parser);
  const name = parser.parseName();
  const { typeParameters, parameters } = parseMethodRest(parser);
  const span = parser.getSpanFrom(prefix.start);
  const invoke: MethodSyntax = {
    kind: 'method',
    name: { ...name, text: 'Invoke' },
    modifiers: PUBLIC,
    attributes: [],
    returnType,
    typeParameters: [],
    parameters,
    body: null,
    ...span,
  };
  return {
    kind: 'type',
    ...prefix,
    category: 'delegate',
    name,
    typeParameters,
    baseTypes: [],
    members: [invoke],
    ...span,
  };
}

function deferMembers(
  parser: CSharpParser,
  head: Omit<TypeDeclarationSyntax, 'members' | 'end'>,
  primaryConstructors: MethodSyntax[],
): TypeDeclarationSyntax {
  const { file, diagnostics } = parser;
  const { start, end } = parser.advance();
  function parseBody(): MemberSyntax[] {
    const lexer = new Lexer(file, createLexicalGrammar(), diagnostics);
    const parsed = parseDeferredBody(lexer, { start, end }, diagnostics, (tokens) =>
      parseMembers(parser.createInnerParser(tokens), head.name.text, head.category),
    );
    return [...primaryConstructors, ...parsed];
  }
  let members: MemberSyntax[] | undefined;
  const deferred = {
    hasExtensions: head.modifiers.has('static') && file.source.slice(start, end).includes('(this '),
  };
  return Object.defineProperty({ ...head, end, deferred, members: [] }, 'members', {
    get: () => (members ??= parseBody()),
  });
}

export function parseTypeDeclaration(parser: CSharpParser, prefix: Prefix): TypeDeclarationSyntax {
  if (parser.accept('delegate')) return parseDelegate(parser, prefix);
  const isRecord = parser.accept('record');
  const category = (
    isRecord && !parser.isAt('struct') && !parser.isAt('class') ? 'class' : parser.advance().text
  ) as TypeCategory;
  const name = parser.parseName();
  const typeParameters = parseTypeParameters(parser);
  const parameters =
    parser.isAt('(') && (category === 'class' || category === 'struct')
      ? parseParameterList(parser)
      : null;

  const baseTypes: TypeSyntax[] = [];
  let constructorCall: MethodSyntax['constructorCall'];
  while (parser.accept(baseTypes.length === 0 ? ':' : ',')) {
    const type = parseType(parser);
    baseTypes.push(type);
    if (parameters && parser.accept('('))
      constructorCall = {
        target: 'base',
        arguments: parseArguments(parser, ')'),
        ...parser.getSpanFrom(type.start),
      };
  }
  const anchor = { start: name.start, end: name.start };
  const selfType = createNamedType(
    name.text,
    anchor,
    typeParameters.map((parameter) => createNamedType(parameter.name.text, anchor)),
  );
  if (isRecord)
    baseTypes.push(
      createNamedType('IEquatable', anchor, [selfType], createNamedType('System', anchor)),
    );
  parseConstraintClauses(parser, typeParameters);

  const primaryConstructors: MethodSyntax[] = parameters
    ? [
        {
          kind: 'method',
          name: { ...name, text: CONSTRUCTOR_NAME },
          modifiers: PUBLIC,
          attributes: [],
          returnType: null,
          typeParameters: [],
          parameters,
          body: [],
          constructorCall,
          isPrimary: true,
          ...parser.getSpanFrom(name.start),
        },
      ]
    : [];
  const head = {
    kind: 'type' as const,
    ...prefix,
    category,
    isRecord,
    name,
    typeParameters,
    baseTypes,
  };
  if (parser.isAt(DEFERRED_BODY)) return deferMembers(parser, head, primaryConstructors);
  const members =
    category === 'enum'
      ? parseEnumMembers(parser)
      : parser.isAt(';')
        ? []
        : parseMembers(parser, name.text, category);
  parser.accept(';');
  return {
    ...head,
    members: [...primaryConstructors, ...members],
    ...parser.getSpanFrom(prefix.start),
  };
}
