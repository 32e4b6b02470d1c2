import { addSymbol, declare } from '../declarations/declare';
import { declareFunction, getSignature, hasSameParameters } from '../declarations/functions';
import type { Context } from '../model/Compilation';
import { enterScope, fail } from '../model/Compilation';
import { failUnknownName, findName, findTemplate } from '../model/lookup';
import { recordArgumentComparison } from '../model/noexceptTypes';
import type {
  ClassSymbol,
  Membership,
  Scope,
  TemplateDefinition,
  TemplateSymbol,
} from '../model/symbols';
import { createFunctionSymbol, createTypeSymbol, listOverloads } from '../model/symbols';
import type {
  DeclarationNode,
  DeclarationOf,
  FunctionNode,
  TemplateParameterNode,
  VariableNode,
  ClassNode,
} from '../syntax/syntaxTree';
import { listParameterPatterns, Deduction } from './Deduction';
import { deduceFunction } from './functionTemplates';
import { resolveTemplateArguments } from './instantiation';
import { createName } from '../syntax/syntaxTree';
import { measureTemplate, measureSpecificity } from './specificity';

/** Lists the definitions of `owner`'s members named `name` that are outside its class template. */
export function listOutOfLineDefinitions(
  context: Context,
  owner: ClassSymbol,
  name: string,
): TemplateDefinition<FunctionNode | VariableNode | ClassNode>[] {
  let scope: Scope | null = owner.scope;
  while (scope && !scope.owner?.instanceOf) scope = scope.parent;
  const instanceOf = scope?.owner?.instanceOf;
  if (!instanceOf) return [];
  const isPrimary = scope?.owner?.node === instanceOf.template.node;
  return instanceOf.template.outOfLineMembers
    .filter(
      ({ node }) =>
        node.name.last.text === name &&
        node.name.qualifiers[node.name.qualifiers.length - 1].text === owner.name,
    )
    .flatMap(({ headers: [classParameters, parameters = []], node }) => {
      const patterns =
        node.name.qualifiers.find(({ templateArguments }) => templateArguments)
          ?.templateArguments ?? [];
      const specificity = measureSpecificity(patterns, classParameters);
      const deduction = new Deduction(
        { ...context, scope: instanceOf.template.scope },
        classParameters,
      );
      // The member of a partial specialization has that specialization's pattern in its name.
      if (
        specificity <= 0 !== isPrimary ||
        !deduction.matchArguments(patterns, instanceOf.arguments)
      )
        return [];
      return {
        node,
        parameters,
        specificity,
        scope: enterScope({ ...context, scope: owner.scope }, deduction.bindings).scope,
      };
    })
    .sort((first, second) => second.specificity - first.specificity);
}

function specializeFunction(context: Context, node: FunctionNode): void {
  const specialization = createFunctionSymbol(node, context.scope);
  const types = getSignature(context, specialization).parameters.map((type) =>
    createTypeSymbol(type),
  );
  const explicitArguments = resolveTemplateArguments(
    context,
    node.name.last.templateArguments ?? [],
  );
  const templates = [...listOverloads(findName(context, node.name))].sort(
    (first, second) => measureTemplate(second) - measureTemplate(first),
  );
  for (const template of templates) {
    const instance = deduceFunction(context, template, explicitArguments, (deduction) =>
      deduction.matchArguments(
        listParameterPatterns(template.node.type.parameters, node.token),
        types,
      ),
    );
    if (!instance || !hasSameParameters(context, instance, specialization)) continue;
    recordArgumentComparison(context, instance.instanceOf?.bindings.values() ?? []);
    if (node.body)
      instance.definition = {
        node,
        scope: template.membership?.owner.scope ?? context.scope,
        parameters: [],
      };
    return;
  }
  fail(context, 'cppNoMatchingDeclaration', { name: node.token.text });
}

function declarePrimaryTemplate(
  context: Context,
  node: TemplateSymbol['node'],
  parameters: TemplateParameterNode[],
  membership?: Membership,
): void {
  const { token } = node;
  const { scope, compilation } = context;
  const existing = scope.symbols.get(token.text);
  if (
    existing?.kind !== 'template' ||
    existing.node.kind !== 'class' ||
    node.kind !== 'class' ||
    (existing.node.members && node.members)
  ) {
    return addSymbol(context, token.text, {
      kind: 'template',
      key: compilation.createKey(token.text, scope),
      token,
      membership,
      parameters,
      node,
      scope,
      specializations: [],
      deductionGuides: [],
      instances: new Map(),
      outOfLineMembers: [],
    });
  }
  if (!node.members) return;
  existing.node = node;
  existing.parameters = parameters.map((parameter, index) => ({
    ...parameter,
    defaultValue: parameter.defaultValue ?? existing.parameters[index]?.defaultValue,
  }));
}

export function declareDeductionGuide(
  context: Context,
  { token, type }: DeclarationOf<'deductionGuide'>,
  parameters: TemplateParameterNode[],
): void {
  const name = createName(token);
  const template =
    findTemplate(findName(context, name, true)) ?? failUnknownName(context, name, 'unknownType');
  template.deductionGuides.push({ parameters, node: type, scope: context.scope });
}

export function declareTemplate(
  context: Context,
  template: DeclarationOf<'template'>,
  membership?: Membership,
): void {
  const headers: TemplateParameterNode[][] = [];
  let node: DeclarationNode = template;
  for (; node.kind === 'template'; node = node.declaration) headers.push(node.parameters);
  const [parameters] = headers;
  context.compilation.moveSite(node.token);
  if (node.kind === 'deductionGuide') return declareDeductionGuide(context, node, parameters);
  if (node.kind === 'alias') return declarePrimaryTemplate(context, node, parameters, membership);
  if (node.kind !== 'class' && node.kind !== 'function' && node.kind !== 'variable')
    fail(context, 'misplacedKeyword', { keyword: 'template' });

  const { name } = node;
  const ownerIndex = name.qualifiers.findIndex(({ templateArguments }) => templateArguments);
  if (ownerIndex >= 0 && parameters.length === 0) {
    const ownerArguments = name.qualifiers[ownerIndex].templateArguments ?? [];
    recordArgumentComparison(context, resolveTemplateArguments(context, ownerArguments));
    return declare(context, node);
  }
  if (ownerIndex >= 0 && !node.specifiers.has('friend')) {
    const ownerName = {
      ...name,
      qualifiers: name.qualifiers.slice(0, ownerIndex),
      last: name.qualifiers[ownerIndex],
    };
    const owner =
      findTemplate(findName(context, ownerName, true)) ??
      failUnknownName(context, ownerName, 'unknownType');
    owner.outOfLineMembers.push({ headers, node });
  } else if (node.kind === 'function') {
    if (parameters.length === 0) specializeFunction(context, node);
    else declareFunction(context, node, membership, parameters);
  } else if (name.last.templateArguments) {
    const primary =
      findTemplate(findName(context, name, true)) ?? failUnknownName(context, name, 'unknownType');
    primary.specializations.push({ parameters, node, scope: context.scope });
  } else declarePrimaryTemplate(context, node, parameters, membership);
}
