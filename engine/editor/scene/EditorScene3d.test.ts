import { jest } from '@jest/globals';
import { PerspectiveCamera, Vector3 } from 'three';

import { estimateLineWidth } from '../../math/textMetrics';
import { REGION_SIZE } from '../../project/chunkTables';
import { CHUNK_SIZE, EMPTY_TILE, setTiles } from '../../project/tileChunks';
import { AssetCache3d } from '../../render/3d/AssetCache3d';
import { listMeshes } from '../../render/3d/loadModel';
import { Scene3d } from '../../render/3d/Scene3d';
import { SLICE_MILLISECONDS } from '../../tasks/steps';
import { createTestEditor } from '../testing/createTestEditor';
import { EditorScene3d } from './EditorScene3d';

const REGION_WIDTH = REGION_SIZE * CHUNK_SIZE;
/** Two chunks of one region, and one chunk of each of two others. */
const COLUMNS = [0, CHUNK_SIZE, REGION_WIDTH, 2 * REGION_WIDTH];

// Each reading advances the clock by half a slice, so a frame builds one element or one chunk.
beforeEach(() => {
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += SLICE_MILLISECONDS / 2));
});
afterEach(() => jest.restoreAllMocks());

/** Describes each drawn mesh and instance, regardless of their order in `scene`. */
function describeScene(scene) {
  scene.updateMatrixWorld();
  return listMeshes(scene)
    .flatMap((mesh) => {
      const { position, uv } = mesh.geometry.attributes;
      const matrices = mesh.isInstancedMesh
        ? Array.from({ length: mesh.count }, (_, index) =>
            mesh.instanceMatrix.array.slice(16 * index, 16 * (index + 1)),
          )
        : [mesh.matrixWorld.elements];
      return matrices.map((matrix) =>
        [mesh.renderOrder, matrix, position.array, uv.array].join('|'),
      );
    })
    .sort();
}

function openViewport(elements) {
  const { editor, store, history, add, getElement } = createTestEditor({ dimension: '3d' });
  const records = elements.map((element) => add(element));
  const assets = new AssetCache3d({ measureLine: estimateLineWidth });
  const camera = new PerspectiveCamera();
  const editorScene = new EditorScene3d(editor.index, assets);
  editor.events.on('sceneChange', (ids) => editorScene.updateEntries(ids));
  const prepareFrame = () => editorScene.prepareFrame(camera);
  const update = (index, updateRecord) =>
    history.applyEdit((transaction) =>
      transaction.putRecord({
        ...getElement(records[index]),
        ...updateRecord(getElement(records[index])),
      }),
    );
  return {
    scene: editorScene.scene,
    camera,
    add,
    remove: (index) =>
      history.applyEdit((transaction) => transaction.removeRecord(records[index].id)),
    update,
    prepareFrame,
    /** Returns the status of each remaining frame. */
    finishBuild() {
      const statuses = [prepareFrame()];
      while (statuses.at(-1) !== 'complete') statuses.push(prepareFrame());
      return statuses;
    },
    /** Builds the current elements in one frame, as the player does. */
    buildImmediately() {
      const scene3d = new Scene3d(store, assets);
      for (const entry of editor.index.listEntries(editor.index.listAllIds()))
        scene3d.setElement(entry.id, entry.element, entry.worldMatrix);
      scene3d.prepareFrame(camera);
      return scene3d.scene;
    },
  };
}

function expectImmediateResult({ scene, finishBuild, buildImmediately }) {
  finishBuild();
  expect(describeScene(scene)).toEqual(describeScene(buildImmediately()));
}

const moveUp = ({ transform }) => ({ transform: { ...transform, pos: { x: 0, y: 7, z: 0 } } });

describe('a tile map', () => {
  const createCells = (row, tile) => COLUMNS.map((column) => ({ column, row, tile }));
  const openTilemap = () =>
    openViewport([{ kind: 'tilemap', props: { chunks: setTiles({}, createCells(0, 0)) } }]);
  const paintCells =
    (cells) =>
    ({ props }) => ({ props: { ...props, chunks: setTiles(props.chunks, cells) } });

  test('is whole after one frame without a time limit', () => {
    expect(listMeshes(openTilemap().buildImmediately())).toHaveLength(COLUMNS.length);
  });

  test('gains one slice of chunks in each frame', () => {
    const { scene, prepareFrame } = openTilemap();
    prepareFrame();
    expect(COLUMNS.map(() => [prepareFrame(), listMeshes(scene).length])).toEqual([
      ['partial', 1],
      ['partial', 2],
      ['partial', 3],
      ['complete', 4],
    ]);
  });

  test('is built from the region nearest to the camera', () => {
    const { scene, camera, prepareFrame } = openTilemap();
    camera.position.x = 3 * REGION_WIDTH;
    camera.updateMatrixWorld();
    prepareFrame();
    prepareFrame();
    expect(listMeshes(scene)[0].geometry.attributes.position.getX(0)).toBe(COLUMNS.at(-1));
  });

  test('built in slices equals the immediate one', () => expectImmediateResult(openTilemap()));

  test.each([
    ['painting', paintCells(createCells(1, 0))],
    ['painting new chunks', paintCells(createCells(CHUNK_SIZE, 0))],
    ['erasing some chunks', paintCells(createCells(0, EMPTY_TILE).slice(1))],
    ['a new cell size', ({ props }) => ({ props: { ...props, cellSize: { x: 2, y: 2 } } })],
    ['a new layer', () => ({ layer: 3 })],
    ['a move', moveUp],
  ])('equals the immediate one after %s between slices', (_name, updateRecord) => {
    const viewport = openTilemap();
    for (let frame = 0; frame < 3; frame += 1) viewport.prepareFrame();
    viewport.scene.updateMatrixWorld();
    viewport.update(0, updateRecord);
    expectImmediateResult(viewport);
  });

  test('keeps the mesh of a painted chunk until it is rebuilt', () => {
    const { scene, update, prepareFrame, finishBuild } = openTilemap();
    finishBuild();
    update(0, paintCells(createCells(1, 0)));
    expect([prepareFrame(), listMeshes(scene).length]).toEqual(['partial', COLUMNS.length]);
  });

  test('has bounding spheres that contain the vertices of its chunks', () => {
    for (const { geometry } of listMeshes(openTilemap().buildImmediately())) {
      const { boundingSphere, attributes } = geometry;
      for (let index = 0; index < attributes.position.count; index += 1) {
        const vertex = new Vector3().fromBufferAttribute(attributes.position, index);
        expect(boundingSphere.distanceToPoint(vertex)).toBeLessThan(1e-4);
      }
    }
  });
});

describe('meshes', () => {
  const createMesh = (x) => ({ kind: 'mesh', transform: { pos: { x, y: 0, z: 0 } } });
  const openMeshes = () => openViewport([1, 2, 3].map(createMesh));

  test('are added over several frames, and rendered in a further one', () => {
    expect(openMeshes().finishBuild()).toEqual([
      'addingElements',
      'addingElements',
      'addingElements',
      'complete',
    ]);
  });

  test('added in slices equal the immediate ones', () => expectImmediateResult(openMeshes()));

  test.each([
    ['moving an added one', ({ update }) => update(0, moveUp)],
    ['moving a queued one', ({ update }) => update(2, moveUp)],
    ['removing an added one', ({ remove }) => remove(0)],
    ['removing a queued one', ({ remove }) => remove(2)],
    ['adding one', ({ add }) => add(createMesh(4))],
  ])('equal the immediate ones after %s between slices', (_name, applyEdit) => {
    const viewport = openMeshes();
    viewport.prepareFrame();
    applyEdit(viewport);
    expectImmediateResult(viewport);
  });

  test('that are already added move without waiting for a frame', () => {
    const { scene, update, finishBuild, buildImmediately } = openMeshes();
    finishBuild();
    update(0, moveUp);
    expect(describeScene(scene)).toEqual(describeScene(buildImmediately()));
  });
});
