import { describe, expect, test } from '@jest/globals';
import createBox2dModule from 'box2d3-wasm';

import { expectNear, expectVector } from '../../testing/matchers';
import { TestScene } from '../../testing/TestScene';
import { createVector } from '../../vectorMath';
import { Box2dContext } from './box2dModule';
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

  test("reads the same velocity from the heap as the binding's getters give", async () => {
    const { box2d, play } = await startTumblingBoxes();
    play.run(1);
    const { x, y } = box2d.b2Body_GetLinearVelocity(play.find('Box1').body.handle.id);
    expectVector(play.getVelocity('Box1'), [x, y], 0);
  });

  test("reads the same cast hit from the heap as the binding's getters give", async () => {
    const { box2d, play } = await startTumblingBoxes();
    const { physics } = play.game.world;
    const box = play.find('Box2').body;
    // A rebuilt collider has a new generation.
    box.updateSettings({ friction: 0.1 });
    const hit = physics.queries.cast(createVector(0.5, 10), createVector(0, -1), 8, 0, {
      source: null,
    });
    const { point, normal, fraction } = box2d.b2World_CastRayClosest(
      physics.getPhysicsWorld().id,
      new box2d.b2Vec2(0.5, 10),
      new box2d.b2Vec2(0, -8),
      box2d.b2DefaultQueryFilter(),
    );
    expect(hit.body).toBe(box);
    expect([hit.point.x, hit.point.y, hit.normal.x, hit.normal.y, hit.distance]).toEqual([
      point.x,
      point.y,
      normal.x,
      normal.y,
      fraction * 8,
    ]);
  });

  test("writes to the heap what the binding's getters then give", async () => {
    const context = new Box2dContext(await createBox2dModule({ pthreadCount: 0 }));
    const { x, y } = context.convertVector(createVector(1, -2), 3);
    const { c, s } = context.convertAngle(Math.PI / 6);
    const proxy = context.convertCircle(createVector(4, 5), 0.25);
    expect([x, y, c, s]).toEqual([3, -6, Math.fround(Math.sqrt(3) / 2), 0.5]);
    expect([proxy.getPoint(0).x, proxy.getPoint(0).y, proxy.radius, proxy.count]).toEqual([
      4, 5, 0.25, 1,
    ]);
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
