/** Filters `items` in place and in order. */
export function retainItems<Item>(items: Item[], isRetained: (item: Item) => boolean): void {
  let retainedCount = 0;
  for (let index = 0; index < items.length; index += 1) {
    if (isRetained(items[index])) items[retainedCount++] = items[index];
  }
  items.length = retainedCount;
}

export function removeItem<Item>(items: Item[], item: Item): void {
  const index = items.indexOf(item);
  if (index >= 0) items.copyWithin(index, index + 1).pop();
}

/** Returns a longer typed array that starts with the content of `source`. */
export function growArray<Values extends Float32Array | Float64Array | Int32Array>(
  source: Values,
  length: number,
): Values {
  const grown = new (source.constructor as new (length: number) => Values)(length);
  grown.set(source);
  return grown;
}
