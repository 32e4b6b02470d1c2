export interface KeyEquality<Key> {
  getHash(key: Key): number;
  areEqual(first: Key, second: Key): boolean;
}

/**
 * The storage of every hash map and hash set. An entry has a slot, which indexes `keys` and
 * `values`. Slots are in insertion order, except that the most recently freed one is used first.
 */
export class HashTable<Key, Value> {
  /** `undefined` marks a free slot. */
  readonly keys: (Key | undefined)[] = [];
  readonly values: (Value | undefined)[] = [];
  /** Changes whenever an entry is added, so that an iterator can detect it. */
  version = 0;
  count = 0;
  /** By key, or with an `equality` the first slot of the chain by hash. */
  private readonly slots = new Map<Key | number, number>();
  private readonly nextInChain: number[] = [];
  private readonly freeSlots: number[] = [];

  /** Without an `equality`, primitives compare by value and objects by identity. */
  constructor(private readonly equality: KeyEquality<Key> | null) {}

  /** Returns -1 if `key` is absent. */
  findSlot(key: Key): number {
    const { equality } = this;
    if (equality === null) return this.slots.get(key) ?? -1;
    let slot = this.slots.get(equality.getHash(key)) ?? -1;
    while (slot >= 0 && !equality.areEqual(this.keys[slot] as Key, key))
      slot = this.nextInChain[slot];
    return slot;
  }

  /** `key` must be absent. Returns its slot. */
  addEntry(key: Key, value: Value): number {
    const lookupKey = this.equality === null ? key : this.equality.getHash(key);
    const slot = this.freeSlots.pop() ?? this.keys.length;
    if (this.equality !== null) this.nextInChain[slot] = this.slots.get(lookupKey) ?? -1;
    this.slots.set(lookupKey, slot);
    this.keys[slot] = key;
    this.values[slot] = value;
    this.count++;
    this.version++;
    return slot;
  }

  removeSlot(slot: number): void {
    const key = this.keys[slot] as Key;
    if (this.equality === null) this.slots.delete(key);
    else this.unlinkSlot(slot, this.equality.getHash(key));
    this.keys[slot] = undefined;
    this.values[slot] = undefined;
    this.freeSlots.push(slot);
    this.count--;
  }

  /** Returns the first used slot after `slot`, or -1. Start with -1. */
  findNextSlot(slot: number): number {
    for (let next = slot + 1; next < this.keys.length; next++) {
      if (this.keys[next] !== undefined) return next;
    }
    return -1;
  }

  clear(): void {
    this.slots.clear();
    this.keys.length = this.values.length = this.freeSlots.length = this.count = 0;
  }

  private unlinkSlot(slot: number, hash: number): void {
    const next = this.nextInChain[slot];
    let previous = this.slots.get(hash) ?? -1;
    if (previous === slot) {
      if (next < 0) this.slots.delete(hash);
      else this.slots.set(hash, next);
      return;
    }
    while (previous >= 0 && this.nextInChain[previous] !== slot)
      previous = this.nextInChain[previous];
    if (previous >= 0) this.nextInChain[previous] = next;
  }
}

/** Pass null for both functions to compare keys natively. */
export function createHashTable<Key, Value>(
  getHash: KeyEquality<Key>['getHash'] | null,
  areEqual: KeyEquality<Key>['areEqual'] | null,
): HashTable<Key, Value> {
  return new HashTable(getHash && areEqual && { getHash, areEqual });
}
