import {
  createFloat64FromBits,
  getFloat64Bits,
  createFloat32FromBits,
  getFloat32Bits,
} from '../../library/numbers';
import {
  getBinaryMagnitude,
  convertNumberToBigFloat,
  convertBigFloatToNumber,
  addBigFloats,
  multiplyBigFloats,
  createBigFloat,
  roundBigFloat,
  WORKING_BIT_COUNT,
  subtractBigFloats,
  divideBigFloats,
} from './bigFloats';
import { BIG_FLOAT_FUNCTIONS, sumSeries } from './bigFloatFunctions';
import type { BigFloat } from './bigFloats';
import { throwFault } from '../../library/faults';

// The functions of <cmath> that JavaScript lacks.

/** An invalid operation gives a negative NaN on x86-64, and the macro `NAN` is a positive one. */
export function createNaN(isNegative: boolean): number {
  return createFloat64FromBits(isNegative ? -(2n ** 51n) : 0x7ff8n << 48n);
}

export function hasSignBit(value: number): boolean {
  return getFloat64Bits(value) < 0n;
}

export function getNextFloat(value: number, isUpward: boolean, isSingle: boolean): number {
  const step = value === 0 || value > 0 === isUpward ? 1 : -1;
  const start = value === 0 ? (isUpward ? 0 : -0) : value;
  return isSingle
    ? createFloat32FromBits(getFloat32Bits(start) + step)
    : createFloat64FromBits(getFloat64Bits(start) + BigInt(step));
}

/** The exponent that `frexp` gives for a finite `value`. */
export function getFloatExponent(value: number): number {
  return value === 0 ? 0 : getBinaryMagnitude(convertNumberToBigFloat(value));
}

export function computeFusedProduct(first: number, second: number, addend: number): number {
  if (![first, second, addend].every(Number.isFinite)) return first * second + addend;
  const [a, b, c] = [first, second, addend].map(convertNumberToBigFloat);
  return convertBigFloatToNumber(addBigFloats(multiplyBigFloats(a, b), c));
}

const { exp, log, sqrt, acos } = BIG_FLOAT_FUNCTIONS;

/** The coefficients of Stirling's series, from the Bernoulli numbers. */
const STIRLING_DIVISORS = [12n, -360n, 1260n, -1680n, 1188n];
/** From here on, the series is accurate beyond a `double`. */
const STIRLING_START = 200;

function getPi(): BigFloat {
  return acos(createBigFloat(-1n));
}

/** Returns log Γ(z + n) and the product z (z + 1) … (z + n - 1), whose quotient gives Γ(z). */
function splitGamma(value: number): [logarithm: BigFloat, divisor: BigFloat] {
  let z = convertNumberToBigFloat(value);
  let divisor = createBigFloat(1n);
  for (let shifted = value; shifted < STIRLING_START; shifted++) {
    divisor = roundBigFloat(multiplyBigFloats(divisor, z), WORKING_BIT_COUNT);
    z = addBigFloats(z, createBigFloat(1n));
  }
  const half = createBigFloat(1n, -1);
  let sum = addBigFloats(
    subtractBigFloats(multiplyBigFloats(subtractBigFloats(z, half), log(z)), z),
    multiplyBigFloats(half, log(addBigFloats(getPi(), getPi()))),
  );
  let power = z;
  for (const coefficient of STIRLING_DIVISORS) {
    sum = addBigFloats(
      sum,
      divideBigFloats(createBigFloat(1n), multiplyBigFloats(power, createBigFloat(coefficient))),
    );
    power = multiplyBigFloats(power, multiplyBigFloats(z, z));
  }
  return [sum, divisor];
}

export function computeGamma(value: number): number {
  if (value === 0) return 1 / value;
  if (value > STIRLING_START) return Infinity;
  if (!Number.isFinite(value) || (value < 0 && Number.isInteger(value))) return NaN;
  if (value < -STIRLING_START) return 0;
  const [logarithm, divisor] = splitGamma(value);
  return convertBigFloatToNumber(divideBigFloats(exp(logarithm), divisor));
}

export function computeLogGamma(value: number): number {
  if (value === 1 || value === 2) return 0;
  if (value <= 0 || !Number.isFinite(value))
    return Number.isInteger(value) ? Infinity : Math.log(Math.abs(computeGamma(value)));
  const [logarithm, divisor] = splitGamma(value);
  return convertBigFloatToNumber(subtractBigFloats(logarithm, log(divisor)));
}

/** Beyond this, 1 - erf has fewer correct bits than a `double`. */
const MAX_ERROR_ARGUMENT = 9;

/** Computes `erf`, or with `isComplement`, `erfc`. */
export function computeErrorFunction(value: number, isComplement: boolean): number {
  if (value === 0 && !isComplement) return value;
  if (value > MAX_ERROR_ARGUMENT && value < Infinity && isComplement)
    throwFault('unsupported', `erfc(${value})`);
  if (!(Math.abs(value) <= MAX_ERROR_ARGUMENT))
    return isComplement ? 1 - Math.sign(value) : Math.sign(value);
  const x = convertNumberToBigFloat(value);
  const square = multiplyBigFloats(x, x);
  const doubled = addBigFloats(x, x);
  const sum = sumSeries(doubled, square, (index) => [2n, 2n * index + 1n]);
  const result = divideBigFloats(sum, multiplyBigFloats(exp(square), sqrt(getPi())));
  return convertBigFloatToNumber(
    isComplement ? subtractBigFloats(createBigFloat(1n), result) : result,
  );
}
