import type { Edit } from '@glowsmith/engine/project/ProjectReader';

import { useDialogs } from '~/contexts/DialogContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useTranslator } from '~/hooks/useTranslator';
import { inspectorMessages } from '~/locales/inspector';

export function useOverrideMenu(): (title: string, edits: { apply: Edit; revert: Edit }) => void {
  const translate = useTranslator(inspectorMessages);
  const { showActionMenu } = useDialogs();
  const applyEdit = useApplyEdit();
  return (title, { apply, revert }) =>
    showActionMenu({
      title,
      actions: [
        {
          label: translate('applyOverride'),
          icon: 'arrow-up-to-line',
          onPress: () => applyEdit(apply),
        },
        {
          label: translate('revertOverride'),
          icon: 'rotate-ccw',
          onPress: () => applyEdit(revert),
        },
      ],
    });
}
