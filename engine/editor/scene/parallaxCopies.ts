import { getBehaviorDefaults } from '../../behaviors/behaviorDeclarations';
import type { AxisOption } from '../../behaviors/shared/axisLimits';
import { includesAxis } from '../../behaviors/shared/axisLimits';
import { Parallax } from '../../behaviors/visuals/Parallax';
import type { Bounds } from '../../math/elementBounds';
import type { Vector2 } from '../../project/primitives';
import type { ElementRecord } from '../../project/records/element';

/** The most copies along one axis, in a view that is zoomed far out. */
const MAX_COPY_COUNT = 32;

/** Returns the axes along which the element's parallax behavior repeats it in play. */
export function getRepeatAxes({ behaviors }: ElementRecord): AxisOption {
  const { declaration } = Parallax;
  const instance = behaviors.find(
    ({ behaviorKey, enabled }) => enabled && behaviorKey === declaration.key,
  );
  if (!instance) return 'none';
  return (instance.params.repeatAxes ??
    getBehaviorDefaults(declaration, '2d').repeatAxes) as AxisOption;
}

/** Lists the offsets at which copies of `bounds`, edge to edge along `axes`, overlap `region`. */
export function listCopyOffsets(bounds: Bounds, axes: AxisOption, region: Bounds): Vector2[] {
  function listAxisOffsets(axis: 'x' | 'y'): number[] {
    const spacing = bounds.max[axis] - bounds.min[axis];
    if (!includesAxis(axes, axis) || spacing === 0) return [0];
    const firstIndex = Math.floor((region.min[axis] - bounds.min[axis]) / spacing);
    const endIndex = Math.ceil((region.max[axis] - bounds.min[axis]) / spacing);
    const length = Math.min(endIndex - firstIndex, MAX_COPY_COUNT);
    const startIndex = Math.round((firstIndex + endIndex - length) / 2);
    return Array.from({ length }, (_value, index) => (startIndex + index) * spacing);
  }
  return listAxisOffsets('y').flatMap((y) => listAxisOffsets('x').map((x) => ({ x, y })));
}
