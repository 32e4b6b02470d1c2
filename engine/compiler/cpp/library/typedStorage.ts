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

/**
 * Moves the elements after `start + count` down to `start`, and keeps the length of `items`.
 * V8 runs `splice` on a plain array as one memory move, but `copyWithin` element by element.
 */
export function shiftElementsDown(
  items: unknown[] | Int32Array,
  start: number,
  count: number,
): void {
  if (Array.isArray(items)) for (const item of items.splice(start, count)) items.push(item);
  else items.copyWithin(start, start + count);
}

/** Moves the last `count` elements of `items` to `start`, and the elements in between up. */
export function rotateElementsUp(
  items: unknown[] | Int32Array,
  start: number,
  count: number,
): void {
  if (Array.isArray(items) && count === 1) {
    items.splice(start, 0, items.pop());
    return;
  }
  const moved = items.slice(items.length - count);
  items.copyWithin(start + count, start);
  for (let index = 0; index < count; index++) items[start + index] = moved[index];
}
