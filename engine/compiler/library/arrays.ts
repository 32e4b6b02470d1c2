import { throwFault } from './faults';

/** A plain or a typed array. */
export interface ScriptArray<Item = unknown> {
  [index: number]: Item;
  readonly length: number;
  copyWithin(target: number, start: number, end: number): unknown;
}

/** A longer array raises `outOfMemory`, so that one script cannot end the player's process. */
export const MAX_ARRAY_LENGTH = 2 ** 27;

export function checkArrayLength(length: number): number {
  if (length < 0) throwFault('negativeLength', String(length));
  if (length > MAX_ARRAY_LENGTH) throwFault('outOfMemory');
  return length;
}

export function generateArray<Item>(length: number, createItem: () => Item): Item[] {
  const items: Item[] = [];
  for (let index = 0; index < length; index++) items.push(createItem());
  return items;
}

/** The ranges may overlap. The caller has checked them. */
export function copyElements(
  source: ScriptArray,
  sourceIndex: number,
  target: ScriptArray,
  targetIndex: number,
  count: number,
): void {
  if (ArrayBuffer.isView(source) && ArrayBuffer.isView(target)) {
    const part = (source as unknown as Float64Array).subarray(sourceIndex, sourceIndex + count);
    (target as unknown as Float64Array).set(part, targetIndex);
  } else if (source === target && targetIndex > sourceIndex) {
    for (let offset = count - 1; offset >= 0; offset--)
      target[targetIndex + offset] = source[sourceIndex + offset];
  } else {
    for (let offset = 0; offset < count; offset++)
      target[targetIndex + offset] = source[sourceIndex + offset];
  }
}

/** Sorts `count` items from `start`, keeping the order of equal ones. */
export function sortStable<Item>(
  items: ScriptArray<Item>,
  start: number,
  count: number,
  compare: (first: Item, second: Item) => number,
): void {
  if (Array.isArray(items) && count === items.length) return void items.sort(compare);
  const sorted: Item[] = [];
  for (let offset = 0; offset < count; offset++) sorted.push(items[start + offset]);
  sorted.sort(compare);
  for (let offset = 0; offset < count; offset++) items[start + offset] = sorted[offset];
}

/** Sorts `count` items of a typed array from `start`, in ascending order. */
export function sortNumbers(items: Float64Array, start: number, count: number): void {
  items.subarray(start, start + count).sort();
}
