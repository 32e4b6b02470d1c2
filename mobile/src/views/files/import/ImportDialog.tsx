import type {
  ImportProgress,
  MissingFileRequest,
} from '@glowsmith/engine/assets/import/importContract';
import type { ReactElement } from 'react';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { StoreApi } from 'zustand';
import { useStore } from 'zustand';

import { AppText } from '~/atoms/AppText';
import { ProgressBar } from '~/atoms/ProgressBar';
import { Dialog } from '~/components/overlays/Dialog';
import { useTranslator } from '~/hooks/useTranslator';
import { assetImportMessages } from '~/locales/assetImport';
import { commonMessages } from '~/locales/common';
import { useTheme } from '~/theme/ThemeContext';

/** An import that ends sooner shows no dialog. */
const REVEAL_DELAY_MILLISECONDS = 250;

export interface ImportStatus {
  progress: ImportProgress;
  /** Set while the import waits for the user to choose a missing file or skip it. */
  question: (MissingFileRequest & { answer(shouldPickFile: boolean): void }) | null;
}

export function ImportDialog({
  status,
  onCancel,
}: {
  status: StoreApi<ImportStatus>;
  onCancel(): void;
}): ReactElement | null {
  const translate = useTranslator(assetImportMessages);
  const translateCommon = useTranslator(commonMessages);
  const { colors } = useTheme();
  const { progress, question } = useStore(status);
  const [isRevealed, setIsRevealed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsRevealed(true), REVEAL_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);

  if (question) {
    const { answer, ...names } = question;
    return (
      <Dialog
        title={translate('missingTitle')}
        message={translate('missingMessage', names)}
        onClose={() => answer(false)}
        buttons={[
          { label: translate('skip'), onPress: () => answer(false) },
          { label: translate('chooseFile'), variant: 'filled', onPress: () => answer(true) },
        ]}
      />
    );
  }
  if (!isRevealed) return null;

  const { fileName, completedCount, totalCount } = progress;
  const progressText = translate('progress', { number: completedCount + 1, total: totalCount });
  return (
    <Dialog
      title={translate('importing')}
      buttons={[{ label: translateCommon('cancel'), onPress: onCancel }]}
      onClose={onCancel}
    >
      <View style={styles.file}>
        <ActivityIndicator color={colors.accent} />
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={1}>
            {fileName}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {progressText}
          </AppText>
        </View>
      </View>
      <ProgressBar accessibilityLabel={progressText} progress={completedCount / totalCount} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
