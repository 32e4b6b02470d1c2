import type { Viewport } from '@glowsmith/engine/math/CameraView';
import type { PreviewDevice } from '@glowsmith/engine/ui/editor/previewDevices';
import type { SkCanvas, SkImage, SkRRect } from '@shopify/react-native-skia';
import { ClipOp, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';

import { withDisposal } from '~/graphics/skia/skiaImages';

// Lengths are in the device's own dp.
const BEZEL_WIDTH = 10;
const BEZEL_COLOR = '#05080B';
const EDGE_COLOR = '#3A4D5E';
const NOTCH_SIZE = { length: 120, thickness: 30 };
const HOME_BAR_SIZE = { length: 134, thickness: 5 };

function createOutline({ width, height, insets }: PreviewDevice, outset: number): SkRRect {
  const radius = (insets.top + insets.left > 0 ? 44 : 14) + outset;
  return Skia.RRectXY(
    Skia.XYWHRect(-outset, -outset, width + 2 * outset, height + 2 * outset),
    radius,
    radius,
  );
}

function fillRoundedRectangle(canvas: SkCanvas, rectangle: SkRRect, color: string): void {
  withDisposal(Skia.Paint(), (paint) => {
    paint.setAntiAlias(true);
    paint.setColor(Skia.Color(color));
    canvas.drawRRect(rectangle, paint);
  });
}

function fillCapsule(
  canvas: SkCanvas,
  centerX: number,
  centerY: number,
  width: number,
  height: number,
  color: string,
): void {
  const radius = Math.min(width, height) / 2;
  fillRoundedRectangle(
    canvas,
    Skia.RRectXY(
      Skia.XYWHRect(centerX - width / 2, centerY - height / 2, width, height),
      radius,
      radius,
    ),
    color,
  );
}

export function paintBackdrop(
  canvas: SkCanvas,
  { x, y, width, height }: Viewport,
  color: string,
  image: SkImage | null,
): void {
  const target = Skia.XYWHRect(x, y, width, height);
  fillRoundedRectangle(canvas, Skia.RRectXY(target, 0, 0), color);
  if (image)
    canvas.drawImageRectOptions(
      image,
      Skia.XYWHRect(0, 0, image.width(), image.height()),
      target,
      FilterMode.Linear,
      MipmapMode.None,
    );
}

/** Paints the device's body, calls `paintScreen` clipped to its screen, and paints the notch and the home bar above. */
export function paintDevice(
  canvas: SkCanvas,
  device: PreviewDevice,
  paintScreen: () => void,
): void {
  const { width, height, insets } = device;
  fillRoundedRectangle(canvas, createOutline(device, BEZEL_WIDTH), EDGE_COLOR);
  fillRoundedRectangle(canvas, createOutline(device, BEZEL_WIDTH - 2), BEZEL_COLOR);
  canvas.save();
  canvas.clipRRect(createOutline(device, 0), ClipOp.Intersect, true);
  paintScreen();
  canvas.restore();
  if (insets.top > 0)
    fillCapsule(
      canvas,
      width / 2,
      insets.top / 2,
      NOTCH_SIZE.length,
      NOTCH_SIZE.thickness,
      BEZEL_COLOR,
    );
  if (insets.left > 0)
    fillCapsule(
      canvas,
      insets.left / 2,
      height / 2,
      NOTCH_SIZE.thickness,
      NOTCH_SIZE.length,
      BEZEL_COLOR,
    );
  if (insets.bottom > 0)
    fillCapsule(
      canvas,
      width / 2,
      height - 11,
      HOME_BAR_SIZE.length,
      HOME_BAR_SIZE.thickness,
      '#FFFFFF99',
    );
}
