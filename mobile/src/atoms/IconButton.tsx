import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '~/theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `glow` is the Play button. `outline` floats above a canvas. */
type IconButtonVariant = 'plain' | 'outline' | 'filled' | 'glow';

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  plain: 'text',
  outline: 'accent',
  filled: 'onAccent',
  glow: 'onAccent',
};

export interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  onLongPress?(): void;
  variant?: IconButtonVariant;
  color?: ColorName;
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  onPress,
  variant = 'plain',
  color,
  isSelected,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const isGlowing = variant === 'glow';
  return (
    <Touchable
      {...props}
      aria-selected={isSelected}
      hasPressFeedback={isSelected !== undefined}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isSelected && styles.selected,
        isGlowing && props.isDisabled && styles.disabledGlow,
        style,
      ]}
    >
      <Icon
        name={icon}
        size={isGlowing ? 18 : 21}
        color={color ?? (isSelected ? 'accent' : ICON_COLORS[variant])}
        isFilled={isGlowing}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, glow }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  plain: {},
  outline: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.card },
  filled: { backgroundColor: colors.accent },
  glow: { width: 52, backgroundColor: colors.accent, boxShadow: glow },
  disabledGlow: { backgroundColor: colors.mutedText, boxShadow: [] },
  selected: { backgroundColor: colors.selectedFill },
}));
