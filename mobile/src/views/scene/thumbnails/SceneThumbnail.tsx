import { loadSceneIndex } from '@glowsmith/engine/editor/scene/loadSceneIndex';
import { createSceneProjection } from '@glowsmith/engine/editor/viewport/thumbnailProjections';
import type { SceneRecord } from '@glowsmith/engine/project/records/scene';
import { getBackgroundColors } from '@glowsmith/engine/render/background';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { loadTextRasterizer } from '~/graphics/skia/loadTextRasterizer';
import { convertToDataUri } from '~/graphics/skia/skiaImages';

import { enqueueRender } from './enqueueRender';
import { renderSceneImage } from './renderSceneImage';

const IMAGE_SIZE = { width: 192, height: 120 };

/** Renders each time that it mounts. Meanwhile it shows the previous render, or the scene's sky colour. */
export function SceneThumbnail({ scene }: { scene: SceneRecord }): ReactElement {
  const services = useServices();
  const session = useProjectSession();
  async function renderScene(): Promise<string> {
    // A duplicated scene is listed before all of its elements have been copied.
    await session.history.waitForPendingEdit();
    const { measureLine } = await loadTextRasterizer();
    const index = await loadSceneIndex(session.store, scene.id, measureLine);
    const projection = createSceneProjection(index, IMAGE_SIZE);
    return convertToDataUri(
      await renderSceneImage({ services, session, index, projection, hasBackground: true }),
    );
  }
  const { data: uri } = useQuery({
    queryKey: ['sceneThumbnail', session.localId, scene.id],
    queryFn: ({ signal }) => enqueueRender(signal, renderScene),
    staleTime: 0,
    networkMode: 'always',
    retry: false,
  });
  return (
    <Image
      source={uri}
      cachePolicy="memory"
      style={[styles.image, { backgroundColor: getBackgroundColors(scene)[0] }]}
    />
  );
}

const styles = StyleSheet.create({ image: { width: 64, height: 40, borderRadius: 8 } });
