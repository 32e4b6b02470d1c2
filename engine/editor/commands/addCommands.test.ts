import { createId } from '../../project/primitives';
import { createTestEditor } from '../testing/createTestEditor';
import { addPreset } from './addCommands';

const UNIT_SPRITE = { kind: 'sprite', name: 'Hero', props: { size: { x: 1, y: 1 } } };

function addSpriteOver(body) {
  const { editor, add, getElement } = createTestEditor();
  add({ props: { size: { x: 6, y: 2 } }, body });
  return getElement({ id: addPreset(editor, UNIT_SPRITE) }).transform.pos;
}

test('a new sprite rests on the solid sprite at the centre of the view', () => {
  expect(addSpriteOver({ type: 'static' })).toEqual({ x: 0, y: 1.5, z: 0 });
});

test('a new sprite stays at the centre of the view in front of a backdrop', () => {
  expect(addSpriteOver(undefined)).toEqual({ x: 0, y: 0, z: 0 });
});

test.each([
  ['hangs below its origin keeps its top on the ground', { min: -3, max: 0 }, 0.01],
  ['is centred on its origin rests on the ground', { min: -1, max: 1 }, 1],
])('a new model that %s', (_title, { min, max }, expectedY) => {
  const { editor, history, getElement } = createTestEditor({ dimension: '3d' });
  const model = createId();
  history.applyEdit((transaction) =>
    transaction.putRecord({
      recordType: 'asset',
      type: 'glb',
      id: model,
      path: 'assets/island.glb',
      sizeBytes: 1,
      storeListingId: null,
      contentHash: '0'.repeat(64),
      triangleCount: 1,
      textureCount: 0,
      bounds: { min: { x: -1, y: min, z: -1 }, max: { x: 1, y: max, z: 1 } },
      clips: [],
      defaultScale: 1,
    }),
  );
  const id = addPreset(editor, { kind: 'mesh', name: 'Island', props: { source: 'model', model } });
  expect(getElement({ id }).transform.pos.y).toBeCloseTo(expectedY);
});
