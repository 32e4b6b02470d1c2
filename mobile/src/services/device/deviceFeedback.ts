import { createId } from '@glowsmith/engine/project/primitives';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { Platform, Vibration } from 'react-native';

import type { HapticFeedback, Haptics } from '../Haptics';
import type { ScreenControl } from '../ScreenControl';

/** iOS ignores the duration of a vibration, and always takes this long. */
const IOS_VIBRATION_MILLISECONDS = 400;

const HAPTIC_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** A device may refuse any of these effects, as Android does without an Activity. The app works without them. */
function warnOnRefusal(effect: Promise<void>): void {
  effect.catch((error: unknown) =>
    console.warn('The device refused a screen or haptic effect', error),
  );
}

export const deviceHaptics: Haptics = {
  play: (feedback) => warnOnRefusal(HAPTIC_PLAYERS[feedback]()),
  vibrate(durationMilliseconds) {
    // Android throws on its native thread for a duration under 1 ms.
    if (durationMilliseconds < 1) return;
    if (Platform.OS === 'ios' && durationMilliseconds < IOS_VIBRATION_MILLISECONDS / 2)
      warnOnRefusal(impactAsync(ImpactFeedbackStyle.Heavy));
    else Vibration.vibrate(durationMilliseconds);
  },
};

export const deviceScreen: ScreenControl = {
  keepAwake() {
    // Each caller has its own tag, so that one release does not end another's effect.
    const tag = createId();
    warnOnRefusal(activateKeepAwakeAsync(tag));
    return () => warnOnRefusal(deactivateKeepAwake(tag));
  },
  lockOrientation(orientation) {
    // OrientationLock.PORTRAIT includes upside down, which iPhones without a Home button refuse.
    warnOnRefusal(
      lockAsync(
        orientation === 'portrait' ? OrientationLock.PORTRAIT_UP : OrientationLock.LANDSCAPE,
      ),
    );
    return () => warnOnRefusal(unlockAsync());
  },
};
