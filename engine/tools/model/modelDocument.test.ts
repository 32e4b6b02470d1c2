import { DEFAULT_TRANSFORM } from '../../project/records/element';
import { runAllSteps } from '../../tasks/steps';
import { parseDocument } from '../assetTool';
import { MAX_PART_COUNT } from './modelDocument';
import { modelTool } from './modelTool';

const VERTEX_COUNT = 300;
const positions = Array.from({ length: VERTEX_COUNT * 3 }, (_, index) => index);
const faces = Array.from({ length: VERTEX_COUNT - 2 }, (_, index) => [0, index + 1, index + 2]);

function createPart(mesh) {
  const { pos, rot, scale } = DEFAULT_TRANSFORM;
  return {
    id: 'part',
    groupId: null,
    shape: { type: 'mesh', mesh },
    transform: { pos, rot, scale },
    color: '#FFFFFF',
    finish: 'matte',
    isSmooth: false,
  };
}

const parseModel = (value) => runAllSteps(parseDocument(modelTool, value));

test('a model with a long mesh is parsed unchanged', () => {
  const document = { parts: [createPart({ positions, faces })] };
  expect(parseModel(document)).toEqual(document);
});

test('a long mesh takes at least one step for each face', () => {
  const steps = parseDocument(modelTool, { parts: [createPart({ positions, faces })] });
  expect([...steps].length).toBeGreaterThanOrEqual(faces.length);
});

test.each([
  ['a coordinate that is no number', { positions: [...positions, 'x'], faces }],
  ['a negative index', { positions, faces: [...faces, [0, 1, -1]] }],
  ['an index past the last vertex', { positions, faces: [...faces, [0, 1, VERTEX_COUNT]] }],
  ['an incomplete triangle', { positions, faces: [...faces, [0, 1, 2, 3]] }],
  ['a face of two indices', { positions, faces: [...faces, [0, 1]] }],
  ['an empty list of faces', { positions, faces: [] }],
  ['no faces', { positions }],
  ['no positions', { faces }],
])('a long mesh with %s is refused', (_name, mesh) => {
  expect(parseModel({ parts: [createPart(mesh)] })).toBeNull();
});

test.each([[undefined], [{}], [{ parts: 1 }], [{ parts: [null] }]])('%j is refused', (value) => {
  expect(parseModel(value)).toBeNull();
});

test('a model with too many parts is refused', () => {
  const part = createPart({ positions: positions.slice(0, 9), faces: [[0, 1, 2]] });
  expect(parseModel({ parts: Array(MAX_PART_COUNT + 1).fill(part) })).toBeNull();
});
