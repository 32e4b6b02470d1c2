import type { DecimalDigits } from '../../library/decimalDigits';
import { formatPositional, formatScientific, roundDigits } from '../../library/decimalDigits';
import { throwFault } from '../../library/faults';
import { readCString } from './byteStrings';
import type { Pointer } from './pointers';
import { getPointerAddress } from './pointers';
import { getFloatExponent, hasSignBit, createNaN } from './specialFunctions';
import type { LongDouble } from './longDoubles';
import { getLongDoubleDigits } from './longDoubles';

const MAX_FIELD_WIDTH = 1_000_000;

export interface FloatFormat {
  /** `f`, `e`, `g` or `a`, as in `printf`. */
  conversion: string;
  precision: number;
  keepsPoint: boolean;
}

function formatGeneral(exact: DecimalDigits, { precision, keepsPoint }: FloatFormat): string {
  const digitCount = Math.max(precision, 1);
  const rounded = roundDigits(exact, digitCount, 'toEven');
  const exponent = rounded.digits === '' ? 0 : rounded.pointIndex - 1;
  if (exponent < -4 || exponent >= digitCount)
    return formatScientific(rounded, keepsPoint ? digitCount - 1 : 0, 'e', 2);
  return formatPositional(rounded, keepsPoint ? digitCount - 1 - exponent : 0);
}

function formatHexadecimal(magnitude: number): string {
  const exponent = magnitude === 0 ? 0 : Math.max(getFloatExponent(magnitude) - 1, -1022);
  return `0x${(magnitude / 2 ** exponent).toString(16)}p${exponent < 0 ? '' : '+'}${exponent}`;
}

export function formatFloat(value: LongDouble, format: FloatFormat): string {
  const isNumber = typeof value === 'number';
  const sign = (isNumber ? hasSignBit(value) : value.mantissa < 0n) ? '-' : '';
  if (isNumber && !Number.isFinite(value)) return sign + (Number.isNaN(value) ? 'nan' : 'inf');
  const { conversion, precision, keepsPoint } = format;
  if (conversion === 'a' && isNumber) return sign + formatHexadecimal(Math.abs(value));
  const exact = getLongDoubleDigits(value);
  const digitCount = conversion === 'f' ? exact.pointIndex + precision : precision + 1;
  if (precision > MAX_FIELD_WIDTH) throwFault('outOfMemory');
  const rounded = roundDigits(exact, digitCount, 'toEven');
  const text =
    conversion === 'g'
      ? formatGeneral(exact, format)
      : conversion === 'f'
        ? formatPositional(rounded, precision)
        : formatScientific(rounded, precision, 'e', 2);
  return sign + (keepsPoint && !text.includes('.') ? text.replace(/e|$/, '.$&') : text);
}

/** `internal` padding goes after the sign and the base prefix. */
export function padField(
  text: string,
  width: number,
  fill: string,
  alignment: 'left' | 'right' | 'internal',
): string {
  if (text.length >= width) return text;
  if (width > MAX_FIELD_WIDTH) throwFault('outOfMemory');
  const padding = fill.repeat(width - text.length);
  if (alignment === 'internal') return text.replace(/^[-+ ]?(0x)?/i, (prefix) => prefix + padding);
  return alignment === 'left' ? text + padding : padding + text;
}

const RADIXES: Record<string, number> = { d: 10, i: 10, u: 10, o: 8, x: 16 };
const BIT_COUNTS: Record<string, number> = { '': 32, h: 16, hh: 8 };

function failArgument(specifier: string): never {
  throwFault('invalidFormat', `The argument does not match the format '${specifier}'`);
}

function formatArgument(
  specifier: string,
  flags: string,
  precision: number | undefined,
  size: string,
  conversion: string,
  value: unknown,
): string {
  if (conversion === 's')
    return value === null
      ? '(null)'
      : typeof value === 'object' && 'container' in value
        ? readCString(value as Pointer<number>).slice(0, precision)
        : failArgument(specifier);
  if (conversion === 'p')
    return value === null ? '(nil)' : `0x${getPointerAddress(value as Pointer).toString(16)}`;
  if ('feg'.includes(conversion) || (conversion === 'a' && precision === undefined && size !== 'L'))
    return typeof value === 'number' ||
      (size === 'L' && value instanceof Object && 'mantissa' in value)
      ? formatFloat(value as LongDouble, {
          conversion,
          precision: precision ?? 6,
          keepsPoint: flags.includes('#'),
        })
      : failArgument(specifier);
  if (
    typeof value === 'object' ||
    value === undefined ||
    (typeof value === 'number' && !Number.isInteger(value))
  )
    failArgument(specifier);
  if (conversion === 'c') return String.fromCharCode(Number(value) & 0xff);
  const radix =
    RADIXES[conversion] ?? throwFault('unsupported', `The format '${specifier}' is not supported`);
  const integer = ('di'.includes(conversion) ? BigInt.asIntN : BigInt.asUintN)(
    BIT_COUNTS[size] ?? 64,
    BigInt(value as number),
  );
  const prefix =
    flags.includes('#') && integer !== 0n ? (radix === 16 ? '0x' : radix === 8 ? '0' : '') : '';
  const digits = (integer < 0n ? -integer : integer).toString(radix);
  return (
    (integer < 0n ? '-' : '') +
    prefix +
    (precision === 0 && integer === 0n ? '' : padField(digits, precision ?? 0, '0', 'right'))
  );
}

export function formatPrintf(format: string, values: unknown[]): string {
  let index = 0;
  const readNumber = (text: string) => Number(text === '*' ? values[index++] : text);
  return format.replace(
    /%([-+ #0]*)(\*|\d*)(?:\.(\*|\d*))?([hlzjtL]*)([^])/g,
    (
      specifier,
      flags: string,
      widthText: string,
      precisionText: string | undefined,
      size: string,
      letter: string,
    ) => {
      if (letter === '%') return '%';
      const width = readNumber(widthText);
      const precision = precisionText === undefined ? undefined : readNumber(precisionText);
      const conversion = letter.toLowerCase();
      let text = formatArgument(specifier, flags, precision, size, conversion, values[index++]);
      if (letter !== conversion) text = text.toUpperCase();
      if ('difeg'.includes(conversion) && text[0] !== '-')
        text = (flags.includes('+') ? '+' : flags.includes(' ') ? ' ' : '') + text;
      const isLeftAligned = flags.includes('-') || width < 0;
      const isZeroPadded =
        flags.includes('0') &&
        !isLeftAligned &&
        !'sc'.includes(conversion) &&
        !/inf|nan/i.test(text) &&
        !(conversion in RADIXES && precision !== undefined);
      return padField(
        text,
        Math.abs(width),
        isZeroPadded ? '0' : ' ',
        isLeftAligned ? 'left' : isZeroPadded ? 'internal' : 'right',
      );
    },
  );
}

/** Parses `inf`, `nan` or a hexadecimal number, in lower case. */
export function parseCFloat(text: string): number {
  const isNegative = text[0] === '-';
  if (text.includes('nan')) return createNaN(isNegative);
  const [, whole, fraction = '', exponent = '0'] =
    /0x([\da-f]*)(?:\.([\da-f]*))?(?:p(.+))?$/.exec(text) ?? [];
  const magnitude =
    whole === undefined
      ? Infinity
      : parseInt(whole + fraction, 16) * 2 ** (Number(exponent) - 4 * fraction.length);
  return isNegative ? -magnitude : magnitude;
}
