/**
 * A list that is filled and emptied again and again. V8 frees the storage of an array whose
 * `length` shrinks, so refilling a plain array allocates, and refilling this list does not.
 */
export class ReusableList<Item> {
  length = 0;
  private readonly items: (Item | undefined)[] = [];

  /** `index` must be less than `length`. */
  get(index: number): Item {
    return this.items[index]!;
  }

  /** Returns undefined if no item has `index`. */
  getOptional(index: number): Item | undefined {
    return index >= 0 && index < this.length ? this.items[index] : undefined;
  }

  push(item: Item): void {
    this.items[this.length++] = item;
  }

  /** Returns undefined if the list is empty. */
  pop(): Item | undefined {
    if (this.length === 0) return undefined;
    const item = this.get(this.length - 1);
    this.truncate(this.length - 1);
    return item;
  }

  /** Puts `item` before the one at `index`. */
  insert(index: number, item: Item): void {
    const { items } = this;
    for (let target = this.length++; target > index; target -= 1) items[target] = items[target - 1];
    items[index] = item;
  }

  /** Filters the list in place and in order. */
  retain(isRetained: (item: Item) => boolean): void {
    let retainedCount = 0;
    for (let index = 0; index < this.length; index += 1) {
      if (isRetained(this.get(index))) this.items[retainedCount++] = this.items[index];
    }
    this.truncate(retainedCount);
  }

  /** Removes the items from `start` up to `end`. */
  removeRange(start: number, end: number): void {
    const { items } = this;
    for (let index = end; index < this.length; index += 1)
      items[index - end + start] = items[index];
    this.truncate(this.length - (end - start));
  }

  toArray(): Item[] {
    return this.items.slice(0, this.length) as Item[];
  }

  /** Keeps the first `length` items, and lets the others be collected. */
  truncate(length: number): void {
    while (this.length > length) this.items[--this.length] = undefined;
  }
}
