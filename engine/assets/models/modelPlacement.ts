import type { ModelBounds } from './modelConversion';

const MIN_USUAL_SIZE_METERS = 0.05;
const MAX_USUAL_SIZE_METERS = 50;

function getLongestSide({ min, max }: ModelBounds): number {
  return Math.max(max.x - min.x, max.y - min.y, max.z - min.z);
}

/** Whether the scaled model measures between 5 cm and 50 m, or has no size at all. */
export function hasUsualSize(bounds: ModelBounds, scale: number): boolean {
  const size = getLongestSide(bounds) * scale;
  return size === 0 || (size >= MIN_USUAL_SIZE_METERS && size <= MAX_USUAL_SIZE_METERS);
}

/**
 * Returns 1 for a model of usual size. Any other was probably exported in another unit, and gets
 * the power of ten that makes its longest side at least 0.5 m and less than 5 m.
 */
export function suggestModelScale(bounds: ModelBounds): number {
  if (hasUsualSize(bounds, 1)) return 1;
  return Number(`1e${-Math.floor(Math.log10(getLongestSide(bounds) * 2))}`);
}
