import { encodePng } from '../../assets/images/encodePng';

const ICON_PIXELS = 192;
const BACKGROUND_COLOR = [0x0b, 0x12, 0x18];
const SYMBOL_COLOR = [0x87, 0xfb, 0xff];
const CORNER_RADIUS = 42;
/** From the triangle's centre to each of its edges. */
const TRIANGLE_INRADIUS = 28;
const GLOW_RADIUS = 104;
const GLOW_OPACITY = 0.6;

const clampUnit = (value: number): number => Math.min(1, Math.max(0, value));

/** Returns a PNG of a glowing play symbol on a rounded square. */
export function drawDefaultIcon(): Uint8Array {
  const pixels = new Uint8Array(ICON_PIXELS * ICON_PIXELS * 4);
  const halfSize = ICON_PIXELS / 2;
  for (let index = 0; index < ICON_PIXELS * ICON_PIXELS; index++) {
    const x = (index % ICON_PIXELS) + 0.5 - halfSize;
    const y = Math.abs(Math.floor(index / ICON_PIXELS) + 0.5 - halfSize);
    // Both are signed distances in pixels, negative inside the shape.
    const triangleDistance = Math.max(-x, (x + y * Math.sqrt(3)) / 2) - TRIANGLE_INRADIUS;
    const squareDistance =
      Math.hypot(
        Math.max(0, Math.abs(x) - halfSize + CORNER_RADIUS),
        Math.max(0, y - halfSize + CORNER_RADIUS),
      ) - CORNER_RADIUS;
    const glow = GLOW_OPACITY * clampUnit(1 - Math.hypot(x, y) / GLOW_RADIUS) ** 2;
    const symbolOpacity = Math.max(glow, clampUnit(0.5 - triangleDistance));
    const color = BACKGROUND_COLOR.map(
      (channel, channelIndex) => channel + (SYMBOL_COLOR[channelIndex] - channel) * symbolOpacity,
    );
    pixels.set([...color, 255 * clampUnit(0.5 - squareDistance)], index * 4);
  }
  return encodePng(pixels, { width: ICON_PIXELS, height: ICON_PIXELS });
}
