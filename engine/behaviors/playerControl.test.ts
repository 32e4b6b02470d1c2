import { describe, expect, test } from '@jest/globals';

import { expectNear, expectVector, measureRange } from '../runtime/testing/matchers';
import { pressButton, pushStick, swipe, touch } from '../runtime/testing/playerInput';
import { DIMENSIONS, TestScene } from '../runtime/testing/TestScene';
import { createVector, getLength } from '../runtime/vectorMath';
import { createFixtures } from './testing/sceneFixtures';

describe.each(DIMENSIONS)('in %s', (dimension) => {
  const { at, startWith } = createFixtures(dimension);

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

    test('keeps its heading without faceMovement', async () => {
      const play = await startWith({ topDownController: { faceMovement: false } });
      pushStick(play, 0, 1);
      play.run(0.5);
      expectNear(play.hero.getAngle(), 0, 0.01);
    });

    test('gains speed at its acceleration, up to its speed', async () => {
      const play = await startWith({ topDownController: { speed: 3, acceleration: 4 } });
      pushStick(play, 1);
      play.run(0.5);
      expectVector(play.getVelocity('Hero'), [2, 0]);
      play.run(1);
      expectVector(play.getVelocity('Hero'), [3, 0]);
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

    test('stays level without tiltWithVelocity', async () => {
      const play = await startBird({ tiltWithVelocity: false });
      play.run(0.5);
      expectNear(play.api.getForward(play.hero).y, 0, 1e-6);
    });
  });

  describe('gridMovement', () => {
    async function swipeRight(build, params = {}) {
      const play = await startWith(
        { gridMovement: { cellSize: 2, stepDuration: 0.2, ...params } },
        build,
      );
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

    test('is halfway after half of its step duration', async () => {
      const play = await swipeRight(undefined, { stepDuration: 1 });
      expectVector(play.getPosition('Hero'), [1, 0], 0.05);
    });

    test.each([
      [{ blockingTag: 'wall' }, 2, 2],
      [{ blockingTag: 'barrel' }, 0, 2],
      [{ pushableTag: 'barrel' }, 2, 4],
    ])('with %j ends at x = %d, and a barrel ahead at x = %d', async (params, heroX, barrelX) => {
      const play = await swipeRight(
        (scene) => scene.addSolid('Barrel', { at: [2, 0], tags: ['barrel'] }),
        params,
      );
      expectVector(play.getPosition('Hero'), [heroX, 0]);
      expectVector(play.getPosition('Barrel'), [barrelX, 0]);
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

    test('reaches two lanes to a side with five lanes', async () => {
      const play = await startWith({ laneRunner: { laneCount: 5, laneWidth: 1 } });
      for (let count = 0; count < 3; count += 1) {
        swipe(play, ...(dimension === '2d' ? [0, 200] : [-200, 0]));
        play.run(0.3);
      }
      expectNear(play.getPosition('Hero')[dimension === '2d' ? 'y' : 'x'], -2, 1e-6);
    });
  });
});

describe('firstPersonController', () => {
  async function startWalker(params = {}) {
    const scene = new TestScene('3d');
    scene.addGround();
    scene.add('Hero', {
      at: [0, 1],
      size: [0.6, 2, 0.6],
      behaviors: { firstPersonController: params },
    });
    const play = await scene.start();
    play.step(3);
    return { ...play, getCamera: () => play.game.world.camera.entity };
  }

  test('puts the camera at eye height', async () => {
    const play = await startWalker({ eyeHeight: 1.7 });
    expectVector(play.api.getPosition(play.getCamera()), [0, 1.7, 0], 0.02);
  });

  test('turns right by the drag times its sensitivity, and walks where it looks', async () => {
    const play = await startWalker({ lookSensitivity: 0.3 });
    swipe(play, 300, 0);
    pushStick(play, 0, 1);
    play.run(0.5);
    expectVector(play.api.getForward(play.getCamera()), [-1, 0, 0]);
    expectVector(play.getVelocity('Hero'), [-5, 0, 0], 0.05);
  });

  test('looks up no farther than its pitch limit', async () => {
    const play = await startWalker({ pitchLimit: 30 });
    swipe(play, 0, -700);
    expectNear(play.api.getForward(play.getCamera()).y, 0.5, 0.01);
  });
});
