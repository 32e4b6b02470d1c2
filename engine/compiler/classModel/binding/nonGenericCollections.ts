import type { Expression } from '../../ir/nodes';
import { isSubtype, listClassChain, listOwnInterfaces } from '../symbols/typeRelations';
import type { NamedType, Type } from '../symbols/types';
import { hasRole } from '../symbols/types';
import type { Binder } from './Binder';
import { createValue } from './operands';

// The C# library derives `ArrayList`, `Stack`, `Queue` and `SortedList` from generic collections of
// `object`. .NET does not, so a program must not observe those supertypes.

function isInLibraryNamespace({ definition }: NamedType, qualifiedName: string): boolean {
  return definition.isLibrary && definition.namespace.qualifiedName === qualifiedName;
}

function isGenericCollectionOfObjects(type: Type): boolean {
  return (
    type.kind === 'named' &&
    isInLibraryNamespace(type, 'System.Collections.Generic') &&
    type.typeArguments.length > 0 &&
    type.typeArguments.every(
      (argument) => hasRole(argument, 'object') || isGenericCollectionOfObjects(argument),
    )
  );
}

/** Whether `from` is a `to` only through the generic base class of a non-generic collection. */
export function isHiddenSupertype({ compilation, context }: Binder, from: Type, to: Type): boolean {
  if (context.isLibrary || from.kind !== 'named' || !isGenericCollectionOfObjects(to)) return false;
  const chain = listClassChain(from);
  const index = chain.findIndex(
    (type) =>
      type.definition.category === 'class' && isInLibraryNamespace(type, 'System.Collections'),
  );
  const declaredInterfaces = chain.slice(0, index + 1).flatMap(listOwnInterfaces);
  return index >= 0 && !declaredInterfaces.some((type) => isSubtype(compilation, type, to));
}

/** Returns `code`, which passed a test for `type`, and stops the program if it is a non-generic collection. */
export function rejectNonGenericCollection(
  binder: Binder,
  code: Expression,
  type: Type,
): Expression {
  const isChosenByProgram = !binder.context.isLibrary || type.kind === 'parameter';
  if (!isChosenByProgram || !isGenericCollectionOfObjects(binder.getConcreteType(type)))
    return code;
  const operand = createValue(binder.getRole('object'), code);
  return binder.callHelper('RejectNonGenericCollection', [], [operand], { start: 0, end: 0 }).code;
}
