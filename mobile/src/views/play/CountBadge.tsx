import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import type { ColorName } from '~/theme/theme';
import { createThemedStyles, useTheme } from '~/theme/ThemeContext';

const MAX_SHOWN_COUNT = 99;

/** Sits on the top end corner of its parent. */
export function CountBadge({ count, color }: { count: number; color: ColorName }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors[color] }]}>
      <AppText
        variant="captionStrong"
        color="onAccent"
        align="center"
        maxFontSizeMultiplier={1}
        style={styles.count}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  badge: {
    position: 'absolute',
    top: -1,
    end: -1,
    minWidth: 17,
    paddingHorizontal: 4,
    borderRadius: 9,
    pointerEvents: 'none',
  },
  count: { fontSize: 11, lineHeight: 17 },
}));
