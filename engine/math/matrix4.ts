import type { Vector3 } from '../project/primitives';
import type { Transform } from '../project/records/element';
import type { Quaternion } from './quaternion';
import { convertEulerToQuaternion, convertQuaternionToEuler, createQuaternion } from './quaternion';

/**
 * An affine transform as 16 numbers in column-major order, as WebGL and three.js store it.
 * A function that takes `result` writes it and allocates nothing.
 */
export type Matrix4 = number[] | Float32Array | Float64Array;

export const MATRIX_LENGTH = 16;

export function createIdentityMatrix(): number[] {
  return [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1];
}

/** Scales, then rotates, then translates. */
export function composeMatrix(
  position: Vector3,
  rotation: Quaternion,
  scale: Vector3,
  result: Matrix4 = createIdentityMatrix(),
): Matrix4 {
  const { x, y, z, w } = rotation;
  result[0] = (1 - 2 * (y * y + z * z)) * scale.x;
  result[1] = 2 * (x * y + w * z) * scale.x;
  result[2] = 2 * (x * z - w * y) * scale.x;
  result[4] = 2 * (x * y - w * z) * scale.y;
  result[5] = (1 - 2 * (x * x + z * z)) * scale.y;
  result[6] = 2 * (y * z + w * x) * scale.y;
  result[8] = 2 * (x * z + w * y) * scale.z;
  result[9] = 2 * (y * z - w * x) * scale.z;
  result[10] = (1 - 2 * (x * x + y * y)) * scale.z;
  result[12] = position.x;
  result[13] = position.y;
  result[14] = position.z;
  result[3] = result[7] = result[11] = 0;
  result[15] = 1;
  return result;
}

const scratchRotation = createQuaternion();

export function composeTransform({ pos, rot, scale }: Transform, result?: Matrix4): Matrix4 {
  return composeMatrix(pos, convertEulerToQuaternion(rot, scratchRotation), scale, result);
}

/** Returns the matrix that applies `child`, then `parent`. `result` may be `child` only. */
export function multiplyMatrices(
  parent: Matrix4,
  child: Matrix4,
  result: Matrix4 = createIdentityMatrix(),
): Matrix4 {
  for (let column = 0; column < MATRIX_LENGTH; column += 4) {
    const x = child[column];
    const y = child[column + 1];
    const z = child[column + 2];
    const w = child[column + 3];
    for (let row = 0; row < 4; row += 1) {
      result[column + row] =
        parent[row] * x + parent[4 + row] * y + parent[8 + row] * z + parent[12 + row] * w;
    }
  }
  return result;
}

/** Negative for a matrix that mirrors, and 0 for one that flattens. */
export function getDeterminant(matrix: Matrix4, offset = 0): number {
  return (
    matrix[offset] *
      (matrix[offset + 5] * matrix[offset + 10] - matrix[offset + 6] * matrix[offset + 9]) +
    matrix[offset + 1] *
      (matrix[offset + 6] * matrix[offset + 8] - matrix[offset + 4] * matrix[offset + 10]) +
    matrix[offset + 2] *
      (matrix[offset + 4] * matrix[offset + 9] - matrix[offset + 5] * matrix[offset + 8])
  );
}

/** A matrix with a zero scale has no inverse: the result then maps every point to the origin. `result` must not be `matrix`. */
export function invertMatrix(matrix: Matrix4, result: Matrix4 = createIdentityMatrix()): Matrix4 {
  const determinant = getDeterminant(matrix);
  const factor = determinant === 0 ? 0 : 1 / determinant;
  for (let row = 0; row < 3; row += 1) {
    // Each row of the inverse is the cross product of the two other columns.
    const first = ((row + 1) % 3) * 4;
    const second = ((row + 2) % 3) * 4;
    const x =
      (matrix[first + 1] * matrix[second + 2] - matrix[first + 2] * matrix[second + 1]) * factor;
    const y = (matrix[first + 2] * matrix[second] - matrix[first] * matrix[second + 2]) * factor;
    const z = (matrix[first] * matrix[second + 1] - matrix[first + 1] * matrix[second]) * factor;
    result[row] = x;
    result[4 + row] = y;
    result[8 + row] = z;
    result[12 + row] = -(x * matrix[12] + y * matrix[13] + z * matrix[14]);
  }
  result[3] = result[7] = result[11] = 0;
  result[15] = 1;
  return result;
}

/** Applies the rotation and scale alone. `result` may be `direction`. */
export function transformDirection(
  matrix: Matrix4,
  { x, y, z }: Vector3,
  result: Vector3 = { x: 0, y: 0, z: 0 },
): Vector3 {
  result.x = matrix[0] * x + matrix[4] * y + matrix[8] * z;
  result.y = matrix[1] * x + matrix[5] * y + matrix[9] * z;
  result.z = matrix[2] * x + matrix[6] * y + matrix[10] * z;
  return result;
}

/** `result` may be `point`. */
export function transformPoint(
  matrix: Matrix4,
  point: Vector3,
  result: Vector3 = { x: 0, y: 0, z: 0 },
): Vector3 {
  transformDirection(matrix, point, result);
  result.x += matrix[12];
  result.y += matrix[13];
  result.z += matrix[14];
  return result;
}

/** Reads the rotation of `matrix`, whose columns have the signed lengths `scale`. */
function extractRotation(matrix: Matrix4, scale: Vector3): Quaternion {
  const read = (row: number, column: number, length: number): number =>
    length === 0 ? Number(row === column) : matrix[column * 4 + row] / length;
  const [xx, xy, xz] = [0, 1, 2].map((row) => read(row, 0, scale.x));
  const [yx, yy, yz] = [0, 1, 2].map((row) => read(row, 1, scale.y));
  const [zx, zy, zz] = [0, 1, 2].map((row) => read(row, 2, scale.z));
  // Each candidate is the quaternion times one of its components. The longest is the most exact.
  const candidates = [
    [yz - zy, zx - xz, xy - yx, 1 + xx + yy + zz],
    [1 + xx - yy - zz, yx + xy, zx + xz, yz - zy],
    [yx + xy, 1 - xx + yy - zz, zy + yz, zx - xz],
    [zx + xz, zy + yz, 1 - xx - yy + zz, xy - yx],
  ];
  const lengths = candidates.map((candidate) => Math.hypot(...candidate));
  const length = Math.max(...lengths);
  const [x, y, z, w] = candidates[lengths.indexOf(length)].map((value) => value / length);
  return { x, y, z, w };
}

/** Shear is lost, and a mirroring matrix gets a negative x scale. */
export function decomposeMatrix(matrix: Matrix4): Transform {
  const scale = {
    x: Math.hypot(matrix[0], matrix[1], matrix[2]) * (getDeterminant(matrix) < 0 ? -1 : 1),
    y: Math.hypot(matrix[4], matrix[5], matrix[6]),
    z: Math.hypot(matrix[8], matrix[9], matrix[10]),
  };
  return {
    pos: { x: matrix[12], y: matrix[13], z: matrix[14] },
    rot: convertQuaternionToEuler(extractRotation(matrix, scale)),
    scale,
  };
}
