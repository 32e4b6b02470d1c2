import type { Dimension, Vector3 } from '../../project/primitives';
import type { Axis } from '../../runtime/vectorMath';
import { AXES, getLength } from '../../runtime/vectorMath';

// These functions return new vectors. Those of the runtime write in place, because it must not allocate.

export const ZERO_VECTOR: Vector3 = { x: 0, y: 0, z: 0 };
export const UNIT_VECTORS: Record<Axis, Vector3> = {
  x: { x: 1, y: 0, z: 0 },
  y: { x: 0, y: 1, z: 0 },
  z: { x: 0, y: 0, z: 1 },
};

export function listAxes(dimension: Dimension): readonly Axis[] {
  return dimension === '2d' ? AXES.slice(0, 2) : AXES;
}

export function mapAxes(getComponent: (axis: Axis) => number): Vector3 {
  return { x: getComponent('x'), y: getComponent('y'), z: getComponent('z') };
}

/** Returns `first + second * factor`. */
export function addVectors(first: Vector3, second: Vector3, factor = 1): Vector3 {
  return {
    x: first.x + second.x * factor,
    y: first.y + second.y * factor,
    z: first.z + second.z * factor,
  };
}

export function subtractVectors(first: Vector3, second: Vector3): Vector3 {
  return addVectors(first, second, -1);
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return addVectors(ZERO_VECTOR, vector, factor);
}

export function interpolateVectors(start: Vector3, end: Vector3, fraction: number): Vector3 {
  return addVectors(start, subtractVectors(end, start), fraction);
}

export function getCrossProduct(first: Vector3, second: Vector3): Vector3 {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

/** The zero vector stays zero. */
export function normalizeVector(vector: Vector3): Vector3 {
  return scaleVector(vector, 1 / (getLength(vector) || 1));
}

/** Returns the two other axes, in the order that turns counter-clockwise around `axis`. */
export function getPlaneAxes(axis: Axis): [Axis, Axis] {
  const index = AXES.indexOf(axis);
  return [AXES[(index + 1) % 3], AXES[(index + 2) % 3]];
}

const CIRCLE_SEGMENT_COUNT = 48;

/** Lists the points of a circle that is perpendicular to `axis`. The last point repeats the first. */
export function listCirclePoints(center: Vector3, axis: Axis, radius: number): Vector3[] {
  const [first, second] = getPlaneAxes(axis);
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
    return {
      ...center,
      [first]: center[first] + radius * Math.cos(angle),
      [second]: center[second] + radius * Math.sin(angle),
    };
  });
}
