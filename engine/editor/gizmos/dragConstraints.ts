import type { Vector2, Vector3 } from '../../project/primitives';
import type { Axis } from '../../runtime/vectorMath';
import { getLength } from '../../runtime/vectorMath';
import { getNearestOffsetOnLine, intersectPlane } from '../geometry/rays';
import { scaleVector, subtractVectors, UNIT_VECTORS } from '../geometry/vectors';
import type { Projection } from '../viewport/Projection';

/** Returns the world offset of a drag, or null while the pointer is at or above the horizon. */
export type OffsetTracker = (point: Vector2) => Vector3 | null;

/** Below this sine of the pitch, the ground is too nearly edge-on to drag along. */
const MIN_GROUND_SLOPE = 0.2;
/** Near the horizon a small movement is a huge distance. The limit is in distances to the camera. */
const MAX_OFFSET_RATIO = 20;

/** Returns the normal of the plane of a free drag: the ground if it is in view, else the wall that faces the camera. */
export function getFreeDragNormal({ forward }: Projection): Axis {
  if (Math.abs(forward.y) > MIN_GROUND_SLOPE) return 'y';
  return Math.abs(forward.x) > Math.abs(forward.z) ? 'x' : 'z';
}

function createTracker(
  projection: Projection,
  anchor: Vector3,
  startPoint: Vector2,
  locate: (point: Vector2) => Vector3 | null,
): OffsetTracker {
  const start = locate(startPoint);
  const maxLength = MAX_OFFSET_RATIO * projection.getDepth(anchor);
  return (point) => {
    const current = locate(point);
    const offset = start && current && subtractVectors(current, start);
    return offset && getLength(offset) <= maxLength ? offset : null;
  };
}

export function trackPlaneOffset(
  projection: Projection,
  anchor: Vector3,
  startPoint: Vector2,
  normal = UNIT_VECTORS[getFreeDragNormal(projection)],
): OffsetTracker {
  return createTracker(projection, anchor, startPoint, (point) =>
    intersectPlane(projection.getRay(point), anchor, normal),
  );
}

/** `direction` has unit length. */
export function trackLineOffset(
  projection: Projection,
  anchor: Vector3,
  startPoint: Vector2,
  direction: Vector3,
): OffsetTracker {
  return createTracker(projection, anchor, startPoint, (point) => {
    const offset = getNearestOffsetOnLine(projection.getRay(point), anchor, direction);
    return offset === null ? null : scaleVector(direction, offset);
  });
}
