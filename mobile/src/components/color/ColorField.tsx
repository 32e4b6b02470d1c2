import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Touchable } from '~/atoms/Touchable';
import { useDialogs } from '~/contexts/DialogContext';
import { MIN_TOUCH_SIZE, RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { ColorSwatch } from './ColorSwatch';

interface ColorFieldProps {
  label: string;
  value: string;
  hasAlpha?: boolean;
  /** Called once, when the user confirms a color. */
  onChange(color: string): void;
  style?: StyleProp<ViewStyle>;
}

export function ColorField({
  label,
  value,
  hasAlpha,
  onChange,
  style,
}: ColorFieldProps): ReactElement {
  const styles = useStyles();
  const { promptColor } = useDialogs();
  async function pickColor(): Promise<void> {
    const color = await promptColor({ title: label, value, hasAlpha });
    if (color !== null) onChange(color);
  }
  return (
    <Touchable
      accessibilityLabel={label}
      aria-valuetext={value}
      onPress={pickColor}
      style={[styles.field, style]}
    >
      <ColorSwatch color={value} />
      <AppText isDense variant="mono">
        {value.toUpperCase()}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 8,
    borderRadius: RADII.control - 2,
    backgroundColor: colors.field,
  },
}));
