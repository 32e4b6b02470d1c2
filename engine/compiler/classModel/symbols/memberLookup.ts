import type { Compilation } from '../Compilation';
import type { Accessibility, MemberReference, MemberSymbol, MethodSymbol } from './members';
import { getRootMethod, haveSameSignature } from './overrides';
import type { DeclarationContext, TypeDefinition } from './TypeDefinition';
import { derivesFrom, listSupertypes } from './typeRelations';
import type { NamedType, Type } from './types';
import { hasCategory } from './types';

export function getAccessibility(
  modifiers: ReadonlySet<string>,
  fallback: Accessibility,
): Accessibility {
  if (modifiers.has('public')) return 'public';
  if (modifiers.has('internal')) return 'internal';
  if (modifiers.has('protected')) return 'protected';
  return modifiers.has('private') ? 'private' : fallback;
}

/** A project is one assembly and the prelude another, so `internal` hides the prelude's workings. */
export function isAccessible(
  context: DeclarationContext,
  accessibility: Accessibility,
  owner: TypeDefinition,
): boolean {
  if (accessibility === 'public') return true;
  if (accessibility === 'internal') return context.isLibrary || !owner.isLibrary;
  if (owner.dialect.sharesPrivateMembers && context.enclosingType?.outermost === owner.outermost)
    return true;
  for (let type = context.enclosingType; type; type = type.outer) {
    if (type === owner || (accessibility === 'protected' && derivesFrom(type, owner))) return true;
  }
  return false;
}

/** Whether package access hides a declaration of `owner` that has `modifiers`. */
function isHiddenByPackage(
  { enclosingType }: DeclarationContext,
  modifiers: ReadonlySet<string>,
  owner: TypeDefinition,
): boolean {
  if (!owner.dialect.isStrict || owner.isLibrary || !enclosingType) return false;
  const isPackagePrivate = modifiers.has('internal') && !modifiers.has('protected');
  return isPackagePrivate && enclosingType.namespace !== owner.namespace;
}

export function isMemberAccessible(context: DeclarationContext, member: MemberSymbol): boolean {
  return (
    isAccessible(context, member.accessibility, member.owner) &&
    !isHiddenByPackage(context, member.head.modifiers, member.owner)
  );
}

export function isTypeAccessible(context: DeclarationContext, definition: TypeDefinition): boolean {
  const { modifiers, outer } = definition;
  const fallback = outer && outer.category !== 'interface' ? 'private' : 'internal';
  return (
    isAccessible(context, getAccessibility(modifiers, fallback), outer ?? definition) &&
    !isHiddenByPackage(context, modifiers, definition)
  );
}

/** Lists the types whose members a `type` has, the most derived first. */
export function listMemberOwners(compilation: Compilation, type: Type): readonly NamedType[] {
  const supertypes = listSupertypes(compilation, type);
  if (type.kind === 'parameter') return supertypes;
  if (hasCategory(type, 'interface')) return [...supertypes, compilation.getRole('object')];
  const isInherited = (owner: NamedType) =>
    compilation.dialect.hasErasedGenerics || !hasCategory(owner, 'interface');
  return supertypes.filter(isInherited);
}

function hides(derived: MemberReference, base: MemberReference): boolean {
  if (derived.owner === base.owner) return false;
  const [first, second] = [derived.member, base.member];
  if (first.kind === 'method' && second.kind === 'method') {
    return (
      getRootMethod(first) === getRootMethod(second) ||
      haveSameSignature(
        derived as MemberReference<MethodSymbol>,
        base as MemberReference<MethodSymbol>,
      )
    );
  }
  return (
    first.kind !== 'method' &&
    second.kind !== 'method' &&
    !(first.kind === 'property' && first.parameters.length > 0)
  );
}

/** Lists the members called `name` that no other one hides, the most derived first. */
export function lookUpMembers(
  compilation: Compilation,
  type: Type,
  name: string,
  isVisible: (member: MemberSymbol) => boolean = () => true,
): MemberReference[] {
  const found: MemberReference[] = [];
  for (const owner of listMemberOwners(compilation, type)) {
    for (const member of owner.definition.members.byName.get(name) ?? []) {
      const reference = { member, owner };
      if (isVisible(member) && !found.some((earlier) => hides(earlier, reference)))
        found.push(reference);
    }
  }
  return found;
}

export function isMethodReference(
  reference: MemberReference,
): reference is MemberReference<MethodSymbol> {
  return reference.member.kind === 'method';
}
