import type {
  FieldSyntax,
  Identifier,
  MemberSyntax,
  ParameterSyntax,
  StatementSyntax,
  TypeSyntax,
} from '../../classModel/syntaxTree';
import { CONSTRUCTOR_NAME } from '../../classModel/syntaxTree';
import type { Span } from '../../diagnostics/SourceFile';
import type { JavaMethod } from './javaNodes';
import { createNamedType } from './javaNodes';
import type { JavaParser } from './JavaParser';
import { parseInitializer } from './parseExpression';
import type { ModifierList } from './parseModifiers';
import { parseModifiers, translateAccess } from './parseModifiers';
import { checkTypeArguments, parseDimensions, parseType, parseTypeParameters } from './parseType';
import { isAtTypeDeclaration, parseMemberClass } from './parseTypeDeclaration';

/** The type whose members are parsed. */
export interface MemberOwner {
  name: string;
  isInterface?: boolean;
  /** Of a record. */ components?: ParameterSyntax[];
}

export function parseParameter(parser: JavaParser): ParameterSyntax {
  parseModifiers(parser);
  const element = checkTypeArguments(parser, parseType(parser));
  const isVariadic = parser.accept('...');
  const name = parser.requireIdentifier();
  return {
    name,
    isVariadic,
    type: isVariadic
      ? { kind: 'array', element, rank: 1, start: element.start, end: element.end }
      : parseDimensions(parser, element),
  };
}

export function createField(name: Identifier, type: TypeSyntax, modifiers: string[]): FieldSyntax {
  return {
    kind: 'field',
    start: name.start,
    end: name.end,
    name,
    type,
    modifiers: new Set(modifiers),
    attributes: [],
    initializer: null,
  };
}

/** Returns a private field that code cannot name. */
export function createHiddenField(
  text: string,
  { start }: Span,
  modifiers: string[] = [],
): FieldSyntax {
  const name = { start, end: start, text };
  return createField(name, createNamedType('java.lang.Object', name), ['private', ...modifiers]);
}

export function createInitializerBlock(block: StatementSyntax, isStatic: boolean): FieldSyntax {
  const field = createHiddenField(`.initializer${block.start}`, block, isStatic ? ['static'] : []);
  // The initializer marks the field as one that has code to run.
  return {
    ...field,
    end: block.end,
    block,
    initializer: {
      kind: 'literal',
      role: 'null',
      value: null,
      start: block.start,
      end: block.start,
    },
  };
}

function createFieldAssignment({ name }: ParameterSyntax): StatementSyntax {
  const span = { start: name.start, end: name.start };
  return {
    kind: 'expression',
    ...span,
    expression: {
      kind: 'assignment',
      operator: null,
      ...span,
      target: {
        kind: 'member',
        target: { kind: 'this', ...span },
        name,
        typeArguments: [],
        ...span,
      },
      value: { kind: 'name', name, typeArguments: [], ...span },
    },
  };
}

/** The canonical constructor of a record assigns its fields after `statements`. */
export function createCanonicalConstructor(
  span: Span,
  components: ParameterSyntax[],
  statements: StatementSyntax[],
): JavaMethod {
  const { start, end } = span;
  return {
    kind: 'method',
    start,
    end,
    name: { start, end: start, text: CONSTRUCTOR_NAME },
    modifiers: new Set(['public']),
    attributes: [],
    returnType: null,
    typeParameters: [],
    parameters: components,
    body: [...statements, ...components.map(createFieldAssignment)],
  };
}

/** Moves a leading `this(…)` or `super(…)` out of the body. */
function extractConstructorCall(
  method: JavaMethod,
  [first, ...rest]: StatementSyntax[],
): JavaMethod {
  const call = first?.kind === 'expression' ? first.expression : null;
  if (call?.kind !== 'call' || (call.callee.kind !== 'this' && call.callee.kind !== 'base'))
    return method;
  return {
    ...method,
    body: rest,
    constructorCall: {
      start: call.start,
      end: call.end,
      target: call.callee.kind,
      arguments: call.arguments,
    },
  };
}

function parseMethod(
  parser: JavaParser,
  head: ModifierList,
  owner: MemberOwner,
  signature: Pick<JavaMethod, 'name' | 'returnType' | 'typeParameters'>,
): JavaMethod {
  const { keywords, attributes, start } = head;
  parser.require('(');
  const parameters = parser.parseList(')', () => parseParameter(parser));
  const returnType = signature.returnType && parseDimensions(parser, signature.returnType);
  const thrownTypes = parser.accept('throws')
    ? parser.parseSeparated(',', () => parseType(parser))
    : [];
  // An annotation type is an interface whose methods can have default values, which only reflection reads.
  if (owner.isInterface && parser.accept('default')) parseInitializer(parser);
  const body = parser.isAt('{') ? parser.parseBlock().statements : null;
  if (!body) parser.expect(';');
  if (keywords.has('native') && !parser.isLibrary) parser.failUnsupported('native', signature.name);
  const modifiers = new Set([translateAccess(parser, head, !!owner.isInterface), ...keywords]);
  if (keywords.has('native')) modifiers.add('extern');
  if (
    returnType &&
    !['static', 'private', 'native', 'final'].some((keyword) => keywords.has(keyword))
  )
    modifiers.add('virtual');
  const method: JavaMethod = {
    kind: 'method',
    ...signature,
    returnType,
    modifiers,
    attributes,
    parameters,
    thrownTypes,
    body,
    ...parser.getSpanFrom(start),
  };
  return returnType || !body ? method : extractConstructorCall(method, body);
}

function parseFields(
  parser: JavaParser,
  head: ModifierList,
  owner: MemberOwner,
  baseType: TypeSyntax,
): FieldSyntax[] {
  const { keywords, attributes } = head;
  const modifiers = [translateAccess(parser, head, !!owner.isInterface)];
  if (keywords.has('static') || owner.isInterface) modifiers.push('static');
  if (keywords.has('final') || owner.isInterface) modifiers.push('readonly');
  if (keywords.has('protected')) modifiers.push('protected');
  if (keywords.has('native')) modifiers.push('extern');
  const fields = parser.parseSeparated(',', () => {
    const name = parser.requireIdentifier();
    return {
      ...createField(name, parseDimensions(parser, baseType), modifiers),
      attributes,
      initializer: parser.accept('=') ? parseInitializer(parser) : null,
      ...parser.getSpanFrom(head.start),
    };
  });
  parser.expect(';');
  return fields;
}

export function parseMember(parser: JavaParser, owner: MemberOwner): MemberSyntax[] {
  if (parser.accept(';')) return [];
  const head = parseModifiers(parser);
  if (isAtTypeDeclaration(parser)) return [parseMemberClass(parser, head, owner)];
  if (parser.isAt('{'))
    return [createInitializerBlock(parser.parseBlock(), head.keywords.has('static'))];
  const typeParameters = parseTypeParameters(parser);
  if (parser.isAt(owner.name) && parser.isAt('(', 1))
    return [
      parseMethod(parser, head, owner, {
        name: { ...parser.advance(), text: CONSTRUCTOR_NAME },
        returnType: null,
        typeParameters,
      }),
    ];
  if (owner.components && parser.isAt('{', 1) && parser.accept(owner.name)) {
    const block = parser.parseBlock();
    return [createCanonicalConstructor(block, owner.components, [block])];
  }
  const type = checkTypeArguments(parser, parseType(parser));
  return parser.isAt('(', 1)
    ? [
        parseMethod(parser, head, owner, {
          name: parser.requireIdentifier(),
          returnType: type,
          typeParameters,
        }),
      ]
    : parseFields(parser, head, owner, type);
}
