import type { ScreenRectangle } from '@glowsmith/engine/ui/layout/rectangles';
import { createRectangle, intersectRectangles } from '@glowsmith/engine/ui/layout/rectangles';

/** In dp, as are the sizes below. */
export const TOOLBAR_MARGIN = 8;
/** A part's `x` is that of its centre. It and `y` are relative to the toolbar's top centre. */
const BUTTON_ROW = createRectangle(0, 0, 188, 50);
const FRAME_RATE = createRectangle(0, 54, 60, 16);
const HANDLE_SIZE = 50;
const SEARCH_STEP = 8;

/** From the toolbar's own position, at the top centre of the safe area. */
export interface HandleOffset {
  x: number;
  y: number;
}

function isFree(
  { x, y, width, height }: ScreenRectangle,
  safeArea: ScreenRectangle,
  widgetFrames: readonly ScreenRectangle[],
): boolean {
  const left = safeArea.x + (safeArea.width - width) / 2 + x;
  const part = createRectangle(left, safeArea.y + TOOLBAR_MARGIN + y, width, height);
  return widgetFrames.every((frame) => {
    const overlap = intersectRectangles(createRectangle(), part, frame);
    return overlap.width * overlap.height === 0;
  });
}

export function hasRoomForFrameRate(
  safeArea: ScreenRectangle,
  widgetFrames: readonly ScreenRectangle[],
): boolean {
  return isFree(FRAME_RATE, safeArea, widgetFrames);
}

/**
 * Returns null if the toolbar's buttons cover none of `widgetFrames`. Otherwise returns the free position
 * for the one button that replaces them: the highest one, and of those the nearest to the centre.
 */
export function findHandleOffset(
  safeArea: ScreenRectangle,
  widgetFrames: readonly ScreenRectangle[],
): HandleOffset | null {
  if (isFree(BUTTON_ROW, safeArea, widgetFrames)) return null;
  const maxDistance = (safeArea.width - HANDLE_SIZE) / 2 - TOOLBAR_MARGIN;
  for (let y = 0; y < safeArea.height / 2; y += SEARCH_STEP) {
    for (let distance = 0; distance <= maxDistance; distance += SEARCH_STEP) {
      for (const x of [distance, -distance]) {
        const handle = createRectangle(x, y, HANDLE_SIZE, HANDLE_SIZE);
        if (isFree(handle, safeArea, widgetFrames)) return { x, y };
      }
    }
  }
  return { x: 0, y: 0 };
}
