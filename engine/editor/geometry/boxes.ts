import type { Bounds } from '../../math/elementBounds';
import type { Vector3 } from '../../project/primitives';
import type { Axis } from '../../runtime/vectorMath';
import { AXES } from '../../runtime/vectorMath';
import { interpolateVectors, mapAxes, subtractVectors } from './vectors';

export function getBoundsCenter({ min, max }: Bounds): Vector3 {
  return interpolateVectors(min, max, 0.5);
}

export function getBoundsSize({ min, max }: Bounds): Vector3 {
  return subtractVectors(max, min);
}

export function createBounds(center: Vector3, size: Vector3): Bounds {
  return {
    min: mapAxes((axis) => center[axis] - size[axis] / 2),
    max: mapAxes((axis) => center[axis] + size[axis] / 2),
  };
}

export function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return {
    min: mapAxes((axis) => Math.min(first.min[axis], second.min[axis])),
    max: mapAxes((axis) => Math.max(first.max[axis], second.max[axis])),
  };
}

export function listBoundsCorners({ min, max }: Bounds): Vector3[] {
  return [min.z, max.z].flatMap((z) =>
    [min.y, max.y].flatMap((y) => [min.x, max.x].map((x) => ({ x, y, z }))),
  );
}

/** `side` is -1 for the face at the minimum of `axis` and 1 for the face at the maximum. */
export function getFaceCenter(bounds: Bounds, axis: Axis, side: number): Vector3 {
  return { ...getBoundsCenter(bounds), [axis]: (side < 0 ? bounds.min : bounds.max)[axis] };
}

/** Returns the edges as polylines: one rectangle for a box without depth, else all twelve edges. */
export function listBoundsOutlines({ min, max }: Bounds): Vector3[][] {
  const createFace = (z: number): Vector3[] =>
    [
      [min.x, min.y],
      [max.x, min.y],
      [max.x, max.y],
      [min.x, max.y],
      [min.x, min.y],
    ].map(([x, y]) => ({ x, y, z }));
  const backFace = createFace(min.z);
  if (min.z === max.z) return [backFace];
  return [
    backFace,
    createFace(max.z),
    ...backFace.slice(1).map((corner) => [corner, { ...corner, z: max.z }]),
  ];
}

export function overlapsInPlane(first: Bounds, second: Bounds): boolean {
  return (
    first.min.x <= second.max.x &&
    first.max.x >= second.min.x &&
    first.min.y <= second.max.y &&
    first.max.y >= second.min.y
  );
}

export function getLongestSide(bounds: Bounds): number {
  return Math.max(...AXES.map((axis) => bounds.max[axis] - bounds.min[axis]));
}
