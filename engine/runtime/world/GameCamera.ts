import type { CameraView } from '../../math/CameraView';
import { DEFAULT_CAMERA_TRANSFORMS } from '../../math/CameraView';
import { createIdentityMatrix, transformDirection, transformPoint } from '../../math/matrix4';
import type { Vector2, Vector3 } from '../../project/primitives';
import { Vibration } from '../animation/Vibration';
import {
  addVector,
  copyVector,
  createVector,
  getDotProduct,
  getLength,
  getSmoothingFraction,
  interpolateVectors,
  ORIGIN,
  projectOnPlane,
  setLength,
  setVector,
  subtractVector,
  UP,
} from '../vectorMath';
import type { Entity, EntityOfKind } from './Entity';
import { getExtent } from './orientation';
import type { World } from './World';

/** The sine of the pitch from which a 3D camera counts as looking down on the ground. */
const MIN_OVERHEAD_SINE = 0.2;
/** Where a ray that misses the plane ends, in metres. */
const HORIZON_DISTANCE = 100;
const DEFAULT_SHAKE_FREQUENCY = 25;

const matrix = createIdentityMatrix();
const rayOrigin = createVector();
const rayDirection = createVector();
const planeNormal = createVector();
const point = createVector();
const extent = createVector();

function isActiveCamera(entity: Entity): entity is EntityOfKind<'camera'> {
  return entity.is('camera') && entity.props.isActive && entity.isActive;
}

/** The active camera of a world, and what it sees. */
export class GameCamera {
  readonly view: CameraView;
  /** In the camera's own axes. */
  readonly shakeOffset = createVector();
  /** The world box that the view covers: on the xy plane in 2D, and where touches land in 3D. */
  readonly viewMin = createVector();
  readonly viewMax = createVector();

  private activeEntity: EntityOfKind<'camera'> | null = null;
  private hasCameraChanges = true;
  private readonly vibration = new Vibration();
  private followedEntity: Entity | null = null;
  private followSmoothing = 0;
  private readonly followOffset = createVector();

  constructor(private readonly world: World) {
    this.view = world.game.cameraView;
  }

  /** The first active camera in tree order, or null if the default camera applies. */
  get entity(): EntityOfKind<'camera'> | null {
    if (this.hasCameraChanges) {
      this.hasCameraChanges = false;
      this.activeEntity = this.world.listInTreeOrder().find(isActiveCamera) ?? null;
    }
    return this.activeEntity;
  }

  markCamerasChanged(): void {
    this.hasCameraChanges = true;
  }

  /** Turns the default camera into an entity if the scene has none, so that it can be moved. */
  requireEntity(): EntityOfKind<'camera'> {
    return (
      this.entity ??
      this.world.spawnElement('camera', {
        name: 'Camera',
        transform: DEFAULT_CAMERA_TRANSFORMS[this.world.dimension],
      })
    );
  }

  activate(camera: Entity): void {
    const entities = this.world.listInTreeOrder();
    for (let index = 0; index < entities.length; index += 1) {
      const entity = entities[index];
      if (entity.kind === 'camera') entity.setProp('isActive', entity === camera);
    }
  }

  /** Null stops following. `smoothing` is a time constant in seconds. */
  follow(target: Entity | null, smoothing: number): void {
    if (target && target !== this.followedEntity)
      this.getCenteringOffset(target, this.followOffset);
    this.followedEntity = target;
    this.followSmoothing = smoothing;
  }

  /** Writes the offset from `target` at which the camera has it in the centre, at its present distance. */
  getCenteringOffset(target: Entity, result: Vector3): Vector3 {
    if (this.world.dimension === '2d') return copyVector(result, ORIGIN);
    const camera = this.requireEntity();
    const distance = getLength(
      subtractVector(camera.getPosition(result), target.getPosition(point)),
    );
    return camera.convertDirectionToWorld(setVector(result, 0, 0, distance));
  }

  shake(amplitude: number, seconds: number, frequency = DEFAULT_SHAKE_FREQUENCY): void {
    this.vibration.start(amplitude, frequency, seconds);
  }

  update(deltaSeconds: number): void {
    if (this.followedEntity?.isActive) {
      const camera = this.requireEntity();
      const goal = addVector(this.followedEntity.getPosition(rayOrigin), this.followOffset);
      camera.setPosition(
        interpolateVectors(
          point,
          camera.getPosition(point),
          goal,
          getSmoothingFraction(this.followSmoothing, deltaSeconds),
        ),
      );
    }
    this.vibration.advance(deltaSeconds, this.shakeOffset);
    this.updateView();
  }

  updateView(): void {
    const { entity, view, viewMin, viewMax } = this;
    if (entity) view.setCamera(entity.props, entity.getWorldMatrix(matrix));
    else view.setDefaultCamera();
    const { x, y, width, height } = view.viewport;
    setVector(viewMin, Infinity, Infinity, Infinity);
    setVector(viewMax, -Infinity, -Infinity, -Infinity);
    for (let corner = 0; corner < 4; corner += 1) {
      this.convertScreenPoint(x + (corner & 1) * width, y + (corner >> 1) * height, ORIGIN, point);
      setVector(
        viewMin,
        Math.min(viewMin.x, point.x),
        Math.min(viewMin.y, point.y),
        Math.min(viewMin.z, point.z),
      );
      setVector(
        viewMax,
        Math.max(viewMax.x, point.x),
        Math.max(viewMax.y, point.y),
        Math.max(viewMax.z, point.z),
      );
    }
  }

  /**
   * Writes the world position under a screen point. In 3D it is on a plane through `planePoint`:
   * the horizontal one if the camera looks down, and otherwise the one that faces the camera.
   */
  convertScreenPoint(
    screenX: number,
    screenY: number,
    planePoint: Vector3,
    result: Vector3,
  ): Vector3 {
    this.view.getRay(screenX, screenY, rayOrigin, rayDirection);
    if (this.world.dimension === '2d') return setVector(result, rayOrigin.x, rayOrigin.y, 0);
    transformDirection(this.view.worldMatrix, setVector(planeNormal, 0, 0, 1), planeNormal);
    if (this.isOverhead()) copyVector(planeNormal, UP);
    const distance =
      (getDotProduct(planePoint, planeNormal) - getDotProduct(rayOrigin, planeNormal)) /
      getDotProduct(rayDirection, planeNormal);
    const isHit = distance >= 0 && distance < this.view.props.farPlane;
    return addVector(
      copyVector(result, rayOrigin),
      rayDirection,
      isHit ? distance : HORIZON_DISTANCE,
    );
  }

  isOverhead(): boolean {
    return this.view.worldMatrix[9] > MIN_OVERHEAD_SINE;
  }

  /** Writes the direction in the movement plane that a stick means on this view, with the stick's length. */
  convertStick({ x, y }: Vector2, result: Vector3): Vector3 {
    const { worldMatrix } = this.view;
    const { dimension } = this.world;
    const right = setLength(
      projectOnPlane(setVector(point, worldMatrix[0], worldMatrix[1], worldMatrix[2]), dimension),
      1,
    );
    return dimension === '2d'
      ? setVector(result, right.x * x - right.y * y, right.y * x + right.x * y, 0)
      : setVector(result, right.x * x + right.z * y, 0, right.z * x - right.x * y);
  }

  /** Whether the sphere around the entity's bounds, enlarged by `margin`, reaches into the view. */
  isInView(entity: Entity, margin = 0): boolean {
    const { viewMatrix, halfWidth, halfHeight, isPerspective, props } = this.view;
    const radius = getLength(getExtent(entity, extent)) + margin;
    const { x, y, z } = transformPoint(viewMatrix, entity.getPosition(point), point);
    if (this.world.dimension === '3d' && (z > radius || -z > props.farPlane + radius)) return false;
    if (!isPerspective)
      return Math.abs(x) <= halfWidth + radius && Math.abs(y) <= halfHeight + radius;
    return (
      Math.abs(x) + z * halfWidth <= radius * Math.sqrt(1 + halfWidth ** 2) &&
      Math.abs(y) + z * halfHeight <= radius * Math.sqrt(1 + halfHeight ** 2)
    );
  }
}
