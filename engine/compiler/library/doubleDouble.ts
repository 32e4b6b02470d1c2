/** An unevaluated sum with twice the precision of a double. Its first part is its nearest double. */
export type DoubleDouble = readonly [high: number, low: number];

const SPLITTER = 2 ** 27 + 1;

export function addExactly(first: number, second: number): DoubleDouble {
  const sum = first + second;
  const part = sum - first;
  return [sum, first - (sum - part) + (second - part)];
}

/** Dekker's algorithm. It overflows for a factor above about 1e300. */
export function multiplyExactly(first: number, second: number): DoubleDouble {
  const product = first * second;
  const firstHigh = SPLITTER * first - (SPLITTER * first - first);
  const secondHigh = SPLITTER * second - (SPLITTER * second - second);
  const firstLow = first - firstHigh;
  const secondLow = second - secondHigh;
  return [
    product,
    firstHigh * secondHigh -
      product +
      firstHigh * secondLow +
      firstLow * secondHigh +
      firstLow * secondLow,
  ];
}

export function addPairs(first: DoubleDouble, second: DoubleDouble): DoubleDouble {
  const sum = addExactly(first[0], second[0]);
  return addExactly(sum[0], sum[1] + first[1] + second[1]);
}

export function multiplyPairs(first: DoubleDouble, second: DoubleDouble): DoubleDouble {
  const product = multiplyExactly(first[0], second[0]);
  return addExactly(product[0], product[1] + first[0] * second[1] + first[1] * second[0]);
}

export function dividePairs(dividend: DoubleDouble, divisor: DoubleDouble): DoubleDouble {
  const quotient = dividend[0] / divisor[0];
  return addExactly(
    quotient,
    addPairs(dividend, multiplyPairs(divisor, [-quotient, 0]))[0] / divisor[0],
  );
}

export function negatePair([high, low]: DoubleDouble): DoubleDouble {
  return [-high, -low];
}

/** Returns the integer `exponent` for which `|value|` is in [2^exponent, 2^(exponent + 1)). */
export function getBinaryExponent(value: number): number {
  const estimate = Math.floor(Math.log2(Math.abs(value)));
  const scaled = scaleByPowerOfTwo(Math.abs(value), -estimate);
  return scaled < 1 ? estimate - 1 : scaled >= 2 ? estimate + 1 : estimate;
}

/** Multiplies in two steps, because 2^exponent alone can be out of range. */
export function scaleByPowerOfTwo(value: number, exponent: number): number {
  return value * 2 ** (exponent >> 1) * 2 ** (exponent - (exponent >> 1));
}
