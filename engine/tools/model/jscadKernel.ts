import jscad from '@jscad/modeling';
import type { geometries } from '@jscad/modeling';

import { getLength } from '../../runtime/vectorMath';
import { getFaceNormal, splitTriples } from './faceMesh';
import { getWorldTriangles } from './partGeometry';
import type { SolidKernel } from './SolidKernel';

type Solid = geometries.geom3.Geom3;

const { geom3 } = jscad.geometries;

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

/** Accepts meshes with gaps, but takes seconds for thousands of triangles. */
export const jscadKernel: SolidKernel<Solid> = {
  flushMargin: 0,
  createSolid({ shape, transform }) {
    const { positions, indices } = getWorldTriangles(shape, transform);
    const points = splitTriples(positions) as [number, number, number][];
    // A triangle without area has no plane to partition space by.
    const triangles = splitTriples(indices).filter(
      (triangle) => getLength(getFaceNormal(positions, triangle)) > 0,
    );
    return geom3.fromPoints(triangles.map((triangle) => triangle.map((index) => points[index])));
  },
  // One union of all would also clip separate solids, wherever the bounds of two partial results overlap.
  uniteSolids: (solids) =>
    geom3.create(
      groupTouchingSolids(solids).flatMap((group) => geom3.toPolygons(jscad.booleans.union(group))),
    ),
  subtractSolids: (solid, cutters) => jscad.booleans.subtract(solid, ...cutters),
  measureVolume: (solid) => jscad.measurements.measureVolume(solid),
  listCorners(solid) {
    // @ts-expect-error The package's declarations re-export `generalize` as a module, not as its function.
    const triangulatedSolid: Solid = jscad.modifiers.generalize(
      { snap: true, triangulate: true },
      solid,
    );
    return geom3
      .toPoints(triangulatedSolid)
      .flat()
      .map(([x, y, z]) => ({ x, y, z }));
  },
};
