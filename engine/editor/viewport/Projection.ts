import type { Bounds } from '../../math/elementBounds';
import { convertEulerToQuaternion, rotateVector } from '../../math/quaternion';
import type { Vector2, Vector3 } from '../../project/primitives';
import { getDotProduct } from '../../runtime/vectorMath';
import { listBoundsCorners } from '../geometry/boxes';
import type { Ray } from '../geometry/rays';
import type { ScreenRectangle } from '../geometry/screenPoints';
import { getEnclosingRectangle } from '../geometry/screenPoints';
import {
  addVectors,
  interpolateVectors,
  normalizeVector,
  scaleVector,
  subtractVectors,
  UNIT_VECTORS,
} from '../geometry/vectors';

/** The editor's own camera. A 2D view is an orthographic one with no yaw or pitch. */
export interface ViewportCamera {
  /** The world point at the centre of the viewport, which an orbit turns around. */
  target: Vector3;
  /** In degrees. At 0 and 0 the camera looks along -z; a negative pitch looks down. */
  yaw: number;
  pitch: number;
  /** The scale, in dp, at the depth of `target`. */
  pixelsPerMeter: number;
  isOrthographic: boolean;
}

export interface ViewportSize {
  width: number;
  height: number;
}

/** In dp. It is fixed, so that resizing or rotating the viewport keeps the scene's scale. */
export const FOCAL_LENGTH = 620;
const ORTHOGRAPHIC_DISTANCE = 1000;
const NEAR_DEPTH = 0.01;

/** Converts between world space and viewport points (dp from the top left, y down). */
export class Projection {
  readonly right: Vector3;
  readonly up: Vector3;
  readonly forward: Vector3;
  readonly position: Vector3;
  readonly targetDistance: number;

  constructor(
    readonly camera: ViewportCamera,
    readonly size: ViewportSize,
  ) {
    const rotation = convertEulerToQuaternion({ x: camera.pitch, y: camera.yaw, z: 0 });
    this.right = rotateVector(rotation, UNIT_VECTORS.x);
    this.up = rotateVector(rotation, UNIT_VECTORS.y);
    this.forward = scaleVector(rotateVector(rotation, UNIT_VECTORS.z), -1);
    this.targetDistance = camera.isOrthographic
      ? ORTHOGRAPHIC_DISTANCE
      : FOCAL_LENGTH / camera.pixelsPerMeter;
    this.position = addVectors(camera.target, this.forward, -this.targetDistance);
  }

  getDepth(point: Vector3): number {
    return getDotProduct(subtractVectors(point, this.position), this.forward);
  }

  isInFront(point: Vector3): boolean {
    return this.getDepth(point) > NEAR_DEPTH;
  }

  getPixelsPerMeter(point: Vector3): number {
    return this.camera.isOrthographic
      ? this.camera.pixelsPerMeter
      : FOCAL_LENGTH / Math.max(this.getDepth(point), NEAR_DEPTH);
  }

  /** Meaningful only for a point that `isInFront`. */
  projectPoint(point: Vector3): Vector2 {
    const offset = subtractVectors(point, this.camera.target);
    const scale = this.getPixelsPerMeter(point);
    return {
      x: this.size.width / 2 + getDotProduct(offset, this.right) * scale,
      y: this.size.height / 2 - getDotProduct(offset, this.up) * scale,
    };
  }

  /** Projects the parts of a polyline that are in front of the camera. */
  projectPolyline(points: readonly Vector3[]): Vector2[][] {
    const depths = points.map((point) => this.getDepth(point) - NEAR_DEPTH);
    const parts: Vector2[][] = [[]];
    points.forEach((point, index) => {
      const [previousDepth, depth] = [depths[Math.max(index - 1, 0)], depths[index]];
      if (previousDepth > 0 !== depth > 0) {
        if (depth > 0) parts.push([]);
        const crossing = interpolateVectors(
          points[index - 1],
          point,
          previousDepth / (previousDepth - depth),
        );
        parts[parts.length - 1].push(this.projectPoint(crossing));
      }
      if (depth > 0) parts[parts.length - 1].push(this.projectPoint(point));
    });
    return parts.filter((part) => part.length > 1);
  }

  projectBounds(bounds: Bounds): ScreenRectangle {
    return getEnclosingRectangle(
      listBoundsCorners(bounds).map((corner) => this.projectPoint(corner)),
    );
  }

  /** Returns the world point that appears at `point` and has the depth of the camera's target. */
  unprojectPoint({ x, y }: Vector2): Vector3 {
    const { target, pixelsPerMeter } = this.camera;
    const alongRight = addVectors(target, this.right, (x - this.size.width / 2) / pixelsPerMeter);
    return addVectors(alongRight, this.up, (this.size.height / 2 - y) / pixelsPerMeter);
  }

  getRay(point: Vector2): Ray {
    const worldPoint = this.unprojectPoint(point);
    return this.camera.isOrthographic
      ? {
          origin: addVectors(worldPoint, this.forward, -this.targetDistance),
          direction: this.forward,
        }
      : {
          origin: this.position,
          direction: normalizeVector(subtractVectors(worldPoint, this.position)),
        };
  }
}
