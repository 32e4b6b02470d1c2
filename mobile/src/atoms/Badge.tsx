import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '~/theme/theme';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { AppText } from './AppText';

export function Badge({ label, color }: { label: string; color?: ColorName }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText isDense variant="captionStrong" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADII.small,
    backgroundColor: colors.raised,
  },
}));
