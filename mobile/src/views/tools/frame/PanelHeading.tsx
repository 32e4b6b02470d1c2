import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';

/** Titles the rows below it. `children` are shown at its end. */
export function PanelHeading({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="captionStrong" color="mutedText" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: -4 },
  title: { flex: 1 },
});
