import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '~/theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '~/theme/theme';
import { createThemedStyles, useTheme } from '~/theme/ThemeContext';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `primary` is a screen's one glowing action; `filled` confirms a dialog or a card. */
export type ButtonVariant = 'primary' | 'filled' | 'outline' | 'text' | 'danger';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'accent',
  filled: 'onAccent',
  outline: 'text',
  text: 'accent',
  danger: 'error',
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'outline',
  icon,
  isDisabled,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator size="small" color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText
        isDense={variant === 'primary'}
        variant={variant === 'primary' ? 'display' : 'label'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, glow }) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
  primary: {
    minHeight: 54,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.card,
    boxShadow: glow,
  },
  filled: { backgroundColor: colors.accent },
  outline: { borderWidth: 1, borderColor: colors.outline },
  text: {},
  danger: { borderWidth: 1, borderColor: colors.error, backgroundColor: colors.errorFill },
}));
