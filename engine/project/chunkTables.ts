import isDeepEqual from 'fast-deep-equal';

/** Encoded chunks by `"chunkX,chunkY"`, as a file holds them. An empty chunk is absent. */
export type ChunkTable = Record<string, string>;
/** The chunks of each square region of a map, by `"regionX,regionY"`. An empty region is absent. */
export type ChunkRegions = Record<string, ChunkTable>;

/**
 * The cells of a tile map. A large table is grouped into regions by its first edit, so that later
 * edits copy one region and share the others. `flattenChunks` gives the form that a file holds.
 */
export type TileChunks = ChunkTable | { regions: ChunkRegions };

/** Chunks along each side of a region. */
export const REGION_SIZE = 8;
const MAX_UNGROUPED_CHUNK_COUNT = REGION_SIZE ** 2;

const regionsByTable = new WeakMap<ChunkTable, ChunkRegions>();

/** Returns the two numbers of a chunk's or a region's key. */
export function parseGridKey(key: string): { x: number; y: number } {
  const commaIndex = key.indexOf(',');
  return { x: Number(key.slice(0, commaIndex)), y: Number(key.slice(commaIndex + 1)) };
}

function getRegionKey(chunkKey: string): string {
  const { x, y } = parseGridKey(chunkKey);
  return `${Math.floor(x / REGION_SIZE)},${Math.floor(y / REGION_SIZE)}`;
}

function isGrouped(chunks: TileChunks): chunks is { regions: ChunkRegions } {
  return typeof chunks.regions === 'object';
}

function isEmpty(table: object): boolean {
  return Object.keys(table).length === 0;
}

function groupChunks(table: ChunkTable): ChunkRegions {
  const regions: ChunkRegions = {};
  for (const key in table) (regions[getRegionKey(key)] ??= {})[key] = table[key];
  return regions;
}

/** A region of a large map keeps its identity until one of its chunks changes. */
export function getChunkRegions(chunks: TileChunks): ChunkRegions {
  if (isGrouped(chunks)) return chunks.regions;
  const regions = regionsByTable.get(chunks) ?? groupChunks(chunks);
  regionsByTable.set(chunks, regions);
  return regions;
}

export function flattenChunks(chunks: TileChunks): ChunkTable {
  return isGrouped(chunks) ? Object.assign({}, ...Object.values(chunks.regions)) : chunks;
}

export function findChunk(chunks: TileChunks, key: string): string | undefined {
  return isGrouped(chunks) ? chunks.regions[getRegionKey(key)]?.[key] : chunks[key];
}

/** Compares the cells, so a table equals its grouped form. */
export function areChunksEqual(first: TileChunks, second: TileChunks): boolean {
  return isDeepEqual(getChunkRegions(first), getChunkRegions(second));
}

/** Whether the map is small enough to be kept as one table. */
export function isSmallTable(chunks: TileChunks): chunks is ChunkTable {
  return !isGrouped(chunks) && Object.keys(chunks).length <= MAX_UNGROUPED_CHUNK_COUNT;
}

function updateTable(table: ChunkTable | undefined, updates: ChunkTable): ChunkTable {
  const result = { ...table, ...updates };
  for (const key in updates) if (updates[key] === '') delete result[key];
  return result;
}

/** Returns `chunks` with `updates` written, in which an empty string removes a chunk. */
export function setChunks(chunks: TileChunks, updates: ChunkTable): TileChunks {
  if (isEmpty(updates)) return chunks;
  if (isSmallTable(chunks)) return updateTable(chunks, updates);
  const regions = { ...getChunkRegions(chunks) };
  for (const [regionKey, regionUpdates] of Object.entries(groupChunks(updates))) {
    regions[regionKey] = updateTable(regions[regionKey], regionUpdates);
    if (isEmpty(regions[regionKey])) delete regions[regionKey];
  }
  return isEmpty(regions) ? {} : { regions };
}

/** Returns the chunks of `chunks` that `base` lacks or has with other tiles. */
export function diffChunks(base: TileChunks, chunks: TileChunks): ChunkTable {
  const baseRegions = getChunkRegions(base);
  const changedChunks: ChunkTable = {};
  for (const [regionKey, table] of Object.entries(getChunkRegions(chunks))) {
    const baseTable: ChunkTable | undefined = baseRegions[regionKey];
    if (table === baseTable) continue;
    for (const key in table) if (table[key] !== baseTable?.[key]) changedChunks[key] = table[key];
  }
  return changedChunks;
}
