import type { Page } from '@playwright/test';

import type { Point } from './touch';

const FRAME_MARGIN = 12;

/** Returns the function that gives the page position of a pixel's centre in the unzoomed sprite editor. */
export async function locateSpriteCells(page: Page, canvasLabel = 'Drawing canvas', size = 16) {
  const { x, y, width, height } = await page.getByRole('img', { name: canvasLabel }).boundingBox();
  const cellSize = (Math.min(width, height) - 2 * FRAME_MARGIN) / size;
  return (column: number, row: number): Point => ({
    x: x + width / 2 + (column + 0.5 - size / 2) * cellSize,
    y: y + height / 2 + (row + 0.5 - size / 2) * cellSize,
  });
}
