import { parseFunctionBody } from './parseDeclaration';
import { parseAssignment } from './parseExpression';
import type { Parser } from './Parser';
import { parseFunctionSuffix } from './parseType';
import type {
  ExpressionNode,
  FunctionNode,
  FunctionTypeNode,
  LambdaCapture,
  TemplateParameterNode,
  TypeNode,
} from './syntaxTree';
import { createName } from './syntaxTree';

function replaceAuto(type: TypeNode, createReplacement: () => TypeNode): TypeNode {
  if (type.kind === 'autoType') return createReplacement();
  return 'target' in type ? { ...type, target: replaceAuto(type.target, createReplacement) } : type;
}

/** Turns each `auto` parameter of `type` into a template parameter. */
export function extractTemplateParameters(
  parser: Parser,
  type: FunctionTypeNode,
): TemplateParameterNode[] {
  const templateParameters: TemplateParameterNode[] = [];
  for (const parameter of type.parameters) {
    parameter.type = replaceAuto(parameter.type, () => {
      const name = `auto:${templateParameters.length + 1}`;
      templateParameters.push({ name, valueType: null, isPack: !!parameter.packNames });
      parameter.packNames?.push(name);
      return { kind: 'namedType', name: createName(parser.token, name) };
    });
  }
  return templateParameters;
}

/** Lists the names that the code which `parse` reads uses without declaring them. */
function listFreeNames(parser: Parser, parse: () => void): string[] {
  const start = parser.nameUses.length;
  const outerScopes = new Set<Parser['scope'] | null>([null]);
  for (let scope: Parser['scope'] | null = parser.scope; scope; scope = scope.parent)
    outerScopes.add(scope);
  parse();
  const uses = parser.nameUses.slice(start).filter(({ scope }) => outerScopes.has(scope));
  return [...new Set(uses.map(({ text }) => text))];
}

export function parseLambda(parser: Parser): ExpressionNode {
  const token = parser.takeToken();
  const defaultCapture =
    parser.isAtAny('& =') && parser.isAtAny(', ]', 1) ? parser.advance().text : null;
  if (defaultCapture) parser.accept(',');
  const captures = parser.parseList(']', (): LambdaCapture => {
    if (parser.isAt('this', 1) && parser.accept('*'))
      return { name: parser.takeToken(), isByReference: false, copiesObject: true };
    const isByReference = parser.accept('&');
    const name = parser.isAt('this') ? parser.takeToken() : parser.takeIdentifier();
    parser.recordUse(name.text);
    parser.accept('...');
    if (!parser.isAtAny('= { (')) return { name, isByReference };
    const closer = { '{': '}', '(': ')' }[parser.advance().text];
    const value = parseAssignment(parser);
    if (closer) parser.require(closer);
    return { name, isByReference, value };
  });
  const target: TypeNode = { kind: 'autoType' };
  const type: FunctionTypeNode = parser.isAt('(')
    ? parseFunctionSuffix(parser, target)
    : { kind: 'functionType', target, parameters: [], qualifiers: new Set() };
  if (!type.qualifiers.has('mutable')) type.qualifiers.add('const');
  const templateParameters = extractTemplateParameters(parser, type);
  const node: FunctionNode = {
    kind: 'function',
    token,
    name: createName(token, 'operator()'),
    type,
    specifiers: new Set(['constexpr']),
    memberInitializers: [],
    body: null,
    returnedValues: [],
  };
  const names = listFreeNames(parser, () => parseFunctionBody(parser, node));
  return {
    kind: 'lambda',
    token,
    defaultCapture,
    captures,
    names,
    function: node,
    templateParameters,
  };
}
