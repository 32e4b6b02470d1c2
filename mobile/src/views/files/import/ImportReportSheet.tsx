import type { ImportReport } from '@glowsmith/engine/assets/import/importContract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Card } from '~/atoms/Card';
import { Icon } from '~/atoms/Icon';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { assetImportMessages } from '~/locales/assetImport';
import { commonMessages } from '~/locales/common';

/** Lists the files that failed or were changed. Files with the same remark share a row. */
export function ImportReportSheet({
  report: { importedFiles, failedFiles },
  onClose,
}: {
  report: ImportReport;
  onClose(): void;
}): ReactElement {
  const translate = useTranslator(assetImportMessages);
  const translateCommon = useTranslator(commonMessages);
  const getErrorText = useErrorText();
  const remarks = [
    ...failedFiles.map(({ fileName, error }) => ({
      fileName,
      isError: true,
      text: getErrorText(error),
    })),
    ...importedFiles.flatMap(({ fileName, notices }) =>
      notices.map(({ code, ...parameters }) => ({
        fileName,
        isError: false,
        text: translate(code, parameters),
      })),
    ),
  ];
  const rowByText = new Map<string, { isError: boolean; fileNames: string[] }>();
  for (const { fileName, isError, text } of remarks)
    rowByText.set(text, {
      isError,
      fileNames: [...(rowByText.get(text)?.fileNames ?? []), fileName],
    });

  const hasImports = importedFiles.length > 0;
  return (
    <ModalSheet
      title={
        hasImports
          ? translate('importedCount', { count: importedFiles.length })
          : translate('nothingImported')
      }
      subtitle={
        hasImports && failedFiles.length > 0
          ? translate('failedCount', { count: failedFiles.length })
          : undefined
      }
      footer={<Button variant="filled" label={translateCommon('done')} onPress={onClose} />}
      onClose={onClose}
    >
      {[...rowByText].map(([text, { isError, fileNames }]) => (
        <Card key={text} style={styles.row}>
          <Icon name={isError ? 'circle-x' : 'info'} color={isError ? 'error' : 'accent'} />
          <View style={styles.texts}>
            <AppText variant="label" numberOfLines={4}>
              {fileNames.join(', ')}
            </AppText>
            <AppText variant="caption" color={isError ? 'error' : 'mutedText'}>
              {text}
            </AppText>
          </View>
        </Card>
      ))}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, texts: { flex: 1, gap: 2 } });
