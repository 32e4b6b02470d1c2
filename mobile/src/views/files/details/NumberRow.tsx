import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import type { NumberFieldProps } from '~/components/numbers/NumberField';
import { NumberField } from '~/components/numbers/NumberField';

/** A number with its label beside it. */
export function NumberRow(props: NumberFieldProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText color="mutedText" style={styles.label}>
        {props.label}
      </AppText>
      <NumberField {...props} style={styles.field} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
  field: { width: 120 },
});
