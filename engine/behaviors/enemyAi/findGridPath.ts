import { PooledList } from '../../runtime/PooledList';
import { ReusableList } from '../../runtime/ReusableList';
import { CellTable } from './CellTable';

export interface GridCell {
  column: number;
  row: number;
}

export class PathNode implements GridCell {
  column = 0;
  row = 0;
  cost = NaN;
  remainingEstimate = NaN;
  /** The cell before this one, or null at the start. */
  parent: PathNode | null = null;
}

type CellTest = (column: number, row: number) => boolean;

/** Bounds the time of one search, and the size of `CellTable`. */
const MAX_VISITED_CELL_COUNT = 2500;
const COLUMN_OFFSETS = [1, -1, 0, 0, 1, 1, -1, -1];
const ROW_OFFSETS = [0, 0, 1, -1, 1, -1, 1, -1];

// The flags of a cell.
const VISITED = 1;
const FREE = 2;
const BLOCKED = 4;

// Searches do not nest, so they share their storage.
const nodes = new PooledList(() => new PathNode());
/** Sorted with the most promising node last. */
const frontier = new ReusableList<PathNode>();
let sharedCells: CellTable | undefined;

function addNode(
  column: number,
  row: number,
  cost: number,
  parent: PathNode | null,
  goal: GridCell,
): PathNode {
  const node = nodes.append();
  node.column = column;
  node.row = row;
  node.cost = cost;
  node.remainingEstimate = Math.hypot(goal.column - column, goal.row - row);
  node.parent = parent;
  let low = 0;
  let high = frontier.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const other = frontier.get(middle);
    if (other.cost + other.remainingEstimate >= node.cost + node.remainingEstimate)
      low = middle + 1;
    else high = middle;
  }
  frontier.insert(low, node);
  return node;
}

/** Calls `isBlocked` at most once for each cell of a search. */
function isCellBlocked(
  cells: CellTable,
  column: number,
  row: number,
  isBlocked: CellTest,
): boolean {
  if ((cells.getFlags(column, row) & (FREE | BLOCKED)) === 0)
    cells.addFlags(column, row, isBlocked(column, row) ? BLOCKED : FREE);
  return (cells.getFlags(column, row) & BLOCKED) !== 0;
}

function addNeighbors(cells: CellTable, node: PathNode, goal: GridCell, isBlocked: CellTest): void {
  for (let index = 0; index < COLUMN_OFFSETS.length; index += 1) {
    const column = node.column + COLUMN_OFFSETS[index];
    const row = node.row + ROW_OFFSETS[index];
    const isGoal = column === goal.column && row === goal.row;
    const isDiagonal = COLUMN_OFFSETS[index] !== 0 && ROW_OFFSETS[index] !== 0;
    if (cells.getFlags(column, row) & VISITED) continue;
    if (!isGoal && isCellBlocked(cells, column, row, isBlocked)) continue;
    const cutsCorner =
      isDiagonal &&
      (isCellBlocked(cells, column, node.row, isBlocked) ||
        isCellBlocked(cells, node.column, row, isBlocked));
    if (!cutsCorner) addNode(column, row, node.cost + (isDiagonal ? Math.SQRT2 : 1), node, goal);
  }
}

/**
 * A* over an unbounded grid, with diagonal steps that cut no corner. Returns the last node of the
 * path, which the next search reuses. If `goal` cannot be reached, that is the nearest cell found.
 */
export function findGridPath(start: GridCell, goal: GridCell, isBlocked: CellTest): PathNode {
  const cells = (sharedCells ??= new CellTable());
  cells.clear();
  nodes.clear();
  frontier.truncate(0);
  let nearest = addNode(start.column, start.row, 0, null, goal);
  let visitedCount = 0;
  for (
    let node = frontier.pop();
    node && nearest.remainingEstimate > 0 && visitedCount < MAX_VISITED_CELL_COUNT;
    node = frontier.pop()
  ) {
    if (cells.getFlags(node.column, node.row) & VISITED) continue;
    cells.addFlags(node.column, node.row, VISITED);
    visitedCount += 1;
    if (node.remainingEstimate < nearest.remainingEstimate) nearest = node;
    addNeighbors(cells, node, goal, isBlocked);
  }
  return nearest;
}
