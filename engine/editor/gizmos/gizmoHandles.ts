import type { Bounds } from '../../math/elementBounds';
import type { Dimension, Vector2, Vector3 } from '../../project/primitives';
import type { Axis } from '../../runtime/vectorMath';
import { AXES } from '../../runtime/vectorMath';
import { getBoundsCenter, getFaceCenter } from '../geometry/boxes';
import { getPointTowards, getScreenDistance } from '../geometry/screenPoints';
import { addVectors, listAxes, listCirclePoints, UNIT_VECTORS } from '../geometry/vectors';
import type { Projection } from '../viewport/Projection';

export const GIZMO_MODES = ['move', 'rotate', 'scale'] as const;
export type GizmoMode = (typeof GIZMO_MODES)[number];

/** What a gizmo is attached to. Moving and rotating follow the world axes; scaling follows `axes`. */
export interface GizmoFrame {
  dimension: Dimension;
  origin: Vector3;
  /** Unit vectors in world space. */
  axes: Record<Axis, Vector3>;
  /** The selection's box in metres, measured from `origin` along `axes`. */
  extents: Bounds;
  /** False for several elements, which can only be scaled evenly. */
  canStretch: boolean;
}

/** `points` is the polyline, in dp, that is drawn and that a touch can take. */
export type GizmoHandle = { points: Vector2[] } & (
  | { type: 'moveFreely' }
  | { type: 'moveAlongAxis'; axis: Axis; shaftStart: Vector2 }
  | { type: 'rotate'; axis: Axis }
  | { type: 'stretch'; axis: Axis; side: number }
  | { type: 'scaleEvenly' }
);

// Lengths are in dp, so that a gizmo has the same size at any zoom.
const ARROW_LENGTH = 84;
const RING_RADIUS = 72;
const MIN_FACE_DISTANCE = 34;
const MIN_CORNER_DISTANCE = 62;
/** An axis that appears shorter than this fraction of its length points at the camera. */
const MIN_FORESHORTENING = 0.2;

export function getFramePoint({ origin, axes }: GizmoFrame, offset: Vector3): Vector3 {
  return AXES.reduce((point, axis) => addVectors(point, axes[axis], offset[axis]), origin);
}

/** Returns the end of an arrow of `ARROW_LENGTH`, or null if `direction` points at the camera. */
function projectDirection(
  projection: Projection,
  start: Vector3,
  direction: Vector3,
): Vector2 | null {
  const end = projection.projectPoint(
    addVectors(start, direction, ARROW_LENGTH / projection.getPixelsPerMeter(start)),
  );
  return getScreenDistance(projection.projectPoint(start), end) < ARROW_LENGTH * MIN_FORESHORTENING
    ? null
    : end;
}

function listMoveHandles(projection: Projection, frame: GizmoFrame): GizmoHandle[] {
  const center = projection.projectPoint(frame.origin);
  const arrows = listAxes(frame.dimension).flatMap((axis): GizmoHandle[] => {
    const end = projectDirection(projection, frame.origin, UNIT_VECTORS[axis]);
    if (!end) return [];
    const length = Math.max(getScreenDistance(center, end), ARROW_LENGTH * 0.7);
    // Only the outer part of an arrow is a handle, which leaves the element itself for a free move.
    const points = [length * 0.7, length].map((distance) => getPointTowards(center, end, distance));
    return [
      {
        type: 'moveAlongAxis',
        axis,
        points,
        shaftStart: getPointTowards(center, end, frame.dimension === '2d' ? 34 : 10),
      },
    ];
  });
  return [...arrows, { type: 'moveFreely', points: [center] }];
}

function listRotateHandles(
  projection: Projection,
  { origin, dimension }: GizmoFrame,
): GizmoHandle[] {
  const radius = RING_RADIUS / projection.getPixelsPerMeter(origin);
  const maxDepth = projection.getDepth(origin) + radius * 0.3;
  return (dimension === '2d' ? (['z'] as const) : AXES).map((axis) => {
    // The far part of a ring is left out, so that the three rings are easy to tell apart.
    const ring = listCirclePoints(origin, axis, radius);
    const farIndex = ring.findIndex((point) => projection.getDepth(point) > maxDepth);
    const arc =
      farIndex < 0
        ? ring
        : [...ring.slice(farIndex), ...ring.slice(1, farIndex)].filter(
            (point) => projection.getDepth(point) <= maxDepth,
          );
    return { type: 'rotate', axis, points: arc.map((point) => projection.projectPoint(point)) };
  });
}

function listScaleHandles(projection: Projection, frame: GizmoFrame): GizmoHandle[] {
  const { extents } = frame;
  const worldCenter = getFramePoint(frame, getBoundsCenter(extents));
  const center = projection.projectPoint(worldCenter);
  function placeHandle(offset: Vector3, minDistance: number): Vector2[] {
    const point = projection.projectPoint(getFramePoint(frame, offset));
    return [
      getPointTowards(center, point, Math.max(getScreenDistance(center, point), minDistance)),
    ];
  }
  const stretchAxes = listAxes(frame.dimension).filter(
    (axis) =>
      frame.canStretch &&
      extents.max[axis] > extents.min[axis] &&
      projectDirection(projection, worldCenter, frame.axes[axis]),
  );
  return [
    ...stretchAxes.flatMap((axis) =>
      [-1, 1].map((side): GizmoHandle => ({
        type: 'stretch',
        axis,
        side,
        points: placeHandle(getFaceCenter(extents, axis, side), MIN_FACE_DISTANCE),
      })),
    ),
    {
      type: 'scaleEvenly',
      points: placeHandle({ ...extents.max, z: extents.min.z }, MIN_CORNER_DISTANCE),
    },
  ];
}

export function listGizmoHandles(
  projection: Projection,
  frame: GizmoFrame,
  mode: GizmoMode,
): GizmoHandle[] {
  if (!projection.isInFront(frame.origin)) return [];
  if (mode === 'move') return listMoveHandles(projection, frame);
  return mode === 'rotate'
    ? listRotateHandles(projection, frame)
    : listScaleHandles(projection, frame);
}
