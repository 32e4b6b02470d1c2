import type { ReactElement } from 'react';
import type { GestureResponderEvent, PressableProps, StyleProp, ViewStyle } from 'react-native';
import { Pressable, StyleSheet } from 'react-native';

import { useServices } from '~/contexts/ServicesContext';

const SELECTION_ROLES = new Set<PressableProps['role']>(['checkbox', 'radio', 'switch', 'tab']);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  accessibilityLabel: string;
  isDisabled?: boolean;
  /** Whether a press plays selection feedback. Defaults to true for the roles that select. */
  hasPressFeedback?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control: it has a role and a label, dims while pressed or disabled, and plays
 * haptic feedback for a selection and a long press.
 */
export function Touchable({
  accessibilityLabel,
  role = 'button',
  isDisabled = false,
  hasPressFeedback = SELECTION_ROLES.has(role),
  onPress,
  onLongPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const { haptics } = useServices();
  function handlePress(event: GestureResponderEvent): void {
    if (hasPressFeedback) haptics.play('selection');
    onPress?.(event);
  }
  function handleLongPress(event: GestureResponderEvent): void {
    haptics.play('impact');
    onLongPress?.(event);
  }
  return (
    <Pressable
      role={role}
      onPress={handlePress}
      onLongPress={onLongPress && handleLongPress}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
