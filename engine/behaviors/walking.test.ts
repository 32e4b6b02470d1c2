import { describe, expect, test } from '@jest/globals';

import { expectNear, expectVector, measureRange } from '../runtime/testing/matchers';
import { pressButton, pushStick } from '../runtime/testing/playerInput';
import { TestScene } from '../runtime/testing/TestScene';
import { createVector, getDistance } from '../runtime/vectorMath';
import { setTiles } from '../project/tileChunks';

describe.each([
  ['2d', 'platformerController'],
  ['3d', 'thirdPersonController'],
  ['3d', 'firstPersonController'],
])('in %s, %s', (dimension, key) => {
  /** The hero is 1 m tall, and stands at the origin unless `at` says otherwise. */
  async function startHero(params = {}, build = (scene) => scene.addGround(), at = [0, 0.5]) {
    const scene = new TestScene(dimension);
    const hero = scene.add('Hero', {
      at,
      size: [0.6, 1, 0.6],
      // Facing -z makes the stick's right the world's +x.
      rot: key === 'firstPersonController' ? [0, 180] : [],
      behaviors: { [key]: { speed: 6, jumpHeight: 2, ...params } },
    });
    build(scene, hero);
    const jumps = scene.record(hero, `${key}.jumped`);
    const landings = scene.record(hero, `${key}.landed`);
    const play = await scene.start();
    play.step(3);
    return {
      ...play,
      jumps,
      landings,
      getFootY: () => play.getPosition('Hero').y - 0.5,
      isOnGround: () => play.api[`${key}.isOnGround`](play.find('Hero')),
    };
  }
  /** Adds a ramp that rises to the right from (1, 0), 6 m long. */
  function addRamp(scene, degrees) {
    const [sine, cosine] = [
      Math.sin((degrees * Math.PI) / 180),
      Math.cos((degrees * Math.PI) / 180),
    ];
    scene.addGround();
    scene.addSolid('Ramp', {
      at: [1 + 3 * cosine + 0.5 * sine, 3 * sine - 0.5 * cosine],
      size: [6, 1, 6],
      rot: [0, 0, degrees],
    });
  }
  const addLedge = (scene) => scene.addSolid('Ledge', { at: [0, -0.5], size: [2, 1, 2] });
  function stepUntil(play, isDone) {
    for (let frame = 0; frame < 600 && !isDone(); frame += 1) play.step();
  }

  test('gains speed at its acceleration, up to its speed', async () => {
    const play = await startHero({ speed: 4, acceleration: 4 });
    pushStick(play, 1);
    play.run(0.5);
    expectNear(play.getVelocity('Hero').x, 2, 0.05);
    play.run(1);
    expectVector(play.getVelocity('Hero'), [4, 0], 0.05);
  });

  test('jumps to its jump height and lands once', async () => {
    const play = await startHero();
    play.landings.length = 0;
    pressButton(play, 'jump');
    expectNear(measureRange(play, 1.5, play.getFootY).max, 2, 0.05);
    expect([play.jumps.length, play.landings.length]).toEqual([1, 1]);
  });

  test.each([0, 1, 2])('can jump %d more times in the air', async (airJumpCount) => {
    const play = await startHero({ airJumpCount });
    for (let press = 0; press < 4; press += 1) {
      pressButton(play, 'jump');
      play.step(5);
    }
    expect(play.jumps).toHaveLength(1 + airJumpCount);
  });

  test.each([
    [0.15, 1],
    [0, 0],
  ])(
    'with a grace time of %d s jumps %d times just after a ledge',
    async (ledgeGraceTime, expectedCount) => {
      const play = await startHero({ ledgeGraceTime }, addLedge);
      pushStick(play, 1);
      stepUntil(play, () => !play.isOnGround());
      play.step(4);
      pressButton(play, 'jump');
      expect(play.jumps).toHaveLength(expectedCount);
    },
  );

  test.each([
    [0.15, 1],
    [0, 0],
  ])(
    'with a buffer of %d s jumps %d times for a press just before landing',
    async (jumpBufferTime, expectedCount) => {
      const play = await startHero({ jumpBufferTime }, undefined, [0, 2.5]);
      stepUntil(play, () => play.getFootY() < 0.7);
      pressButton(play, 'jump');
      play.run(0.3);
      expect(play.jumps).toHaveLength(expectedCount);
    },
  );

  test('walks up and down a slope without leaving the ground', async () => {
    const play = await startHero({}, (scene) => addRamp(scene, 35));
    pushStick(play, 1);
    expect(measureRange(play, 0.8, () => Number(play.isOnGround())).min).toBe(1);
    expect(play.getFootY()).toBeGreaterThan(2);
    pushStick(play, -1);
    expect(measureRange(play, 1.2, () => Number(play.isOnGround())).min).toBe(1);
    expectNear(play.getFootY(), 0, 0.03);
  });

  test('stands still on a slope', async () => {
    const play = await startHero({}, (scene) => addRamp(scene, 35), [3, 2.1]);
    play.run(1);
    const { x, y, z } = play.getPosition('Hero');
    play.run(2);
    expectVector(play.getPosition('Hero'), [x, y, z]);
  });

  test('cannot walk up a slope steeper than its limit', async () => {
    const play = await startHero({ maxSlope: 30 }, (scene) => addRamp(scene, 45));
    pushStick(play, 1);
    expect(measureRange(play, 3, play.getFootY).max).toBeLessThan(0.25);
  });

  test('jumps to its full height while pressing against a wall', async () => {
    const play = await startHero({}, (scene) => [
      scene.addGround(),
      scene.addSolid('Wall', { at: [1, 5], size: [1, 10, 10] }),
    ]);
    pushStick(play, 1);
    play.run(0.5);
    pressButton(play, 'jump');
    expectNear(measureRange(play, 1, play.getFootY).max, 2, 0.1);
    expect(play.isOnGround()).toBe(true);
  });

  test.each([[[4, 0]], [[0, 4]], [[-3, -3]]])('rides a platform to %j and back', async ([x, y]) => {
    const play = await startHero({}, (scene) =>
      scene.addSolid('Lift', {
        at: [0, -0.5],
        size: [2, 1, 2],
        behaviors: { followPath: { waypoints: [createVector(x, y)], speed: 3 } },
      }),
    );
    const offsets = measureRange(play, 4, () =>
      getDistance(play.getPosition('Hero'), {
        ...play.getPosition('Lift'),
        y: play.getPosition('Lift').y + 1,
      }),
    );
    expect(offsets.max).toBeLessThan(0.25);
    expect(play.isOnGround()).toBe(true);
  });

  test('keeps its speed over the seams between blocks', async () => {
    const play = await startHero({}, (scene) =>
      Array.from({ length: 20 }, (_, x) => scene.addSolid('Block', { at: [x, -0.5] })),
    );
    pushStick(play, 1);
    play.run(0.3);
    expect(measureRange(play, 2, () => play.getVelocity('Hero').x).min).toBeGreaterThan(5.8);
  });

  test('is launched by a jump pad', async () => {
    const play = await startHero(
      {},
      (scene) =>
        scene.addSolid('Pad', {
          at: [0, -0.5],
          behaviors: { jumpPad: { launchVelocity: createVector(0, 15) } },
        }),
      [0, 1],
    );
    // Its gravity is 3 × 10.
    expectNear(measureRange(play, 1.5, play.getFootY).max, 15 ** 2 / 60, 0.15);
  });

  test.each([
    [true, 0.3],
    [false, 0],
  ])(
    'with centerOnGrab %s climbs a ladder at x = %d at its climb speed, and hangs on',
    async (centerOnGrab, expectedX) => {
      const play = await startHero({}, (scene) => [
        scene.addGround(),
        scene.add('Ladder', {
          at: [0.3, 3],
          size: [1, 6, 1],
          behaviors: { ladder: { climbSpeed: 2, centerOnGrab } },
        }),
      ]);
      pushStick(play, 0, 1);
      play.run(1);
      pushStick(play, 0, 0);
      play.run(1);
      expectVector(play.getPosition('Hero'), [expectedX, 2.5, 0], 0.1);
    },
  );

  test('gets the tag "player"', async () => {
    expect((await startHero()).find('Hero').tags).toEqual(['player']);
  });

  if (dimension === '3d') {
    test.each([
      [0.35, 0.3],
      [0.1, 0],
    ])(
      'with a step height of %d m ends at height %d after meeting a step of 0.3 m',
      async (stepHeight, expectedY) => {
        const play = await startHero({ stepHeight, speed: 3 }, (scene) => [
          scene.addGround(),
          scene.addSolid('Step', { at: [11, 0.15], size: [20, 0.3, 20] }),
        ]);
        pushStick(play, 1);
        play.run(1.5);
        expectNear(play.getFootY(), expectedY, 0.04);
      },
    );

    if (key === 'firstPersonController') return;

    test('turns at its turn speed', async () => {
      const play = await startHero({ turnSpeed: 60 });
      pushStick(play, 1);
      play.run(0.5);
      expectNear(play.find('Hero').getAngle(), 30, 0.01);
    });

    test('walks away from the camera and turns to face that way', async () => {
      const play = await startHero({}, (scene) => [
        scene.addGround(),
        scene.add('Camera', { kind: 'camera', at: [10, 3], rot: [0, 90] }),
      ]);
      pushStick(play, 0, 1);
      play.run(1);
      expectVector(play.getVelocity('Hero'), [-6, 0, 0], 0.05);
      expectVector(play.api.getForward(play.find('Hero')), [-1, 0, 0]);
    });
    return;
  }

  test('runs by itself with autoRun', async () => {
    const play = await startHero({ autoRun: true });
    play.run(0.5);
    expectNear(play.getVelocity('Hero').x, 6, 0.05);
  });

  test.each([true, false])(
    'with flipWithDirection %s flips to face left, or does not',
    async (flipWithDirection) => {
      const play = await startHero({ flipWithDirection });
      pushStick(play, -1);
      play.step();
      expect(play.find('Hero').props.flipX).toBe(flipWithDirection);
    },
  );

  test('jumps lower for a short press with hasVariableJump', async () => {
    const play = await startHero({ hasVariableJump: true });
    pressButton(play, 'jump', 2);
    expect(measureRange(play, 1, play.getFootY).max).toBeLessThan(1);
  });

  test('keeps its speed and height over the seams of a tile floor', async () => {
    // The lower row has gaps, so the floor cannot merge into one rectangle.
    const cells = Array.from({ length: 40 }, (_, index) => [
      { column: index - 1, row: -1, tile: 0 },
      { column: index - 1, row: -2, tile: index % 2 ? 0 : -1 },
    ]).flat();
    const play = await startHero({}, (scene) =>
      scene.add('Map', {
        kind: 'tilemap',
        props: { solidTiles: [0], chunks: setTiles({}, cells) },
      }),
    );
    pushStick(play, 1);
    play.run(0.3);
    expect(measureRange(play, 3, () => play.getVelocity('Hero').x).min).toBeGreaterThan(5.95);
    expect(measureRange(play, 3, play.getFootY).max).toBeLessThan(0.03);
  });

  test('falls past the seams of a tile wall that it presses against', async () => {
    const cells = Array.from({ length: 12 }, (_, row) => [
      { column: 1, row, tile: 0 },
      { column: 2, row, tile: row % 2 ? 0 : -1 },
    ]).flat();
    const play = await startHero(
      {},
      (scene) => [
        scene.addGround(),
        scene.add('Map', {
          kind: 'tilemap',
          props: { solidTiles: [0], chunks: setTiles({}, cells) },
        }),
      ],
      [0.6, 10],
    );
    pushStick(play, 1);
    play.run(1.2);
    expectNear(play.getFootY(), 0, 0.03);
  });

  describe('with oneWayPlatform', () => {
    async function jumpOntoPlatform(params) {
      const play = await startHero({}, (scene) => [
        scene.addGround(),
        scene.add('Shelf', { at: [0, 1.4], size: [4, 0.2], behaviors: { oneWayPlatform: params } }),
      ]);
      pressButton(play, 'jump');
      play.run(1.5);
      return play;
    }

    test('jumps through it from below and lands on top', async () => {
      expectNear((await jumpOntoPlatform({})).getFootY(), 1.5, 0.03);
    });

    test.each([
      [true, 0],
      [false, 1.5],
    ])(
      'with allowDropThrough %s ends at height %d after pushing down',
      async (allowDropThrough, expectedY) => {
        const play = await jumpOntoPlatform({ allowDropThrough });
        pushStick(play, 0, -1);
        play.run(1);
        expectNear(play.getFootY(), expectedY, 0.03);
      },
    );

    test.each([2, 3, 5, 8, 12, 20])('lands on it after a fall from %d m', async (height) => {
      const play = await startHero(
        {},
        (scene) =>
          scene.add('Shelf', { at: [0, -0.1], size: [4, 0.2], behaviors: { oneWayPlatform: {} } }),
        [0, height],
      );
      play.run(2);
      expectNear(play.getFootY(), 0, 0.03);
    });
  });
});
