import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import type { IconName } from '~/atoms/Icon';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { createThemedStyles } from '~/theme/ThemeContext';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`, for a thumbnail. */
  leading?: ReactNode;
  /** Sits outside the pressable area, so it may hold its own controls. */
  trailing?: ReactNode;
  /** A short current value, shown before the chevron. */
  valueText?: string;
  hasChevron?: boolean;
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
  onLongPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  valueText,
  hasChevron,
  isSelected,
  isDestructive,
  isDisabled,
  onPress,
  onLongPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={isDestructive ? 'error' : 'accent'} />)}
      <View style={styles.texts}>
        <AppText variant="label" color={isDestructive ? 'error' : 'text'} numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="mutedText" numberOfLines={7}>
            {subtitle}
          </AppText>
        )}
      </View>
      {!!valueText && (
        <AppText color="mutedText" align="end" numberOfLines={1} style={styles.value}>
          {valueText}
        </AppText>
      )}
      {isSelected && <Icon name="check" size={18} color="accent" />}
      {hasChevron && <Icon name="chevron-right" size={18} color="mutedText" />}
    </>
  );
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      {onPress ? (
        <Touchable
          accessibilityLabel={title}
          accessibilityHint={valueText ?? subtitle}
          aria-selected={isSelected}
          isDisabled={isDisabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  selectedRow: { backgroundColor: colors.selectedFill },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingEnd: 8 },
}));
