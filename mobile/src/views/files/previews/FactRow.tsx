import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';

/** A row of labelled figures, such as a model's triangle and texture counts. */
export function FactRow({
  facts,
}: {
  facts: readonly { label: string; value: string }[];
}): ReactElement {
  return (
    <Card style={styles.row}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <AppText variant="label" align="center">
            {value}
          </AppText>
          <AppText variant="caption" color="mutedText" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  fact: { flexGrow: 1 },
});
