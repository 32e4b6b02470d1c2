/** The storage of every sorted map and sorted set: parallel arrays in key order. */
export class SortedTable<Key, Value> {
  readonly keys: Key[] = [];
  readonly values: Value[] = [];
  /** Changes whenever an entry is added or removed, so that an iterator can detect it. */
  version = 0;

  constructor(private readonly compare: (first: Key, second: Key) => number) {}

  /** Returns the index of `key`, or the bitwise complement of the index at which it belongs. */
  findIndex(key: Key): number {
    let low = 0;
    let high = this.keys.length - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      const order = this.compare(this.keys[middle], key);
      if (order === 0) return middle;
      if (order < 0) low = middle + 1;
      else high = middle - 1;
    }
    return ~low;
  }

  insertAt(index: number, key: Key, value: Value): void {
    this.keys.splice(index, 0, key);
    this.values.splice(index, 0, value);
    this.version++;
  }

  removeAt(index: number): void {
    this.keys.splice(index, 1);
    this.values.splice(index, 1);
    this.version++;
  }

  clear(): void {
    this.keys.length = this.values.length = 0;
    this.version++;
  }
}

export function createSortedTable<Key, Value>(
  compare: (first: Key, second: Key) => number,
): SortedTable<Key, Value> {
  return new SortedTable(compare);
}
