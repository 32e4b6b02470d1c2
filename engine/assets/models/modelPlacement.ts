import type { Vector3 } from '../../project/primitives';
import type { ModelBounds } from './modelConversion';

const MIN_USUAL_SIZE_METERS = 0.05;
const MAX_USUAL_SIZE_METERS = 50;

export function getBoundsSize({ min, max }: ModelBounds): Vector3 {
  return { x: max.x - min.x, y: max.y - min.y, z: max.z - min.z };
}

/**
 * Returns 1 for a model between 5 cm and 50 m. Any other was probably exported in another unit, and
 * gets the power of ten that makes its longest side at least 0.5 m and less than 5 m.
 */
export function suggestModelScale(bounds: ModelBounds): number {
  const { x, y, z } = getBoundsSize(bounds);
  const longestSide = Math.max(x, y, z);
  if (
    longestSide === 0 ||
    (longestSide >= MIN_USUAL_SIZE_METERS && longestSide <= MAX_USUAL_SIZE_METERS)
  )
    return 1;
  return Number(`1e${-Math.floor(Math.log10(longestSide * 2))}`);
}
