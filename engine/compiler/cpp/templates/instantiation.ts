import { createConstant } from '../../ir/builders';
import { createClassSymbol } from '../declarations/classes';
import { defineGlobal } from '../declarations/globalVariables';
import { containsAuto, resolveType } from '../declarations/resolveType';
import { bindExpression } from '../expressions/bindExpression';
import { findConstant } from '../expressions/constants';
import { convert } from '../expressions/conversions';
import type { Context } from '../model/Compilation';
import { attempt, createLazy, enterScope, fail } from '../model/Compilation';
import { applyTemplateArguments, findName } from '../model/lookup';
import { createValue } from '../model/operands';
import type {
  ClassSymbol,
  PackSymbol,
  TemplateArgument,
  TemplateBindings,
  TemplateSymbol,
} from '../model/symbols';
import { createTypeSymbol, createValueSymbol, Scope } from '../model/symbols';
import { getQualifiedKey, decayType, removeReference } from '../model/types';
import type {
  ExpressionNode,
  TemplateArgumentNode,
  TemplateParameterNode,
  TypeNode,
} from '../syntax/syntaxTree';
import { isTypeNode } from '../syntax/syntaxTree';
import { Deduction } from './Deduction';
import { expandPack } from './packs';
import { measureSpecificity } from './specificity';
import type { Type } from '../model/types';
import { getIdentityHash } from '../../library/objects';
import { decayOperand } from '../expressions/pointers';
import { resolveFunctionOperand } from '../expressions/functionValues';
import {
  hasInstanceState,
  recordArgumentComparison,
  recordTypeComparison,
} from '../model/noexceptTypes';
import { isPreludeToken } from '../syntax/tokens';

/** Bounds the instantiation of a template with ever longer arguments. */
const MAX_KEY_LENGTH = 20_000;

export function getArgumentKey(argument: TemplateArgument | PackSymbol): string {
  if (argument.kind === 'pack') return argument.items.map(getArgumentKey).join(', ');
  if (argument.kind === 'type') return getQualifiedKey(argument.getType());
  const { code } = argument.getOperand();
  if (code.kind !== 'functionValue') return code.kind === 'constant' ? String(code.value) : '';
  return `function#${getIdentityHash(code.target)}`;
}

export function createTemplateType(symbol: TemplateSymbol): Type {
  return { kind: 'template', key: symbol.key, symbol };
}

/** The parser cannot always tell a type's name from a constant's, so lookup decides. */
function resolveTemplateArgument(
  context: Context,
  node: TypeNode | ExpressionNode,
): TemplateArgument {
  const name = node.kind === 'name' || node.kind === 'namedType' ? node.name : null;
  const found = name && findName(context, name);
  const symbol = name && found ? applyTemplateArguments(context, found, name.last) : null;
  if (symbol?.kind === 'type') return createTypeSymbol(symbol.getType());
  if (symbol?.kind === 'template') return createTypeSymbol(createTemplateType(symbol));
  if (isTypeNode(node) && symbol?.kind !== 'value')
    return createTypeSymbol(resolveType(context, node));
  const operand =
    symbol?.kind === 'value'
      ? symbol.getOperand()
      : bindExpression(context, node as ExpressionNode);
  const pointer = decayOperand(resolveFunctionOperand(context, operand));
  if (pointer.code.kind === 'functionValue') return createValueSymbol(pointer);
  const value = /^(arithmetic|enum|nullptr)$/.test(operand.type.kind)
    ? findConstant(context, operand.code)
    : undefined;
  if (value === undefined) fail(context, 'constantRequired');
  return createValueSymbol({
    ...createValue(operand.type, createConstant(value)),
    isLiteral: operand.isLiteral,
  });
}

export function resolveTemplateArguments(
  context: Context,
  nodes: readonly TemplateArgumentNode[],
): TemplateArgument[] {
  return nodes.flatMap((node) =>
    node.kind === 'expansion'
      ? expandPack(context, node.names).map((inner) => resolveTemplateArgument(inner, node.pattern))
      : [resolveTemplateArgument(context, node)],
  );
}

/** Like `resolveTemplateArguments`, and records a comparison of each argument that can be `noexcept`. */
export function resolveComparedArguments(
  context: Context,
  nodes: readonly TemplateArgumentNode[],
): TemplateArgument[] {
  return nodes.flatMap((node) => {
    const values = resolveTemplateArguments(context, [node]);
    // The parser rejects `noexcept` on a written function type, so only its parts can have it.
    for (const value of values) {
      const type = value.kind === 'type' ? value.getType() : null;
      const parts =
        node.kind === 'functionType' && type?.kind === 'function'
          ? [type.returns, ...type.parameters]
          : [type];
      for (const part of parts) if (part) recordTypeComparison(context, part.key);
    }
    return values;
  });
}

/** Assigns `values` to `parameters` by position. A pack takes all that remain, if any do. */
export function groupArguments(
  parameters: readonly TemplateParameterNode[],
  values: readonly TemplateArgument[],
): TemplateBindings | null {
  if (values.length > parameters.length && !parameters.some(({ isPack }) => isPack)) return null;
  const bindings: TemplateBindings = new Map();
  for (const [index, { name, isPack }] of parameters.slice(0, values.length).entries()) {
    bindings.set(name, isPack ? { kind: 'pack', items: values.slice(index) } : values[index]);
    if (isPack) break;
  }
  return bindings;
}

/** Adds default arguments and converts constants. Returns a context whose scope holds the result, in order. */
export function completeBindings(
  outer: Context,
  scope: Scope,
  name: string,
  parameters: readonly TemplateParameterNode[],
  bindings: TemplateBindings,
): Context {
  const context = enterScope(outer.compilation.createContext(scope, {}));
  for (const { name: parameterName, valueType, isPack, defaultValue } of parameters) {
    const checkArgument = (argument: TemplateArgument): TemplateArgument => {
      if ((argument.kind === 'value') !== !!valueType)
        fail(context, 'wrongTypeArgumentCount', { name });
      if (argument.kind === 'type' || !valueType || containsAuto(valueType)) return argument;
      const type = decayType(removeReference(resolveType(context, valueType)));
      return createValueSymbol(createValue(type, convert(context, argument.getOperand(), type)));
    };
    const argument =
      bindings.get(parameterName) ??
      (isPack
        ? { kind: 'pack', items: [] }
        : defaultValue
          ? resolveTemplateArgument(context, defaultValue)
          : fail(context, 'wrongTypeArgumentCount', { name }));
    context.scope.symbols.set(
      parameterName,
      argument.kind === 'pack'
        ? { kind: 'pack', items: argument.items.map(checkArgument) }
        : checkArgument(argument),
    );
  }
  return context;
}

export function getBindings({ scope }: Context): TemplateBindings {
  return scope.symbols as TemplateBindings;
}

function completeArguments(
  outer: Context,
  template: TemplateSymbol,
  values: readonly TemplateArgument[],
): { context: Context; values: TemplateArgument[]; key: string } {
  const name = template.node.token.text;
  const bindings =
    groupArguments(template.parameters, values) ?? fail(outer, 'wrongTypeArgumentCount', { name });
  const context = completeBindings(outer, template.scope, name, template.parameters, bindings);
  const completed = [...getBindings(context).values()].flatMap((argument) =>
    argument.kind === 'pack' ? argument.items : [argument],
  );
  const key = completed.map(getArgumentKey).join(', ');
  if (key.length > MAX_KEY_LENGTH) fail(outer, 'tooComplex');
  return { context, values: completed, key };
}

/** Returns the most specialized definition that matches `values`, with its parameters bound. */
function selectDefinition(
  outer: Context,
  template: TemplateSymbol,
  values: TemplateArgument[],
): { node: TemplateSymbol['node']; context: Context } {
  const primary = completeArguments(outer, template, values);
  let best = { node: template.node, context: primary.context, specificity: -Infinity };
  for (const { parameters, node, scope } of template.specializations) {
    const patterns = node.name.last.templateArguments ?? [];
    const context = attempt(outer, () => {
      const deduction = new Deduction({ ...outer, scope }, parameters);
      if (!deduction.matchArguments(patterns, values)) return null;
      const bound = completeBindings(outer, scope, node.token.text, parameters, deduction.bindings);
      const isOwnExplicit = parameters.length === 0 && !isPreludeToken(node.token);
      const resolveArguments = isOwnExplicit ? resolveComparedArguments : resolveTemplateArguments;
      return completeArguments(outer, template, resolveArguments(bound, patterns)).key ===
        primary.key
        ? bound
        : null;
    });
    const specificity =
      parameters.length === 0 ? Infinity : measureSpecificity(patterns, parameters);
    if (context && specificity >= best.specificity) best = { node, context, specificity };
  }
  return best;
}

export function selectClassDefinition(
  outer: Context,
  symbol: ClassSymbol,
  instanceOf: NonNullable<ClassSymbol['instanceOf']>,
): void {
  const { node, context } = selectDefinition(outer, instanceOf.template, instanceOf.arguments);
  if (node.kind !== 'class' || !node.members) return;
  symbol.node = node;
  symbol.scope = new Scope(context.scope);
  symbol.scope.owner = symbol;
}

export function instantiateTemplate(
  outer: Context,
  template: TemplateSymbol,
  givenValues: readonly TemplateArgument[],
): TemplateArgument {
  const { context, values, key } = completeArguments(outer, template, givenValues);
  const { node, instances } = template;
  let instance = instances.get(key);
  if (instance) return instance;
  outer.compilation.createId();
  if (node.kind === 'alias') instance = createTypeSymbol(resolveType(context, node.type));
  else if (node.kind === 'class') {
    const symbol = createClassSymbol(node.token.text, `${template.key}<${key}>`, context.scope);
    symbol.instanceOf = { template, arguments: values };
    instance = createTypeSymbol(symbol.type);
  } else {
    const definition = selectDefinition(outer, template, values);
    if (hasInstanceState(node)) recordArgumentComparison(outer, values);
    instance = {
      kind: 'value',
      getOperand: createLazy(outer, node.token.text, () =>
        defineGlobal(
          definition.context,
          definition.node.kind === 'variable' ? definition.node : node,
          true,
        ),
      ),
    };
  }
  instances.set(key, instance);
  return instance;
}
