import type { SceneIndex } from '@glowsmith/engine/editor/scene/SceneIndex';
import type { Projection } from '@glowsmith/engine/editor/viewport/Projection';
import type { ProjectSession } from '@glowsmith/engine/project/storage/ProjectSession';
import { yieldToEventLoop } from '@glowsmith/engine/tasks/steps';
import type { SkImage } from '@shopify/react-native-skia';

import type { OffscreenServices } from '~/graphics/gl/renderOffscreen';
import { loadProjectTextures } from '~/graphics/skia/loadProjectTextures';
import { recordPicture, renderImage, withDisposal } from '~/graphics/skia/skiaImages';
import type { TextureCache } from '~/graphics/skia/TextureCache';

import { ScenePainter2d } from '../canvas/ScenePainter2d';

export interface SceneImageRequest {
  services: OffscreenServices;
  session: ProjectSession;
  index: SceneIndex;
  /** Its size is the image's, in pixels. */
  projection: Projection;
  hasBackground: boolean;
}

async function renderSceneImage2d(
  { index, projection, hasBackground }: SceneImageRequest,
  textures: TextureCache,
): Promise<SkImage> {
  const painter = new ScenePainter2d(index, textures);
  /** Returns true if a further pass would add to the picture. */
  function recordPass(): boolean {
    let isUnfinished = false;
    recordPicture((canvas) => {
      isUnfinished = painter.paintElements(canvas, projection, 1);
    }).dispose();
    return isUnfinished;
  }
  // The first pass finds out which images are needed.
  recordPass();
  await textures.waitForImages();
  painter.updateIncompleteEntries();
  while (recordPass()) await yieldToEventLoop();
  return withDisposal(painter, () =>
    renderImage(projection.size, (canvas) => {
      if (hasBackground) painter.paintBackground(canvas, projection);
      painter.paintElements(canvas, projection, 1);
    }),
  );
}

/** Renders a scene offscreen once its assets have loaded. The caller owns the image. */
export async function renderSceneImage(request: SceneImageRequest): Promise<SkImage> {
  const textures = await loadProjectTextures(request.session);
  if (request.index.reader.getProject().dimension === '2d')
    return renderSceneImage2d(request, textures);
  const { renderSceneImage3d } = await import('./renderSceneImage3d');
  return renderSceneImage3d(request, textures.textRasterizer);
}
