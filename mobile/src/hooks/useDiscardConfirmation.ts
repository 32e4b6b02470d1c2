import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDialogs } from '~/contexts/DialogContext';
import { commonMessages } from '~/locales/common';
import { editorShellMessages } from '~/locales/editorShell';

import { useTranslator } from './useTranslator';

/** While `hasDraft`, leaving the screen asks whether to discard what the user typed. */
export function useDiscardConfirmation(hasDraft: boolean): void {
  const translate = useTranslator(editorShellMessages);
  const translateCommon = useTranslator(commonMessages);
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  usePreventRemove(hasDraft, async ({ data }) => {
    const isConfirmed = await confirm({
      title: translate('discardTitle'),
      confirmLabel: translateCommon('discard'),
      cancelLabel: translate('keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
