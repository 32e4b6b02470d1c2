export const FONT_FAMILIES = ['poppins', 'orbitron', 'rubik', 'jetBrainsMono'] as const;
export type FontFamily = (typeof FONT_FAMILIES)[number];

export const EASINGS = [
  'linear',
  'easeIn',
  'easeOut',
  'easeInOut',
  'back',
  'bounce',
  'elastic',
  'step',
] as const;
export type Easing = (typeof EASINGS)[number];

/** A number from 0 to 1, edited with a slider. */
export const FRACTION = { type: 'number', min: 0, max: 1, step: 0.01, hasSlider: true } as const;

/** A length above zero. */
export const LENGTH_LIMITS = { min: 0, isMinExclusive: true, unit: 'meters' } as const;
