import type { CameraView } from '../../math/CameraView';
import { packColor } from '../../math/color';
import { MATRIX_LENGTH } from '../../math/matrix4';
import type { Game } from '../../runtime/Game';
import { ReusableList } from '../../runtime/ReusableList';
import type { Entity } from '../../runtime/world/Entity';
import { readMatrixAt } from '../../runtime/world/packedMatrices';
import { REMOVED_INDEX } from '../../runtime/world/TransformStore';
import type { World } from '../../runtime/world/World';
import { createRectangle } from '../../ui/layout/rectangles';
import { createGradientTexture, getBackgroundColors } from '../background';
import { WorldMirror } from '../WorldMirror';
import type { DrawList, DrawStyle } from './DrawList';
import { DrawOrder } from './DrawOrder';
import { drawParticles } from './drawParticles';
import { ImageSpriteTable } from './ImageSpriteTable';
import { Lighting } from './Lighting';
import type { QuadGeometry } from './quadGeometry';
import { createQuad, createQuadGeometry, WHOLE_TEXTURE } from './quadGeometry';
import { SpriteDrawable } from './SpriteDrawable';
import type { SpriteProps } from './spriteGeometry';
import type { SpriteModelCache } from './SpriteModelCache';
import { TilemapDrawable } from './TilemapDrawable';

const BACKGROUND_STYLE: DrawStyle = {
  color: packColor(1, 1, 1, 1),
  isAdditive: false,
  isLit: false,
};
/** The most copies of a repeating element along one axis. */
const MAX_REPEAT_COUNT = 64;

/** Of the background or the entity that is being drawn. */
const matrix = new Float32Array(MATRIX_LENGTH);

/** Fills a draw list from a running 2D world. */
export class WorldDrawer2d extends WorldMirror {
  readonly lighting = new Lighting();
  private readonly order = new DrawOrder();
  /** Added since the latest frame, and not yet in `order`. */
  private readonly addedEntities = new ReusableList<Entity>();
  /** The tree's `reorderCount` when `order` was last reset. */
  private reorderCount = -1;
  private readonly images = new ImageSpriteTable();
  /** By slot. */
  private readonly drawables: (SpriteDrawable | TilemapDrawable | null)[] = [];
  /** By slot. A sprite that is spawned or shown again reuses the drawable of its slot. */
  private readonly sprites: (SpriteDrawable | null)[] = [];
  private readonly background: QuadGeometry;

  constructor(
    world: World,
    private readonly spriteModels: SpriteModelCache,
  ) {
    super(world);
    const texture = createGradientTexture(...getBackgroundColors(world.scene));
    this.background = createQuadGeometry(
      texture,
      createQuad(createRectangle(-1, -1, 2, 2), WHOLE_TEXTURE),
    );
  }

  /** Moves `view` to the game's camera, and replaces the content of `list` and `lighting`. */
  drawWorld(list: DrawList, game: Game, view: CameraView, pixelRatio: number): void {
    this.synchronize(game, view);
    this.updateOrder();
    this.beginFrame(list, view, pixelRatio);

    const { images, matrices, order } = this;
    for (let index = 0; index < order.count; index += 1) {
      if (images.hasSlot(order.slots[index])) index = images.drawRun(list, order, index, matrices);
      if (index < order.count) this.drawEntity(list, this.world.entities[order.slots[index]]!);
    }
  }

  override onAdd(entity: Entity): void {
    super.onAdd(entity);
    this.addedEntities.push(entity);
  }

  override onRemove(entity: Entity): void {
    super.onRemove(entity);
    this.order.remove(entity.index);
  }

  onOrderChange(entity: Entity): void {
    this.order.updateKeys(entity);
  }

  protected updateSlot(entity: Entity): void {
    const { spriteModels } = this;
    let drawable = this.drawables[entity.index] ?? null;
    if (entity.is('sprite')) {
      drawable = this.updateSprite(entity.index, entity.props);
    } else if (entity.is('tilemap')) {
      if (drawable instanceof TilemapDrawable) drawable.update(spriteModels.reader, entity.props);
      else drawable = new TilemapDrawable(spriteModels.reader, entity.props);
    }
    this.setDrawable(entity.index, drawable, entity.repeat !== null);
  }

  protected removeSlot(index: number): void {
    this.setDrawable(index, null, false);
  }

  private updateSprite(slot: number, props: SpriteProps): SpriteDrawable {
    const { sprites, spriteModels } = this;
    while (sprites.length <= slot) sprites.push(null);
    sprites[slot]?.update(spriteModels, props);
    return (sprites[slot] ??= new SpriteDrawable(spriteModels, props));
  }

  private updateOrder(): void {
    const { order, addedEntities } = this;
    const { tree } = this.world;
    if (this.reorderCount !== tree.reorderCount) {
      this.reorderCount = tree.reorderCount;
      order.reset(tree.listInOrder());
    } else {
      for (let index = 0; index < addedEntities.length; index += 1) {
        const entity = addedEntities.get(index);
        if (entity.index !== REMOVED_INDEX) order.append(entity);
      }
    }
    addedEntities.truncate(0);
    order.sort();
  }

  private setDrawable(
    slot: number,
    drawable: SpriteDrawable | TilemapDrawable | null,
    isRepeated: boolean,
  ): void {
    while (this.drawables.length <= slot) this.drawables.push(null);
    this.drawables[slot] = drawable;
    this.images.setSlot(slot, drawable instanceof SpriteDrawable && !isRepeated ? drawable : null);
  }

  private beginFrame(
    list: DrawList,
    { worldMatrix, halfWidth, halfHeight, viewport }: CameraView,
    pixelRatio: number,
  ): void {
    matrix[0] = worldMatrix[0] * halfWidth;
    matrix[1] = worldMatrix[1] * halfWidth;
    matrix[4] = worldMatrix[4] * halfHeight;
    matrix[5] = worldMatrix[5] * halfHeight;
    list.view.centerX = matrix[12] = worldMatrix[12];
    list.view.centerY = matrix[13] = worldMatrix[13];
    list.view.halfWidth = Math.abs(matrix[0]) + Math.abs(matrix[4]);
    list.view.halfHeight = Math.abs(matrix[1]) + Math.abs(matrix[5]);
    list.view.pixelsPerUnit = (viewport.height * pixelRatio) / (2 * halfHeight);
    list.clear();
    list.addGeometry(this.background, BACKGROUND_STYLE, matrix, 0);
    this.lighting.reset(this.world.scene.environment);
  }

  private drawEntity(list: DrawList, entity: Entity): void {
    if (!entity.isShown) return;
    readMatrixAt(this.matrices, entity.index, true, matrix);
    const drawable = this.drawables[entity.index];
    if (drawable && entity.repeat) this.drawCopies(list, drawable, entity.repeat);
    else if (drawable) drawable.draw(list, matrix, 0);
    else if (entity.is('particles') && entity.emitter)
      drawParticles(list, this.spriteModels.reader, entity.props, entity.emitter, matrix, 0);
    else if (entity.is('light')) {
      const { centerX, centerY, halfWidth, halfHeight } = list.view;
      const gap = Math.max(
        Math.abs(matrix[12] - centerX) - halfWidth,
        Math.abs(matrix[13] - centerY) - halfHeight,
      );
      if (gap < entity.props.range) this.lighting.addLight(entity.props, matrix);
    }
  }

  private drawCopies(
    list: DrawList,
    drawable: SpriteDrawable | TilemapDrawable,
    spacing: { x: number; y: number },
  ): void {
    const { centerX, centerY, halfWidth, halfHeight } = list.view;
    // Two more on each side cover any pivot. The draw list culls those that do not show.
    const columnReach =
      spacing.x > 0 ? Math.min(Math.ceil(halfWidth / spacing.x) + 2, MAX_REPEAT_COUNT / 2) : 0;
    const rowReach =
      spacing.y > 0 ? Math.min(Math.ceil(halfHeight / spacing.y) + 2, MAX_REPEAT_COUNT / 2) : 0;
    const x = matrix[12];
    const y = matrix[13];
    const centerColumn = spacing.x > 0 ? Math.round((centerX - x) / spacing.x) : 0;
    const centerRow = spacing.y > 0 ? Math.round((centerY - y) / spacing.y) : 0;
    for (let row = centerRow - rowReach; row <= centerRow + rowReach; row += 1) {
      for (
        let column = centerColumn - columnReach;
        column <= centerColumn + columnReach;
        column += 1
      ) {
        matrix[12] = x + column * spacing.x;
        matrix[13] = y + row * spacing.y;
        drawable.draw(list, matrix, 0);
      }
    }
  }
}
