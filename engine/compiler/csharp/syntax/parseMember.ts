import type {
  AccessorSyntax,
  DeclarationHead,
  FieldSyntax,
  Identifier,
  MemberSyntax,
  MethodSyntax,
  ParameterSyntax,
  PropertySyntax,
  TypeSyntax,
} from '../../classModel/syntaxTree';
import {
  CONSTRUCTOR_NAME,
  INDEXER_NAME,
  STATIC_CONSTRUCTOR_NAME,
} from '../../classModel/syntaxTree';
import { lowerAsyncMethod } from '../asyncFunctions';
import type { CSharpParser } from './CSharpParser';
import { parseArguments } from './parseArguments';
import { parseVariableInitializer } from './parseCreation';
import { createFieldEvent, parseEventAccessors } from './parseEvent';
import {
  parseAttributes,
  parseMemberBody,
  parseMethodRest,
  parseParameter,
  parseParameterList,
} from './parseSignature';
import { parseType, scanNamedType, scanOrRewind } from './parseType';

export type Prefix = Pick<DeclarationHead, 'start' | 'modifiers' | 'attributes'>;

const KEYWORD_MODIFIERS = new Set(
  'public private protected internal static abstract virtual override sealed readonly const extern new event volatile unsafe'.split(
    ' ',
  ),
);
const CONTEXTUAL_MODIFIERS = new Set(['partial', 'required', 'async', 'file']);

export function isAtModifier(parser: CSharpParser, distance = 0): boolean {
  const { kind, text } = parser.peek(distance);
  return kind === 'keyword'
    ? KEYWORD_MODIFIERS.has(text)
    : kind === 'identifier' &&
        CONTEXTUAL_MODIFIERS.has(text) &&
        parser.peek(distance + 1).kind !== 'punctuator';
}

export function parsePrefix(parser: CSharpParser): Prefix {
  const { start } = parser.current;
  const attributes = parseAttributes(parser);
  const modifiers = new Set<string>();
  while (isAtModifier(parser)) {
    if (parser.isAt('unsafe')) parser.failUnsupported('unsafe');
    modifiers.add(parser.advance().text);
  }
  return { start, modifiers, attributes };
}

function parseConstructor(parser: CSharpParser, prefix: Prefix, typeName: string): MethodSyntax {
  const name = parser.parseName();
  if (name.text !== typeName) parser.reportError(name, 'expectedType');
  const parameters = parseParameterList(parser);
  let constructorCall: MethodSyntax['constructorCall'];
  if (parser.accept(':')) {
    const { start } = parser.current;
    const target = parser.accept('this') ? 'this' : 'base';
    if (target === 'base') parser.require('base');
    parser.require('(');
    constructorCall = {
      target,
      arguments: parseArguments(parser, ')'),
      ...parser.getSpanFrom(start),
    };
  }
  const text = prefix.modifiers.has('static') ? STATIC_CONSTRUCTOR_NAME : CONSTRUCTOR_NAME;
  return {
    kind: 'method',
    ...prefix,
    name: { ...name, text },
    returnType: null,
    typeParameters: [],
    parameters,
    constructorCall,
    ...parseMemberBody(parser),
    ...parser.getSpanFrom(prefix.start),
  };
}

function parseOperator(
  parser: CSharpParser,
  prefix: Prefix,
  returnType: TypeSyntax | null,
): MethodSyntax {
  const { text: keyword, start, end } = parser.advance();
  if (!returnType) parser.require('operator');
  const { text, tokenCount } = parser.peekOperator();
  if (returnType && (parser.current.kind !== 'punctuator' || /^[^=!<>]=$/.test(text)))
    parser.failUnsupported(`operator ${text}`);
  if (returnType) parser.index += tokenCount;
  const name = { text: `operator ${returnType ? text : keyword}`, start, end };
  if (!prefix.modifiers.has('static'))
    parser.reportError(name, 'expectedToken', { token: 'static' });
  return {
    name,
    ...prefix,
    returnType: returnType ?? parseType(parser),
    ...parseMethodRest(parser),
    ...parser.getSpanFrom(prefix.start),
  };
}

function parseAccessors(
  parser: CSharpParser,
): Pick<PropertySyntax, 'getter' | 'setter' | 'initializer'> {
  const { start } = parser.current;
  if (parser.isAt('=>'))
    return {
      getter: { modifiers: new Set(), ...parseMemberBody(parser), ...parser.getSpanFrom(start) },
      setter: null,
      initializer: null,
    };
  const accessors: Record<'getter' | 'setter', AccessorSyntax | null> = {
    getter: null,
    setter: null,
  };
  parser.parseBraced(() => {
    const prefix = parsePrefix(parser);
    if (!parser.isAt('set') && !parser.isAt('init') && !parser.isAt('get'))
      parser.fail('expectedToken', { token: 'get' });
    const { text } = parser.advance();
    accessors[text === 'get' ? 'getter' : 'setter'] = {
      modifiers: prefix.modifiers,
      isInitOnly: text === 'init',
      ...parseMemberBody(parser),
      ...parser.getSpanFrom(prefix.start),
    };
  });
  const initializer = parser.accept('=') ? parseVariableInitializer(parser) : null;
  if (initializer) parser.expect(';');
  return { ...accessors, initializer };
}

function parseFields(
  parser: CSharpParser,
  prefix: Prefix,
  type: TypeSyntax,
  firstName: Identifier,
  isInInterface: boolean,
): MemberSyntax[] {
  const fields: FieldSyntax[] = [];
  do {
    const name = fields.length === 0 ? firstName : parser.parseName();
    fields.push({
      kind: 'field',
      ...prefix,
      type,
      name,
      initializer: parser.accept('=') ? parseVariableInitializer(parser) : null,
      ...parser.getSpanFrom(prefix.start),
    });
  } while (parser.accept(','));
  parser.expect(';');
  return prefix.modifiers.has('event')
    ? fields.flatMap((field) => createFieldEvent({ ...field, type }, isInInterface))
    : fields;
}

/** Parses the `IShape.` of an explicit implementation, and stops before the member's name. */
function scanExplicitInterface(parser: CSharpParser): TypeSyntax | undefined {
  if (!parser.isAt('.', 1) && !parser.isAt('<', 1)) return undefined;
  const scan = () => {
    const type = scanNamedType(parser);
    if (parser.accept('.')) return type;
    if (!type?.qualifier) return null;
    while (parser.current.start > type.name.start) parser.index--;
    return type.qualifier;
  };
  return scanOrRewind(parser, scan) ?? undefined;
}

/** Parses any member but a nested type. */
export function parseMember(
  parser: CSharpParser,
  prefix: Prefix,
  typeName: string,
  isInInterface: boolean,
): MemberSyntax[] {
  // A finalizer is checked as a method. It never runs, which .NET also allows.
  if (parser.accept('~'))
    return [
      {
        ...prefix,
        name: { ...parser.parseName(), text: '.finalizer' },
        returnType: null,
        ...parseMethodRest(parser),
        ...parser.getSpanFrom(prefix.start),
      },
    ];
  if (
    parser.isAtIdentifier() &&
    parser.isAt('(', 1) &&
    (parser.isAt(typeName) || !parser.isAtIdentifier(parser.findEndOfParentheses(1)))
  )
    return [parseConstructor(parser, prefix, typeName)];
  if (parser.isAt('implicit') || parser.isAt('explicit'))
    return [parseOperator(parser, prefix, null)];
  const type = parseType(parser);
  if (parser.isAt('operator')) return [parseOperator(parser, prefix, type)];
  const explicitInterface = scanExplicitInterface(parser);
  const isIndexer = parser.isAt('this');
  const name = isIndexer ? { ...parser.advance(), text: INDEXER_NAME } : parser.parseName();
  if (!isIndexer && (parser.isAt('(') || parser.isAt('<')))
    return [
      lowerAsyncMethod({
        name,
        ...prefix,
        returnType: type,
        explicitInterface,
        ...parseMethodRest(parser),
        ...parser.getSpanFrom(prefix.start),
      }),
    ];
  if (prefix.modifiers.has('event') && parser.isAt('{')) {
    const head = { ...prefix, name, type, explicitInterface, initializer: null, end: name.end };
    return parseEventAccessors(parser, head);
  }
  if (isIndexer) parser.require('[');
  const parameters: ParameterSyntax[] = isIndexer
    ? parser.parseList(']', () => parseParameter(parser))
    : [];
  if (!isIndexer && !parser.isAt('{') && !parser.isAt('=>'))
    return parseFields(parser, prefix, type, name, isInInterface);
  return [
    {
      kind: 'property',
      ...prefix,
      name,
      type,
      parameters,
      explicitInterface,
      ...parseAccessors(parser),
      ...parser.getSpanFrom(prefix.start),
    },
  ];
}
