import type { Edit, Transaction } from '@glowsmith/engine/project/ProjectReader';

import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { projectSettingsMessages } from '~/locales/projectSettings';

type NameEdit = (transaction: Transaction, name: string) => void;

interface NamedItemActions {
  promptName(title: string, edit: NameEdit, initialValue?: string): void;
  /** Offers Rename, and Delete unless `remove` is absent. */
  showItemMenu(name: string, edits: { rename: NameEdit; remove?: Edit }): void;
}

/** The dialogs that tags, input actions and collision groups share. */
export function useNamedItemActions(): NamedItemActions {
  const { history } = useProjectSession();
  const { promptText, showActionMenu, confirm } = useDialogs();
  const translate = useTranslator(projectSettingsMessages);
  const translateCommon = useTranslator(commonMessages);

  function promptName(title: string, edit: NameEdit, initialValue?: string): void {
    void promptText({
      title,
      label: translateCommon('name'),
      initialValue,
      onSubmit: (name) => history.applyEdit((transaction) => edit(transaction, name)),
    });
  }

  async function confirmRemoval(name: string, remove: Edit): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('deleteTitle', { name }),
      message: translate('deleteMessage'),
      confirmLabel: translateCommon('delete'),
      isDestructive: true,
    });
    if (isConfirmed) history.applyEdit(remove);
  }

  return {
    promptName,
    showItemMenu: (name, { rename, remove }) =>
      showActionMenu({
        title: name,
        actions: [
          {
            label: translateCommon('rename'),
            icon: 'pencil',
            onPress: () => promptName(translateCommon('rename'), rename, name),
          },
          {
            label: translateCommon('delete'),
            icon: 'trash',
            isDestructive: true,
            isDisabled: !remove,
            onPress: () => remove && confirmRemoval(name, remove),
          },
        ],
      }),
  };
}
