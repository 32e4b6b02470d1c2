import type { BlockRow, StatementRow } from './blockRows';
import type { BlockPosition } from './edits/blockEdits';

export interface DropGap {
  position: BlockPosition;
  /** The row below the gap. It equals the row count for the gap after the last event. */
  rowIndex: number;
  depth: number;
}

/** Lists where a block can go, from top to bottom: an event between events, and a statement in any list outside itself. */
export function listDropGaps(
  rows: readonly BlockRow[],
  { key, position: source }: StatementRow,
): DropGap[] {
  const isEvent = 'ownerId' in source;
  const gaps = rows.flatMap(({ kind, position, ancestors }, rowIndex) => {
    const isRepeated = kind === 'end' && rows[rowIndex - 1].kind === 'add';
    const isInsideBlock = ancestors.some(({ id }) => id === key);
    return 'ownerId' in position === isEvent && !isRepeated && !isInsideBlock
      ? [{ position, rowIndex, depth: ancestors.length }]
      : [];
  });
  return isEvent
    ? [...gaps, { position: { ...source, index: gaps.length }, rowIndex: rows.length, depth: 0 }]
    : gaps;
}

/** Returns the next gap above or below a block, so that repeated steps also enter and leave containers. */
export function findAdjacentGap(
  rows: readonly BlockRow[],
  row: StatementRow,
  direction: 'up' | 'down',
): DropGap | undefined {
  const gaps = listDropGaps(rows, row);
  const ownIndex = gaps.findIndex(({ position }) => position === row.position);
  // The gap directly below the block is its own position too.
  return gaps[direction === 'up' ? ownIndex - 1 : ownIndex + 2];
}
