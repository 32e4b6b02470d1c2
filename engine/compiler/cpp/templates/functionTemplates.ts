import { createConstant } from '../../ir/builders';
import { getSignature } from '../declarations/functions';
import { AUTO_NAME, resolveType, resolveParameterTypes } from '../declarations/resolveType';
import type { Context } from '../model/Compilation';
import { attempt, enterScope, fail } from '../model/Compilation';
import { getStandardScope } from '../model/lookup';
import type { Operand } from '../model/operands';
import { createValue, getExpressionType } from '../model/operands';
import type { FunctionSymbol, TemplateArgument, TemplateSymbol } from '../model/symbols';
import { createFunctionSymbol, createTypeSymbol, createValueSymbol } from '../model/symbols';
import type { Type } from '../model/types';
import { decayType, INT } from '../model/types';
import type { DeclarationNode, Initializer, TypeNode } from '../syntax/syntaxTree';
import { Deduction } from './Deduction';
import {
  completeBindings,
  getArgumentKey,
  getBindings,
  groupArguments,
  instantiateTemplate,
} from './instantiation';
import { findConversion } from '../expressions/conversions';
import { rejectVolatile } from '../expressions/volatileOperands';

/** Returns the instance whose arguments `match` deduces, or null on a deduction or substitution failure. */
export function deduceFunction(
  outer: Context,
  symbol: FunctionSymbol,
  explicitArguments: readonly TemplateArgument[],
  match: (deduction: Deduction) => boolean,
): FunctionSymbol | null {
  const { template, scope, name } = symbol;
  const explicitBindings = template && groupArguments(template.parameters, explicitArguments);
  if (!template || !explicitBindings) return null;
  return attempt(outer, () => {
    const deduction = new Deduction({ ...outer, scope }, template.parameters, explicitBindings);
    if (!match(deduction)) return null;
    const context = completeBindings(outer, scope, name, template.parameters, deduction.bindings);
    const bindings = getBindings(context);
    const key = [...bindings.values()].map(getArgumentKey).join('; ');
    if (!template.instances.has(key)) {
      outer.compilation.createId();
      const instance = {
        ...createFunctionSymbol(symbol.node, context.scope, symbol.membership),
        instanceOf: { template: symbol, bindings },
      };
      template.instances.set(key, null);
      getSignature(outer, instance);
      template.instances.set(key, instance);
    }
    return template.instances.get(key) ?? null;
  });
}

export function instantiateStandardClass(
  context: Context,
  name: string,
  values: (Type | number)[],
): Type {
  const template = getStandardScope(context).symbols.get(name) as TemplateSymbol;
  const instance = instantiateTemplate(
    context,
    template,
    values.map((value) =>
      typeof value === 'number'
        ? createValueSymbol(createValue(INT, createConstant(value)))
        : createTypeSymbol(value),
    ),
  );
  return instance.kind === 'type' ? instance.getType() : fail(context, 'unknownType', { name });
}

/** Resolves a type that contains `auto` for the initializer `operand`. */
export function deduceAuto(context: Context, pattern: TypeNode, operand: Operand): Type {
  if (pattern.kind === 'autoType' && pattern.isDecltype)
    return getExpressionType(rejectVolatile(context, operand, 'decltype(volatile T)'));
  const deduction = new Deduction(context, [{ name: AUTO_NAME, valueType: null, isPack: false }]);
  const { type } = operand;
  if (type.kind === 'list' && type.items.length > 0)
    deduction.bindings.set(
      AUTO_NAME,
      createTypeSymbol(
        instantiateStandardClass(context, 'initializer_list', [decayType(type.items[0].type)]),
      ),
    );
  else if (!deduction.matchOperand(pattern, operand)) fail(context, 'cannotInferType');
  return resolveType(enterScope(context, deduction.bindings), pattern);
}

/** Class template argument deduction, from the deduction guides or else the constructors of the primary template. */
export function deduceClass(
  context: Context,
  template: TemplateSymbol,
  operands: Operand[],
  style: Initializer['style'],
): Type {
  const [first] = operands;
  const items = style !== 'direct' && first?.type.kind === 'list' ? first.type.items : operands;
  const [only] = items;
  if (
    items.length === 1 &&
    only.type.kind === 'class' &&
    only.type.symbol.instanceOf?.template === template
  )
    return decayType(only.type);
  for (const { parameters, node, scope } of template.deductionGuides) {
    const deduction = new Deduction({ ...context, scope }, parameters);
    const isMatch =
      (items.length === node.parameters.length ||
        node.parameters.some(({ packNames }) => packNames)) &&
      deduction.matchCall(node.parameters, items);
    const guided =
      isMatch &&
      attempt(context, () => {
        const inner = completeBindings(
          context,
          scope,
          template.key,
          parameters,
          deduction.bindings,
        );
        const types = node.parameters.flatMap((parameter) =>
          resolveParameterTypes(inner, parameter),
        );
        return items.every((item, index) => findConversion(context, item, types[index], false))
          ? resolveType(inner, node.target)
          : null;
      });
    if (guided) return guided;
  }
  // `std::array` is an aggregate, whose length is the number of items.
  if (only && template === getStandardScope(context).symbols.get('array'))
    return instantiateStandardClass(context, 'array', [decayType(only.type), items.length]);
  const members: DeclarationNode[] =
    (template.node.kind === 'class' && template.node.members) || [];
  const parameterLists = members.flatMap((member) =>
    member.kind === 'function' && member.specifiers.has('constructor')
      ? [member.type.parameters]
      : [],
  );
  for (const values of new Set([operands, items])) {
    for (const parameters of [...parameterLists, []]) {
      if (values.length > parameters.length && !parameters.some(({ packNames }) => packNames))
        continue;
      const deduction = new Deduction({ ...context, scope: template.scope }, template.parameters);
      const bound = attempt(context, () =>
        deduction.matchCall(parameters, values)
          ? completeBindings(
              context,
              template.scope,
              template.key,
              template.parameters,
              deduction.bindings,
            )
          : null,
      );
      const deduced = bound
        ? [...getBindings(bound).values()].flatMap((argument) =>
            argument.kind === 'pack' ? argument.items : [argument],
          )
        : [];
      if (
        deduced.length === 0 ||
        (values === operands && values !== items && deduction.bindings.size === 0)
      )
        continue;
      const instance = instantiateTemplate(
        context,
        template,
        deduced.map((argument) =>
          argument.kind === 'type' ? createTypeSymbol(decayType(argument.getType())) : argument,
        ),
      );
      if (instance.kind === 'type') return instance.getType();
    }
  }
  fail(context, 'wrongTypeArgumentCount', { name: template.node.token.text });
}
