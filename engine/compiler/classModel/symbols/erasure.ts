import type { MemberReference, MethodSymbol } from './members';
import type { Type } from './types';
import { getSubstitution, hasRole, substituteType } from './types';

/** A type parameter erases to its first bound. Null stands for the root class. */
function findErasedType(type: Type): Type | null {
  if (type.kind === 'parameter')
    return type.bounds.length > 0 ? findErasedType(type.bounds[0]) : null;
  return hasRole(type, 'object') ? null : type;
}

export function haveSameErasure(first: Type, second: Type): boolean {
  const [left, right] = [findErasedType(first), findErasedType(second)];
  if (left?.kind === 'array' && right?.kind === 'array')
    return haveSameErasure(left.element, right.element);
  return left?.kind === 'named' && right?.kind === 'named'
    ? left.definition === right.definition
    : left === right;
}

/** Whether `first` can override `second` in a language with erased generics. */
export function haveSameErasedParameters(
  first: MemberReference<MethodSymbol>,
  second: MemberReference<MethodSymbol>,
): boolean {
  const others = second.member.parameters;
  return (
    first.member.parameters.length === others.length &&
    first.member.parameters.every(({ type }, index) =>
      haveSameErasure(
        substituteType(type, getSubstitution(first.owner)),
        substituteType(others[index].type, getSubstitution(second.owner)),
      ),
    )
  );
}
