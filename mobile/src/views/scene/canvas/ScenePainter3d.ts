import { transformRay } from '@glowsmith/engine/editor/geometry/rays';
import { getBackdropScene } from '@glowsmith/engine/editor/scene/backdrop';
import { ParticlePreviews } from '@glowsmith/engine/editor/scene/ParticlePreviews';
import type { ModelRaycaster } from '@glowsmith/engine/editor/scene/raycastSurface';
import type { SceneEntry, SceneIndex } from '@glowsmith/engine/editor/scene/SceneIndex';
import type { Projection } from '@glowsmith/engine/editor/viewport/Projection';
import { invertMatrix, transformPoint } from '@glowsmith/engine/math/matrix4';
import type { SceneRecord } from '@glowsmith/engine/project/records/scene';
import type { AssetCache3d } from '@glowsmith/engine/render/3d/AssetCache3d';
import { LOADING } from '@glowsmith/engine/render/3d/AssetCache3d';
import { Scene3d } from '@glowsmith/engine/render/3d/Scene3d';
import { findAsset } from '@glowsmith/engine/render/findAsset';
import type { Camera, Scene } from 'three';
import { Raycaster, Vector3 } from 'three';

import { createThreeCamera } from '~/graphics/gl/createThreeCamera';

import type { ScenePainter } from './ScenePainter';

/** A model with more triangles is picked by its box, because testing each would delay a tap. */
const MAX_RAYCAST_TRIANGLE_COUNT = 20_000;

/** Keeps a three.js scene in step with a `SceneIndex`. */
export class ScenePainter3d implements ScenePainter {
  readonly scene: Scene;
  private readonly scene3d: Scene3d;
  private readonly particles = new ParticlePreviews('3d');
  private backdrop: SceneRecord | null = null;

  constructor(
    private readonly index: SceneIndex,
    private readonly assets: AssetCache3d,
  ) {
    this.scene3d = new Scene3d(index.reader, assets);
    this.scene = this.scene3d.scene;
    this.updateEntries(index.listAllIds());
  }

  updateEntries(ids: Iterable<string>): void {
    for (const id of ids) {
      const entry = this.index.findEntry(id);
      if (!entry?.isVisible) {
        this.scene3d.removeElement(id);
        continue;
      }
      const { element } = entry;
      const visual = this.scene3d.setElement(id, element, entry.worldMatrix);
      if (visual?.kind === 'particles' && element.kind === 'particles')
        visual.setParticles(this.particles.getEmitter(entry, element.props));
    }
  }

  animateParticles(entries: readonly SceneEntry[], elapsedSeconds: number): boolean {
    const animatedIds = this.particles.advance(entries, elapsedSeconds);
    this.updateEntries(animatedIds);
    return animatedIds.length > 0;
  }

  /** Call it before each render. Returns the camera to render `scene` with. */
  prepareFrame(projection: Projection): Camera {
    const backdrop = getBackdropScene(this.index);
    if (backdrop !== this.backdrop) this.scene3d.setEnvironment((this.backdrop = backdrop));
    const camera = createThreeCamera(projection);
    this.scene3d.prepareFrame(camera);
    return camera;
  }

  readonly raycastModel: ModelRaycaster = (elementId, ray) => {
    const entry = this.index.findEntry(elementId);
    const asset =
      entry?.element.kind === 'mesh'
        ? findAsset(this.index.reader, 'glb', entry.element.props.model)
        : undefined;
    const model =
      asset && asset.triangleCount <= MAX_RAYCAST_TRIANGLE_COUNT
        ? this.assets.getModel(asset)
        : null;
    if (!entry || !model || model === LOADING) return undefined;
    const { origin, direction } = transformRay(invertMatrix(entry.worldMatrix), ray);
    model.root.updateMatrixWorld();
    const hit = new Raycaster(new Vector3().copy(origin), new Vector3().copy(direction).normalize())
      .intersectObject(model.root)
      .at(0);
    return hit
      ? new Vector3().copy(transformPoint(entry.worldMatrix, hit.point)).distanceTo(ray.origin)
      : null;
  };

  dispose(): void {
    this.scene3d.dispose();
  }
}
