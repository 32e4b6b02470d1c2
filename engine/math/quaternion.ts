import type { Vector3 } from '../project/primitives';
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from './angles';

export interface Quaternion {
  x: number;
  y: number;
  z: number;
  w: number;
}

/** The sine of the pitch above which yaw and roll cannot be told apart. */
const GIMBAL_LOCK_THRESHOLD = 0.9999999;

/** Declared like the runtime's `Vector`, so that V8 stores into it without allocating. */
class Rotation implements Quaternion {
  x = NaN;
  y = NaN;
  z = NaN;
  w = NaN;
}

export function createQuaternion(): Quaternion {
  const rotation = new Rotation();
  rotation.x = rotation.y = rotation.z = 0;
  rotation.w = 1;
  return rotation;
}

/** Converts Euler angles in degrees, applied in YXZ order. Writes and returns `result`. */
export function convertEulerToQuaternion(angles: Vector3, result = createQuaternion()): Quaternion {
  const halfX = (angles.x * RADIANS_PER_DEGREE) / 2;
  const halfY = (angles.y * RADIANS_PER_DEGREE) / 2;
  const halfZ = (angles.z * RADIANS_PER_DEGREE) / 2;
  const sinX = Math.sin(halfX);
  const cosX = Math.cos(halfX);
  const sinY = Math.sin(halfY);
  const cosY = Math.cos(halfY);
  const sinZ = Math.sin(halfZ);
  const cosZ = Math.cos(halfZ);
  result.x = sinX * cosY * cosZ + cosX * sinY * sinZ;
  result.y = cosX * sinY * cosZ - sinX * cosY * sinZ;
  result.z = cosX * cosY * sinZ - sinX * sinY * cosZ;
  result.w = cosX * cosY * cosZ + sinX * sinY * sinZ;
  return result;
}

/** Returns YXZ Euler angles in degrees, with x from -90 to 90. Writes and returns `result`. */
export function convertQuaternionToEuler(
  { x, y, z, w }: Quaternion,
  result: Vector3 = { x: 0, y: 0, z: 0 },
): Vector3 {
  const sinPitch = Math.max(-1, Math.min(1, 2 * (w * x - y * z)));
  result.x = Math.asin(sinPitch) * DEGREES_PER_RADIAN;
  if (Math.abs(sinPitch) < GIMBAL_LOCK_THRESHOLD) {
    result.y = Math.atan2(2 * (x * z + w * y), 1 - 2 * (x * x + y * y)) * DEGREES_PER_RADIAN;
    result.z = Math.atan2(2 * (x * y + w * z), 1 - 2 * (x * x + z * z)) * DEGREES_PER_RADIAN;
  } else {
    result.y = Math.atan2(2 * (w * y - x * z), 1 - 2 * (y * y + z * z)) * DEGREES_PER_RADIAN;
    result.z = 0;
  }
  return result;
}

/** Returns the rotation that applies `second`, then `first`. `result` may be either operand. */
export function multiplyQuaternions(
  first: Quaternion,
  second: Quaternion,
  result = createQuaternion(),
): Quaternion {
  const { x, y, z, w } = first;
  const { x: otherX, y: otherY, z: otherZ, w: otherW } = second;
  result.x = x * otherW + w * otherX + y * otherZ - z * otherY;
  result.y = y * otherW + w * otherY + z * otherX - x * otherZ;
  result.z = z * otherW + w * otherZ + x * otherY - y * otherX;
  result.w = w * otherW - x * otherX - y * otherY - z * otherZ;
  return result;
}

/** `rotation` must have unit length. `result` may be `rotation`. */
export function invertQuaternion(rotation: Quaternion, result = createQuaternion()): Quaternion {
  result.x = -rotation.x;
  result.y = -rotation.y;
  result.z = -rotation.z;
  result.w = rotation.w;
  return result;
}

/** `result` may be `vector`. */
export function rotateVector(
  rotation: Quaternion,
  vector: Vector3,
  result: Vector3 = { x: 0, y: 0, z: 0 },
): Vector3 {
  const { x, y, z, w } = rotation;
  const crossX = 2 * (y * vector.z - z * vector.y);
  const crossY = 2 * (z * vector.x - x * vector.z);
  const crossZ = 2 * (x * vector.y - y * vector.x);
  result.x = vector.x + w * crossX + y * crossZ - z * crossY;
  result.y = vector.y + w * crossY + z * crossX - x * crossZ;
  result.z = vector.z + w * crossZ + x * crossY - y * crossX;
  return result;
}
