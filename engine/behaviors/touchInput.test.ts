import { describe, expect, test } from '@jest/globals';

import { expectNear, expectVector } from '../runtime/testing/matchers';
import { pushStick, touch } from '../runtime/testing/playerInput';
import { DIMENSIONS } from '../runtime/testing/TestScene';
import { getLength } from '../runtime/vectorMath';
import { createFixtures } from './testing/sceneFixtures';

describe.each(DIMENSIONS)('in %s', (dimension) => {
  const { at, startWith } = createFixtures(dimension);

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

    test('wakes a sleeping body and brings it to the finger', async () => {
      const play = await startWith({ draggable: {} }, undefined, { body: {} });
      touch(play, 'press', [0, 0]);
      play.run(5);
      touch(play, 'move', [3, 0]);
      play.run(1);
      expectVector(play.getPosition('Hero'), [3, 0], 0.02);
    });

    test('lets a plank hang from the end that the finger holds', async () => {
      const play = await startWith({ draggable: {} }, undefined, {
        size: [3, 0.2, 0.2],
        body: {},
        gravityY: -10,
      });
      touch(play, 'press', [1.2, 0]);
      play.run(10);
      // The joint's friction of 2 N·m can hold a weight of 10 N up to 0.2 m aside.
      expectVector(play.getPosition('Hero'), [1.2, -1.2], 0.2);
    });

    test('holds a snapped body on its grid against gravity', async () => {
      const play = await dragTo([2.2, 0], { snapSize: 1 }, undefined, { body: {}, gravityY: -10 });
      play.run(1);
      expectVector(play.getPosition('Hero'), [2, 0], 0.02);
    });

    test('leaves no anchor behind when it is destroyed during a drag', async () => {
      const play = await dragTo([1, 0], {}, undefined, { body: {} });
      play.api.destroy(play.hero);
      play.step(2);
      expect(play.game.world.listInTreeOrder().map(({ name }) => name)).toEqual([]);
    });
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

    test.each([
      [1, 1, 1],
      [1, 0, 0],
      [3, 1, 0],
    ])(
      'pressed at x = %d beside the shot and dragged by %d m, launches %d times',
      async (x, distance, expectedCount) => {
        const play = await startWith({ slingshot: {} }, (scene, hero) =>
          scene.record(hero, 'slingshot.launched'),
        );
        touch(play, 'press', [x, 0]);
        touch(play, 'release', [x - distance, 0]);
        expect(play.recorded).toHaveLength(expectedCount);
      },
    );

    test('cannot be pulled beyond its maximum distance', async () => {
      expectVector((await pull({ maxDistance: 1 })).getPosition('Hero'), [-1, 0]);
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
