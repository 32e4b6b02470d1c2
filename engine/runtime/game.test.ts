import { describe, expect, test } from '@jest/globals';
import { getWorldMatrix } from '../math/worldMatrix';
import { expectNear, expectVector } from './testing/matchers';
import { pressButton } from './testing/playerInput';
import { DIMENSIONS } from './testing/TestScene';
import { createVector } from './vectorMath';
import { startScene } from './testing/startScene';
import { readMatrixAt } from './world/packedMatrices';

describe('time', () => {
  test.each([
    ['2d', 'platformerController'],
    ['3d', 'thirdPersonController'],
  ])('in %s a replayed jump is the same at 30, 60 and 120 Hz', async (dimension, key) => {
    const paths = [];
    for (const frameRate of [30, 60, 120]) {
      const path = [];
      const { game } = await startScene((scene) => {
        scene.addGround();
        scene.on(
          scene.add('Hero', { at: [0, 0.5], behaviors: { [key]: {} } }),
          'update',
          ({ api, self }) => path.push([api.getX(self), api.getY(self)]),
        );
      }, dimension);
      game.input.setReplay([
        { frame: 0, type: 'key', code: 'KeyD', isDown: true },
        { frame: 11, type: 'key', code: 'Space', isDown: true },
      ]);
      for (let frame = 0; frame < frameRate * 2; frame += 1) game.advance(1 / frameRate);
      paths.push(path);
    }
    expectNear(Math.max(...paths[0].map(([, y]) => y)), dimension === '2d' ? 2.7 : 2, 0.05);
    expect(paths.slice(1)).toEqual([paths[0], paths[0]]);
  });

  test('a minute in the background advances four steps', async () => {
    const { game } = await startScene(() => {});
    game.advance(60);
    expect(game.frameCount).toBe(4);
  });

  test('a suspended game advances only by single steps', async () => {
    const { game } = await startScene(() => {});
    game.isSuspended = true;
    game.advance(1);
    game.stepOnce();
    expect(game.frameCount).toBe(1);
  });

  test.each([0.25, 2])('at time scale %d, a second is that much game time', async (scale) => {
    const { api, run } = await startScene(() => {});
    api.setTimeScale(scale);
    run(1);
    expectNear(api.getElapsedTime(), scale, 1e-9);
  });

  test('a paused game stands still, and input can resume it', async () => {
    const play = await startScene((scene) =>
      scene.on(null, 'actionPress', ({ api }) => api.resumeGame()),
    );
    play.api.pauseGame();
    play.run(1);
    pressButton(play, 'jump', 6);
    expectNear(play.api.getElapsedTime(), 0.1, 1e-9);
  });

  test('a restart resets variables and stops sound', async () => {
    const play = await startScene((scene) => scene.addVariable('score', 3));
    play.api.addToVariable('score', 4);
    play.game.restart();
    expect([
      play.getVariable('score'),
      play.host.stopMusic.mock.calls.length,
      play.host.stopSounds.mock.calls.length,
    ]).toEqual([3, 1, 1]);
  });
});

describe.each(DIMENSIONS)('world matrices in %s', (dimension) => {
  function readMatrix({ game, find }, name, alpha) {
    const matrices = new Float32Array(game.world.transforms.capacity * 16);
    game.world.transforms.writeWorldMatrices(matrices, alpha);
    return readMatrixAt(matrices, find(name).index, dimension === '2d', []);
  }

  test("of a grandchild equal the editor's", async () => {
    const rot = dimension === '2d' ? [0, 0, 35] : [10, 20, 35];
    const play = await startScene((scene) => {
      const parent = scene.add('Child', {
        parent: scene.add('Root', { at: [1, 2], rot, size: [2, -3, 1] }),
        at: [3, 1],
        rot,
      });
      return getWorldMatrix(
        scene.store,
        scene.add('Grandchild', { parent, at: [0, 2], rot, size: [2, 1] }),
      );
    }, dimension);
    const matrix = readMatrix(play, 'Grandchild', 1);
    for (const entry of dimension === '2d' ? [0, 1, 4, 5, 12, 13] : play.recorded.keys())
      expectNear(matrix[entry], play.recorded[entry], 1e-4);
  });

  test('lie between the latest two steps', async () => {
    const play = await startScene(
      (scene) =>
        scene.add('Box', {
          behaviors: {
            linearMovement: { velocity: createVector(60) },
            constantRotation: { degreesPerSecond: 7200 },
          },
        }),
      dimension,
    );
    play.step();
    const matrix = readMatrix(play, 'Box', 0.5);
    expectVector(createVector(matrix[12], matrix[0]), [0.5, 0.5], 1e-4);
  });

  test('keep a reparented element where it was', async () => {
    const play = await startScene(
      (scene) => [
        scene.add('Box', { at: [4, 1], rot: [0, 0, 20] }),
        scene.add('Group', { at: [1, 1], rot: [0, 0, 70], size: [-2, 2, 2] }),
      ],
      dimension,
    );
    const expected = readMatrix(play, 'Box', 1);
    play.api.setParent(play.find('Box'), play.find('Group'));
    const matrix = readMatrix(play, 'Box', 1);
    for (const entry of [0, 1, 4, 5, 12, 13]) expectNear(matrix[entry], expected[entry], 1e-4);
  });
});
