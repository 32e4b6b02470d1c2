import { createTriangleGlb } from '@glowsmith/engine/assets/testing/sampleFiles';
import { createIdentityMatrix } from '@glowsmith/engine/math/matrix4';
import { estimateLineWidth } from '@glowsmith/engine/math/textMetrics';
import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';
import { DrawList } from '@glowsmith/engine/render/2d/DrawList';
import { SpriteDrawable } from '@glowsmith/engine/render/2d/SpriteDrawable';
import { SpriteModelCache } from '@glowsmith/engine/render/2d/SpriteModelCache';
import { AssetCache3d } from '@glowsmith/engine/render/3d/AssetCache3d';
import { createRgbaTexture, listMeshes, loadModel } from '@glowsmith/engine/render/3d/loadModel';
import { Scene3d } from '@glowsmith/engine/render/3d/Scene3d';

/** Fills a draw list and a three.js scene, and loads a model with an embedded image, without a DOM. */
export async function run() {
  const { store, sceneId, add } = createTestProject({ dimension: '3d' });
  const list = new DrawList(1);
  new SpriteDrawable(
    new SpriteModelCache(store, estimateLineWidth),
    add({ props: { shape: 'star' } }).props,
  ).draw(list, createIdentityMatrix(), 0);

  const scene3d = new Scene3d(store, new AssetCache3d({ measureLine: estimateLineWidth }));
  scene3d.setEnvironment(store.getRecord('scene', sceneId));
  for (const kind of ['mesh', 'light', 'sprite', 'particles'])
    scene3d.setElement(kind, add({ kind }), createIdentityMatrix());

  // The decoder is handed the bytes of the buffer view, whatever they hold.
  const decodeImage = async (bytes) =>
    createRgbaTexture({ width: bytes.length / 4, height: 1, rgba: bytes });
  const model = await loadModel(
    createTriangleGlb({
      materials: [{ pbrMetallicRoughness: { baseColorTexture: { index: 0 } } }],
      textures: [{ source: 0 }],
      images: [{ bufferView: 0, mimeType: 'image/png' }],
    }),
    decodeImage,
  );

  return {
    triangleCount: list.instanceCount,
    objectTypes: scene3d.scene.children.map(({ type }) => type),
    textureWidth: listMeshes(model.root)[0].material.map.image.width,
  };
}
