import { useDialogs } from '~/contexts/DialogContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { editorShellMessages } from '~/locales/editorShell';

/** Returns a function that asks whether to discard what the user typed. */
export function useDiscardQuestion(): () => Promise<boolean> {
  const translate = useTranslator(editorShellMessages);
  const translateCommon = useTranslator(commonMessages);
  const { confirm } = useDialogs();
  return () =>
    confirm({
      title: translate('discardTitle'),
      confirmLabel: translateCommon('discard'),
      cancelLabel: translate('keepEditing'),
      isDestructive: true,
    });
}
