import { listScripts } from '@glowsmith/engine/blocks/blockScripts';
import { convertBlocksToScripts } from '@glowsmith/engine/compiler/blocks/printer/convertBlocksToScripts';
import type { PrintedScript } from '@glowsmith/engine/compiler/blocks/printer/printBlocks';
import { printBlocks } from '@glowsmith/engine/compiler/blocks/printer/printBlocks';
import { hasErrorCode } from '@glowsmith/engine/errors/AppError';
import { findCodeLanguage } from '@glowsmith/engine/project/codeLanguage';
import type { ScriptLanguage } from '@glowsmith/engine/project/primitives';
import { SCRIPT_LANGUAGES } from '@glowsmith/engine/project/primitives';
import type { ProjectReader } from '@glowsmith/engine/project/ProjectReader';
import type { ReactElement, ReactNode } from 'react';
import { useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { IconButton } from '~/atoms/IconButton';
import { SegmentedControl } from '~/atoms/SegmentedControl';
import { EmptyState } from '~/components/EmptyState';
import { useDialogs } from '~/contexts/DialogContext';
import { useEditorStore } from '~/contexts/EditorStateContext';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { logicMessages } from '~/locales/logic';
import { projectOptionMessages } from '~/locales/projectOptions';
import { LogicLayout } from '~/views/logic/LogicLayout';
import { useLogicStore } from '~/views/logic/logicState';
import type { BlockOwner } from '~/views/logic/useBlockOwner';

import { SourceListing } from './SourceListing';
import { useSourceLanguage } from './useSourceLanguage';

/** Returns null if the blocks have errors. */
function printOwner(
  reader: ProjectReader,
  ownerId: string,
  language: ScriptLanguage,
): PrintedScript[] | null {
  try {
    return listScripts(reader, ownerId).length > 0 ? printBlocks(reader, ownerId, language) : [];
  } catch (error) {
    if (hasErrorCode(error, 'blocks.hasErrors')) return null;
    throw error;
  }
}

/** Shows an owner's blocks as code, and converts an element's into scripts. */
export function SourceView({
  owner,
  segments,
}: {
  owner: BlockOwner;
  segments: ReactNode;
}): ReactElement {
  const translate = useTranslator(logicMessages);
  const translateCommon = useTranslator(commonMessages);
  const translateOption = useTranslator(projectOptionMessages);
  const { clipboard } = useServices();
  const { confirm } = useDialogs();
  const { showToast, showError } = useToast();
  const applyEdit = useApplyEdit();
  const editorStore = useEditorStore();
  const logicStore = useLogicStore();
  const language = useSourceLanguage();
  const projectLanguage = useProjectSelector(findCodeLanguage) ?? language;
  const scripts = useProjectSelector(
    useCallback(
      (reader: ProjectReader) => printOwner(reader, owner.id, language),
      [owner.id, language],
    ),
  );

  if (!scripts?.length) {
    const action = {
      label: translate('blocks'),
      icon: 'puzzle',
      onPress: () => logicStore.setState({ segment: 'blocks' }),
    } as const;
    return (
      <LogicLayout segments={segments}>
        <ScrollView contentContainerStyle={styles.emptyContent}>
          {scripts ? (
            <EmptyState
              icon="code"
              title={translate('sourceEmptyTitle')}
              message={translate('sourceEmptyMessage')}
              action={action}
            />
          ) : (
            <EmptyState
              icon="code"
              tone="error"
              title={translate('sourceErrorTitle')}
              message={translate('sourceErrorMessage')}
              action={action}
            />
          )}
        </ScrollView>
      </LogicLayout>
    );
  }

  const copySource = () =>
    clipboard
      .writeText(scripts.map(({ source }) => source).join('\n'))
      .then(() => showToast({ message: translate('codeCopied') }), showError);

  async function convertBlocks(): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('convertTitle', { language: translateOption(language) }),
      message: translate('convertMessage', { name: owner.name }),
      confirmLabel: translate('confirmConvert'),
    });
    const records = isConfirmed
      ? applyEdit((transaction) => convertBlocksToScripts(transaction, owner.id, language))
      : undefined;
    if (!records) return;
    logicStore.setState({ segment: 'blocks' });
    editorStore.getState().navigateTo({ type: 'script', scriptId: records[0].id });
  }

  const isElement = owner.recordType === 'element';
  const tools = (
    <View style={styles.tools}>
      <View style={styles.row}>
        <SegmentedControl
          accessibilityLabel={translate('codeLanguage')}
          options={SCRIPT_LANGUAGES.map((value) => ({ value, label: translateOption(value) }))}
          value={language}
          onChange={(sourceLanguage) => logicStore.setState({ sourceLanguage })}
          style={styles.fill}
        />
        <IconButton icon="copy" accessibilityLabel={translateCommon('copy')} onPress={copySource} />
      </View>
      {isElement && projectLanguage === language && (
        <Button label={translate('convert')} icon="file-code" onPress={convertBlocks} />
      )}
      {isElement && projectLanguage !== language && (
        <AppText variant="caption" color="mutedText" align="center">
          {translate('otherLanguage', { language: translateOption(projectLanguage) })}
        </AppText>
      )}
    </View>
  );
  return (
    <LogicLayout segments={segments} tools={tools}>
      <SourceListing scripts={scripts} />
    </LogicLayout>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  tools: { gap: 8, padding: 8 },
  row: { flexDirection: 'row', gap: 4 },
  fill: { flex: 1 },
});
