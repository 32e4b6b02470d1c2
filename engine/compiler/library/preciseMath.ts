// Correctly rounded elementary functions. The JVM's and the C library's are almost always correctly
// rounded, and JavaScript's differ from them in the last digit for up to one argument in ten.

import type { ReducedAngle } from './angleReduction';
import { reduceAngle } from './angleReduction';
import type { DoubleDouble } from './doubleDouble';
import {
  addExactly,
  addPairs,
  dividePairs,
  getBinaryExponent,
  multiplyExactly,
  multiplyPairs,
  negatePair,
  scaleByPowerOfTwo,
} from './doubleDouble';
import { raiseBigInteger } from './numbers';

const LN_2: DoubleDouble = [Math.LN2, 2.3190468138462996e-17];
const LN_10: DoubleDouble = [Math.LN10, -2.1707562233822494e-16];
const SERIES_LENGTH = 22;
const MIN_NORMAL = 2 ** -1022;

const INVERSE_FACTORIALS: DoubleDouble[] = [[1, 0]];
for (let order = 1; order <= SERIES_LENGTH; order++)
  INVERSE_FACTORIALS.push(dividePairs(INVERSE_FACTORIALS[order - 1], [order, 0]));

/** Sums `factor`^k / (`firstOrder` + k * `step`)! over k. */
function sumSeries(factor: DoubleDouble, firstOrder: number, step: number): DoubleDouble {
  let sum: DoubleDouble = [0, 0];
  for (let order = SERIES_LENGTH - firstOrder; order >= firstOrder; order -= step)
    sum = addPairs(multiplyPairs(sum, factor), INVERSE_FACTORIALS[order]);
  return sum;
}

function computeExp(value: DoubleDouble): number {
  const exponent = Math.round(value[0] / Math.LN2);
  const [high] = sumSeries(addPairs(value, multiplyPairs(LN_2, [-exponent, 0])), 0, 1);
  return scaleByPowerOfTwo(high, exponent);
}

/** Corrects the engine's logarithm of the significand by one Newton step. */
function computeLog(value: number): DoubleDouble {
  const exponent = Math.round(Math.log2(value));
  const significand = scaleByPowerOfTwo(value, -exponent);
  const estimate = Math.log(significand);
  const expm1 = multiplyPairs(sumSeries([estimate, 0], 1, 1), [estimate, 0]);
  const correction = addPairs([significand - 1, 0], negatePair(expm1))[0] / significand;
  return addPairs(multiplyPairs(LN_2, [exponent, 0]), addExactly(estimate, correction));
}

/** The sine of the angle plus `extraTurns` right angles. */
function computeSine({ quarterTurns, rest }: ReducedAngle, extraTurns: number): DoubleDouble {
  const factor = multiplyPairs(rest, negatePair(rest));
  const quadrant = (quarterTurns + extraTurns) & 3;
  const magnitude =
    quadrant % 2 === 0 ? multiplyPairs(rest, sumSeries(factor, 1, 2)) : sumSeries(factor, 0, 2);
  return quadrant < 2 ? magnitude : negatePair(magnitude);
}

export function computeTangent(angle: ReducedAngle): number {
  return dividePairs(computeSine(angle, 0), computeSine(angle, 1))[0];
}

/** Corrects `estimate`, which is close to the direction of the vector (`x`, `y`), by one Newton step. */
function refineDirection(estimate: number, y: DoubleDouble, x: DoubleDouble): number {
  if (!isModerate(estimate)) return estimate;
  const angle = reduceAngle(estimate);
  const [sine, cosine] = [computeSine(angle, 0), computeSine(angle, 1)];
  const crossProduct = addPairs(multiplyPairs(y, cosine), negatePair(multiplyPairs(x, sine)));
  return estimate + crossProduct[0] / (x[0] * cosine[0] + y[0] * sine[0]);
}

/** The square root of 1 - `value`². */
function computeOtherLeg(value: number): DoubleDouble {
  const square = multiplyPairs(addExactly(1, -value), addExactly(1, value));
  const root = Math.sqrt(square[0]);
  return [root, root && addPairs(square, multiplyExactly(root, -root))[0] / (2 * root)];
}

/** Outside this range the low parts underflow, or splitting overflows. */
function isModerate(value: number): boolean {
  return Math.abs(value) > 1e-140 && Math.abs(value) < 1e140;
}

function isNormal(value: number): boolean {
  return Math.abs(value) >= MIN_NORMAL && Number.isFinite(value);
}

function hasLogarithm(value: number): boolean {
  return value > 0 && value < Infinity;
}

function preciseAtan2(y: number, x: number): number {
  const estimate = Math.atan2(y, x);
  return isModerate(y) && isModerate(x) ? refineDirection(estimate, [y, 0], [x, 0]) : estimate;
}

/** Functions that the JVM takes from fdlibm, as V8 does, and that glibc rounds correctly. */
export const roundedFunctions = {
  asin: (value: number): number =>
    refineDirection(Math.asin(value), [value, 0], computeOtherLeg(value)),
  acos: (value: number): number =>
    refineDirection(Math.acos(value), computeOtherLeg(value), [value, 0]),
  atan: (value: number): number => preciseAtan2(value, 1),
  atan2: preciseAtan2,
  log2: (value: number): number =>
    hasLogarithm(value) ? dividePairs(computeLog(value), LN_2)[0] : Math.log2(value),
};

/** Each has the name of its `Math` function after `precise`. */
export const preciseMath = {
  preciseExp: (value: number): number =>
    isNormal(Math.exp(value)) ? computeExp([value, 0]) : Math.exp(value),
  preciseLog: (value: number): number =>
    hasLogarithm(value) ? computeLog(value)[0] : Math.log(value),
  preciseLog10: (value: number): number =>
    hasLogarithm(value) ? dividePairs(computeLog(value), LN_10)[0] : Math.log10(value),
  preciseSin: (angle: number): number =>
    isNormal(angle) ? computeSine(reduceAngle(angle), 0)[0] : Math.sin(angle),
  preciseCos: (angle: number): number =>
    isNormal(angle) ? computeSine(reduceAngle(angle), 1)[0] : Math.cos(angle),
  preciseTan: (angle: number): number =>
    isNormal(angle) ? computeTangent(reduceAngle(angle)) : Math.tan(angle),
  precisePow(base: number, exponent: number): number {
    const estimate = exponent === 2 ? base * base : base ** exponent;
    const hasIntegers = Number.isInteger(base) && Number.isInteger(exponent);
    const isExact = exponent === 2 || (hasIntegers && Number.isSafeInteger(estimate));
    if (isExact || !isNormal(estimate) || !isModerate(exponent)) return estimate;
    if (hasIntegers && exponent > 0) return Number(raiseBigInteger(BigInt(base), exponent));
    return (
      Math.sign(estimate) * computeExp(multiplyPairs(computeLog(Math.abs(base)), [exponent, 0]))
    );
  },
  preciseHypot(x: number, y: number): number {
    const estimate = Math.hypot(x, y);
    if (!isNormal(estimate)) return estimate;
    const exponent = getBinaryExponent(estimate);
    const [width, height, length] = [x, y, estimate].map((value) =>
      scaleByPowerOfTwo(value, -exponent),
    );
    const excess = addPairs(
      addPairs(multiplyExactly(width, width), multiplyExactly(height, height)),
      multiplyExactly(length, -length),
    );
    return scaleByPowerOfTwo(length + excess[0] / (2 * length), exponent);
  },
};
