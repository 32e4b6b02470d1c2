/** `y` is the top edge. Functions write and return `result`, and allocate nothing. */
export interface ScreenRectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A class for the same reason as `Vector` in vectorMath.ts: a store into a literal would allocate. */
class Rectangle implements ScreenRectangle {
  x = NaN;
  y = NaN;
  width = NaN;
  height = NaN;
}

export function createRectangle(x = 0, y = 0, width = 0, height = 0): ScreenRectangle {
  return Object.assign(new Rectangle(), { x, y, width, height });
}

export function setRectangle(
  result: ScreenRectangle,
  x: number,
  y: number,
  width: number,
  height: number,
): ScreenRectangle {
  result.x = x;
  result.y = y;
  result.width = Math.max(0, width);
  result.height = Math.max(0, height);
  return result;
}

export function insetRectangle(
  result: ScreenRectangle,
  { x, y, width, height }: ScreenRectangle,
  insetX: number,
  insetY = insetX,
): ScreenRectangle {
  return setRectangle(result, x + insetX, y + insetY, width - 2 * insetX, height - 2 * insetY);
}

export function copyRectangle(result: ScreenRectangle, source: ScreenRectangle): ScreenRectangle {
  return insetRectangle(result, source, 0);
}

export function isSameRectangle(first: ScreenRectangle, second: ScreenRectangle): boolean {
  return (
    first.x === second.x &&
    first.y === second.y &&
    first.width === second.width &&
    first.height === second.height
  );
}

export function intersectRectangles(
  result: ScreenRectangle,
  first: ScreenRectangle,
  second: ScreenRectangle,
): ScreenRectangle {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  return setRectangle(result, x, y, right - x, bottom - y);
}

/** Writes a rectangle of the given size around a point. */
export function centerRectangle(
  result: ScreenRectangle,
  centerX: number,
  centerY: number,
  width: number,
  height = width,
): ScreenRectangle {
  return setRectangle(result, centerX - width / 2, centerY - height / 2, width, height);
}

export function containsPoint(
  { x, y, width, height }: ScreenRectangle,
  pointX: number,
  pointY: number,
): boolean {
  return pointX >= x && pointX < x + width && pointY >= y && pointY < y + height;
}
