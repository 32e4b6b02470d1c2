import type { ReactElement } from 'react';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '~/atoms/AppText';
import { DirectionView } from '~/atoms/DirectionView';
import { Touchable } from '~/atoms/Touchable';
import { useDialogs } from '~/contexts/DialogContext';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import type { ColorName } from '~/theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';
import { ARABIC_LETTER } from '~/theme/typography';

import type { NumberLimits } from './numberLimits';
import { offsetNumber } from './numberLimits';
import { formatNumberText } from './numberText';

/** Horizontal movement, in dp, that changes the value by one step. */
const SCRUB_DISTANCE_PER_STEP = 6;

export interface NumberFieldProps extends NumberLimits {
  /** Names the field for screen readers, and titles the keypad. */
  label: string;
  /** Null shows a dash, as for a selection with mixed values. */
  value: number | null;
  /** May throw an `AppError` to refuse the value; the user then sees its text. */
  onChange(value: number): void;
  /** Called around a scrub. A typed value calls `onChange` alone. */
  onGestureBegin?(): void;
  onGestureCommit?(): void;
  /** If set, a gesture calls `onChange` once, with its last value, after `onGestureCommit`. */
  isDeferred?: boolean;
  step?: number;
  unit?: string;
  /** A short mark before the value, such as an axis letter. */
  prefix?: string;
  prefixColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Drag sideways to scrub the value, or tap to type it on the keypad. */
export function NumberField({
  label,
  value,
  onChange,
  onGestureBegin,
  onGestureCommit,
  isDeferred,
  min,
  max,
  isInteger,
  step = isInteger ? 1 : 0.1,
  unit,
  prefix,
  prefixColor = 'mutedText',
  style,
}: NumberFieldProps): ReactElement {
  const styles = useStyles();
  const { promptNumber } = useDialogs();
  const { haptics } = useServices();
  const { showError } = useToast();
  const [scrubStartValue, setScrubStartValue] = useState<number | null>(null);
  const [deferredValue, setDeferredValue] = useState<number | null>(null);
  const displayedValue = deferredValue ?? value;
  // An Arabic unit follows its number, on the left.
  const isRightToLeftUnit = ARABIC_LETTER.test(unit ?? '');
  const limits = { min, max, isInteger };
  const text =
    displayedValue === null
      ? '—'
      : formatNumberText(displayedValue, Math.abs(displayedValue) < 1 ? 4 : 2);
  const openKeypad = (): void =>
    void promptNumber({ ...limits, title: label, value, unit, onSubmit: onChange });

  const getScrubbedValue = (distance: number): number =>
    offsetNumber(scrubStartValue ?? value ?? 0, distance / SCRUB_DISTANCE_PER_STEP, step, limits);
  function changeValue(changedValue: number): void {
    try {
      onChange(changedValue);
      haptics.play('selection');
    } catch (error) {
      showError(error);
    }
  }

  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-8, 8])
    .failOffsetY([-12, 12])
    .onStart(() => {
      setScrubStartValue(value ?? 0);
      onGestureBegin?.();
    })
    .onUpdate(({ translationX }) => {
      const scrubbedValue = getScrubbedValue(translationX);
      if (scrubbedValue === displayedValue) return;
      if (isDeferred) setDeferredValue(scrubbedValue);
      else changeValue(scrubbedValue);
    })
    .onEnd(({ translationX }, isReleased) => {
      const scrubbedValue = getScrubbedValue(translationX);
      setScrubStartValue(null);
      setDeferredValue(null);
      onGestureCommit?.();
      if (isDeferred && isReleased && scrubbedValue !== value) changeValue(scrubbedValue);
    });

  return (
    <GestureDetector gesture={scrubGesture} touchAction="pan-y">
      <View collapsable={false} style={style}>
        <Touchable accessibilityLabel={label} aria-valuetext={text} onPress={openKeypad}>
          <DirectionView
            direction="ltr"
            style={[
              styles.field,
              isRightToLeftUnit && styles.reversedField,
              scrubStartValue !== null && styles.scrubbedField,
            ]}
          >
            {!!prefix && (
              <AppText isDense variant="captionStrong" color={prefixColor}>
                {prefix}
              </AppText>
            )}
            <AppText
              isDense
              variant="mono"
              align="end"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={[styles.value, isRightToLeftUnit && styles.reversedValue]}
            >
              {text}
            </AppText>
            {!!unit && (
              <AppText isDense variant="caption" color="mutedText">
                {unit}
              </AppText>
            )}
          </DirectionView>
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minWidth: 60,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 7,
    borderRadius: RADII.control - 2,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  reversedField: { flexDirection: 'row-reverse' },
  reversedValue: { flexGrow: 0 },
  scrubbedField: { borderColor: colors.accent },
  value: { flexGrow: 1, flexShrink: 1 },
}));
