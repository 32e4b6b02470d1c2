import type { DecimalDigits } from '../../library/decimalDigits';
import {
  formatPositional,
  formatScientific,
  getExactDigits,
  getIntegerDigits,
  getShortestDigits,
  roundDigits,
} from '../../library/decimalDigits';
import { getFloat32Bits, getFloat64Bits } from '../../library/numbers';

/** Splits a positive `value` into an integer mantissa and a binary exponent, as its format stores it. */
function splitFloat(value: number, isFloat32: boolean): { mantissa: bigint; exponent: number } {
  const [bits, fractionBitCount, bias] = isFloat32
    ? [BigInt(getFloat32Bits(value)), 23n, 150]
    : [getFloat64Bits(value), 52n, 1075];
  const [storedExponent, hiddenBit] = [Number(bits >> fractionBitCount), 1n << fractionBitCount];
  return {
    mantissa: (bits % hiddenBit) + (storedExponent > 0 ? hiddenBit : 0n),
    exponent: Math.max(storedExponent, 1) - bias,
  };
}

/** Java 17 prints an integer below 2^63 in full, but for the digits that a quarter of its last bit exceeds. */
function getWholeDigits(value: number, exponent: number): DecimalDigits {
  const number = getIntegerDigits(BigInt(value));
  const droppedCount = exponent > 2 ? String(2 ** (exponent - 2)).length - 1 : 0;
  return roundDigits(number, number.pointIndex - droppedCount, 'awayFromZero');
}

/**
 * Java 17 stops at the first digits that are strictly within half a unit in the last place, or a
 * quarter at a power of two, so it sometimes prints more than the shortest digits.
 */
function getFreeFormatDigits(value: number, mantissa: bigint, exponent: number): DecimalDigits {
  const exact = getExactDigits(value);
  const scale = 2 + Math.max(0, -exponent);
  const shift = BigInt(exponent + scale);
  const margin = 1n << (shift - ((mantissa & (mantissa - 1n)) === 0n ? 2n : 1n));
  const isScientific = exact.pointIndex < -2 || exact.pointIndex > 8;
  for (let count = isScientific ? 2 : 1; ; count++) {
    const power = exact.pointIndex - count;
    const factor = BigInt(`1${'0'.repeat(Math.max(0, -power))}`);
    const unit = BigInt(`1${'0'.repeat(Math.max(0, power))}`) << BigInt(scale);
    const rest = ((mantissa << shift) * factor) % unit;
    const [fitsBelow, fitsAbove] = [rest < margin * factor, unit - rest < margin * factor];
    if (rest === 0n || (fitsBelow && fitsAbove)) return roundDigits(exact, count, 'toEven');
    if (fitsBelow || fitsAbove)
      return getIntegerDigits(
        ((mantissa << shift) * factor) / unit + BigInt(Number(fitsAbove)),
        -power,
      );
  }
}

function getJavaDigits(magnitude: number, isFloat32: boolean): DecimalDigits {
  if (magnitude === 0 || (!isFloat32 && magnitude >= 1e-3 && magnitude < 1e7))
    return getShortestDigits(magnitude, isFloat32);
  const { mantissa, exponent } = splitFloat(magnitude, isFloat32);
  return Number.isInteger(magnitude) && magnitude < 2 ** 63
    ? getWholeDigits(magnitude, exponent)
    : getFreeFormatDigits(magnitude, mantissa, exponent);
}

export function formatJavaFloat(value: number, isFloat32: boolean): string {
  if (!Number.isFinite(value)) return String(value);
  const sign = value < 0 || Object.is(value, -0) ? '-' : '';
  const number = getJavaDigits(Math.abs(value), isFloat32);
  const isPositional = value === 0 || (number.pointIndex > -3 && number.pointIndex <= 7);
  return (
    sign +
    (isPositional
      ? formatPositional(number, 1)
      : formatScientific(number, 1, 'E', 1).replace('+', ''))
  );
}

/**
 * Writes the magnitude of the decimal number `text` for the conversion `f`, `e` or `g` of a format string.
 * Java rounds the shortest digits half up, not the exact binary value.
 */
export function formatJavaDecimal(
  text: string,
  conversion: string,
  precision: number,
  hasGroups: boolean,
): string {
  const [mantissa, exponent = '0'] = text.replace(/^-/, '').split('E');
  const [whole, fraction = ''] = mantissa.split('.');
  const number = getIntegerDigits(BigInt(whole + fraction), fraction.length - Number(exponent));
  const separator = hasGroups ? ',' : '';
  if (conversion === 'f')
    return formatPositional(
      roundDigits(number, number.pointIndex + precision, 'awayFromZero'),
      precision,
      separator,
    );
  const digitCount = conversion === 'e' ? precision + 1 : Math.max(precision, 1);
  const rounded = roundDigits(number, digitCount, 'awayFromZero');
  const pointIndex = rounded.digits === '' ? 1 : rounded.pointIndex;
  const isPositional = conversion === 'g' && pointIndex > -4 && pointIndex <= digitCount;
  return isPositional
    ? formatPositional(rounded, digitCount - pointIndex, separator)
    : formatScientific(rounded, digitCount - 1, 'e', 2);
}

/** Every digit of a finite `value`, as `new BigDecimal(double)` keeps them. */
export function formatExactDecimal(value: number): string {
  return (value < 0 ? '-' : '') + formatPositional(getExactDigits(value), 0);
}
