import { describe, expect, test } from '@jest/globals';
import createBox2dModule from 'box2d3-wasm';

import { setTiles } from '../../project/tileChunks';
import { expectNear, expectVector, measureRange } from '../testing/matchers';
import { DIMENSIONS, TestScene } from '../testing/TestScene';
import { createVector, getDistance, getLength } from '../vectorMath';
import { createBox2dBackend } from './box2d/createBox2dBackend';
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

  describe('contact events', () => {
    test('give the other element, the normal and an impulse of mass × speed', async () => {
      const scene = createScene({ gravityY: 0 });
      scene.addGround();
      const collisions = scene.record(
        scene.add('Ball', { at: [0, 2], body: { shape: 'circle', mass: 2 } }),
        'collisionBegin',
      );
      const play = await scene.start();
      play.api.setVelocityY(play.find('Ball'), -4);
      play.run(1);
      expect(collisions).toHaveLength(1);
      const [[otherName, normal, impulse]] = collisions;
      expect(otherName).toBe('Ground');
      expectVector(normal, [0, 1]);
      expectNear(impulse, 8, 0.5);
    });

    test.each([false, true])(
      'are raised once a bounce at 50 m/s between 5 cm walls, drawn at 15 Hz (continuous: %s)',
      async (isContinuous) => {
        const scene = createScene({ gravityY: 0 });
        for (const x of [-5, 5]) scene.addSolid(`Wall${x}`, { at: [x, 0], size: [0.05, 10, 10] });
        const ball = scene.add('Ball', {
          size: [0.2, 0.2, 0.2],
          body: { shape: 'circle', restitution: 1, friction: 0, isContinuous },
        });
        const beginnings = scene.record(ball, 'collisionBegin');
        const ends = scene.record(ball, 'collisionEnd');
        const play = await scene.start();
        play.api.setVelocityX(play.find('Ball'), 50);
        // It meets a wall after 0.1 s, and then about every 0.2 s, so the sixth bounce is after 1.1 s.
        for (let frame = 0; frame < 16; frame += 1) play.game.advance(1 / 15);
        expect(beginnings.map(([name]) => name)).toEqual([
          'Wall5',
          'Wall-5',
          'Wall5',
          'Wall-5',
          'Wall5',
        ]);
        expect(ends).toHaveLength(5);
        expect(Math.abs(play.getPosition('Ball').x)).toBeLessThan(5);
      },
    );

    test('of a sensor begin and end once while the body passes through', async () => {
      const scene = createScene();
      const sensor = scene.addSolid('Area', { body: { sensor: true } });
      scene.add('Box', { at: [0, 2], body: {} });
      const events = [scene.record(sensor, 'overlapBegin'), scene.record(sensor, 'overlapEnd')];
      const play = await scene.start();
      play.run(1);
      expect(events.map((payloads) => payloads.map(([name]) => name))).toEqual([['Box'], ['Box']]);
      expectNear(play.getPosition('Box').y, -3, 0.03);
    });

    test("reach a scene's blocks once, with the element that has the filter's tag", async () => {
      const scene = createScene();
      scene.addSolid('Area', { tags: ['goal'], body: { sensor: true } });
      scene.add('Box', { at: [0, 2], body: {} });
      const overlaps = scene.record(null, 'overlapBegin', { tag: 'goal' });
      (await scene.start()).run(1);
      expect(overlaps.map(([name]) => name)).toEqual(['Area']);
    });

    test('allow a handler to destroy both elements', async () => {
      const scene = createScene();
      scene.addGround();
      scene.on(
        scene.add('Box', { at: [0, 1], body: {} }),
        'collisionBegin',
        ({ api, self }, other) => [other, self].forEach((entity) => api.destroy(entity)),
      );
      const play = await scene.start();
      play.run(1);
      expect(play.game.world.listInTreeOrder()).toEqual([]);
      expect(play.host.logEntries).toEqual([]);
    });

    test('allow a handler to change the scene', async () => {
      const scene = createScene();
      scene.addScene('Next');
      scene.addGround();
      scene.on(scene.add('Box', { at: [0, 1], body: {} }), 'collisionBegin', ({ api }) =>
        api.changeScene('Next', 'none'),
      );
      const play = await scene.start();
      play.run(1);
      expect(play.api.getSceneName()).toBe('Next');
      expect(play.host.logEntries).toEqual([]);
    });

    test('end when the other element is destroyed', async () => {
      const scene = createScene();
      scene.addGround();
      const ends = scene.record(scene.add('Box', { at: [0, 0.5], body: {} }), 'collisionEnd');
      const play = await scene.start();
      play.run(0.5);
      play.api.destroy(play.find('Ground'));
      play.step(3);
      expect(ends.map(([name]) => name)).toEqual(['Ground']);
    });
  });

  test('a raycast in a start handler gives the nearest solid, its point and its normal', async () => {
    const scene = createScene();
    scene.addGround();
    scene.addSolid('Area', { at: [0, 2], body: { sensor: true } });
    let hitName;
    scene.on(
      scene.addSolid('Eye', { at: [0, 5] }),
      'start',
      ({ api }) => (hitName = api.raycast(createVector(0, 5), createVector(0, -3), 10)?.name),
    );
    const { api } = await scene.start();
    expect(hitName).toBe('Ground');
    expectNear(api.getRaycastDistance(), 5, 0.01);
    expectVector(api.getRaycastPoint(), [0, 0]);
    expectVector(api.getRaycastNormal(), [0, 1]);
  });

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

describe('the Box2D backend', () => {
  async function startTumblingBoxes() {
    const box2d = await createBox2dModule({ pthreadCount: 0 });
    const scene = new TestScene();
    scene.addGround();
    for (const index of [0, 1, 2]) {
      const box = scene.add(`Box${index}`, {
        at: [index * 0.3, 2 + index * 2],
        rot: [0, 0, 20],
        body: { restitution: 0.7 },
      });
      scene.on(box, 'update', ({ api, self }) => [api.isGrounded(self), api.getVelocity(self)]);
    }
    return { box2d, play: await scene.start({ physics: createBox2dBackend(box2d) }) };
  }

  test("reads the same poses from the heap as the binding's getters give", async () => {
    const { box2d, play } = await startTumblingBoxes();
    play.run(1);
    for (const entity of [0, 1, 2].map((index) => play.find(`Box${index}`))) {
      const { p, q } = box2d.b2Body_GetTransform(entity.body.handle.id);
      expectVector(entity.getPosition(createVector()), [p.x, p.y], 0);
      expectNear(entity.getAngle(), (Math.atan2(q.s, q.c) * 180) / Math.PI, 1e-9);
    }
  });

  test('leaves nothing on the heap after a run', async () => {
    const { box2d, play } = await startTumblingBoxes();
    const sizes = [0, 1, 2].map(() => {
      play.run(3);
      play.game.restart();
      return box2d.GetMemoryStats().allocatedSpace;
    });
    // The allocator's own rounding varies by a few bytes.
    expectNear(sizes[2], sizes[1], 256);
  });
});
