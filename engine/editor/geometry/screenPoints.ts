import type { Vector2 } from '../../project/primitives';

/** In dp from the viewport's top left corner. */
export interface ScreenRectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getScreenDistance(first: Vector2, second: Vector2): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getMidpoint(first: Vector2, second: Vector2): Vector2 {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function getRectangleCenter({ left, top, right, bottom }: ScreenRectangle): Vector2 {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

/** Returns the point at `distance` from `start` on the line towards `end`. */
export function getPointTowards(start: Vector2, end: Vector2, distance: number): Vector2 {
  const fraction = distance / (getScreenDistance(start, end) || 1);
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns where `point` projects onto the line through `start` (0) and `end` (1). */
export function getFractionAlong(point: Vector2, start: Vector2, end: Vector2): number {
  const [x, y] = [end.x - start.x, end.y - start.y];
  return ((point.x - start.x) * x + (point.y - start.y) * y) / (x * x + y * y || 1);
}

/** `polyline` may be a single point. */
export function getDistanceToPolyline(point: Vector2, polyline: readonly Vector2[]): number {
  return Math.min(
    ...polyline.map((start, index) => {
      const end = polyline[index + 1] ?? start;
      const fraction = Math.max(0, Math.min(1, getFractionAlong(point, start, end)));
      return getScreenDistance(
        point,
        getPointTowards(start, end, fraction * getScreenDistance(start, end)),
      );
    }),
  );
}

export function getEnclosingRectangle(points: readonly Vector2[]): ScreenRectangle {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

export function listRectangleCorners({ left, top, right, bottom }: ScreenRectangle): Vector2[] {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

export function containsPoint(
  { left, top, right, bottom }: ScreenRectangle,
  { x, y }: Vector2,
): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** A touch takes a handle from this distance, in dp, at any zoom. */
export const HANDLE_TOUCH_RADIUS = 24;

/** Returns the handle that is nearest to `point`, if one is within `HANDLE_TOUCH_RADIUS`. */
export function findTouchedHandle<Handle>(
  handles: readonly Handle[],
  point: Vector2,
  getPolyline: (handle: Handle) => readonly Vector2[],
): Handle | undefined {
  const distances = handles.map((handle) => getDistanceToPolyline(point, getPolyline(handle)));
  return handles[distances.indexOf(Math.min(HANDLE_TOUCH_RADIUS, ...distances))];
}
