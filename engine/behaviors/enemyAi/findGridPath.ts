export interface GridCell {
  column: number;
  row: number;
}

interface SearchNode extends GridCell {
  cost: number;
  remainingEstimate: number;
  parent: SearchNode | null;
}

/** Bounds the time of one search. */
const MAX_VISITED_CELL_COUNT = 2500;
const NEIGHBOR_OFFSETS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
  [1, 1],
  [1, -1],
  [-1, 1],
  [-1, -1],
];

export function getCellKey(column: number, row: number): number {
  return column * 2 ** 20 + row;
}

/** Keeps `frontier` sorted with the most promising node last. */
function insertNode(frontier: SearchNode[], node: SearchNode): void {
  let low = 0;
  let high = frontier.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (
      frontier[middle].cost + frontier[middle].remainingEstimate >=
      node.cost + node.remainingEstimate
    )
      low = middle + 1;
    else high = middle;
  }
  frontier.splice(low, 0, node);
}

/**
 * A* over an unbounded grid, with diagonal steps that cut no corner. Returns the cells after
 * `start`, the last one first. If `goal` cannot be reached, the path leads to the nearest cell found.
 */
export function findGridPath(
  start: GridCell,
  goal: GridCell,
  isBlocked: (column: number, row: number) => boolean,
): GridCell[] {
  const estimateDistance = (column: number, row: number): number =>
    Math.hypot(goal.column - column, goal.row - row);
  let nearest: SearchNode = {
    ...start,
    cost: 0,
    remainingEstimate: estimateDistance(start.column, start.row),
    parent: null,
  };
  const frontier = [nearest];
  const visitedKeys = new Set<number>();
  for (
    let node = frontier.pop();
    node && nearest.remainingEstimate > 0 && visitedKeys.size < MAX_VISITED_CELL_COUNT;
    node = frontier.pop()
  ) {
    if (visitedKeys.has(getCellKey(node.column, node.row))) continue;
    visitedKeys.add(getCellKey(node.column, node.row));
    if (node.remainingEstimate < nearest.remainingEstimate) nearest = node;
    for (const [columnOffset, rowOffset] of NEIGHBOR_OFFSETS) {
      const column = node.column + columnOffset;
      const row = node.row + rowOffset;
      const isGoal = column === goal.column && row === goal.row;
      if (visitedKeys.has(getCellKey(column, row)) || (!isGoal && isBlocked(column, row))) continue;
      if (
        columnOffset !== 0 &&
        rowOffset !== 0 &&
        (isBlocked(column, node.row) || isBlocked(node.column, row))
      )
        continue;
      insertNode(frontier, {
        column,
        row,
        cost: node.cost + Math.hypot(columnOffset, rowOffset),
        remainingEstimate: estimateDistance(column, row),
        parent: node,
      });
    }
  }
  const path: GridCell[] = [];
  for (let node = nearest; node.parent; node = node.parent) path.push(node);
  return path;
}
