import { useEffect } from 'react';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';
import {
  Easing,
  FadeOut,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

// Reanimated skips its animations while the system's reduced motion setting is on.

/** For a control that changes state. */
const CONTROL_TIMING = { duration: 160, easing: Easing.out(Easing.quad) };
/** For a sheet, a dialog or a toast that enters or resizes. */
export const SURFACE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

/** Longer than the 300 ms for which React keeps a Suspense fallback that it has shown. */
const LOADING_DELAY_MILLISECONDS = 400;

export const EXIT_ANIMATION = FadeOut.duration(140);

/** Starts at `target`, and animates to each later one. */
export function useAnimatedNumber(target: number): DerivedValue<number> {
  return useDerivedValue(() => withTiming(target, CONTROL_TIMING), [target]);
}

/** Animates from 0 to 1 when the component mounts. */
export function useEntryProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, SURFACE_TIMING)), [progress]);
  return progress;
}

/** The opacity of a loading indicator. It stays at 0 during a short load, also under reduced motion. */
export function useLoadingOpacity(): SharedValue<number> {
  const opacity = useSharedValue(0);
  useEffect(
    () =>
      opacity.set(
        withDelay(LOADING_DELAY_MILLISECONDS, withTiming(1, CONTROL_TIMING), ReduceMotion.Never),
      ),
    [opacity],
  );
  return opacity;
}
