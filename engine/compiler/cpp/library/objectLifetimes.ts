import { checkArrayLength } from '../../library/arrays';
import type { RuntimeClass } from '../../library/objects';

type Destructor = (object: unknown) => void;

/** `isPart` marks an element or a field of an object that is still being constructed. */
type ObjectList = { object: unknown; destroy: Destructor; isPart: boolean }[];

/** Adds a temporary or a static object to a list that `destroyObjects` empties. */
export function registerObject<Value>(
  list: ObjectList,
  object: Value,
  destroy: Destructor,
  isPart = false,
): Value {
  list.push({ object, destroy, isPart });
  return object;
}

/** Removes the last `count` parts from `list`, because their `owner` is now complete. */
export function releaseParts<Value>(owner: Value, list: ObjectList, count: number): Value {
  for (let index = list.length - 1, remaining = count; remaining > 0; index--) {
    if (!list[index].isPart) continue;
    list.splice(index, 1);
    remaining--;
  }
  return owner;
}

export function destroyObjects(list: ObjectList): void {
  for (let entry = list.pop(); entry; entry = list.pop()) entry.destroy(entry.object);
}

/** If `create` throws, the elements that it has created are destroyed. */
export function constructElements(
  length: number,
  create: () => unknown,
  destroy: Destructor,
): unknown[] {
  const elements: unknown[] = [];
  try {
    while (elements.length < length) elements.push(create());
    return elements;
  } finally {
    if (elements.length < length) destroyElements(elements, destroy);
  }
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

/** Implements a `dynamic_cast` that depends on the class of the complete object. */
export function isOfListedClass(object: RuntimeClass | null, classKeys: string[]): boolean {
  return !!object && classKeys.includes(object.typeName);
}
