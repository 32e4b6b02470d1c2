import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 8;
const LONG_PRESS_MILLISECONDS = 700;
const FLING_SETTLE_MILLISECONDS = 300;

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves one finger along each `[start, end]` path, with real touch events. */
async function moveFingers(
  page: Page,
  paths: [Point, Point][],
  holdMilliseconds = 0,
  beforeRelease?: () => Promise<void>,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number) =>
    paths.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  await page.waitForTimeout(holdMilliseconds);
  for (let step = 1; step <= STEP_COUNT; step += 1)
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / STEP_COUNT),
    });
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
  // Chromium treats a tap during the fling that follows a drag as stopping it, and sends no click.
  await page.waitForTimeout(FLING_SETTLE_MILLISECONDS);
}

/** Keeps the finger down until `beforeRelease` resolves. */
export function dragFinger(
  page: Page,
  start: Point,
  end: Point,
  beforeRelease?: () => Promise<void>,
): Promise<void> {
  return moveFingers(page, [[start, end]], 0, beforeRelease);
}

/** With `end`, drags there after the press, and keeps the finger down until `beforeRelease` resolves. */
export function longPress(
  page: Page,
  start: Point,
  end = start,
  beforeRelease?: () => Promise<void>,
): Promise<void> {
  return moveFingers(page, [[start, end]], LONG_PRESS_MILLISECONDS, beforeRelease);
}

/** Two fingers, side by side around `center`, whose midpoint ends at `endCenter`. */
export function pinchFingers(
  page: Page,
  center: Point,
  startDistance: number,
  endDistance: number,
  endCenter = center,
): Promise<void> {
  const getPath = (side: number): [Point, Point] => [
    { x: center.x + (side * startDistance) / 2, y: center.y },
    { x: endCenter.x + (side * endDistance) / 2, y: endCenter.y },
  ];
  return moveFingers(page, [getPath(-1), getPath(1)]);
}
