import type { ElementProps } from '../../catalog/elements/elementKinds';
import { packHexColor } from '../../math/color';
import type { Matrix4 } from '../../math/matrix4';
import type { ProjectReader } from '../../project/ProjectReader';
import type { AssetOfType } from '../../project/records/asset';
import { CHUNK_SIZE, decodeChunk, EMPTY_TILE, getChunkOrigin } from '../../project/tileChunks';
import { findAsset } from '../findAsset';
import type { DrawList, DrawStyle } from './DrawList';
import type { QuadGeometry, Rectangle } from './quadGeometry';
import { createQuad, createQuadGeometry, getAtlasRectangle, WHOLE_TEXTURE } from './quadGeometry';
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

export function createChunkGeometry(
  props: TilemapProps,
  image: AssetOfType<'image'> | undefined,
  chunkKey: string,
): QuadGeometry {
  const { cellSize, filtering } = props;
  const origin = getChunkOrigin(chunkKey);
  const values: number[] = [];
  decodeChunk(props.chunks[chunkKey]).forEach((tile, index) => {
    const pixels =
      tile === EMPTY_TILE ? null : image ? findTileRectangle(props, image, tile) : WHOLE_TEXTURE;
    if (!pixels) return;
    const target = {
      x: (origin.column + (index % CHUNK_SIZE)) * cellSize.x,
      y: (origin.row + Math.floor(index / CHUNK_SIZE)) * cellSize.y,
      width: cellSize.x * (1 + CELL_OVERLAP),
      height: cellSize.y * (1 + CELL_OVERLAP),
    };
    values.push(
      ...createQuad(target, image ? getAtlasRectangle(pixels, image, filtering) : pixels),
    );
  });
  const texture = image
    ? getImageTexture(image, { filtering, isRepeating: false, usesMipmaps: false })
    : PLACEHOLDER_TEXTURE;
  return createQuadGeometry(texture, values);
}

interface Chunk {
  key: string;
  encodedTiles: string;
  centerX: number;
  centerY: number;
  /** Built when the chunk is first drawn. */
  geometry: QuadGeometry | null;
}

/** Draws the chunks of a tile map that are in view. An update rebuilds only the chunks that changed. */
export class TilemapDrawable implements DrawStyle {
  color = 0;
  readonly isAdditive = false;
  readonly isLit = true;
  private chunks: Chunk[] = [];
  private image: AssetOfType<'image'> | undefined;
  private layoutKey = '';
  private encodedChunks: TilemapProps['chunks'] | null = null;

  constructor(
    reader: ProjectReader,
    private props: TilemapProps,
  ) {
    this.update(reader, props);
  }

  update(reader: ProjectReader, props: TilemapProps): void {
    const { tileSize, margin, spacing, cellSize, filtering } = props;
    const image = findAsset(reader, 'image', props.tileset);
    const layoutKey = JSON.stringify([tileSize, margin, spacing, cellSize, filtering]);
    const hasSameLayout = image === this.image && layoutKey === this.layoutKey;
    this.color = packHexColor(props.tint, props.opacity);
    this.props = props;
    if (hasSameLayout && props.chunks === this.encodedChunks) return;

    const previousChunks = new Map(
      hasSameLayout ? this.chunks.map((chunk) => [chunk.key, chunk]) : [],
    );
    this.chunks = Object.entries(props.chunks).map(([key, encodedTiles]) => {
      const previousChunk = previousChunks.get(key);
      if (previousChunk?.encodedTiles === encodedTiles) return previousChunk;
      const { column, row } = getChunkOrigin(key);
      const centerX = (column + CHUNK_SIZE / 2) * cellSize.x;
      return {
        key,
        encodedTiles,
        centerX,
        centerY: (row + CHUNK_SIZE / 2) * cellSize.y,
        geometry: null,
      };
    });
    this.image = image;
    this.layoutKey = layoutKey;
    this.encodedChunks = props.chunks;
  }

  /** A chunk keeps its geometry object until its tiles or the tile set change. */
  listGeometries(): QuadGeometry[] {
    return this.chunks.map((chunk) => this.getGeometry(chunk));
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
    for (let index = 0; index < this.chunks.length; index += 1) {
      const chunk = this.chunks[index];
      const x = matrices[offset + 12] + xx * chunk.centerX + yx * chunk.centerY;
      const y = matrices[offset + 13] + xy * chunk.centerX + yy * chunk.centerY;
      if (Math.abs(x - view.centerX) <= reachX && Math.abs(y - view.centerY) <= reachY) {
        list.addGeometry(this.getGeometry(chunk), this, matrices, offset);
      }
    }
  }

  private getGeometry(chunk: Chunk): QuadGeometry {
    return (chunk.geometry ??= createChunkGeometry(this.props, this.image, chunk.key));
  }
}
