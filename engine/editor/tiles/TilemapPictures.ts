import type { ElementProps } from '../../catalog/elements/elementKinds';
import type { Vector2 } from '../../project/primitives';
import type { ProjectReader } from '../../project/ProjectReader';
import type { DrawStyle } from '../../render/2d/DrawList';
import type { QuadGeometry } from '../../render/2d/quadGeometry';
import type { DrawnChunk, DrawnRegion } from '../../render/2d/TilemapDrawable';
import { TilemapDrawable } from '../../render/2d/TilemapDrawable';

export interface DisposablePicture {
  dispose(): void;
}

export interface PictureRecorder<Picture> {
  recordChunk(geometry: QuadGeometry, style: DrawStyle): Picture;
  /** Records a picture that draws `pictures`, and stays valid after they are disposed. */
  recordGroup(pictures: readonly Picture[]): Picture;
}

interface ChunkPicture<Picture> {
  chunk: DrawnChunk;
  color: number;
  picture: Picture;
}

interface RegionPicture<Picture> {
  region: DrawnRegion;
  color: number;
  /** False while a chunk has no picture, or an outdated one. */
  isComplete: boolean;
  picture: Picture;
  picturesByChunkKey: Map<string, ChunkPicture<Picture>>;
}

/**
 * The pictures of a tile map in its own space: one for each region, made of one for each chunk. A
 * stroke therefore records only the chunks that it changed, and their regions.
 */
export class TilemapPictures<Picture extends DisposablePicture> {
  readonly drawable: TilemapDrawable;
  private readonly picturesByRegionKey = new Map<string, RegionPicture<Picture>>();

  constructor(
    private readonly reader: ProjectReader,
    props: ElementProps<'tilemap'>,
    private readonly recorder: PictureRecorder<Picture>,
  ) {
    this.drawable = new TilemapDrawable(reader, props);
  }

  setProps(props: ElementProps<'tilemap'>): void {
    this.drawable.update(this.reader, props);
  }

  /**
   * Records the outdated chunks, from the region nearest to `focus` outwards, while `hasTime`
   * returns true. The others keep their previous pictures. Returns whether none is left.
   */
  recordChunks(focus: Vector2, hasTime: () => boolean): boolean {
    const { regions } = this.drawable;
    const regionKeys = new Set(regions.map(({ key }) => key));
    for (const key of this.picturesByRegionKey.keys()) {
      if (!regionKeys.has(key)) this.removeRegion(key);
    }
    const getDistance = ({ centerX, centerY }: DrawnRegion): number =>
      Math.hypot(centerX - focus.x, centerY - focus.y);
    return regions
      .filter((region) => !this.isCurrent(region))
      .sort((first, second) => getDistance(first) - getDistance(second))
      .every((region) => this.recordRegion(region, hasTime));
  }

  listPictures(): Picture[] {
    return [...this.picturesByRegionKey.values()].map(({ picture }) => picture);
  }

  dispose(): void {
    for (const key of this.picturesByRegionKey.keys()) this.removeRegion(key);
  }

  private isCurrent(region: DrawnRegion): boolean {
    const recorded = this.picturesByRegionKey.get(region.key);
    return (
      recorded?.region === region && recorded.color === this.drawable.color && recorded.isComplete
    );
  }

  /** Returns whether every chunk of the region is current afterwards. */
  private recordRegion(region: DrawnRegion, hasTime: () => boolean): boolean {
    const { drawable, recorder } = this;
    const { color } = drawable;
    const previousPictures = this.picturesByRegionKey.get(region.key)?.picturesByChunkKey;
    const picturesByChunkKey = new Map<string, ChunkPicture<Picture>>();
    const pictures: Picture[] = [];
    let isComplete = true;
    for (const chunk of region.chunks) {
      let recorded = previousPictures?.get(chunk.key);
      const isOutdated = recorded?.chunk !== chunk || recorded.color !== color;
      if (isOutdated && hasTime()) {
        const picture = recorder.recordChunk(drawable.getGeometry(chunk), drawable);
        recorded = { chunk, color, picture };
      } else {
        isComplete &&= !isOutdated;
        // What remains in `previousPictures` is disposed.
        previousPictures?.delete(chunk.key);
      }
      if (!recorded) continue;
      picturesByChunkKey.set(chunk.key, recorded);
      pictures.push(recorded.picture);
    }
    this.removeRegion(region.key);
    const picture = recorder.recordGroup(pictures);
    this.picturesByRegionKey.set(region.key, {
      region,
      color,
      isComplete,
      picture,
      picturesByChunkKey,
    });
    return isComplete;
  }

  private removeRegion(key: string): void {
    const recorded = this.picturesByRegionKey.get(key);
    recorded?.picture.dispose();
    recorded?.picturesByChunkKey.forEach(({ picture }) => picture.dispose());
    this.picturesByRegionKey.delete(key);
  }
}
