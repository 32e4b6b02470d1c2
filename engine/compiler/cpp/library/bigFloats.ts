import { getFloat64Bits } from '../../library/numbers';

/** `mantissa` × 2^`exponent`. */
export interface BigFloat {
  readonly mantissa: bigint;
  readonly exponent: number;
}

/** The bits that a quotient and a root have at least. */
export const WORKING_BIT_COUNT = 192;

/** A term that is smaller by more bits than the whole range of a `long double` is left out of a sum. */
const MAX_EXACT_SHIFT = 2 ** 16;

export function createBigFloat(mantissa: bigint, exponent = 0): BigFloat {
  return { mantissa, exponent };
}

export function countBits(value: bigint): number {
  const digits = (value < 0n ? -value : value).toString(16);
  return 4 * (digits.length - 1) + 32 - Math.clz32(parseInt(digits[0], 16));
}

/** The magnitude is below 2 to the power of the result, and at least half of that. */
export function getBinaryMagnitude({ mantissa, exponent }: BigFloat): number {
  return countBits(mantissa) + exponent;
}

/** `value` must be finite. */
export function convertNumberToBigFloat(value: number): BigFloat {
  if (Number.isInteger(value)) return createBigFloat(BigInt(value));
  const bits = getFloat64Bits(Math.abs(value));
  const biasedExponent = Number(bits >> 52n);
  const mantissa = BigInt.asUintN(52, bits) + (biasedExponent > 0 ? 1n << 52n : 0n);
  return createBigFloat(value < 0 ? -mantissa : mantissa, Math.max(biasedExponent, 1) - 1075);
}

/** Rounds to `bitCount` significant bits, with a tie going to the even mantissa. */
export function roundBigFloat(value: BigFloat, bitCount: number): BigFloat {
  const excess = countBits(value.mantissa) - bitCount;
  if (excess <= 0) return value;
  const shift = BigInt(excess);
  const bias = (1n << (shift - 1n)) - 1n + ((value.mantissa >> shift) & 1n);
  return createBigFloat((value.mantissa + bias) >> shift, value.exponent + excess);
}

export function convertBigFloatToNumber(value: BigFloat, bitCount = 53): number {
  const { mantissa, exponent } = roundBigFloat(value, bitCount);
  return mantissa === 0n
    ? 0
    : Number(mantissa) * 2 ** (exponent >> 1) * 2 ** (exponent - (exponent >> 1));
}

export function truncateBigFloat({ mantissa, exponent }: BigFloat): bigint {
  return exponent >= 0 ? mantissa << BigInt(exponent) : mantissa / (1n << BigInt(-exponent));
}

export function negateBigFloat({ mantissa, exponent }: BigFloat): BigFloat {
  return createBigFloat(-mantissa, exponent);
}

export function addBigFloats(first: BigFloat, second: BigFloat): BigFloat {
  const shift = first.exponent - second.exponent;
  if (shift < 0) return addBigFloats(second, first);
  if (shift > MAX_EXACT_SHIFT) return first.mantissa === 0n ? second : first;
  return createBigFloat((first.mantissa << BigInt(shift)) + second.mantissa, second.exponent);
}

export function subtractBigFloats(first: BigFloat, second: BigFloat): BigFloat {
  return addBigFloats(first, negateBigFloat(second));
}

export function multiplyBigFloats(first: BigFloat, second: BigFloat): BigFloat {
  return createBigFloat(first.mantissa * second.mantissa, first.exponent + second.exponent);
}

/** The last bit of an inexact quotient is set, so that it is never rounded as a tie. */
export function divideBigFloats(dividend: BigFloat, divisor: BigFloat): BigFloat {
  const shift = Math.max(
    0,
    WORKING_BIT_COUNT + countBits(divisor.mantissa) - countBits(dividend.mantissa),
  );
  const scaled = dividend.mantissa << BigInt(shift);
  const quotient = scaled / divisor.mantissa;
  const isExact = quotient * divisor.mantissa === scaled;
  return createBigFloat(
    isExact ? quotient : quotient | 1n,
    dividend.exponent - divisor.exponent - shift,
  );
}

/** `value` must not be negative. */
export function computeBigSquareRoot({ mantissa, exponent }: BigFloat): BigFloat {
  if (mantissa === 0n) return createBigFloat(0n);
  const shift = 2 * WORKING_BIT_COUNT + (exponent & 1);
  const square = mantissa << BigInt(shift);
  let root = 1n << BigInt((countBits(square) + 1) >> 1);
  for (let next = (root + square / root) >> 1n; next < root; next = (root + square / root) >> 1n)
    root = next;
  return createBigFloat(root * root === square ? root : root | 1n, (exponent - shift) / 2);
}
