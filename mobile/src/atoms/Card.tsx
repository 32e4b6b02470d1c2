import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { View } from 'react-native';

import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

/** `isFlush` removes the padding, for list rows and images that reach the edges. */
export function Card({
  isFlush = false,
  style,
  ...props
}: ViewProps & { isFlush?: boolean }): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, !isFlush && styles.paddedCard, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  paddedCard: { padding: 12, gap: 12 },
}));
