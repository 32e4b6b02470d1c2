import { createSceneProjection } from '@glowsmith/engine/editor/viewport/thumbnailProjections';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { withDisposal } from '~/graphics/skia/skiaImages';
import { PROJECT_LIST_QUERY_KEY } from '~/hooks/useProjectList';

import type { SceneWorkspace } from '../SceneWorkspace';
import { useSceneWorkspace } from '../SceneWorkspace';
import { renderSceneImage } from './renderSceneImage';

const IMAGE_SIZE = { width: 720, height: 405 };

const savedRevisions = new WeakMap<SceneWorkspace, number>();

/**
 * Saves a render of the open scene as the project's thumbnail when the user leaves the Scene tab,
 * the project or the app. Rendering while they edit would interrupt them.
 */
export function useProjectThumbnail(): void {
  const services = useServices();
  const session = useProjectSession();
  const workspace = useSceneWorkspace();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { showError } = useToast();

  useEffect(() => {
    async function saveThumbnail(): Promise<void> {
      const { index, store, containerId } = workspace.editor;
      const hasContent =
        store.findRecord('scene', containerId) && store.listChildIds(containerId).length > 0;
      if (!hasContent || savedRevisions.get(workspace) === store.revision) return;
      savedRevisions.set(workspace, store.revision);
      const image = await renderSceneImage({
        services,
        session,
        index,
        projection: createSceneProjection(index, IMAGE_SIZE),
        hasBackground: true,
      });
      await session.saveThumbnail(withDisposal(image, () => image.encodeToBytes()));
      await queryClient.invalidateQueries({ queryKey: PROJECT_LIST_QUERY_KEY });
    }
    const handleLeave = (): void => void saveThumbnail().catch(showError);
    const unsubscribers = [
      navigation.addListener('beforeRemove', handleLeave),
      services.lifecycle.subscribe((isActive) => isActive || handleLeave()),
    ];
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
      handleLeave();
    };
  }, [navigation, queryClient, services, session, showError, workspace]);
}
