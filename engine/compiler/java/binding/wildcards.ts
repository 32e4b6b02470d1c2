import type { Binder } from '../../classModel/binding/Binder';
import type { Argument } from '../../classModel/binding/operands';
import { describeOperand } from '../../classModel/binding/conversions';
import { findSupertype, isSubtype } from '../../classModel/symbols/typeRelations';
import type { NamedType, Type } from '../../classModel/symbols/types';
import {
  constructType,
  getSubstitution,
  isSameType,
  substituteType,
} from '../../classModel/symbols/types';
import type { Overload } from './overloads';
import { getFormalType } from './overloads';

// A wildcard is represented by its bound, and `isSubtype` accepts related type arguments, because
// inferred types are approximate. These rules apply Java's own where the types are written out.

/** Returns which type argument of `from` is argument `index` of its supertype `to`, or -1. */
export function findSourceArgumentIndex(
  { compilation }: Binder,
  from: NamedType,
  to: NamedType,
  index: number,
): number {
  const inherited = findSupertype(compilation, from.definition.selfType, to.definition);
  return from.definition.typeParameters.findIndex((own) => own === inherited?.typeArguments[index]);
}

/** Whether the arguments of `from`, which `isSubtype` relates to `to`, are ones that `to` admits. */
export function hasContainedArguments(binder: Binder, from: Type, to: Type): boolean {
  const { compilation } = binder;
  if (from.kind !== 'named' || to.kind !== 'named' || from.isOpen || to.isOpen) return true;
  if (!from.argumentKinds || !to.argumentKinds) return true;
  return to.argumentKinds.every((kind, index) => {
    const sourceIndex = findSourceArgumentIndex(binder, from, to, index);
    if (sourceIndex < 0) return true;
    const [source, target] = [from.typeArguments[sourceIndex], to.typeArguments[index]];
    const sourceKind = from.argumentKinds?.[sourceIndex];
    if (kind === 'exact') return sourceKind === 'exact' && isSameType(source, target);
    if (kind === 'super') return sourceKind !== 'extends' && isSubtype(compilation, target, source);
    return isSubtype(
      compilation,
      sourceKind === 'super' ? compilation.getRole('object') : source,
      target,
    );
  });
}

/** Returns the type whose members a value of `type` has: what a `? super` gives is an `Object`. */
export function getReadableType(binder: Binder, type: Type): Type {
  if (binder.context.isLibrary || type.kind !== 'named' || !type.argumentKinds?.includes('super'))
    return type;
  return constructType(
    type.definition,
    type.typeArguments.map((argument, index) =>
      type.argumentKinds?.[index] === 'super' ? binder.getRole('object') : argument,
    ),
  );
}

/** Reports each argument other than null whose parameter has a `? extends` type of `receiverType`. */
export function checkWildcardArguments(
  binder: Binder,
  receiverType: Type,
  overload: Overload,
  callArguments: readonly Argument[],
): void {
  if (binder.context.isLibrary || receiverType.kind !== 'named') return;
  const { definition, argumentKinds } = receiverType;
  const owner = findSupertype(binder.compilation, definition.selfType, overload.member.owner);
  if (!owner || !argumentKinds?.includes('extends')) return;
  callArguments.forEach(({ operand, span }, argumentIndex) => {
    const formalType = substituteType(
      getFormalType(overload, argumentIndex),
      getSubstitution(owner),
    );
    const index = definition.typeParameters.findIndex((parameter) => parameter === formalType);
    if (
      argumentKinds[index] !== 'extends' ||
      operand.kind !== 'value' ||
      operand.type.kind === 'null'
    )
      return;
    binder.fail(span, 'cannotConvert', {
      from: describeOperand(binder, operand),
      to: `? extends ${binder.formatType(receiverType.typeArguments[index])}`,
    });
  });
}
