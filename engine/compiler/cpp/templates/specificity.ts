import type { TemplateArgumentNode, TemplateParameterNode } from '../syntax/syntaxTree';
import type { FunctionSymbol } from '../model/symbols';
import { listParameterPatterns } from './Deduction';

/**
 * Measures how much of a type `patterns` fix. Of two templates that match the same arguments, the
 * more specialized one scores higher, which stands in for partial ordering.
 */
export function measureSpecificity(
  patterns: readonly TemplateArgumentNode[],
  parameters: readonly TemplateParameterNode[],
): number {
  const unusedNames = new Set(parameters.map(({ name }) => name));
  const measureAll = (nodes: readonly TemplateArgumentNode[]) =>
    nodes.reduce((sum, node) => sum + measure(node), 0);
  function measure(node: TemplateArgumentNode): number {
    if (node.kind === 'expansion') return measure(node.pattern) - 0.5;
    if (node.kind === 'lvalueReferenceType' || node.kind === 'rvalueReferenceType')
      return measure(node.target) + (node.kind === 'lvalueReferenceType' ? 0.02 : 0.01);
    if (node.kind === 'constType') return measure(node.target) + 0.1;
    if ('target' in node) return measure(node.target) + 1;
    if (node.kind !== 'name' && node.kind !== 'namedType') return 10;
    const { text, templateArguments } = node.name.last;
    if (templateArguments) return 1 + measureAll(templateArguments);
    if (unusedNames.delete(text)) return 0;
    return parameters.some(({ name }) => name === text) ? 1 : 10;
  }
  return measureAll(patterns);
}

/** Measures the first `argumentCount` parameters of a function template. A function that is no template is the most specific. */
export function measureTemplate(
  { node, template }: FunctionSymbol,
  argumentCount = Infinity,
): number {
  const parameters = node.type.parameters.filter(
    ({ packNames }, index) => index < argumentCount || packNames,
  );
  return template
    ? measureSpecificity(listParameterPatterns(parameters, node.token), template.parameters)
    : Number.MAX_SAFE_INTEGER;
}
