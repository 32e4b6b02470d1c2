import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '~/theme/ThemeContext';

export function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    opacity: 0.45,
    backgroundColor: colors.mutedText,
  },
}));
