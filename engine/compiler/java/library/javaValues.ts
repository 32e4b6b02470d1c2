import { throwFault } from '../../library/faults';
import type { RuntimeClass } from '../../library/objects';
import { tagArray } from '../../library/objects';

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

/** An array that code has converted to a supertype. */
interface TaggedArray {
  runtimeClass?: RuntimeClass;
  testElement?: (value: unknown) => boolean;
}

const ELEMENT_CODES = {
  int8: 'B',
  int16: 'S',
  uint16: 'C',
  int32: 'I',
  int64: 'J',
  float32: 'F',
  float64: 'D',
};

/** With the storage `any`, tests for an array of references. */
export function isJavaArray(value: unknown, storage: JavaArrayStorage): boolean {
  return (
    value instanceof ARRAY_CONSTRUCTORS[storage] &&
    (value as TaggedArray).runtimeClass?.typeName !== '[Z'
  );
}

/** Returns the class name of an array of numbers, such as `[I`, and null for any other value. */
export function findTypedArrayName(value: unknown): string | null {
  if (!ArrayBuffer.isView(value)) return null;
  const [, code] =
    Object.entries(ELEMENT_CODES).find(([storage]) =>
      isJavaArray(value, storage as JavaArrayStorage),
    ) ?? [];
  return `[${code}`;
}

/** The first class that an array gets stays. */
export function tagJavaArray(
  array: TaggedArray | null,
  runtimeClass: RuntimeClass,
  testElement: TaggedArray['testElement'],
): TaggedArray | null {
  if (array !== null) array.testElement ??= testElement;
  return tagArray(array, runtimeClass);
}

/** Whether an array without a class is an `Object[]`, rather than a `T[]` of the caller's class. */
const objectArrayFlags = new WeakMap<object, boolean>();

/** The first flag that an array gets stays. */
export function markJavaArray(array: object | null, isObjectArray: boolean): object | null {
  if (array !== null && !objectArrayFlags.has(array)) objectArrayFlags.set(array, isObjectArray);
  return array;
}

/** Stops the program if `array`, which generic code gave, is known not to have the caller's class. */
export function checkJavaGenericArray(
  array: TaggedArray | null,
  testClass: (array: unknown) => boolean,
): TaggedArray | null {
  if (array !== null && (array.runtimeClass ? !testClass(array) : objectArrayFlags.get(array)))
    throwFault('unsupported', '(T[]) of an Object[] used as an array of a class');
  return array;
}

/** Gives `copy` the class of `source`, if that has one. */
export function copyJavaArrayClass(source: TaggedArray, copy: TaggedArray): TaggedArray | null {
  const isObjectArray = objectArrayFlags.get(source);
  if (isObjectArray !== undefined) markJavaArray(copy, isObjectArray);
  return source.runtimeClass ? tagJavaArray(copy, source.runtimeClass, source.testElement) : copy;
}

export function canStoreInJavaArray(array: TaggedArray, value: unknown): boolean {
  return array.testElement === undefined || value === null || array.testElement(value);
}

/** Whether `target` can hold the `count` elements of `source` from `start`. */
export function canCopyJavaElements(
  source: ArrayLike<unknown>,
  start: number,
  count: number,
  target: TaggedArray,
): boolean {
  if (source.constructor !== target.constructor) return false;
  for (let index = start; target.testElement && index < start + count; index++)
    if (!canStoreInJavaArray(target, source[index])) return false;
  return true;
}

export function requireJavaArrayClass(value: unknown): unknown {
  return Array.isArray(value) && !(value as TaggedArray).runtimeClass
    ? throwFault('unsupported', 'a cast or type test of an array whose element class is unknown')
    : value;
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

/** Returns how many milliseconds the device's clock is ahead of UTC at the Unix time `time`. */
export function getZoneOffset(time: number): number {
  return new Date(time).getTimezoneOffset() * -60_000;
}

export function isNativeNumber(value: unknown): boolean {
  return typeof value === 'number';
}

export function isNativeString(value: unknown): boolean {
  return typeof value === 'string';
}

/**
 * Two equal strings, or two equal boxes outside Java's cache of -128 to 127, are identical only if
 * one was copied from the other. That is unknown unless `areCreatedSeparately`, in which case the
 * strings are interned ones.
 */
export function areJavaObjectsIdentical(
  first: unknown,
  second: unknown,
  areCreatedSeparately: boolean,
): boolean {
  if (first !== second) return false;
  if (typeof first === 'string')
    return (
      areCreatedSeparately || throwFault('unsupported', `'==' between equal strings. Use equals().`)
    );
  const isUncachedBox =
    (typeof first === 'number' || typeof first === 'bigint') && (first < -128 || first > 127);
  if (!isUncachedBox || areCreatedSeparately) return !isUncachedBox;
  return throwFault('unsupported', `'==' between boxed numbers outside -128 to 127. Use equals().`);
}
