import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Chips that wrap onto as many lines as they need. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
