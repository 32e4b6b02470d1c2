import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

/** Returns the size of an icon that stands in for the picture of a thumbnail. */
export function getGlyphSize(thumbnailSize: number): number {
  return Math.min(40, Math.round(thumbnailSize * 0.55));
}

export function ThumbnailFrame({
  size,
  children,
}: {
  size: number;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        { width: size, height: size, borderRadius: Math.min(RADII.control, size / 4) },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
}));
