import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '~/theme/theme';
import { useTheme } from '~/theme/ThemeContext';

import { DirectionView, useIsRightToLeft } from './DirectionView';

interface SliderProps {
  accessibilityLabel: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
  onGestureBegin?(): void;
  onGestureCommit?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Slider({
  accessibilityLabel,
  value,
  min,
  max,
  step,
  onChange,
  onGestureBegin,
  onGestureCommit,
  style,
}: SliderProps): ReactElement {
  const { colors, isDark } = useTheme();
  const isRightToLeft = useIsRightToLeft();
  return (
    <DirectionView direction="ltr" style={style}>
      <NativeSlider
        aria-label={accessibilityLabel}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        inverted={isRightToLeft}
        tapToSeek
        // Android reports 32-bit floats, such as 0.30000001192092896 for 0.3.
        onValueChange={(changedValue) => onChange(Number(changedValue.toPrecision(6)))}
        onSlidingStart={() => onGestureBegin?.()}
        onSlidingComplete={() => onGestureCommit?.()}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={isDark ? colors.text : colors.accent}
        style={styles.slider}
      />
    </DirectionView>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
