import type { Easing } from '../../catalog/elements/sharedProperties';

const BACK_OVERSHOOT = 1.70158;

/** A fall and three bounces, each a parabola of the same curvature. */
function easeBounce(progress: number): number {
  const time = progress * 2.75;
  if (time < 1) return time ** 2;
  if (time < 2) return (time - 1.5) ** 2 + 0.75;
  if (time < 2.5) return (time - 2.25) ** 2 + 0.9375;
  return (time - 2.625) ** 2 + 0.984375;
}

const EASING_FUNCTIONS: Record<Easing, (progress: number) => number> = {
  linear: (progress) => progress,
  easeIn: (progress) => progress ** 2,
  easeOut: (progress) => 1 - (1 - progress) ** 2,
  easeInOut: (progress) => progress ** 2 * (3 - 2 * progress),
  back: (progress) =>
    1 + (BACK_OVERSHOOT + 1) * (progress - 1) ** 3 + BACK_OVERSHOOT * (progress - 1) ** 2,
  bounce: easeBounce,
  elastic: (progress) => 1 - 2 ** (-10 * progress) * Math.cos((progress * 20 * Math.PI) / 3),
  step: () => 0,
};

/** Maps 0 to 0 and 1 to 1. `back` and `elastic` overshoot on the way. */
export function applyEasing(easing: Easing, progress: number): number {
  if (progress <= 0) return 0;
  return progress >= 1 ? 1 : EASING_FUNCTIONS[easing](progress);
}

export type LoopMode = 'once' | 'loop' | 'pingPong';

/** Returns the position from 0 to `duration` after playing for `elapsedSeconds`. */
export function getLoopTime(loopMode: LoopMode, elapsedSeconds: number, duration: number): number {
  if (duration <= 0) return 0;
  if (loopMode === 'once') return Math.min(elapsedSeconds, duration);
  if (loopMode === 'loop') return elapsedSeconds % duration;
  return duration - Math.abs((elapsedSeconds % (2 * duration)) - duration);
}
