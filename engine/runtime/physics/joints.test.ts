import { describe, test } from '@jest/globals';

import { expectNear, expectVector, measureRange } from '../testing/matchers';
import { DIMENSIONS, TestScene } from '../testing/TestScene';
import { createVector, getDistance, getLength } from '../vectorMath';

describe.each(DIMENSIONS)('in %s', (dimension) => {
  const createScene = (options) => new TestScene(dimension, options);

  describe('a joint', () => {
    async function startJoint(
      type,
      params,
      { at = [2, 0], gravityY = -10, size = [0.2, 0.2, 0.2] } = {},
    ) {
      const scene = createScene({ gravityY });
      scene.addJoint(
        scene.add('Anchor'),
        scene.add('Bob', { at, size, body: { shape: 'circle' } }),
        type,
        params,
      );
      return scene.start();
    }

    test.each(['revolute', 'distance'])(
      'of type %s keeps a pendulum at its length, with a period of 2π√(L/g)',
      async (type) => {
        const play = await startJoint(
          type,
          {},
          { at: [2.5 * Math.sin(0.2), -2.5 * Math.cos(0.2)] },
        );
        const lengths = measureRange(play, Math.PI / 2, () => getLength(play.getPosition('Bob')));
        expectNear(lengths.min, 2.5, 0.01);
        expectNear(lengths.max, 2.5, 0.01);
        expectNear(play.getPosition('Bob').x, -2.5 * Math.sin(0.2), 0.02);
      },
    );

    test('of type distance holds under a push', async () => {
      const play = await startJoint('distance', {}, { at: [0, 2] });
      play.run(1);
      expectVector(play.getPosition('Bob'), [0, 2]);
    });

    test.each([
      [[0, 2], 1],
      [[0, -2], -3],
    ])('of type distance from %j stops at its limit', async (at, expectedY) => {
      const play = await startJoint(
        'distance',
        { hasLimit: true, limit: { min: 1, max: 3 } },
        { at },
      );
      play.run(2);
      expectVector(play.getPosition('Bob'), [0, expectedY], 0.03);
    });

    test.each([
      ['distance', { length: 2 }],
      ['prismatic', { slideAxis: createVector(0, -1) }],
    ])('of type %s with a spring stretches by g / ω²', async (type, params) => {
      const play = await startJoint(
        type,
        { ...params, hasSpring: true, springFrequency: 1, springDamping: 1 },
        { at: [0, -2] },
      );
      play.run(3);
      expectNear(play.getPosition('Bob').y, -2 - 10 / (2 * Math.PI) ** 2, 0.02);
    });

    test('of type prismatic slides along its axis at g sin θ', async () => {
      const play = await startJoint('prismatic', { slideAxis: createVector(1, 1) }, { at: [0, 0] });
      play.run(1);
      expectVector(play.getPosition('Bob'), [-2.5, -2.5], 0.03);
    });

    test('of type prismatic stops at its limit', async () => {
      const play = await startJoint(
        'prismatic',
        { slideAxis: createVector(0, 1), hasLimit: true, limit: { min: -1, max: 1 } },
        { at: [0, 0] },
      );
      play.run(2);
      expectVector(play.getPosition('Bob'), [0, -1], 0.02);
    });

    test('of type revolute stops at its limit', async () => {
      const play = await startJoint(
        'revolute',
        { hasLimit: true, limit: { min: -30, max: 30 } },
        { size: [1, 1, 1] },
      );
      play.run(3);
      expectVector(play.getPosition('Bob'), [Math.sqrt(3), -1], 0.05);
    });

    test('of type revolute with a spring returns to its angle', async () => {
      const play = await startJoint(
        'revolute',
        { hasSpring: true, springDamping: 1 },
        { at: [0, 0], size: [1, 1, 1] },
      );
      play.api.setAngularVelocity(play.find('Bob'), createVector(0, 0, 300));
      play.run(2);
      expectNear(play.api.getRotation(play.find('Bob')).z, 0, 1);
    });

    test.each([
      ['prismatic', 1, [3, 0]],
      ['distance', 1, [3, 0]],
    ])('of type %s runs its motor at %d a second', async (type, motorSpeed, expected) => {
      const play = await startJoint(
        type,
        { hasMotor: true, motorSpeed },
        { gravityY: 0, size: [1, 1, 1] },
      );
      play.run(1);
      expectVector(play.getPosition('Bob'), expected, 0.1);
    });

    test('of type revolute reaches its motor speed', async () => {
      const play = await startJoint(
        'revolute',
        { hasMotor: true, motorSpeed: 90 },
        { gravityY: 0, size: [1, 1, 1] },
      );
      play.run(1);
      expectVector(play.api.getAngularVelocity(play.find('Bob')), [0, 0, 90], 1);
    });

    test('has a motor that cannot exceed its force', async () => {
      const play = await startJoint(
        'prismatic',
        { hasMotor: true, motorSpeed: 100, maxMotorForce: 2 },
        { gravityY: 0 },
      );
      play.run(1);
      expectNear(play.getVelocity('Bob').x, 2, 0.05);
    });

    test('of type weld holds a body out against gravity until it is removed', async () => {
      const play = await startJoint('weld', {}, { size: [1, 1, 1] });
      play.run(1);
      expectVector(play.getPosition('Bob'), [2, 0], 0.05);
      play.api.removeJoints(play.find('Bob'), null);
      play.run(1);
      expectNear(play.getPosition('Bob').y, -5, 0.1);
    });

    test('in a prefab connects the elements of each copy', async () => {
      const scene = createScene();
      const anchor = scene.addPrefab('Swing');
      scene.addJoint(
        anchor,
        scene.add('Seat', { parent: anchor, at: [2, 0], body: {} }),
        'distance',
      );
      const play = await scene.start();
      const swings = [10, 20].map((x) => play.api.spawn('Swing', createVector(x)));
      play.run(0.5);
      for (const swing of swings)
        expectNear(
          getDistance(
            swing.getPosition(createVector()),
            swing.children[0].getPosition(createVector()),
          ),
          2,
          0.02,
        );
    });
  });
});
