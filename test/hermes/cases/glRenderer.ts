import { ModelStage, DEFAULT_ORBIT_VIEW } from '@glowsmith/engine/assets/models/ModelStage';
import { createTriangleGlb } from '@glowsmith/engine/assets/testing/sampleFiles';
import { createRgbaTexture, loadModel } from '@glowsmith/engine/render/3d/loadModel';

import { createGlRenderer } from '../../../mobile/src/graphics/gl/createGlRenderer';
import { createNullContext } from '../createNullContext';

/** Renders a textured model as the editor does, so that a built-in which three.js needs and Hermes lacks fails here. */
export async function run() {
  const model = await loadModel(
    createTriangleGlb({
      materials: [{ pbrMetallicRoughness: { baseColorTexture: { index: 0 } } }],
      textures: [{ source: 0 }],
      images: [{ bufferView: 0, mimeType: 'image/png' }],
    }),
    async () => createRgbaTexture({ width: 1, height: 1, rgba: new Uint8Array(4) }),
  );
  const stage = new ModelStage(model, { min: { x: 0, y: 0, z: 0 }, max: { x: 1, y: 2, z: 0 } });
  const renderer = createGlRenderer(createNullContext());
  renderer.render(stage.scene, stage.prepareFrame(DEFAULT_ORBIT_VIEW, 1));
  const { triangles } = renderer.info.render;
  stage.dispose();
  renderer.dispose();
  return { triangles };
}
