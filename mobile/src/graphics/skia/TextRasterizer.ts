import type { LineMeasurer } from '@glowsmith/engine/math/textMetrics';
import { hasRightToLeftLetter, isRightToLeftLine } from '@glowsmith/engine/math/textMetrics';
import type { FontStyle } from '@glowsmith/engine/project/records/interfaceStyles';
import type { TextLayout } from '@glowsmith/engine/render/2d/textLayout';
import { GRADIENT_HEIGHT } from '@glowsmith/engine/render/2d/textLayout';
import type {
  SkCanvas,
  SkImage,
  SkPaint,
  SkParagraph,
  SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import {
  BlurStyle,
  PaintStyle,
  Skia,
  StrokeJoin,
  TextAlign,
  TextDirection,
  TileMode,
} from '@shopify/react-native-skia';

import { renderImage, withDisposal } from './skiaImages';

const MEASURING_FONT_SIZE = 100;
const UNWRAPPED_WIDTH = 1e6;
const MAX_CACHED_WIDTH_COUNT = 2000;

export function getTypefaceName(family: FontStyle['family'], isBold: boolean): string {
  return isBold ? `${family}Bold` : family;
}

function createPaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

/** Lists the paints of one line from the back to the front, each with its offset in pixels. */
function listLinePasses(
  { style, fontSize }: TextLayout,
  baselineY: number,
): { paint: SkPaint; x: number; y: number }[] {
  const outline = createPaint(style.outlineColor);
  outline.setStyle(PaintStyle.Stroke);
  outline.setStrokeJoin(StrokeJoin.Round);
  outline.setStrokeWidth(2 * style.outlineWidth * fontSize);
  const fill = createPaint(style.gradientColor ? '#FFFFFF' : style.fillColor);
  if (style.gradientColor) {
    const colors = [style.fillColor, style.gradientColor].map((color) => Skia.Color(color));
    const gradient = Skia.Shader.MakeLinearGradient(
      { x: 0, y: baselineY - GRADIENT_HEIGHT * fontSize },
      { x: 0, y: baselineY },
      colors,
      null,
      TileMode.Clamp,
    );
    withDisposal(gradient, (shader) => fill.setShader(shader));
  }
  const paints = style.outlineWidth > 0 ? [outline, fill] : [fill];
  if (style.outlineWidth === 0) outline.dispose();
  const shadow = paints[0].copy();
  shadow.setShader(null);
  shadow.setColor(Skia.Color(style.shadowColor));
  // A canvas's `shadowBlur`, which the player uses, is twice the Gaussian's standard deviation.
  const standardDeviation = (style.shadowBlur * fontSize) / 2;
  // The native mask filter has no `dispose`, so the garbage collector frees it.
  if (standardDeviation > 0)
    shadow.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, standardDeviation, true));
  return [
    { paint: shadow, x: style.shadowOffset.x * fontSize, y: style.shadowOffset.y * fontSize },
    ...paints.map((paint) => ({ paint, x: 0, y: 0 })),
  ];
}

/** Measures and draws game text as the player does, with shaping for Arabic and Rubik as the fallback font. */
export class TextRasterizer {
  private readonly widthsByKey = new Map<string, number>();

  constructor(private readonly fontProvider: SkTypefaceFontProvider) {}

  readonly measureLine: LineMeasurer = (line, style) => {
    const key = `${style.family} ${style.isBold} ${style.letterSpacing} ${line}`;
    const width =
      this.widthsByKey.get(key) ??
      withDisposal(
        this.layOutLine(line, style, MEASURING_FONT_SIZE),
        (paragraph) => paragraph.getMaxIntrinsicWidth() / MEASURING_FONT_SIZE,
      );
    if (this.widthsByKey.size >= MAX_CACHED_WIDTH_COUNT) this.widthsByKey.clear();
    this.widthsByKey.set(key, width);
    return width;
  };

  /** Draws with the layout's top left corner at the canvas's origin. */
  drawText(canvas: SkCanvas, layout: TextLayout): void {
    for (const { text, x, baselineY } of layout.lines) {
      for (const pass of listLinePasses(layout, baselineY)) {
        withDisposal(
          this.layOutLine(text, layout.style, layout.fontSize, pass.paint),
          (paragraph) => {
            const ascent = paragraph.getLineMetrics().at(0)?.baseline ?? 0;
            paragraph.paint(canvas, x + pass.x, baselineY - ascent + pass.y);
          },
        );
        pass.paint.dispose();
      }
    }
  }

  /** The caller owns the image. */
  rasterizeText(layout: TextLayout): SkImage {
    return renderImage(layout, (canvas) => this.drawText(canvas, layout));
  }

  private layOutLine(
    text: string,
    { family, isBold, letterSpacing }: FontStyle,
    fontSize: number,
    paint?: SkPaint,
  ): SkParagraph {
    const fontFamilies = [getTypefaceName(family, isBold), getTypefaceName('rubik', isBold)];
    const textDirection = isRightToLeftLine(text) ? TextDirection.RTL : TextDirection.LTR;
    // Spacing would break the joins between Arabic letters.
    const spacing = hasRightToLeftLetter(text) ? 0 : letterSpacing * fontSize;
    const paragraph = Skia.ParagraphBuilder.Make(
      { textDirection, textAlign: TextAlign.Left },
      this.fontProvider,
    )
      .pushStyle({ fontFamilies, fontSize, letterSpacing: spacing }, paint)
      .addText(text)
      .build();
    paragraph.layout(UNWRAPPED_WIDTH);
    return paragraph;
  }
}
