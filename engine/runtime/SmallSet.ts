import { ReusableList } from './ReusableList';

/** A set of a few items, in insertion order. A `Set` allocates a new table after every few deletions. */
export class SmallSet<Item> extends ReusableList<Item> {
  has(item: Item): boolean {
    return this.findIndex(item) >= 0;
  }

  add(item: Item): void {
    if (!this.has(item)) this.push(item);
  }

  delete(item: Item): void {
    const index = this.findIndex(item);
    if (index >= 0) this.removeRange(index, index + 1);
  }

  /** Adds `item` if `isMember`, and otherwise deletes it. */
  setMembership(item: Item, isMember: boolean): void {
    if (isMember) this.add(item);
    else this.delete(item);
  }

  private findIndex(item: Item): number {
    for (let index = 0; index < this.length; index += 1) if (this.get(index) === item) return index;
    return -1;
  }
}
