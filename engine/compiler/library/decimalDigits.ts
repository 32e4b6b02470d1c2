/**
 * The magnitude `0.digits` × 10^`pointIndex`, from which each language builds its number formats.
 * `digits` has no leading or trailing zero, so it is empty for zero.
 */
export interface DecimalDigits {
  digits: string;
  pointIndex: number;
}

export type TieRule = 'awayFromZero' | 'toEven';

function normalizeDigits(digits: string, pointIndex: number): DecimalDigits {
  let end = digits.length;
  while (end > 0 && digits[end - 1] === '0') end--;
  return { digits: digits.slice(0, end), pointIndex: end === 0 ? 0 : pointIndex };
}

/** The digits of |`value`| × 10^-`scale`. */
export function getIntegerDigits(value: bigint, scale = 0): DecimalDigits {
  const text = String(value < 0n ? -value : value);
  return normalizeDigits(text, text.length - scale);
}

function parseExponential(text: string): DecimalDigits {
  const [mantissa, exponent] = text.split('e');
  return normalizeDigits(mantissa.replace('.', ''), Number(exponent) + 1);
}

/** The fewest digits that read back as the finite `value`, in single or double precision. */
export function getShortestDigits(value: number, isFloat32: boolean): DecimalDigits {
  const magnitude = Math.abs(value);
  if (!isFloat32) return parseExponential(magnitude.toExponential());
  for (let fractionDigitCount = 0; ; fractionDigitCount++) {
    const text = magnitude.toExponential(fractionDigitCount);
    if (Math.fround(Number(text)) === Math.fround(magnitude)) return parseExponential(text);
  }
}

/** Every digit of the finite binary `value`. */
export function getExactDigits(value: number): DecimalDigits {
  let scaled = Math.abs(value);
  let scale = 0;
  let powerOfFive = 1n;
  for (; !Number.isInteger(scaled); scale++) {
    scaled *= 2;
    powerOfFive *= 5n;
  }
  return getIntegerDigits(BigInt(scaled) * powerOfFive, scale);
}

/** Keeps `digitCount` significant digits. For n decimals, pass `pointIndex` + n. */
export function roundDigits(
  number: DecimalDigits,
  digitCount: number,
  tieRule: TieRule,
): DecimalDigits {
  const { digits, pointIndex } = number;
  if (digitCount >= digits.length) return number;
  if (digitCount < 0) return { digits: '', pointIndex: 0 };
  const kept = digits.slice(0, digitCount);
  const isEvenTie =
    tieRule === 'toEven' && digits.slice(digitCount) === '5' && Number(kept.slice(-1)) % 2 === 0;
  if (digits[digitCount] < '5' || isEvenTie) return normalizeDigits(kept, pointIndex);
  const incremented = String(BigInt(`0${kept}`) + 1n);
  return normalizeDigits(incremented, pointIndex + incremented.length - kept.length);
}

/** Writes all digits without an exponent, with at least `minimumDecimalCount` decimals. */
export function formatPositional(
  { digits, pointIndex }: DecimalDigits,
  minimumDecimalCount: number,
  groupSeparator = '',
): string {
  const whole = pointIndex > 0 ? digits.slice(0, pointIndex).padEnd(pointIndex, '0') : '0';
  const fraction = (
    pointIndex >= 0 ? digits.slice(pointIndex) : '0'.repeat(-pointIndex) + digits
  ).padEnd(minimumDecimalCount, '0');
  return groupDigits(whole, groupSeparator) + (fraction && `.${fraction}`);
}

export function groupDigits(digits: string, separator: string): string {
  if (separator === '') return digits;
  const firstLength = digits.length % 3 || 3;
  return (
    digits.slice(0, firstLength) + digits.slice(firstLength).replace(/.{3}/g, `${separator}$&`)
  );
}

/** Writes `d.ddd`, the `marker` and a signed exponent of at least `exponentWidth` digits. */
export function formatScientific(
  { digits, pointIndex }: DecimalDigits,
  minimumDecimalCount: number,
  marker: string,
  exponentWidth: number,
): string {
  const exponent = digits === '' ? 0 : pointIndex - 1;
  const mantissa = formatPositional({ digits, pointIndex: 1 }, minimumDecimalCount);
  return `${mantissa}${marker}${exponent < 0 ? '-' : '+'}${String(Math.abs(exponent)).padStart(exponentWidth, '0')}`;
}
