import type { ParticlePreviews } from '@glowsmith/engine/editor/scene/ParticlePreviews';
import type { SceneEntry } from '@glowsmith/engine/editor/scene/SceneIndex';
import type { PictureRecorder } from '@glowsmith/engine/editor/tiles/TilemapPictures';
import { TilemapPictures } from '@glowsmith/engine/editor/tiles/TilemapPictures';
import type { ElementProps } from '@glowsmith/engine/catalog/elements/elementKinds';
import { createIdentityMatrix, invertMatrix, transformPoint } from '@glowsmith/engine/math/matrix4';
import type { Vector3 } from '@glowsmith/engine/project/primitives';
import type { ProjectReader } from '@glowsmith/engine/project/ProjectReader';
import { DrawList } from '@glowsmith/engine/render/2d/DrawList';
import { drawParticles } from '@glowsmith/engine/render/2d/drawParticles';
import { SpriteDrawable } from '@glowsmith/engine/render/2d/SpriteDrawable';
import { SpriteModelCache } from '@glowsmith/engine/render/2d/SpriteModelCache';
import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import { paintDrawList } from '~/graphics/skia/paintDrawList';
import { recordPicture } from '~/graphics/skia/skiaImages';
import type { TextureCache } from '~/graphics/skia/TextureCache';

const IDENTITY_MATRIX = createIdentityMatrix();
/** A frame spends about this long on recording tile chunks, so a large map appears over several frames. */
const CHUNK_RECORDING_MILLISECONDS = 16;

/** Shapes and text are built for their size on screen. Other elements look the same at any zoom. */
function hasDetailLevels({ element }: SceneEntry): boolean {
  return (
    element.kind === 'sprite' &&
    (element.props.appearance === 'shape' || element.props.appearance === 'text')
  );
}

/** One Skia picture for each element, in world space and unlit. */
export class ElementPictures {
  /** The elements that were recorded without an image that was still loading. */
  readonly incompleteIds = new Set<string>();
  /** The tile maps that were recorded without some of their chunks, for lack of time. */
  readonly unfinishedIds = new Set<string>();
  private readonly picturesById = new Map<string, { picture: SkPicture; pixelsPerUnit: number }>();
  private readonly tilemapsById = new Map<string, TilemapPictures<SkPicture>>();
  private readonly list = new DrawList(1);
  private readonly models: SpriteModelCache;
  private viewCenter: Vector3 = { x: 0, y: 0, z: 0 };
  /** Null until the frame records its first chunk. */
  private chunkDeadline: number | null = null;
  private readonly chunkRecorder: PictureRecorder<SkPicture> = {
    recordChunk: (geometry, style) => {
      this.list.clear();
      this.list.addGeometry(geometry, style, IDENTITY_MATRIX, 0);
      return recordPicture((canvas) => paintDrawList(canvas, this.list, this.textures));
    },
    recordGroup: (pictures) =>
      recordPicture((canvas) => pictures.forEach((picture) => canvas.drawPicture(picture))),
  };

  constructor(
    private readonly reader: ProjectReader,
    private readonly textures: TextureCache,
    private readonly particles: ParticlePreviews,
  ) {
    this.models = new SpriteModelCache(reader, textures.textRasterizer.measureLine);
  }

  /** The tile chunks around `viewCenter` are recorded first. */
  beginFrame(viewCenter: Vector3): void {
    this.viewCenter = viewCenter;
    this.chunkDeadline = null;
  }

  /** `pixelsPerUnit` is in device pixels. */
  getPicture(entry: SceneEntry, pixelsPerUnit: number): SkPicture {
    const cached = this.picturesById.get(entry.id);
    if (cached && (cached.pixelsPerUnit === pixelsPerUnit || !hasDetailLevels(entry)))
      return cached.picture;
    this.removePicture(entry.id);
    this.list.view.pixelsPerUnit = pixelsPerUnit;
    const picture = recordPicture((canvas) => {
      if (!this.paintElement(canvas, entry)) this.incompleteIds.add(entry.id);
    });
    this.picturesById.set(entry.id, { picture, pixelsPerUnit });
    return picture;
  }

  removePicture(id: string): void {
    this.picturesById.get(id)?.picture.dispose();
    this.picturesById.delete(id);
    this.incompleteIds.delete(id);
    this.unfinishedIds.delete(id);
  }

  dispose(): void {
    for (const id of this.picturesById.keys()) this.removePicture(id);
    for (const tilemap of this.tilemapsById.values()) tilemap.dispose();
    this.tilemapsById.clear();
  }

  private paintElement(canvas: SkCanvas, entry: SceneEntry): boolean {
    const { element, worldMatrix } = entry;
    const { list } = this;
    if (element.kind === 'tilemap') return this.paintTilemap(canvas, entry, element.props);
    list.clear();
    if (element.kind === 'sprite')
      new SpriteDrawable(this.models, element.props).draw(list, worldMatrix, 0);
    if (element.kind === 'particles')
      drawParticles(
        list,
        this.reader,
        element.props,
        this.particles.getEmitter(entry, element.props),
        worldMatrix,
        0,
      );
    return paintDrawList(canvas, list, this.textures);
  }

  private paintTilemap(
    canvas: SkCanvas,
    { id, worldMatrix }: SceneEntry,
    props: ElementProps<'tilemap'>,
  ): boolean {
    const tilemap =
      this.tilemapsById.get(id) ?? new TilemapPictures(this.reader, props, this.chunkRecorder);
    this.tilemapsById.set(id, tilemap);
    tilemap.setProps(props);
    const { drawable } = tilemap;
    if (drawable.regions.length > 0 && !this.textures.getImage(drawable.getTexture())) return false;

    const focus = transformPoint(invertMatrix(worldMatrix), this.viewCenter);
    if (!tilemap.recordChunks(focus, this.hasChunkTime)) this.unfinishedIds.add(id);
    canvas.concat([
      worldMatrix[0],
      worldMatrix[4],
      worldMatrix[12],
      worldMatrix[1],
      worldMatrix[5],
      worldMatrix[13],
      0,
      0,
      1,
    ]);
    for (const picture of tilemap.listPictures()) canvas.drawPicture(picture);
    return true;
  }

  private readonly hasChunkTime = (): boolean => {
    this.chunkDeadline ??= Date.now() + CHUNK_RECORDING_MILLISECONDS;
    return Date.now() <= this.chunkDeadline;
  };
}
