import { completeClass } from '../declarations/classes';
import { getReturnType } from '../declarations/functions';
import { NULL } from '../../ir/builders';
import type { Context } from '../model/Compilation';
import type { Operand } from '../model/operands';
import { createResult } from '../model/operands';
import type { FunctionSymbol } from '../model/symbols';
import { listOverloads } from '../model/symbols';
import type { Type } from '../model/types';
import { createReferenceType, setConst } from '../model/types';
import { callOverloads } from './calls';
import type { Conversion } from './conversions';
import { convertOperand, findConversion, RANKS } from './conversions';
import { emitConstruction } from './initialization';
import { findBestOverload } from './overloadResolution';
import { deduceFunction } from '../templates/functionTemplates';

export function listConversionFunctions(
  context: Context,
  type: Type,
  includesExplicit: boolean,
  target?: Type,
): FunctionSymbol[] {
  if (type.kind !== 'class') return [];
  completeClass(context, type.symbol, true);
  const functions = [type.symbol, ...type.symbol.ancestors.keys()].flatMap(({ scope }) =>
    listOverloads(scope.symbols.get('operator')),
  );
  const instantiate = (symbol: FunctionSymbol) =>
    (target &&
      deduceFunction(context, symbol, [], (deduction) =>
        deduction.matchType(symbol.node.type.target, setConst(target, false)),
      )) ??
    [];
  return [
    ...functions.filter(({ template }) => !template),
    ...functions.filter(({ template }) => template).flatMap(instantiate),
  ].filter(({ node }) => includesExplicit || !node.specifiers.has('explicit'));
}

export function callConversionFunction(
  context: Context,
  receiver: Operand,
  symbol: FunctionSymbol,
): Operand {
  return callOverloads(context, symbol.name, [symbol], { receiver, operands: [] });
}

/** Finds a converting constructor of `type` or a conversion function of the operand. `lvalue` asks for a reference. */
export function findUserConversion(
  context: Context,
  operand: Operand,
  type: Type,
  mode: 'implicit' | 'explicit' | 'lvalue',
): Conversion | null {
  if (type.kind === 'class' && mode !== 'lvalue') {
    completeClass(context, type.symbol, true);
    const constructors = type.symbol.constructors.filter(
      ({ node }) => !node.specifiers.has('explicit'),
    );
    const match = findBestOverload(context, constructors, {
      operands: [operand],
      forbidsUserConversions: true,
    });
    if (match)
      return {
        rank: RANKS.userDefined,
        via: type.symbol,
        apply: () => emitConstruction(context, type.symbol, match),
      };
  }
  const target = mode === 'lvalue' ? createReferenceType(type) : type;
  let best: Conversion | null = null;
  for (const symbol of listConversionFunctions(context, operand.type, mode === 'explicit', type)) {
    if (operand.type.isConst && !symbol.node.type.qualifiers.has('const')) continue;
    const second = findConversion(
      context,
      createResult(getReturnType(context, symbol), NULL),
      target,
      false,
    );
    if (
      !second ||
      (second.rank > RANKS.exact && symbol.node.specifiers.has('explicit')) ||
      (best && second.rank >= (best.distance ?? 0))
    )
      continue;
    best = {
      rank: RANKS.userDefined,
      distance: second.rank,
      via: operand.type,
      apply: () =>
        convertOperand(context, callConversionFunction(context, operand, symbol), target),
    };
  }
  return best;
}
