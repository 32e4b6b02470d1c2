import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { View } from 'react-native';

import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

export function PreviewFrame({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().frame, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
