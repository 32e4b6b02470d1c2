import { ModelStage, DEFAULT_ORBIT_VIEW } from '@glowsmith/engine/assets/models/ModelStage';
import { createTriangleGlb } from '@glowsmith/engine/assets/testing/sampleFiles';
import { createRgbaTexture, loadModel } from '@glowsmith/engine/render/3d/loadModel';

import { createGlRenderer } from '../../../mobile/src/graphics/gl/createGlRenderer';

const PARAMETERS = { VERSION: 'WebGL 2.0', SCISSOR_BOX: [0, 0, 8, 8], VIEWPORT: [0, 0, 8, 8] };

/** A context in which every call succeeds and draws nothing. A constant's value is its name. */
function createNullContext() {
  const members = {
    drawingBufferWidth: 8,
    drawingBufferHeight: 8,
    getParameter: (name) => PARAMETERS[name] ?? 16,
    getExtension: () => null,
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getProgramParameter: (_program, name) => (name === 'LINK_STATUS' ? true : 0),
    getProgramInfoLog: () => '',
    getShaderInfoLog: () => '',
  };
  return new Proxy(members, {
    get: (target, name: string) => target[name] ?? (/^[A-Z]/.test(name) ? name : () => ({})),
  });
}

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
