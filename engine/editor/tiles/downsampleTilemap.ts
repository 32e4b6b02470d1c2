import type { ElementProps } from '../../catalog/elements/elementKinds';
import type { ChunkTable } from '../../project/chunkTables';
import { getChunkRegions } from '../../project/chunkTables';
import type { TileCell } from '../../project/tileChunks';
import {
  CHUNK_SIZE,
  decodeChunk,
  EMPTY_TILE,
  getChunkOrigin,
  setTiles,
} from '../../project/tileChunks';
import { findTileExtent } from '../../project/tileExtent';
import type { Steps } from '../../tasks/steps';

/** The longer side of the map is reduced to this many cells, or one more if it is not aligned. */
const MAX_SIDE_CELL_COUNT = 64;

/** An edit replaces only the regions that it changes, so the others are not decoded again. */
const samplesByRegion = new WeakMap<ChunkTable, { stride: number; cells: TileCell[] }>();

/** Lists one tile for each non-empty square of `stride` by `stride` cells. Takes one step for each chunk. */
function* sampleRegion(region: ChunkTable, stride: number): Steps<TileCell[]> {
  const cached = samplesByRegion.get(region);
  if (cached?.stride === stride) return cached.cells;
  const cellsByIndex = new Map<number, TileCell>();
  for (const [chunkKey, encodedChunk] of Object.entries(region)) {
    const origin = getChunkOrigin(chunkKey);
    decodeChunk(encodedChunk).forEach((tile, index) => {
      if (tile === EMPTY_TILE) return;
      const column = Math.floor((origin.column + (index % CHUNK_SIZE)) / stride);
      const row = Math.floor((origin.row + Math.floor(index / CHUNK_SIZE)) / stride);
      const cellIndex = row * (MAX_SIDE_CELL_COUNT + 1) + column;
      if (!cellsByIndex.has(cellIndex)) cellsByIndex.set(cellIndex, { column, row, tile });
    });
    yield;
  }
  const cells = [...cellsByIndex.values()];
  samplesByRegion.set(region, { stride, cells });
  return cells;
}

/** Returns a map that covers the same area with fewer and larger cells. */
export function* downsampleTilemap(props: ElementProps<'tilemap'>): Steps<ElementProps<'tilemap'>> {
  const extent = findTileExtent(props.chunks);
  if (!extent) return props;
  const sideCellCount =
    Math.max(extent.maxColumn - extent.minColumn, extent.maxRow - extent.minRow) + 1;
  // A power of two rarely changes while the map grows, which keeps the cached samples valid.
  const stride = 2 ** Math.max(0, Math.ceil(Math.log2(sideCellCount / MAX_SIDE_CELL_COUNT)));
  let chunks: typeof props.chunks = {};
  for (const region of Object.values(getChunkRegions(props.chunks))) {
    chunks = setTiles(chunks, yield* sampleRegion(region, stride));
    yield;
  }
  const cellSize = { x: props.cellSize.x * stride, y: props.cellSize.y * stride };
  return { ...props, chunks, cellSize };
}
