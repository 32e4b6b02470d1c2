import { getBoundsCenter, getBoundsSize } from '../../editor/geometry/boxes';
import { mapAxes, subtractVectors } from '../../editor/geometry/vectors';
import { AppError } from '../../errors/AppError';
import { DEFAULT_TRANSFORM } from '../../project/records/element';
import { roundVector } from '../../project/worldTransform';
import { AXES } from '../../runtime/vectorMath';
import { countTriangles, createFaceMesh, flattenVectors } from './faceMesh';
import type { Part } from './modelDocument';
import { getPositionBounds, getShapeBounds, getShapeMesh } from './partGeometry';
import type { SolidKernel } from './SolidKernel';

/** It bounds the size of a result, which the app's thread parses and stores in one step. */
export const MAX_OPERAND_TRIANGLE_COUNT = 20_000;
/** In cubic metres. */
const VOLUME_TOLERANCE = 1e-9;

function checkTriangleCount(parts: readonly Part[]): void {
  const triangleCount = parts.reduce(
    (count, { shape }) => count + countTriangles(getShapeMesh(shape)),
    0,
  );
  if (triangleCount > MAX_OPERAND_TRIANGLE_COUNT)
    throw new AppError('tools.tooManyTriangles', { limit: MAX_OPERAND_TRIANGLE_COUNT });
}

/**
 * Rounding keeps slanted faces from being exactly flush, which would leave a skin over a cut, or a gap in
 * a union. A slanted part therefore grows by the kernel's margin on each side.
 */
function createOverlappingSolid<Solid>(kernel: SolidKernel<Solid>, part: Part): Solid {
  const { transform } = part;
  if (AXES.every((axis) => transform.rot[axis] % 90 === 0)) return kernel.createSolid(part);
  const size = getBoundsSize(getShapeBounds(part.shape));
  const scale = mapAxes((axis) => {
    const growth = (2 * kernel.flushMargin) / (size[axis] || 1);
    return transform.scale[axis] + Math.sign(transform.scale[axis]) * growth;
  });
  return kernel.createSolid({ ...part, transform: { ...transform, scale } });
}

/** Returns `part` with the shape of `solid`, and with its origin at the shape's centre. */
function applySolid<Solid>(kernel: SolidKernel<Solid>, part: Part, solid: Solid): Part {
  const corners = kernel.listCorners(solid);
  const pos = roundVector(getBoundsCenter(getPositionBounds(flattenVectors(corners))));
  const mesh = createFaceMesh(corners.map((corner) => subtractVectors(corner, pos)));
  return { ...part, shape: { type: 'mesh', mesh }, transform: { ...DEFAULT_TRANSFORM, pos } };
}

/** Returns one part, with the id and appearance of the first of `parts`. */
export function uniteParts<Solid>(kernel: SolidKernel<Solid>, parts: readonly Part[]): Part {
  checkTriangleCount(parts);
  const union = kernel.uniteSolids(parts.map((part) => createOverlappingSolid(kernel, part)));
  return applySolid(kernel, { ...parts[0], groupId: null }, union);
}

/** Returns what `cutters` leave of each of `targets`. Throws if they remove no volume, or all of it. */
export function subtractParts<Solid>(
  kernel: SolidKernel<Solid>,
  targets: readonly Part[],
  cutters: readonly Part[],
): Part[] {
  checkTriangleCount([...targets, ...cutters]);
  const cutterSolids = cutters.map((cutter) => createOverlappingSolid(kernel, cutter));
  const remainders = targets.flatMap((target) => {
    const solid = kernel.createSolid(target);
    const difference = kernel.subtractSolids(solid, cutterSolids);
    const remainingVolume = kernel.measureVolume(difference);
    if (remainingVolume < VOLUME_TOLERANCE) return [];
    return kernel.measureVolume(solid) - remainingVolume < VOLUME_TOLERANCE
      ? target
      : applySolid(kernel, target, difference);
  });
  if (remainders.length === 0) throw new AppError('tools.nothingRemains');
  if (targets.every((target) => remainders.includes(target))) throw new AppError('tools.noOverlap');
  return remainders;
}
