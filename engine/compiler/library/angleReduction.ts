import type { DoubleDouble } from './doubleDouble';
import {
  addPairs,
  getBinaryExponent,
  multiplyExactly,
  multiplyPairs,
  scaleByPowerOfTwo,
} from './doubleDouble';

/** An angle is `quarterTurns` right angles, modulo 4, plus `rest`, which is within about π/4 of 0. */
export interface ReducedAngle {
  quarterTurns: number;
  rest: DoubleDouble;
}

const HALF_PI_PARTS = [Math.PI / 2, 6.123233995736766e-17, -1.4973849048591698e-33];
const MAX_SMALL_ANGLE = 1e6;

/** Covers the largest exponent of a double, the worst cancellation (61 bits) and the result. */
const PI_BIT_COUNT = 1280n;
const REST_BIT_COUNT = 200n;

let fixedHalfPi: bigint | undefined;

/** The arc tangent of 1 / `divisor`, with `PI_BIT_COUNT` bits after the point. */
function sumArcTangentSeries(divisor: bigint): bigint {
  let sum = 0n;
  let power = (1n << PI_BIT_COUNT) / divisor;
  for (let order = 1n; power !== 0n; order += 2n) {
    sum += power / order;
    power /= -divisor * divisor;
  }
  return sum;
}

function reduceLargeAngle(angle: number): ReducedAngle {
  // Machin's formula.
  fixedHalfPi ??= 8n * sumArcTangentSeries(5n) - 2n * sumArcTangentSeries(239n);
  const exponent = getBinaryExponent(angle) - 52;
  const fixedAngle =
    BigInt(scaleByPowerOfTwo(angle, -exponent)) << (PI_BIT_COUNT + BigInt(exponent));
  const turns = (fixedAngle + (BigInt(Math.sign(angle)) * fixedHalfPi) / 2n) / fixedHalfPi;
  const rest = (fixedAngle - turns * fixedHalfPi) >> (PI_BIT_COUNT - REST_BIT_COUNT);
  const high = Number(rest);
  return {
    quarterTurns: Number(turns & 3n),
    rest: multiplyPairs([high, Number(rest - BigInt(high))], [2 ** -Number(REST_BIT_COUNT), 0]),
  };
}

/** Subtracts a multiple of the sum of `halfPiParts` from `angle`, without a rounding error. */
export function reduceSmallAngle(angle: number, halfPiParts: readonly number[]): ReducedAngle {
  const turns = Math.round(angle / (Math.PI / 2));
  let rest: DoubleDouble = [angle, 0];
  for (const part of halfPiParts) {
    const [high, low] = multiplyExactly(part, -turns);
    rest = addPairs(addPairs(rest, [high, 0]), [low, 0]);
  }
  return { quarterTurns: turns & 3, rest };
}

/** Keeps the full precision of `rest` for every finite `angle`, also next to a multiple of π/2. */
export function reduceAngle(angle: number): ReducedAngle {
  return Math.abs(angle) > MAX_SMALL_ANGLE
    ? reduceLargeAngle(angle)
    : reduceSmallAngle(angle, HALF_PI_PARTS);
}
