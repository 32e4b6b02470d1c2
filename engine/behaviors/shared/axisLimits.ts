import type { Vector3 } from '../../project/primitives';
import type { Axis } from '../../runtime/vectorMath';
import { ORIGIN, setVector } from '../../runtime/vectorMath';
import { declareOptions } from './parameters';

/** `horizontal` is the x axis, and `vertical` the others. */
export const AXIS_OPTIONS = declareOptions(['both', 'horizontal', 'vertical']);
export type AxisOption = 'none' | (typeof AXIS_OPTIONS.options)[number];

export function includesAxis(option: AxisOption, axis: Axis): boolean {
  return option === 'both' || option === (axis === 'x' ? 'horizontal' : 'vertical');
}

/** Replaces the components of `target` that `option` excludes with those of `fallback`. */
export function restrictToAxes(
  target: Vector3,
  option: AxisOption,
  fallback: Vector3 = ORIGIN,
): Vector3 {
  if (!includesAxis(option, 'x')) target.x = fallback.x;
  if (!includesAxis(option, 'y')) setVector(target, target.x, fallback.y, fallback.z);
  return target;
}
