import type { Vector2 } from '../../project/primitives';

const COMMON_TILE_SIZE = 16;
const MAX_STRIP_TILE_SIZE = 256;
/** An image with more tiles of the common size along a side probably has larger ones. */
const MAX_TILES_PER_SIDE = 24;

/** Returns the likely size in pixels of a tile set's tiles: a strip's thickness, or else 16, doubled for a large image. */
export function guessTileSize({ width, height }: { width: number; height: number }): Vector2 {
  const [shortSide, longSide] = [Math.min(width, height), Math.max(width, height)];
  const isStrip =
    longSide >= 3 * shortSide && longSide % shortSide === 0 && shortSide <= MAX_STRIP_TILE_SIZE;
  let size = isStrip ? shortSide : Math.min(COMMON_TILE_SIZE, shortSide);
  while (
    longSide / size > MAX_TILES_PER_SIDE &&
    width % (2 * size) === 0 &&
    height % (2 * size) === 0
  )
    size *= 2;
  return { x: size, y: size };
}
