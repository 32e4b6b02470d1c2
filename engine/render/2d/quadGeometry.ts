import type { Vector2 } from '../../project/primitives';
import type { TextureSource } from './textureSources';
import { EDGE_TEXTURE } from './textureSources';

/**
 * The numbers of one quad: an origin, two edge vectors, and the texture coordinates u0, v0, u1, v1.
 * Along the first edge u runs from u0 to u1, and along the second v runs from v0 to v1.
 */
export const QUAD_LENGTH = 10;

/** Textured quads in an element's own space. It is immutable, and elements that look alike share it. */
export interface QuadGeometry {
  texture: TextureSource;
  quads: Float32Array;
  /**
   * Whether each quad is the triangle between its two edges. The first edge then lies on the
   * outline of a shape, and v1 holds the triangle's height above it.
   */
  isTriangleFan: boolean;
  centerX: number;
  centerY: number;
  halfWidth: number;
  halfHeight: number;
}

/** `y` is the bottom in element space, and the top in an image. */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns the quad that shows `source`, in texture coordinates, upright in `target`. */
export function createQuad(target: Rectangle, source: Rectangle): number[] {
  const { x, y, width, height } = target;
  return [
    x,
    y,
    width,
    0,
    0,
    height,
    source.x,
    source.y + source.height,
    source.x + source.width,
    source.y,
  ];
}

export const WHOLE_TEXTURE: Rectangle = { x: 0, y: 0, width: 1, height: 1 };

export function createQuadGeometry(
  texture: TextureSource,
  values: readonly number[],
  isTriangleFan = false,
): QuadGeometry {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let start = 0; start < values.length; start += QUAD_LENGTH) {
    for (let corner = 0; corner < (isTriangleFan ? 3 : 4); corner += 1) {
      const x =
        values[start] + (corner & 1) * values[start + 2] + (corner >> 1) * values[start + 4];
      const y =
        values[start + 1] + (corner & 1) * values[start + 3] + (corner >> 1) * values[start + 5];
      minX = Math.min(minX, x);
      minY = Math.min(minY, y);
      maxX = Math.max(maxX, x);
      maxY = Math.max(maxY, y);
    }
  }
  return {
    texture,
    quads: new Float32Array(values),
    isTriangleFan,
    centerX: (minX + maxX) / 2,
    centerY: (minY + maxY) / 2,
    halfWidth: (maxX - minX) / 2,
    halfHeight: (maxY - minY) / 2,
  };
}

/** Fills `outline`, every point of which must be visible from `center`, with antialiased edges. */
export function createFanGeometry(outline: readonly Vector2[], center: Vector2): QuadGeometry {
  const values = outline.flatMap(({ x, y }, index) => {
    const next = outline[(index + 1) % outline.length];
    const [edgeX, edgeY, inwardX, inwardY] = [next.x - x, next.y - y, center.x - x, center.y - y];
    const height = Math.abs(edgeX * inwardY - edgeY * inwardX) / Math.hypot(edgeX, edgeY);
    return [x, y, edgeX, edgeY, inwardX, inwardY, 0, 0, 0, height];
  });
  return createQuadGeometry(EDGE_TEXTURE, values, true);
}

/**
 * Converts a rectangle of an atlas from pixels to texture coordinates. It is inset so that no
 * sample reads a neighbouring frame.
 */
export function getAtlasRectangle(
  pixels: Rectangle,
  image: { width: number; height: number },
  filtering: TextureSource['filtering'],
): Rectangle {
  const inset = filtering === 'smooth' ? 0.5 : 0.02;
  return {
    x: (pixels.x + inset) / image.width,
    y: (pixels.y + inset) / image.height,
    width: (pixels.width - 2 * inset) / image.width,
    height: (pixels.height - 2 * inset) / image.height,
  };
}
