import fc from 'fast-check';
import { Euler, Matrix4, PerspectiveCamera, Quaternion, Vector3 } from 'three';

import { createTestProject } from '../project/testing/createTestProject';
import { setTiles } from '../project/tileChunks';
import { CameraView, DEFAULT_CAMERA_PROPS, getViewport } from './CameraView';
import { formatColor, packHexColor, parseColor } from './color';
import { getLocalBounds } from './elementBounds';
import {
  composeTransform,
  createIdentityMatrix,
  decomposeMatrix,
  invertMatrix,
  multiplyMatrices,
} from './matrix4';
import { createPrimitiveGeometry } from './primitiveGeometry';
import { createShapeOutline } from './shapeOutlines';
import { getWorldMatrix } from './worldMatrix';

const createVectorArbitrary = (component) =>
  fc.record({ x: component, y: component, z: component });
const transformArbitrary = fc.record({
  pos: createVectorArbitrary(fc.integer({ min: -50, max: 50 })),
  rot: createVectorArbitrary(fc.integer({ min: -24, max: 24 }).map((step) => step * 15)),
  scale: createVectorArbitrary(fc.constantFrom(-2, 0.5, 1, 3)),
});
const assertForTransforms = (assertion) =>
  fc.assert(fc.property(transformArbitrary, assertion), { seed: 1 });
const approximate = (values) => values.map((value) => expect.closeTo(value, 5));

describe('matrices', () => {
  test('a transform composes as three.js composes YXZ angles', () => {
    assertForTransforms(({ pos, rot, scale }) => {
      const [x, y, z] = [rot.x, rot.y, rot.z].map((degrees) => (degrees * Math.PI) / 180);
      const rotation = new Quaternion().setFromEuler(new Euler(x, y, z, 'YXZ'));
      const expected = new Matrix4().compose(pos, rotation, scale).elements;
      expect(composeTransform({ pos, rot, scale })).toEqual(approximate(expected));
    });
  });

  test('a decomposed matrix composes to the same matrix', () => {
    assertForTransforms((transform) => {
      const matrix = composeTransform(transform);
      expect(composeTransform(decomposeMatrix(matrix))).toEqual(approximate(matrix));
    });
  });

  test('a matrix times its inverse is the identity', () => {
    assertForTransforms((transform) => {
      const matrix = composeTransform(transform);
      expect(multiplyMatrices(matrix, invertMatrix(matrix))).toEqual(
        approximate(createIdentityMatrix()),
      );
    });
  });

  test('a child is positioned in the space of its rotated parent', () => {
    const { store, add } = createTestProject();
    const parent = add({ transform: { pos: { x: 1, y: 0, z: 0 }, rot: { x: 0, y: 0, z: 90 } } });
    const child = add({ parentId: parent.id, transform: { pos: { x: 2, y: 0, z: 0 } } });
    expect(getWorldMatrix(store, child).slice(12, 15)).toEqual(approximate([1, 2, 0]));
  });
});

describe('geometry', () => {
  test.each([
    ['box', 1],
    ['wedge', 0.5],
    ['sphere', Math.PI / 6],
    ['cylinder', Math.PI / 4],
    ['cone', Math.PI / 12],
    ['capsule', Math.PI / 32 + Math.PI / 48],
    ['torus', 2 * Math.PI ** 2 * 0.35 * 0.15 ** 2],
  ])('the triangles of a %s face outwards and enclose its volume', (primitive, expectedVolume) => {
    const { positions, indices } = createPrimitiveGeometry(primitive, 96);
    let volume = 0;
    for (let start = 0; start < indices.length; start += 3) {
      const [a, b, c] = indices
        .slice(start, start + 3)
        .map((index) => new Vector3().fromArray(positions, index * 3));
      volume += a.dot(b.cross(c)) / 6;
    }
    expect(volume).toBeCloseTo(expectedVolume, 2);
  });

  test.each([
    ['rectangle', 8],
    ['circle', 2 * Math.PI],
    ['capsule', 4 + Math.PI],
    ['triangle', 4],
    ['hexagon', 6],
  ])('a %s outline is counter-clockwise and has its area', (shape, expectedArea) => {
    const points = createShapeOutline({ shape, size: { x: 4, y: 2 }, cornerRadius: 0 }, 256);
    const area = points.reduce((sum, point, index) => {
      const next = points[(index + 1) % points.length];
      return sum + (point.x * next.y - next.x * point.y) / 2;
    }, 0);
    expect(area).toBeCloseTo(expectedArea, 2);
  });

  test('a flipped sprite is mirrored about its pivot', () => {
    const { store, add } = createTestProject();
    const sprite = add({
      props: { size: { x: 4, y: 2 }, pivot: { x: 0.25, y: 0.5 }, flipX: true },
    });
    expect(getLocalBounds(store, sprite)).toEqual({
      min: { x: -3, y: -1, z: 0 },
      max: { x: 1, y: 1, z: 0 },
    });
  });

  test('the bounds of a tile map enclose its painted cells', () => {
    const { store, add } = createTestProject();
    const chunks = setTiles({}, [
      { column: -3, row: 2, tile: 0 },
      { column: 40, row: 5, tile: 1 },
    ]);
    expect(getLocalBounds(store, add({ kind: 'tilemap', props: { chunks } }))).toEqual({
      min: { x: -3, y: 2, z: 0 },
      max: { x: 41, y: 6, z: 0 },
    });
  });
});

describe('cameras', () => {
  const settings = {
    dimension: '2d',
    designResolution: { width: 1600, height: 900 },
    scalingMode: 'expand',
  };

  test.each([
    ['expand', { x: 0, y: 0, width: 800, height: 900, scale: 0.5 }],
    ['letterbox', { x: 0, y: 225, width: 800, height: 450, scale: 0.5 }],
    ['crop', { x: 0, y: 0, width: 800, height: 900, scale: 1 }],
  ])('%s fits the design resolution to a narrower screen', (scalingMode, expected) => {
    expect(getViewport({ ...settings, scalingMode }, 800, 900)).toEqual(expected);
  });

  test('the top right corner of the default 2D view is at 100 pixels a metre', () => {
    const origin = new Vector3();
    new CameraView(settings).getRay(1600, 0, origin, new Vector3());
    expect(origin.toArray()).toEqual(approximate([8, 4.5, 0]));
  });

  test('a perspective view projects a point as three.js does', () => {
    const view = new CameraView({ ...settings, dimension: '3d' });
    const camera = new PerspectiveCamera(DEFAULT_CAMERA_PROPS.fieldOfView, 16 / 9);
    camera.matrixWorldInverse.fromArray(view.worldMatrix).invert();
    const expected = new Vector3(2, 1, -3).project(camera);
    const { x, y } = view.projectPoint({ x: 2, y: 1, z: -3 }, new Vector3());
    expect([x / 800 - 1, 1 - y / 450]).toEqual(approximate([expected.x, expected.y]));
  });
});

describe('colours', () => {
  test.each(['#12AB9F', '#FF7A4500'])('%s formats as it was parsed', (text) => {
    expect(formatColor(parseColor(text))).toBe(text);
  });

  test('a packed colour has red in its lowest byte and opacity in its highest', () => {
    expect(packHexColor('#102030', 0.2)).toBe(0x33302010);
  });
});
