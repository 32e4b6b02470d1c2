import { describe, expect, test } from '@jest/globals';

import { setTiles } from '../../project/tileChunks';
import { expectNear, expectVector, measureRange } from '../testing/matchers';
import { DIMENSIONS, TestScene } from '../testing/TestScene';
import { createVector } from '../vectorMath';
import { mergeSolidTiles } from './tileRectangles';

const toPoints = (pairs) => pairs.map(([x, y]) => createVector(x, y));
const createChunks = (cells) =>
  setTiles(
    {},
    cells.map(([column, row, tile = 0]) => ({ column, row, tile })),
  );

describe.each(DIMENSIONS)('in %s', (dimension) => {
  const createScene = (options) => new TestScene(dimension, options);

  describe('a body', () => {
    test.each([
      [1, -5],
      [0.5, -2.5],
    ])('with gravity scale %d falls %d m in a second', async (gravityScale, expectedY) => {
      const scene = createScene();
      scene.add('Box', { body: { gravityScale } });
      const play = await scene.start();
      play.run(1);
      expectVector(play.getPosition('Box'), [0, expectedY], 0.03);
    });

    test.each(['box', 'circle', 'capsule', 'polygon', 'mesh'])(
      'of shape %s rests on the ground at half its height',
      async (shape) => {
        const scene = createScene();
        scene.addGround();
        const isRound = shape === 'circle';
        scene.add('Box', {
          at: [0, 3],
          size: [isRound ? 2 : 1, 2, isRound ? 2 : 1],
          body: { shape, locksRotation: true },
        });
        const play = await scene.start();
        play.run(2);
        expectNear(play.getPosition('Box').y, 1, 0.02);
      },
    );

    test('uses its own size and offset when it does not fit the element', async () => {
      const scene = createScene();
      scene.addGround();
      scene.add('Box', {
        at: [0, 3],
        body: { fitsElement: false, size: createVector(1, 3, 1), offset: createVector(0, 0.5, 0) },
      });
      const play = await scene.start();
      play.run(2);
      expectNear(play.getPosition('Box').y, 1, 0.02);
    });

    test('falls into the hollow of a concave polygon', async () => {
      const scene = createScene();
      scene.addSolid('Cup', {
        body: {
          shape: 'polygon',
          points: toPoints([
            [-2, 0],
            [2, 0],
            [2, 3],
            [1, 3],
            [1, 1],
            [-1, 1],
            [-1, 3],
            [-2, 3],
          ]),
        },
      });
      scene.add('Ball', { at: [0, 5], body: { shape: 'circle' } });
      const play = await scene.start();
      play.run(2);
      expectNear(play.getPosition('Ball').y, 1.5, 0.02);
    });

    test('with restitution 0.8 rebounds to 0.64 of its height', async () => {
      const scene = createScene();
      scene.addGround();
      scene.add('Ball', { at: [0, 5.5], body: { shape: 'circle', restitution: 0.8 } });
      const play = await scene.start();
      play.run(1.2);
      expectNear(measureRange(play, 1.2, () => play.getPosition('Ball').y).max - 0.5, 3.2, 0.2);
    });

    test('slides v² / 2μg before friction stops it', async () => {
      const scene = createScene();
      scene.addGround({ body: { friction: 0.5 } });
      scene.add('Box', { at: [0, 0.5], body: { friction: 0.5, locksRotation: true } });
      const play = await scene.start();
      play.api.setVelocityX(play.find('Box'), 5);
      play.run(2);
      expectNear(play.getPosition('Box').x, 2.5, 0.1);
    });

    test('gains impulse / mass of velocity', async () => {
      const scene = createScene({ gravityY: 0 });
      scene.add('Box', { body: { mass: 4 } });
      const play = await scene.start();
      play.api.applyImpulse(play.find('Box'), createVector(8));
      expectVector(play.getVelocity('Box'), [2]);
    });

    test('gains torque × time / inertia of angular velocity', async () => {
      const scene = createScene({ gravityY: 0 });
      // A unit box of 6 kg has an inertia of 1.
      const box = scene.add('Box', { body: { mass: 6 } });
      scene.on(box, 'fixedUpdate', ({ api, self }) =>
        api.applyTorque(self, createVector(0, 0, Math.PI / 2)),
      );
      const play = await scene.start();
      play.run(1);
      expectVector(play.api.getAngularVelocity(play.find('Box')), [0, 0, 90], 1);
    });

    test('with damping 1 keeps 1/e of both velocities after a second', async () => {
      const scene = createScene({ gravityY: 0 });
      scene.add('Box', { body: { linearDamping: 1, angularDamping: 1 } });
      const play = await scene.start();
      play.api.setVelocityX(play.find('Box'), 10);
      play.api.setAngularVelocity(play.find('Box'), createVector(0, 0, 100));
      play.run(1);
      expectNear(play.getVelocity('Box').x, 10 / Math.E, 0.05);
      expectNear(play.api.getAngularVelocity(play.find('Box')).z, 100 / Math.E, 0.5);
    });

    test('that is static ignores gravity and impacts', async () => {
      const scene = createScene();
      scene.addSolid('Block');
      scene.add('Box', { at: [0, 3], body: { mass: 100 } });
      const play = await scene.start();
      play.run(1);
      expectVector(play.getPosition('Block'), [0, 0], 0);
    });

    test('that is kinematic moves at its velocity and lifts what stands on it', async () => {
      const scene = createScene();
      scene.add('Lift', { body: { type: 'kinematic' } });
      scene.add('Box', { at: [0, 1], body: {} });
      const play = await scene.start();
      play.api.setVelocityY(play.find('Lift'), 2);
      play.run(1);
      expectVector(play.getPosition('Lift'), [0, 2]);
      expectVector(play.getPosition('Box'), [0, 3], 0.03);
    });

    test('passes through a group that the project ignores', async () => {
      const scene = createScene();
      scene.put({
        ...scene.store.getProject(),
        collisionGroups: ['default', 'ghost'],
        ignoredCollisionPairs: [[0, 1]],
      });
      scene.addGround();
      scene.add('Ghost', { at: [0, 1], body: { collisionGroup: 1 } });
      const play = await scene.start();
      play.run(1);
      expectNear(play.getPosition('Ghost').y, -4, 0.05);
    });

    test('below a moved, rotated and scaled parent falls in world space', async () => {
      const scene = createScene();
      const parent = scene.add('Group', {
        kind: 'empty',
        at: [10, 0],
        rot: [0, 0, 90],
        size: [2, 2, 2],
      });
      scene.add('Box', { parent, at: [1, 0], body: {} });
      const play = await scene.start();
      play.run(1);
      expectVector(play.getPosition('Box'), [10, -3], 0.03);
    });

    test('is not pushed by its own solid child', async () => {
      const scene = createScene({ gravityY: 0 });
      scene.addSolid('Shield', { parent: scene.add('Hero', { body: {} }), at: [0.3, 0] });
      const play = await scene.start();
      play.run(1);
      expectVector(play.getPosition('Hero'), [0, 0]);
    });

    test('wakes and falls when its support is destroyed', async () => {
      const scene = createScene();
      scene.addGround();
      scene.add('Box', { at: [0, 0.5], body: {} });
      const play = await scene.start();
      play.run(4);
      play.api.destroy(play.find('Ground'));
      play.run(1);
      expect(play.getPosition('Box').y).toBeLessThan(-4);
    });

    test('that is disabled stays where it is moved, and falls again once enabled', async () => {
      const scene = createScene();
      scene.add('Box', { body: {} });
      const play = await scene.start();
      play.api.setEnabled(play.find('Box'), false);
      play.api.setX(play.find('Box'), 3);
      play.run(1);
      expectVector(play.getPosition('Box'), [3, 0]);
      play.api.setEnabled(play.find('Box'), true);
      play.run(1);
      expectVector(play.getPosition('Box'), [3, -5], 0.03);
    });

    test('falls once its type changes from static to dynamic', async () => {
      const scene = createScene();
      scene.addSolid('Box');
      const play = await scene.start();
      play.find('Box').body.updateSettings({ type: 'dynamic' });
      play.run(1);
      expectVector(play.getPosition('Box'), [0, -5], 0.03);
    });

    test('rests on solid tiles until they are erased', async () => {
      const scene = createScene();
      scene.add('Map', {
        kind: 'tilemap',
        props: {
          solidTiles: [0],
          chunks: createChunks([
            [0, 0],
            [0, 2, 5],
          ]),
        },
      });
      scene.add('Box', { at: [0.5, 4], size: [0.8, 1], body: { locksRotation: true } });
      const play = await scene.start();
      play.run(2);
      expectNear(play.getPosition('Box').y, 1.5, 0.02);
      play.api.setTile(play.find('Map'), createVector(0.5, 0.5), -1);
      play.run(1);
      expect(play.getPosition('Box').y).toBeLessThan(-3);
    });
  });
});

test('a static mesh collider follows the triangles of its model', async () => {
  const scene = new TestScene('3d');
  const bounds = { min: createVector(-5, 0, -5), max: createVector(5, 4, 5) };
  const { id } = scene.put({
    recordType: 'asset',
    type: 'glb',
    path: 'assets/floor.glb',
    sizeBytes: 1,
    storeListingId: null,
    contentHash: '0'.repeat(64),
    triangleCount: 1,
    textureCount: 0,
    bounds,
    clips: [],
    defaultScale: 1,
  });
  scene.addSolid('Floor', { props: { source: 'model', model: id }, body: { shape: 'mesh' } });
  scene.add('Ball', { at: [0, 6], body: { shape: 'circle' } });
  const triangle = {
    positions: Float32Array.of(-5, 1, -5, 0, 1, 5, 5, 1, -5),
    indices: Uint32Array.of(0, 1, 2),
  };
  const play = await scene.start({ triangles: new Map([[id, triangle]]) });
  play.run(2);
  expectNear(play.getPosition('Ball').y, 1.5, 0.02);
});

test('solid tiles merge into whole rows, and equal rows into one rectangle', () => {
  const chunks = createChunks([
    [-1, 0],
    [0, 0],
    [1, 0],
    [-1, 1],
    [0, 1],
    [1, 1],
    [0, 2],
  ]);
  expect(mergeSolidTiles({ chunks, solidTiles: [0] })).toEqual([
    { startColumn: -1, endColumn: 2, startRow: 0, endRow: 2 },
    { startColumn: 0, endColumn: 1, startRow: 2, endRow: 3 },
  ]);
});

test('the outline of a 2D box is its four edges in world space', async () => {
  const scene = new TestScene();
  scene.addSolid('Box', { at: [3, 0], size: [2, 2] });
  const { game } = await scene.start();
  expect(game.world.physics.listColliderOutlines()).toEqual([
    2, -1, 0, 4, -1, 0, 4, -1, 0, 4, 1, 0, 4, 1, 0, 2, 1, 0, 2, 1, 0, 2, -1, 0,
  ]);
});
