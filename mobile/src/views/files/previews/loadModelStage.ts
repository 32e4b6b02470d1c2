import type { ModelBounds } from '@glowsmith/engine/assets/models/modelConversion';
import { ModelStage } from '@glowsmith/engine/assets/models/ModelStage';

import { decodeTexture } from '~/graphics/gl/decodeTexture';

/** `bytes` is a plain GLB file. The caller disposes the stage. */
export function loadModelStage(bytes: Uint8Array, bounds: ModelBounds): Promise<ModelStage> {
  return ModelStage.load(bytes, bounds, decodeTexture);
}
