import { transformRay } from '@glowsmith/engine/editor/geometry/rays';
import type { BuildStatus } from '@glowsmith/engine/editor/scene/EditorScene3d';
import { EditorScene3d } from '@glowsmith/engine/editor/scene/EditorScene3d';
import type { ModelRaycaster } from '@glowsmith/engine/editor/scene/raycastSurface';
import type { SceneEntry, SceneIndex } from '@glowsmith/engine/editor/scene/SceneIndex';
import type { Projection } from '@glowsmith/engine/editor/viewport/Projection';
import { invertMatrix, transformPoint } from '@glowsmith/engine/math/matrix4';
import type { AssetCache3d } from '@glowsmith/engine/render/3d/AssetCache3d';
import { LOADING } from '@glowsmith/engine/render/3d/AssetCache3d';
import { findAsset } from '@glowsmith/engine/render/findAsset';
import type { Camera, Scene } from 'three';
import { Raycaster, Vector3 } from 'three';

import { createThreeCamera } from '~/graphics/gl/createThreeCamera';

import type { ScenePainter } from './ScenePainter';

/** A model with more triangles is picked by its box, because testing each would delay a tap. */
const MAX_RAYCAST_TRIANGLE_COUNT = 20_000;

/** Paints a 3D scene with three.js, and picks its models. */
export class ScenePainter3d implements ScenePainter {
  readonly scene: Scene;
  private readonly editorScene: EditorScene3d;

  constructor(
    private readonly index: SceneIndex,
    private readonly assets: AssetCache3d,
  ) {
    this.editorScene = new EditorScene3d(index, assets);
    this.scene = this.editorScene.scene;
  }

  updateEntries(ids: Iterable<string>): void {
    this.editorScene.updateEntries(ids);
  }

  animateParticles(entries: readonly SceneEntry[], elapsedSeconds: number): boolean {
    return this.editorScene.animateParticles(entries, elapsedSeconds);
  }

  /** Call it before each render, and again until `status` is `complete`. Render `scene` with `camera`. */
  prepareFrame(projection: Projection): { camera: Camera; status: BuildStatus } {
    const camera = createThreeCamera(projection);
    return { camera, status: this.editorScene.prepareFrame(camera) };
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
    this.editorScene.dispose();
  }
}
