/** Writes one piece of source per item. */
export function writeEach<Item>(
  items: readonly Item[],
  write: (item: Item) => string,
  separator = '\n',
): string {
  return items.map((item) => write(item)).join(separator);
}

/** Lists the integers from `first` to `last`. */
export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_unused, index) => first + index);
}
