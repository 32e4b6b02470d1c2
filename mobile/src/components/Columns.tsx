import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactWidth } from '~/hooks/useWindowClass';

const MIN_COLUMN_WIDTH = 340;

interface ColumnsProps {
  start: ReactNode;
  end: ReactNode;
  /** Comes last on a phone in portrait, and otherwise below `start`. It remounts when it moves. */
  secondary?: ReactNode;
}

/** Two groups that sit side by side where both fit, and otherwise one below the other. */
export function Columns({ start, end, secondary }: ColumnsProps): ReactElement {
  const isCompact = useIsCompactWidth();
  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        {start}
        {!isCompact && secondary}
      </View>
      <View style={styles.column}>
        {end}
        {isCompact && secondary}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, rowGap: 16 },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH, gap: 16 },
});
