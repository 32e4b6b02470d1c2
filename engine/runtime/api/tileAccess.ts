import type { TileChunks } from '../../project/chunkTables';
import { findChunk } from '../../project/chunkTables';
import type { Vector3 } from '../../project/primitives';
import {
  CHUNK_SIZE,
  decodeChunk,
  getChunkKey,
  getIndexInChunk,
  setTiles,
} from '../../project/tileChunks';
import { memoize } from '../memoize';
import { copyVector, createVector } from '../vectorMath';
import type { EntityOfKind } from '../world/Entity';

type Tilemap = EntityOfKind<'tilemap'>;

type ChunkReader = (chunkX: number) => (chunkY: number) => Int32Array;

/** Along each axis. A decoded chunk takes 1 KB. */
const MAX_DECODED_CHUNK_COUNT = 16;

const localPosition = createVector();
const cell = { column: 0, row: 0 };
/** Setting a tile replaces the `chunks` object, and so its reader. */
const readersByChunks = new WeakMap<TileChunks, ChunkReader>();

function createChunkReader(chunks: TileChunks): ChunkReader {
  const readChunk = (chunkX: number, chunkY: number): Int32Array =>
    decodeChunk(findChunk(chunks, getChunkKey(chunkX * CHUNK_SIZE, chunkY * CHUNK_SIZE)));
  return memoize(
    (chunkX: number) =>
      memoize((chunkY: number) => readChunk(chunkX, chunkY), MAX_DECODED_CHUNK_COUNT),
    MAX_DECODED_CHUNK_COUNT,
  );
}

/** The result is reused by the next call. */
function getCell(tilemap: Tilemap, position: Vector3): typeof cell {
  const { x, y } = tilemap.convertPointToLocal(copyVector(localPosition, position));
  cell.column = Math.floor(x / tilemap.props.cellSize.x);
  cell.row = Math.floor(y / tilemap.props.cellSize.y);
  return cell;
}

/** `position` is in world space. */
export function getTileAt(tilemap: Tilemap, position: Vector3): number {
  const { column, row } = getCell(tilemap, position);
  const { chunks } = tilemap.props;
  if (!readersByChunks.has(chunks)) readersByChunks.set(chunks, createChunkReader(chunks));
  const readColumn = readersByChunks.get(chunks)!(Math.floor(column / CHUNK_SIZE));
  return readColumn(Math.floor(row / CHUNK_SIZE))[getIndexInChunk(column, row)];
}

/** `position` is in world space. */
export function setTileAt(tilemap: Tilemap, position: Vector3, tile: number): void {
  const { column, row } = getCell(tilemap, position);
  tilemap.setProp('chunks', setTiles(tilemap.props.chunks, [{ column, row, tile }]));
}
