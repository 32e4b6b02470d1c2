import type { NumericType } from '../../ir/numericTypes';
import type { TypeDefinition } from './TypeDefinition';

interface TypeIdentity {
  readonly id: number;
  /** The same type without tuple element names and argument kinds. Types are interned, so this decides identity. */
  canonical: Type;
  /** Whether it mentions a type parameter. */
  readonly isOpen: boolean;
  /** The number of types that it is written with. */
  readonly size: number;
  arrayType?: ArrayType;
}

/** How a Java type argument is written. A wildcard has its bound as the argument. */
export type ArgumentKind = 'exact' | 'extends' | 'super';

export interface NamedType extends TypeIdentity {
  readonly kind: 'named';
  readonly definition: TypeDefinition;
  /** Those of the enclosing types come first. */
  readonly typeArguments: readonly Type[];
  readonly tupleNames: readonly (string | null)[] | null;
  /** Null unless the type is as a creator writes it, neither raw, inferred nor substituted. */
  readonly argumentKinds: readonly ArgumentKind[] | null;
  /** The other supertypes in an intersection that Java infers. They are not part of `canonical`. */
  readonly additionalBounds?: readonly Type[];
  substitution?: Substitution;
  supertypes?: readonly NamedType[];
}

export interface ArrayType extends TypeIdentity {
  readonly kind: 'array';
  readonly element: Type;
}

export interface TypeParameter extends TypeIdentity {
  readonly kind: 'parameter';
  readonly name: string;
  readonly variance: 'in' | 'out' | null;
  readonly bounds: Type[];
  readonly constraints: Set<'class' | 'struct' | 'new'>;
  /** Set on Java's `A & B`, which is a supertype of every type that has all of its `bounds`. */
  isIntersection?: boolean;
}

/** `error` is the type of whatever was already reported, and is compatible with every type. */
export interface PseudoType extends TypeIdentity {
  readonly kind: 'void' | 'null' | 'error';
}

export type Type = NamedType | ArrayType | TypeParameter | PseudoType;
export type Substitution = ReadonlyMap<TypeParameter, Type>;

/** Thrown when a program's types or instantiations grow without bound. */
export class ComplexityLimitExceeded {}

const MAX_TYPE_SIZE = 120;

let typeCount = 0;

function createType<Created extends Type>(
  fields: Omit<Created, 'id' | 'canonical'>,
  canonical?: Type,
): Created {
  if (fields.size > MAX_TYPE_SIZE) throw new ComplexityLimitExceeded();
  const type = Object.assign(fields, { id: typeCount++ }) as unknown as Created;
  type.canonical = canonical ?? type;
  return type;
}

export const VOID_TYPE = createType<PseudoType>({ kind: 'void', isOpen: false, size: 1 });
export const NULL_TYPE = createType<PseudoType>({ kind: 'null', isOpen: false, size: 1 });
export const ERROR_TYPE = createType<PseudoType>({ kind: 'error', isOpen: false, size: 1 });
export const NO_SUBSTITUTION: Substitution = new Map();

export function createTypeParameter(
  name: string,
  variance: TypeParameter['variance'],
): TypeParameter {
  return createType({
    kind: 'parameter',
    name,
    variance,
    bounds: [],
    constraints: new Set(),
    isOpen: true,
    size: 1,
  });
}

export function getTypeListKey(types: readonly Type[]): string {
  return types.map((type) => type.id).join();
}

export function constructType(
  definition: TypeDefinition,
  typeArguments: readonly Type[],
  tupleNames: NamedType['tupleNames'] = null,
  argumentKinds: NamedType['argumentKinds'] = null,
): NamedType {
  const names = tupleNames?.some((name) => name !== null) ? tupleNames : null;
  const labels = names ?? argumentKinds;
  const key = getTypeListKey(typeArguments) + (labels ? ` ${labels.join()}` : '');
  let type = definition.constructedTypes.get(key);
  if (!type) {
    const isCanonical =
      !labels && typeArguments.every((argument) => argument.canonical === argument);
    type = createType<NamedType>(
      {
        kind: 'named',
        definition,
        typeArguments,
        tupleNames: names,
        argumentKinds,
        isOpen: typeArguments.some((argument) => argument.isOpen),
        size: typeArguments.reduce((sum, argument) => sum + argument.size, 1),
      },
      isCanonical
        ? undefined
        : constructType(
            definition,
            typeArguments.map((argument) => argument.canonical),
          ),
    );
    definition.constructedTypes.set(key, type);
  }
  return type;
}

/** Returns a type that equals `type` and is also a subtype of each of `additionalBounds`. */
export function constructIntersection(
  type: NamedType,
  additionalBounds: readonly Type[],
): NamedType {
  if (additionalBounds.length === 0) return type;
  const { definition, typeArguments, isOpen, size } = type;
  const key = `${type.id} & ${getTypeListKey(additionalBounds)}`;
  const intersection =
    definition.constructedTypes.get(key) ??
    createType<NamedType>(
      {
        kind: 'named',
        definition,
        typeArguments,
        tupleNames: null,
        argumentKinds: null,
        additionalBounds,
        isOpen,
        size,
      },
      type.canonical,
    );
  definition.constructedTypes.set(key, intersection);
  return intersection;
}

export function getAdditionalBounds(type: Type): readonly Type[] {
  return (type.kind === 'named' && type.additionalBounds) || [];
}

export function getArrayType(element: Type): Type {
  if (element.kind === 'error') return element;
  return (element.arrayType ??= createType<ArrayType>(
    { kind: 'array', element, isOpen: element.isOpen, size: element.size + 1 },
    element.canonical === element ? undefined : getArrayType(element.canonical),
  ));
}

export function isSameType(first: Type, second: Type): boolean {
  return first.canonical === second.canonical;
}

export function substituteType<Input extends Type>(
  type: Input,
  substitution: Substitution,
): Input extends NamedType ? NamedType : Type;
export function substituteType(type: Type, substitution: Substitution): Type {
  if (!type.isOpen || substitution.size === 0) return type;
  if (type.kind === 'parameter') return substitution.get(type) ?? type;
  if (type.kind === 'array') return getArrayType(substituteType(type.element, substitution));
  const { definition, typeArguments, tupleNames } = type as NamedType;
  return constructType(
    definition,
    typeArguments.map((argument) => substituteType(argument, substitution)),
    tupleNames,
  );
}

export function extendSubstitution(
  base: Substitution,
  parameters: readonly TypeParameter[],
  typeArguments: readonly Type[],
): Substitution {
  if (parameters.length === 0) return base;
  const substitution = new Map(base);
  parameters.forEach((parameter, index) => substitution.set(parameter, typeArguments[index]));
  return substitution;
}

export function getSubstitution(type: NamedType): Substitution {
  return (type.substitution ??= extendSubstitution(
    NO_SUBSTITUTION,
    type.definition.typeParameters,
    type.typeArguments,
  ));
}

export function hasRole(type: Type, role: TypeDefinition['role']): boolean {
  return type.kind === 'named' && type.definition.role === role;
}

export function hasCategory(type: Type, category: TypeDefinition['category']): boolean {
  return type.kind === 'named' && type.definition.category === category;
}

/** The type arguments of `type` if it has the role, such as the elements of a tuple. */
export function findRoleArguments(
  type: Type,
  role: TypeDefinition['role'],
): readonly Type[] | null {
  return type.kind === 'named' && type.definition.role === role ? type.typeArguments : null;
}

/** Returns `T` for `T?`, and any other type as it is. */
export function stripNullable(type: Type): Type {
  return findRoleArguments(type, 'nullable')?.[0] ?? type;
}

/** The representation of a number, a character or an enum. */
export function findNumericType(type: Type): NumericType | null {
  return type.kind === 'named' ? type.definition.numericType : null;
}

/** True for numbers and characters. */
export function isNumeric(type: Type): boolean {
  return !hasCategory(type, 'enum') && findNumericType(type) !== null;
}

/** Whether values are JavaScript numbers, bigints or booleans. */
export function isPrimitive(type: Type): boolean {
  return findNumericType(type) !== null || hasRole(type, 'boolean');
}

export function isValueType(type: Type): boolean {
  return type.kind === 'parameter'
    ? type.constraints.has('struct')
    : hasCategory(type, 'struct') || hasCategory(type, 'enum');
}

/** A type parameter without a constraint is neither a reference type nor a value type. */
export function isReferenceType(type: Type): boolean {
  if (type.kind !== 'parameter')
    return type.kind === 'array' || (type.kind === 'named' && !isValueType(type));
  return type.constraints.has('class') || type.bounds.some((bound) => hasCategory(bound, 'class'));
}

/** Whether values are objects that are copied on assignment. */
export function isObjectStruct(type: Type): boolean {
  return hasCategory(type, 'struct') && !isPrimitive(type) && !hasRole(type, 'nullable');
}

export function containsError(type: Type): boolean {
  return (
    type.kind === 'error' ||
    (type.kind === 'named' && type.typeArguments.some(containsError)) ||
    (type.kind === 'array' && containsError(type.element))
  );
}
