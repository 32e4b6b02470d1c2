import type { LineMeasurer } from '@glowsmith/engine/math/textMetrics';
import { hasRightToLeftLetter, isRightToLeftLine } from '@glowsmith/engine/math/textMetrics';
import type { FontStyle } from '@glowsmith/engine/project/records/interfaceStyles';
import type { TextLayout } from '@glowsmith/engine/render/2d/textLayout';
import { GRADIENT_HEIGHT } from '@glowsmith/engine/render/2d/textLayout';

import { getCssFont } from './fonts';

const MEASURING_FONT_SIZE = 100;

function createContext(): CanvasRenderingContext2D {
  // A canvas in main memory uploads without waiting for the GPU process.
  return document.createElement('canvas').getContext('2d', { willReadFrequently: true })!;
}

const measuringContext = createContext();

/**
 * Splits a line into the pieces that letter spacing separates, because older WebKit has no
 * `letterSpacing` on a canvas. Arabic stays whole, so that its letters join.
 */
function splitIntoRuns(line: string, { letterSpacing }: FontStyle): string[] {
  if (letterSpacing === 0 || hasRightToLeftLetter(line)) return [line];
  return Array.from(new Intl.Segmenter().segment(line), ({ segment }) => segment);
}

export const measureLine: LineMeasurer = (line, style) => {
  measuringContext.font = getCssFont(style, MEASURING_FONT_SIZE);
  return splitIntoRuns(line, style).reduce(
    (width, run) =>
      width + measuringContext.measureText(run).width / MEASURING_FONT_SIZE + style.letterSpacing,
    0,
  );
};

function drawLines(
  context: CanvasRenderingContext2D,
  { lines, style, fontSize }: TextLayout,
  method: 'fillText' | 'strokeText',
): void {
  for (const { text, x, baselineY } of lines) {
    context.direction = isRightToLeftLine(text) ? 'rtl' : 'ltr';
    const gradient = context.createLinearGradient(
      0,
      baselineY - GRADIENT_HEIGHT * fontSize,
      0,
      baselineY,
    );
    gradient.addColorStop(0, style.fillColor);
    gradient.addColorStop(1, style.gradientColor ?? style.fillColor);
    context.fillStyle = gradient;
    let runX = x;
    for (const run of splitIntoRuns(text, style)) {
      context[method](run, runX, baselineY);
      runX += context.measureText(run).width + style.letterSpacing * fontSize;
    }
  }
}

/** Returns a new canvas of the layout's size. */
export function rasterizeText(layout: TextLayout): HTMLCanvasElement {
  const { style, fontSize } = layout;
  const context = createContext();
  context.canvas.width = layout.width;
  context.canvas.height = layout.height;
  context.font = getCssFont(style, fontSize);
  context.textAlign = 'left';
  context.shadowColor = style.shadowColor;
  context.shadowOffsetX = style.shadowOffset.x * fontSize;
  context.shadowOffsetY = style.shadowOffset.y * fontSize;
  context.shadowBlur = style.shadowBlur * fontSize;
  if (style.outlineWidth > 0) {
    context.strokeStyle = style.outlineColor;
    context.lineWidth = 2 * style.outlineWidth * fontSize;
    context.lineJoin = 'round';
    drawLines(context, layout, 'strokeText');
    context.shadowColor = 'transparent';
  }
  drawLines(context, layout, 'fillText');
  return context.canvas;
}
