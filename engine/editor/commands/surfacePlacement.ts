import type { Bounds } from '../../math/elementBounds';
import type { Vector3 } from '../../project/primitives';
import { getBoundsCenter } from '../geometry/boxes';
import type { Ray } from '../geometry/rays';
import { getRayPoint, intersectBounds, intersectPlane } from '../geometry/rays';
import { getRectangleCenter } from '../geometry/screenPoints';
import { interpolateVectors, UNIT_VECTORS, ZERO_VECTOR } from '../geometry/vectors';
import { snapValue } from '../gizmos/snapping';
import { raycastSurface } from '../scene/raycastSurface';
import type { SceneEditor } from '../SceneEditor';

/** The rays of a drop start this fraction of the way from the centre to the corners. */
const FOOTPRINT_FRACTION = 0.9;
const MAX_PLACEMENT_DISTANCE_RATIO = 3;

function findSurfacePoint(
  { index, raycastModel }: SceneEditor,
  ray: Ray,
  ignoredIds?: ReadonlySet<string>,
): Vector3 | null {
  const distances = index
    .querySurfaces((bounds) => intersectBounds(ray, bounds) !== null)
    .flatMap((entry) =>
      ignoredIds?.has(entry.id) ? [] : (raycastSurface(entry, ray, raycastModel) ?? []),
    );
  return distances.length > 0 ? getRayPoint(ray, Math.min(...distances)) : null;
}

/** Returns the height of the highest surface below the top of `bounds`, or 0, the ground's, if there is none. */
export function getSupportHeight(
  editor: SceneEditor,
  bounds: Bounds,
  ignoredIds: ReadonlySet<string>,
): number {
  const { min, max } = bounds;
  const top = { ...getBoundsCenter(bounds), y: max.y };
  const corners = [min.x, max.x].flatMap((x) =>
    [min.z, max.z].map((z) => interpolateVectors(top, { x, y: max.y, z }, FOOTPRINT_FRACTION)),
  );
  const heights = [top, ...corners].flatMap(
    (origin) =>
      findSurfacePoint(editor, { origin, direction: { x: 0, y: -1, z: 0 } }, ignoredIds)?.y ?? [],
  );
  return heights.length > 0 ? Math.max(...heights) : 0;
}

/** Returns the top of the solid 2D sprites whose bounds hold `point`, or undefined if none does. */
export function findSolidTop({ index }: SceneEditor, point: Vector3): number | undefined {
  const tops = index
    .querySurfaces(
      ({ min, max }) =>
        min.x <= point.x && point.x <= max.x && min.y <= point.y && point.y <= max.y,
    )
    .filter(({ element: { kind, body } }) => kind === 'sprite' && body && !body.sensor)
    .map(({ worldBounds }) => worldBounds.max.y);
  return tops.length > 0 ? Math.max(...tops) : undefined;
}

/** Returns the world point at the centre of the visible area: on the grid and, in 3D, on the surface that is there. */
export function getPlacementPoint(editor: SceneEditor): Vector3 {
  const { projection, dimension, visibleArea } = editor;
  const { gridStep } = editor.state.getState();
  const center = getRectangleCenter(visibleArea);
  const viewPoint = projection.unprojectPoint(center);
  if (dimension === '2d')
    return { x: snapValue(viewPoint.x, gridStep), y: snapValue(viewPoint.y, gridStep), z: 0 };
  const ray = projection.getRay(center);
  const hit = findSurfacePoint(editor, ray) ?? intersectPlane(ray, ZERO_VECTOR, UNIT_VECTORS.y);
  const isNear =
    hit && projection.getDepth(hit) < projection.targetDistance * MAX_PLACEMENT_DISTANCE_RATIO;
  const { x, y, z } = isNear ? hit : viewPoint;
  return { x: snapValue(x, gridStep), y, z: snapValue(z, gridStep) };
}
