import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { View } from 'react-native';

import { createThemedStyles } from '~/theme/ThemeContext';

interface ToolGroupProps {
  isVertical?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Buttons that float above a canvas. */
export function ToolGroup({ isVertical, style, children }: ToolGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="toolbar" style={[styles.group, !isVertical && styles.row, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    padding: 2,
    borderRadius: 15,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
}));
