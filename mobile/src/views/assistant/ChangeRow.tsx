import type { ChangeLine } from '@glowsmith/engine/assistant/ChangeDescriber';
import type { DiffLine } from '@glowsmith/engine/git/diff/createFileDiff';
import { listDiffLines } from '@glowsmith/engine/git/diff/createFileDiff';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Icon } from '~/atoms/Icon';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useDialogs } from '~/contexts/DialogContext';
import { useTranslator } from '~/hooks/useTranslator';
import { assistantMessages } from '~/locales/assistant';
import { DiffLines } from '~/views/git/DiffLines';

const KIND_ICONS = {
  added: { name: 'circle-plus', color: 'success' },
  removed: { name: 'circle-minus', color: 'error' },
  changed: { name: 'circle-dot', color: 'warning' },
} as const;

/** A rewrite that is too large to compare is shown as its whole new text. */
function listFileLines({ before, after }: NonNullable<ChangeLine['file']>): DiffLine[] {
  return (
    listDiffLines(before, after) ??
    after.split('\n').map((text, index) => ({ kind: 'added', text, lineNumber: index + 1 }))
  );
}

export function ChangeRow({
  line: { kind, text, details, file },
}: {
  line: ChangeLine;
}): ReactElement {
  const translate = useTranslator(assistantMessages);
  const { showDialog } = useDialogs();
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon {...KIND_ICONS[kind]} size={16} />
      </View>
      <View style={styles.texts}>
        <AppText variant="label">{text}</AppText>
        {details.length > 0 && (
          <AppText variant="caption" color="mutedText">
            {details.join('\n')}
          </AppText>
        )}
        {file && (
          <Button
            icon="file-diff"
            label={translate('viewDiff')}
            style={styles.diffButton}
            onPress={() =>
              showDialog<void>((close) => (
                <ModalSheet title={text} layout="fill" onClose={close}>
                  <DiffLines lines={listFileLines(file)} />
                </ModalSheet>
              ))
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  icon: { paddingTop: 2 },
  texts: { flex: 1 },
  diffButton: { marginTop: 6 },
});
