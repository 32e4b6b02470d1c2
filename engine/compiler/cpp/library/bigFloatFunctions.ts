import {
  createBigFloat,
  roundBigFloat,
  multiplyBigFloats,
  WORKING_BIT_COUNT,
  getBinaryMagnitude,
  divideBigFloats,
  addBigFloats,
  truncateBigFloat,
  subtractBigFloats,
  negateBigFloat,
  computeBigSquareRoot,
} from './bigFloats';
import type { BigFloat } from './bigFloats';

// The elementary functions in so many bits that rounding to a `long double` hides their errors.

const ONE = createBigFloat(1n);
const HALF = createBigFloat(1n, -1);

function multiply(first: BigFloat, second: BigFloat): BigFloat {
  return roundBigFloat(multiplyBigFloats(first, second), WORKING_BIT_COUNT);
}

/** Each term is the last one times `factor` times the fraction that `getRatio` gives for its index. */
export function sumSeries(
  first: BigFloat,
  factor: BigFloat,
  getRatio: (index: bigint) => [numerator: bigint, denominator: bigint],
): BigFloat {
  const smallestMagnitude = getBinaryMagnitude(first) - WORKING_BIT_COUNT;
  let sum = first;
  for (
    let term = first, index = 1n;
    term.mantissa !== 0n && getBinaryMagnitude(term) > smallestMagnitude;
    index++
  ) {
    const [numerator, denominator] = getRatio(index).map((part) => createBigFloat(part));
    term = divideBigFloats(multiply(multiplyBigFloats(term, numerator), factor), denominator);
    sum = addBigFloats(sum, term);
  }
  return roundBigFloat(sum, WORKING_BIT_COUNT);
}

/** The series of `atanh`, or with a `sign` of -1 that of `atan`. */
function sumInverseTangent(value: BigFloat, sign: bigint): BigFloat {
  return sumSeries(value, multiply(value, value), (index) => [
    sign * (2n * index - 1n),
    2n * index + 1n,
  ]);
}

function scale({ mantissa, exponent }: BigFloat, powerOfTwo: number): BigFloat {
  return createBigFloat(mantissa, exponent + powerOfTwo);
}

let constants: { logOfTwo: BigFloat; pi: BigFloat } | undefined;

function getConstants(): NonNullable<typeof constants> {
  return (constants ??= {
    logOfTwo: scale(sumInverseTangent(divideBigFloats(ONE, createBigFloat(3n)), 1n), 1),
    pi: scale(computeAngle(ONE, ONE), 2),
  });
}

/** Splits `value` into a multiple of `period` and a rest. */
function reduce(value: BigFloat, period: BigFloat): [count: bigint, rest: BigFloat] {
  const count = truncateBigFloat(divideBigFloats(value, period));
  return [count, subtractBigFloats(value, multiplyBigFloats(createBigFloat(count), period))];
}

function computeExp(value: BigFloat): BigFloat {
  const [count, rest] = reduce(value, getConstants().logOfTwo);
  return scale(
    sumSeries(ONE, rest, (index) => [1n, index]),
    Number(count),
  );
}

function computeLog(value: BigFloat): BigFloat {
  const count = getBinaryMagnitude(value) - 1;
  const rest = scale(value, -count);
  const ratio = divideBigFloats(subtractBigFloats(rest, ONE), addBigFloats(rest, ONE));
  return addBigFloats(
    scale(sumInverseTangent(ratio, 1n), 1),
    multiply(createBigFloat(BigInt(count)), getConstants().logOfTwo),
  );
}

function computeSine(angle: BigFloat): BigFloat {
  const [count, rest] = reduce(angle, getConstants().pi);
  const sine = sumSeries(rest, multiply(rest, rest), (index) => [
    -1n,
    2n * index * (2n * index + 1n),
  ]);
  return count % 2n === 0n ? sine : negateBigFloat(sine);
}

function computeCosine(angle: BigFloat): BigFloat {
  return computeSine(addBigFloats(angle, scale(getConstants().pi, -1)));
}

function computeHypotenuse(x: BigFloat, y: BigFloat): BigFloat {
  return computeBigSquareRoot(addBigFloats(multiply(x, x), multiply(y, y)));
}

function computeAngle(y: BigFloat, x: BigFloat): BigFloat {
  if (y.mantissa === 0n) return x.mantissa < 0n ? getConstants().pi : y;
  // Adding a vector's length to its x halves its angle, and makes the series converge faster.
  const halvingCount = 4;
  let adjacent = x;
  for (let count = 0; count < halvingCount; count++)
    adjacent = addBigFloats(adjacent, computeHypotenuse(adjacent, y));
  return scale(sumInverseTangent(divideBigFloats(y, adjacent), -1n), halvingCount);
}

function computeOtherLeg(leg: BigFloat): BigFloat {
  return computeBigSquareRoot(subtractBigFloats(ONE, multiply(leg, leg)));
}

/** A negative `base` needs an integer `exponent`. */
function computePower(base: BigFloat, exponent: BigFloat): BigFloat {
  if (base.mantissa > 0n) return computeExp(multiply(computeLog(base), exponent));
  const power = computePower(negateBigFloat(base), exponent);
  return truncateBigFloat(exponent) % 2n === 0n ? power : negateBigFloat(power);
}

function combineExponentials(value: BigFloat, combine: typeof addBigFloats): BigFloat {
  return scale(combine(computeExp(value), computeExp(negateBigFloat(value))), -1);
}

function computeFloor({ mantissa, exponent }: BigFloat): BigFloat {
  return exponent >= 0
    ? createBigFloat(mantissa, exponent)
    : createBigFloat(mantissa >> BigInt(-exponent));
}

/** The functions of <cmath> by name. The arguments must be in a function's domain. */
export const BIG_FLOAT_FUNCTIONS: Record<string, (...operands: BigFloat[]) => BigFloat> = {
  sqrt: computeBigSquareRoot,
  exp: computeExp,
  log: computeLog,
  exp2: (value) => computePower(createBigFloat(2n), value),
  expm1: (value) => subtractBigFloats(computeExp(value), ONE),
  log1p: (value) => computeLog(addBigFloats(value, ONE)),
  cbrt: (value) =>
    divideBigFloats(
      value,
      computePower(multiply(value, value), divideBigFloats(ONE, createBigFloat(3n))),
    ),
  log2: (value) => divideBigFloats(computeLog(value), getConstants().logOfTwo),
  log10: (value) => divideBigFloats(computeLog(value), computeLog(createBigFloat(10n))),
  sin: computeSine,
  cos: computeCosine,
  tan: (angle) => divideBigFloats(computeSine(angle), computeCosine(angle)),
  asin: (value) => computeAngle(value, computeOtherLeg(value)),
  acos: (value) => computeAngle(computeOtherLeg(value), value),
  atan: (value) => computeAngle(value, ONE),
  atan2: computeAngle,
  sinh: (value) => combineExponentials(value, subtractBigFloats),
  cosh: (value) => combineExponentials(value, addBigFloats),
  tanh: (value) =>
    divideBigFloats(
      combineExponentials(value, subtractBigFloats),
      combineExponentials(value, addBigFloats),
    ),
  hypot: computeHypotenuse,
  pow: computePower,
  fmod: (dividend, divisor) => reduce(dividend, divisor)[1],
  floor: computeFloor,
  ceil: (value) => negateBigFloat(computeFloor(negateBigFloat(value))),
  trunc: (value) => createBigFloat(truncateBigFloat(value)),
  round: (value) =>
    createBigFloat(
      truncateBigFloat((value.mantissa < 0n ? subtractBigFloats : addBigFloats)(value, HALF)),
    ),
};
