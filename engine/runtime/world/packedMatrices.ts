import type { Matrix4 } from '../../math/matrix4';
import { MATRIX_LENGTH } from '../../math/matrix4';

/** A 2D matrix is packed as x and y of its x axis, of its y axis, and of its translation. */
export const PLANAR_MATRIX_LENGTH = 6;

export function getMatrixLength(is2d: boolean): number {
  return is2d ? PLANAR_MATRIX_LENGTH : MATRIX_LENGTH;
}

/** Copies the matrix of slot `index` to `result`. In 2D it writes only the entries 0, 1, 4, 5, 12 and 13. */
export function readMatrixAt(
  matrices: Float32Array,
  index: number,
  is2d: boolean,
  result: Matrix4,
): Matrix4 {
  const offset = index * getMatrixLength(is2d);
  if (is2d) {
    result[0] = matrices[offset];
    result[1] = matrices[offset + 1];
    result[4] = matrices[offset + 2];
    result[5] = matrices[offset + 3];
    result[12] = matrices[offset + 4];
    result[13] = matrices[offset + 5];
  } else {
    for (let entry = 0; entry < MATRIX_LENGTH; entry += 1) result[entry] = matrices[offset + entry];
  }
  return result;
}

/** Multiplies the matrix of slot `childIndex` by that of `parentIndex`, in place. */
export function applyParentAt(
  matrices: Float32Array,
  parentIndex: number,
  childIndex: number,
  is2d: boolean,
): void {
  const matrixLength = getMatrixLength(is2d);
  const axisCount = is2d ? 2 : 3;
  const columnLength = is2d ? 2 : 4;
  const parent = parentIndex * matrixLength;
  for (let column = 0; column <= axisCount; column += 1) {
    const offset = childIndex * matrixLength + column * columnLength;
    const x = matrices[offset];
    const y = matrices[offset + 1];
    const z = is2d ? 0 : matrices[offset + 2];
    for (let row = 0; row < axisCount; row += 1) {
      const translation =
        column === axisCount ? matrices[parent + axisCount * columnLength + row] : 0;
      matrices[offset + row] =
        matrices[parent + row] * x +
        matrices[parent + columnLength + row] * y +
        matrices[parent + 2 * columnLength + row] * z +
        translation;
    }
  }
}
