import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import type { Point } from './touch';

/** What the screen shows, one pixel for each dp. */
export async function capturePixels(page: Page): Promise<PNG> {
  return PNG.sync.read(await page.screenshot({ scale: 'css' }));
}

/** Returns `#RRGGBB`. */
export function getPixelColor(image: PNG, { x, y }: Point): string {
  const offset = (Math.round(y) * image.width + Math.round(x)) * 4;
  return `#${image.data.toString('hex', offset, offset + 3).toUpperCase()}`;
}

function isPixelNear({ data }: PNG, index: number, channels: number[], tolerance: number): boolean {
  for (let channel = 0; channel < 3; channel += 1)
    if (Math.abs(data[index * 4 + channel] - channels[channel]) > tolerance) return false;
  return true;
}

/** Returns the center and count of the pixels within `tolerance` of `#RRGGBB` on each channel, or null. */
export function findColorRegion(
  image: PNG,
  color: string,
  tolerance = 8,
): (Point & { pixelCount: number }) | null {
  const channels = [...Buffer.from(color.slice(1, 7), 'hex')];
  const sum = { x: 0, y: 0, pixelCount: 0 };
  for (let index = 0; index < image.width * image.height; index += 1) {
    if (!isPixelNear(image, index, channels, tolerance)) continue;
    sum.x += index % image.width;
    sum.y += Math.floor(index / image.width);
    sum.pixelCount += 1;
  }
  const { x, y, pixelCount } = sum;
  return pixelCount === 0 ? null : { x: x / pixelCount, y: y / pixelCount, pixelCount };
}

/** Returns the top and the bottom row of each column that has a pixel near `#RRGGBB`, by column. */
function listColorColumns(image: PNG, color: string, tolerance: number) {
  const channels = [...Buffer.from(color.slice(1, 7), 'hex')];
  const columns: { x: number; top: number; bottom: number }[] = [];
  for (let x = 0; x < image.width; x += 1) {
    const rows = [];
    for (let y = 0; y < image.height; y += 1)
      if (isPixelNear(image, y * image.width + x, channels, tolerance)) rows.push(y);
    if (rows.length > 0) columns.push({ x, top: rows[0], bottom: rows.at(-1) });
  }
  return columns;
}

function getColumnBounds(columns: ReturnType<typeof listColorColumns>) {
  const y = Math.min(...columns.map(({ top }) => top));
  return {
    x: columns[0].x,
    y,
    width: columns.at(-1).x - columns[0].x + 1,
    height: Math.max(...columns.map(({ bottom }) => bottom)) - y + 1,
  };
}

/** Returns the rectangle around the pixels of a colour, or null if there are none. */
export function findColorBounds(image: PNG, color: string) {
  const columns = listColorColumns(image, color, 8);
  return columns.length > 0 ? getColumnBounds(columns) : null;
}

/** Splits a line of text in `color` at its empty columns, and returns the rectangles from left to right. */
export function listInkRuns(image: PNG, color: string) {
  const runs: ReturnType<typeof listColorColumns>[] = [];
  for (const column of listColorColumns(image, color, 60)) {
    if (runs.at(-1)?.at(-1).x === column.x - 1) runs.at(-1).push(column);
    else runs.push([column]);
  }
  return runs.map(getColumnBounds);
}
