import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const MIN_COLUMN_WIDTH = 340;

/** Two groups that sit side by side where both fit, and otherwise one below the other. */
export function Columns({ start, end }: { start: ReactNode; end: ReactNode }): ReactElement {
  return (
    <View style={styles.columns}>
      <View style={styles.column}>{start}</View>
      <View style={styles.column}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, rowGap: 16 },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH, gap: 16 },
});
