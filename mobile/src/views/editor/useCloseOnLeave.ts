import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useDialogs } from '~/contexts/DialogContext';
import { useCurrentProject, useProjectSetter } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { editorShellMessages } from '~/locales/editorShell';
import { EDITOR_LOCATION_PREFERENCE } from '~/state/openProject';

/** Saves the project before the editor closes. If the save fails, the user chooses whether to leave. */
export function useCloseOnLeave(): void {
  const project = useCurrentProject();
  const setProject = useProjectSetter();
  const navigation = useNavigation();
  const { preferences } = useServices();
  const { confirm } = useDialogs();
  const { showError } = useToast();
  const translate = useTranslator(editorShellMessages);
  const getErrorText = useErrorText();
  const closeState = useRef<'open' | 'closing' | 'closed'>('open');

  function confirmLeaving(error: unknown): Promise<boolean> {
    return confirm({
      title: translate('unsavedTitle'),
      message: getErrorText(error),
      confirmLabel: translate('leaveWithoutSaving'),
      cancelLabel: translate('keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(true, async ({ data }) => {
    if (closeState.current !== 'open') return;
    closeState.current = 'closing';
    const canLeave = await project.session.close().then(() => true, confirmLeaving);
    closeState.current = canLeave ? 'closed' : 'open';
    if (!canLeave) return;
    preferences.removeItem(EDITOR_LOCATION_PREFERENCE.key).catch(showError);
    navigation.dispatch(data.action);
  });

  // An unmount without a close is a rendering error, after which the project stays open.
  useEffect(
    () => () => {
      if (closeState.current === 'closed')
        setProject((current) => (current === project ? null : current));
    },
    [project, setProject],
  );
}
