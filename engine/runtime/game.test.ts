import { describe, expect, test } from '@jest/globals';

import { GAMEPLAY_FUNCTIONS } from '../catalog/gameplay/gameplayCatalog';
import { getDefaultValues } from '../catalog/propertyDeclarations';
import { particleProperties } from '../catalog/elements/particles';
import { createIdentityMatrix } from '../math/matrix4';
import { addPrefabInstance } from '../project/prefabs/instances';
import { getWorldMatrix } from '../math/worldMatrix';
import { MAX_ENTITY_COUNT, MAX_LOG_ENTRY_COUNT } from './limits';
import { ParticleEmitter } from './particles/ParticleEmitter';
import { expectNear, expectVector } from './testing/matchers';
import { pressButton, swipe, touch } from './testing/playerInput';
import { DIMENSIONS, TestScene } from './testing/TestScene';
import { createVector } from './vectorMath';

async function startScene(build, dimension = '2d', options = {}) {
  const scene = new TestScene(dimension);
  const recorded = build(scene);
  return { ...(await scene.start(options)), recorded };
}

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
    return matrices.subarray(find(name).index * 16);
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

describe('scripts', () => {
  test('a failure stops one instance, and is logged once', async () => {
    const play = await startScene((scene) => {
      scene.on(scene.addPrefab('Bot'), 'update', ({ api, self }) =>
        api.moveBy(self, createVector(0, 1 / api.getX(self))),
      );
    });
    const bots = [0, 1].map((x) => play.api.spawn('Bot', createVector(x)));
    play.step(3);
    expect(bots.map((bot) => play.api.getY(bot))).toEqual([0, 3]);
    expect(play.listLogCodes()).toEqual(['runtime.numberNotFinite']);
  });

  test('waits run side by side, and end with their element', async () => {
    const play = await startScene((scene) =>
      scene.on(scene.add('Box'), 'message', function* ({ api }, name, seconds) {
        yield seconds;
        api.log(name);
      }),
    );
    [
      ['late', 1],
      ['early', 0.5],
      ['never', 2],
    ].forEach(([name, seconds]) => play.api.broadcastMessage(name, seconds));
    play.run(1.5);
    play.api.destroy(play.find('Box'));
    play.run(1);
    expect(play.listLogCodes()).toEqual(['early', 'late']);
  });

  test('an update handler does not start again while it waits', async () => {
    const play = await startScene((scene) =>
      scene.on(null, 'update', function* ({ api }) {
        api.log('tick');
        yield 0.5;
      }),
    );
    play.run(2);
    expect(play.host.logEntries).toHaveLength(4);
  });

  test('timers and intervals fire at their periods', async () => {
    const play = await startScene((scene) => {
      scene.on(null, 'start', ({ api }) => [
        api.startTimer('once', 0.5, false),
        api.startTimer('again', 0.75, true),
      ]);
      return [scene.record(null, 'timer'), scene.record(null, 'interval', { seconds: 0.4 })];
    });
    play.run(2);
    expect([play.recorded[0].flat(), play.recorded[1].length]).toEqual([
      ['once', 'again', 'again'],
      5,
    ]);
  });

  test('a change of a variable is reported once', async () => {
    const play = await startScene((scene) =>
      scene.record(null, 'variableChange', { variable: scene.addVariable('score', 0).id }),
    );
    play.api.writeVariable('score', '7');
    play.step(3);
    expect(play.recorded).toEqual([['score', 7]]);
  });

  test("each instance of a prefab has its own variables and its own template's elements", async () => {
    const play = await startScene((scene) => {
      const root = scene.addPrefab('Tank');
      const gun = scene.add('Gun', { parent: root });
      const { id } = scene.addVariable('ammo', 1, gun);
      scene.on(
        root,
        'start',
        ({ api, self, host }) =>
          (host.getVariableSlot(id, self).value += api.getX(host.findElement(gun.id, self))),
      );
      scene.history.applyEdit((transaction) =>
        addPrefabInstance(transaction, root.containerId, {
          containerId: scene.sceneId,
          position: createVector(10),
        }),
      );
    });
    play.api.spawn('Tank', createVector(20));
    play.step();
    expect(play.game.listVariables().map(({ value }) => value)).toEqual([11, 21]);
  });

  test('a scene change keeps globals, and raises its events in order', async () => {
    const play = await startScene((scene) => {
      scene.addVariable('score', 0);
      const next = scene.addScene('Next');
      scene.on(null, 'sceneEnd', ({ api }) => api.addToVariable('score', 5));
      scene.on(scene.add('Box', { containerId: next.id }), 'sceneStart', ({ api }) =>
        api.log(api.readNumberVariable('score')),
      );
    });
    play.api.changeScene('Next', 'none');
    play.step();
    expect(play.listLogCodes()).toEqual(['5']);
  });

  test('leaving the view is reported once', async () => {
    const play = await startScene((scene) =>
      scene.record(scene.add('Box', { behaviors: { linearMovement: {} } }), 'leaveView'),
    );
    play.run(5);
    expect(play.recorded).toHaveLength(1);
  });

  test('a prefab that spawns itself stops at the element limit', async () => {
    const play = await startScene((scene) =>
      scene.on(scene.addPrefab('Cell'), 'start', ({ api }) =>
        [1, 2, 3].forEach(() => api.spawn('Cell', createVector())),
      ),
    );
    play.api.spawn('Cell', createVector());
    play.step(8);
    expect([play.game.world.listInTreeOrder().length, play.listLogCodes()]).toEqual([
      MAX_ENTITY_COUNT,
      ['runtime.elementLimit'],
    ]);
  });

  test('logging stops at its limit, and errors still pass', async () => {
    const play = await startScene((scene) =>
      scene.on(null, 'start', ({ api }) => {
        for (let index = 0; index < 5000; index += 1) api.log(index);
        api.writeVariable('absent', 1);
      }),
    );
    expect(play.listLogCodes().slice(MAX_LOG_ENTRY_COUNT)).toEqual([
      'runtime.logLimit',
      'runtime.variableMissing',
    ]);
  });
});

describe('the gameplay API', () => {
  test.each(DIMENSIONS)(
    'in %s, every function accepts its default arguments on a live, a destroyed and a missing element',
    async (dimension) => {
      const play = await startScene(
        (scene) => [
          scene.addVariable('score', 0),
          scene.addPrefab('Item', { body: {}, kind: 'sprite' }),
          scene.add('Other', { body: {} }),
        ],
        dimension,
      );
      const destroyed = play.api.spawn('Item', createVector());
      play.api.destroy(destroyed);
      play.step();
      // A sprite has no value to set.
      const failedKeys = GAMEPLAY_FUNCTIONS.filter(({ key }) => key !== 'setWidgetValue').filter(
        ({ key, parameters, returns }) =>
          [play.api.spawn('Item', createVector()), destroyed, null].some((element) => {
            const samples = { element, variable: 'score', color: { r: 1, g: 0, b: 0, a: 1 } };
            const result = play.api[key](
              ...parameters.map(({ name, type, default: value }) =>
                name === 'other'
                  ? play.find('Other')
                  : type in samples
                    ? samples[type]
                    : (value ?? ''),
              ),
            );
            return returns !== undefined && result === undefined;
          }),
      );
      play.step(2);
      expect(failedKeys.map(({ key }) => key)).toEqual([]);
    },
  );

  test.each([
    ['size.x', '2.5', 2.5],
    ['opacity', 7, 1],
    ['shape', 'star', 'star'],
    ['flipX', 'false', false],
    ['body.mass', 4, 4],
    ['animation.speed', 2, 2],
  ])('setting %s to %j reads back as %j', async (path, value, expected) => {
    const { api, find } = await startScene((scene) => scene.add('Box', { body: {} }));
    api.setProperty(find('Box'), path, value);
    expect(api.getProperty(find('Box'), path)).toBe(expected);
  });

  test.each([
    ['constructor', 1, 'runtime.propertyMissing'],
    ['size', 1, 'runtime.propertyMissing'],
    ['tint', 'red', 'runtime.valueInvalid'],
  ])('setting %s to %j fails with %s', async (path, value, code) => {
    const { api, find } = await startScene((scene) => scene.add('Box'));
    expect(() => api.setProperty(find('Box'), path, value)).toThrow(code);
  });

  test('a larger size enlarges the collider, and leaves the record unchanged', async () => {
    const play = await startScene(
      (scene) => scene.addGround() && scene.add('Box', { at: [0, 3], body: {} }),
    );
    play.api.setProperty(play.find('Box'), 'size.y', 3);
    play.run(2);
    expectNear(play.getPosition('Box').y, 1.5, 0.02);
    expect(play.game.project.getRecord('element', play.recorded.id).props.size.y).toBe(1);
  });

  test('a tween eases, and then reports its end', async () => {
    const play = await startScene((scene) => scene.record(scene.add('Box'), 'tweenFinish'));
    play.api.tweenPosition(play.find('Box'), createVector(4), 1, 'easeIn');
    play.run(0.5);
    expectVector(play.getPosition('Box'), [1, 0]);
    play.run(1);
    expect([play.getPosition('Box').x, play.recorded]).toEqual([4, [['position']]]);
  });

  test('a sound is found by id, path or name, and a missing one is logged', async () => {
    const play = await startScene((scene) => scene.addSound('sfx/jump').id);
    for (const reference of [play.recorded, 'sfx/jump.wav', 'jump', 'boom'])
      play.api.playSound(reference, 2, 1);
    expect(play.host.playSound.mock.calls).toEqual(Array(3).fill([play.recorded, 1, 1]));
    expect(play.listLogCodes()).toEqual(['runtime.referenceMissing']);
  });

  test('saved values and variables reach the next run', async () => {
    const build = (scene) => scene.addVariable('items', []);
    const first = await startScene(build);
    first.api.readListVariable('items').push('key');
    first.api.saveVariables();
    first.api.saveValue('__proto__', 9);
    first.step();
    const second = await startScene(build, '2d', {
      savedData: JSON.parse(JSON.stringify(first.host.savedData)),
    });
    second.api.loadVariables();
    expect([
      second.getVariable('items'),
      second.api.loadNumber('__proto__', 0),
      second.api.loadNumber('other', 3),
    ]).toEqual([['key'], 9, 3]);
  });

  test('random integers include both ends, and repeat for a seed', async () => {
    const { api } = await startScene(() => {});
    const roll = () => (
      api.setRandomSeed(5),
      Array.from({ length: 100 }, () => api.getRandomInteger(1, 3))
    );
    expect([...new Set(roll())].sort()).toEqual([1, 2, 3]);
    expect(roll()).toEqual(roll());
  });
});

describe('input', () => {
  test.each([
    [
      'keys',
      (input) => ['KeyD', 'KeyW'].forEach((code) => input.setKey(code, true)),
      [Math.SQRT1_2, Math.SQRT1_2],
    ],
    ['a gamepad', (input) => input.setGamepadStick(0, -1, 0), [-1, 0]],
    ['a gamepad in its dead zone', (input) => input.setGamepadStick(0, 0.1, 0), [0, 0]],
    ['an on-screen stick', (input) => input.setVirtualStick('move', 0, 0.5), [0, 0.5]],
  ])('a stick action reads %s', async (_, act, expected) => {
    const play = await startScene(() => {});
    act(play.game.input);
    play.step();
    expectVector(play.api.getStick('move'), expected);
  });

  test('a press and release between two steps is seen by exactly one', async () => {
    const play = await startScene((scene) =>
      scene.on(null, 'update', ({ api }) =>
        api.log(api.wasActionPressed('jump') && api.isKeyDown('space')),
      ),
    );
    for (const isDown of [true, false]) play.game.input.setKey('Space', isDown);
    play.step(2);
    expect(play.listLogCodes()).toEqual(['true', 'false']);
  });

  test.each(DIMENSIONS)(
    'in %s two fingers tap the frontmost element under each',
    async (dimension) => {
      const play = await startScene((scene) => {
        const elements = [
          scene.add('Front', { layer: 1, size: [1, 1, 2] }),
          scene.add('Back'),
          scene.add('Aside', { at: [2, 0] }),
        ];
        return elements.map((element) => scene.record(element, 'tap'));
      }, dimension);
      for (const phase of ['press', 'release'])
        [0, 2].forEach((x, id) => touch(play, phase, [x, 0], id));
      expect(play.recorded.map(({ length }) => length)).toEqual([1, 0, 1]);
    },
  );

  test('a swipe has a direction, and is no tap', async () => {
    const play = await startScene((scene) => [
      scene.record(null, 'swipe', { direction: 'any' }),
      scene.record(null, 'tap'),
    ]);
    swipe(play, 20, -200);
    play.step();
    expect(play.recorded).toEqual([[['up']], []]);
  });

  test('a press that the interface consumes does not reach the world', async () => {
    const play = await startScene((scene) => scene.record(null, 'tap'));
    play.game.world.spawnElement('ui', { props: { widget: 'panel', fill: 'both' } });
    for (const phase of ['press', 'release']) touch(play, phase, [0, 0]);
    expect(play.recorded).toEqual([]);
  });
});

describe('animation', () => {
  const ASSET = { recordType: 'asset', sizeBytes: 1, storeListingId: null };

  test.each([
    ['once', 1, 4],
    ['loop', 1, 1],
    ['pingPong', 1, 3],
    ['once', 0.5, 2.5],
  ])(
    'a keyframe clip of 1 s in mode %s at speed %d is at x = %d after 1.25 s',
    async (loopMode, speed, expectedX) => {
      const pos = [0, 1].map((time) => ({ time, value: createVector(4 * time), easing: 'linear' }));
      const play = await startScene((scene) =>
        scene.add('Box', {
          animation: {
            clip: 'slide',
            loopMode,
            speed,
            keyframeClips: [{ name: 'slide', duration: 1, tracks: { pos } }],
          },
        }),
      );
      play.run(1.25);
      expectVector(play.getPosition('Box'), [expectedX, 0]);
    },
  );

  test('a sheet clip shows each frame for its duration, and then finishes', async () => {
    const play = await startScene((scene) => {
      const frames = [
        { index: 3, durationSeconds: 0.1 },
        { index: 7, durationSeconds: 0.3 },
      ];
      const { id } = scene.put({
        ...ASSET,
        type: 'animation',
        path: 'assets/hero.json',
        imageId: scene.sceneId,
        frames: [],
        clips: [{ name: 'hit', frames }],
      });
      return scene.record(
        scene.add('Hero', {
          props: { appearance: 'sheet', sheet: id },
          animation: { clip: 'hit', loopMode: 'once' },
        }),
        'animationFinish',
      );
    });
    expect(
      [5, 1, 60].map((frameCount) => (play.step(frameCount), play.find('Hero').props.frame)),
    ).toEqual([3, 7, 7]);
    expect(play.recorded).toEqual([['hit']]);
  });

  test('a model cross-fades while both clips advance', async () => {
    const play = await startScene((scene) => {
      const clips = ['idle', 'run'].map((name) => ({ name, durationSeconds: 9 }));
      const bounds = { min: createVector(), max: createVector(1, 1, 1) };
      const { id } = scene.put({
        ...ASSET,
        type: 'glb',
        path: 'assets/hero.glb',
        contentHash: '0'.repeat(64),
        triangleCount: 1,
        textureCount: 0,
        bounds,
        clips,
        defaultScale: 1,
      });
      scene.add('Hero', { props: { source: 'model', model: id }, animation: { clip: 'idle' } });
    }, '3d');
    play.run(1);
    play.api.crossFade(play.find('Hero'), 'run', 2, 'loop');
    play.run(0.5);
    expect(play.find('Hero').animator.modelPose).toEqual({
      clipName: 'run',
      timeSeconds: expect.closeTo(0.5),
      previousClipName: 'idle',
      previousTimeSeconds: expect.closeTo(1.5),
      blendWeight: expect.closeTo(0.25),
    });
  });
});

describe.each(DIMENSIONS)('particles in %s', (dimension) => {
  const fixRange = (value) => ({ min: value, max: value });
  function emit(overrides, seconds) {
    const emitter = new ParticleEmitter(dimension);
    const matrix = createIdentityMatrix().fill(10, 12, 13);
    const props = {
      ...getDefaultValues(particleProperties),
      lifetime: fixRange(1),
      speed: fixRange(2),
      spreadAngle: 0,
      ...overrides,
    };
    for (let frame = 0; frame <= seconds * 60; frame += 1) emitter.step(props, matrix, 1 / 60);
    return emitter;
  }

  test('number rate × lifetime in the steady state', () => {
    expectNear(emit({ rate: 300 }, 3).count, 300, 5);
  });

  test.each([
    [false, 10],
    [true, 0],
  ])(
    'with followsElement %s start at x = %d and follow their speed, acceleration and spin',
    (followsElement, startX) => {
      const emitter = emit(
        {
          rate: 0,
          burstCount: 1,
          followsElement,
          acceleration: createVector(8),
          spin: fixRange(90),
        },
        0.5,
      );
      expectVector(createVector(...emitter.positions.subarray(0, 3)), [startX + 1, 1], 0.04);
      expectVector(
        createVector(emitter.count, emitter.rotations[0], emitter.progress[0]),
        [1, 45, 0.5],
      );
    },
  );

  test('fill their spread angle and no more', () => {
    const { positions, count } = emit({ rate: 0, burstCount: 2000, spreadAngle: 120 }, 0.5);
    expectNear(
      Math.min(...Array.from({ length: count }, (_, index) => positions[index * 3 + 1])),
      0.5,
      0.02,
    );
  });
});
