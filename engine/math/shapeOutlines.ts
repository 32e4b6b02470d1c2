import type { ElementProps } from '../catalog/elements/elementKinds';
import type { Vector2 } from '../project/primitives';

export type ShapeProps = Pick<ElementProps<'sprite'>, 'shape' | 'size' | 'cornerRadius'>;

const STAR_INNER_RADIUS = 0.48;

function createRoundedRectangle(
  size: Vector2,
  cornerRadius: number,
  segmentCount: number,
): Vector2[] {
  const radius = Math.min(cornerRadius, size.x / 2, size.y / 2);
  const cornerSegmentCount = radius > 0 ? Math.ceil(segmentCount / 4) : 0;
  const points: Vector2[] = [];
  [
    [1, 1],
    [-1, 1],
    [-1, -1],
    [1, -1],
  ].forEach(([signX, signY], quadrant) => {
    for (let index = 0; index <= cornerSegmentCount; index += 1) {
      const angle = ((quadrant + index / (cornerSegmentCount || 1)) * Math.PI) / 2;
      points.push({
        x: signX * (size.x / 2 - radius) + radius * Math.cos(angle),
        y: signY * (size.y / 2 - radius) + radius * Math.sin(angle),
      });
    }
  });
  // The arcs of a capsule meet, and physics engines refuse repeated points.
  return points.filter((point, index) => {
    const next = points[(index + 1) % points.length];
    return Math.hypot(next.x - point.x, next.y - point.y) > 1e-9;
  });
}

/** Places points around the origin, the first at the top, and stretches them to fill `size`. */
function createRadialPolygon(size: Vector2, pointCount: number, oddPointRadius = 1): Vector2[] {
  const points = Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    const radius = index % 2 === 1 ? oddPointRadius : 1;
    return { x: -radius * Math.sin(angle), y: radius * Math.cos(angle) };
  });
  const width = 2 * Math.max(...points.map(({ x }) => x));
  const bottom = Math.min(...points.map(({ y }) => y));
  return points.map(({ x, y }) => ({
    x: (x / width) * size.x,
    y: ((y - bottom) / (1 - bottom) - 0.5) * size.y,
  }));
}

/**
 * Returns the counter-clockwise outline of a shape that fills `size` around the origin. Every
 * point is visible from the origin. A full circle has `segmentCount` segments, a multiple of 4.
 */
export function createShapeOutline(
  { shape, size, cornerRadius }: ShapeProps,
  segmentCount = 32,
): Vector2[] {
  switch (shape) {
    case 'rectangle':
      return createRoundedRectangle(size, cornerRadius, segmentCount);
    case 'capsule':
      return createRoundedRectangle(size, Infinity, segmentCount);
    case 'circle':
      return createRadialPolygon(size, segmentCount);
    case 'triangle':
      return createRadialPolygon(size, 3);
    case 'hexagon':
      return createRadialPolygon(size, 6);
    case 'star':
      return createRadialPolygon(size, 10, STAR_INNER_RADIUS);
  }
}

/** Returns a shape sprite's counter-clockwise outline in its element's space, with pivot and flips applied. */
export function createSpriteOutline(
  props: ElementProps<'sprite'>,
  segmentCount?: number,
): Vector2[] {
  const { size, pivot, flipX, flipY } = props;
  const points = createShapeOutline(props, segmentCount).map(({ x, y }) => ({
    x: (x + (0.5 - pivot.x) * size.x) * (flipX ? -1 : 1),
    y: (y + (0.5 - pivot.y) * size.y) * (flipY ? -1 : 1),
  }));
  return flipX === flipY ? points : points.reverse();
}
