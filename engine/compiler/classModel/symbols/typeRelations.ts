import type { Compilation } from '../Compilation';
import type { TypeDefinition } from './TypeDefinition';
import type { NamedType, Type } from './types';
import {
  ComplexityLimitExceeded,
  getSubstitution,
  hasRole,
  isReferenceType,
  isSameType,
  substituteType,
} from './types';

const MAX_VARIANCE_DEPTH = 24;

export function getBaseType(type: NamedType): NamedType | null {
  const { baseType } = type.definition.supertypes;
  return baseType && substituteType(baseType, getSubstitution(type));
}

/** Lists `type` and its base classes, the most derived first. */
export function listClassChain(type: NamedType): NamedType[] {
  const chain: NamedType[] = [];
  for (let current: NamedType | null = type; current; current = getBaseType(current))
    chain.push(current);
  return chain;
}

/** Lists the interfaces that `type` itself names, and theirs. Each comes before those it extends. */
export function listOwnInterfaces(type: NamedType): NamedType[] {
  const interfaces = type.definition.supertypes.interfaces.flatMap((declared) =>
    listNamedSupertypes(substituteType(declared, getSubstitution(type))),
  );
  return removeEarlierDuplicates(interfaces);
}

function removeEarlierDuplicates(types: NamedType[]): NamedType[] {
  const lastIndexes = new Map(types.map((type, index) => [type.canonical, index]));
  return types.filter((type, index) => lastIndexes.get(type.canonical) === index);
}

/** Lists the class chain of `type`, then all of its interfaces. */
export function listNamedSupertypes(type: NamedType): readonly NamedType[] {
  if (!type.supertypes) {
    const chain = listClassChain(type);
    type.supertypes = [...chain, ...removeEarlierDuplicates(chain.flatMap(listOwnInterfaces))];
  }
  return type.supertypes;
}

/** The named type that has the members of an array, or `type` itself. */
export function getObjectType(compilation: Compilation, type: Type): Type {
  return type.kind === 'array' ? compilation.constructRole('arrayObject', [type.element]) : type;
}

/** Like `listNamedSupertypes` for any type. A type parameter has those of its bounds. */
export function listSupertypes(compilation: Compilation, type: Type): readonly NamedType[] {
  const objectType = getObjectType(compilation, type);
  if (objectType.kind === 'named') return listNamedSupertypes(objectType);
  if (objectType.kind !== 'parameter') return [];
  const inherited = objectType.bounds.flatMap((bound) => listSupertypes(compilation, bound));
  return removeEarlierDuplicates([...inherited, compilation.getRole('object')]);
}

export function findSupertype(
  compilation: Compilation,
  type: Type,
  definition: TypeDefinition,
): NamedType | undefined {
  return listSupertypes(compilation, type).find((supertype) => supertype.definition === definition);
}

export function derivesFrom(definition: TypeDefinition, ancestor: TypeDefinition): boolean {
  return listNamedSupertypes(definition.selfType).some(
    (supertype) => supertype.definition === ancestor,
  );
}

function isReferenceSubtype(
  compilation: Compilation,
  source: Type,
  target: Type,
  depth: number,
): boolean {
  return (
    isSameType(source, target) ||
    (isReferenceType(source) && isSubtype(compilation, source, target, depth + 1))
  );
}

/** Whether every `source` is a `target`, by inheritance, variance or boxing. */
export function isSubtype(
  compilation: Compilation,
  source: Type,
  target: Type,
  depth = 0,
): boolean {
  if (depth > MAX_VARIANCE_DEPTH) throw new ComplexityLimitExceeded();
  if (isSameType(source, target) || source.kind === 'error' || target.kind === 'error') return true;
  if (source.kind === 'void' || source.kind === 'null') return false;
  if (hasRole(target, 'object')) return true;
  if (target.kind === 'parameter' && target.isIntersection)
    return target.bounds.every((bound) => isSubtype(compilation, source, bound, depth + 1));
  if (source.kind === 'parameter')
    return source.bounds.some((bound) => isSubtype(compilation, bound, target, depth + 1));
  if (target.kind === 'array')
    return (
      source.kind === 'array' &&
      isReferenceSubtype(compilation, source.element, target.element, depth)
    );
  if (target.kind !== 'named') return false;
  if (
    source.kind === 'named' &&
    source.additionalBounds?.some((bound) => isSubtype(compilation, bound, target, depth + 1))
  )
    return true;
  return listSupertypes(compilation, source).some(
    (supertype) =>
      supertype.definition === target.definition &&
      target.definition.typeParameters.every(({ variance }, index) => {
        const [from, to] = [supertype.typeArguments[index], target.typeArguments[index]];
        // Wildcards and raw types are replaced by their bounds, so related arguments must match.
        if (compilation.dialect.hasErasedGenerics)
          return (
            isReferenceSubtype(compilation, from, to, depth) ||
            isReferenceSubtype(compilation, to, from, depth)
          );
        if (variance === null)
          return isSameType(from, to) || from.kind === 'error' || to.kind === 'error';
        return variance === 'out'
          ? isReferenceSubtype(compilation, from, to, depth)
          : isReferenceSubtype(compilation, to, from, depth);
      }),
  );
}
