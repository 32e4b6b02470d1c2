import { describe, expect, test } from '@jest/globals';

import { expectNear, expectVector, measureRange } from '../runtime/testing/matchers';
import { DIMENSIONS, TestScene } from '../runtime/testing/TestScene';
import { createVector, getDistance, getLength } from '../runtime/vectorMath';
import { inPlane } from '../runtime/testing/playerInput';

describe.each(DIMENSIONS)('in %s', (dimension) => {
  const at = (...coordinates) => inPlane(dimension, ...coordinates);
  /** Rotates an element to face +x. */
  const facingRight = dimension === '2d' ? [] : [0, 90];
  async function runWith(seconds, behaviors, build = () => {}, fields = {}) {
    const scene = new TestScene(dimension);
    const recorded = build(scene, scene.add('Actor', { behaviors, ...fields }));
    const play = await scene.start();
    play.run(seconds);
    return {
      ...play,
      recorded,
      actor: play.find('Actor'),
      getActorPosition: () => play.getPosition('Actor'),
    };
  }
  const addPlayer =
    (position, fields = {}) =>
    (scene) =>
      scene.add('Player', { at: position, tags: ['player'], ...fields });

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
  });

  describe('patrol', () => {
    const addFloor = (scene) => scene.addSolid('Floor', { at: [0, -0.5], size: [8, 1, 8] });
    async function measurePatrol(params, build, fields = {}) {
      const play = await runWith(0, { patrol: params }, build, {
        at: [0, 0.5],
        rot: facingRight,
        ...fields,
      });
      return measureRange(play, 8, () => play.getActorPosition().x);
    }

    test('walks its distance to each side', async () => {
      const { min, max } = await measurePatrol({ maxDistance: 2 });
      expectVector(createVector(min, max), [-2, 2], 0.05);
    });

    test.each([null, {}])('with body %j turns at a wall and at a ledge', async (body) => {
      const { min, max } = await measurePatrol(
        { maxDistance: 0 },
        (scene) => [addFloor(scene), scene.addSolid('Wall', { at: [3, 1], size: [1, 2, 8] })],
        { body },
      );
      expectVector(createVector(min, max), [-3.5, 2], 0.15);
    });

    test('walks past a ledge without turnAtLedge', async () => {
      expectNear(
        (await measurePatrol({ maxDistance: 0, turnAtLedge: false }, addFloor)).max,
        16,
        0.1,
      );
    });

    test('waits at each end', async () => {
      expectNear(
        (
          await runWith(2.5, { patrol: { maxDistance: 2, waitTime: 1 } }, undefined, {
            rot: facingRight,
          })
        ).getActorPosition().x,
        1,
        0.08,
      );
    });
  });

  describe('chaseTarget', () => {
    test.each([
      [{}, 1, 3],
      [{ stopDistance: 2 }, 3, 3],
      [{ steeringMode: 'flee' }, 1, -3],
      [{ range: 4 }, 1, 0],
    ])('with %j is after %d s at x = %d', async (params, seconds, expectedX) => {
      expectVector(
        (await runWith(seconds, { chaseTarget: params }, addPlayer([5, 0]))).getActorPosition(),
        [expectedX, 0],
      );
    });

    test('keeps apart from other chasers', async () => {
      const behaviors = { chaseTarget: { separation: 2 } };
      const play = await runWith(4, behaviors, (scene) => [
        addPlayer([5, 0])(scene),
        scene.add('Twin', { behaviors }),
      ]);
      expect(getDistance(play.getActorPosition(), play.getPosition('Twin'))).toBeGreaterThan(1.2);
    });
  });

  describe('pathfinding', () => {
    const addMaze = (scene, actor) => {
      addPlayer(at(6.5, 0.5, 0.5))(scene);
      if (dimension === '3d') scene.addGround();
      scene.addSolid('Wall', {
        at: at(3.5, 0, 0.5),
        size: dimension === '2d' ? [1, 8] : [1, 1, 8],
        tags: ['wall'],
      });
      return scene.record(actor, 'pathfinding.arrived');
    };

    test.each([null, {}])('with body %j walks around a wall to its target', async (body) => {
      const play = await runWith(0, { pathfinding: { speed: 4 } }, addMaze, {
        at: at(0.5, 0.5, 0.5),
        body,
      });
      const detour = measureRange(play, 5, () =>
        Math.abs(play.getActorPosition()[dimension === '2d' ? 'y' : 'z']),
      );
      expect(detour.max).toBeGreaterThan(4.3);
      expectNear(getDistance(play.getActorPosition(), play.getPosition('Player')), 0.5, 0.05);
      expect(play.recorded).toHaveLength(1);
    });

    test('walks through what lacks its obstacle tag', async () => {
      const play = await runWith(1, { pathfinding: { speed: 4, obstacleTag: 'lava' } }, addMaze, {
        at: at(0.5, 0.5, 0.5),
      });
      expectVector(play.getActorPosition(), at(4.5, 0.5, 0.5), 0.1);
    });
  });

  test('wander roams within its radius, at its speed', async () => {
    const play = await runWith(0, {
      wander: { radius: 2, speed: 3, waitRange: { min: 0, max: 0.2 } },
    });
    const positions = Array.from({ length: 900 }, () => (play.step(), play.getActorPosition()));
    expectNear(Math.max(...positions.map(getLength)), 1.8, 0.2);
    expectNear(
      Math.max(
        ...positions.slice(1).map((position, index) => getDistance(position, positions[index])),
      ),
      3 / 60,
      1e-6,
    );
  });

  describe('lineOfSight', () => {
    test.each([
      ['ahead', [5, 0], false, true],
      ['behind', [-5, 0], false, false],
      ['out of range', [9, 0], false, false],
      ['behind a wall', [5, 0], true, false],
    ])('tells whether it sees a target %s', async (_, position, hasWall, expected) => {
      const play = await runWith(
        0.1,
        { lineOfSight: {} },
        (scene) => [addPlayer(position)(scene), hasWall && scene.addSolid('Wall', { at: [2, 0] })],
        { rot: facingRight },
      );
      expect(play.api['lineOfSight.canSeeTarget'](play.actor)).toBe(expected);
    });

    test('raises seen and lost once as a target passes', async () => {
      const play = await runWith(
        9,
        { lineOfSight: {} },
        (scene, actor) => {
          addPlayer([-3, 0], { behaviors: { linearMovement: {} } })(scene);
          return ['seen', 'lost'].map((name) => scene.record(actor, `lineOfSight.${name}`));
        },
        { rot: facingRight },
      );
      expect(play.recorded).toEqual([[['Player']], [['Player']]]);
    });
  });

  describe('faceTarget', () => {
    test.each([
      [12, 45],
      [2, 0],
    ])('with range %d turns %d degrees in half a second', async (range, expectedAngle) => {
      const play = await runWith(
        0.5,
        { faceTarget: { turnSpeed: 90, range } },
        addPlayer(dimension === '2d' ? [0, 5] : [5, 0]),
      );
      expectNear(play.actor.getAngle(), expectedAngle, 0.01);
    });

    test.each([true, false])(
      'as a turret with leadTarget %s hits or misses a crossing target',
      async (leadTarget) => {
        const target = addPlayer(at(8, -4), {
          behaviors: {
            linearMovement: { velocity: createVector(...at(0, 4)) },
            health: { maxHealth: 99 },
          },
        });
        const play = await runWith(
          2,
          { faceTarget: { leadTarget, turnSpeed: 720 }, weapon: {} },
          target,
        );
        expect(play.api['health.getHealth'](play.find('Player')) < 99).toBe(leadTarget);
      },
    );
  });
});

test('faceTarget with facesCamera turns towards the camera', async () => {
  const scene = new TestScene('3d');
  scene.add('Camera', { kind: 'camera', at: [-9, 2] });
  scene.add('Sign', { behaviors: { faceTarget: { facesCamera: true } } });
  const play = await scene.start();
  play.run(1);
  expectNear(play.find('Sign').getAngle(), -90, 0.01);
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
