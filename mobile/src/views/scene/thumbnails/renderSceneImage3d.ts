import { listShownAssets } from '@glowsmith/engine/editor/scene/thumbnailSubjects';
import { yieldToEventLoop } from '@glowsmith/engine/tasks/steps';
import type { SkImage } from '@shopify/react-native-skia';

import { getProjectAssets3d } from '~/graphics/gl/getProjectAssets3d';
import { getOffscreenRenderer, renderOffscreen } from '~/graphics/gl/renderOffscreen';
import type { TextRasterizer } from '~/graphics/skia/TextRasterizer';

import { ScenePainter3d } from '../canvas/ScenePainter3d';
import type { SceneImageRequest } from './renderSceneImage';

/** three.js deletes a shader with its last material. Disposing late lets the next thumbnails reuse it. */
const recentPainters: ScenePainter3d[] = [];
const RECENT_PAINTER_COUNT = 3;

export async function renderSceneImage3d(
  { services, session, index, projection, hasBackground }: SceneImageRequest,
  textRasterizer: TextRasterizer,
): Promise<SkImage> {
  const { cache } = getProjectAssets3d(session, textRasterizer);
  const assets = listShownAssets(
    index.reader,
    index.listEntries(index.listAllIds()).map(({ element }) => element),
  );
  await Promise.all(
    assets.map(
      (asset) => (asset.type === 'glb' || asset.type === 'image') && cache.loadAsset(asset),
    ),
  );
  const renderer = await getOffscreenRenderer(services);
  const painter = new ScenePainter3d(index, cache);
  let frame = painter.prepareFrame(projection);
  while (frame.status !== 'complete') {
    await yieldToEventLoop();
    frame = painter.prepareFrame(projection);
  }
  if (!hasBackground) {
    painter.scene.background = null;
    // Shadows add little to a picture of one element, and their map is most of its cost.
    for (const light of painter.scene.getObjectsByProperty('isLight', true))
      light.castShadow = false;
  }
  const image = renderOffscreen(renderer, painter.scene, frame.camera, projection.size);
  recentPainters.push(painter);
  if (recentPainters.length > RECENT_PAINTER_COUNT) recentPainters.shift()?.dispose();
  return image;
}
