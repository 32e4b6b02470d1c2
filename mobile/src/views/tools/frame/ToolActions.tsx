import type { ReactElement } from 'react';
import { useState } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '~/atoms/IconButton';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';

import type { WorkspaceProps } from './ToolScreen';
import { useSaveAsset } from './useSaveAsset';
import { useToolCommand } from './useToolCommand';

/** The header's undo, redo and save buttons. */
export function ToolActions<Document>(props: WorkspaceProps<Document>): ReactElement {
  const { history, state } = props.session;
  const translate = useTranslator(commonMessages);
  const runCommand = useToolCommand();
  const saveAsset = useSaveAsset(props);
  const [isSaving, setIsSaving] = useState(false);
  const canUndo = useStore(history.state, ({ undoEntries }) => undoEntries.length > 0);
  const canRedo = useStore(history.state, ({ redoEntries }) => redoEntries.length > 0);
  const canSave = useStore(state, ({ assetId, hasChanges }) => assetId === null || hasChanges);

  async function handleSave(): Promise<void> {
    setIsSaving(true);
    await runCommand(saveAsset);
    setIsSaving(false);
  }

  return (
    <>
      <IconButton
        icon="undo-2"
        accessibilityLabel={translate('undo')}
        isDisabled={!canUndo}
        onPress={history.undo}
      />
      <IconButton
        icon="redo-2"
        accessibilityLabel={translate('redo')}
        isDisabled={!canRedo}
        onPress={history.redo}
      />
      <IconButton
        icon="save"
        variant="filled"
        accessibilityLabel={translate('save')}
        isDisabled={isSaving || !canSave}
        onPress={handleSave}
      />
    </>
  );
}
