import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolateColor, useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedNumber } from '~/theme/motion';
import { MIN_TOUCH_SIZE } from '~/theme/theme';
import { useTheme } from '~/theme/ThemeContext';

import { useIsRightToLeft } from './DirectionView';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  accessibilityLabel: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** Drawn here because the platform switch takes its direction from `I18nManager`. */
export function Switch({ value, onChange, ...props }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const travel = useIsRightToLeft() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const progress = useAnimatedNumber(value ? 1 : 0);
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], [colors.raised, colors.accent]),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], [colors.mutedText, colors.onAccent]),
    transform: [{ translateX: progress.get() * travel }],
  }));
  return (
    <Touchable
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: 48, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 28, padding: 4, borderRadius: 14, alignItems: 'flex-start' },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
