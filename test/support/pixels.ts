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

/** Returns the center and count of the pixels within `tolerance` of `#RRGGBB` on each channel, or null. */
export function findColorRegion(
  image: PNG,
  color: string,
  tolerance = 8,
): (Point & { pixelCount: number }) | null {
  const channels = [...Buffer.from(color.slice(1, 7), 'hex')];
  const sum = { x: 0, y: 0, pixelCount: 0 };
  for (let index = 0; index < image.width * image.height; index += 1) {
    if (
      channels.some(
        (value, channel) => Math.abs(image.data[index * 4 + channel] - value) > tolerance,
      )
    )
      continue;
    sum.x += index % image.width;
    sum.y += Math.floor(index / image.width);
    sum.pixelCount += 1;
  }
  const { x, y, pixelCount } = sum;
  return pixelCount === 0 ? null : { x: x / pixelCount, y: y / pixelCount, pixelCount };
}
