import type { Binder } from '../../classModel/binding/Binder';
import type { Operand, TargetTyped } from '../../classModel/binding/operands';
import { findSupertype } from '../../classModel/symbols/typeRelations';
import type { NamedType, Type, TypeParameter } from '../../classModel/symbols/types';
import {
  constructIntersection,
  constructType,
  getAdditionalBounds,
  getArrayType,
  hasRole,
  isPrimitive,
  NULL_TYPE,
} from '../../classModel/symbols/types';
import { getBoxedType } from './boxing';

/** Stands for a type argument that inference has not found. */
export const UNKNOWN_TYPE: Type = NULL_TYPE;

function mapTypeParts(type: Type, replace: (part: Type) => Type | null): Type {
  const replacement = replace(type);
  if (replacement) return replacement;
  if (type.kind === 'array') return getArrayType(mapTypeParts(type.element, replace));
  return type.kind === 'named' && type.typeArguments.length > 0
    ? constructIntersection(
        constructType(
          type.definition,
          type.typeArguments.map((argument) => mapTypeParts(argument, replace)),
        ),
        getAdditionalBounds(type),
      )
    : type;
}

export function isKnown(type: Type): boolean {
  if (type.kind === 'array') return isKnown(type.element);
  return type.kind === 'named' ? type.typeArguments.every(isKnown) : type !== UNKNOWN_TYPE;
}

/** Replaces what is unknown by `Object`. */
export function completeType(binder: Binder, type: Type): Type {
  return mapTypeParts(type, (part) => (part === UNKNOWN_TYPE ? binder.getRole('object') : null));
}

/** Treats each `Object` argument of `type` as unknown, as it is in `new ArrayList<>()`. */
export function forgetObjectArguments(type: Type): Type {
  return mapTypeParts(type, (part) =>
    part !== type && hasRole(part, 'object') ? UNKNOWN_TYPE : null,
  );
}

/** Calls `visit` for each type parameter in `pattern`, with the part of `actual` in its position. */
export function matchTypes(
  binder: Binder,
  pattern: Type,
  actual: Type,
  visit: (parameter: TypeParameter, type: Type, isArgument: boolean) => void,
  isArgument = false,
): void {
  if (
    !pattern.isOpen ||
    actual === UNKNOWN_TYPE ||
    actual.kind === 'error' ||
    actual.kind === 'void'
  )
    return;
  if (pattern.kind === 'parameter') visit(pattern, getBoxedType(binder, actual), isArgument);
  else if (pattern.kind === 'array' && actual.kind === 'array' && !isPrimitive(actual.element))
    matchTypes(binder, pattern.element, actual.element, visit, isArgument);
  else if (pattern.kind === 'named') {
    const [actualSupertype] = [actual, ...getAdditionalBounds(actual)].flatMap(
      (type) => findSupertype(binder.compilation, type, pattern.definition) ?? [],
    );
    const expected = actualSupertype
      ? pattern
      : actual.kind === 'named'
        ? findSupertype(binder.compilation, pattern, actual.definition)
        : undefined;
    const { typeArguments } = actualSupertype ?? (actual as NamedType);
    expected?.typeArguments.forEach((argument, index) =>
      matchTypes(binder, argument, typeArguments[index], visit, true),
    );
  }
}

/** Fills the unknown parts of `type` from `other`, a related type. */
export function refineType(binder: Binder, type: Type, other: Type): Type {
  if (type === UNKNOWN_TYPE) return other;
  if (type.kind !== 'named' || isKnown(type)) return type;
  const { definition } = type;
  const typeArguments = [...type.typeArguments];
  matchTypes(binder, definition.selfType, other, (parameter, found) => {
    const index = definition.typeParameters.indexOf(parameter);
    typeArguments[index] = refineType(binder, typeArguments[index], found);
  });
  return constructType(definition, typeArguments);
}

/** The result of a generic method or a diamond, whose type depends on where it is used. */
export interface PolyExpression extends TargetTyped {
  /** Both types can have unknown parts. */
  inferType(expected: Type): Type;
}

export function isPolyExpression(operand: Operand): operand is PolyExpression {
  return 'inferType' in operand;
}
