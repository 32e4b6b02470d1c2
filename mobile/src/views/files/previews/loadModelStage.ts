import type { ModelBounds } from '@glowsmith/engine/assets/models/modelConversion';
import { ModelStage } from '@glowsmith/engine/assets/models/ModelStage';
import { loadModel } from '@glowsmith/engine/render/3d/loadModel';

import { decodeTexture } from '~/graphics/gl/decodeTexture';

/** `bytes` is a plain GLB file. The caller disposes the stage. */
export async function loadModelStage(bytes: Uint8Array, bounds: ModelBounds): Promise<ModelStage> {
  return new ModelStage(await loadModel(bytes, decodeTexture), bounds);
}
