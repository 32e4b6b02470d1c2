import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BLOCK_COLORS, MIN_TOUCH_SIZE, RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  iconTint?: string;
  /** A block color for a square behind the icon. */
  iconFill?: string;
  isSelected?: boolean;
}

/** A filter or a choice. `Badge` is the label that cannot be pressed. */
export function Chip({
  label,
  onPress,
  icon,
  iconTint,
  iconFill,
  isSelected,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isSelected}
      hasPressFeedback={isSelected !== undefined}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {icon &&
        (iconFill ? (
          <View style={[styles.iconFrame, { backgroundColor: iconFill }]}>
            <Icon name={icon} size={14} tint={BLOCK_COLORS.text} />
          </View>
        ) : (
          <Icon name={icon} size={16} color={color} tint={iconTint} />
        ))}
      <AppText isDense variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.outline, backgroundColor: colors.selectedFill },
  iconFrame: { padding: 4, marginStart: -4, borderRadius: 7 },
  label: { flexShrink: 1, fontSize: 13 },
}));
