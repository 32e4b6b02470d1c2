import type { IntegerType } from '../ir/numericTypes';
import { isInRange, roundToFloat32, truncateFloat, wrapInteger } from '../ir/numericTypes';
import { throwFault } from './faults';

export { roundBigIntToFloat32 } from '../ir/numericTypes';

export const {
  abs,
  acos,
  acosh,
  asin,
  asinh,
  atan,
  atan2,
  atanh,
  cbrt,
  ceil,
  clz32,
  cos,
  cosh,
  exp,
  floor,
  hypot,
  log,
  log10,
  log2,
  max,
  min,
  sign,
  sin,
  sinh,
  sqrt,
  tan,
  tanh,
  trunc,
} = Math;

export function truncateToInt32(value: number): number {
  return value >= 2147483647 ? 2147483647 : value <= -2147483648 ? -2147483648 : value | 0;
}

export function truncateToInteger(
  value: number,
  type: IntegerType | 'bigInteger',
): number | bigint {
  if (type === 'bigInteger' && !Number.isFinite(value)) throwFault('overflow');
  return type === 'int64' && Math.abs(value) < 2 ** 53
    ? BigInt(Math.trunc(value))
    : truncateFloat(value, type);
}

/** Truncates `value` to `type`, or raises `overflow` if it does not fit. */
export function convertChecked(value: number | bigint, type: IntegerType): number | bigint {
  if (type === 'int32' && typeof value === 'number' && (value | 0) === value) return value | 0;
  const integer =
    typeof value === 'bigint' ? value : (truncateToInteger(value, 'bigInteger') as bigint);
  return isInRange(integer, type) ? wrapInteger(integer, type) : throwFault('overflow');
}

/** Like `convertChecked`, but the fault's detail is `type`. */
export function narrowBigInteger(value: bigint, type: IntegerType): number | bigint {
  return isInRange(value, type) ? wrapInteger(value, type) : throwFault('overflow', type);
}

export function roundHalfToEven(value: number): number {
  const rounded = Math.round(value);
  return Math.abs(value % 1) === 0.5 && rounded % 2 !== 0 ? rounded - 1 : rounded;
}

export function roundHalfAwayFromZero(value: number): number {
  return value < 0 ? -Math.round(-value) : Math.round(value);
}

export function countSetBits(value: number | bigint): number {
  return value.toString(2).replace(/[^1]/g, '').length;
}

const bitView = new DataView(new ArrayBuffer(8));

export function getFloat64Bits(value: number): bigint {
  bitView.setFloat64(0, value);
  return bitView.getBigInt64(0);
}

export function createFloat64FromBits(bits: bigint): number {
  bitView.setBigInt64(0, bits);
  return bitView.getFloat64(0);
}

export function getFloat32Bits(value: number): number {
  bitView.setFloat32(0, value);
  return bitView.getInt32(0);
}

export function createFloat32FromBits(bits: number): number {
  bitView.setInt32(0, bits);
  return bitView.getFloat32(0);
}

export function formatInteger(value: number | bigint, radix: number): string {
  return value.toString(radix);
}

/** Parses an optional sign and digits in `radix`. Returns null for any other text. */
export function parseInteger(text: string, radix: number): bigint | null {
  const digits = text.replace(/^[+-]/, '');
  if (digits === '') return null;
  let value = 0n;
  for (const digit of digits) {
    const digitValue = parseInt(digit, radix);
    if (Number.isNaN(digitValue)) return null;
    value = value * BigInt(radix) + BigInt(digitValue);
  }
  return text[0] === '-' ? -value : value;
}

/** Parses decimal notation with an optional exponent, `NaN` or `Infinity`, or returns null. */
export function parseFloat64(text: string): number | null {
  const isNumber = /^[+-]?((\d+\.?\d*|\.\d+)(e[+-]?\d+)?|NaN|Infinity)$/i.test(text);
  return isNumber ? Number(text.replace(/infinity/i, 'Infinity')) : null;
}

/** Every midpoint of two floats is a multiple of 2 to the power of minus this. */
const FLOAT32_FRACTION_BITS = 150;

/** Like `parseFloat64`, for the nearest float. */
export function parseFloat32(text: string): number | null {
  const nearest = parseFloat64(text);
  if (nearest === null) return null;
  return roundToFloat32(nearest, () => {
    const [significand, exponentText = '0'] = text.split(/e/i);
    const [whole, fraction = ''] = significand.split('.');
    const exponent = Number(exponentText) - fraction.length;
    const exact = BigInt(whole + fraction) << BigInt(FLOAT32_FRACTION_BITS);
    const midpoint = BigInt(nearest * 2 ** FLOAT32_FRACTION_BITS);
    const scale = raiseBigInteger(10n, Math.abs(exponent));
    return exponent < 0 ? exact - midpoint * scale : exact * scale - midpoint;
  });
}

export function raiseBigInteger(base: bigint, exponent: number): bigint {
  let result = 1n;
  for (let square = base, remaining = exponent; remaining > 0; remaining >>= 1) {
    if (remaining & 1) result *= square;
    if (remaining > 1) square *= square;
  }
  return result;
}

/** Milliseconds since 1970. */
export function getCurrentTime(): number {
  return Date.now();
}

/** How far the local time is ahead of universal time. */
export function getTimeZoneMinutes(): number {
  return 0 - new Date().getTimezoneOffset();
}
