import type { LineMeasurer } from '../../math/textMetrics';
import { LINE_HEIGHT, measureText, splitLines } from '../../math/textMetrics';
import type { FontStyle } from '../../project/records/interfaceStyles';

export type TextAlignment = 'left' | 'center' | 'right';

/**
 * A bitmap for a rasterizer to draw, in pixels from its top left. For each line it draws the
 * shadow, then the outline (a round-joined stroke twice `outlineWidth` wide), then the fill.
 * A gradient runs from `GRADIENT_HEIGHT` above the baseline down to the baseline.
 */
export interface TextLayout {
  width: number;
  height: number;
  fontSize: number;
  /** The margin on each side that holds the outline, the shadow and overhanging glyphs. */
  padding: number;
  style: FontStyle;
  /** `x` is the left end of the line, whatever its writing direction. */
  lines: { text: string; x: number; baselineY: number }[];
}

/** As a fraction of the font size. */
export const GRADIENT_HEIGHT = 0.75;
/** The distance from the middle of a line to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET = 0.35;
const OVERHANG = 0.2;
const MAX_BITMAP_SIZE = 2048;
const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };

/** Uses a smaller font than `preferredFontSize` if the bitmap would exceed 2048 pixels on a side. */
export function layOutText(
  text: string,
  style: FontStyle,
  alignment: TextAlignment,
  preferredFontSize: number,
  measureLine: LineMeasurer,
): TextLayout {
  const size = measureText(text, style, measureLine);
  const shadowExtent =
    style.shadowBlur * 1.5 +
    Math.max(Math.abs(style.shadowOffset.x), Math.abs(style.shadowOffset.y));
  const margin = OVERHANG + style.outlineWidth + shadowExtent;
  const fontSize = Math.min(
    preferredFontSize,
    (MAX_BITMAP_SIZE - 1) / (Math.max(size.x, size.y) + 2 * margin),
  );
  const padding = margin * fontSize;
  return {
    width: Math.ceil(size.x * fontSize + 2 * padding),
    height: Math.ceil(size.y * fontSize + 2 * padding),
    fontSize,
    padding,
    style,
    lines: splitLines(text).map((line, index) => ({
      text: line,
      x: padding + (size.x - measureLine(line, style)) * ALIGNMENT_FACTORS[alignment] * fontSize,
      baselineY: padding + ((index + 0.5) * LINE_HEIGHT + BASELINE_OFFSET) * fontSize,
    })),
  };
}
