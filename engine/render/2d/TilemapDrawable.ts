import type { ElementProps } from '../../catalog/elements/elementKinds';
import { packHexColor } from '../../math/color';
import type { Matrix4 } from '../../math/matrix4';
import type { ChunkTable } from '../../project/chunkTables';
import { findChunk, getChunkRegions, parseGridKey, REGION_SIZE } from '../../project/chunkTables';
import type { ProjectReader } from '../../project/ProjectReader';
import type { AssetOfType } from '../../project/records/asset';
import { CHUNK_SIZE, decodeChunk, EMPTY_TILE, getChunkOrigin } from '../../project/tileChunks';
import { createRectangle } from '../../ui/layout/rectangles';
import { findAsset } from '../findAsset';
import { isSameVector } from '../isSameVector';
import type { DrawList, DrawStyle } from './DrawList';
import type { QuadGeometry, Rectangle } from './quadGeometry';
import {
  createQuadGeometry,
  getAtlasRectangle,
  QUAD_LENGTH,
  WHOLE_TEXTURE,
  writeQuad,
} from './quadGeometry';
import type { TextureSource } from './textureSources';
import { getImageTexture, PLACEHOLDER_TEXTURE } from './textureSources';

type TilemapProps = ElementProps<'tilemap'>;
type ImageSize = { width: number; height: number };

/** Cells overlap by this fraction, or rounding would open a seam between them now and then. */
const CELL_OVERLAP = 0.0002;

export function countTiles(
  { tileSize, margin, spacing }: TilemapProps,
  image: ImageSize,
): { columnCount: number; rowCount: number } {
  return {
    columnCount: Math.floor((image.width - margin + spacing) / (tileSize.x + spacing)),
    rowCount: Math.floor((image.height - margin + spacing) / (tileSize.y + spacing)),
  };
}

/** Returns a tile's pixels in the tile set, or null if the set has no such tile. */
export function findTileRectangle(
  props: TilemapProps,
  image: ImageSize,
  tile: number,
): Rectangle | null {
  const { tileSize, margin, spacing } = props;
  const { columnCount, rowCount } = countTiles(props, image);
  if (tile >= columnCount * rowCount) return null;
  return {
    x: margin + (tile % columnCount) * (tileSize.x + spacing),
    y: margin + Math.floor(tile / columnCount) * (tileSize.y + spacing),
    width: tileSize.x,
    height: tileSize.y,
  };
}

function getTilesetTexture(
  { filtering }: TilemapProps,
  image: AssetOfType<'image'> | undefined,
): TextureSource {
  return image
    ? getImageTexture(image, { filtering, isRepeating: false, usesMipmaps: false })
    : PLACEHOLDER_TEXTURE;
}

const chunkValues = new Float64Array(CHUNK_SIZE * CHUNK_SIZE * QUAD_LENGTH);

export function createChunkGeometry(
  props: TilemapProps,
  image: AssetOfType<'image'> | undefined,
  chunkKey: string,
): QuadGeometry {
  const { cellSize, filtering } = props;
  const origin = getChunkOrigin(chunkKey);
  let length = 0;
  const target = createRectangle(
    0,
    0,
    cellSize.x * (1 + CELL_OVERLAP),
    cellSize.y * (1 + CELL_OVERLAP),
  );
  const source = createRectangle();
  decodeChunk(findChunk(props.chunks, chunkKey)).forEach((tile, index) => {
    const pixels =
      tile === EMPTY_TILE ? null : image ? findTileRectangle(props, image, tile) : WHOLE_TEXTURE;
    if (!pixels) return;
    target.x = (origin.column + (index % CHUNK_SIZE)) * cellSize.x;
    target.y = (origin.row + Math.floor(index / CHUNK_SIZE)) * cellSize.y;
    writeQuad(
      chunkValues,
      length,
      target,
      image ? getAtlasRectangle(pixels, image, filtering, source) : pixels,
    );
    length += QUAD_LENGTH;
  });
  return createQuadGeometry(getTilesetTexture(props, image), chunkValues.subarray(0, length));
}

export interface DrawnChunk {
  key: string;
  encodedTiles: string;
  centerX: number;
  centerY: number;
  /** Built when the chunk is first drawn. */
  geometry: QuadGeometry | null;
}

export interface DrawnRegion {
  key: string;
  table: ChunkTable;
  centerX: number;
  centerY: number;
  chunks: DrawnChunk[];
}

/** Keeps `previous`, or those of its chunks that have the same tiles. */
function createRegion(
  key: string,
  table: ChunkTable,
  { cellSize }: TilemapProps,
  previous: DrawnRegion | undefined,
): DrawnRegion {
  if (previous?.table === table) return previous;
  const previousChunks = new Map<string, DrawnChunk>();
  previous?.chunks.forEach((chunk) => previousChunks.set(chunk.key, chunk));
  const chunks = Object.keys(table).map((chunkKey) => {
    const previousChunk = previousChunks.get(chunkKey);
    if (previousChunk?.encodedTiles === table[chunkKey]) return previousChunk;
    const { column, row } = getChunkOrigin(chunkKey);
    return {
      key: chunkKey,
      encodedTiles: table[chunkKey],
      centerX: (column + CHUNK_SIZE / 2) * cellSize.x,
      centerY: (row + CHUNK_SIZE / 2) * cellSize.y,
      geometry: null,
    };
  });
  const { x, y } = parseGridKey(key);
  const centerX = (x + 0.5) * REGION_SIZE * CHUNK_SIZE * cellSize.x;
  const centerY = (y + 0.5) * REGION_SIZE * CHUNK_SIZE * cellSize.y;
  return { key, table, centerX, centerY, chunks };
}

function createRegions(props: TilemapProps, previous: readonly DrawnRegion[]): DrawnRegion[] {
  const previousByKey = new Map(previous.map((region) => [region.key, region]));
  return Object.entries(getChunkRegions(props.chunks)).map(([key, table]) =>
    createRegion(key, table, props, previousByKey.get(key)),
  );
}

function hasSameLayout(first: TilemapProps, second: TilemapProps): boolean {
  return (
    isSameVector(first.tileSize, second.tileSize) &&
    isSameVector(first.cellSize, second.cellSize) &&
    first.margin === second.margin &&
    first.spacing === second.spacing &&
    first.filtering === second.filtering
  );
}

/** Draws the chunks of a tile map that are in view. An update rebuilds only the chunks that changed. */
export class TilemapDrawable implements DrawStyle {
  color = 0;
  readonly isAdditive = false;
  readonly isLit = true;
  /** A region and a chunk keep their identity until their tiles or the tile set change. */
  regions: readonly DrawnRegion[] = [];
  private image: AssetOfType<'image'> | undefined;
  /** A copy of the props that `regions` were built from. A running game changes its own in place. */
  private builtProps: TilemapProps | null = null;

  constructor(
    reader: ProjectReader,
    private props: TilemapProps,
  ) {
    this.update(reader, props);
  }

  update(reader: ProjectReader, props: TilemapProps): void {
    const { builtProps } = this;
    const image = findAsset(reader, 'image', props.tileset);
    const keepsLayout = !!builtProps && image === this.image && hasSameLayout(builtProps, props);
    this.color = packHexColor(props.tint, props.opacity);
    this.props = props;
    if (keepsLayout && props.chunks === builtProps.chunks) return;

    this.regions = createRegions(props, keepsLayout ? this.regions : []);
    this.image = image;
    this.builtProps = {
      ...props,
      tileSize: { ...props.tileSize },
      cellSize: { ...props.cellSize },
    };
  }

  /** The world matrix starts at `offset` in `matrices`. */
  draw(list: DrawList, matrices: Matrix4, offset: number): void {
    const { view } = list;
    const xx = matrices[offset];
    const xy = matrices[offset + 1];
    const yx = matrices[offset + 4];
    const yy = matrices[offset + 5];
    const halfWidth = (this.props.cellSize.x * CHUNK_SIZE) / 2;
    const halfHeight = (this.props.cellSize.y * CHUNK_SIZE) / 2;
    const reachX = view.halfWidth + Math.abs(xx) * halfWidth + Math.abs(yx) * halfHeight;
    const reachY = view.halfHeight + Math.abs(xy) * halfWidth + Math.abs(yy) * halfHeight;
    for (let regionIndex = 0; regionIndex < this.regions.length; regionIndex += 1) {
      const { chunks } = this.regions[regionIndex];
      for (let index = 0; index < chunks.length; index += 1) {
        const chunk = chunks[index];
        const x = matrices[offset + 12] + xx * chunk.centerX + yx * chunk.centerY;
        const y = matrices[offset + 13] + xy * chunk.centerX + yy * chunk.centerY;
        if (Math.abs(x - view.centerX) <= reachX && Math.abs(y - view.centerY) <= reachY) {
          list.addGeometry(this.getGeometry(chunk), this, matrices, offset);
        }
      }
    }
  }

  getTexture(): TextureSource {
    return getTilesetTexture(this.props, this.image);
  }

  /** A chunk keeps its geometry object until its tiles or the tile set change. */
  getGeometry(chunk: DrawnChunk): QuadGeometry {
    return (chunk.geometry ??= createChunkGeometry(this.props, this.image, chunk.key));
  }
}
