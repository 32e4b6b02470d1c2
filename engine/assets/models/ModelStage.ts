import type { BufferGeometry, Camera } from 'three';
import {
  BoxGeometry,
  CapsuleGeometry,
  Color,
  EdgesGeometry,
  GridHelper,
  Group,
  LineBasicMaterial,
  LineSegments,
  MathUtils,
  Mesh,
  PerspectiveCamera,
  Scene,
  SphereGeometry,
  Vector3,
} from 'three';

import { createSceneRecord } from '../../project/createProject';
import type { ColliderShape } from '../../project/records/asset';
import { bakeModel } from '../../render/3d/bakeModel';
import { Environment3d } from '../../render/3d/Environment3d';
import type { ImageDecoder, Model } from '../../render/3d/loadModel';
import { disposeModel, listMeshes, loadModel } from '../../render/3d/loadModel';
import { ModelAnimator } from '../../render/3d/ModelAnimator';
import { readNodeMatrix } from '../../render/3d/ModelCopy';
import type { ModelBounds } from './modelConversion';

const FIELD_OF_VIEW_DEGREES = 30;
const GRID_SIZE = 3;
const GRID_DIVISION_COUNT = 12;
/** A model without clips that has more meshes is baked, because each mesh takes a draw call in each frame. */
const MAX_UNBAKED_MESH_COUNT = 64;

/** Angles are in degrees. At zoom 1 the model's bounding sphere fills the view. */
export interface OrbitView {
  yaw: number;
  pitch: number;
  zoom: number;
}
export const DEFAULT_ORBIT_VIEW: OrbitView = { yaw: 32, pitch: 20, zoom: 1 };

export interface StageDecoration {
  backgroundColor: string;
  gridColor: string;
  colliderColor: string;
  colliderShape?: ColliderShape;
}

function createColliderGeometry(
  shape: Exclude<ColliderShape, 'mesh'>,
  { x, y, z }: Vector3,
): BufferGeometry {
  if (shape === 'box') return new BoxGeometry(x, y, z);
  if (shape === 'circle') return new SphereGeometry(Math.max(x, y, z) / 2, 16, 10);
  const diameter = Math.max(x, z);
  return new CapsuleGeometry(diameter / 2, Math.max(0, y - diameter), 5, 16);
}

/** One model in the light of a new scene, centred and scaled to a radius of 1. It owns the model. */
export class ModelStage {
  readonly scene = new Scene();
  private readonly camera = new PerspectiveCamera(FIELD_OF_VIEW_DEGREES, 1, 0.05, 100);
  private readonly environment = new Environment3d(this.scene);
  private readonly animator: ModelAnimator;
  private readonly size: Vector3;
  private helpers: LineSegments<BufferGeometry, LineBasicMaterial>[] = [];

  /** `bytes` is a plain GLB file. The caller disposes the stage. */
  static async load(
    bytes: Uint8Array,
    bounds: ModelBounds,
    decodeImage: ImageDecoder,
  ): Promise<ModelStage> {
    const model = await loadModel(bytes, decodeImage);
    const needsBaking =
      model.clips.length === 0 && listMeshes(model.root).length > MAX_UNBAKED_MESH_COUNT;
    return new ModelStage(needsBaking ? await bakeModel(model) : model, bounds);
  }

  constructor(
    private readonly model: Model,
    { min, max }: ModelBounds,
  ) {
    const sceneRecord = createSceneRecord('Preview');
    this.environment.applyScene({
      ...sceneRecord,
      environment: { ...sceneRecord.environment, hasShadows: false },
    });
    this.scene.background = null;
    this.animator = new ModelAnimator(model.root, model.clips);

    const scale = 2 / (new Vector3().copy(max).distanceTo(min) || 1);
    this.size = new Vector3().subVectors(max, min).multiplyScalar(scale);
    const holder = new Group();
    if (model.parts)
      for (const { geometry, material } of model.parts) holder.add(new Mesh(geometry, material));
    else holder.add(model.root);
    holder.scale.setScalar(scale);
    holder.position.addVectors(min, max).multiplyScalar(-scale / 2);
    this.scene.add(holder);
    holder.updateMatrix();
    this.environment.modelLighting.addSource({
      lights: model.lights,
      matrix: holder.matrix,
      readPosedMatrix: (nodeName, target) => readNodeMatrix(holder, nodeName, target),
    });
  }

  /** Adds a background, a floor grid and the outline of a collider. A mesh collider is the model itself. */
  decorate({ backgroundColor, gridColor, colliderColor, colliderShape }: StageDecoration): void {
    this.removeHelpers();
    this.scene.background = new Color(backgroundColor);
    const grid = new GridHelper(GRID_SIZE, GRID_DIVISION_COUNT, gridColor, gridColor);
    grid.position.y = -this.size.y / 2 - 0.002;
    this.helpers.push(grid);
    if (colliderShape && colliderShape !== 'mesh') {
      const edges = new EdgesGeometry(createColliderGeometry(colliderShape, this.size));
      this.helpers.push(new LineSegments(edges, new LineBasicMaterial({ color: colliderColor })));
    }
    this.scene.add(...this.helpers);
  }

  /** Loops the clip. A `clipName` of '' is the rest pose. */
  setPose(clipName: string, elapsedSeconds: number): void {
    const duration = this.model.clips.find(({ name }) => name === clipName)?.duration;
    const timeSeconds = duration ? elapsedSeconds % duration : 0;
    this.animator.applyPose({
      clipName,
      timeSeconds,
      previousClipName: '',
      previousTimeSeconds: 0,
      blendWeight: 1,
    });
  }

  /** Returns the camera to render `scene` with. */
  prepareFrame({ yaw, pitch, zoom }: OrbitView, aspectRatio: number): Camera {
    const { camera } = this;
    const halfAngle = Math.atan(
      Math.tan(MathUtils.degToRad(FIELD_OF_VIEW_DEGREES / 2)) * Math.min(1, aspectRatio),
    );
    camera.aspect = aspectRatio;
    camera.position.setFromSphericalCoords(
      1 / Math.sin(halfAngle) / zoom,
      MathUtils.degToRad(90 - pitch),
      MathUtils.degToRad(yaw),
    );
    camera.lookAt(0, 0, 0);
    camera.updateProjectionMatrix();
    camera.updateMatrixWorld();
    this.environment.placeLights(camera);
    return camera;
  }

  dispose(): void {
    this.removeHelpers();
    this.environment.dispose();
    disposeModel(this.model);
  }

  private removeHelpers(): void {
    for (const helper of this.helpers) {
      helper.removeFromParent();
      helper.geometry.dispose();
      helper.material.dispose();
    }
    this.helpers = [];
  }
}
