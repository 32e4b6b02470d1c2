import type { Binder } from '../../classModel/binding/Binder';
import type { Operand } from '../../classModel/binding/operands';
import { isSubtype } from '../../classModel/symbols/typeRelations';
import type { Type, TypeParameter } from '../../classModel/symbols/types';
import { getBoxedType } from './boxing';
import { findSourceArgumentIndex } from './wildcards';

interface Bounds {
  lower: Type[];
  upper: Type[];
}

/**
 * Whether no choice of `parameters` lets `formalTypes` accept `operands`, as for `List<T>` twice with
 * lists of two types. Only type arguments that the program writes out count, since inferred ones are
 * approximate.
 */
export function hasConflictingBounds(
  binder: Binder,
  parameters: readonly TypeParameter[],
  formalTypes: readonly Type[],
  operands: readonly Operand[],
): boolean {
  const boundsByParameter = new Map<Type, Bounds>(
    parameters.map((parameter) => [parameter, { lower: [], upper: [] }]),
  );

  function addBounds(formalType: Type, actualType: Type): void {
    if (actualType.kind === 'null') return;
    boundsByParameter.get(formalType)?.lower.push(getBoxedType(binder, actualType));
    if (formalType.kind !== 'named' || actualType.kind !== 'named') return;
    formalType.argumentKinds?.forEach((kind, index) => {
      const bounds = boundsByParameter.get(formalType.typeArguments[index]);
      const sourceIndex = findSourceArgumentIndex(binder, actualType, formalType, index);
      if (!bounds || actualType.argumentKinds?.[sourceIndex] !== 'exact') return;
      if (kind !== 'super') bounds.lower.push(actualType.typeArguments[sourceIndex]);
      if (kind !== 'extends') bounds.upper.push(actualType.typeArguments[sourceIndex]);
    });
  }

  operands.forEach((operand, index) => {
    if (operand.kind === 'value') addBounds(formalTypes[index], operand.type);
  });
  for (const parameter of parameters)
    for (const type of [...(boundsByParameter.get(parameter) as Bounds).lower])
      for (const bound of parameter.bounds) addBounds(bound, type);
  return [...boundsByParameter.values()].some(({ lower, upper }) =>
    lower.some((type) => upper.some((limit) => !isSubtype(binder.compilation, type, limit))),
  );
}
