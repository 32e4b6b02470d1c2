import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { IconNode } from '@glowsmith/engine/assets/icons/iconPaths';
import { convertIconNodeToPath } from '@glowsmith/engine/assets/icons/iconPaths';
import type { SkCanvas, SkFont, SkPaint } from '@shopify/react-native-skia';
import { PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import iconNodes from 'lucide-static/icon-nodes.json';

import { drawPng } from '../previews/drawPng';
import type { LibraryIcon } from './iconSets';

export const ICON_IMAGE_SIZE = 256;
export const SOLID_ICON_FONT = Object.values(MaterialCommunityIcons.font)[0];

const OUTLINE_VIEW_BOX_SIZE = 24;
const OUTLINE_STROKE_WIDTH = 2;
/** The font's glyphs fill an em square whose ascent is 448 of 512 units. */
const SOLID_BASELINE_FRACTION = 448 / 512;

function drawOutlineIcon(canvas: SkCanvas, name: string, paint: SkPaint): void {
  canvas.scale(ICON_IMAGE_SIZE / OUTLINE_VIEW_BOX_SIZE, ICON_IMAGE_SIZE / OUTLINE_VIEW_BOX_SIZE);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(OUTLINE_STROKE_WIDTH);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  for (const node of (iconNodes as unknown as Record<string, IconNode[]>)[name]) {
    const path = Skia.Path.MakeFromSVGString(convertIconNodeToPath(node));
    if (path) canvas.drawPath(path, paint);
  }
}

/** `solidFont` is `SOLID_ICON_FONT` at `ICON_IMAGE_SIZE`. */
export function drawIconPng(
  { style, name }: LibraryIcon,
  color: string,
  solidFont: SkFont,
): Uint8Array {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  return drawPng({ width: ICON_IMAGE_SIZE, height: ICON_IMAGE_SIZE }, (canvas) => {
    if (style === 'outline') return drawOutlineIcon(canvas, name, paint);
    const codePoint = (MaterialCommunityIcons.glyphMap as Record<string, number>)[name];
    canvas.drawText(
      String.fromCodePoint(codePoint),
      0,
      ICON_IMAGE_SIZE * SOLID_BASELINE_FRACTION,
      paint,
      solidFont,
    );
  });
}
