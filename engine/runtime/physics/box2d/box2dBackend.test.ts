import { describe, test } from '@jest/globals';
import createBox2dModule from 'box2d3-wasm';

import { expectNear, expectVector } from '../../testing/matchers';
import { TestScene } from '../../testing/TestScene';
import { createVector } from '../../vectorMath';
import { createBox2dBackend } from './createBox2dBackend';

describe('the Box2D backend', () => {
  async function startTumblingBoxes() {
    const box2d = await createBox2dModule({ pthreadCount: 0 });
    const scene = new TestScene();
    scene.addGround();
    for (const index of [0, 1, 2]) {
      const box = scene.add(`Box${index}`, {
        at: [index * 0.3, 2 + index * 2],
        rot: [0, 0, 20],
        body: { restitution: 0.7 },
      });
      scene.on(box, 'update', ({ api, self }) => [api.isGrounded(self), api.getVelocity(self)]);
    }
    return { box2d, play: await scene.start({ physics: createBox2dBackend(box2d) }) };
  }

  test("reads the same poses from the heap as the binding's getters give", async () => {
    const { box2d, play } = await startTumblingBoxes();
    play.run(1);
    for (const entity of [0, 1, 2].map((index) => play.find(`Box${index}`))) {
      const { p, q } = box2d.b2Body_GetTransform(entity.body.handle.id);
      expectVector(entity.getPosition(createVector()), [p.x, p.y], 0);
      expectNear(entity.getAngle(), (Math.atan2(q.s, q.c) * 180) / Math.PI, 1e-9);
    }
  });

  test('leaves nothing on the heap after a run', async () => {
    const { box2d, play } = await startTumblingBoxes();
    const sizes = [0, 1, 2].map(() => {
      play.run(3);
      play.game.restart();
      return box2d.GetMemoryStats().allocatedSpace;
    });
    // The allocator's own rounding varies by a few bytes.
    expectNear(sizes[2], sizes[1], 256);
  });
});
