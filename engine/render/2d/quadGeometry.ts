import { createRectangle } from '../../ui/layout/rectangles';
import type { TextureSource } from './textureSources';

/**
 * The numbers of one quad: an origin, two edge vectors, and the texture coordinates u0, v0, u1, v1.
 * Along the first edge u runs from u0 to u1, and along the second v runs from v0 to v1.
 */
export const QUAD_LENGTH = 10;

/** Textured quads in an element's own space. Elements that look alike share it, and only an unshared one changes. */
export interface QuadGeometry {
  texture: TextureSource;
  /** Only the first `quadCount` quads are current. */
  quads: Float32Array;
  quadCount: number;
  /** Increases with each `setQuads`. */
  version: number;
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

export const WHOLE_TEXTURE: Rectangle = createRectangle(0, 0, 1, 1);
const NO_QUADS = new Float32Array(0);

/**
 * Writes, at `offset` in `values`, the quad that shows `source`, in texture coordinates, upright in
 * `target`. Pass results of `createRectangle`: one literal makes V8 box the numbers of every call.
 */
export function writeQuad(
  values: Float64Array,
  offset: number,
  target: Rectangle,
  source: Rectangle,
): void {
  values[offset] = target.x;
  values[offset + 1] = target.y;
  values[offset + 2] = target.width;
  values[offset + 3] = 0;
  values[offset + 4] = 0;
  values[offset + 5] = target.height;
  values[offset + 6] = source.x;
  values[offset + 7] = source.y + source.height;
  values[offset + 8] = source.x + source.width;
  values[offset + 9] = source.y;
}

export function createQuad(target: Rectangle, source: Rectangle): Float64Array {
  const values = new Float64Array(QUAD_LENGTH);
  writeQuad(values, 0, target, source);
  return values;
}

/** Copies the first `quadCount` quads of `values` into `geometry`. It allocates only to grow. */
export function setQuads(geometry: QuadGeometry, values: Float64Array, quadCount: number): void {
  const length = quadCount * QUAD_LENGTH;
  if (geometry.quads.length < length)
    geometry.quads = new Float32Array(Math.max(length, 2 * geometry.quads.length));
  const { quads, isTriangleFan } = geometry;
  for (let index = 0; index < length; index += 1) quads[index] = values[index];

  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let start = 0; start < length; start += QUAD_LENGTH) {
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
  geometry.quadCount = quadCount;
  geometry.version += 1;
  geometry.centerX = (minX + maxX) / 2;
  geometry.centerY = (minY + maxY) / 2;
  geometry.halfWidth = (maxX - minX) / 2;
  geometry.halfHeight = (maxY - minY) / 2;
}

export function createQuadGeometry(texture: TextureSource, values?: Float64Array): QuadGeometry {
  const geometry: QuadGeometry = {
    texture,
    quads: NO_QUADS,
    quadCount: 0,
    version: 0,
    isTriangleFan: false,
    centerX: NaN,
    centerY: NaN,
    halfWidth: NaN,
    halfHeight: NaN,
  };
  if (values) setQuads(geometry, values, values.length / QUAD_LENGTH);
  return geometry;
}

/** Returns a triangle fan that is empty until `setQuads`. */
export function createFanGeometry(texture: TextureSource): QuadGeometry {
  const geometry = createQuadGeometry(texture);
  geometry.isTriangleFan = true;
  return geometry;
}

/**
 * Converts a rectangle of an atlas from pixels to texture coordinates. It is inset so that no
 * sample reads a neighbouring frame. Writes and returns `result`, which may be `pixels`.
 */
export function getAtlasRectangle(
  pixels: Rectangle,
  image: { width: number; height: number },
  filtering: TextureSource['filtering'],
  result: Rectangle,
): Rectangle {
  const inset = filtering === 'smooth' ? 0.5 : 0.02;
  result.x = (pixels.x + inset) / image.width;
  result.y = (pixels.y + inset) / image.height;
  result.width = (pixels.width - 2 * inset) / image.width;
  result.height = (pixels.height - 2 * inset) / image.height;
  return result;
}
