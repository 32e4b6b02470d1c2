import { expect, test } from '@jest/globals';

import { expectVector } from '../../testing/matchers';
import { TestScene } from '../../testing/TestScene';

test('a warm-up leaves the bodies of a running game alone', async () => {
  const scene = new TestScene('3d');
  scene.add('Box', { body: {} });
  const play = await scene.start();
  play.run(0.5);
  const position = play.getPosition('Box');

  play.game.physicsBackend.warmUp();

  expect(play.getPosition('Box')).toEqual(position);
  play.run(0.5);
  expectVector(play.getPosition('Box'), [0, -5], 0.03);
});
