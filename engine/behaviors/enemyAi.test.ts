import { describe, expect, test } from '@jest/globals';

import { expectNear, expectVector, measureRange } from '../runtime/testing/matchers';
import { pressButton } from '../runtime/testing/playerInput';
import { DIMENSIONS, TestScene } from '../runtime/testing/TestScene';
import { createVector, getDistance, getLength, setLength } from '../runtime/vectorMath';
import { addPlayer, createFixtures } from './testing/sceneFixtures';

describe.each(DIMENSIONS)('in %s', (dimension) => {
  const { at, facingRight, runWith } = createFixtures(dimension);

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

    test('walks at its speed', async () => {
      const play = await runWith(2, { patrol: { speed: 0.5 } }, undefined, { rot: facingRight });
      expectVector(play.getActorPosition(), [1, 0]);
    });
  });

  describe('chaseTarget', () => {
    test.each([
      [{}, 1, 3],
      [{ stopDistance: 2 }, 3, 3],
      [{ steeringMode: 'flee' }, 1, -3],
      [{ range: 4 }, 1, 0],
      [{ speed: 1 }, 1, 1],
      [{ targetTag: 'enemy' }, 1, 0],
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

    const measureDetour = (play) =>
      measureRange(play, 5, () =>
        Math.abs(play.getActorPosition()[dimension === '2d' ? 'y' : 'z']),
      );

    test.each([null, {}])('with body %j walks around a wall to its target', async (body) => {
      const play = await runWith(0, { pathfinding: { speed: 4 } }, addMaze, {
        at: at(0.5, 0.5, 0.5),
        body,
      });
      expect(measureDetour(play).max).toBeGreaterThan(4.3);
      expectNear(getDistance(play.getActorPosition(), play.getPosition('Player')), 0.5, 0.05);
      expect(play.recorded).toHaveLength(1);
    });

    test('walks through what lacks its obstacle tag', async () => {
      const play = await runWith(1, { pathfinding: { speed: 4, obstacleTag: 'lava' } }, addMaze, {
        at: at(0.5, 0.5, 0.5),
      });
      expectVector(play.getActorPosition(), at(4.5, 0.5, 0.5), 0.1);
    });

    test.each([
      [{ stopDistance: 2 }, 3],
      [{ targetTag: 'enemy' }, 0],
    ])('with %j ends at x = %d when the player is at x = 5', async (params, expectedX) => {
      const play = await runWith(3, { pathfinding: params }, addPlayer([5, 0]));
      expectVector(play.getActorPosition(), [expectedX, 0]);
    });

    test('passes the wall in the first free row of cells of its cell size', async () => {
      const play = await runWith(0, { pathfinding: { speed: 4, cellSize: 2 } }, addMaze, {
        at: at(0.5, 0.5, 0.5),
      });
      // The wall ends at 4, so that row spans from 4 to 6.
      expectNear(measureDetour(play).max, 5, 0.1);
    });

    test.each([
      [0.1, true],
      [2, false],
    ])(
      'with a repath interval of %d s notices a new target within a second: %s',
      async (repathInterval, expected) => {
        const play = await runWith(0.1, { pathfinding: { repathInterval } }, (scene) =>
          scene.addPrefab('Player', { tags: ['player'] }),
        );
        play.api.spawn('Player', createVector(5));
        play.run(1);
        expect(play.getActorPosition().x > 0).toBe(expected);
      },
    );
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

  test('wander rests for a time from its wait range after each walk', async () => {
    const play = await runWith(1, { wander: { speed: 6, waitRange: { min: 5, max: 5 } } });
    const restX = measureRange(play, 3.9, () => play.getActorPosition().x);
    expect(restX.max).toBe(restX.min);
    play.run(1);
    expect(play.getActorPosition().x).not.toBe(restX.min);
  });

  describe.each(['chaseTarget', 'pathfinding', 'wander'])('%s', (key) => {
    test.each([true, false])(
      'with faceMovement %s faces the way that it moves, or does not turn',
      async (faceMovement) => {
        const play = await runWith(
          0,
          { [key]: { faceMovement, speed: 0.5 } },
          addPlayer(at(-3, 4)),
        );
        const initialForward = { ...play.api.getForward(play.actor) };
        play.run(0.5);
        const { x, y, z } = faceMovement ? setLength(play.getActorPosition(), 1) : initialForward;
        expectVector(play.api.getForward(play.actor), [x, y, z]);
      },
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

    test.each([
      [{}, true],
      [{ range: 4 }, false],
      [{ fieldOfView: 60 }, false],
      [{ targetTag: 'enemy' }, false],
      [{ obstacleTag: 'smoke' }, false],
    ])(
      'with %j sees a player 5 m away, 37 degrees aside and behind a loose body: %s',
      async (params, expected) => {
        const play = await runWith(
          0.1,
          { lineOfSight: params },
          (scene) => [
            addPlayer(at(4, 3))(scene),
            scene.add('Smoke', { at: at(2, 1.5), tags: ['smoke'], body: { gravityScale: 0 } }),
          ],
          { rot: facingRight },
        );
        expect(play.api['lineOfSight.canSeeTarget'](play.actor)).toBe(expected);
      },
    );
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

    test('turns to its target tag, rather than to the player', async () => {
      const play = await runWith(2, { faceTarget: { targetTag: 'enemy' } }, (scene) => [
        addPlayer([2, 0])(scene),
        scene.add('Enemy', { at: [-5, 0], tags: ['enemy'] }),
      ]);
      expectVector(play.api.getForward(play.actor), [-1, 0]);
    });

    test('leads to the point where a shot of its projectile speed meets the target', async () => {
      const target = addPlayer(at(8, -3), {
        behaviors: { linearMovement: { velocity: createVector(...at(0, 3)) } },
      });
      const faceTarget = { leadTarget: true, projectileSpeed: 6, turnSpeed: 720 };
      const play = await runWith(1, { faceTarget }, target);
      // The target crosses at half of the shot's speed, so the sine of the lead angle is 0.5.
      expectVector(play.api.getForward(play.actor), at(Math.sqrt(3) / 2, 0.5));
    });

    test('gives its weapon back to the fire action once it is disabled', async () => {
      const play = await runWith(0.1, { faceTarget: {}, weapon: {} }, (scene, actor) =>
        scene.record(actor, 'weapon.fired'),
      );
      play.api.setBehaviorEnabled(play.actor, 'faceTarget', false);
      pressButton(play, 'fire');
      expect(play.recorded).toHaveLength(1);
    });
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
