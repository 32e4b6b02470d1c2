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
 * lists of two types. Inferred type arguments are approximate, so they count only with
 * `includesInferred`.
 */
export function hasConflictingBounds(
  binder: Binder,
  parameters: readonly TypeParameter[],
  formalTypes: readonly Type[],
  operands: readonly Operand[],
  includesInferred = false,
): boolean {
  const boundsByParameter = new Map<Type, Bounds>(
    parameters.map((parameter) => [parameter, { lower: [], upper: [] }]),
  );

  function addBounds(formalType: Type, actualType: Type): void {
    if (actualType.kind === 'null') return;
    boundsByParameter.get(formalType)?.lower.push(getBoxedType(binder, actualType));
    if (formalType.kind !== 'named' || actualType.kind !== 'named') return;
    formalType.argumentKinds?.forEach((kind, index) => {
      const formalArgument = formalType.typeArguments[index];
      const sourceIndex = findSourceArgumentIndex(binder, actualType, formalType, index);
      const actualArgument: Type | undefined = actualType.typeArguments[sourceIndex];
      const actualKind = actualType.argumentKinds?.[sourceIndex];
      if (!actualArgument || (actualKind ? actualKind !== 'exact' : !includesInferred)) return;
      if (kind !== 'super') addBounds(formalArgument, actualArgument);
      if (kind !== 'extends') boundsByParameter.get(formalArgument)?.upper.push(actualArgument);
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
