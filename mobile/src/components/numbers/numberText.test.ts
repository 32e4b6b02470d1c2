import { offsetNumber, parseLimitedNumber } from './numberLimits';
import { formatNumberText, parseNumberText } from './numberText';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  ['١٫٥', 1.5],
  ['۱۲', 12],
  ['.5', 0.5],
  [' 5. ', 5],
  ['−3', -3],
  ['2*8', 16],
  ['1+2×3', 7],
  ['(1+2)×3', 9],
  ['8÷2÷2', 2],
  ['2*-3', -6],
  ['0.1+0.2', 0.3],
  ['-0', 0],
])('"%s" is %d', (text, expectedValue) => {
  expect(parseNumberText(text)).toBe(expectedValue);
});

test.each(['', '-', '1.2.3', '1,000.5', '1 000', '2*', '1/0', '(1', 'abc', '0x10'])(
  '"%s" is not a number',
  (text) => {
    expect(parseNumberText(text)).toBeNull();
  },
);

test.each([
  ['x', {}, 'number.invalid'],
  ['1.5', { isInteger: true }, 'number.notInteger'],
  ['-1', { min: 0 }, 'number.tooSmall'],
  ['2', { max: 1 }, 'number.tooLarge'],
])('"%s" with limits %j is refused with %s', (text, limits, code) => {
  expect(() => parseLimitedNumber(text, limits)).toThrow(expect.objectContaining({ code }));
});

test('a limit is itself an allowed value', () => {
  expect(parseLimitedNumber('1', { min: 1, max: 1 })).toBe(1);
});

test('scrubbing moves by whole steps', () => {
  expect(offsetNumber(0.1, 2.4, 0.1, {})).toBe(0.3);
});

test('scrubbing stops at a limit', () => {
  expect(offsetNumber(0.5, -100, 0.1, { min: 0 })).toBe(0);
});

test.each([
  [100, '100'],
  [1.5, '1.5'],
  [-0.0000001, '0'],
  [1 / 3, '0.333333'],
])('%d is written as "%s"', (value, expectedText) => {
  expect(formatNumberText(value)).toBe(expectedText);
});
