import type { RgbaImage } from '@glowsmith/engine/render/2d/textureSources';
import type { VectorImage, VectorShape } from '@glowsmith/engine/ui/drawing/vectorImage';

function drawShape(
  context: CanvasRenderingContext2D,
  { path, color, gradient, strokeWidth, blur }: VectorShape,
  image: VectorImage,
): void {
  const paint = context.createLinearGradient(0, 0, 0, gradient?.height ?? 1);
  paint.addColorStop(0, color);
  paint.addColorStop(1, gradient?.color ?? color);
  // Safari has no canvas filter, so a blurred shape is the shadow of an opaque copy outside the bitmap.
  const shift = blur ? image.width : 0;
  context.setTransform(image.scale, 0, 0, image.scale, image.padding - shift, image.padding);
  context.shadowColor = blur ? color : 'transparent';
  context.shadowOffsetX = shift;
  context.shadowBlur = 2 * (blur ?? 0) * image.scale;
  context.fillStyle = context.strokeStyle = blur ? 'black' : paint;
  context.lineCap = context.lineJoin = 'round';
  context.lineWidth = strokeWidth ?? 1;
  if (strokeWidth) context.stroke(new Path2D(path));
  else context.fill(new Path2D(path));
}

export function rasterizeVector(image: VectorImage): RgbaImage {
  const { width, height } = image;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  for (const shape of image.shapes) drawShape(context, shape, image);
  return {
    width,
    height,
    rgba: new Uint8Array(context.getImageData(0, 0, width, height).data.buffer),
  };
}
