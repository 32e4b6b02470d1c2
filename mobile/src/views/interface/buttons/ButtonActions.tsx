import { removePrefab } from '@glowsmith/engine/project/prefabs/prefabEdits';
import { renameSavedButton } from '@glowsmith/engine/ui/edits/savedButtons';
import type { WidgetRecord } from '@glowsmith/engine/ui/edits/widgetEdits';
import isDeepEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { useState, useSyncExternalStore } from 'react';

import { IconButton } from '~/atoms/IconButton';
import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useToast } from '~/contexts/ToastContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { interfaceMessages } from '~/locales/interface';

/** Undo and redo use the project's history, but reach only the changes made since the button was opened. */
export function ButtonActions({ button }: { button: WidgetRecord }): ReactElement {
  const translate = useTranslator(interfaceMessages);
  const translateCommon = useTranslator(commonMessages);
  const { history } = useProjectSession();
  const { promptText, showActionMenu } = useDialogs();
  const { showToast } = useToast();
  const applyEdit = useApplyEdit();
  const [openedButton] = useState(button);
  const [undoCount, setUndoCount] = useState(0);
  const canRedo = useSyncExternalStore(history.subscribe, () => history.canRedo);
  const prefabId = button.containerId;

  function undo(): void {
    history.undo();
    setUndoCount(undoCount + 1);
  }
  function redo(): void {
    history.redo();
    setUndoCount(undoCount - 1);
  }
  function promptName(): void {
    promptText({
      title: translateCommon('rename'),
      label: translateCommon('name'),
      initialValue: button.name,
      onSubmit: (name) =>
        history.applyEdit((transaction) => renameSavedButton(transaction, prefabId, name)),
    });
  }
  function removeButton(): void {
    applyEdit((transaction) => removePrefab(transaction, prefabId));
    showToast({
      message: translate('buttonDeleted'),
      action: { label: translateCommon('undo'), onPress: () => history.undo() },
    });
  }
  function showMenu(): void {
    showActionMenu({
      title: button.name,
      actions: [
        { label: translateCommon('rename'), icon: 'pencil', onPress: promptName },
        {
          label: translateCommon('delete'),
          icon: 'trash',
          isDestructive: true,
          onPress: removeButton,
        },
      ],
    });
  }
  return (
    <>
      <IconButton
        icon="undo-2"
        accessibilityLabel={translateCommon('undo')}
        isDisabled={isDeepEqual(button, openedButton)}
        onPress={undo}
      />
      <IconButton
        icon="redo-2"
        accessibilityLabel={translateCommon('redo')}
        isDisabled={!canRedo || undoCount === 0}
        onPress={redo}
      />
      <IconButton
        icon="ellipsis-vertical"
        accessibilityLabel={translateCommon('moreActions')}
        onPress={showMenu}
      />
    </>
  );
}
