import { throwFault } from '../../library/faults';
import type { RuntimeClass } from '../../library/objects';

const ARRAY_CONSTRUCTORS = {
  int8: Int8Array,
  int16: Int16Array,
  uint16: Uint16Array,
  int32: Int32Array,
  int64: BigInt64Array,
  float32: Float32Array,
  float64: Float64Array,
  any: Array,
};

type JavaArrayStorage = keyof typeof ARRAY_CONSTRUCTORS;

export function isJavaArray(value: unknown, storage: JavaArrayStorage): boolean {
  return value instanceof ARRAY_CONSTRUCTORS[storage];
}

export function castJavaArray(value: unknown, storage: JavaArrayStorage): unknown {
  return value === null || isJavaArray(value, storage) ? value : throwFault('invalidCast');
}

/** Returns null for the root class. */
export function getBaseClass(runtimeClass: RuntimeClass): RuntimeClass | null {
  return Object.getPrototypeOf(runtimeClass);
}

/** Returns the function inside a lambda, or null for an object of a declared class. */
export function findClosure(lambda: { closure?: unknown }): unknown {
  return lambda.closure ?? null;
}

/** Formats null, a string, a truth value or an integer. */
export function formatNativeValue(value: string | number | bigint | boolean | null): string {
  return `${value}`;
}

export function isNativeNumber(value: unknown): boolean {
  return typeof value === 'number';
}

export function isNativeString(value: unknown): boolean {
  return typeof value === 'string';
}

/**
 * Java caches the boxes from -128 to 127. Two other boxes of one value are identical only if one was
 * copied from the other, which is unknown unless `areBoxedSeparately`.
 */
export function areJavaBoxesIdentical(
  first: number | bigint | null,
  second: number | bigint | null,
  areBoxedSeparately: boolean,
): boolean {
  if (first !== second || first === null || (first >= -128 && first <= 127))
    return first === second;
  return areBoxedSeparately
    ? false
    : throwFault('unsupported', `'==' between boxed numbers outside -128 to 127. Use equals().`);
}
