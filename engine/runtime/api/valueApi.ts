import type { conversionFunctions, mathFunctions } from '../../catalog/gameplay/valueFunctions';
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '../../math/angles';
import { convertToBoolean, convertToNumber, convertToText } from '../Variable';
import { clamp } from '../vectorMath';
import type { GroupImplementation } from './implementationTypes';

const MAX_DECIMAL_COUNT = 20;

export const conversionApi: GroupImplementation<typeof conversionFunctions> = {
  convertToNumber,
  convertToText,
  convertToBoolean,
  formatNumber: (value, decimalCount) => value.toFixed(clamp(decimalCount, 0, MAX_DECIMAL_COUNT)),
};

/** Removes the error of the conversion to radians, so that the sine of 180 is 0. */
function roundRatio(ratio: number): number {
  return Math.round(ratio * 1e12) / 1e12;
}

export const mathApi: GroupImplementation<typeof mathFunctions> = {
  round: Math.round,
  clamp,
  lerp: (from, to, fraction) => from + (to - from) * fraction,
  sin: (degrees) => roundRatio(Math.sin(degrees * RADIANS_PER_DEGREE)),
  cos: (degrees) => roundRatio(Math.cos(degrees * RADIANS_PER_DEGREE)),
  tan: (degrees) => roundRatio(Math.tan(degrees * RADIANS_PER_DEGREE)),
  atan2: (y, x) => Math.atan2(y, x) * DEGREES_PER_RADIAN,
};
