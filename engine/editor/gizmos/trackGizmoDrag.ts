import { DEGREES_PER_RADIAN } from '../../math/angles';
import type { Vector2, Vector3 } from '../../project/primitives';
import type { Axis } from '../../runtime/vectorMath';
import { getDotProduct } from '../../runtime/vectorMath';
import { getBoundsCenter, getFaceCenter } from '../geometry/boxes';
import { getFractionAlong } from '../geometry/screenPoints';
import {
  getCrossProduct,
  getPlaneAxes,
  mapAxes,
  normalizeVector,
  UNIT_VECTORS,
} from '../geometry/vectors';
import type { Projection } from '../viewport/Projection';
import type { OffsetTracker } from './dragConstraints';
import { getFreeDragNormal, trackLineOffset, trackPlaneOffset } from './dragConstraints';
import type { GizmoFrame, GizmoHandle } from './gizmoHandles';
import { getFramePoint } from './gizmoHandles';
import type { SnapSteps } from './snapping';
import { snapValue } from './snapping';
import type { TransformDelta } from './transformDelta';

export interface GizmoDragStart {
  projection: Projection;
  frame: GizmoFrame;
  startPoint: Vector2;
  snapSteps: SnapSteps;
  /** The world point below the pointer, which then follows it in a free move. Defaults to the frame's origin. */
  grabPosition?: Vector3;
  /** The world point that a move keeps on the grid. Defaults to the frame's origin. */
  snapOrigin?: Vector3;
}

/** Returns the change since the start of the drag, or null if the pointer's position gives none. */
export type DeltaTracker = (point: Vector2) => TransformDelta | null;

/** A ring whose axis is closer than this cosine to the screen plane is dragged along, not around. */
const MIN_RING_FACING = 0.3;
const EDGE_ON_DEGREES_PER_PIXEL = 0.8;

function trackMove(
  { frame, snapSteps, snapOrigin = frame.origin }: GizmoDragStart,
  trackOffset: OffsetTracker,
  movedAxes: Axis[],
): DeltaTracker {
  return (point) => {
    const offset = trackOffset(point);
    const snapOffset = (axis: Axis): number =>
      offset && movedAxes.includes(axis)
        ? snapValue(snapOrigin[axis] + offset[axis], snapSteps.meters) - snapOrigin[axis]
        : 0;
    return offset && { type: 'move', offset: mapAxes(snapOffset) };
  };
}

function trackRotation(
  { projection, frame, startPoint, snapSteps }: GizmoDragStart,
  axis: Axis,
): DeltaTracker {
  const center = projection.projectPoint(frame.origin);
  const viewDirection = projection.getRay(center).direction;
  const facing = -viewDirection[axis];
  // The direction in which the part of the ring nearest to the camera moves.
  const tangent = normalizeVector(getCrossProduct(viewDirection, UNIT_VECTORS[axis]));
  const getScreenAngle = ({ x, y }: Vector2): number =>
    Math.atan2(center.y - y, x - center.x) * DEGREES_PER_RADIAN;
  let degrees = 0;
  return (point) => {
    if (Math.abs(facing) < MIN_RING_FACING) {
      const distance =
        (point.x - startPoint.x) * getDotProduct(tangent, projection.right) +
        (startPoint.y - point.y) * getDotProduct(tangent, projection.up);
      degrees = distance * EDGE_ON_DEGREES_PER_PIXEL;
    } else {
      // Taking the turn nearest to the previous value lets one drag pass 180 degrees.
      const angle = (getScreenAngle(point) - getScreenAngle(startPoint)) * Math.sign(facing);
      degrees = angle + snapValue(degrees - angle, 360);
    }
    return {
      type: 'rotate',
      pivot: frame.origin,
      axis,
      degrees: snapValue(degrees, snapSteps.degrees),
    };
  };
}

/** The dragged face follows the pointer, and the opposite face stays. */
function trackStretch(
  { projection, frame, startPoint, snapSteps }: GizmoDragStart,
  axis: Axis,
  side: number,
): DeltaTracker {
  const pivot = getFramePoint(frame, getFaceCenter(frame.extents, axis, -side));
  const length = frame.extents.max[axis] - frame.extents.min[axis];
  const trackOffset = trackLineOffset(projection, pivot, startPoint, frame.axes[axis]);
  return (point) => {
    const offset = trackOffset(point);
    if (!offset) return null;
    const newLength = Math.max(
      snapSteps.meters,
      snapValue(length + side * getDotProduct(offset, frame.axes[axis]), snapSteps.meters),
    );
    return {
      type: 'scale',
      pivot,
      axes: frame.axes,
      factors: { x: 1, y: 1, z: 1, [axis]: newLength / length },
    };
  };
}

function trackEvenScale({
  projection,
  frame,
  startPoint,
  snapSteps,
}: GizmoDragStart): DeltaTracker {
  const center = projection.projectPoint(getFramePoint(frame, getBoundsCenter(frame.extents)));
  return (point) => {
    const factor = Math.max(
      snapSteps.scaleFactor,
      snapValue(getFractionAlong(point, center, startPoint), snapSteps.scaleFactor),
    );
    return {
      type: 'scale',
      pivot: frame.origin,
      axes: frame.axes,
      factors: { x: factor, y: factor, z: frame.dimension === '2d' ? 1 : factor },
    };
  };
}

export function trackGizmoDrag(handle: GizmoHandle, start: GizmoDragStart): DeltaTracker {
  const { projection, frame, startPoint, grabPosition = frame.origin } = start;
  switch (handle.type) {
    case 'moveFreely':
      return trackMove(
        start,
        trackPlaneOffset(projection, grabPosition, startPoint),
        getPlaneAxes(getFreeDragNormal(projection)),
      );
    case 'moveAlongAxis':
      return trackMove(
        start,
        trackLineOffset(projection, frame.origin, startPoint, UNIT_VECTORS[handle.axis]),
        [handle.axis],
      );
    case 'rotate':
      return trackRotation(start, handle.axis);
    case 'stretch':
      return trackStretch(start, handle.axis, handle.side);
    case 'scaleEvenly':
      return trackEvenScale(start);
  }
}
