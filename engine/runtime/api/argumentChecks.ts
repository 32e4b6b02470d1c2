import { AppError } from '../../errors/AppError';
import type { Vector3 } from '../../project/primitives';
import { isFiniteVector } from '../vectorMath';

/** Throws `runtime.numberNotFinite`, which points the creator at a division by zero. */
export function checkNumber(value: number): number {
  if (!Number.isFinite(value)) throw new AppError('runtime.numberNotFinite');
  return value;
}

export function checkVector(vector: Vector3): Vector3 {
  if (!isFiniteVector(vector)) throw new AppError('runtime.numberNotFinite');
  return vector;
}
