import { expect, test } from '@jest/globals';

import { BlockScene } from '../compiler/blocks/testing/BlockScene';
import { addBehavior } from '../project/edits/behaviorEdits';
import { updateElement } from '../project/edits/elementEdits';
import { createBlock } from './blockBuilder';
import { findRequiredBody } from './findRequiredBody';

function findBodyForEvents(events, editElement = () => undefined) {
  const scene = new BlockScene();
  const { id } = scene.add('Coin');
  scene.addEvents(events, id);
  scene.history.applyEdit((transaction) => editElement(transaction, id));
  return findRequiredBody(scene.store, scene.store.getRecord('element', id));
}

test('an overlap event needs a sensor', () => {
  expect(findBodyForEvents([createBlock('overlapBegin')])).toEqual({
    type: 'static',
    sensor: true,
  });
});

test('a collision event needs a solid body', () => {
  expect(findBodyForEvents([createBlock('collisionBegin')])).toEqual({
    type: 'static',
    sensor: false,
  });
});

test('an impulse on the element itself needs a dynamic body', () => {
  const event = createBlock('overlapBegin', {}, [createBlock('applyImpulse')]);
  expect(findBodyForEvents([event])).toEqual({ type: 'dynamic', sensor: false });
});

test('a block that is turned off needs nothing', () => {
  expect(findBodyForEvents([{ ...createBlock('overlapBegin'), isDisabled: true }])).toBeUndefined();
});

test('an element with a body needs no other', () => {
  const addBody = (transaction, id) => updateElement(transaction, id, { body: {} });
  expect(findBodyForEvents([createBlock('overlapBegin')], addBody)).toBeUndefined();
});

test('a behavior that brings its own body is enough', () => {
  const addCollectible = (transaction, id) => addBehavior(transaction, id, 'collectible');
  expect(findBodyForEvents([createBlock('overlapBegin')], addCollectible)).toBeUndefined();
});
