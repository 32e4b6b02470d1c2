import type { BoxStyle } from '../../catalog/elements/boxStyle';
import type { WidgetIcon } from '../../catalog/elements/widget';
import type { LineMeasurer } from '../../math/textMetrics';
import type { RgbaImage } from '../../render/2d/textureSources';
import { ICON_VIEW_SIZE, WIDGET_ICON_PATHS } from './widgetIconPaths';

/** Lengths are in the path's own units. */
export interface VectorShape {
  /** SVG path data. */
  path: string;
  color: string;
  /** Makes a vertical gradient from `color` at y = 0 to this colour at `gradient.height`. */
  gradient?: { color: string; height: number };
  /** Strokes the path with round caps and joins, instead of filling it. */
  strokeWidth?: number;
  /** The standard deviation of a Gaussian blur. */
  blur?: number;
}

/** A bitmap for a rasterizer to draw: each shape in order, scaled by `scale` and then moved right and down by `padding` pixels. */
export interface VectorImage {
  width: number;
  height: number;
  padding: number;
  scale: number;
  shapes: VectorShape[];
}

/** What a platform supplies to draw widgets: Skia in the editor, a canvas in the player. */
export interface WidgetRasterizer {
  measureLine: LineMeasurer;
  rasterizeVector(image: VectorImage): RgbaImage;
}

const ICON_STROKE_WIDTH = 2.4;
const FILLED_ICONS: readonly WidgetIcon[] = ['play', 'pause', 'bolt', 'shield', 'heart', 'star'];
/** The width of a regular hexagon's point, as a fraction of half its height. */
const HEXAGON_POINT = Math.tan(Math.PI / 6);

/** Returns how far the corners reach along the edges. `scale` is the number of pixels in one interface unit. */
export function getCornerSize(
  { shape, cornerRadius }: BoxStyle,
  width: number,
  height: number,
  scale: number,
): number {
  const radius = shape === 'capsule' || shape === 'hexagon' ? Infinity : cornerRadius * scale;
  return Math.min(radius, width / 2, height / 2);
}

/** Returns how far the shadow reaches beyond the box, in whole pixels. */
export function getShadowExtent({ shadowBlur, shadowOffset }: BoxStyle, scale: number): number {
  return Math.ceil((1.25 * shadowBlur + shadowOffset) * scale) + 1;
}

function createBoxPath(
  shape: BoxStyle['shape'],
  x: number,
  y: number,
  width: number,
  height: number,
  cornerSize: number,
): string {
  const cornerY = Math.max(0, cornerSize);
  const cornerX = shape === 'hexagon' ? cornerY * HEXAGON_POINT : cornerY;
  const turn =
    shape === 'bevel' || shape === 'hexagon' || cornerY === 0
      ? 'L'
      : `A${cornerX} ${cornerY} 0 0 1 `;
  const [right, bottom] = [x + width, y + height];
  return [
    `M${x + cornerX} ${y}`,
    `H${right - cornerX}${turn}${right} ${y + cornerY}`,
    `V${bottom - cornerY}${turn}${right - cornerX} ${bottom}`,
    `H${x + cornerX}${turn}${x} ${bottom - cornerY}`,
    `V${y + cornerY}${turn}${x + cornerX} ${y}Z`,
  ].join('');
}

/** `width`, `height` and `cornerSize` are in pixels, and `scale` converts the style's lengths to pixels. */
export function createBoxImage(
  style: BoxStyle,
  width: number,
  height: number,
  cornerSize: number,
  scale: number,
): VectorImage {
  const padding = getShadowExtent(style, scale);
  const borderWidth = Math.min(style.borderWidth * scale, width / 2, height / 2);
  const createPath = (inset: number, offsetY = 0): string =>
    createBoxPath(
      style.shape,
      inset,
      inset + offsetY,
      width - 2 * inset,
      height - 2 * inset,
      cornerSize - inset,
    );
  const shapes: VectorShape[] = [
    {
      path: createPath(0, style.shadowOffset * scale),
      color: style.shadowColor,
      blur: (style.shadowBlur * scale) / 2,
    },
    {
      path: createPath(borderWidth / 4),
      color: style.topColor,
      gradient: { color: style.bottomColor, height },
    },
  ];
  if (borderWidth > 0)
    shapes.push({
      path: createPath(borderWidth / 2),
      color: style.borderColor,
      strokeWidth: borderWidth,
    });
  return { width: width + 2 * padding, height: height + 2 * padding, padding, scale: 1, shapes };
}

/** Returns a white icon that is `size` pixels wide. */
export function createIconImage(icon: Exclude<WidgetIcon, 'none'>, size: number): VectorImage {
  const shapes = WIDGET_ICON_PATHS[icon].flatMap((path) => {
    const outline = { path, color: '#FFFFFF', strokeWidth: ICON_STROKE_WIDTH };
    return FILLED_ICONS.includes(icon) ? [{ path, color: '#FFFFFF' }, outline] : [outline];
  });
  return { width: size, height: size, padding: 0, scale: size / ICON_VIEW_SIZE, shapes };
}
