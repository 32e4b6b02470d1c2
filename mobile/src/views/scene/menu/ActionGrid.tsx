import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import type { IconName } from '~/atoms/Icon';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { useIsLandscape } from '~/hooks/useIsLandscape';
import { useIsTablet } from '~/hooks/useWindowClass';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

export interface GridAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

/** Many actions in reach of a thumb, where a list would need scrolling. */
export function ActionGrid({
  actions,
  onChoose,
}: {
  actions: readonly GridAction[];
  onChoose(): void;
}): ReactElement {
  const styles = useStyles();
  const phoneWidth = useIsLandscape() ? '20%' : '33.33%';
  const width = useIsTablet() ? '25%' : phoneWidth;
  return (
    <View style={styles.grid}>
      {actions.map(({ label, icon, isDestructive, onPress }) => (
        <View key={label} style={[styles.cell, { width }]}>
          <Touchable
            accessibilityLabel={label}
            style={[styles.action, isDestructive && styles.destructiveAction]}
            onPress={() => {
              onChoose();
              onPress();
            }}
          >
            <Icon name={icon} color={isDestructive ? 'error' : 'accent'} />
            <AppText
              isDense
              variant="caption"
              color={isDestructive ? 'error' : 'text'}
              align="center"
            >
              {label}
            </AppText>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { padding: 4 },
  action: {
    flexGrow: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 6,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  destructiveAction: { backgroundColor: colors.errorFill },
}));
