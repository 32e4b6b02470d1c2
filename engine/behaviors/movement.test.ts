import { describe, expect, test } from '@jest/globals';

import { expectNear, expectVector } from '../runtime/testing/matchers';
import { DIMENSIONS, TestScene } from '../runtime/testing/TestScene';
import { createVector, getDistance } from '../runtime/vectorMath';
import { addPlayer, createFixtures } from './testing/sceneFixtures';

describe.each(DIMENSIONS)('in %s', (dimension) => {
  const { runWith, startScene } = createFixtures(dimension);

  describe('linearMovement', () => {
    test('covers vt + at²/2', async () => {
      const play = await runWith(2, {
        linearMovement: { velocity: createVector(1, 2), acceleration: createVector(1) },
      });
      expectVector(play.getActorPosition(), [4, 4], 0.03);
    });

    test('moves along its own axes with localSpace', async () => {
      expectVector(
        (
          await runWith(1, { linearMovement: { localSpace: true } }, undefined, { rot: [0, 0, 90] })
        ).getActorPosition(),
        [0, 2],
      );
    });

    test('reflects off its bounce tag', async () => {
      const play = await runWith(
        2,
        { linearMovement: { velocity: createVector(2, 1), bounceTag: 'wall' } },
        (scene) => scene.addSolid('Wall', { at: [3, 0], size: [1, 20, 20], tags: ['wall'] }),
      );
      expectVector(play.getActorPosition(), [0, 2], 0.1);
    });

    test.each([
      [
        'a new velocity',
        ({ api, actor }) => api.setBehaviorParameter(actor, 'linearMovement', 'velocity.x', -3),
        -1,
      ],
      [
        'an acceleration',
        ({ api, actor }) => api.setBehaviorParameter(actor, 'linearMovement', 'acceleration.x', 2),
        5,
      ],
      [
        'being disabled',
        ({ api, actor }) => api.setBehaviorEnabled(actor, 'linearMovement', false),
        2,
      ],
      ['its element being disabled', ({ api, actor }) => api.setEnabled(actor, false), 2],
      [
        'getting a turned parent',
        ({ api, actor, find }) => api.setParent(actor, find('Player')),
        4,
      ],
    ])('responds to %s while it moves', async (_, change, expectedX) => {
      const play = await runWith(1, { linearMovement: {} }, addPlayer([], { rot: [0, 0, 90] }));
      change(play);
      play.run(1);
      expectVector(play.getActorPosition(), [expectedX, 0], 0.02);
    });

    test('passes no motion on to the element that takes its slot', async () => {
      const play = await runWith(0.1, { linearMovement: {} }, (scene) => scene.addPrefab('Rock'));
      play.api.destroy(play.actor);
      play.step();
      play.api.spawn('Rock', createVector());
      play.run(1);
      expectVector(play.getPosition('Rock'), [0, 0], 0);
    });
  });

  describe('oscillate', () => {
    test.each([
      ['sine', Math.SQRT1_2],
      ['triangle', 0.5],
      ['square', 1],
      ['sawtooth', 0.25],
    ])(
      'with a %s wave is at %d of its amplitude after an eighth of its period',
      async (waveform, expected) => {
        const play = await runWith(0.5, {
          oscillate: { waveform, amplitude: 2, period: 4, direction: createVector(3) },
        });
        expectVector(play.getActorPosition(), [2 * expected, 0]);
      },
    );

    test('varies the angle', async () => {
      expectNear(
        (
          await runWith(0.5, { oscillate: { property: 'angle', angleAmplitude: 40 } })
        ).actor.getAngle(),
        40,
        0.01,
      );
    });

    test('varies the scale', async () => {
      const play = await runWith(
        0.5,
        { oscillate: { property: 'scale', scaleAmplitude: 0.5 } },
        undefined,
        { size: [2, 2] },
      );
      expectNear(play.api.getScale(play.actor).x, 3, 0.01);
    });

    test('starts copies at different phases with randomPhase', async () => {
      const behaviors = { oscillate: { randomPhase: true } };
      const play = await runWith(0.1, behaviors, (scene) => scene.add('Twin', { behaviors }));
      expect(getDistance(play.getActorPosition(), play.getPosition('Twin'))).toBeGreaterThan(0.01);
    });
  });

  describe('constantRotation', () => {
    test('turns at its rate about its axis', async () => {
      const play = await runWith(0.5, { constantRotation: { degreesPerSecond: -80, axis: 'x' } });
      expectVector(
        play.api.getRotation(play.actor),
        dimension === '2d' ? [0, 0, -40] : [-40, 0, 0],
      );
    });

    test('gives a tilted element the orientation of the same angles set directly', async () => {
      const play = await runWith(
        0.5,
        { constantRotation: { degreesPerSecond: 80 } },
        addPlayer([], { rot: dimension === '2d' ? [0, 0, 50] : [30, 40, 10] }),
        { rot: [30, 0, 10] },
      );
      const { x, y, z } = play.find('Player').convertPointToWorld(createVector(1, 2, 3));
      expectVector(play.actor.convertPointToWorld(createVector(1, 2, 3)), [x, y, z], 1e-6);
    });
  });

  test.each([
    [{ loopMode: 'once' }, 9, [3, 4]],
    [{ loopMode: 'pingPong' }, 9, [3, 2]],
    [{ loopMode: 'loop' }, 9.5, [1.5, 2]],
    [{ waitTime: 1 }, 5, [3, 1]],
    [{ easing: 'easeIn' }, 1.5, [0.75, 0]],
  ])('followPath with %j is after %d s at %j', async (params, seconds, [x, y]) => {
    const play = await runWith(
      seconds,
      { followPath: { waypoints: [createVector(3), createVector(3, 4)], speed: 1, ...params } },
      undefined,
      { at: [10, 0], size: [2, 2] },
    );
    expectVector(play.getActorPosition(), [10 + x, y], 0.03);
  });

  test('orbitTarget circles its target from its start angle', async () => {
    const scene = new TestScene(dimension);
    scene.add('Moon', {
      behaviors: {
        orbitTarget: {
          target: scene.add('Planet', { at: [5, 0] }).id,
          radius: 3,
          period: 4,
          startAngle: 90,
        },
      },
    });
    const play = await scene.start();
    play.run(1);
    expectVector(play.getPosition('Moon'), dimension === '2d' ? [2, 0] : [5, 0, -3]);
  });

  test.each([
    [2, 1],
    [-2, -1],
  ])(
    'orbitTarget with a period of %d s makes %d quarter turns in half a second',
    async (period, sign) => {
      const play = await runWith(0.5, { orbitTarget: { period } });
      expectVector(play.getActorPosition(), dimension === '2d' ? [0, 2 * sign] : [2 * sign, 0]);
    },
  );

  describe('attachToElement', () => {
    test.each([
      [false, [5, 1]],
      [true, [4, 0]],
    ])('with inheritRotation %s stays at %j', async (inheritRotation, expected) => {
      const play = await runWith(
        0.1,
        { attachToElement: { inheritRotation } },
        addPlayer([5, 0], { rot: [0, 0, 90] }),
      );
      expectVector(play.getActorPosition(), expected);
    });

    test.each([true, false])(
      'with destroyWithTarget %s goes or stays',
      async (destroyWithTarget) => {
        const play = await runWith(
          0.1,
          { attachToElement: { destroyWithTarget } },
          addPlayer([5, 0]),
        );
        play.api.destroy(play.find('Player'));
        play.step(2);
        expect(play.find('Actor') === null).toBe(destroyWithTarget);
      },
    );

    test('follows the node that the host poses', async () => {
      const play = await runWith(0, { attachToElement: { nodeName: 'hand' } }, addPlayer([5, 0]));
      play.host.getModelNodeMatrix = (_, name, matrix) => (
        matrix.set([1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 2, 0, 0, 1]),
        name === 'hand'
      );
      play.step();
      expectVector(play.getActorPosition(), [7, 1]);
    });

    test('keeps its offset from its target, rather than from the player', async () => {
      const play = await startScene((scene) => {
        addPlayer([5, 0])(scene);
        const target = scene.add('Cart', { behaviors: { linearMovement: {} } }).id;
        scene.add('Lamp', {
          behaviors: { attachToElement: { target, offset: createVector(1, 3) } },
        });
      });
      play.run(1);
      expectVector(play.getPosition('Lamp'), [3, 3]);
    });
  });

  describe('keepInBounds', () => {
    test('holds the element inside a region, less the margin', async () => {
      const play = await runWith(3, {
        linearMovement: {},
        keepInBounds: { boundsSource: 'region', boundsMax: createVector(3, 3, 3), margin: 0.5 },
      });
      expectVector(play.getActorPosition(), [2, 0]);
    });

    test('holds the element inside the view', async () => {
      const play = await runWith(6, { linearMovement: {}, keepInBounds: {} });
      expectNear(
        play.game.cameraView.projectPoint(
          { ...play.getActorPosition(), x: play.getActorPosition().x + 0.5 },
          createVector(),
        ).x,
        900,
        1,
      );
    });

    test('holds the element above the minimum of a region', async () => {
      const play = await runWith(3, {
        linearMovement: { velocity: createVector(-2) },
        keepInBounds: { boundsSource: 'region', boundsMin: createVector(-3, -3, -3) },
      });
      expectVector(play.getActorPosition(), [-2.5, 0]);
    });
  });
});

test.each([
  [{}, -4],
  [{ margin: 2 }, 6],
  [{ axes: 'vertical' }, 6],
])(
  'screenWrap with %j is at x = %d after moving 6 m in a view 9 m wide',
  async (params, expectedX) => {
    const scene = new TestScene();
    scene.add('Ship', { behaviors: { linearMovement: {}, screenWrap: params } });
    const play = await scene.start();
    play.run(3);
    expectVector(play.getPosition('Ship'), [expectedX, 0]);
  },
);
