import { growArray } from '../../runtime/arrays';

interface OrderedEntity {
  index: number;
  layer: number;
  sortKey: number;
}

/** For each slot: its layer, its sort key and its rank in tree order. */
const KEY_LENGTH = 3;
const REMOVED_RANK = -1;

/**
 * The slots of a world in painting order: by layer, then by sort key, then in tree order. It keeps
 * the order of the previous frame, which a merge sort repairs in time proportional to the disorder.
 */
export class DrawOrder {
  /** Only the first `count` are current, and only after `sort`. */
  slots = new Int32Array(0);
  count = 0;
  private mergedSlots = new Int32Array(0);
  private keys = new Float64Array(0);
  private nextRank = 0;
  private isSorted = true;
  private hasRemovals = false;

  reset(entitiesInTreeOrder: readonly OrderedEntity[]): void {
    this.count = 0;
    for (let index = 0; index < entitiesInTreeOrder.length; index += 1)
      this.append(entitiesInTreeOrder[index]);
  }

  /** `entity` must come after all the others in tree order. */
  append(entity: OrderedEntity): void {
    // The slot may be that of a removed entity.
    this.dropRemovedSlots();
    const offset = entity.index * KEY_LENGTH;
    if (this.keys.length <= offset) this.keys = growArray(this.keys, 2 * offset + KEY_LENGTH);
    if (this.slots.length === this.count) {
      this.slots = growArray(this.slots, 2 * this.count + 1);
      this.mergedSlots = new Int32Array(this.slots.length);
    }
    const { keys, slots } = this;
    this.writeKeys(entity);
    keys[offset + 2] = this.nextRank++;
    this.isSorted &&= this.count === 0 || this.isBefore(slots[this.count - 1], entity.index);
    slots[this.count++] = entity.index;
  }

  /** Reads the entity's layer and sort key again. */
  updateKeys(entity: OrderedEntity): void {
    this.writeKeys(entity);
    this.isSorted = false;
  }

  remove(slot: number): void {
    this.keys[slot * KEY_LENGTH + 2] = REMOVED_RANK;
    this.hasRemovals = true;
  }

  sort(): void {
    this.dropRemovedSlots();
    while (!this.isSorted) this.isSorted = this.mergeRunPairs() <= 1;
  }

  private writeKeys({ index, layer, sortKey }: OrderedEntity): void {
    // `sort` would never end with a NaN, which is neither before nor after anything.
    this.keys[index * KEY_LENGTH] = layer || 0;
    this.keys[index * KEY_LENGTH + 1] = sortKey || 0;
  }

  private dropRemovedSlots(): void {
    if (!this.hasRemovals) return;
    const { slots, keys, count } = this;
    let retainedCount = 0;
    for (let index = 0; index < count; index += 1) {
      if (keys[slots[index] * KEY_LENGTH + 2] !== REMOVED_RANK)
        slots[retainedCount++] = slots[index];
    }
    this.count = retainedCount;
    this.hasRemovals = false;
  }

  /** Merges each ordered run of slots with the next one, and returns how many runs that leaves. */
  private mergeRunPairs(): number {
    const { slots, mergedSlots, count } = this;
    let runCount = 0;
    for (let target = 0; target < count; runCount += 1) {
      const middle = this.findRunEnd(target);
      const end = this.findRunEnd(middle);
      for (let first = target, second = middle; target < end; target += 1) {
        const takesFirst =
          second === end || (first < middle && this.isBefore(slots[first], slots[second]));
        mergedSlots[target] = slots[takesFirst ? first++ : second++];
      }
    }
    this.slots = mergedSlots;
    this.mergedSlots = slots;
    return runCount;
  }

  private findRunEnd(start: number): number {
    const { slots, count } = this;
    let end = Math.min(start + 1, count);
    while (end < count && this.isBefore(slots[end - 1], slots[end])) end += 1;
    return end;
  }

  private isBefore(firstSlot: number, secondSlot: number): boolean {
    const { keys } = this;
    for (let key = 0; key < KEY_LENGTH; key += 1) {
      const first = keys[firstSlot * KEY_LENGTH + key];
      const second = keys[secondSlot * KEY_LENGTH + key];
      if (first !== second) return first < second;
    }
    return false;
  }
}
