import { describe, expect, test } from '@jest/globals';

import { expectNear, expectVector, measureRange } from '../runtime/testing/matchers';
import { DIMENSIONS, TestScene } from '../runtime/testing/TestScene';
import { createVector, getLength } from '../runtime/vectorMath';
import { inPlane, pressButton, pushStick, swipe, touch } from '../runtime/testing/playerInput';

describe.each(DIMENSIONS)('in %s', (dimension) => {
  const at = (...coordinates) => inPlane(dimension, ...coordinates);
  async function startWith(behaviors, build = () => {}, { gravityY = 0, ...fields } = {}) {
    const scene = new TestScene(dimension, { gravityY });
    const recorded = build(scene, scene.add('Hero', { behaviors, ...fields }));
    const play = await scene.start();
    play.step();
    return { ...play, recorded, hero: play.find('Hero') };
  }

  describe('topDownController', () => {
    test.each([
      ['free', [4, 3]],
      ['eightWay', [5 * Math.SQRT1_2, 5 * Math.SQRT1_2]],
      ['fourWay', [5, 0]],
    ])('in mode %s follows the stick at its speed', async (directionMode, expected) => {
      const play = await startWith({ topDownController: { directionMode } });
      pushStick(play, 0.8, 0.6);
      play.run(0.5);
      expectVector(play.getVelocity('Hero'), at(...expected));
    });

    test('slides along a wall', async () => {
      const play = await startWith({ topDownController: {} }, (scene) =>
        scene.addSolid('Wall', { at: [1.5, 0], size: [1, 50, 50] }),
      );
      pushStick(play, 0.8, 0.6);
      play.run(2);
      expectVector(play.getVelocity('Hero'), at(0, 3), 0.1);
    });

    test('faces its movement', async () => {
      const play = await startWith({ topDownController: { faceMovement: true } });
      pushStick(play, 0, 1);
      play.run(0.5);
      expectVector(play.api.getForward(play.hero), at(0, 1));
    });
  });

  describe('vehicleController', () => {
    const getSpeed = (play) => play.api['vehicleController.getSpeed'](play.hero);

    test('accelerates up to its top speed', async () => {
      const play = await startWith({ vehicleController: { acceleration: 4, maxSpeed: 6 } });
      pushStick(play, 0, 1);
      play.run(1);
      expectNear(getSpeed(play), 4, 0.05);
      play.run(1);
      expectNear(getSpeed(play), 6, 0.05);
    });

    test('steers right at its steering rate, and only while it moves', async () => {
      const play = await startWith({ vehicleController: { steeringRate: 100 } });
      pushStick(play, 1, 0);
      play.run(0.5);
      expectNear(play.hero.getAngle(), 0, 0.01);
      pushStick(play, 0, 1);
      play.run(1);
      pushStick(play, 0.6, 0.8);
      play.run(1);
      expectNear(play.hero.getAngle(), -60, 1);
    });

    test('loses sideways speed at its lateral friction', async () => {
      const play = await startWith({ vehicleController: { lateralFriction: 1 } });
      play.api.setVelocity(play.hero, dimension === '2d' ? createVector(0, 5) : createVector(5));
      play.run(1);
      expectNear(getLength(play.getVelocity('Hero')), 5 / Math.E, 0.02);
    });
  });

  describe('tapImpulse', () => {
    const startBird = (params) =>
      startWith({ tapImpulse: params }, (scene, hero) => scene.record(hero, 'tapImpulse.flapped'), {
        gravityY: -10,
      });

    test('sets its velocity on a tap, and tilts up', async () => {
      const play = await startBird({ velocity: createVector(2, 8) });
      play.run(0.3);
      touch(play, 'press', [0, 0]);
      expectVector(play.getVelocity('Hero'), [2, 8 - 22 / 60], 0.02);
      play.step(9);
      expect(play.api.getForward(play.hero).y).toBeGreaterThan(0.2);
    });

    test('falls no faster than its limit', async () => {
      const play = await startBird({ maxFallSpeed: 3 });
      play.run(1);
      expectNear(play.getVelocity('Hero').y, -3, 0.4);
    });

    test.each([
      [false, 1],
      [true, 5],
    ])(
      'with holdToRepeat %s flaps %d times in a held second',
      async (holdToRepeat, expectedCount) => {
        const play = await startBird({ holdToRepeat });
        pressButton(play, 'jump', 58);
        expect(play.recorded).toHaveLength(expectedCount);
      },
    );
  });

  describe('gridMovement', () => {
    async function swipeRight(build) {
      const play = await startWith({ gridMovement: { cellSize: 2, stepDuration: 0.2 } }, build);
      swipe(play, 200, 0);
      play.run(0.5);
      return play;
    }

    test('moves one cell for a swipe', async () => {
      const play = await swipeRight();
      swipe(play, 0, -200);
      play.run(0.2);
      expectVector(play.getPosition('Hero'), at(2, 2), 1e-6);
    });

    test('is stopped by a solid', async () => {
      const play = await swipeRight(
        (scene, hero) =>
          scene.addSolid('Wall', { at: [2, 0] }) && scene.record(hero, 'gridMovement.blocked'),
      );
      expect(play.recorded).toEqual([['Wall']]);
      expectVector(play.getPosition('Hero'), [0, 0]);
    });

    test.each([
      [[2], 2],
      [[2, 4], 0],
    ])('pushes crates at %j by %d m', async (positions, expectedOffset) => {
      const play = await swipeRight((scene) =>
        positions.map((x) => scene.addSolid('Crate', { at: [x, 0], tags: ['crate'] })),
      );
      expectVector(play.getPosition('Crate'), [2 + expectedOffset, 0]);
    });
  });

  describe('laneRunner', () => {
    test('runs forward, faster and faster', async () => {
      const play = await startWith({ laneRunner: { speed: 4, speedIncrease: 2 } });
      play.step(59);
      expectVector(play.getPosition('Hero'), dimension === '2d' ? [5, 0] : [0, 0, -5], 0.05);
    });

    test('changes lane on a swipe, but not beyond the last', async () => {
      const play = await startWith({ laneRunner: { laneWidth: 3 } });
      for (let count = 0; count < 2; count += 1) {
        swipe(play, ...(dimension === '2d' ? [0, -200] : [200, 0]));
        play.run(0.3);
      }
      expectNear(play.getPosition('Hero')[dimension === '2d' ? 'y' : 'x'], 3, 1e-6);
    });

    test('hops to its jump height', async () => {
      const play = await startWith({ laneRunner: { jumpHeight: 2 } });
      pressButton(play, 'jump');
      expectNear(measureRange(play, 1, () => play.getPosition('Hero').y).max, 2, 0.01);
    });
  });

  describe('tapButton', () => {
    test('shrinks, holds its action, plays its sound and vibrates while pressed', async () => {
      const play = await startWith({}, (scene) =>
        scene.add('Button', {
          behaviors: {
            tapButton: {
              inputAction: 'jump',
              pressedScale: 0.5,
              vibrate: true,
              sound: scene.addSound('click').id,
            },
          },
        }),
      );
      touch(play, 'press', [0, 0]);
      expect([play.api.getScale(play.find('Button')).x, play.api.isActionDown('jump')]).toEqual([
        0.5,
        true,
      ]);
      expect([play.host.playSound, play.host.vibrate].map(({ mock }) => mock.calls.length)).toEqual(
        [1, 1],
      );
      touch(play, 'release', [0, 0]);
      expect([play.api.getScale(play.find('Button')).x, play.api.isActionDown('jump')]).toEqual([
        1,
        false,
      ]);
    });

    test.each([
      [0, 1],
      [3, 0],
    ])('released at x = %d broadcasts its message %d times', async (x, expectedCount) => {
      const play = await startWith({ tapButton: { message: 'go' } }, (scene) =>
        scene.record(null, 'message', { message: 'go' }),
      );
      touch(play, 'press', [0, 0]);
      touch(play, 'release', [x, 0]);
      expect(play.recorded).toHaveLength(expectedCount);
    });
  });

  describe('draggable', () => {
    async function dragTo(destination, params, build, fields) {
      const play = await startWith({ draggable: params }, build, fields);
      touch(play, 'press', [0, 0]);
      touch(play, 'move', destination);
      return play;
    }

    test.each([
      [{}, [2.2, 1.3]],
      [{ axes: 'horizontal' }, [2.2, 0]],
      [{ snapSize: 1 }, [2, 1]],
    ])('with %j follows the finger to %j', async (params, expected) => {
      expectVector((await dragTo(at(2.2, 1.3), params)).getPosition('Hero'), at(...expected));
    });

    test.each([
      [2, 2, [['Slot']]],
      [-2, 0, []],
    ])('released at x = %d ends at x = %d', async (x, expectedX, expectedDrops) => {
      const play = await dragTo(
        [x, 0],
        { dropTag: 'slot', returnOnMiss: true },
        (scene, hero) =>
          scene.add('Slot', { at: [2, 0], tags: ['slot'] }) &&
          scene.record(hero, 'draggable.dropped'),
      );
      touch(play, 'release', [x, 0]);
      expectVector(play.getPosition('Hero'), [expectedX, 0]);
      expect(play.recorded).toEqual(expectedDrops);
    });

    test('pulls a dynamic body, which a wall stops', async () => {
      const play = await dragTo(
        [4, 0],
        {},
        (scene) => scene.addSolid('Wall', { at: [2, 0], size: [1, 9, 9] }),
        { body: { locksRotation: true } },
      );
      play.run(1);
      expectNear(play.getPosition('Hero').x, 1, 0.1);
    });

    test.each([true, false])(
      'with throwOnRelease %s keeps or drops its speed',
      async (throwOnRelease) => {
        const play = await dragTo([1, 0], { throwOnRelease }, undefined, { body: {} });
        touch(play, 'release', [1, 0]);
        expect(play.getVelocity('Hero').x > 1).toBe(throwOnRelease);
      },
    );
  });

  describe('slingshot', () => {
    async function pull(params) {
      const play = await startWith(
        { slingshot: { launchImpulse: 10, maxDistance: 2, reloadTime: 0.5, ...params } },
        (scene, hero) => scene.record(hero, 'slingshot.emptied'),
        { gravityY: -10 },
      );
      touch(play, 'press', [0, 0]);
      touch(play, 'move', [-3, 0]);
      return play;
    }

    test('launches along the previewed arc, at the impulse of the longest pull', async () => {
      const play = await pull({ reloadTime: 9 });
      expectVector(play.getPosition('Hero'), [-2, 0]);
      // The tenth dot is 0.7 s into the flight.
      const dot = {
        ...play.api.getPosition(
          play.game.world.listInTreeOrder().filter(({ name }) => name === 'dot')[9],
        ),
      };
      touch(play, 'release', [-3, 0]);
      expectNear(getLength(play.getVelocity('Hero')), 10, 0.1);
      play.step(41);
      expectVector(play.getPosition('Hero'), [dot.x, dot.y, dot.z], 0.05);
    });

    test('shows no arc without showTrajectory', async () => {
      expect((await pull({ showTrajectory: false })).find('dot')?.name).toBeUndefined();
    });

    test.each([
      [2, true, 0],
      [1, false, 1],
    ])('with %d shots reloads: %s', async (shotCount, isReloaded, expectedEmptiedCount) => {
      const play = await pull({ shotCount });
      touch(play, 'release', [-3, 0]);
      play.run(1);
      expect([getLength(play.getPosition('Hero')) < 1e-6, play.recorded.length]).toEqual([
        isReloaded,
        expectedEmptiedCount,
      ]);
    });
  });

  describe('moveToTouch', () => {
    test('travels at its speed', async () => {
      const play = await startWith({ moveToTouch: { speed: 2 } });
      touch(play, 'press', [3, 0]);
      play.step(59);
      expectVector(play.getPosition('Hero'), [2, 0]);
    });

    test.each([
      [{}, [0, 3]],
      [{ followWhileHeld: false }, [3, 1]],
      [{ stopDistance: 1 }, [0, 2]],
      [{ axes: 'horizontal' }, [0, 0]],
    ])('with %j ends at %j', async (params, expected) => {
      const play = await startWith({ moveToTouch: params });
      touch(play, 'press', at(3, 1));
      touch(play, 'move', at(0, 3));
      play.run(1);
      expectVector(play.getPosition('Hero'), at(...expected), 0.05);
    });
  });

  describe('aimControl', () => {
    test('turns towards the stick at its turn speed', async () => {
      const play = await startWith({ aimControl: { turnSpeed: 60 } });
      pushStick(play, ...(dimension === '2d' ? [0, 1] : [1, 0]), 'aim');
      play.run(0.5);
      expectNear(play.hero.getAngle(), 30, 0.01);
    });

    test.each([true, false])(
      'turns towards the finger, and with fireWhileAiming %s fires or not',
      async (fireWhileAiming) => {
        const play = await startWith({ aimControl: { fireWhileAiming }, weapon: {} });
        touch(play, 'press', [-3, 0]);
        play.run(0.5);
        expectVector(play.api.getForward(play.hero), [-1, 0]);
        expect(play.find('projectile') !== null).toBe(fireWhileAiming);
      },
    );
  });

  test.each([
    [{}, [3, 4]],
    [{ deadZone: 0.25 }, [1.5, 2]],
    [{ axes: 'horizontal' }, [3, 0]],
    [{ calibrateOnStart: true }, [0, 0]],
  ])('tiltControl with %j reaches the velocity %j in a second', async (params, expected) => {
    const play = await startWith(
      { tiltControl: { strength: 10, deadZone: 0, calibrateOnStart: false, ...params } },
      undefined,
      { body: {} },
    );
    play.game.input.setTilt(0.3, 0.4);
    play.run(1);
    expectVector(play.getVelocity('Hero'), at(...expected), 0.02);
  });
});
