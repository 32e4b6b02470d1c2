import type {
  AttributeSyntax,
  MethodSyntax,
  ParameterSyntax,
  TypeParameterSyntax,
} from '../../classModel/syntaxTree';
import type { CSharpParser } from './CSharpParser';
import { parseType, scanNamedType } from './parseType';

/** These change what a program prints, so ignoring them as the others are would be wrong. */
const UNSUPPORTED_ATTRIBUTES =
  /^(Conditional|Caller(MemberName|LineNumber|FilePath)|StructLayout|FieldOffset|DllImport|ModuleInitializer|InlineArray)$/;

function parseAttribute(parser: CSharpParser): AttributeSyntax {
  const type = scanNamedType(parser) ?? parser.fail('expectedType');
  const name = type.name.text.replace(/Attribute$/, '');
  if (UNSUPPORTED_ATTRIBUTES.test(name)) parser.failUnsupported(`[${name}]`, type);
  const parseArgument = () => {
    if (parser.isAt(':', 1)) parser.index += 2;
    return parser.parseExpression();
  };
  return { name, arguments: parser.accept('(') ? parser.parseList(')', parseArgument) : [] };
}

export function parseAttributes(parser: CSharpParser): AttributeSyntax[] {
  const attributes: AttributeSyntax[] = [];
  while (parser.accept('[')) {
    if (parser.isAt(':', 1)) parser.index += 2;
    attributes.push(...parser.parseList(']', () => parseAttribute(parser)));
  }
  return attributes;
}

/** An `in` parameter is passed by value. A lambda's parameter may have no type. */
export function parseParameter(parser: CSharpParser, isLambda = false): ParameterSyntax {
  const attributes = parseAttributes(parser);
  const isExtensionReceiver = parser.accept('this');
  const isVariadic = parser.accept('params');
  const mode = parser.accept('ref') ? 'ref' : parser.accept('out') ? 'out' : 'value';
  parser.accept('in');
  const type = isLambda && (parser.isAt(',', 1) || parser.isAt(')', 1)) ? null : parseType(parser);
  if (
    type &&
    isVariadic &&
    type.kind !== 'array' &&
    !(type.kind === 'nullable' && type.element.kind === 'array')
  )
    parser.failUnsupported('params', type);
  const name = parser.parseName();
  return {
    name,
    type,
    attributes,
    mode,
    isVariadic,
    isExtensionReceiver,
    defaultValue: !isLambda && parser.accept('=') ? parser.parseExpression() : undefined,
  };
}

export function parseParameterList(parser: CSharpParser): ParameterSyntax[] {
  parser.require('(');
  return parser.parseList(')', () => parseParameter(parser));
}

export function parseTypeParameters(parser: CSharpParser): TypeParameterSyntax[] {
  if (!parser.accept('<')) return [];
  return parser.parseList('>', () => ({
    variance: parser.accept('in') ? 'in' : parser.accept('out') ? 'out' : null,
    name: parser.parseName(),
    constraints: [],
  }));
}

function parseConstraint(parser: CSharpParser): TypeParameterSyntax['constraints'] {
  if (parser.accept('notnull')) return [];
  if (parser.accept('struct') || parser.accept('unmanaged')) return ['struct'];
  if (parser.accept('class')) {
    parser.accept('?');
    return ['class'];
  }
  if (!parser.accept('new')) return [parseType(parser)];
  parser.require('(');
  parser.expect(')');
  return ['new'];
}

export function parseConstraintClauses(
  parser: CSharpParser,
  typeParameters: TypeParameterSyntax[],
): void {
  while (parser.accept('where')) {
    const name = parser.parseName();
    const parameter =
      typeParameters.find((candidate) => candidate.name.text === name.text) ??
      parser.fail('unknownType', { name: name.text }, name);
    parser.require(':');
    do parameter.constraints.push(...parseConstraint(parser));
    while (parser.accept(','));
  }
}

/** Parses a block, `=> expression;` or `;`. */
export function parseMemberBody(parser: CSharpParser): Pick<MethodSyntax, 'body' | 'isIterator'> {
  if (parser.isAt('{')) return parser.parseFunctionBody();
  const hasArrow = parser.accept('=>');
  if (hasArrow && parser.isAt('{')) parser.fail('expectedExpression');
  const result = hasArrow ? parser.parseFunctionBody() : { body: null };
  parser.expect(';');
  return result;
}

/** Parses what follows the name of a method or a local function. */
export function parseMethodRest(
  parser: CSharpParser,
): Pick<MethodSyntax, 'kind' | 'typeParameters' | 'parameters' | 'body' | 'isIterator'> {
  const typeParameters = parseTypeParameters(parser);
  const parameters = parseParameterList(parser);
  parseConstraintClauses(parser, typeParameters);
  return { kind: 'method', typeParameters, parameters, ...parseMemberBody(parser) };
}
