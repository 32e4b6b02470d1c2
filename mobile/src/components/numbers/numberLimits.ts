import { AppError } from '@glowsmith/engine/errors/AppError';

import { parseNumberText, removeRoundingError } from './numberText';

/** Inclusive bounds. */
export interface NumberLimits {
  min?: number;
  max?: number;
  isInteger?: boolean;
}

/** Returns the value of `text`. Throws an `AppError` that names the limit that it violates. */
export function parseLimitedNumber(text: string, { min, max, isInteger }: NumberLimits): number {
  const value = parseNumberText(text);
  if (value === null) throw new AppError('number.invalid');
  if (isInteger && !Number.isInteger(value)) throw new AppError('number.notInteger');
  if (min !== undefined && value < min) throw new AppError('number.tooSmall', { min });
  if (max !== undefined && value > max) throw new AppError('number.tooLarge', { max });
  return value;
}

/** Moves `value` by whole steps and clamps it to `limits`. */
export function offsetNumber(
  value: number,
  stepCount: number,
  step: number,
  { min = -Infinity, max = Infinity, isInteger }: NumberLimits,
): number {
  const offsetValue = Number((value + Math.round(stepCount) * step).toFixed(isInteger ? 0 : 6));
  return removeRoundingError(Math.min(max, Math.max(min, offsetValue)));
}
