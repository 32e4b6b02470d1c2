import { expect, test } from '@jest/globals';

import { findBehavior } from '../../behaviors/behaviorRegistry';
import { createTestProject } from '../testing/createTestProject';
import { addBehaviorRequirements } from './behaviorEdits';

function getBodyAfterAdding(behaviorKey, body) {
  const { store, history, add } = createTestProject();
  const { id } = add({ body });
  history.applyEdit((transaction) =>
    addBehaviorRequirements(transaction, id, findBehavior(behaviorKey)),
  );
  return store.getRecord('element', id).body;
}

test.each([{ type: 'static' }, { type: 'kinematic' }, { sensor: true }])(
  'a controller replaces the body %j with its own, and keeps the collider size',
  (body) => {
    const collider = { fitsElement: false, size: { x: 2, y: 3, z: 1 } };
    expect(getBodyAfterAdding('platformerController', { ...body, ...collider })).toMatchObject({
      type: 'dynamic',
      sensor: false,
      gravityScale: 3,
      ...collider,
    });
  },
);

test('a controller leaves a solid dynamic body as it is', () => {
  expect(getBodyAfterAdding('platformerController', { gravityScale: 5 }).gravityScale).toBe(5);
});

test('a behavior that is no controller leaves an existing body as it is', () => {
  expect(getBodyAfterAdding('breakable', { type: 'static' }).type).toBe('static');
});
