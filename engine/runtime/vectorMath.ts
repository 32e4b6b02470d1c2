import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '../math/angles';
import type { Dimension, Vector3 } from '../project/primitives';

// Each function that takes `target` changes and returns it, and allocates nothing. The most used ones
// do not call `setVector`, since V8 boxes the fractions that it passes to a call that is not inlined.

/**
 * A class, because V8 gives all `{ x, y, z }` literals one shape, and some hold no numbers (the
 * schemas do). Each store into such an object allocates, and a store into this one does not. The
 * fields start as NaN, since fields that start as integers change the shape at their first fraction.
 */
class Vector implements Vector3 {
  x = NaN;
  y = NaN;
  z = NaN;
}

export type Axis = keyof Vector3;
export const AXES: readonly Axis[] = ['x', 'y', 'z'];

export const ORIGIN: Readonly<Vector3> = createVector();
export const ONES: Readonly<Vector3> = createVector(1, 1, 1);
export const UP: Readonly<Vector3> = createVector(0, 1, 0);
export const DOWN: Readonly<Vector3> = createVector(0, -1, 0);

export function createVector(x = 0, y = 0, z = 0): Vector3 {
  return setVector(new Vector(), x, y, z);
}

export function setVector(target: Vector3, x: number, y: number, z: number): Vector3 {
  target.x = x;
  target.y = y;
  target.z = z;
  return target;
}

/** Unlike `target[axis] = value`, it does not box `value`. */
export function setComponent(target: Vector3, axis: Axis, value: number): Vector3 {
  if (axis === 'x') target.x = value;
  else if (axis === 'y') target.y = value;
  else target.z = value;
  return target;
}

export function copyVector(target: Vector3, source: Vector3): Vector3 {
  target.x = source.x;
  target.y = source.y;
  target.z = source.z;
  return target;
}

export function addVector(target: Vector3, addend: Vector3, factor = 1): Vector3 {
  target.x += addend.x * factor;
  target.y += addend.y * factor;
  target.z += addend.z * factor;
  return target;
}

export function subtractVector(target: Vector3, subtrahend: Vector3): Vector3 {
  return addVector(target, subtrahend, -1);
}

export function scaleVector(target: Vector3, factor: number): Vector3 {
  target.x *= factor;
  target.y *= factor;
  target.z *= factor;
  return target;
}

export function multiplyComponents(target: Vector3, factors: Vector3): Vector3 {
  target.x *= factors.x;
  target.y *= factors.y;
  target.z *= factors.z;
  return target;
}

export function getDotProduct(first: Vector3, second: Vector3): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function getLength({ x, y, z }: Vector3): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function getDistance(first: Vector3, second: Vector3): number {
  return Math.sqrt(
    (first.x - second.x) ** 2 + (first.y - second.y) ** 2 + (first.z - second.z) ** 2,
  );
}

/** The zero vector stays zero. */
export function setLength(target: Vector3, length: number): Vector3 {
  const { x, y, z } = target;
  const factor = length / (Math.sqrt(x * x + y * y + z * z) || 1);
  target.x = x * factor;
  target.y = y * factor;
  target.z = z * factor;
  return target;
}

export function limitLength(target: Vector3, maxLength: number): Vector3 {
  return getLength(target) > maxLength ? setLength(target, maxLength) : target;
}

export function interpolateVectors(
  target: Vector3,
  start: Vector3,
  end: Vector3,
  fraction: number,
): Vector3 {
  target.x = start.x + (end.x - start.x) * fraction;
  target.y = start.y + (end.y - start.y) * fraction;
  target.z = start.z + (end.z - start.z) * fraction;
  return target;
}

export function moveVectorTowards(target: Vector3, goal: Vector3, maxDistance: number): Vector3 {
  const distance = getDistance(target, goal);
  return distance <= Math.max(0, maxDistance) || distance === 0
    ? copyVector(target, goal)
    : interpolateVectors(target, target, goal, maxDistance / distance);
}

/** Clamps each component. */
export function clampVector(target: Vector3, min: Vector3, max: Vector3): Vector3 {
  return setVector(
    target,
    clamp(target.x, min.x, max.x),
    clamp(target.y, min.y, max.y),
    clamp(target.z, min.z, max.z),
  );
}

export function isSameVector(first: Vector3, second: Vector3): boolean {
  return first.x === second.x && first.y === second.y && first.z === second.z;
}

export function isFiniteVector({ x, y, z }: Vector3): boolean {
  return Number.isFinite(x + y + z);
}

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

export function moveNumberTowards(value: number, goal: number, maxChange: number): number {
  return value + clamp(goal - value, -maxChange, maxChange);
}

/** Returns the equivalent angle from -180 to 180. */
export function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.floor(degrees / 360 + 0.5);
}

/** Returns how much of a gap exponential smoothing with `timeConstant` closes in `deltaSeconds`. */
export function getSmoothingFraction(timeConstant: number, deltaSeconds: number): number {
  return timeConstant > 0 ? 1 - Math.exp(-deltaSeconds / timeConstant) : 1;
}

/** A heading is an angle in degrees: from +x about z in 2D, and from +z about y in 3D. */
export function getHeading(dimension: Dimension, { x, y, z }: Vector3): number {
  return (dimension === '2d' ? Math.atan2(y, x) : Math.atan2(x, z)) * DEGREES_PER_RADIAN;
}

export function setToHeading(target: Vector3, dimension: Dimension, heading: number): Vector3 {
  const sine = Math.sin(heading * RADIANS_PER_DEGREE);
  const cosine = Math.cos(heading * RADIANS_PER_DEGREE);
  return dimension === '2d'
    ? setVector(target, cosine, sine, 0)
    : setVector(target, sine, 0, cosine);
}

/** Removes the component that leaves the movement plane: z in 2D, and y in 3D. */
export function projectOnPlane(target: Vector3, dimension: Dimension): Vector3 {
  if (dimension === '2d') target.z = 0;
  else target.y = 0;
  return target;
}
