import type { TileChunks } from './tileChunks';
import { CHUNK_SIZE, decodeChunk, EMPTY_TILE, getChunkOrigin } from './tileChunks';

/** The smallest range that holds a set of cells. All limits are inclusive. */
export interface TileExtent {
  minColumn: number;
  minRow: number;
  maxColumn: number;
  maxRow: number;
}

const MAX_CACHED_CHUNK_COUNT = 2048;

/** By encoded chunk. A brush stroke changes one chunk at a time, so the others are not decoded again. */
const chunkExtents = new Map<string, TileExtent>();

function createEmptyExtent(): TileExtent {
  return { minColumn: Infinity, minRow: Infinity, maxColumn: -Infinity, maxRow: -Infinity };
}

function includeCell(extent: TileExtent, column: number, row: number): void {
  if (column < extent.minColumn) extent.minColumn = column;
  if (column > extent.maxColumn) extent.maxColumn = column;
  if (row < extent.minRow) extent.minRow = row;
  if (row > extent.maxRow) extent.maxRow = row;
}

/** The result is relative to the chunk's origin. */
function getChunkExtent(encodedChunk: string): TileExtent {
  const cachedExtent = chunkExtents.get(encodedChunk);
  if (cachedExtent) return cachedExtent;
  const extent = createEmptyExtent();
  decodeChunk(encodedChunk).forEach((tile, index) => {
    if (tile !== EMPTY_TILE)
      includeCell(extent, index % CHUNK_SIZE, Math.floor(index / CHUNK_SIZE));
  });
  if (chunkExtents.size === MAX_CACHED_CHUNK_COUNT) chunkExtents.clear();
  chunkExtents.set(encodedChunk, extent);
  return extent;
}

/** Returns null if no cell has a tile. */
export function findTileExtent(chunks: TileChunks): TileExtent | null {
  const keys = Object.keys(chunks);
  const origins = keys.map(getChunkOrigin);
  const outer = createEmptyExtent();
  for (const { column, row } of origins) includeCell(outer, column, row);
  const extent = createEmptyExtent();
  origins.forEach(({ column, row }, index) => {
    // Only the outermost chunks can hold an outermost cell.
    const isOutermost =
      column === outer.minColumn ||
      column === outer.maxColumn ||
      row === outer.minRow ||
      row === outer.maxRow;
    if (!isOutermost) return;
    const { minColumn, minRow, maxColumn, maxRow } = getChunkExtent(chunks[keys[index]]);
    if (minColumn > maxColumn) return;
    includeCell(extent, column + minColumn, row + minRow);
    includeCell(extent, column + maxColumn, row + maxRow);
  });
  return extent.minColumn <= extent.maxColumn ? extent : null;
}
