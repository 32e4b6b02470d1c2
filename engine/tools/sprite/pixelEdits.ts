import type { Vector2 } from '../../project/primitives';
import { TRANSPARENT_PIXEL } from './spriteDocument';

// A cell is a pixel's column `x` and row `y`. It may lie outside the frame.

export function containsCell(size: number, { x, y }: Vector2): boolean {
  return x >= 0 && y >= 0 && x < size && y < size;
}

/** Returns a transparent pixel outside the frame. */
export function getPixel(frame: string, size: number, cell: Vector2): string {
  return containsCell(size, cell) ? frame[cell.y * size + cell.x] : TRANSPARENT_PIXEL;
}

export function paintCells(
  frame: string,
  size: number,
  cells: readonly Vector2[],
  pixel: string,
): string {
  const pixels = frame.split('');
  for (const cell of cells) if (containsCell(size, cell)) pixels[cell.y * size + cell.x] = pixel;
  return pixels.join('');
}

/** Lists the cells of a line that is one pixel thick, with both ends. */
export function listLineCells(start: Vector2, end: Vector2): Vector2[] {
  const stepCount = Math.max(Math.abs(end.x - start.x), Math.abs(end.y - start.y));
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const fraction = step / (stepCount || 1);
    return {
      x: Math.round(start.x + (end.x - start.x) * fraction),
      y: Math.round(start.y + (end.y - start.y) * fraction),
    };
  });
}

/** Lists the cells that have the pixel of `start` and reach it by their sides. */
export function listConnectedCells(frame: string, size: number, start: Vector2): Vector2[] {
  const pixel = getPixel(frame, size, start);
  const isVisited = new Uint8Array(size * size);
  const cells: Vector2[] = [];
  const pendingCells = [start];
  for (const cell of pendingCells) {
    const { x, y } = cell;
    if (!containsCell(size, cell) || isVisited[y * size + x] || frame[y * size + x] !== pixel)
      continue;
    isVisited[y * size + x] = 1;
    cells.push(cell);
    pendingCells.push({ x: x - 1, y }, { x: x + 1, y }, { x, y: y - 1 }, { x, y: y + 1 });
  }
  return cells;
}

/** Returns a frame of `newSize` in which each cell has the pixel of `frame` at `getSourceCell`. */
export function remapFrame(
  frame: string,
  size: number,
  newSize: number,
  getSourceCell: (cell: Vector2) => Vector2,
): string {
  return Array.from({ length: newSize * newSize }, (_, index) =>
    getPixel(frame, size, getSourceCell({ x: index % newSize, y: Math.floor(index / newSize) })),
  ).join('');
}
