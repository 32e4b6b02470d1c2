import type { ModelBounds } from '@glowsmith/engine/assets/models/modelConversion';
import { DEFAULT_ORBIT_VIEW } from '@glowsmith/engine/assets/models/ModelStage';

import type { OffscreenServices } from '~/graphics/gl/renderOffscreen';
import { getOffscreenRenderer, renderOffscreen } from '~/graphics/gl/renderOffscreen';
import { withDisposal } from '~/graphics/skia/skiaImages';

import { loadModelStage } from '../previews/loadModelStage';

const THUMBNAIL_SIZE = 256;

/** Returns a square PNG picture of a plain GLB file, on a transparent background. */
export async function renderModelThumbnail(
  services: OffscreenServices,
  bytes: Uint8Array,
  bounds: ModelBounds,
  size = THUMBNAIL_SIZE,
): Promise<Uint8Array> {
  const renderer = await getOffscreenRenderer(services);
  return withDisposal(await loadModelStage(bytes, bounds), (stage) => {
    const picture = renderOffscreen(
      renderer,
      stage.scene,
      stage.prepareFrame(DEFAULT_ORBIT_VIEW, 1),
      { width: size, height: size },
    );
    return withDisposal(picture, () => picture.encodeToBytes());
  });
}
