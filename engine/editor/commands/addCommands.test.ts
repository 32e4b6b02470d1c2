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
