import type { ScreenRectangle } from '@glowsmith/engine/ui/layout/rectangles';
import { createRectangle, intersectRectangles } from '@glowsmith/engine/ui/layout/rectangles';

/** In dp, as are the sizes below. */
export const TOOLBAR_MARGIN = 8;
/** The row of buttons, and the frame rate below it. */
const TOOLBAR_PARTS = [
  { top: 0, width: 188, height: 50 },
  { top: 54, width: 60, height: 16 },
];
const HANDLE_SIZE = 50;
const SEARCH_STEP = 8;

/** From the toolbar's own position, at the top centre of the safe area. */
export interface HandleOffset {
  x: number;
  y: number;
}

/**
 * Returns null if the toolbar covers none of `widgetFrames`. Otherwise returns the free position for
 * the button that replaces it: the highest one, and of those the nearest to the centre.
 */
export function findHandleOffset(
  safeArea: ScreenRectangle,
  widgetFrames: readonly ScreenRectangle[],
): HandleOffset | null {
  const overlap = createRectangle();
  function isFree(x: number, y: number, width: number, height: number): boolean {
    const left = safeArea.x + (safeArea.width - width) / 2 + x;
    const candidate = createRectangle(left, safeArea.y + TOOLBAR_MARGIN + y, width, height);
    return widgetFrames.every(
      (frame) => intersectRectangles(overlap, candidate, frame).width * overlap.height === 0,
    );
  }

  if (TOOLBAR_PARTS.every(({ top, width, height }) => isFree(0, top, width, height))) return null;
  const maxDistance = (safeArea.width - HANDLE_SIZE) / 2 - TOOLBAR_MARGIN;
  for (let y = 0; y < safeArea.height / 2; y += SEARCH_STEP) {
    for (let distance = 0; distance <= maxDistance; distance += SEARCH_STEP) {
      const x = [distance, -distance].find((side) => isFree(side, y, HANDLE_SIZE, HANDLE_SIZE));
      if (x !== undefined) return { x, y };
    }
  }
  return { x: 0, y: 0 };
}
