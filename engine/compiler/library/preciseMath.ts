// The elementary functions of the JVM and .NET are almost always correctly rounded, and JavaScript's differ from
// them in the last digit for up to one argument in ten. These compute with twice the precision.

import { raiseBigInteger } from './numbers';

/** An unevaluated sum, whose first part is its nearest double. */
type DoubleDouble = readonly [high: number, low: number];

const LN_2: DoubleDouble = [Math.LN2, 2.3190468138462996e-17];
const LN_10: DoubleDouble = [Math.LN10, -2.1707562233822494e-16];
const HALF_PI: DoubleDouble = [Math.PI / 2, 6.123233995736766e-17];
const SPLITTER = 2 ** 27 + 1;
const SERIES_LENGTH = 22;
const MAX_REDUCIBLE_ANGLE = 1e6;

function addExactly(first: number, second: number): DoubleDouble {
  const sum = first + second;
  const part = sum - first;
  return [sum, first - (sum - part) + (second - part)];
}

function multiplyExactly(first: number, second: number): DoubleDouble {
  const product = first * second;
  const firstHigh = SPLITTER * first - (SPLITTER * first - first);
  const secondHigh = SPLITTER * second - (SPLITTER * second - second);
  const [firstLow, secondLow] = [first - firstHigh, second - secondHigh];
  return [
    product,
    firstHigh * secondHigh -
      product +
      firstHigh * secondLow +
      firstLow * secondHigh +
      firstLow * secondLow,
  ];
}

function addPairs(first: DoubleDouble, second: DoubleDouble): DoubleDouble {
  const sum = addExactly(first[0], second[0]);
  return addExactly(sum[0], sum[1] + first[1] + second[1]);
}

function multiplyPairs(first: DoubleDouble, second: DoubleDouble): DoubleDouble {
  const product = multiplyExactly(first[0], second[0]);
  return addExactly(product[0], product[1] + first[0] * second[1] + first[1] * second[0]);
}

function dividePairs(dividend: DoubleDouble, divisor: DoubleDouble): DoubleDouble {
  const quotient = dividend[0] / divisor[0];
  return addExactly(
    quotient,
    addPairs(dividend, multiplyPairs(divisor, [-quotient, 0]))[0] / divisor[0],
  );
}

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

function computeExp(value: DoubleDouble): DoubleDouble {
  const exponent = Math.round(value[0] / Math.LN2);
  const [high, low] = sumSeries(addPairs(value, multiplyPairs(LN_2, [-exponent, 0])), 0, 1);
  return [high * 2 ** exponent, low * 2 ** exponent];
}

/** Corrects the engine's logarithm by one Newton step. */
function computeLog(value: number): DoubleDouble {
  const estimate = Math.log(value);
  return addExactly(
    estimate,
    addPairs(multiplyPairs(computeExp([-estimate, 0]), [value, 0]), [-1, 0])[0],
  );
}

/** The sine of `angle` plus a number of right angles. */
function computeSine(angle: number, quarterTurns: number): DoubleDouble {
  const turns = Math.round(angle / HALF_PI[0]);
  const rest = addPairs(
    addPairs([angle, 0], multiplyExactly(HALF_PI[0], -turns)),
    multiplyExactly(HALF_PI[1], -turns),
  );
  const factor = multiplyPairs(rest, [-rest[0], -rest[1]]);
  const quadrant = (turns + quarterTurns) & 3;
  const [high, low] =
    quadrant % 2 === 0 ? multiplyPairs(rest, sumSeries(factor, 1, 2)) : sumSeries(factor, 0, 2);
  return quadrant < 2 ? [high, low] : [-high, -low];
}

/** Outside this range the low parts underflow, or splitting overflows. */
function isModerate(value: number): boolean {
  return Math.abs(value) > 1e-140 && Math.abs(value) < 1e140;
}

/** Near a zero of the function, the reduction of the angle is less precise than the engine's. */
function refineTrigonometric(angle: number, estimate: number, compute: () => DoubleDouble): number {
  const isRefinable =
    Math.abs(angle) < MAX_REDUCIBLE_ANGLE && Math.abs(estimate) > 1e-6 && Math.abs(estimate) < 1e6;
  return isRefinable ? compute()[0] : estimate;
}

/** Each has the name of its `Math` function after `precise`. */
export const preciseMath = {
  preciseExp: (value: number): number =>
    isModerate(Math.exp(value)) ? computeExp([value, 0])[0] : Math.exp(value),
  preciseLog: (value: number): number =>
    value > 0 && isModerate(value) ? computeLog(value)[0] : Math.log(value),
  preciseLog10: (value: number): number =>
    value > 0 && isModerate(value) ? dividePairs(computeLog(value), LN_10)[0] : Math.log10(value),
  preciseSin: (angle: number): number =>
    refineTrigonometric(angle, Math.sin(angle), () => computeSine(angle, 0)),
  preciseCos: (angle: number): number =>
    refineTrigonometric(angle, Math.cos(angle), () => computeSine(angle, 1)),
  preciseTan: (angle: number): number =>
    refineTrigonometric(angle, Math.tan(angle), () =>
      dividePairs(computeSine(angle, 0), computeSine(angle, 1)),
    ),
  precisePow(base: number, exponent: number): number {
    const estimate = exponent === 2 ? base * base : base ** exponent;
    const isExact =
      exponent === 2 ||
      (Number.isInteger(base) && Number.isInteger(exponent) && Number.isSafeInteger(estimate));
    if (isExact || !isModerate(base) || !isModerate(estimate) || !isModerate(exponent))
      return estimate;
    if (Number.isInteger(base) && Number.isInteger(exponent) && exponent > 0)
      return Number(raiseBigInteger(BigInt(base), exponent));
    return (
      Math.sign(estimate) * computeExp(multiplyPairs(computeLog(Math.abs(base)), [exponent, 0]))[0]
    );
  },
  preciseHypot(x: number, y: number): number {
    const estimate = Math.hypot(x, y);
    if (!isModerate(estimate)) return estimate;
    const excess = addPairs(
      addPairs(multiplyExactly(x, x), multiplyExactly(y, y)),
      multiplyExactly(estimate, -estimate),
    );
    return estimate + excess[0] / (2 * estimate);
  },
};
