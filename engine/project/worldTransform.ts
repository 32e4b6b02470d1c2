import { AppError } from '../errors/AppError';
import type { Matrix4 } from '../math/matrix4';
import {
  composeTransform,
  createIdentityMatrix,
  decomposeMatrix,
  getDeterminant,
  invertMatrix,
  multiplyMatrices,
} from '../math/matrix4';
import { getWorldMatrix } from '../math/worldMatrix';
import type { Vector3 } from './primitives';
import type { ProjectReader } from './ProjectReader';
import type { Transform } from './records/element';

const STORED_PRECISION = 1e6;

/** Removes floating-point noise and negative zero, which would otherwise reach files and fields. */
export function roundVector({ x, y, z }: Vector3): Vector3 {
  const round = (value: number): number =>
    Math.round(value * STORED_PRECISION) / STORED_PRECISION + 0;
  return { x: round(x), y: round(y), z: round(z) };
}

function getSpaceMatrix(reader: ProjectReader, elementId: string | null): Matrix4 {
  return elementId
    ? getWorldMatrix(reader, reader.getRecord('element', elementId))
    : createIdentityMatrix();
}

/**
 * Expresses a transform below one parent as the same world transform below another. A null parent
 * is the world. Shear, which a rotated child of an unevenly scaled parent has, is lost.
 */
export function convertTransform(
  reader: ProjectReader,
  transform: Transform,
  fromParentId: string | null,
  toParentId: string | null,
): Transform {
  if (fromParentId === toParentId) return transform;
  const targetMatrix = getSpaceMatrix(reader, toParentId);
  if (toParentId && getDeterminant(targetMatrix) === 0) {
    throw new AppError('editor.parentScaleZero', {
      name: reader.getRecord('element', toParentId).name,
    });
  }
  const conversion = multiplyMatrices(
    invertMatrix(targetMatrix),
    getSpaceMatrix(reader, fromParentId),
  );
  const { pos, rot, scale } = decomposeMatrix(
    multiplyMatrices(conversion, composeTransform(transform)),
  );
  // A translation keeps the rotation and scale as the creator wrote them, such as 270 or -1.
  const isTranslation = createIdentityMatrix().every(
    (value, index) => index >= 12 || Math.abs(conversion[index] - value) < 1e-9,
  );
  return isTranslation
    ? { ...transform, pos: roundVector(pos) }
    : { pos: roundVector(pos), rot: roundVector(rot), scale: roundVector(scale) };
}
