import type { ReactElement, ReactNode } from 'react';

import { AppText } from '~/atoms/AppText';
import type { IconName } from '~/atoms/Icon';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import type { ColorName } from '~/theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

interface ChoiceFieldProps {
  label: string;
  valueText: string;
  color?: ColorName;
  leading?: ReactNode;
  icon?: IconName;
  onPress(): void;
}

/** Shows a value that is changed in a sheet or a dialog. */
export function ChoiceField({
  label,
  valueText,
  color = 'text',
  leading,
  icon = 'chevron-down',
  onPress,
}: ChoiceFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      aria-valuetext={valueText}
      onPress={() => onPress()}
      style={styles.field}
    >
      {leading}
      <AppText isDense color={color} numberOfLines={2} style={styles.value}>
        {valueText}
      </AppText>
      <Icon name={icon} size={16} color="mutedText" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    borderRadius: RADII.control - 2,
    backgroundColor: colors.field,
  },
  value: { flex: 1, fontSize: 13, lineHeight: 18 },
}));
