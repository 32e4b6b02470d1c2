/** A search touches at most nine cells for each of the 2,500 that it visits. */
const SLOT_BIT_COUNT = 15;
const SLOT_COUNT = 2 ** SLOT_BIT_COUNT;
/** Large odd numbers, which spread neighbouring cells over the table. */
const COLUMN_MULTIPLIER = 0x9e3779b1 | 0;
const ROW_MULTIPLIER = 0x85ebca6b | 0;

/** Flags by grid cell, in a hash table of fixed size. A `Map` would allocate as each search fills it. */
export class CellTable {
  private readonly columns = new Int32Array(SLOT_COUNT);
  private readonly rows = new Int32Array(SLOT_COUNT);
  /** 0 in a free slot. */
  private readonly flags = new Uint8Array(SLOT_COUNT);

  /** Returns 0 for a cell that has none. */
  getFlags(column: number, row: number): number {
    return this.flags[this.findSlot(column, row)];
  }

  /** `flags` is from 1 to 255. Fewer than 32,768 cells may have flags. */
  addFlags(column: number, row: number, flags: number): void {
    const slot = this.findSlot(column, row);
    this.columns[slot] = column;
    this.rows[slot] = row;
    this.flags[slot] |= flags;
  }

  clear(): void {
    this.flags.fill(0);
  }

  private findSlot(column: number, row: number): number {
    const { columns, rows, flags } = this;
    const hash = Math.imul(column, COLUMN_MULTIPLIER) + Math.imul(row, ROW_MULTIPLIER);
    let slot = hash >>> (32 - SLOT_BIT_COUNT);
    while (flags[slot] !== 0 && (columns[slot] !== (column | 0) || rows[slot] !== (row | 0)))
      slot = (slot + 1) % SLOT_COUNT;
    return slot;
  }
}
