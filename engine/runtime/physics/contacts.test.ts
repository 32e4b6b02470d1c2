import { describe, expect, test } from '@jest/globals';

import { expectNear, expectVector } from '../testing/matchers';
import { DIMENSIONS, TestScene } from '../testing/TestScene';
import { createVector } from '../vectorMath';

describe.each(DIMENSIONS)('in %s', (dimension) => {
  const createScene = (options) => new TestScene(dimension, options);

  describe('contact events', () => {
    test('give the other element, the normal and an impulse of mass × speed', async () => {
      const scene = createScene({ gravityY: 0 });
      scene.addGround();
      const collisions = scene.record(
        scene.add('Ball', { at: [0, 2], body: { shape: 'circle', mass: 2 } }),
        'collisionBegin',
      );
      const play = await scene.start();
      play.api.setVelocityY(play.find('Ball'), -4);
      play.run(1);
      expect(collisions).toHaveLength(1);
      const [[otherName, normal, impulse]] = collisions;
      expect(otherName).toBe('Ground');
      expectVector(normal, [0, 1]);
      expectNear(impulse, 8, 0.5);
    });

    test.each([false, true])(
      'are raised once a bounce at 50 m/s between 5 cm walls, drawn at 15 Hz (continuous: %s)',
      async (isContinuous) => {
        const scene = createScene({ gravityY: 0 });
        for (const x of [-5, 5]) scene.addSolid(`Wall${x}`, { at: [x, 0], size: [0.05, 10, 10] });
        const ball = scene.add('Ball', {
          size: [0.2, 0.2, 0.2],
          body: { shape: 'circle', restitution: 1, friction: 0, isContinuous },
        });
        const beginnings = scene.record(ball, 'collisionBegin');
        const ends = scene.record(ball, 'collisionEnd');
        const play = await scene.start();
        play.api.setVelocityX(play.find('Ball'), 50);
        // It meets a wall after 0.1 s, and then about every 0.2 s, so the sixth bounce is after 1.1 s.
        for (let frame = 0; frame < 16; frame += 1) play.game.advance(1 / 15);
        expect(beginnings.map(([name]) => name)).toEqual([
          'Wall5',
          'Wall-5',
          'Wall5',
          'Wall-5',
          'Wall5',
        ]);
        expect(ends).toHaveLength(5);
        expect(Math.abs(play.getPosition('Ball').x)).toBeLessThan(5);
      },
    );

    test('of a sensor begin and end once while the body passes through', async () => {
      const scene = createScene();
      const sensor = scene.addSolid('Area', { body: { sensor: true } });
      scene.add('Box', { at: [0, 2], body: {} });
      const events = [scene.record(sensor, 'overlapBegin'), scene.record(sensor, 'overlapEnd')];
      const play = await scene.start();
      play.run(1);
      expect(events.map((payloads) => payloads.map(([name]) => name))).toEqual([['Box'], ['Box']]);
      expectNear(play.getPosition('Box').y, -3, 0.03);
    });

    test("reach a scene's blocks once, with the element that has the filter's tag", async () => {
      const scene = createScene();
      scene.addSolid('Area', { tags: ['goal'], body: { sensor: true } });
      scene.add('Box', { at: [0, 2], body: {} });
      const overlaps = scene.record(null, 'overlapBegin', { tag: 'goal' });
      (await scene.start()).run(1);
      expect(overlaps.map(([name]) => name)).toEqual(['Area']);
    });

    test('allow a handler to destroy both elements', async () => {
      const scene = createScene();
      scene.addGround();
      scene.on(
        scene.add('Box', { at: [0, 1], body: {} }),
        'collisionBegin',
        ({ api, self }, other) => [other, self].forEach((entity) => api.destroy(entity)),
      );
      const play = await scene.start();
      play.run(1);
      expect(play.game.world.listInTreeOrder()).toEqual([]);
      expect(play.host.logEntries).toEqual([]);
    });

    test('allow a handler to change the scene', async () => {
      const scene = createScene();
      scene.addScene('Next');
      scene.addGround();
      scene.on(scene.add('Box', { at: [0, 1], body: {} }), 'collisionBegin', ({ api }) =>
        api.changeScene('Next', 'none'),
      );
      const play = await scene.start();
      play.run(1);
      expect(play.api.getSceneName()).toBe('Next');
      expect(play.host.logEntries).toEqual([]);
    });

    test('end when the other element is destroyed', async () => {
      const scene = createScene();
      scene.addGround();
      const ends = scene.record(scene.add('Box', { at: [0, 0.5], body: {} }), 'collisionEnd');
      const play = await scene.start();
      play.run(0.5);
      play.api.destroy(play.find('Ground'));
      play.step(3);
      expect(ends.map(([name]) => name)).toEqual(['Ground']);
    });
  });

  test('a raycast in a start handler gives the nearest solid, its point and its normal', async () => {
    const scene = createScene();
    scene.addGround();
    scene.addSolid('Area', { at: [0, 2], body: { sensor: true } });
    let hitName;
    scene.on(
      scene.addSolid('Eye', { at: [0, 5] }),
      'start',
      ({ api }) => (hitName = api.raycast(createVector(0, 5), createVector(0, -3), 10)?.name),
    );
    const { api } = await scene.start();
    expect(hitName).toBe('Ground');
    expectNear(api.getRaycastDistance(), 5, 0.01);
    expectVector(api.getRaycastPoint(), [0, 0]);
    expectVector(api.getRaycastNormal(), [0, 1]);
  });
});
