import type { Container } from './pointers';

// A `vector` of numbers that is created with a size holds a typed array, until it outgrows that
// size. Its other sizes are views of the same buffer, so that pointers to its elements stay valid.

export const isTypedArray = ArrayBuffer.isView;

export function resizeTypedView(items: Int32Array, length: number): Int32Array {
  return new (items.constructor as typeof Int32Array)(items.buffer as ArrayBuffer, 0, length);
}

export function copyToPlainArray(items: Int32Array): number[] {
  return Array.from(items);
}

/** Tests whether two arrays are one, or are views of the same elements. */
export function sharesElements(
  first: Container | undefined,
  second: Container | undefined,
): boolean {
  if (first === second) return true;
  if (first?.origin) return first.origin === second?.origin;
  return isTypedArray(first) && isTypedArray(second) && first.buffer === second.buffer;
}

/** Makes references into the `previous` array of a `deque` reach `items`, where each is `shift` further. */
export function forwardElements(previous: unknown[], items: unknown[], shift: number): unknown[] {
  previous.length = 0;
  const handler: ProxyHandler<unknown[]> = {
    get: (_target, key) => items[Number(key) + shift],
    set: (_target, key, value) => Reflect.set(items, Number(key) + shift, value),
  };
  Object.setPrototypeOf(previous, new Proxy([], handler));
  return items;
}
