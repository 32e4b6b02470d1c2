interface OrderedEntity {
  index: number;
  layer: number;
  sortKey: number;
}

/** The slots of a world in painting order: by layer, then by sort key, then in tree order. */
export class DrawOrder {
  slots = new Int32Array(0);
  count = 0;
  private entities: readonly OrderedEntity[] = [];

  private readonly compareTreeIndices = (firstIndex: number, secondIndex: number): number => {
    const first = this.entities[firstIndex];
    const second = this.entities[secondIndex];
    if (first.layer !== second.layer) return first.layer - second.layer;
    if (first.sortKey !== second.sortKey) return first.sortKey < second.sortKey ? -1 : 1;
    return firstIndex - secondIndex;
  };

  update(entitiesInTreeOrder: readonly OrderedEntity[]): void {
    const count = entitiesInTreeOrder.length;
    if (this.slots.length < count) this.slots = new Int32Array(2 * count);
    const { slots } = this;
    this.entities = entitiesInTreeOrder;
    this.count = count;
    let isSorted = true;
    for (let index = 0; index < count && isSorted; index += 1) {
      slots[index] = entitiesInTreeOrder[index].index;
      isSorted = index === 0 || this.compareTreeIndices(index - 1, index) < 0;
    }
    if (isSorted) return;
    // The array holds tree indices until they are in order.
    for (let index = 0; index < count; index += 1) slots[index] = index;
    slots.subarray(0, count).sort(this.compareTreeIndices);
    for (let index = 0; index < count; index += 1)
      slots[index] = entitiesInTreeOrder[slots[index]].index;
  }
}
