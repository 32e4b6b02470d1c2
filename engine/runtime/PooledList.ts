/** A list that owns its items, and hands a removed one out again in place of a new one. */
export class PooledList<Item> {
  length = 0;
  /** Those from `length` on await reuse. */
  private readonly items: Item[] = [];

  constructor(private readonly createItem: () => Item) {}

  /** `index` must be less than `length`. */
  get(index: number): Item {
    return this.items[index];
  }

  getLast(): Item | undefined {
    return this.length > 0 ? this.items[this.length - 1] : undefined;
  }

  /** Adds an item at the end and returns it. It may hold the values of an earlier use. */
  append(): Item {
    if (this.length === this.items.length) this.items.push(this.createItem());
    return this.items[this.length++];
  }

  /** Filters the list in place and in order. */
  retain(isRetained: (item: Item) => boolean): void {
    const { items } = this;
    let retainedCount = 0;
    for (let index = 0; index < this.length; index += 1) {
      const item = items[index];
      if (!isRetained(item)) continue;
      items[index] = items[retainedCount];
      items[retainedCount++] = item;
    }
    this.length = retainedCount;
  }

  removeLast(): void {
    this.length -= 1;
  }

  clear(): void {
    this.length = 0;
  }
}
