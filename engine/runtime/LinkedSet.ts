export interface LinkedNode<Item> {
  readonly item: Item;
  previous: LinkedNode<Item> | null;
  next: LinkedNode<Item> | null;
}

/** A set in insertion order. A loop over it follows `next` from `first`, and allocates no iterator. */
export class LinkedSet<Item> {
  first: LinkedNode<Item> | null = null;
  private last: LinkedNode<Item> | null = null;
  private readonly nodesByItem = new Map<Item, LinkedNode<Item>>();

  add(item: Item): void {
    if (this.nodesByItem.has(item)) return;
    const node: LinkedNode<Item> = { item, previous: this.last, next: null };
    if (this.last) this.last.next = node;
    else this.first = node;
    this.last = node;
    this.nodesByItem.set(item, node);
  }

  delete(item: Item): void {
    const node = this.nodesByItem.get(item);
    if (!node) return;
    const { previous, next } = node;
    if (previous) previous.next = next;
    else this.first = next;
    if (next) next.previous = previous;
    else this.last = previous;
    this.nodesByItem.delete(item);
  }
}
