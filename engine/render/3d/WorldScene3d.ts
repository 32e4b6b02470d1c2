import type { Camera } from 'three';

import type { CameraView } from '../../math/CameraView';
import { MATRIX_LENGTH } from '../../math/matrix4';
import type { Game } from '../../runtime/Game';
import type { Entity } from '../../runtime/world/Entity';
import type { World } from '../../runtime/world/World';
import { WorldMirror } from '../WorldMirror';
import type { AssetCache3d } from './AssetCache3d';
import type { VisibleElement } from './ElementVisual';
import { GameCamera } from './GameCamera';
import type { AnyVisual } from './Scene3d';
import { Scene3d } from './Scene3d';

/** Keeps a three.js scene in step with a running 3D world. */
export class WorldScene3d extends WorldMirror {
  readonly scene3d: Scene3d;
  private readonly gameCamera = new GameCamera();
  /** By slot. */
  private readonly visuals: (AnyVisual | undefined)[] = [];

  constructor(world: World, assets: AssetCache3d) {
    super(world);
    this.scene3d = new Scene3d(world.game.project, assets);
    this.scene3d.setEnvironment(world.scene);
  }

  /** Moves `view` to the game's camera, and returns the camera to render with. */
  prepareFrame(game: Game, view: CameraView): Camera {
    this.synchronize(game, view);
    const { visuals, matrices } = this;
    const { entities } = this.world;
    for (let index = 0; index < visuals.length; index += 1) {
      const visual = visuals[index];
      if (!visual) continue;
      const entity = entities[index]!;
      if (visual.kind === 'mesh' && entity.animator) visual.applyPose(entity.animator.modelPose);
      else if (visual.kind === 'particles' && entity.emitter) visual.setParticles(entity.emitter);
      visual.setMatrix(matrices, index * MATRIX_LENGTH);
    }
    const camera = this.gameCamera.getCamera(view);
    this.scene3d.prepareFrame(camera);
    return camera;
  }

  /** Writes the matrix of a model's node in its element's space, as last drawn. */
  readNodeMatrix({ index }: Entity, nodeName: string, target: Float64Array): boolean {
    const visual = this.visuals[index];
    return visual?.kind === 'mesh' && visual.readNodeMatrix(nodeName, target);
  }

  protected updateSlot(entity: Entity): void {
    while (this.visuals.length <= entity.index) this.visuals.push(undefined);
    this.visuals[entity.index] = this.scene3d.setElement(
      entity.index,
      entity as VisibleElement,
      this.matrices,
      entity.index * MATRIX_LENGTH,
    );
  }

  protected removeSlot(index: number): void {
    if (!this.visuals[index]) return;
    this.scene3d.removeElement(index);
    this.visuals[index] = undefined;
  }
}
