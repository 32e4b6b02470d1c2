import type { BigFloat } from './bigFloats';
import {
  convertNumberToBigFloat,
  roundBigFloat,
  getBinaryMagnitude,
  convertBigFloatToNumber,
  subtractBigFloats,
  addBigFloats,
  multiplyBigFloats,
  divideBigFloats,
  negateBigFloat,
  createBigFloat,
  truncateBigFloat,
} from './bigFloats';
import type { DecimalDigits } from '../../library/decimalDigits';
import { getIntegerDigits } from '../../library/decimalDigits';
import { BIG_FLOAT_FUNCTIONS } from './bigFloatFunctions';
import { throwFault } from '../../library/faults';

/** The 80-bit format of x86-64. A value that a `double` can hold is always a number. */
export type LongDouble = number | BigFloat;

const MANTISSA_BIT_COUNT = 64;
const MAX_MAGNITUDE = 16384;
const MIN_MAGNITUDE = -16445;

function widen(value: LongDouble): BigFloat {
  return typeof value === 'number' ? convertNumberToBigFloat(value) : value;
}

function roundToLongDouble(exact: BigFloat): LongDouble {
  const value = roundBigFloat(exact, MANTISSA_BIT_COUNT);
  const magnitude = getBinaryMagnitude(value);
  if (value.mantissa === 0n || magnitude < MIN_MAGNITUDE) return 0;
  if (magnitude > MAX_MAGNITUDE) return value.mantissa < 0n ? -Infinity : Infinity;
  const nearest = convertBigFloatToNumber(value);
  return Number.isFinite(nearest) && subtractBigFloats(widen(nearest), value).mantissa === 0n
    ? nearest
    : value;
}

/** A number with the sign of `value`, which can replace it beside a zero, an infinity or a NaN. */
function getSignedStandIn(value: LongDouble): number {
  return typeof value === 'number' ? value : value.mantissa < 0n ? -1 : 1;
}

function isNonFinite(value: LongDouble): boolean {
  return typeof value === 'number' && !Number.isFinite(value);
}

const OPERATIONS: Record<string, [(a: number, b: number) => number, typeof addBigFloats]> = {
  '+': [(a, b) => a + b, addBigFloats],
  '-': [(a, b) => a - b, subtractBigFloats],
  '*': [(a, b) => a * b, multiplyBigFloats],
  '/': [(a, b) => a / b, divideBigFloats],
};

export function computeLongDouble(
  operator: string,
  left: LongDouble,
  right: LongDouble,
): LongDouble {
  const [computeNumber, computeExactly] = OPERATIONS[operator];
  const estimate = computeNumber(getSignedStandIn(left), getSignedStandIn(right));
  const isExact =
    isNonFinite(left) ||
    isNonFinite(right) ||
    ((left === 0 || right === 0) && '*/'.includes(operator)) ||
    (operator !== '/' && [left, right, estimate].every(Number.isSafeInteger));
  return isExact ? estimate : roundToLongDouble(computeExactly(widen(left), widen(right)));
}

export function negateLongDouble(value: LongDouble): LongDouble {
  return typeof value === 'number' ? -value : negateBigFloat(value);
}

/** Returns a number that compares with 0 as `left` does with `right`. */
export function compareLongDoubles(left: LongDouble, right: LongDouble): number {
  if (left === right) return 0;
  if (
    (typeof left === 'number' && typeof right === 'number') ||
    isNonFinite(left) ||
    isNonFinite(right)
  )
    return getSignedStandIn(left) - getSignedStandIn(right);
  return Number(subtractBigFloats(widen(left), widen(right)).mantissa);
}

export function convertIntegerToLongDouble(value: bigint): LongDouble {
  return roundToLongDouble(createBigFloat(value));
}

export function truncateLongDouble(value: LongDouble): bigint {
  return isNonFinite(value) ? -(2n ** 63n) : truncateBigFloat(widen(value));
}

/** `bitCount` is 24 for a `float` and 53 for a `double`. */
export function narrowLongDouble(value: LongDouble, bitCount: number): number {
  return typeof value === 'number' ? value : convertBigFloatToNumber(value, bitCount);
}

/** `text` is a decimal number with an optional sign and exponent. */
export function parseLongDouble(text: string): LongDouble {
  const [, whole, fraction = '', exponent = '0'] =
    /^([-+]?\d*)(?:\.(\d*))?(?:e(.+))?$/i.exec(text) ?? [];
  const powerOfTen = Number(exponent) - fraction.length;
  if (whole === undefined || Math.abs(powerOfTen) > MAX_MAGNITUDE) return Number(text);
  const digits = createBigFloat(BigInt(whole + fraction));
  const factor = createBigFloat(10n ** BigInt(Math.abs(powerOfTen)));
  return roundToLongDouble((powerOfTen < 0 ? divideBigFloats : multiplyBigFloats)(digits, factor));
}

export function createLongDouble(mantissa: bigint, exponent: number): LongDouble {
  return createBigFloat(mantissa, exponent);
}

export function getLongDoubleDigits(value: LongDouble): DecimalDigits {
  const { mantissa, exponent } = widen(value);
  return exponent >= 0
    ? getIntegerDigits(mantissa << BigInt(exponent))
    : getIntegerDigits(mantissa * 5n ** BigInt(-exponent), -exponent);
}

/** `estimate` is the result of the `double` function, which decides the special cases. */
export function applyLongDoubleFunction(
  name: string,
  estimate: number,
  first: LongDouble,
  second: LongDouble,
): LongDouble {
  const operands = [first, second];
  const isSpecial =
    Number.isNaN(estimate) ||
    operands.some(isNonFinite) ||
    (name === 'log1p' && first === -1) ||
    (first === 0 && !/^(acos|hypot|atan2)$/.test(name));
  if (isSpecial) return estimate;
  const compute = BIG_FLOAT_FUNCTIONS[name] ?? throwFault('unsupported', `${name}(long double)`);
  return roundToLongDouble(compute(widen(first), widen(second)));
}
