import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedNumber } from '~/theme/motion';
import { createThemedStyles } from '~/theme/ThemeContext';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ accessibilityLabel, progress }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const shownPercentage = useAnimatedNumber(percentage);
  const fillStyle = useAnimatedStyle(() => ({ width: `${shownPercentage.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.accent },
}));
