import { createFloat64FromBits, getFloat64Bits } from '../../library/numbers';

// Java specifies the results of fdlibm's algorithms. V8 has most of them, but differs in these.

function getHighWord(value: number): number {
  return Number(getFloat64Bits(value) >> 32n);
}

function createFromHighWord(word: number): number {
  return createFloat64FromBits(BigInt(word) << 32n);
}

/** Returns `value` with the lower 32 bits of its mantissa cleared. */
function getHighPart(value: number): number {
  return createFromHighWord(getHighWord(value));
}

/** A rational approximation to 23 bits, and one step of Newton's method. */
export function fdlibmCbrt(value: number): number {
  if (value === 0 || !Number.isFinite(value)) return value;
  const x = Math.abs(value);
  const estimate = createFromHighWord(
    x < 2 ** -1022
      ? Math.trunc(getHighWord(x * 2 ** 54) / 3) + 696219795
      : Math.trunc(getHighWord(x) / 3) + 715094163,
  );
  const sum = 19 / 35 + ((estimate * estimate) / x) * estimate;
  const refined = estimate * (5 / 14 + 45 / 28 / (sum + 99 / 70 + -864 / 1225 / sum));
  const root = createFromHighWord(getHighWord(refined) + 1);
  const quotient = x / (root * root);
  return Math.sign(value) * (root + root * ((quotient - root) / (root + root + quotient)));
}

/** Sums the squares in parts whose products are exact. */
export function fdlibmHypot(x: number, y: number): number {
  const [large, small] = [Math.max(Math.abs(x), Math.abs(y)), Math.min(Math.abs(x), Math.abs(y))];
  if (!Number.isFinite(large) || small === 0) return Math.hypot(x, y);
  if (getHighWord(large) - getHighWord(small) > 60 << 20) return large + small;
  const scale = large > 2 ** 500 ? 2 ** 600 : small < 2 ** -500 ? 2 ** -600 : 1;
  const [a, b] = [large / scale, small / scale];
  const difference = a - b;
  if (difference > b) {
    const high = getHighPart(a);
    return scale * Math.sqrt(high * high - (b * -b - (a - high) * (a + high)));
  }
  const [high, smallHigh] = [getHighPart(a + a), getHighPart(b)];
  const crossTerms = high * (b - smallHigh) + (a + a - high) * b;
  return scale * Math.sqrt(high * smallHigh - (difference * -difference - crossTerms));
}

/** V8 returns `Math.E` for 1, which is one unit in the last place below fdlibm's result. */
export function fdlibmExp(value: number): number {
  return value === 1 ? Math.E + 2 ** -51 : Math.exp(value);
}

export function fdlibmCosh(value: number): number {
  return Math.abs(value) === 1 ? 0.5 * fdlibmExp(1) + 0.5 / fdlibmExp(1) : Math.cosh(value);
}
