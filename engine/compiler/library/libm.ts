// The results of glibc, which .NET and C++ programs call on Linux. It rounds some functions correctly.
// It derives the others from those in double precision, so the same identities give the same digits.

import { reduceSmallAngle } from './angleReduction';
import { getBinaryExponent, scaleByPowerOfTwo } from './doubleDouble';
import { computeTangent, preciseMath, roundedFunctions } from './preciseMath';

const { preciseExp: exp, preciseLog: log } = preciseMath;
const { abs, expm1, log1p, sign, sqrt } = Math;

/** Above this, e^-x is negligible beside e^x. */
const LARGE_EXPONENT = 22;
/** Above this, 1 is negligible beside x². */
const LARGE_ARGUMENT = 2 ** 28;

/** Up to this angle, `tan` takes π/2 with only 108 bits, which shows next to its zeros and poles. */
const MAX_SHORT_REDUCTION_ANGLE = 25;
const SHORT_HALF_PI_PARTS = [1.5707963407039642, -1.3909067564377153e-8, -4.9789962505147994e-17];

const LOG10_OF_2_HIGH = 0.30102999566361177;
const LOG10_OF_2_LOW = 3.694239077158931e-13;

/** A polynomial near the cube root on [0.5, 1), from the highest power. */
const CUBE_ROOT_COEFFICIENTS = [
  -0.14526389938548637, 0.7849323449766392, -1.8346927748361308, 2.4469312256353444,
  -2.114994941673713, 1.508191937815849, 0.35489576504391984,
];
const CUBE_ROOT_OF_2 = 1.2599210498948732;
const CUBE_ROOT_OF_4 = 1.5874010519681996;
const CUBE_ROOT_FACTORS = [
  1 / CUBE_ROOT_OF_4,
  1 / CUBE_ROOT_OF_2,
  1,
  CUBE_ROOT_OF_2,
  CUBE_ROOT_OF_4,
];

/** e^`value` / 2, also where e^`value` overflows. */
function computeHalfExp(value: number): number {
  const power = exp(value);
  return power < Infinity ? power / 2 : (exp(value / 2) / 2) * exp(value / 2);
}

function libmTan(angle: number): number {
  return abs(angle) > 1 && abs(angle) <= MAX_SHORT_REDUCTION_ANGLE
    ? computeTangent(reduceSmallAngle(angle, SHORT_HALF_PI_PARTS))
    : preciseMath.preciseTan(angle);
}

function libmSinh(value: number): number {
  const magnitude = abs(value);
  if (magnitude < 1 / LARGE_ARGUMENT) return value;
  if (magnitude >= LARGE_EXPONENT) return sign(value) * computeHalfExp(magnitude);
  const excess = expm1(magnitude);
  const doubled =
    magnitude < 1 ? 2 * excess - (excess * excess) / (excess + 1) : excess + excess / (excess + 1);
  return (sign(value) * doubled) / 2;
}

function libmCosh(value: number): number {
  const magnitude = abs(value);
  if (magnitude >= LARGE_EXPONENT) return computeHalfExp(magnitude);
  if (magnitude < Math.LN2 / 2) return Math.cosh(value);
  const power = exp(magnitude);
  return power / 2 + 0.5 / power;
}

function libmTanh(value: number): number {
  const magnitude = abs(value);
  if (magnitude >= 1) return sign(value) * (1 - 2 / (expm1(2 * magnitude) + 2));
  const excess = expm1(-2 * magnitude);
  return (sign(value) * -excess) / (excess + 2);
}

function libmAsinh(value: number): number {
  const magnitude = abs(value);
  if (magnitude <= 2) return Math.asinh(value);
  if (magnitude > LARGE_ARGUMENT) return sign(value) * (log(magnitude) + Math.LN2);
  return sign(value) * log(2 * magnitude + 1 / (sqrt(value * value + 1) + magnitude));
}

function libmAcosh(value: number): number {
  if (value <= 2) return Math.acosh(value);
  if (value >= LARGE_ARGUMENT) return log(value) + Math.LN2;
  return log(2 * value - 1 / (value + sqrt(value * value - 1)));
}

function libmLog10(value: number): number {
  if (!(value > 0 && value < Infinity)) return Math.log10(value);
  const exponent = getBinaryExponent(value) + (value < 1 ? 1 : 0);
  const significandLog = Math.LOG10E * log(scaleByPowerOfTwo(value, -exponent));
  return exponent * LOG10_OF_2_LOW + significandLog + exponent * LOG10_OF_2_HIGH;
}

/** Improves a polynomial's estimate by one step of Halley's method. */
function libmCbrt(value: number): number {
  if (value === 0 || !Number.isFinite(value)) return value;
  const exponent = getBinaryExponent(value) + 1;
  const significand = scaleByPowerOfTwo(abs(value), -exponent);
  const estimate = CUBE_ROOT_COEFFICIENTS.reduce((sum, term) => sum * significand + term);
  const cube = estimate * estimate * estimate;
  const root = (estimate * (cube + 2 * significand)) / (2 * cube + significand);
  const factor = sign(value) * CUBE_ROOT_FACTORS[2 + (exponent % 3)];
  return scaleByPowerOfTwo(root * factor, Math.trunc(exponent / 3));
}

/** Unlike JavaScript and Java, C gives 1 for 1 to any power, and for -1 to an infinite one. */
function libmPow(base: number, exponent: number): number {
  const isOne = base === 1 || (base === -1 && abs(exponent) === Infinity);
  return isOne ? 1 : preciseMath.precisePow(base, exponent);
}

/** Each has the name of its C function after `libm`. */
export const libm = {
  libmAcos: roundedFunctions.acos,
  libmAcosh,
  libmAsin: roundedFunctions.asin,
  libmAsinh,
  libmAtan: roundedFunctions.atan,
  libmAtan2: roundedFunctions.atan2,
  libmAtanh: Math.atanh,
  libmCbrt,
  libmCos: preciseMath.preciseCos,
  libmCosh,
  libmExp: exp,
  libmExp2: (value: number): number => libmPow(2, value),
  libmExpm1: expm1,
  libmHypot: preciseMath.preciseHypot,
  libmLog: log,
  libmLog10,
  libmLog1p: log1p,
  libmLog2: roundedFunctions.log2,
  libmPow,
  libmSin: preciseMath.preciseSin,
  libmSinh,
  libmTan,
  libmTanh,
};
