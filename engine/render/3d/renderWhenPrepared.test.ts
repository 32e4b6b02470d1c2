import { jest } from '@jest/globals';
import { Mesh, MeshStandardMaterial, PerspectiveCamera, Scene, Texture } from 'three';

import { SLICE_MILLISECONDS } from '../../tasks/steps';
import { MAX_IMMEDIATE_MATERIAL_COUNT, renderWhenPrepared } from './renderWhenPrepared';

let time = 0;

beforeEach(() => jest.spyOn(Date, 'now').mockImplementation(() => time));
afterEach(() => jest.restoreAllMocks());

function createScene(...materials) {
  return new Scene().add(...materials.map((material) => new Mesh(undefined, material)));
}

/** Each compilation and upload of the renderer takes `stepMilliseconds`. */
function createRenderer(stepMilliseconds = SLICE_MILLISECONDS) {
  const calls = [];
  const createSlowCall = (name) => () => {
    calls.push(name);
    time += stepMilliseconds;
  };
  return {
    calls,
    compile: createSlowCall('compile'),
    initTexture: createSlowCall('initTexture'),
    render: () => calls.push('render'),
  };
}

/** Returns the renderer's calls in each frame, up to the one that is rendered. */
function listFrames(renderer, scene) {
  const frames = [];
  let isRendered = false;
  while (!isRendered) {
    isRendered = renderWhenPrepared(renderer, scene, new PerspectiveCamera());
    frames.push(renderer.calls.splice(0));
  }
  return frames;
}

test('slow materials are compiled in separate frames before the render', () => {
  const scene = createScene(new MeshStandardMaterial(), new MeshStandardMaterial());
  expect(listFrames(createRenderer(), scene)).toEqual([['compile'], ['compile'], [], ['render']]);
});

test('slow textures of one material are uploaded in separate frames', () => {
  const material = new MeshStandardMaterial({ map: new Texture(), normalMap: new Texture() });
  expect(listFrames(createRenderer(), createScene(material)).slice(0, 3)).toEqual([
    ['initTexture'],
    ['initTexture'],
    ['compile'],
  ]);
});

test('a material that takes less than a slice delays no frame', () => {
  const scene = createScene(new MeshStandardMaterial());
  expect(listFrames(createRenderer(1), scene)).toEqual([['compile', 'render']]);
});

test('many new materials are compiled in neither their first frame nor the rendered one', () => {
  const materials = Array.from(
    { length: MAX_IMMEDIATE_MATERIAL_COUNT + 1 },
    () => new MeshStandardMaterial(),
  );
  expect(listFrames(createRenderer(0), createScene(...materials))).toEqual([
    [],
    materials.map(() => 'compile'),
    ['render'],
  ]);
});

test('a prepared scene is only rendered', () => {
  const [renderer, scene] = [createRenderer(), createScene(new MeshStandardMaterial())];
  listFrames(renderer, scene);
  expect(listFrames(renderer, scene)).toEqual([['render']]);
});

test('another renderer prepares the materials again', () => {
  const scene = createScene(new MeshStandardMaterial());
  listFrames(createRenderer(), scene);
  expect(listFrames(createRenderer(), scene)).toEqual([['compile'], [], ['render']]);
});
