import type { Bounds } from '../../math/elementBounds';
import type { Matrix4 } from '../../math/matrix4';
import { transformDirection, transformPoint } from '../../math/matrix4';
import type { MeshGeometry } from '../../math/primitiveGeometry';
import type { Vector3 } from '../../project/primitives';
import { AXES, getDotProduct } from '../../runtime/vectorMath';
import { addVectors, getCrossProduct, subtractVectors } from './vectors';

/** Distances along a ray are in lengths of `direction`, so `transformRay` preserves them. */
export interface Ray {
  origin: Vector3;
  direction: Vector3;
}

const PARALLEL_THRESHOLD = 1e-9;

export function transformRay(matrix: Matrix4, { origin, direction }: Ray): Ray {
  return {
    origin: transformPoint(matrix, origin),
    direction: transformDirection(matrix, direction),
  };
}

export function getRayPoint({ origin, direction }: Ray, distance: number): Vector3 {
  return addVectors(origin, direction, distance);
}

/** Returns null if the plane is parallel to the ray or behind its origin. */
export function intersectPlane(ray: Ray, planePoint: Vector3, normal: Vector3): Vector3 | null {
  const slope = getDotProduct(ray.direction, normal);
  const distance = getDotProduct(subtractVectors(planePoint, ray.origin), normal) / slope;
  return Math.abs(slope) < PARALLEL_THRESHOLD || distance < 0 ? null : getRayPoint(ray, distance);
}

/** Returns the distance at which the ray enters `bounds`, grown by `padding`, or null. */
export function intersectBounds(
  { origin, direction }: Ray,
  { min, max }: Bounds,
  padding = 0,
): number | null {
  let entryDistance = 0;
  let exitDistance = Infinity;
  for (let index = 0; index < 3; index += 1) {
    const axis = AXES[index];
    const low = min[axis] - padding - origin[axis];
    const high = max[axis] + padding - origin[axis];
    const slope = direction[axis];
    if (slope === 0) {
      if (low > 0 || high < 0) return null;
      continue;
    }
    entryDistance = Math.max(entryDistance, (slope > 0 ? low : high) / slope);
    exitDistance = Math.min(exitDistance, (slope > 0 ? high : low) / slope);
  }
  return entryDistance <= exitDistance ? entryDistance : null;
}

/** Returns the distance of the nearest triangle, or null (Möller-Trumbore). */
export function intersectGeometry(
  { origin, direction }: Ray,
  { positions, indices }: MeshGeometry,
): number | null {
  const readVertex = (index: number): Vector3 => {
    const offset = indices[index] * 3;
    return { x: positions[offset], y: positions[offset + 1], z: positions[offset + 2] };
  };
  let nearestDistance = Infinity;
  for (let index = 0; index < indices.length; index += 3) {
    const vertex = readVertex(index);
    const firstEdge = subtractVectors(readVertex(index + 1), vertex);
    const secondEdge = subtractVectors(readVertex(index + 2), vertex);
    const firstCross = getCrossProduct(direction, secondEdge);
    const determinant = getDotProduct(firstEdge, firstCross);
    const offset = subtractVectors(origin, vertex);
    const secondCross = getCrossProduct(offset, firstEdge);
    const u = getDotProduct(offset, firstCross) / determinant;
    const v = getDotProduct(direction, secondCross) / determinant;
    const distance = getDotProduct(secondEdge, secondCross) / determinant;
    if (u >= 0 && v >= 0 && u + v <= 1 && distance >= 0)
      nearestDistance = Math.min(nearestDistance, distance);
  }
  return nearestDistance === Infinity ? null : nearestDistance;
}

/** Returns the offset along a line, whose `lineDirection` has unit length, of its point nearest to the ray. */
export function getNearestOffsetOnLine(
  ray: Ray,
  linePoint: Vector3,
  lineDirection: Vector3,
): number | null {
  const normal = getCrossProduct(ray.direction, getCrossProduct(lineDirection, ray.direction));
  const slope = getDotProduct(lineDirection, normal);
  if (Math.abs(slope) < PARALLEL_THRESHOLD) return null;
  const offset = getDotProduct(subtractVectors(ray.origin, linePoint), normal) / slope;
  // Past the line's vanishing point, the nearest point is behind the camera.
  const isBehind =
    getDotProduct(
      subtractVectors(addVectors(linePoint, lineDirection, offset), ray.origin),
      ray.direction,
    ) < 0;
  return isBehind ? null : offset;
}
