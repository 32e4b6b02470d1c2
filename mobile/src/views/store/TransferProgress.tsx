import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { ProgressBar } from '~/atoms/ProgressBar';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';

export function TransferProgress({
  label,
  progress,
  onCancel,
}: {
  label: string;
  progress: number;
  onCancel(): void;
}): ReactElement {
  const translateCommon = useTranslator(commonMessages);
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <AppText variant="label">{label}</AppText>
        <ProgressBar accessibilityLabel={label} progress={progress} />
      </View>
      <Button label={translateCommon('cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: 16 },
  status: { flex: 1, gap: 6 },
});
