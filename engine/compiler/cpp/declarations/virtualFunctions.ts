import type { Expression, Member } from '../../ir/nodes';
import type { Context } from '../model/Compilation';
import { fail } from '../model/Compilation';
import type { ClassSymbol, FunctionSymbol } from '../model/symbols';
import { hasReceiver, isConstructor } from '../model/symbols';
import { formatType } from '../model/types';
import { requestFunction } from './functionBodies';
import { getSignature, hasSameParameters } from './functions';

function linkMethod(context: Context, symbol: ClassSymbol, method: FunctionSymbol): void {
  const { specifiers, type, token } = method.node;
  for (const [selector, overridden] of symbol.overriders) {
    if (overridden.name !== method.name || !hasSameParameters(context, method, overridden))
      continue;
    context.compilation.moveSite(token);
    const [returns, expected] = [method, overridden].map(
      (item) => getSignature(context, item).returns,
    );
    const isCovariant =
      returns &&
      expected &&
      'target' in returns &&
      'target' in expected &&
      returns.target.kind === 'class';
    if (
      overridden.node.type.qualifiers.has('final') ||
      (returns?.key !== expected?.key && !isCovariant)
    )
      fail(context, 'nothingToOverride', { name: token.text });
    method.selector = selector;
    symbol.overriders.set(selector, method);
  }
  if (method.selector) return;
  if (type.qualifiers.has('override')) {
    context.compilation.moveSite(token);
    fail(context, 'nothingToOverride', { name: token.text });
  }
  if (specifiers.has('virtual')) symbol.overriders.set((method.selector = {}), method);
}

/** Computes the final overriders of `symbol`, and gives each virtual method its selector. */
export function linkVirtualFunctions(context: Context, symbol: ClassSymbol): void {
  for (const base of symbol.bases) {
    for (const [selector, method] of base.symbol.overriders) {
      const currentOwner = symbol.overriders.get(selector)?.membership?.owner;
      if (!currentOwner || method.membership?.owner.ancestors.has(currentOwner))
        symbol.overriders.set(selector, method);
    }
  }
  for (const method of symbol.methods) {
    if (hasReceiver(method) && !method.template && !isConstructor(method))
      context.compilation.recover(() => linkMethod(context, symbol, method));
  }
}

function isPure({ node }: FunctionSymbol): boolean {
  return node.specifiers.has('pure');
}

export function isAbstract(symbol: ClassSymbol): boolean {
  return [...symbol.overriders.values()].some(isPure);
}

/**
 * Binds the overriders that some virtual call can reach. The others stay out of the tables, which
 * lets an event handler wait although it overrides a method of `Script`.
 */
export function fillVirtualTables(context: Context): void {
  const { compilation } = context;
  for (let hasGrown = true; hasGrown;) {
    compilation.runDeferredActions();
    hasGrown = false;
    for (const { overriders, irClass } of compilation.allocatedClasses) {
      for (const [selector, method] of overriders) {
        if (
          isPure(method) ||
          !compilation.calledSelectors.has(selector) ||
          irClass.virtualMethods.has(selector)
        )
          continue;
        compilation.moveSite(method.node.token);
        irClass.virtualMethods.set(selector, requestFunction(context, method));
        hasGrown = true;
      }
    }
  }
}

export function callVirtual(
  { compilation }: Context,
  selector: Member,
  receiver: Expression,
  values: Expression[],
): Expression {
  compilation.calledSelectors.add(selector);
  return { kind: 'callVirtual', selector, receiver, arguments: values };
}

/** Allocates an object on which no constructor has run. */
export function allocateObject(context: Context, symbol: ClassSymbol): Expression {
  if (isAbstract(symbol)) fail(context, 'cannotInstantiate', { type: formatType(symbol.type) });
  context.compilation.allocatedClasses.add(symbol);
  return { kind: 'newObject', class: symbol.irClass };
}
