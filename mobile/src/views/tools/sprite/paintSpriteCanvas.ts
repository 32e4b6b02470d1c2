import { renderFrames } from '@glowsmith/engine/tools/sprite/spriteDocument';
import type { SpriteEditor } from '@glowsmith/engine/tools/sprite/SpriteEditor';
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';

import { createImage, withDisposal } from '~/graphics/skia/skiaImages';
import type { Theme } from '~/theme/theme';

const ONION_SKIN_OPACITY = 0.3;
/** In dp. Smaller cells get no grid. */
const MIN_GRID_CELL_SIZE = 7;

function withPaint(color: string, opacity: number, draw: (paint: SkPaint) => void): void {
  withDisposal(Skia.Paint(), (paint) => {
    paint.setColor(Skia.Color(color));
    paint.setAlphaf(opacity);
    draw(paint);
  });
}

/** Returns a frame that alternates between the first two colours of a palette. */
function createCheckerFrame(size: number): string {
  return ('01'.repeat(size / 2) + '10'.repeat(size / 2)).repeat(size / 2);
}

/** Draws the current frame above a chequerboard and the previous frame, with the grid and the mirror line. */
export function paintSpriteCanvas(
  canvas: SkCanvas,
  editor: SpriteEditor,
  colors: Theme['colors'],
): void {
  const { size, palette, frames } = editor.history.document;
  const { showsOnionSkin, isMirrored } = editor.state.getState();
  const { left, top, cellSize } = editor.layout;
  const side = size * cellSize;

  function drawPixels(frame: string, framePalette: readonly string[], opacity: number): void {
    withDisposal(
      createImage({ width: size, height: size, rgba: renderFrames([frame], size, framePalette) }),
      (image) =>
        withPaint(colors.text, opacity, (paint) =>
          canvas.drawImageRectOptions(
            image,
            Skia.XYWHRect(0, 0, size, size),
            Skia.XYWHRect(left, top, side, side),
            FilterMode.Nearest,
            MipmapMode.None,
            paint,
          ),
        ),
    );
  }

  drawPixels(createCheckerFrame(size), [colors.card, colors.raised], 1);
  if (showsOnionSkin && editor.frameIndex > 0)
    drawPixels(frames[editor.frameIndex - 1], palette, ONION_SKIN_OPACITY);
  drawPixels(editor.frame, palette, 1);

  if (cellSize >= MIN_GRID_CELL_SIZE) {
    withPaint(colors.background, 0.18, (paint) => {
      for (let index = 1; index < size; index += 1) {
        canvas.drawRect(Skia.XYWHRect(left + index * cellSize, top, 0.5, side), paint);
        canvas.drawRect(Skia.XYWHRect(left, top + index * cellSize, side, 0.5), paint);
      }
    });
  }
  if (isMirrored)
    withPaint(colors.accent, 0.8, (paint) =>
      canvas.drawRect(Skia.XYWHRect(left + side / 2 - 0.75, top - 6, 1.5, side + 12), paint),
    );
}
