import type { Binder } from '../../classModel/binding/Binder';
import {
  isImplicitNumericConversion,
  promoteOperands,
} from '../../classModel/binding/numericRules';
import type { Operand, Value } from '../../classModel/binding/operands';
import { createValue, findOperandType } from '../../classModel/binding/operands';
import { castValue } from '../../classModel/generation/representation';
import { isSubtype, listSupertypes } from '../../classModel/symbols/typeRelations';
import type { NamedType, Type } from '../../classModel/symbols/types';
import {
  constructIntersection,
  containsError,
  findNumericType,
  getAdditionalBounds,
  getArrayType,
  hasCategory,
  hasRole,
  isPrimitive,
  isSameType,
} from '../../classModel/symbols/types';
import { createSequence, createTemporary, NULL } from '../../ir/builders';
import type { Expression } from '../../ir/nodes';
import type { IntegerType, NumericType } from '../../ir/numericTypes';
import { isInRange } from '../../ir/numericTypes';
import { convertNumber } from '../../ir/operations';
import { attachArrayClass, castArray } from './arrayTypes';
import { boxCode, getBoxedType, getUnboxedType, unboxValue } from './boxing';
import { castToBound } from './intersectionTypes';
import { relaxCast, removeCast } from './uncheckedValues';
import { hasContainedArguments } from './wildcards';

type Conversion = (code: Expression) => Expression;

const IDENTITY: Conversion = (code) => code;

/** The constant of an `int` or narrower type converts to any such type that holds it. */
function fitsAsConstant({ type, code }: Value, to: Type): boolean {
  const [source, target] = [findNumericType(type), findNumericType(to)];
  const isSmall = (numericType: NumericType | null): numericType is IntegerType =>
    !!numericType && /int(8|16|32)/.test(numericType);
  return (
    code.kind === 'constant' &&
    isSmall(source) &&
    isSmall(target) &&
    isInRange(code.value as number, target)
  );
}

function findPrimitiveConversion(source: Value, to: Type, isExplicit: boolean): Conversion | null {
  if (isSameType(source.type, to)) return IDENTITY;
  const [from, target] = [findNumericType(source.type), findNumericType(to)];
  const isAllowed =
    isExplicit || isImplicitNumericConversion(source.type, to) || fitsAsConstant(source, to);
  return from && target && isAllowed ? (code) => convertNumber(code, from, target) : null;
}

function findBoxing(binder: Binder, source: Value, to: Type): Conversion | null {
  if (isSubtype(binder.compilation, getBoxedType(binder, source.type), to))
    return (code) => boxCode(binder, code, source.type);
  const primitive = getUnboxedType(binder, to);
  return fitsAsConstant(source, primitive) && !hasRole(primitive, 'int32')
    ? (code) => boxCode(binder, code, primitive)
    : null;
}

function findUnboxing(
  binder: Binder,
  from: Type,
  to: Type,
  isExplicit: boolean,
): Conversion | null {
  const primitive = getUnboxedType(binder, from);
  if (primitive !== from) {
    const widen = findPrimitiveConversion(createValue(primitive, createTemporary()), to, false);
    return widen && ((code) => widen(unboxValue(binder, createValue(from, code)).code));
  }
  const box = getBoxedType(binder, to);
  return isExplicit && canCast(binder, from, box)
    ? (code) => unboxValue(binder, createValue(box, emitCast(binder, code, from, box))).code
    : null;
}

/** Whether some object can have both reference types. */
export function canCast(binder: Binder, from: Type, to: Type): boolean {
  if (from.kind === 'null' || to.kind === 'null') return true;
  const [source, target] = [from, to].map((type) => binder.getConcreteType(type));
  if (
    isSubtype(binder.compilation, source, target) ||
    isSubtype(binder.compilation, target, source)
  )
    return true;
  if (source.kind === 'array' && target.kind === 'array')
    return (
      !isPrimitive(source.element) &&
      !isPrimitive(target.element) &&
      canCast(binder, source.element, target.element)
    );
  const isOpen = (type: Type) => type.kind === 'named' && !type.definition.isSealed;
  return (
    isOpen(source) &&
    isOpen(target) &&
    (hasCategory(source, 'interface') || hasCategory(target, 'interface'))
  );
}

function emitCast(binder: Binder, code: Expression, from: Type, to: Type): Expression {
  const operand = removeCast(binder, createValue(from, code));
  if (to.kind === 'array') return castArray(binder, operand.code, operand.type, to);
  const [source, target] = [operand.type, to].map((type) => binder.getConcreteType(type));
  return castValue(binder.generator, operand.code, source, target);
}

export function findConversion(
  binder: Binder,
  source: Value,
  to: Type,
  isExplicit: boolean,
): Conversion | null {
  const from = source.type;
  if (from.kind === 'void' || to.kind === 'void') return from.kind === 'error' ? IDENTITY : null;
  if (containsError(from) || containsError(to)) return IDENTITY;
  if (!isExplicit && !binder.context.isLibrary && !hasContainedArguments(binder, from, to))
    return null;
  if (isSameType(from, to)) return IDENTITY;
  if (from.kind === 'null') return isPrimitive(to) ? null : IDENTITY;
  if (isPrimitive(from))
    return isPrimitive(to)
      ? findPrimitiveConversion(source, to, isExplicit)
      : findBoxing(binder, source, to);
  if (isPrimitive(to)) return findUnboxing(binder, from, to, isExplicit);
  if (isSubtype(binder.compilation, from, to))
    return (code) =>
      code.kind === 'constant'
        ? createSequence([NULL], code)
        : attachArrayClass(
            binder,
            relaxCast(binder, castToBound(binder, createValue(from, code), to), to),
            from,
          );
  return isExplicit && canCast(binder, from, to)
    ? (code) => emitCast(binder, code, from, to)
    : null;
}

const MARKER_INTERFACES = new Set(['Serializable', 'Cloneable']);

/** Like `isSubtype`, but `source` must also have the additional bounds of an inferred `target`. */
export function satisfiesAllBounds({ compilation }: Binder, source: Type, target: Type): boolean {
  return [target, ...getAdditionalBounds(target)].every((bound) =>
    isSubtype(compilation, source, bound),
  );
}

function containsIntersection(type: Type): boolean {
  if (type.kind === 'array') return containsIntersection(type.element);
  return (
    type.kind === 'named' &&
    (!!type.additionalBounds || type.typeArguments.some(containsIntersection))
  );
}

/**
 * Returns the nearest common supertype of reference types, preferring a class to an interface.
 * The other common supertypes are its additional bounds.
 */
export function findCommonSupertype(binder: Binder, types: readonly Type[]): Type {
  const { compilation } = binder;
  const isCommon = (candidate: Type) =>
    types.every((type) => satisfiesAllBounds(binder, type, candidate));
  const widest = types.find(isCommon);
  if (widest)
    return types.every(containsIntersection) || getAdditionalBounds(widest).length > 0
      ? widest
      : widest.canonical;
  const elements = types.flatMap((type) =>
    type.kind === 'array' && !isPrimitive(type.element) ? [type.element] : [],
  );
  if (elements.length === types.length) return getArrayType(findCommonSupertype(binder, elements));
  const common = [types[0], ...getAdditionalBounds(types[0])]
    .flatMap((type) => listSupertypes(compilation, type))
    .filter(({ definition }) => definition.role !== 'object' && definition.role !== 'arrayObject')
    .flatMap(
      (type) => [type.canonical, compilation.eraseType(type)].find(isCommon) ?? [],
    ) as NamedType[];
  const nearest =
    common.find(({ definition }) => !MARKER_INTERFACES.has(definition.name)) ??
    compilation.getRole('object');
  return constructIntersection(
    nearest,
    common.filter((type) => !isSubtype(compilation, nearest, type)),
  );
}

/** The type of a conditional, a switch expression, or the results of a lambda. */
export function findCommonType(binder: Binder, operands: readonly Operand[]): Type | null {
  const values = operands.flatMap((operand) => {
    const type = findOperandType(operand);
    return type ? [operand.kind === 'value' ? operand : createValue(type, createTemporary())] : [];
  });
  const types = values.map(({ type }) => type).filter(({ kind }) => kind !== 'null');
  if (types.length === 0 || types.some(({ kind }) => kind === 'void')) return null;
  const hasNull = types.length < values.length;
  if (!hasNull && types.every((type) => isSameType(type, types[0])))
    return findCommonSupertype(binder, types);
  const unboxed = values.map((value) => ({ ...value, type: getUnboxedType(binder, value.type) }));
  if (unboxed.every(({ type }) => hasRole(type, 'boolean'))) return unboxed[0].type;
  const promoted = promoteOperands(...unboxed);
  if (!promoted)
    return findCommonSupertype(
      binder,
      types.map((type) => getBoxedType(binder, type)),
    );
  const holdsAll = (type: Type) =>
    unboxed.every(
      (value) =>
        isSameType(value.type, type) ||
        (hasRole(value.type, 'int32') && fitsAsConstant(value, type)),
    );
  return (
    unboxed
      .map(({ type }) => type)
      .filter((type) => !hasRole(type, 'int32'))
      .find(holdsAll) ?? binder.getRole(promoted)
  );
}
