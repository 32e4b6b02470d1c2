import type { ElementProps } from '../catalog/elements/elementKinds';
import type { Vector2 } from '../project/primitives';

export type ShapeProps = Pick<ElementProps<'sprite'>, 'shape' | 'size' | 'cornerRadius'>;

/** The points of a polygon, in arrays that are reused. Only the first `pointCount` are current. */
export interface Outline {
  readonly xs: number[];
  readonly ys: number[];
  pointCount: number;
}

const DEFAULT_SEGMENT_COUNT = 32;
const STAR_INNER_RADIUS = 0.48;
const MIN_POINT_DISTANCE = 1e-9;

export function createOutline(): Outline {
  return { xs: [], ys: [], pointCount: 0 };
}

function listPoints({ xs, ys, pointCount }: Outline): Vector2[] {
  return xs.slice(0, pointCount).map((x, index) => ({ x, y: ys[index] }));
}

function removeRepeatedPoints(outline: Outline): void {
  const { xs, ys, pointCount } = outline;
  outline.pointCount = 0;
  for (let index = 0; index < pointCount; index += 1) {
    const next = (index + 1) % pointCount;
    const squaredDistance = (xs[next] - xs[index]) ** 2 + (ys[next] - ys[index]) ** 2;
    if (squaredDistance <= MIN_POINT_DISTANCE ** 2) continue;
    xs[outline.pointCount] = xs[index];
    ys[outline.pointCount++] = ys[index];
  }
}

function reversePoints({ xs, ys, pointCount }: Outline): void {
  for (let first = 0, last = pointCount - 1; first < last; first += 1, last -= 1) {
    const x = xs[first];
    const y = ys[first];
    xs[first] = xs[last];
    ys[first] = ys[last];
    xs[last] = x;
    ys[last] = y;
  }
}

function writeRoundedRectangle(
  outline: Outline,
  { shape, size, cornerRadius }: ShapeProps,
  segmentCount: number,
): void {
  const { xs, ys } = outline;
  const radius = Math.min(shape === 'capsule' ? Infinity : cornerRadius, size.x / 2, size.y / 2);
  const cornerSegmentCount = radius > 0 ? Math.ceil(segmentCount / 4) : 0;
  outline.pointCount = 0;
  for (let quadrant = 0; quadrant < 4; quadrant += 1) {
    const signX = quadrant === 0 || quadrant === 3 ? 1 : -1;
    const signY = quadrant < 2 ? 1 : -1;
    for (let index = 0; index <= cornerSegmentCount; index += 1) {
      const angle = ((quadrant + index / (cornerSegmentCount || 1)) * Math.PI) / 2;
      xs[outline.pointCount] = signX * (size.x / 2 - radius) + radius * Math.cos(angle);
      ys[outline.pointCount++] = signY * (size.y / 2 - radius) + radius * Math.sin(angle);
    }
  }
  // The arcs of a capsule meet, and physics engines refuse repeated points.
  removeRepeatedPoints(outline);
}

/** Places points around the origin, the first at the top, and stretches them to fill `size`. */
function writeRadialPolygon(
  outline: Outline,
  size: Vector2,
  pointCount: number,
  oddPointRadius = 1,
): void {
  const { xs, ys } = outline;
  let width = 0;
  let bottom = 0;
  for (let index = 0; index < pointCount; index += 1) {
    const angle = (2 * Math.PI * index) / pointCount;
    const radius = index % 2 === 1 ? oddPointRadius : 1;
    xs[index] = -radius * Math.sin(angle);
    ys[index] = radius * Math.cos(angle);
    width = Math.max(width, 2 * xs[index]);
    bottom = Math.min(bottom, ys[index]);
  }
  for (let index = 0; index < pointCount; index += 1) {
    xs[index] = (xs[index] / width) * size.x;
    ys[index] = ((ys[index] - bottom) / (1 - bottom) - 0.5) * size.y;
  }
  outline.pointCount = pointCount;
}

function writeShapeOutline(outline: Outline, props: ShapeProps, segmentCount: number): void {
  switch (props.shape) {
    case 'rectangle':
    case 'capsule':
      return writeRoundedRectangle(outline, props, segmentCount);
    case 'circle':
      return writeRadialPolygon(outline, props.size, segmentCount);
    case 'triangle':
      return writeRadialPolygon(outline, props.size, 3);
    case 'hexagon':
      return writeRadialPolygon(outline, props.size, 6);
    case 'star':
      return writeRadialPolygon(outline, props.size, 10, STAR_INNER_RADIUS);
  }
}

/** Writes the points of `createSpriteOutline`. It allocates nothing once `outline` has grown. */
export function writeSpriteOutline(
  outline: Outline,
  props: ElementProps<'sprite'>,
  segmentCount: number,
): void {
  const { size, pivot, flipX, flipY } = props;
  const { xs, ys } = outline;
  writeShapeOutline(outline, props, segmentCount);
  for (let index = 0; index < outline.pointCount; index += 1) {
    xs[index] = (xs[index] + (0.5 - pivot.x) * size.x) * (flipX ? -1 : 1);
    ys[index] = (ys[index] + (0.5 - pivot.y) * size.y) * (flipY ? -1 : 1);
  }
  if (flipX !== flipY) reversePoints(outline);
}

/**
 * Returns the counter-clockwise outline of a shape that fills `size` around the origin. Every
 * point is visible from the origin. A full circle has `segmentCount` segments, a multiple of 4.
 */
export function createShapeOutline(
  props: ShapeProps,
  segmentCount = DEFAULT_SEGMENT_COUNT,
): Vector2[] {
  const outline = createOutline();
  writeShapeOutline(outline, props, segmentCount);
  return listPoints(outline);
}

/** Returns a shape sprite's counter-clockwise outline in its element's space, with pivot and flips applied. */
export function createSpriteOutline(
  props: ElementProps<'sprite'>,
  segmentCount = DEFAULT_SEGMENT_COUNT,
): Vector2[] {
  const outline = createOutline();
  writeSpriteOutline(outline, props, segmentCount);
  return listPoints(outline);
}
