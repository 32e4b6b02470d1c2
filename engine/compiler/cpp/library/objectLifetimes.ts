import { checkArrayLength } from '../../library/arrays';
import type { RuntimeClass } from '../../library/objects';

type Destructor = (object: unknown) => void;

/** Adds a temporary or a static object to a list that `destroyObjects` empties. */
export function registerObject<Value>(
  list: (() => void)[],
  object: Value,
  destroy: Destructor,
): Value {
  list.push(() => destroy(object));
  return object;
}

export function destroyObjects(list: (() => void)[]): void {
  for (let destroy = list.pop(); destroy; destroy = list.pop()) destroy();
}

export function destroyElements(array: unknown[], destroy: Destructor): void {
  for (let index = array.length - 1; index >= 0; index--) destroy(array[index]);
}

export function mapElements(array: unknown[], copy: (element: unknown) => unknown): unknown[] {
  return array.map((element) => copy(element));
}

export function assignElements(
  target: unknown[],
  source: unknown[],
  assign: (target: unknown, source: unknown) => void,
): void {
  target.forEach((element, index) => assign(element, source[index]));
}

/** The result is of the same kind as `second`. */
export function joinArrays(first: ArrayLike<never>, second: never[] | Int8Array): unknown {
  if (Array.isArray(second)) return Array.from(first).concat(second);
  const joined = new (second.constructor as typeof Int8Array)(first.length + second.length);
  joined.set(first);
  joined.set(second, first.length);
  return joined;
}

export function createFilledArray(length: number, value: unknown): unknown[] {
  const items = new Array(checkArrayLength(length));
  for (let index = 0; index < length; index++) items[index] = value;
  return items;
}

/** Gives `target` the fields of the newly constructed `source`, which is not used again. */
export function adoptFields(target: object, source: object): void {
  Object.assign(target, source);
}

/** Makes virtual calls on a base subobject go to `runtimeClass`. Returns the previous class. */
export function replaceClass(
  object: RuntimeClass,
  runtimeClass: RuntimeClass,
  isSubobject: boolean,
): RuntimeClass {
  const previous = object.runtimeClass;
  if (isSubobject) Object.setPrototypeOf(object, runtimeClass);
  return previous;
}
