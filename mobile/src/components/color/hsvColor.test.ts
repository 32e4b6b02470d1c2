import fc from 'fast-check';

import { convertHexToHsv, convertHsvToHex, normalizeHexColor } from './hsvColor';

test('converting a color to HSV and back gives the same color', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 0xffffff }),
      fc.constantFrom('', '00', '80'),
      (rgb, alphaDigits) => {
        const color = `#${rgb.toString(16).padStart(6, '0').toUpperCase()}${alphaDigits}`;
        expect(convertHsvToHex(convertHexToHsv(color))).toBe(color);
      },
    ),
    { seed: 1 },
  );
});

test('cyan is halfway around the hue circle', () => {
  expect(convertHexToHsv('#00FFFF')).toEqual({ hue: 0.5, saturation: 1, brightness: 1, alpha: 1 });
});

test.each([
  [' ff9f43 ', '#FF9F43'],
  ['#f80', '#FF8800'],
  ['#ff9f4380', '#FF9F4380'],
  ['#ff9f4', null],
  ['red', null],
])('typed text "%s" is %s', (text, expectedColor) => {
  expect(normalizeHexColor(text)).toBe(expectedColor);
});
