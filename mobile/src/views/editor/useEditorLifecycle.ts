import { useEffect, useEffectEvent } from 'react';

import { useEditorState } from '~/contexts/EditorStateContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { useErrorText } from '~/hooks/useErrorText';
import { writePreference } from '~/services/storedPreferences';
import { EDITOR_LOCATION_PREFERENCE } from '~/state/openProject';

/** Shows what was repaired on opening, and prepares for the system ending the app. */
export function useEditorLifecycle(): void {
  const session = useProjectSession();
  const { lifecycle, preferences } = useServices();
  const { showToast, showError } = useToast();
  const getErrorText = useErrorText();
  const tab = useEditorState((state) => state.tab);
  const sceneId = useEditorState((state) => state.sceneId);

  const showNotices = useEffectEvent(() => {
    if (session.notices.length > 0)
      showToast({ tone: 'warning', message: session.notices.map(getErrorText).join(' ') });
  });
  useEffect(() => showNotices(), []);

  useEffect(
    () =>
      lifecycle.subscribe((isActive) => {
        if (!isActive) session.saveImmediately().catch(showError);
      }),
    [lifecycle, session, showError],
  );

  useEffect(() => {
    writePreference(preferences, EDITOR_LOCATION_PREFERENCE, {
      localId: session.localId,
      tab,
      sceneId,
    }).catch(showError);
  }, [preferences, sceneId, session, showError, tab]);
}
