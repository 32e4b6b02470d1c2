import type { ChunkTable, TileChunks } from './chunkTables';
import { getChunkRegions, parseGridKey } from './chunkTables';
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
const regionExtents = new WeakMap<ChunkTable, TileExtent>();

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

function includeExtent(extent: TileExtent, other: TileExtent, column = 0, row = 0): void {
  if (other.minColumn > other.maxColumn) return;
  includeCell(extent, column + other.minColumn, row + other.minRow);
  includeCell(extent, column + other.maxColumn, row + other.maxRow);
}

/** Lists the chunks or regions on the edge of the rectangle around all of them. Only they can hold an outermost cell. */
function listOutermostKeys(keys: readonly string[]): string[] {
  const points = keys.map(parseGridKey);
  const outer = createEmptyExtent();
  for (const { x, y } of points) includeCell(outer, x, y);
  return keys.filter((_, index) => {
    const { x, y } = points[index];
    return (
      x === outer.minColumn || x === outer.maxColumn || y === outer.minRow || y === outer.maxRow
    );
  });
}

function computeRegionExtent(chunks: ChunkTable): TileExtent {
  const extent = createEmptyExtent();
  for (const key of listOutermostKeys(Object.keys(chunks))) {
    const { column, row } = getChunkOrigin(key);
    includeExtent(extent, getChunkExtent(chunks[key]), column, row);
  }
  return extent;
}

function getRegionExtent(chunks: ChunkTable): TileExtent {
  const extent = regionExtents.get(chunks) ?? computeRegionExtent(chunks);
  regionExtents.set(chunks, extent);
  return extent;
}

/** Returns null if no cell has a tile. */
export function findTileExtent(chunks: TileChunks): TileExtent | null {
  const regions = getChunkRegions(chunks);
  const extent = createEmptyExtent();
  for (const key of listOutermostKeys(Object.keys(regions)))
    includeExtent(extent, getRegionExtent(regions[key]));
  return extent.minColumn <= extent.maxColumn ? extent : null;
}
