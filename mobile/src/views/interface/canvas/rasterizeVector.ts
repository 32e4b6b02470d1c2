import type { RgbaImage } from '@glowsmith/engine/render/2d/textureSources';
import type { VectorImage, VectorShape } from '@glowsmith/engine/ui/drawing/vectorImage';
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import {
  BlurStyle,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

import { readRgbaImage, renderImage, withDisposal } from '~/graphics/skia/skiaImages';

function createPaint({ color, gradient, strokeWidth, blur }: VectorShape): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(strokeWidth ? PaintStyle.Stroke : PaintStyle.Fill);
  paint.setStrokeWidth(strokeWidth ?? 0);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  if (blur) paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blur, true));
  if (gradient) {
    const colors = [Skia.Color(color), Skia.Color(gradient.color)];
    withDisposal(
      Skia.Shader.MakeLinearGradient(
        { x: 0, y: 0 },
        { x: 0, y: gradient.height },
        colors,
        null,
        TileMode.Clamp,
      ),
      (shader) => paint.setShader(shader),
    );
  } else {
    paint.setColor(Skia.Color(color));
  }
  return paint;
}

function drawVectorShape(canvas: SkCanvas, shape: VectorShape): void {
  const path = Skia.Path.MakeFromSVGString(shape.path);
  if (!path) throw new Error(`Skia could not parse the path "${shape.path}"`);
  withDisposal(createPaint(shape), (paint) => canvas.drawPath(path, paint));
  path.dispose();
}

export function rasterizeVector(image: VectorImage): RgbaImage {
  const bitmap = renderImage(image, (canvas) => {
    canvas.translate(image.padding, image.padding);
    canvas.scale(image.scale, image.scale);
    for (const shape of image.shapes) drawVectorShape(canvas, shape);
  });
  return withDisposal(bitmap, readRgbaImage);
}
