import { expect, test } from '@jest/globals';
import fc from 'fast-check';

import { setToAngle } from './unitCircle';

test('the point at an angle is within 1e-14 of Math.cos and Math.sin', () => {
  fc.assert(
    fc.property(fc.integer({ min: -720_000, max: 720_000 }), (millidegrees) => {
      const radians = (millidegrees * Math.PI) / 180_000;
      const { x, y } = setToAngle({ x: 0, y: 0 }, millidegrees / 1000);
      expect(Math.hypot(x - Math.cos(radians), y - Math.sin(radians))).toBeLessThan(1e-14);
    }),
  );
});

test.each([
  [0, 1, 0],
  [90, 0, 1],
  [180, -1, 0],
  [-90, 0, -1],
])('the point at %d degrees is exactly (%d, %d)', (degrees, expectedX, expectedY) => {
  const { x, y } = setToAngle({ x: 0, y: 0 }, degrees);
  expect(Math.hypot(x - expectedX, y - expectedY)).toBe(0);
});
