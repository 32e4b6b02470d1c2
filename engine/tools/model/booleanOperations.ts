import jscad from '@jscad/modeling';
import type { geometries } from '@jscad/modeling';

import { getBoundsCenter } from '../../editor/geometry/boxes';
import { subtractVectors } from '../../editor/geometry/vectors';
import { AppError } from '../../errors/AppError';
import { composeTransform } from '../../math/matrix4';
import { DEFAULT_TRANSFORM } from '../../project/records/element';
import { roundVector } from '../../project/worldTransform';
import { getLength } from '../../runtime/vectorMath';
import {
  countTriangles,
  createFaceMesh,
  getFaceNormal,
  orientTriangles,
  splitTriples,
  transformPositions,
} from './faceMesh';
import type { Part } from './modelDocument';
import { getPointBounds, getShapeMesh } from './partGeometry';

type Solid = geometries.geom3.Geom3;

/** An operation of this size takes several seconds with a JIT. */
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

function createSolid({ shape, transform }: Part): Solid {
  const mesh = getShapeMesh(shape);
  const matrix = composeTransform(transform);
  const positions = transformPositions(mesh.positions, matrix);
  const points = splitTriples(positions) as [number, number, number][];
  // A triangle without area has no plane to partition space by.
  const triangles = splitTriples(orientTriangles(mesh.faces.flat(), matrix)).filter(
    (triangle) => getLength(getFaceNormal(positions, triangle)) > 0,
  );
  return jscad.geometries.geom3.fromPoints(
    triangles.map((triangle) => triangle.map((index) => points[index])),
  );
}

/** Returns `part` with the shape of `solid`, and with its origin at the shape's centre. */
function applySolid(part: Part, solid: Solid): Part {
  // @ts-expect-error The package's declarations re-export `generalize` as a module, not as its function.
  const triangulatedSolid: Solid = jscad.modifiers.generalize(
    { snap: true, triangulate: true },
    solid,
  );
  const corners = jscad.geometries.geom3
    .toPoints(triangulatedSolid)
    .flat()
    .map(([x, y, z]) => ({ x, y, z }));
  const pos = roundVector(getBoundsCenter(getPointBounds(corners)));
  const mesh = createFaceMesh(corners.map((corner) => subtractVectors(corner, pos)));
  return { ...part, shape: { type: 'mesh', mesh }, transform: { ...DEFAULT_TRANSFORM, pos } };
}

function doBoundsTouch(first: Solid, second: Solid): boolean {
  const [firstMin, firstMax] = jscad.measurements.measureBoundingBox(first);
  const [secondMin, secondMax] = jscad.measurements.measureBoundingBox(second);
  return [0, 1, 2].every(
    (axis) =>
      firstMin[axis] - secondMax[axis] <= jscad.maths.constants.EPS &&
      secondMin[axis] - firstMax[axis] <= jscad.maths.constants.EPS,
  );
}

/** Returns the connected components of `solids`, where two are adjacent if their bounds touch. */
function groupTouchingSolids(solids: readonly Solid[]): Solid[][] {
  const ungroupedSolids = new Set(solids);
  const groups: Solid[][] = [];
  for (const firstSolid of ungroupedSolids) {
    ungroupedSolids.delete(firstSolid);
    const group = [firstSolid];
    for (const member of group) {
      for (const solid of ungroupedSolids) {
        if (!doBoundsTouch(member, solid)) continue;
        ungroupedSolids.delete(solid);
        group.push(solid);
      }
    }
    groups.push(group);
  }
  return groups;
}

/** Returns one part, with the id and appearance of the first of `parts`. */
export function uniteParts(parts: readonly Part[]): Part {
  checkTriangleCount(parts);
  const { geom3 } = jscad.geometries;
  // One union of all would also clip separate solids, wherever the bounds of two partial results overlap.
  const polygons = groupTouchingSolids(parts.map(createSolid)).flatMap((group) =>
    geom3.toPolygons(jscad.booleans.union(group)),
  );
  return applySolid({ ...parts[0], groupId: null }, geom3.create(polygons));
}

/** Returns what `cutters` leave of each of `targets`. Throws if they remove no volume, or all of it. */
export function subtractParts(targets: readonly Part[], cutters: readonly Part[]): Part[] {
  checkTriangleCount([...targets, ...cutters]);
  const { measureVolume } = jscad.measurements;
  const cutterSolids = cutters.map(createSolid);
  const remainders = targets.flatMap((target) => {
    const solid = createSolid(target);
    const difference = jscad.booleans.subtract(solid, ...cutterSolids);
    if (measureVolume(difference) < VOLUME_TOLERANCE) return [];
    return measureVolume(solid) - measureVolume(difference) < VOLUME_TOLERANCE
      ? target
      : applySolid(target, difference);
  });
  if (remainders.length === 0) throw new AppError('tools.nothingRemains');
  if (targets.every((target) => remainders.includes(target))) throw new AppError('tools.noOverlap');
  return remainders;
}
