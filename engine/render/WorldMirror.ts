import type { CameraView } from '../math/CameraView';
import { createIdentityMatrix, MATRIX_LENGTH } from '../math/matrix4';
import type { Game } from '../runtime/Game';
import { ReusableList } from '../runtime/ReusableList';
import type { Entity } from '../runtime/world/Entity';
import { getMatrixLength, readMatrixAt } from '../runtime/world/packedMatrices';
import type { World, WorldListener } from '../runtime/world/World';

const cameraMatrix = createIdentityMatrix();

/** Follows one running world for a renderer: its interpolated matrices, its camera, and which entities changed. */
export abstract class WorldMirror implements WorldListener {
  /** The world matrix of each entity by slot, as `readMatrixAt` reads it. */
  protected matrices = new Float32Array(0);
  private readonly changedEntities = new ReusableList<Entity>();
  /** By slot. It is 1 while the entity is in `changedEntities`. */
  private changeFlags = new Uint8Array(0);

  constructor(readonly world: World) {
    for (const entity of world.listInTreeOrder()) this.changedEntities.push(entity);
    world.listener = this;
  }

  onAdd(entity: Entity): void {
    this.onAppearanceChange(entity);
  }

  onRemove({ index }: Entity): void {
    this.changeFlags[index] = 0;
    this.removeSlot(index);
  }

  onAppearanceChange(entity: Entity): void {
    if (this.changeFlags[entity.index] === 1) return;
    this.changeFlags[entity.index] = 1;
    this.changedEntities.push(entity);
  }

  /** Called once before a frame for each shown entity that was added or changed. */
  protected abstract updateSlot(entity: Entity): void;
  /** Called when an entity is removed or hidden. The slot may be empty already. */
  protected abstract removeSlot(index: number): void;

  /** Brings the mirror and `view` to the moment that is about to be drawn. */
  protected synchronize(game: Game, view: CameraView): void {
    const { transforms } = this.world;
    if (this.changeFlags.length < transforms.capacity) {
      this.matrices = new Float32Array(transforms.capacity * getMatrixLength(transforms.is2d));
      this.changeFlags = new Uint8Array(transforms.capacity);
    }
    transforms.writeWorldMatrices(this.matrices, game.interpolationAlpha);
    for (let index = this.changedEntities.length - 1; index >= 0; index -= 1) {
      const entity = this.changedEntities.get(index);
      if (entity.isDestroyed) continue;
      this.changeFlags[entity.index] = 0;
      if (entity.isShown) this.updateSlot(entity);
      else this.removeSlot(entity.index);
    }
    this.changedEntities.truncate(0);
    this.updateCamera(view);
  }

  private updateCamera(view: CameraView): void {
    const { entity, shakeOffset } = this.world.camera;
    if (entity)
      view.setCamera(
        entity.props,
        readMatrixAt(this.matrices, entity.index, this.world.transforms.is2d, cameraMatrix),
      );
    else view.setDefaultCamera();
    const { worldMatrix } = view;
    for (let index = 0; index < MATRIX_LENGTH; index += 1) cameraMatrix[index] = worldMatrix[index];
    for (let row = 0; row < 3; row += 1)
      cameraMatrix[12 + row] +=
        worldMatrix[row] * shakeOffset.x + worldMatrix[4 + row] * shakeOffset.y;
    view.setCamera(view.props, cameraMatrix);
  }
}
