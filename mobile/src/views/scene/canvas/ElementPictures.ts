import type { ParticlePreviews } from '@glowsmith/engine/editor/scene/ParticlePreviews';
import type { SceneEntry } from '@glowsmith/engine/editor/scene/SceneIndex';
import type { ElementProps } from '@glowsmith/engine/catalog/elements/elementKinds';
import { createIdentityMatrix } from '@glowsmith/engine/math/matrix4';
import type { ProjectReader } from '@glowsmith/engine/project/ProjectReader';
import { DrawList } from '@glowsmith/engine/render/2d/DrawList';
import { drawParticles } from '@glowsmith/engine/render/2d/drawParticles';
import type { QuadGeometry } from '@glowsmith/engine/render/2d/quadGeometry';
import { SpriteDrawable } from '@glowsmith/engine/render/2d/SpriteDrawable';
import { SpriteModelCache } from '@glowsmith/engine/render/2d/SpriteModelCache';
import { TilemapDrawable } from '@glowsmith/engine/render/2d/TilemapDrawable';
import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import { paintDrawList } from '~/graphics/skia/paintDrawList';
import { recordPicture } from '~/graphics/skia/skiaImages';
import type { TextureCache } from '~/graphics/skia/TextureCache';

interface TilemapPictures {
  drawable: TilemapDrawable;
  color: number;
  picturesByChunk: Map<QuadGeometry, SkPicture>;
}

const IDENTITY_MATRIX = createIdentityMatrix();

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
  private readonly picturesById = new Map<string, { picture: SkPicture; pixelsPerUnit: number }>();
  private readonly tilemapsById = new Map<string, TilemapPictures>();
  private readonly list = new DrawList(1);
  private readonly models: SpriteModelCache;

  constructor(
    private readonly reader: ProjectReader,
    private readonly textures: TextureCache,
    private readonly particles: ParticlePreviews,
  ) {
    this.models = new SpriteModelCache(reader, textures.textRasterizer.measureLine);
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
  }

  dispose(): void {
    for (const id of this.picturesById.keys()) this.removePicture(id);
    for (const { picturesByChunk } of this.tilemapsById.values())
      picturesByChunk.forEach((picture) => picture.dispose());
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

  /** Each chunk has a picture in the map's own space, so a stroke or a move records only what it changed. */
  private paintTilemap(
    canvas: SkCanvas,
    { id, worldMatrix }: SceneEntry,
    props: ElementProps<'tilemap'>,
  ): boolean {
    const previous = this.tilemapsById.get(id);
    const drawable = previous?.drawable ?? new TilemapDrawable(this.reader, props);
    drawable.update(this.reader, props);
    const geometries = drawable.listGeometries();
    if (geometries.length > 0 && !this.textures.getImage(geometries[0].texture)) return false;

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
    const picturesByChunk = new Map<QuadGeometry, SkPicture>();
    for (const geometry of geometries) {
      const picture =
        (previous?.color === drawable.color && previous.picturesByChunk.get(geometry)) ||
        this.recordChunk(geometry, drawable);
      picturesByChunk.set(geometry, picture);
      canvas.drawPicture(picture);
    }
    previous?.picturesByChunk.forEach((picture, geometry) => {
      if (picturesByChunk.get(geometry) !== picture) picture.dispose();
    });
    this.tilemapsById.set(id, { drawable, color: drawable.color, picturesByChunk });
    return true;
  }

  private recordChunk(geometry: QuadGeometry, drawable: TilemapDrawable): SkPicture {
    this.list.clear();
    this.list.addGeometry(geometry, drawable, IDENTITY_MATRIX, 0);
    return recordPicture((canvas) => paintDrawList(canvas, this.list, this.textures));
  }
}
