import { describe, expect, test } from '@jest/globals';
import { GAMEPLAY_FUNCTIONS } from '../catalog/gameplay/gameplayCatalog';
import { expectNear, expectVector } from './testing/matchers';
import { swipe, touch } from './testing/playerInput';
import { DIMENSIONS } from './testing/TestScene';
import { createVector } from './vectorMath';
import { startScene } from './testing/startScene';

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
    ['transform.pos.y', 3, 3],
    ['transform.rot.z', 30, 30],
    ['transform.scale.x', 2, 2],
  ])('setting %s to %j reads back as %j', async (path, value, expected) => {
    const { api, find } = await startScene((scene) => scene.add('Box', { body: {} }));
    api.setProperty(find('Box'), path, value);
    expect(api.getProperty(find('Box'), path)).toBe(expected);
  });

  test.each([
    ['constructor', 1, 'runtime.propertyMissing'],
    ['size', 1, 'runtime.propertyMissing'],
    ['body.mass', 1, 'runtime.propertyMissing'],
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
