import type { DoubleDouble } from './doubleDouble';
import { dividePairs, multiplyPairs } from './doubleDouble';

const MAX_EXACT_EXPONENT = 4096;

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
    if (remaining & 1) result = multiplyPairs(result, square);
    if (remaining > 1) square = multiplyPairs(square, square);
  }
  return exponent >= 0 ? result[0] : dividePairs([1, 0], result)[0];
}
