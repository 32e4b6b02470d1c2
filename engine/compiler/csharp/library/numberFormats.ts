import type { DecimalDigits } from '../../library/decimalDigits';
import {
  formatPositional,
  formatScientific,
  getExactDigits,
  getIntegerDigits,
  getShortestDigits,
  roundDigits,
} from '../../library/decimalDigits';
import { throwFault } from '../../library/faults';
import { formatWithPicture } from './pictureFormats';

// .NET's numeric format strings, in the invariant culture.

const STANDARD_FORMAT = /^([A-Za-z])(\d{0,4})$/;

interface FormattedNumber {
  magnitude: DecimalDigits;
  isNegative: boolean;
  /** A floating-point number keeps its minus sign when it rounds to zero. */
  isFloat: boolean;
}

function failFormat(): never {
  throwFault('invalidFormat', 'Format specifier was invalid.');
}

function formatGeneral(digits: DecimalDigits, precision: number, marker: string): string {
  const isScientific = digits.pointIndex > precision || digits.pointIndex < -3;
  return isScientific ? formatScientific(digits, 0, marker, 2) : formatPositional(digits, 0);
}

function formatStandard(
  { magnitude, isNegative, isFloat }: FormattedNumber,
  letter: string,
  precision: number | null,
): string {
  const kind = letter.toUpperCase();
  const marker = letter === kind ? 'E' : 'e';
  const scaled =
    kind === 'P' && magnitude.digits
      ? { ...magnitude, pointIndex: magnitude.pointIndex + 2 }
      : magnitude;
  const decimalCount = precision ?? (kind === 'E' ? 6 : 2);
  const digitCount =
    kind === 'G'
      ? decimalCount
      : kind === 'E'
        ? decimalCount + 1
        : scaled.pointIndex + decimalCount;
  const rounded = roundDigits(scaled, digitCount, isFloat ? 'toEven' : 'awayFromZero');
  const sign = isNegative && (isFloat || rounded.digits) ? '-' : '';
  switch (kind) {
    case 'F':
      return sign + formatPositional(rounded, decimalCount);
    case 'N':
      return sign + formatPositional(rounded, decimalCount, ',');
    case 'P':
      return `${sign}${formatPositional(rounded, decimalCount, ',')} %`;
    case 'C':
      return sign
        ? `(¤${formatPositional(rounded, decimalCount, ',')})`
        : `¤${formatPositional(rounded, decimalCount, ',')}`;
    case 'E':
      return sign + formatScientific(rounded, decimalCount, marker, 3);
    case 'G':
      return sign + formatGeneral(rounded, decimalCount, marker);
    default:
      return failFormat();
  }
}

function parseStandardFormat(
  format: string | null,
): { letter: string; precision: number | null } | null {
  const match = STANDARD_FORMAT.exec(format || 'G');
  if (!match) return null;
  const isPlain =
    match[1].toUpperCase() === 'R' || (match[1].toUpperCase() === 'G' && Number(match[2]) === 0);
  return isPlain
    ? { letter: 'R', precision: null }
    : { letter: match[1], precision: match[2] ? Number(match[2]) : null };
}

export function formatDotNetFloat(
  value: number,
  isFloat32: boolean,
  format: string | null,
): string {
  if (!Number.isFinite(value)) return String(value);
  const isNegative = value < 0 || Object.is(value, -0);
  const standard = parseStandardFormat(format);
  if (standard?.letter === 'R') {
    const digits = getShortestDigits(value, isFloat32);
    return (
      (isNegative ? '-' : '') +
      formatGeneral(digits, isFloat32 ? 9 : 17, format === 'g' ? 'e' : 'E')
    );
  }
  const magnitude = getExactDigits(value);
  if (standard)
    return formatStandard(
      { magnitude, isNegative, isFloat: true },
      standard.letter,
      standard.precision,
    );
  return formatWithPicture(
    roundDigits(magnitude, isFloat32 ? 7 : 15, 'toEven'),
    isNegative,
    true,
    format ?? '',
  );
}

/** Formats `mantissa` × 10^-`scale`. */
export function formatDotNetDecimal(
  mantissa: bigint,
  scale: number,
  format: string | null,
): string {
  const magnitude = getIntegerDigits(mantissa, scale);
  const isNegative = mantissa < 0n;
  const standard = parseStandardFormat(format);
  if (!standard) return formatWithPicture(magnitude, isNegative, false, format ?? '');
  if (standard.letter === 'R') return (isNegative ? '-' : '') + formatPositional(magnitude, scale);
  return formatStandard(
    { magnitude, isNegative, isFloat: false },
    standard.letter,
    standard.precision,
  );
}

/** A `bitCount` of 0 is a `BigInteger`, whose hexadecimal and binary forms are not supported. */
export function formatDotNetInteger(
  value: bigint,
  bitCount: number,
  format: string | null,
): string {
  const { letter = '', precision = 0 } = parseStandardFormat(format) ?? {};
  const kind = letter.toUpperCase();
  if (kind === 'D')
    return (
      (value < 0n ? '-' : '') + String(value < 0n ? -value : value).padStart(precision ?? 0, '0')
    );
  if (kind !== 'X' && kind !== 'B') return formatDotNetDecimal(value, 0, format);
  if (bitCount === 0) throwFault('unsupported', `BigInteger.ToString("${format}")`);
  const digits = BigInt.asUintN(bitCount, value)
    .toString(kind === 'X' ? 16 : 2)
    .padStart(precision ?? 0, '0');
  return letter === 'X' ? digits.toUpperCase() : digits;
}
