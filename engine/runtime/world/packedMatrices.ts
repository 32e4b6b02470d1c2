import { MATRIX_LENGTH } from '../../math/matrix4';

/** Multiplies the matrix of slot `childIndex` by that of `parentIndex`, in place. */
export function applyParentAt(
  matrices: Float32Array,
  parentIndex: number,
  childIndex: number,
  is2d: boolean,
): void {
  const parent = parentIndex * MATRIX_LENGTH;
  const rowCount = is2d ? 2 : 3;
  for (let column = 0; column < 4; column += 1) {
    if (is2d && column === 2) continue;
    const offset = childIndex * MATRIX_LENGTH + column * 4;
    const x = matrices[offset];
    const y = matrices[offset + 1];
    const z = is2d ? 0 : matrices[offset + 2];
    for (let row = 0; row < rowCount; row += 1) {
      const translation = column === 3 ? matrices[parent + 12 + row] : 0;
      matrices[offset + row] =
        matrices[parent + row] * x +
        matrices[parent + 4 + row] * y +
        matrices[parent + 8 + row] * z +
        translation;
    }
  }
}
