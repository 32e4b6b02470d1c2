import { describe, expect, test } from '@jest/globals';

import { expectNear, expectVector } from '../runtime/testing/matchers';
import { pressButton, pushStick, swipe, touch } from '../runtime/testing/playerInput';
import { DIMENSIONS, TestScene } from '../runtime/testing/TestScene';
import { createVector, getDistance, getLength } from '../runtime/vectorMath';

describe.each(DIMENSIONS)('in %s', (dimension) => {
  async function runItem(behaviors, seconds, build = () => {}) {
    const scene = new TestScene(dimension);
    scene.add('Item', { tags: ['player'], behaviors });
    build(scene);
    const play = await scene.start();
    play.run(seconds);
    return { ...play, item: play.find('Item') };
  }

  describe('cameraFollow', () => {
    test.each([
      [{}, [4, 0]],
      [{ offset: createVector(1, 2, 0) }, [5, 2]],
      [{ smoothing: 0.25 }, [3.5, 0]],
      [{ deadZone: 1 }, [3, 0]],
      [{ lookAhead: 0.5 }, [5, 0]],
      [{ axes: 'vertical' }, [0, 0]],
      [{ hasBounds: true, boundsMax: createVector(dimension === '2d' ? 6.5 : 2, 10, 10) }, [2, 0]],
    ])('with %j is at %j when the player is at x = 4', async (params, expected) => {
      const play = await runItem({ linearMovement: {} }, 2, (scene) =>
        scene.add('Camera', {
          kind: 'camera',
          behaviors: { cameraFollow: { smoothing: 0, offset: createVector(), ...params } },
        }),
      );
      expectVector(play.getPosition('Camera'), expected, 0.03);
    });

    test('on the player keeps it centred with the default camera', async () => {
      const play = await runItem({ linearMovement: {}, cameraFollow: { smoothing: 0 } }, 2);
      const { x, y } = play.game.cameraView.projectPoint(play.getPosition('Item'), createVector());
      expectVector(createVector(x, y), [450, 800], 1);
    });

    async function runCamera(createParams) {
      return runItem({}, 0.1, (scene) =>
        scene.add('Camera', {
          kind: 'camera',
          behaviors: { cameraFollow: { offset: createVector(), ...createParams(scene) } },
        }),
      );
    }

    test('follows its target, rather than the player', async () => {
      const play = await runCamera((scene) => ({ target: scene.add('Ball', { at: [7, 1] }).id }));
      expectVector(play.getPosition('Camera'), [7, 1]);
    });

    test('stays above the minimum of its bounds', async () => {
      const play = await runCamera(() => ({
        hasBounds: true,
        boundsMin: createVector(3, -10, -10),
      }));
      // The 2D view is 9 m wide, and its edge stays within the bounds.
      expectVector(play.getPosition('Camera'), [dimension === '2d' ? 7.5 : 3, 0]);
    });
  });

  describe('tween', () => {
    const ONCE = { duration: 1, easing: 'linear', loopMode: 'once' };

    test.each([
      [{ property: 'scale', endValue: 3 }, 'transform.scale.x', 2],
      [{ property: 'position', endOffset: createVector(4) }, 'transform.pos.x', 2],
      [{ property: 'angle', endValue: 90 }, `transform.rot.${dimension === '2d' ? 'z' : 'y'}`, 45],
      [{ property: 'opacity', endValue: 0 }, 'opacity', 0.5],
      [{ endValue: 3, easing: 'easeIn' }, 'transform.scale.x', 1.5],
      [{ endValue: 3, delay: 0.25 }, 'transform.scale.x', 1.5],
      [{ endValue: 3, duration: 0.4, loopMode: 'pingPong' }, 'transform.scale.x', 2.5],
      [{ endValue: 3, duration: 0.4, loopMode: 'loop' }, 'transform.scale.x', 1.5],
    ])('with %j sets %s to %d after half a second', async (params, path, expected) => {
      const play = await runItem({ tween: { ...ONCE, ...params } }, 0.5);
      expectNear(play.api.getProperty(play.item, path), expected, 1e-6);
    });

    test.each([
      ['tap', (play) => ['press', 'release'].forEach((phase) => touch(play, phase, [0, 0]))],
      ['damage', (play) => play.api['health.applyDamage'](play.item, 1)],
      ['message', (play) => play.api.broadcastMessage('go', 0)],
      ['manual', (play) => play.api['tween.play'](play.item)],
      ['touch', (play) => play.game.world.spawnElement('empty', { body: {} })],
    ])('with trigger %s waits for it', async (trigger, raiseTrigger) => {
      const play = await runItem(
        {
          health: {},
          tween: { ...ONCE, property: 'tint', endColor: '#102030', trigger, message: 'go' },
        },
        1,
      );
      expect(play.item.props.tint).toBe('#FFFFFF');
      raiseTrigger(play);
      play.run(1.2);
      expect(play.item.props.tint).toBe('#102030');
    });
  });

  describe('shake', () => {
    test('moves within its amplitude at its frequency, and ends where it began', async () => {
      const play = await runItem({ shake: { amplitude: 1, frequency: 1, duration: 1 } }, 0.25);
      expectNear(play.getPosition('Item').x, 0.75, 1e-6);
      play.run(1);
      expectVector(play.getPosition('Item'), [0, 0], 1e-9);
    });

    test('with shakesCamera moves the view instead', async () => {
      const play = await runItem(
        { shake: { amplitude: 1, frequency: 1, duration: 1, shakesCamera: true } },
        0.25,
      );
      expectVector(
        createVector(play.game.world.camera.shakeOffset.x, play.getPosition('Item').x),
        [0.75, 0],
      );
    });
  });

  test.each([
    ['tint', ({ props }) => props.tint, ['#FF0000', '#FFFFFF', '#FF0000', '#FFFFFF', '#FFFFFF']],
    ['blink', ({ isShown }) => isShown, [false, true, false, true, true]],
  ])(
    'flash in mode %s alternates at its interval until its duration ends',
    async (flashMode, readState, expected) => {
      const play = await runItem(
        { flash: { flashMode, color: '#FF0000', interval: 0.2, duration: 0.6 } },
        0.1,
      );
      expect(expected.map(() => [readState(play.item), play.run(0.2)][0])).toEqual(expected);
    },
  );

  describe.each([
    ['tween', ({ item, api }) => api.getScale(item).x !== 1],
    ['shake', ({ getPosition }) => getLength(getPosition('Item')) > 0],
    ['flash', ({ item }) => item.props.tint !== '#FFFFFF'],
  ])('%s with a message as its trigger', (key, isPlaying) => {
    test.each([
      ['go', true],
      ['stop', false],
    ])('plays for the message "%s": %s', async (message, expected) => {
      const play = await runItem({ [key]: { trigger: 'message', message: 'go' } }, 1);
      play.api.broadcastMessage(message, 0);
      play.step(2);
      expect(isPlaying(play)).toBe(expected);
    });
  });

  test('movementAnimator returns to idle when the controller is disabled during a run', async () => {
    const scene = new TestScene(dimension);
    const key = dimension === '2d' ? 'platformerController' : 'thirdPersonController';
    const keyframeClips = ['idle', 'run'].map((name) => ({ name, duration: 1, tracks: {} }));
    scene.addGround();
    scene.add('Hero', {
      at: [0, 0.5],
      animation: { keyframeClips },
      behaviors: { [key]: {}, movementAnimator: {} },
    });
    const play = await scene.start();
    pushStick(play, 1);
    play.run(0.5);
    play.api.setBehaviorEnabled(play.find('Hero'), key, false);
    play.run(0.5);
    expect(play.api.getClipName(play.find('Hero'))).toBe('idle');
  });

  test('movementAnimator fades into the next clip over its blend time', async () => {
    const scene = new TestScene(dimension);
    const parent = scene.add('Bat', {
      kind: 'empty',
      behaviors: { linearMovement: {}, movementAnimator: { blendTime: 1 } },
    });
    const tracks = { opacity: [{ time: 0, value: 0, easing: 'linear' }] };
    scene.add('Visual', {
      parent,
      animation: { keyframeClips: [{ name: 'run', duration: 1, tracks }] },
    });
    const play = await scene.start();
    play.run(0.5);
    expectNear(play.find('Visual').props.opacity, 0.5, 0.05);
  });

  test.each([
    [{}, ['Idle', 'Run', 'Jump', 'Fall']],
    [
      { idleClip: 'Sit', runClip: 'Trot', jumpClip: 'Leap', fallClip: 'Glide' },
      ['Sit', 'Trot', 'Leap', 'Glide'],
    ],
  ])('movementAnimator with %j plays %j on a child', async (params, expectedNames) => {
    const scene = new TestScene(dimension);
    scene.addGround();
    const parent = scene.add('Hero', {
      kind: 'empty',
      at: [0, 0.5],
      behaviors: {
        [dimension === '2d' ? 'platformerController' : 'thirdPersonController']: { jumpHeight: 2 },
        movementAnimator: params,
      },
    });
    scene.add('Visual', {
      parent,
      animation: {
        keyframeClips: expectedNames.map((name) => ({
          name,
          duration: 1,
          tracks: {},
        })),
      },
    });
    const play = await scene.start();
    const clipNames = [
      () => {},
      () => pushStick(play, 1),
      () => pressButton(play, 'jump'),
      () => {},
    ].map((act) => {
      act();
      play.run(0.25);
      return play.api.getClipName(play.find('Hero'));
    });
    expect(clipNames).toEqual(expectedNames);
  });
});

test.each([true, false])(
  'movementAnimator with flipWithDirection %s flips a sprite that moves left, or does not',
  async (flipWithDirection) => {
    const scene = new TestScene();
    scene.add('Bat', {
      behaviors: {
        linearMovement: { velocity: createVector(-1) },
        movementAnimator: { flipWithDirection },
      },
    });
    const play = await scene.start();
    play.step(3);
    expect(play.find('Bat').props.flipX).toBe(flipWithDirection);
  },
);

test.each([
  [{}, [0, -0.6, -0.8]],
  [{ looksAtTarget: false }, [0, 0, -1]],
  [{ axes: 'vertical' }, [12 / 13, -3 / 13, -4 / 13]],
])('a 3D cameraFollow with %j looks along %j', async (params, expected) => {
  const scene = new TestScene('3d');
  scene.add('Player', { at: [12, 0], tags: ['player'] });
  scene.add('Camera', {
    kind: 'camera',
    behaviors: { cameraFollow: { offset: createVector(0, 3, 4), ...params } },
  });
  const play = await scene.start();
  play.step();
  expectVector(play.api.getForward(play.find('Camera')), expected);
});

test('orbitCamera orbits its target, rather than the player', async () => {
  const scene = new TestScene('3d');
  scene.add('Player', { tags: ['player'] });
  const target = scene.add('Statue', { at: [20, 0] }).id;
  scene.add('Camera', { kind: 'camera', behaviors: { orbitCamera: { target } } });
  const play = await scene.start();
  play.step();
  expectNear(getDistance(play.getPosition('Camera'), createVector(20, 1)), 8, 0.01);
});

describe('orbitCamera', () => {
  async function startOrbit(params, hasWall = false) {
    const scene = new TestScene('3d');
    scene.add('Player', { tags: ['player'] });
    if (hasWall) scene.addSolid('Wall', { at: [0, 0, 3.5], size: [9, 9, 1] });
    scene.add('Camera', {
      kind: 'camera',
      behaviors: {
        orbitCamera: {
          offset: createVector(),
          distance: 6,
          pitchRange: { min: 0, max: 30 },
          sensitivity: 0.5,
          ...params,
        },
      },
    });
    return scene.start();
  }

  test.each([
    [
      [180, 0],
      [-6, 0, 0],
    ],
    [
      [0, 500],
      [0, 3, 3 * Math.sqrt(3)],
    ],
  ])('dragged by %j pixels moves to %j', async (offset, expected) => {
    const play = await startOrbit({});
    swipe(play, ...offset);
    expectVector(play.getPosition('Camera'), expected);
  });

  test('stays its collision radius in front of a wall', async () => {
    const play = await startOrbit({ collisionRadius: 0.5 }, true);
    play.step();
    expectVector(play.getPosition('Camera'), [0, 0, 2.5]);
  });
});

test('parallax follows the camera by the rest of its scroll factor, drifts, and repeats at its own width', async () => {
  const scene = new TestScene();
  scene.add('Hills', {
    size: [12, 3],
    behaviors: {
      parallax: { scrollFactor: { x: 0.25, y: 1 }, autoScrollVelocity: { x: 0, y: 1 } },
    },
  });
  scene.add('Camera', { kind: 'camera', behaviors: { linearMovement: {} } });
  const play = await scene.start();
  play.run(2);
  expectVector(play.getPosition('Hills'), [3, 2]);
  expect(play.find('Hills').repeat).toEqual({ x: 12, y: 0 });
});

test.each([
  [0, true],
  [-2, false],
])(
  'depthSort with origin offset %d draws the lower sprite in front: %s',
  async (originOffset, expected) => {
    const scene = new TestScene();
    scene.add('Hero', { behaviors: { depthSort: {} } });
    scene.add('Tree', { at: [0, 1], behaviors: { depthSort: { originOffset } } });
    const play = await scene.start();
    expect(play.find('Hero').sortKey > play.find('Tree').sortKey).toBe(expected);
  },
);

test.each([
  ['vertical', { x: 0, y: 3 }],
  ['both', { x: 12, y: 3 }],
  ['none', null],
])('parallax with the repeat axes %s repeats at %j', async (repeatAxes, expected) => {
  const scene = new TestScene();
  scene.add('Hills', { size: [12, 3], behaviors: { parallax: { repeatAxes } } });
  expect((await scene.start()).find('Hills').repeat).toEqual(expected);
});
