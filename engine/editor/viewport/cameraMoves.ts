import type { Bounds } from '../../math/elementBounds';
import type { Dimension, Vector2 } from '../../project/primitives';
import { DESIGN_PIXELS_PER_METER } from '../../project/records/project';
import { getDotProduct } from '../../runtime/vectorMath';
import { getBoundsCenter, listBoundsCorners } from '../geometry/boxes';
import type { ScreenRectangle } from '../geometry/screenPoints';
import { getRectangleCenter } from '../geometry/screenPoints';
import { addVectors, subtractVectors, ZERO_VECTOR } from '../geometry/vectors';
import type { Pinch } from '../input/pointerTool';
import type { ViewportCamera } from './Projection';
import { FOCAL_LENGTH, Projection } from './Projection';

const MIN_PIXELS_PER_METER = 0.5;
const MAX_PIXELS_PER_METER = 4000;
const ORBIT_DEGREES_PER_PIXEL = 0.4;

export const VIEW_ORIENTATIONS = {
  perspective: { yaw: 32, pitch: -28, isOrthographic: false },
  top: { yaw: 0, pitch: -90, isOrthographic: true },
  front: { yaw: 0, pitch: 0, isOrthographic: true },
  side: { yaw: 90, pitch: 0, isOrthographic: true },
};
export type ViewOrientation = keyof typeof VIEW_ORIENTATIONS;

export function createDefaultCamera(dimension: Dimension): ViewportCamera {
  const orientation = VIEW_ORIENTATIONS[dimension === '2d' ? 'front' : 'perspective'];
  return { target: ZERO_VECTOR, pixelsPerMeter: DESIGN_PIXELS_PER_METER / 2, ...orientation };
}

function clampScale(pixelsPerMeter: number): number {
  return Math.max(MIN_PIXELS_PER_METER, Math.min(MAX_PIXELS_PER_METER, pixelsPerMeter));
}

/** Pans and zooms so that the world point that was at `from` is at `to`. */
export function applyPinch(
  projection: Projection,
  { from, to, zoomFactor }: Pinch,
): ViewportCamera {
  const camera = {
    ...projection.camera,
    pixelsPerMeter: clampScale(projection.camera.pixelsPerMeter * zoomFactor),
  };
  const offset = subtractVectors(
    projection.unprojectPoint(from),
    new Projection(camera, projection.size).unprojectPoint(to),
  );
  return { ...camera, target: addVectors(camera.target, offset) };
}

/** Orbiting leaves an axis view for the perspective one. */
export function orbitCamera(camera: ViewportCamera, from: Vector2, to: Vector2): ViewportCamera {
  return {
    ...camera,
    yaw: camera.yaw - (to.x - from.x) * ORBIT_DEGREES_PER_PIXEL,
    pitch: Math.max(-90, Math.min(90, camera.pitch - (to.y - from.y) * ORBIT_DEGREES_PER_PIXEL)),
    isOrthographic: false,
  };
}

/** Centres `bounds` in `area`, at the largest scale up to `maxPixelsPerMeter` at which they fit. */
export function frameBounds(
  projection: Projection,
  bounds: Bounds,
  area: ScreenRectangle,
  maxPixelsPerMeter = Infinity,
): ViewportCamera {
  const { camera, size, right, up, forward } = projection;
  const target = getBoundsCenter(bounds);
  const halfWidth = Math.max(area.right - area.left, 1) / 2;
  const halfHeight = Math.max(area.bottom - area.top, 1) / 2;
  const metersPerPixel = Math.max(
    1 / maxPixelsPerMeter,
    ...listBoundsCorners(bounds).map((corner) => {
      const offset = subtractVectors(corner, target);
      const nearness = camera.isOrthographic ? 0 : -getDotProduct(offset, forward) / FOCAL_LENGTH;
      return (
        nearness +
        Math.max(
          Math.abs(getDotProduct(offset, right)) / halfWidth,
          Math.abs(getDotProduct(offset, up)) / halfHeight,
        )
      );
    }),
  );
  const centeredProjection = new Projection(
    { ...camera, target, pixelsPerMeter: clampScale(1 / metersPerPixel) },
    size,
  );
  return applyPinch(centeredProjection, {
    from: { x: size.width / 2, y: size.height / 2 },
    to: getRectangleCenter(area),
    zoomFactor: 1,
  });
}

/** Returns the least shift that puts one interval inside another or, if it is longer, centres it there. */
function getRevealShift(start: number, end: number, areaStart: number, areaEnd: number): number {
  if (end - start <= areaEnd - areaStart)
    return Math.max(0, areaStart - start) + Math.min(0, areaEnd - end);
  return (areaStart + areaEnd - start - end) / 2;
}

/** Pans, without zooming, by the least distance that shows `bounds` in `area`. */
export function revealBounds(
  projection: Projection,
  bounds: Bounds,
  area: ScreenRectangle,
): ViewportCamera {
  const { camera } = projection;
  const center = getBoundsCenter(bounds);
  if (!projection.isInFront(center))
    return frameBounds(projection, bounds, area, camera.pixelsPerMeter);
  const { left, top, right, bottom } = projection.projectBounds(bounds);
  const scale = projection.getPixelsPerMeter(center);
  const shiftX = getRevealShift(left, right, area.left, area.right);
  const shiftY = getRevealShift(top, bottom, area.top, area.bottom);
  if (shiftX === 0 && shiftY === 0) return camera;
  return {
    ...camera,
    target: addVectors(
      addVectors(camera.target, projection.right, -shiftX / scale),
      projection.up,
      shiftY / scale,
    ),
  };
}

/** Scale changes geometrically and yaw takes the shorter way, so that the motion looks even. */
export function interpolateCameras(
  start: ViewportCamera,
  end: ViewportCamera,
  fraction: number,
): ViewportCamera {
  if (fraction >= 1) return end;
  const yawChange = end.yaw - start.yaw - 360 * Math.round((end.yaw - start.yaw) / 360);
  return {
    target: addVectors(start.target, subtractVectors(end.target, start.target), fraction),
    yaw: start.yaw + yawChange * fraction,
    pitch: start.pitch + (end.pitch - start.pitch) * fraction,
    pixelsPerMeter: start.pixelsPerMeter * (end.pixelsPerMeter / start.pixelsPerMeter) ** fraction,
    isOrthographic: start.isOrthographic && end.isOrthographic,
  };
}
