import {
  formatPositional,
  formatScientific,
  getExactDigits,
  getIntegerDigits,
  getShortestDigits,
  roundDigits,
} from '../../library/decimalDigits';

export function formatJavaFloat(value: number, isFloat32: boolean): string {
  if (!Number.isFinite(value)) return String(value);
  const sign = value < 0 || Object.is(value, -0) ? '-' : '';
  const magnitude = Math.abs(value);
  if (magnitude === (isFloat32 ? 2 ** -149 : Number.MIN_VALUE))
    return sign + (isFloat32 ? '1.4E-45' : '4.9E-324');
  const number = getShortestDigits(value, isFloat32);
  const isPositional = magnitude === 0 || (number.pointIndex > -3 && number.pointIndex <= 7);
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
