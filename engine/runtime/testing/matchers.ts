import { expect } from '@jest/globals';

export function expectNear(actual, expected, tolerance) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}

/** `expected` is `[x, y, z]`. */
export function expectVector({ x, y, z }, expected, tolerance = 0.01) {
  const rounded = [x, y, z].map((value, index) =>
    Math.abs(value - (expected[index] ?? 0)) <= tolerance ? (expected[index] ?? 0) : value,
  );
  expect(rounded).toEqual([0, 1, 2].map((index) => expected[index] ?? 0));
}

/** Steps the game, and returns the least and the greatest value that `measure` gave. */
export function measureRange(play, seconds, measure) {
  const values = Array.from({ length: Math.round(seconds * 60) }, () => (play.step(), measure()));
  return { min: Math.min(...values), max: Math.max(...values) };
}
