import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useOptionalProjectSession, useProjectSetter } from '~/contexts/ProjectContext';
import { useProjectLibrary } from '~/contexts/ProjectLibraryContext';
import type { NavigationTarget } from '~/state/editorState';
import { loadProject } from '~/state/openProject';

/** Returns a function that opens a project in the editor. It rejects if the project cannot be read. */
export function useOpenProject(): (localId: string, target?: NavigationTarget) => Promise<void> {
  const library = useProjectLibrary();
  const currentSession = useOptionalProjectSession();
  const setProject = useProjectSetter();
  const navigation = useNavigation();
  return useCallback(
    async (localId, target) => {
      await currentSession?.close();
      const project = await loadProject(library, localId);
      if (target) project.editorStore.getState().navigateTo(target);
      setProject(project);
      const [homeRoute] = navigation.getState()?.routes ?? [];
      navigation.reset({
        index: 1,
        routes: [{ name: 'Home', key: homeRoute?.key }, { name: 'Editor' }],
      });
    },
    [currentSession, library, navigation, setProject],
  );
}
