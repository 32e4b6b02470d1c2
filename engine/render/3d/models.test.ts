import { jest } from '@jest/globals';
import { PerspectiveCamera, Texture, Triangle, Vector3 } from 'three';

import { createTriangleGlb } from '../../assets/testing/sampleFiles';
import { composeTransform } from '../../math/matrix4';
import { estimateLineWidth } from '../../math/textMetrics';
import { createId } from '../../project/primitives';
import { DEFAULT_TRANSFORM } from '../../project/records/element';
import { createTestProject } from '../../project/testing/createTestProject';
import { SLICE_MILLISECONDS } from '../../tasks/steps';
import { AssetCache3d } from './AssetCache3d';
import { bakeModel } from './bakeModel';
import { listMeshes, loadModel } from './loadModel';
import { Scene3d } from './Scene3d';

const SCENE_SUN_INTENSITY = 0.55 * Math.PI;
const ORIGIN = { x: 0, y: 0, z: 0 };
const accessors = [
  { bufferView: 0, componentType: 5126, type: 'VEC3', count: 3, min: [0, 0, 0], max: [1, 2, 0] },
  // Of the triangle's nine floats, these read the times (0, 1) and the translations (1, 0, 0), (0, 2, 0).
  { bufferView: 0, byteOffset: 8, componentType: 5126, type: 'SCALAR', count: 2 },
  { bufferView: 0, byteOffset: 12, componentType: 5126, type: 'VEC3', count: 2 },
];
const moveSecondNode = {
  name: 'move',
  samplers: [{ input: 1, output: 2 }],
  channels: [{ sampler: 0, target: { node: 1, path: 'translation' } }],
};
const END_POSE = {
  clipName: 'move',
  timeSeconds: 1,
  previousClipName: '',
  previousTimeSeconds: 0,
  blendWeight: 1,
};

function createLitGlb(light, node = {}) {
  return createTriangleGlb({
    extensionsUsed: ['KHR_lights_punctual'],
    extensions: { KHR_lights_punctual: { lights: [light] } },
    scenes: [{ nodes: [0, 1] }],
    nodes: [{ mesh: 0 }, { extensions: { KHR_lights_punctual: { light: 0 } }, ...node }],
    accessors,
    animations: [moveSecondNode],
  });
}

async function openScene(bytes, { preloadsModel = true } = {}) {
  const { store, history, add } = createTestProject({ dimension: '3d' });
  const asset = {
    recordType: 'asset',
    type: 'glb',
    id: createId(),
    path: 'assets/model.glb',
    sizeBytes: bytes.length,
    storeListingId: null,
    contentHash: '0'.repeat(64),
    triangleCount: 1,
    textureCount: 0,
    bounds: { min: ORIGIN, max: ORIGIN },
    clips: [],
    defaultScale: 1,
  };
  history.applyEdit((transaction) => transaction.putRecord(asset));
  const assets = new AssetCache3d({
    measureLine: estimateLineWidth,
    readAssetContent: async () => bytes,
    onAssetSettled() {},
  });
  const loadAsset = () => assets.loadAsset(asset);
  if (preloadsModel) await loadAsset();
  const scene3d = new Scene3d(store, assets);
  return {
    scene3d,
    loadAsset,
    addCopy: ({ x = 0, scale = 1, ...props } = {}) =>
      scene3d.setElement(
        x,
        add({ kind: 'mesh', props: { source: 'model', model: asset.id, ...props } }),
        composeTransform({
          ...DEFAULT_TRANSFORM,
          pos: { ...ORIGIN, x },
          scale: { x: scale, y: scale, z: scale },
        }),
      ),
    listShiningLights(type) {
      const camera = new PerspectiveCamera();
      scene3d.prepareFrame(camera);
      return scene3d.scene
        .getObjectsByProperty('type', type)
        .filter(({ layers }) => layers.test(camera.layers));
    },
  };
}

test('a loaded model reaches only as many elements in a frame as its time allows', async () => {
  const { scene3d, addCopy, loadAsset } = await openScene(createTriangleGlb(), {
    preloadsModel: false,
  });
  for (const x of [0, 1, 2]) addCopy({ x });
  await loadAsset();
  function prepareFrame(stepCount) {
    const isComplete = scene3d.prepareFrame(new PerspectiveCamera(), () => stepCount-- > 0);
    return { isComplete, instanceCount: listMeshes(scene3d.scene)[0].count };
  }
  expect([prepareFrame(2), prepareFrame(2)]).toEqual([
    { isComplete: false, instanceCount: 2 },
    { isComplete: true, instanceCount: 3 },
  ]);
});

describe('a model’s lights', () => {
  test('a point light moves and grows with its element', async () => {
    const { addCopy, listShiningLights } = await openScene(
      createLitGlb({ type: 'point', range: 3 }, { translation: [1, 2, 0] }),
    );
    addCopy({ x: 10, scale: 2 });
    expect(listShiningLights('PointLight')).toMatchObject([
      { position: { x: 12, y: 4, z: 0 }, distance: 6 },
    ]);
  });

  test('a spot light shines along the -z axis of its node, with its cone', async () => {
    const { addCopy, listShiningLights } = await openScene(
      createLitGlb(
        { type: 'spot', spot: { innerConeAngle: 0.25, outerConeAngle: 0.5 } },
        { rotation: [0, 1, 0, 0] },
      ),
    );
    addCopy();
    const [{ target, angle, penumbra }] = listShiningLights('SpotLight');
    expect([target.getWorldPosition(new Vector3()).z, angle, penumbra]).toEqual([1, 0.5, 0.5]);
  });

  test('a lamp in candela shines like the same lamp in display units', async () => {
    const [photometric, display] = await Promise.all(
      [683, 1].map((intensity) => loadModel(createLitGlb({ type: 'point', intensity }))),
    );
    expect(photometric.lights[0].range).toBeCloseTo(display.lights[0].range);
    expect(photometric.lights[0].strength).toBeCloseTo(1 / Math.PI);
  });

  test('a sun of 100,000 lux and the scene’s sun together are as bright as the scene’s alone', async () => {
    const { addCopy, listShiningLights } = await openScene(
      createLitGlb({ type: 'directional', intensity: 100_000 }),
    );
    addCopy();
    const [first, second] = listShiningLights('DirectionalLight');
    expect(first.intensity + second.intensity).toBeCloseTo(SCENE_SUN_INTENSITY);
  });

  test('many copies of a model bring its sun once', async () => {
    const { addCopy, listShiningLights } = await openScene(createLitGlb({ type: 'directional' }));
    for (const x of [1, 2, 3]) addCopy({ x });
    expect(listShiningLights('DirectionalLight')).toHaveLength(2);
  });

  test('the eight point lights nearest to the camera shine', async () => {
    const { addCopy, listShiningLights } = await openScene(createLitGlb({ type: 'point' }));
    for (let x = 20; x > 0; x -= 1) addCopy({ x });
    expect(listShiningLights('PointLight').map(({ position }) => position.x)).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8,
    ]);
  });

  test('removing the element restores the scene’s sun', async () => {
    const { scene3d, addCopy, listShiningLights } = await openScene(
      createLitGlb({ type: 'directional' }),
    );
    addCopy();
    listShiningLights('DirectionalLight');
    scene3d.removeElement(0);
    expect(listShiningLights('DirectionalLight')).toMatchObject([
      { intensity: SCENE_SUN_INTENSITY },
    ]);
  });

  test('an element can switch them off', async () => {
    const { addCopy, listShiningLights } = await openScene(createLitGlb({ type: 'point' }));
    addCopy({ usesModelLights: false });
    expect(listShiningLights('PointLight')).toEqual([]);
  });

  test('a light follows the clip that moves its node', async () => {
    const { addCopy, listShiningLights } = await openScene(createLitGlb({ type: 'point' }));
    addCopy().applyPose(END_POSE);
    expect(listShiningLights('PointLight')).toMatchObject([{ position: { x: 0, y: 2, z: 0 } }]);
  });
});

test('a clip moves a node that has no name', async () => {
  const { scene3d, addCopy } = await openScene(
    createTriangleGlb({
      scenes: [{ nodes: [1] }],
      nodes: [{ mesh: 0 }, { children: [0] }],
      accessors,
      animations: [moveSecondNode],
    }),
  );
  addCopy().applyPose(END_POSE);
  const mesh = scene3d.scene.getObjectByProperty('name', 'mesh_0');
  expect(mesh.getWorldPosition(new Vector3())).toEqual(new Vector3(0, 2, 0));
});

test.each([
  ['a grey', { POSITION: 0 }, 0.6],
  ['its vertex colours on a white', { POSITION: 0, COLOR_0: 0 }, 1],
])('a primitive without a material shows %s non-metal', async (_name, attributes, shade) => {
  const { root } = await loadModel(
    createTriangleGlb({ materials: undefined, meshes: [{ primitives: [{ attributes }] }] }),
  );
  expect(listMeshes(root)[0].material).toMatchObject({ metalness: 0, color: { r: shade } });
});

test('a material that declares no surface is a non-metal', async () => {
  const { root } = await loadModel(createTriangleGlb({ materials: [{ name: 'base' }] }));
  expect(listMeshes(root)[0].material.metalness).toBe(0);
});

test('a node keeps its name when a mesh that loads earlier has the same one', async () => {
  const { root } = await loadModel(
    createTriangleGlb({
      scenes: [{ nodes: [0, 1] }],
      nodes: [{ mesh: 0 }, { name: 'hand', translation: [5, 0, 0] }],
      meshes: [{ name: 'hand', primitives: [{ attributes: { POSITION: 0 } }] }],
    }),
  );
  expect(root.getObjectByName('hand').position.x).toBe(5);
});

test('a parent keeps a name that its child repeats', async () => {
  const { root } = await loadModel(
    createTriangleGlb({ nodes: [{ name: 'arm', children: [1] }, { name: 'arm' }] }),
  );
  expect(root.getObjectByName('arm').children[0].name).toBe('arm_1');
});

test('a scene keeps a name that its node repeats', async () => {
  const { root } = await loadModel(
    createTriangleGlb({ scenes: [{ name: 'hero', nodes: [0] }], nodes: [{ name: 'hero' }] }),
  );
  expect([root.name, root.children[0].name]).toEqual(['hero', 'hero_1']);
});

test('the event loop gets a turn between two images that each take a slice to decode', async () => {
  const events = [];
  let time = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => time);
  await loadModel(
    createTriangleGlb({
      materials: [{ emissiveTexture: { index: 0 }, normalTexture: { index: 1 } }],
      textures: [{ source: 0 }, { source: 1 }],
      images: [{ bufferView: 0 }, { bufferView: 0 }],
    }),
    async () => {
      events.push('decode');
      time += SLICE_MILLISECONDS;
      setTimeout(() => events.push('timer'), 0);
      return new Texture();
    },
  ).finally(() => clock.mockRestore());
  expect(events.slice(0, 3)).toEqual(['decode', 'timer', 'decode']);
});

test.each([
  // From byte 16, the triangle's floats are (0, 0, 0, 2). An accessor without a buffer view holds zeros.
  ['that sum to 2 are halved', { bufferView: 0, byteOffset: 16 }, [0, 0, 0, 1]],
  ['of zero follow the first bone', {}, [1, 0, 0, 0]],
])('skin weights %s', async (_name, source, expected) => {
  const { root } = await loadModel(
    createTriangleGlb({
      nodes: [{ children: [1, 2] }, { mesh: 0, skin: 0 }, {}],
      skins: [{ joints: [2] }],
      meshes: [{ primitives: [{ attributes: { POSITION: 0, JOINTS_0: 1, WEIGHTS_0: 2 } }] }],
      accessors: [
        { ...accessors[0], count: 1 },
        { componentType: 5121, type: 'VEC4', count: 1 },
        { ...source, componentType: 5126, type: 'VEC4', count: 1 },
      ],
    }),
  );
  expect([...listMeshes(root)[0].geometry.attributes.skinWeight.array]).toEqual(expected);
});

describe('a mirrored element', () => {
  const openTwoMeshScene = () =>
    openScene(
      createTriangleGlb({
        scenes: [{ nodes: [0, 1] }],
        nodes: [{ mesh: 0 }, { mesh: 0, name: 'hand' }],
        accessors,
        animations: [moveSecondNode],
      }),
    );
  const listVertexCounts = ({ scene }) =>
    listMeshes(scene)
      .filter(({ count, material }) => count !== 0 && material.isMeshStandardMaterial)
      .map(({ geometry }) => geometry.attributes.position.count);

  test('draws the merged parts of its model', async () => {
    const { scene3d, addCopy } = await openTwoMeshScene();
    addCopy({ scale: -1 });
    expect(listVertexCounts(scene3d)).toEqual([6]);
  });

  test('draws separate meshes once it is translucent', async () => {
    const { scene3d, addCopy } = await openTwoMeshScene();
    addCopy({ scale: -1 });
    addCopy({ scale: -1, opacity: 0.5 });
    expect(listVertexCounts(scene3d)).toEqual([3, 3]);
  });

  test('can be posed', async () => {
    const { scene3d, addCopy } = await openTwoMeshScene();
    addCopy({ scale: -1 }).applyPose(END_POSE);
    expect(scene3d.scene.getObjectByName('hand').position).toEqual(new Vector3(0, 2, 0));
  });
});

describe('a baked model', () => {
  const bakeTwoNodes = async (secondNode, json = {}) =>
    bakeModel(
      await loadModel(
        createTriangleGlb({
          scenes: [{ nodes: [0, 1] }],
          nodes: [{ mesh: 0 }, { mesh: 0, ...secondNode }],
          ...json,
        }),
      ),
    );

  test('has the meshes of one material in one part, in the model’s space', async () => {
    const { parts } = await bakeTwoNodes({ translation: [5, 0, 0] });
    expect(parts.map(({ geometry }) => [...geometry.attributes.position.array])).toEqual([
      [0, 0, 0, 1, 0, 0, 0, 2, 0, 5, 0, 0, 6, 0, 0, 5, 2, 0],
    ]);
  });

  test('keeps transparent meshes apart', async () => {
    const { parts } = await bakeTwoNodes({}, { materials: [{ alphaMode: 'BLEND' }] });
    expect(parts).toHaveLength(2);
  });

  test('keeps a mirrored triangle facing the same way', async () => {
    const { index, attributes } = (await bakeTwoNodes({ scale: [-1, 1, 1] })).parts[1].geometry;
    const triangle = new Triangle().setFromAttributeAndIndices(attributes.position, ...index.array);
    expect(triangle.getNormal(new Vector3()).z).toBe(1);
  });
});
