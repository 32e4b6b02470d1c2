import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsLandscape } from '~/hooks/useIsLandscape';
import { createThemedStyles } from '~/theme/ThemeContext';

const SIDE_PANEL_WIDTH = 300;

interface LogicLayoutProps {
  segments: ReactNode;
  /** Leaves no padding around `segments`. */
  hasFlushSegments?: boolean;
  tools?: ReactNode;
  children: ReactNode;
}

/** Puts the segments above the content and the tools below it, or both beside it in landscape. The content stays mounted. */
export function LogicLayout({
  segments,
  hasFlushSegments,
  tools,
  children,
}: LogicLayoutProps): ReactElement {
  const styles = useStyles();
  const isLandscape = useIsLandscape();
  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      {!isLandscape && <View style={!hasFlushSegments && styles.segments}>{segments}</View>}
      <View style={styles.fill}>{children}</View>
      {isLandscape ? (
        <View style={styles.sidePanel}>
          <View style={!hasFlushSegments && styles.sideSegments}>{segments}</View>
          <ScrollView keyboardShouldPersistTaps="handled">{tools}</ScrollView>
        </View>
      ) : (
        !!tools && <View style={styles.bottomPanel}>{tools}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  segments: { paddingHorizontal: 12, paddingTop: 8, paddingBottom: 4 },
  sideSegments: { padding: 8, paddingBottom: 0 },
  sidePanel: {
    width: SIDE_PANEL_WIDTH,
    maxWidth: '45%',
    borderStartWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  bottomPanel: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.sheet },
}));
