import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { Touchable } from './Touchable';

interface SwitchProps {
  accessibilityLabel: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** Drawn here because the platform switch takes its direction from `I18nManager`. */
export function Switch({ value, onChange, ...props }: SwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { width: 48, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    height: 28,
    padding: 4,
    borderRadius: 14,
    alignItems: 'flex-start',
    backgroundColor: colors.raised,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.mutedText },
  checkedThumb: { backgroundColor: colors.onAccent },
}));
