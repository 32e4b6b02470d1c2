import { haveSameErasedParameters } from './erasure';
import type { MemberReference, MethodSymbol } from './members';
import { getExplicitName } from './members';
import {
  getBaseType,
  listClassChain,
  listNamedSupertypes,
  listOwnInterfaces,
} from './typeRelations';
import type { NamedType, Type } from './types';
import {
  extendSubstitution,
  getSubstitution,
  isReferenceType,
  isSameType,
  substituteType,
} from './types';

type MethodReference = MemberReference<MethodSymbol>;

export function listDeclaredMethods(owner: NamedType, name: string): MethodReference[] {
  const members = owner.definition.members.byName.get(name) ?? [];
  return members.flatMap((member) => (member.kind === 'method' ? [{ member, owner }] : []));
}

/** Lists the parameter types and then the return type, in terms of `typeParameters`. */
function listSignatureTypes(
  { member, owner }: MethodReference,
  typeParameters: readonly Type[],
): Type[] {
  const substitution = extendSubstitution(
    getSubstitution(owner),
    member.typeParameters,
    typeParameters,
  );
  return [...member.parameters.map(({ type }) => type), member.returnType].map((type) =>
    substituteType(type, substitution),
  );
}

/** With `comparesResult`, the return type of `first` must also be able to stand for the other. */
export function haveSameSignature(
  first: MethodReference,
  second: MethodReference,
  comparesResult = false,
): boolean {
  if (first.member.owner.dialect.hasErasedGenerics) return haveSameErasedParameters(first, second);
  const { parameters, typeParameters } = first.member;
  if (
    parameters.length !== second.member.parameters.length ||
    typeParameters.length !== second.member.typeParameters.length
  )
    return false;
  const firstTypes = listSignatureTypes(first, typeParameters);
  const secondTypes = listSignatureTypes(second, typeParameters);
  return firstTypes.every((type, index) => {
    const isSame = isSameType(type, secondTypes[index]);
    if (index < parameters.length)
      return (
        isSame &&
        (parameters[index].mode === 'value') === (second.member.parameters[index].mode === 'value')
      );
    return (
      !comparesResult || isSame || (isReferenceType(type) && isReferenceType(secondTypes[index]))
    );
  });
}

/** Returns the base class's method that an `override` method replaces. */
export function findOverriddenMethod(method: MethodSymbol): MethodSymbol | null {
  if (method.overridden === undefined) {
    const own = { member: method, owner: method.owner.selfType };
    const baseType = method.syntax.modifiers.has('override') ? getBaseType(own.owner) : null;
    const candidates = baseType
      ? listClassChain(baseType).flatMap((owner) => listDeclaredMethods(owner, method.name))
      : [];
    const overridden = candidates.find((candidate) =>
      haveSameSignature(own, candidate, true),
    )?.member;
    method.overridden = overridden?.isVirtual ? overridden : null;
  }
  return method.overridden;
}

/** Returns the method that first declared the virtual slot of `method`. */
export function getRootMethod(method: MethodSymbol): MethodSymbol {
  let root = method;
  for (let next = findOverriddenMethod(root); next; next = findOverriddenMethod(root)) root = next;
  return root;
}

function findOverride(classType: NamedType, method: MethodSymbol): MethodReference | undefined {
  const root = getRootMethod(method);
  return listClassChain(classType)
    .flatMap((owner) => listDeclaredMethods(owner, root.name))
    .find(({ member }) => getRootMethod(member) === root);
}

function findExplicitImplementation(
  owner: NamedType,
  target: MethodReference,
): MethodReference | undefined {
  return listDeclaredMethods(owner, getExplicitName(target.member.name)).find((candidate) => {
    const { explicitInterface } = candidate.member;
    return (
      !!explicitInterface &&
      isSameType(substituteType(explicitInterface, getSubstitution(owner)), target.owner) &&
      haveSameSignature(candidate, target)
    );
  });
}

/** Returns what a call of `target`, a method of one of its supertypes, runs on a `classType`. */
export function findImplementation(
  classType: NamedType,
  target: MethodReference,
): MethodReference | undefined {
  const { rules } = classType.definition.dialect;
  if (rules) return rules.findImplementation(classType.definition, target.member);
  if (target.owner.definition.category !== 'interface')
    return findOverride(classType, target.member);
  const chain = listClassChain(classType);
  const implementerIndex = chain.findIndex((owner) =>
    listOwnInterfaces(owner).some((type) => isSameType(type, target.owner)),
  );
  for (const owner of chain.slice(Math.max(implementerIndex, 0))) {
    const explicit = findExplicitImplementation(owner, target);
    if (explicit) return explicit;
    const implicit = listDeclaredMethods(owner, target.member.name).find(
      (candidate) =>
        candidate.member.accessibility === 'public' &&
        !candidate.member.isStatic &&
        haveSameSignature(candidate, target, true),
    );
    if (implicit) return findOverride(classType, implicit.member);
  }
  for (const owner of listNamedSupertypes(classType).slice(chain.length)) {
    const defaultImplementation = findExplicitImplementation(owner, target);
    if (defaultImplementation) return defaultImplementation;
  }
  return target;
}
