import type { ChunkTable, TileChunks } from './chunkTables';
import { findChunk, parseGridKey, setChunks } from './chunkTables';

/** Cells along each side of a chunk. */
export const CHUNK_SIZE = 16;
export const EMPTY_TILE = -1;

export interface TileCell {
  column: number;
  row: number;
  tile: number;
}

export function getChunkKey(column: number, row: number): string {
  return `${Math.floor(column / CHUNK_SIZE)},${Math.floor(row / CHUNK_SIZE)}`;
}

/** Returns the chunk's bottom left cell. */
export function getChunkOrigin(chunkKey: string): { column: number; row: number } {
  const { x, y } = parseGridKey(chunkKey);
  return { column: x * CHUNK_SIZE, row: y * CHUNK_SIZE };
}

export function getIndexInChunk(column: number, row: number): number {
  return (row & (CHUNK_SIZE - 1)) * CHUNK_SIZE + (column & (CHUNK_SIZE - 1));
}

/** A chunk lists its tiles row by row from the bottom left, as runs separated by spaces: `"3*16 -1*239 7"`. */
export function decodeChunk(encodedChunk: string | undefined): Int32Array {
  const tiles = new Int32Array(CHUNK_SIZE * CHUNK_SIZE).fill(EMPTY_TILE);
  let index = 0;
  for (const run of encodedChunk?.split(' ') ?? []) {
    if (run.includes('*')) {
      const [tile, length] = run.split('*').map(Number);
      tiles.fill(tile, index, index + length);
      index += length;
    } else {
      tiles[index] = Number(run);
      index += 1;
    }
  }
  return tiles;
}

export function encodeChunk(tiles: Int32Array): string {
  const runs: string[] = [];
  for (let start = 0, end = 1; start < tiles.length; end += 1) {
    if (tiles[end] === tiles[start]) continue;
    runs.push(end - start === 1 ? `${tiles[start]}` : `${tiles[start]}*${end - start}`);
    start = end;
  }
  return runs.join(' ');
}

export function getTile(chunks: TileChunks, column: number, row: number): number {
  return decodeChunk(findChunk(chunks, getChunkKey(column, row)))[getIndexInChunk(column, row)];
}

/** Returns a copy of `chunks` with `cells` written, or `chunks` itself if they change no tile. */
export function setTiles(chunks: TileChunks, cells: Iterable<TileCell>): TileChunks {
  const changedChunks = new Map<string, Int32Array>();
  for (const { column, row, tile } of cells) {
    const key = getChunkKey(column, row);
    const tiles = changedChunks.get(key) ?? decodeChunk(findChunk(chunks, key));
    tiles[getIndexInChunk(column, row)] = tile;
    changedChunks.set(key, tiles);
  }
  const updates: ChunkTable = {};
  for (const [key, tiles] of changedChunks) {
    const encodedChunk = tiles.every((tile) => tile === EMPTY_TILE) ? '' : encodeChunk(tiles);
    if (encodedChunk !== (findChunk(chunks, key) ?? '')) updates[key] = encodedChunk;
  }
  return setChunks(chunks, updates);
}
