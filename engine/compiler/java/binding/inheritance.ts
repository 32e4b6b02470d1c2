import type { Compilation } from '../../classModel/Compilation';
import { TypeResolver } from '../../classModel/declarations/TypeResolver';
import { haveSameErasedParameters } from '../../classModel/symbols/erasure';
import type { MemberReference, MethodSymbol } from '../../classModel/symbols/members';
import { findAttribute } from '../../classModel/symbols/members';
import { listDeclaredMethods } from '../../classModel/symbols/overrides';
import type { TypeDefinition } from '../../classModel/symbols/TypeDefinition';
import {
  derivesFrom,
  isSubtype,
  listNamedSupertypes,
} from '../../classModel/symbols/typeRelations';
import {
  containsError,
  hasCategory,
  isReferenceType,
  isSameType,
} from '../../classModel/symbols/types';
import type { JavaClass } from '../syntax/javaNodes';
import { getFileIndex } from '../syntax/javaNodes';

/** Lists the methods of `definition` and its supertypes with the signature of `target`, nearest first. */
function listNamesakes(
  definition: TypeDefinition,
  target: MethodSymbol,
): MemberReference<MethodSymbol>[] {
  const supertypes = listNamedSupertypes(definition.selfType);
  const reference = {
    member: target,
    owner: supertypes.find((type) => type.definition === target.owner) ?? target.owner.selfType,
  };
  const declared = { member: target, owner: target.owner.selfType };
  // The prelude's hidden methods and the creator's methods do not override each other.
  const isRelated = (member: MethodSymbol) =>
    member.context.isLibrary === target.context.isLibrary ||
    [member, target].every(
      ({ context, accessibility }) => !context.isLibrary || accessibility === 'public',
    );
  return supertypes
    .flatMap((owner) => listDeclaredMethods(owner, target.name))
    .filter(
      (candidate) =>
        candidate.member === target ||
        (candidate.member.accessibility !== 'private' &&
          isRelated(candidate.member) &&
          (haveSameErasedParameters(candidate, reference) ||
            haveSameErasedParameters(candidate, declared))),
    );
}

/** A method of a class wins over those of interfaces, of which the most specific wins. */
export function findJavaImplementation(
  definition: TypeDefinition,
  target: MethodSymbol,
): MemberReference<MethodSymbol> {
  const candidates = listNamesakes(definition, target).filter(({ member }) => !member.isStatic);
  const isHidden = ({ member }: MemberReference<MethodSymbol>) =>
    candidates.some(
      (other) =>
        other.member.owner !== member.owner && derivesFrom(other.member.owner, member.owner),
    );
  const nearest = candidates.filter((candidate) => !isHidden(candidate));
  return (
    candidates.find(({ member }) => member.owner.category === 'class') ??
    nearest.find(({ member }) => !member.isAbstract) ??
    nearest[0] ??
    candidates[0]
  );
}

function canOverride(
  compilation: Compilation,
  method: MethodSymbol,
  { member: overridden }: MemberReference<MethodSymbol>,
): boolean {
  const [result, inheritedResult] = [method.returnType, overridden.returnType];
  const hasCompatibleResult =
    isSameType(result, inheritedResult) ||
    containsError(result) ||
    (isReferenceType(result) &&
      (inheritedResult.isOpen || isSubtype(compilation, result, inheritedResult)));
  const isPublic =
    overridden.accessibility === 'public' && !overridden.head.modifiers.has('protected');
  const isAccessible = isPublic
    ? method.accessibility === 'public'
    : method.accessibility !== 'private';
  return (
    hasCompatibleResult &&
    isAccessible &&
    method.isStatic === overridden.isStatic &&
    !overridden.head.modifiers.has('final')
  );
}

function validateOverride(compilation: Compilation, method: MethodSymbol): void {
  const {
    owner,
    head,
    context: { file },
    name,
  } = method;
  const overridden = listNamesakes(owner, method).filter(
    ({ member }) =>
      member.owner !== owner && !(member.isStatic && member.owner.category === 'interface'),
  );
  const isAccessor = (owner.syntax as JavaClass).components?.some(
    (component) => component.name.text === name,
  );
  if (name === 'finalize' && overridden.length > 0) {
    // Nothing calls it, which Java allows, but a program that expects a call would differ.
    if (compilation.dialect.isStrict)
      compilation.reportError(file, head.name, 'unsupportedConstruct', { construct: 'finalize' });
  } else if (overridden.some((other) => !canOverride(compilation, method, other)))
    compilation.reportError(file, head.name, 'incompatibleOverride', { name });
  else if (
    overridden.length === 0 &&
    !isAccessor &&
    owner.category === 'class' &&
    findAttribute(head, 'Override')
  )
    compilation.reportError(file, { start: head.start, end: head.name.end }, 'nothingToOverride', {
      name,
    });
}

/** A subclass of a sealed type is one that it permits, and is final, sealed or non-sealed itself. */
function canExtend(definition: TypeDefinition, base: TypeDefinition): boolean {
  if (!base.modifiers.has('restricted')) return true;
  const { permittedTypes = [] } = base.syntax as JavaClass;
  const isPermitted =
    permittedTypes.length > 0
      ? permittedTypes.some((type) => type.kind === 'name' && type.name.text === definition.name)
      : base.context.file === definition.context.file;
  const modifiers = ['sealed', 'enum', 'restricted', 'unrestricted'];
  return isPermitted && modifiers.some((modifier) => definition.modifiers.has(modifier));
}

export function validateJavaClass(compilation: Compilation, definition: TypeDefinition): void {
  const { baseTypes, interfaceTypes } = definition.syntax as JavaClass;
  const { isStrict } = compilation.dialect;
  const { file } = definition.context;
  for (const syntax of interfaceTypes ? baseTypes : []) {
    const type = new TypeResolver(compilation, definition.context).resolveType(syntax);
    if (
      type.kind === 'named' &&
      (hasCategory(type, 'interface') !== interfaceTypes?.includes(syntax) ||
        (isStrict && !canExtend(definition, type.definition)))
    )
      compilation.reportError(file, syntax, 'invalidBaseType', {
        type: compilation.formatType(type),
      });
  }
  for (const member of definition.members.all)
    if (member.kind === 'method' && member.name[0] !== '.') validateOverride(compilation, member);
  if (isStrict)
    for (const statement of getFileIndex(file).unreachableStatements)
      compilation.reportError(file, statement, 'unreachableStatement');
}
