/** A number with twice the precision of a double, as the unevaluated sum of two. */
type DoubleDouble = readonly [high: number, low: number];

const SPLITTER = 2 ** 27 + 1;
const MAX_EXACT_EXPONENT = 4096;

/** Dekker's algorithm: the rounding error of `first * second`. */
function getProductError(first: number, second: number): number {
  const firstHigh = SPLITTER * first - (SPLITTER * first - first);
  const secondHigh = SPLITTER * second - (SPLITTER * second - second);
  const [firstLow, secondLow] = [first - firstHigh, second - secondHigh];
  return (
    firstHigh * secondHigh -
    first * second +
    firstHigh * secondLow +
    firstLow * secondHigh +
    firstLow * secondLow
  );
}

function multiply(first: DoubleDouble, second: DoubleDouble): DoubleDouble {
  const product = first[0] * second[0];
  const error = getProductError(first[0], second[0]) + first[0] * second[1] + first[1] * second[0];
  const high = product + error;
  return [high, error - (high - product)];
}

/**
 * `Math.pow`, correctly rounded for an integer exponent as C libraries are. JavaScript engines can
 * be off in the last digit: V8 gives 0.000009999999999999999 for 10 to the power of -5.
 */
export function pow(base: number, exponent: number): number {
  if (exponent === 2) return base * base;
  const estimate = Math.pow(base, exponent);
  const isInSafeRange = Math.abs(estimate) > 1e-280 && Math.abs(estimate) < 1e280;
  if (!isInSafeRange || !Number.isInteger(exponent) || Math.abs(exponent) > MAX_EXACT_EXPONENT)
    return estimate;
  let result: DoubleDouble = [1, 0];
  let square: DoubleDouble = [base, 0];
  for (let remaining = Math.abs(exponent); remaining > 0; remaining >>= 1) {
    if (remaining & 1) result = multiply(result, square);
    if (remaining > 1) square = multiply(square, square);
  }
  if (exponent >= 0) return result[0];
  const reciprocal = 1 / result[0];
  const residual =
    1 - reciprocal * result[0] - getProductError(reciprocal, result[0]) - reciprocal * result[1];
  return reciprocal + reciprocal * residual;
}
