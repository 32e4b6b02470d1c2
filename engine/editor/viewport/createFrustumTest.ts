import type { Bounds } from '../../math/elementBounds';
import { getDotProduct } from '../../runtime/vectorMath';
import { getRayPoint } from '../geometry/rays';
import type { ScreenRectangle } from '../geometry/screenPoints';
import { listRectangleCorners } from '../geometry/screenPoints';
import { getCrossProduct, subtractVectors } from '../geometry/vectors';
import type { Projection } from './Projection';

/** Returns a test that passes every box that appears in `rectangle`, and a few just outside its corners. */
export function createFrustumTest(
  projection: Projection,
  rectangle: ScreenRectangle,
): (bounds: Bounds) => boolean {
  const rays = listRectangleCorners(rectangle).map((corner) => projection.getRay(corner));
  const inwardPlanes = rays.map(({ origin, direction }, index) => {
    const normal = getCrossProduct(
      direction,
      subtractVectors(getRayPoint(rays[(index + 1) % 4], 1), origin),
    );
    return { ...normal, offset: getDotProduct(normal, origin) };
  });
  return ({ min, max }) => {
    for (let index = 0; index < 4; index += 1) {
      const { x, y, z, offset } = inwardPlanes[index];
      if (
        x * (x > 0 ? max.x : min.x) + y * (y > 0 ? max.y : min.y) + z * (z > 0 ? max.z : min.z) <
        offset
      )
        return false;
    }
    return true;
  };
}
