import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useRef } from 'react';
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
  /** If set, a gesture calls `onChange` once, with its last value, after `onGestureCommit`. */
  isDeferred?: boolean;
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
  isDeferred,
  style,
}: SliderProps): ReactElement {
  const { colors, isDark } = useTheme();
  const isRightToLeft = useIsRightToLeft();
  const deferredSlideRef = useRef<{ value?: number } | null>(null);

  function beginSlide(): void {
    deferredSlideRef.current = isDeferred ? {} : null;
    onGestureBegin?.();
  }
  function changeValue(changedValue: number): void {
    if (deferredSlideRef.current) deferredSlideRef.current.value = changedValue;
    else onChange(changedValue);
  }
  function endSlide(): void {
    const deferredValue = deferredSlideRef.current?.value;
    deferredSlideRef.current = null;
    onGestureCommit?.();
    if (deferredValue !== undefined) onChange(deferredValue);
  }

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
        onValueChange={(changedValue) => changeValue(Number(changedValue.toPrecision(6)))}
        onSlidingStart={beginSlide}
        onSlidingComplete={endSlide}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={isDark ? colors.text : colors.accent}
        style={styles.slider}
      />
    </DirectionView>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
