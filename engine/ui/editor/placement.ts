import type { Anchor } from '../../catalog/elements/widget';
import { ANCHORS } from '../../catalog/elements/widget';
import type { Vector2 } from '../../project/primitives';
import { clamp } from '../../runtime/vectorMath';
import type { Axis } from '../layout/anchors';
import { getAnchorFraction, LENGTH_KEYS } from '../layout/anchors';
import type { ScreenRectangle } from '../layout/rectangles';

export const SCREEN_AXES: readonly Axis[] = ['x', 'y'];

export function mapScreenAxes(getValue: (axis: Axis) => number): Vector2 {
  return { x: getValue('x'), y: getValue('y') };
}

/** Returns the coordinate at `fraction` of the way across `frame`. */
export function getCoordinate(frame: ScreenRectangle, axis: Axis, fraction: number): number {
  return frame[axis] + frame[LENGTH_KEYS[axis]] * fraction;
}

/** Returns the anchor of the third of `area` that holds the centre of `frame`. */
export function findNearestAnchor(frame: ScreenRectangle, area: ScreenRectangle): Anchor {
  const third = mapScreenAxes((axis) =>
    clamp(
      Math.floor(
        (3 * (getCoordinate(frame, axis, 0.5) - area[axis])) / (area[LENGTH_KEYS[axis]] || 1),
      ),
      0,
      2,
    ),
  );
  return ANCHORS[3 * third.y + third.x];
}

/** Returns the whole-unit offset that puts a widget at `frame`. */
export function getAnchorOffset(
  frame: ScreenRectangle,
  area: ScreenRectangle,
  anchor: Anchor,
): Vector2 {
  return mapScreenAxes((axis) => {
    const fraction = getAnchorFraction(anchor, axis);
    // Adding 0 turns -0 into 0.
    return (
      Math.round(getCoordinate(frame, axis, fraction) - getCoordinate(area, axis, fraction)) + 0
    );
  });
}

/** Returns the smallest shift, up to `maxShift`, that puts an edge or the centre of `frame` on the same line of a target. */
export function findSnap(
  frame: ScreenRectangle,
  targets: readonly ScreenRectangle[],
  axis: Axis,
  maxShift: number,
): { shift: number; line: number } | undefined {
  return targets
    .flatMap((target) =>
      [0.5, 0, 1].map((fraction) => {
        const line = getCoordinate(target, axis, fraction);
        return { line, shift: line - getCoordinate(frame, axis, fraction) };
      }),
    )
    .filter(({ shift }) => Math.abs(shift) <= maxShift)
    .sort((first, second) => Math.abs(first.shift) - Math.abs(second.shift))
    .at(0);
}
