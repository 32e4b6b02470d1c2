import type { Vector3 } from '../../project/primitives';
import type { Axis } from '../../runtime/vectorMath';
import { getPlaneAxes } from '../geometry/vectors';
import { getFreeDragNormal } from '../gizmos/dragConstraints';
import type { Projection } from '../viewport/Projection';
import type { OverlayShape } from './overlayShapes';
import { projectLines } from './overlayShapes';

/** In dp. */
const MIN_LINE_SPACING = 22;

/** Returns `step`, doubled until its lines are far enough apart to read. */
export function getGridSpacing(step: number, pixelsPerMeter: number): number {
  return step * 2 ** Math.max(0, Math.ceil(Math.log2(MIN_LINE_SPACING / (step * pixelsPerMeter))));
}

/** Returns the grid of an orthographic view, on the plane that faces the camera. */
export function listGridShapes(projection: Projection, step: number): OverlayShape[] {
  const spacing = getGridSpacing(step, projection.camera.pixelsPerMeter);
  const corners = [
    { x: 0, y: 0 },
    { x: projection.size.width, y: projection.size.height },
  ].map((point) => projection.unprojectPoint(point));
  const lines: Vector3[][] = [];
  const axisLines: Vector3[][] = [];
  function addLines(axis: Axis): void {
    const [min, max] = corners
      .map((corner) => corner[axis])
      .sort((first, second) => first - second);
    for (let index = Math.ceil(min / spacing); index * spacing <= max; index += 1) {
      (index === 0 ? axisLines : lines).push(
        corners.map((corner) => ({ ...corner, [axis]: index * spacing })),
      );
    }
  }
  getPlaneAxes(getFreeDragNormal(projection)).forEach(addLines);
  return [projectLines(projection, 'grid', lines), projectLines(projection, 'gridAxis', axisLines)];
}
