import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

export function ColorSwatch({ color, size = 28 }: { color: string; size?: number }): ReactElement {
  return (
    <View style={[useStyles().swatch, { width: size, height: size, backgroundColor: color }]} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  swatch: { borderRadius: RADII.small, borderWidth: 1, borderColor: colors.border },
}));
