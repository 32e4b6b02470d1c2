import { expect, test } from '@jest/globals';

import { ProjectSerializer } from '../../../project/format/serializeProject';
import { expectNear } from '../../testing/matchers';
import { TestScene } from '../../testing/TestScene';

function createScene(physicsIterations) {
  const scene = new TestScene('3d');
  scene.put({ ...scene.store.getRecord('scene', scene.sceneId), physicsIterations });
  return scene;
}

// n sub-steps of semi-implicit Euler fall g t² (1 + 1 / n) / 2.
test.each([2, 4, 8])('a step of %d iterations is that many sub-steps', async (iterationCount) => {
  const scene = createScene(iterationCount);
  scene.add('Box', { body: {} });
  const play = await scene.start();
  play.run(1);
  expectNear(play.getPosition('Box').y, -5 * (1 + 1 / (60 * iterationCount)), 0.002);
});

test('two iterations hold a stack of ten boxes', async () => {
  const scene = createScene(2);
  scene.addGround();
  for (let index = 0; index < 10; index += 1)
    scene.add(`Box ${index}`, { at: [0.02 * (index % 2), index + 0.5], body: {} });
  const play = await scene.start();
  play.run(5);
  expectNear(play.getPosition('Box 9').y, 9.5, 0.1);
});

test.each([
  [4, undefined],
  [2, 2],
])('a scene with %d iterations stores %s', (iterationCount, expected) => {
  const { store, sceneId } = createScene(iterationCount);
  const text = new ProjectSerializer(store).serializeFile(`scenes/${sceneId}.json`);
  expect(JSON.parse(text).physicsIterations).toBe(expected);
});
