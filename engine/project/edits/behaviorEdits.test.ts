import { expect, test } from '@jest/globals';

import { findBehavior } from '../../behaviors/behaviorRegistry';
import { pushStick } from '../../runtime/testing/playerInput';
import { TestScene } from '../../runtime/testing/TestScene';
import { createVector } from '../../runtime/vectorMath';
import { createTestProject } from '../testing/createTestProject';
import { addBehaviorRequirements, addControllerCompanions } from './behaviorEdits';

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

function addController(scene, behaviorKey, fields = {}) {
  const { id } = scene.add('Hero', { at: [0, 0.5], behaviors: { [behaviorKey]: {} }, ...fields });
  scene.history.applyEdit((transaction) =>
    addControllerCompanions(transaction, id, findBehavior(behaviorKey), 'Camera'),
  );
  return scene.store.getRecord('element', id);
}

test.each([
  ['2d', 'platformerController'],
  ['2d', 'laneRunner'],
  ['3d', 'thirdPersonController'],
  ['3d', 'topDownController'],
  ['3d', 'vehicleController'],
  ['3d', 'laneRunner'],
])('in %s, %s with its camera stays in view as it travels', async (dimension, key) => {
  const scene = new TestScene(dimension);
  scene.addGround();
  addController(scene, key);
  const play = await scene.start();
  pushStick(play, ...(dimension === '2d' ? [1, 0] : [0, 1]));
  play.run(5);
  const position = play.getPosition('Hero');
  const { x, y } = play.game.cameraView.projectPoint(position, createVector());
  expect(Math.hypot(position.x, position.z)).toBeGreaterThan(20);
  expect([x > 0 && x < 900, y > 600 && y < 1000]).toEqual([true, true]);
});

test('a scene that has a camera gets no second one', () => {
  const scene = new TestScene('3d');
  scene.add('Camera', { kind: 'camera' });
  addController(scene, 'thirdPersonController');
  expect(scene.store.listRecords('element').filter(({ kind }) => kind === 'camera')).toHaveLength(
    1,
  );
});

test.each([
  [['Survey', 'Walk', 'Run'], { idleClip: 'Survey', runClip: 'Run' }],
  [['Dance', 'Walking', 'Grunt'], { idleClip: 'Dance', runClip: 'Walking' }],
  [
    ['Rig|RunBack', 'Rig|Run', 'Rig|IDLE', 'HeroJump', 'free_fall'],
    { idleClip: 'Rig|IDLE', runClip: 'Rig|Run', jumpClip: 'HeroJump', fallClip: 'free_fall' },
  ],
  [['fly'], undefined],
  [[], undefined],
])('a character with the clips %j gets the animator parameters %j', (clipNames, expected) => {
  const keyframeClips = clipNames.map((name) => ({ name, duration: 1, tracks: {} }));
  const { behaviors } = addController(new TestScene('3d'), 'thirdPersonController', {
    animation: { keyframeClips },
  });
  expect(behaviors.find(({ behaviorKey }) => behaviorKey === 'movementAnimator')?.params).toEqual(
    expected,
  );
});
