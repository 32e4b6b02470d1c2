import type { BlockRow, StatementRow } from './blockRows';
import { isRowInGroup } from './blockRows';
import { isElseBranch } from './blockTree';
import type { BlockPosition } from './edits/blockEdits';

export interface DropGap {
  position: BlockPosition;
  /** The row below the gap. It equals the row count for the gap after the last event. */
  rowIndex: number;
  depth: number;
}

/** Lists where a block can go, from top to bottom: an event between events, and a statement in any list outside itself. */
export function listDropGaps(rows: readonly BlockRow[], dragged: StatementRow): DropGap[] {
  const source = dragged.position;
  const isEvent = 'ownerId' in source;
  const gaps = rows.flatMap((row, rowIndex) => {
    const isRepeated = row.kind === 'end' && rows[rowIndex - 1].kind === 'add';
    const isInsideDragged = row.key !== dragged.key && isRowInGroup(row, dragged);
    const splitsBranches =
      row.kind === 'block' && isElseBranch(row.block) && !isElseBranch(dragged.block);
    const isOffered =
      'ownerId' in row.position === isEvent && !isRepeated && !isInsideDragged && !splitsBranches;
    return isOffered ? [{ position: row.position, rowIndex, depth: row.ancestors.length }] : [];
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
