import type { TileChunks } from '../../project/chunkTables';
import { findChunk } from '../../project/chunkTables';
import { decodeChunk, getChunkKey, getIndexInChunk } from '../../project/tileChunks';

export interface Cell {
  column: number;
  row: number;
}

/** Both corners are included. */
export interface CellRange {
  min: Cell;
  max: Cell;
}

export function createCellRange(cells: readonly Cell[]): CellRange {
  const columns = cells.map(({ column }) => column);
  const rows = cells.map(({ row }) => row);
  return {
    min: { column: Math.min(...columns), row: Math.min(...rows) },
    max: { column: Math.max(...columns), row: Math.max(...rows) },
  };
}

/** Limits `range` to the cells that are at most `radius` columns and rows from `center`. */
export function clampCellRange({ min, max }: CellRange, center: Cell, radius: number): CellRange {
  return {
    min: {
      column: Math.max(min.column, center.column - radius),
      row: Math.max(min.row, center.row - radius),
    },
    max: {
      column: Math.min(max.column, center.column + radius),
      row: Math.min(max.row, center.row + radius),
    },
  };
}

export function listRangeCells({ min, max }: CellRange): Cell[] {
  const cells: Cell[] = [];
  for (let row = min.row; row <= max.row; row += 1) {
    for (let column = min.column; column <= max.column; column += 1) cells.push({ column, row });
  }
  return cells;
}

/** Lists the cells from `start` to `end` without a gap, so that a fast stroke is continuous. */
export function listLineCells(start: Cell, end: Cell): Cell[] {
  const stepCount = Math.max(Math.abs(end.column - start.column), Math.abs(end.row - start.row));
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const fraction = step / Math.max(stepCount, 1);
    return {
      column: Math.round(start.column + (end.column - start.column) * fraction),
      row: Math.round(start.row + (end.row - start.row) * fraction),
    };
  });
}

/** Lists the cells within `limit` that hold the same tile as `start` and connect to it by an edge. */
export function listConnectedCells(
  chunks: TileChunks,
  start: Cell,
  { min, max }: CellRange,
): Cell[] {
  const decodedChunks = new Map<string, Int32Array>();
  function readTile(column: number, row: number): number {
    const key = getChunkKey(column, row);
    const tiles = decodedChunks.get(key) ?? decodeChunk(findChunk(chunks, key));
    decodedChunks.set(key, tiles);
    return tiles[getIndexInChunk(column, row)];
  }
  const startTile = readTile(start.column, start.row);
  const columnCount = max.column - min.column + 1;
  const visitedFlags = new Uint8Array(columnCount * (max.row - min.row + 1));
  const cells: Cell[] = [];
  function visitCell(column: number, row: number): void {
    if (column < min.column || column > max.column || row < min.row || row > max.row) return;
    const index = (row - min.row) * columnCount + column - min.column;
    if (visitedFlags[index]) return;
    visitedFlags[index] = 1;
    if (readTile(column, row) === startTile) cells.push({ column, row });
  }
  visitCell(start.column, start.row);
  for (let index = 0; index < cells.length; index += 1) {
    const { column, row } = cells[index];
    visitCell(column - 1, row);
    visitCell(column + 1, row);
    visitCell(column, row - 1);
    visitCell(column, row + 1);
  }
  return cells;
}
