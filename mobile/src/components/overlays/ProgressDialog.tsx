import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { AppText } from '~/atoms/AppText';
import { ProgressBar } from '~/atoms/ProgressBar';
import { Dialog } from '~/components/overlays/Dialog';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { useTheme } from '~/theme/ThemeContext';

export interface TaskProgress {
  message: string;
  /** From 0 to 1, or null while it is unknown. */
  fraction: number | null;
}

interface ProgressDialogProps {
  title: string;
  progress: StoreApi<TaskProgress>;
  /** Absent for a task that must run to its end. */
  onCancel?(): void;
}

export function ProgressDialog({ title, progress, onCancel }: ProgressDialogProps): ReactElement {
  const translate = useTranslator(commonMessages);
  const { colors } = useTheme();
  const { message, fraction } = useStore(progress);
  return (
    // A stray tap outside must not cancel long work.
    <Dialog
      title={title}
      buttons={onCancel ? [{ label: translate('cancel'), onPress: onCancel }] : []}
      onClose={() => undefined}
    >
      <View style={styles.status}>
        <ActivityIndicator color={colors.accent} />
        <AppText color="mutedText" aria-live="polite" style={styles.message}>
          {message}
        </AppText>
        {fraction !== null && <AppText variant="mono">{Math.round(fraction * 100)}%</AppText>}
      </View>
      <ProgressBar accessibilityLabel={title} progress={fraction ?? 0} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  message: { flex: 1 },
});
