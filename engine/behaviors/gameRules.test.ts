import { describe, expect, test } from '@jest/globals';

import { expectNear, expectVector, measureRange } from '../runtime/testing/matchers';
import { DIMENSIONS, TestScene } from '../runtime/testing/TestScene';
import { createVector, getLength } from '../runtime/vectorMath';
import { BEHAVIORS } from './behaviorRegistry';
import { listPlayedSounds } from './testing/sceneFixtures';

async function runScene(scene, seconds, options) {
  const play = await scene.start(options);
  play.run(seconds);
  return play;
}

describe.each(DIMENSIONS)('in %s', (dimension) => {
  /** The player moves right from the origin at 2 m/s. */
  function createScene(playerBehaviors = {}) {
    const scene = new TestScene(dimension);
    scene.add('Player', {
      tags: ['player'],
      body: { type: 'kinematic' },
      behaviors: { linearMovement: {}, ...playerBehaviors },
    });
    return Object.assign(scene, { score: scene.addVariable('score', 0) });
  }

  test('every behavior runs with its defaults and logs nothing', async () => {
    const scene = createScene();
    scene.addGround();
    const available = BEHAVIORS.filter(
      (behavior) => (behavior.dimension ?? dimension) === dimension,
    );
    available.forEach(({ key }, index) =>
      scene.add(key, { at: [index * 2 - 50, 0.5], behaviors: { [key]: {} } }),
    );
    const play = await runScene(scene, 3);
    expect(play.host.logEntries).toEqual([]);
    expect(
      play.game.world
        .listInTreeOrder()
        .filter((entity) => !Number.isFinite(getLength(play.api.getPosition(entity))))
        .map(({ name }) => name),
    ).toEqual([]);
  });

  describe('collectible', () => {
    test.each([
      ['player', 5],
      ['enemy', 0],
    ])('for tag %s adds %d', async (collectorTag, expectedScore) => {
      const scene = createScene();
      scene.add('Coin', {
        at: [2, 0],
        behaviors: { collectible: { collectorTag, incrementAmount: 5 } },
      });
      const play = await runScene(scene, 2);
      expect([play.getVariable('score'), play.find('Coin') === null]).toEqual([
        expectedScore,
        expectedScore > 0,
      ]);
    });

    test('flies to a collector within its magnet radius', async () => {
      const scene = createScene();
      scene.add('Coin', { at: [2, 3], behaviors: { collectible: { magnetRadius: 3.2 } } });
      expect((await runScene(scene, 2)).getVariable('score')).toBe(1);
    });

    test.each([
      [true, 0],
      [false, 1],
    ])(
      'with persistCollected %s scores %d in the next run',
      async (persistCollected, expectedScore) => {
        const scene = createScene();
        scene.add('Coin', { at: [2, 0], behaviors: { collectible: { persistCollected } } });
        const { savedData } = (await runScene(scene, 2)).host;
        expect((await runScene(scene, 2, { savedData })).getVariable('score')).toBe(expectedScore);
      },
    );

    test('adds to the variable that it names, rather than to the score', async () => {
      const scene = createScene();
      const variable = scene.addVariable('keys', 0).id;
      scene.add('Key', { at: [2, 0], behaviors: { collectible: { variable } } });
      const play = await runScene(scene, 2);
      expect(['keys', 'score'].map(play.getVariable)).toEqual([1, 0]);
    });

    test('plays its sound once', async () => {
      const scene = createScene();
      const sound = scene.addSound('coin').id;
      scene.add('Coin', { at: [2, 0], behaviors: { collectible: { sound } } });
      expect(listPlayedSounds(await runScene(scene, 2))).toEqual(['assets/coin.wav']);
    });
  });

  describe('respawn', () => {
    test('returns to the start after its delay when it falls below its limit', async () => {
      const scene = new TestScene(dimension);
      scene.add('Player', {
        at: [3, 0],
        body: {},
        behaviors: { respawn: { fallLimit: -5, delay: 1 } },
      });
      const play = await runScene(scene, 1.5);
      expect(play.find('Player').isShown).toBe(false);
      play.run(0.6);
      expectVector(play.getPosition('Player'), [3, 0], 0.1);
    });

    test('returns to the latest checkpoint with full health', async () => {
      const scene = createScene({ health: {}, respawn: { delay: 0 } });
      for (const x of [2, 4]) scene.add('Flag', { at: [x, 0], behaviors: { checkpoint: {} } });
      const play = await runScene(scene, 4);
      play.api['health.applyDamage'](play.find('Player'), 9);
      play.step();
      expectVector(play.getPosition('Player'), [4, 0]);
      expect(play.api['health.getHealth'](play.find('Player'))).toBe(3);
    });

    test('goes to the game over scene after the last life', async () => {
      const scene = new TestScene(dimension);
      scene.add('Player', {
        body: {},
        behaviors: {
          respawn: {
            fallLimit: -1,
            delay: 0.1,
            livesVariable: scene.addVariable('lives', 2).id,
            gameOverScene: scene.addScene('End').id,
          },
        },
      });
      const play = await runScene(scene, 2);
      expect([play.getVariable('lives'), play.api.getSceneName()]).toEqual([0, 'End']);
    });
  });

  describe('checkpoint', () => {
    test('plays its animation when it is reached', async () => {
      const scene = createScene();
      scene.add('Flag', {
        at: [2, 0],
        animation: { keyframeClips: [{ name: 'wave', duration: 1, tracks: {} }] },
        behaviors: { checkpoint: { activeAnimation: 'wave' } },
      });
      const play = await runScene(scene, 1);
      expect(play.api.getClipName(play.find('Flag'))).toBe('wave');
    });

    test('with persist starts the next run there', async () => {
      const scene = createScene({ respawn: {} });
      scene.add('Flag', { at: [2, 0], behaviors: { checkpoint: { persist: true } } });
      const { savedData } = (await runScene(scene, 2)).host;
      expectVector((await runScene(scene, 0, { savedData })).getPosition('Player'), [2, 0]);
    });
  });

  describe.each([
    ['checkpoint', 'activated'],
    ['scenePortal', 'entered'],
  ])('%s', (key, eventName) => {
    test.each([
      ['player', [['Player']]],
      ['enemy', []],
    ])(`with the player tag %s raises ${eventName} for %j`, async (playerTag, expected) => {
      const scene = createScene();
      const element = scene.add('Post', { at: [2, 0], behaviors: { [key]: { playerTag } } });
      const payloads = scene.record(element, `${key}.${eventName}`);
      await runScene(scene, 2);
      expect(payloads).toEqual(expected);
    });
  });

  describe('scenePortal', () => {
    test.each([
      [0, 'Next'],
      [1, 'Main'],
    ])('that needs a score of %d leads to %s', async (requiredValue, expectedName) => {
      const scene = createScene();
      scene.add('Door', {
        at: [2, 0],
        behaviors: {
          scenePortal: {
            scene: scene.addScene('Next').id,
            requiredVariable: scene.score.id,
            requiredValue,
          },
        },
      });
      expect((await runScene(scene, 2)).api.getSceneName()).toBe(expectedName);
    });

    test.each([
      ['fade', 1],
      ['none', 0],
    ])(
      'with transition %s darkens the screen to %d, and arrives at the spawn point',
      async (transition, expectedOpacity) => {
        const scene = createScene();
        const containerId = scene.addScene('Next').id;
        scene.add('Player', { containerId, tags: ['player'] });
        scene.add('Gate', { containerId, at: [7, 1] });
        scene.add('Door', {
          at: [2, 0],
          behaviors: { scenePortal: { scene: containerId, spawnPoint: 'Gate', transition } },
        });
        const play = await scene.start();
        expect(measureRange(play, 2, () => play.game.transition.opacity).max).toBe(expectedOpacity);
        expectVector(play.getPosition('Player'), [7, 1]);
      },
    );

    test('teleports to another portal without bouncing back', async () => {
      const scene = createScene();
      scene.add('Here', { at: [2, 0], behaviors: { scenePortal: { spawnPoint: 'There' } } });
      scene.add('There', { at: [20, 0], behaviors: { scenePortal: { spawnPoint: 'Here' } } });
      expectNear((await runScene(scene, 1.5)).getPosition('Player').x, 22, 0.1);
    });
  });

  test.each([
    [{}, 1.5, 1, 0],
    [{}, 5, 0, 1],
    [{ repeat: true }, 5, 1, 2],
    [{ autoStart: false }, 5, 2, 0],
  ])(
    'countdownTimer of 2 s with %j shows after %d s the value %d, having finished %d times',
    async (params, seconds, expectedValue, expectedCount) => {
      const scene = createScene();
      const finishes = scene.record(
        scene.add('Clock', {
          behaviors: { countdownTimer: { duration: 2, variable: scene.score.id, ...params } },
        }),
        'countdownTimer.finished',
      );
      expect([(await runScene(scene, seconds)).getVariable('score'), finishes.length]).toEqual([
        expectedValue,
        expectedCount,
      ]);
    },
  );

  test.each([
    ['higher', 9],
    ['lower', 4],
  ])('highScore keeps the %s of three runs: %d', async (comparison, expectedBest) => {
    const scene = createScene();
    scene.add('Record', {
      behaviors: { highScore: { comparison, highScoreVariable: scene.addVariable('best', 0).id } },
    });
    let savedData = {};
    for (const score of [6, 9, 4]) {
      const play = await runScene(scene, 0, { savedData });
      play.api.writeVariable('score', score);
      play.api.restartScene();
      play.step();
      savedData = play.host.savedData;
    }
    expect((await runScene(scene, 0, { savedData })).getVariable('best')).toBe(expectedBest);
  });

  test('highScore follows the variable that it names, rather than the score', async () => {
    const scene = createScene();
    const scoreVariable = scene.addVariable('height', 12).id;
    scene.add('Record', { behaviors: { highScore: { scoreVariable } } });
    const play = await runScene(scene, 0.1);
    expect(play.api['highScore.getBest'](play.find('Record'))).toBe(12);
  });

  describe('variableBinding', () => {
    async function showScore(score, params, fields = {}, childCount = 0, seconds = 0.1) {
      const scene = createScene();
      const parent = scene.add('Display', { behaviors: { variableBinding: params }, ...fields });
      for (let index = 0; index < childCount; index += 1) scene.add('Heart', { parent });
      const play = await scene.start();
      play.api.writeVariable('score', score);
      play.run(seconds);
      return play.find('Display');
    }
    const TEXT = { kind: 'sprite', props: { appearance: 'text' } };

    test('formats a text', async () => {
      expect((await showScore(65, { format: '{value}/{max} in {time}' }, TEXT)).props.text).toBe(
        '65/100 in 1:05',
      );
    });

    test('closes 1 - 1/e of a change in its smoothing time', async () => {
      expect((await showScore(100, { smoothing: 1 }, TEXT, 0, 1)).props.text).toBe('63');
    });

    test('scales a bar', async () => {
      expect(
        (await showScore(5, { maxValue: 20 }, { size: [4, 1] })).getScale(createVector()).x,
      ).toBe(1);
    });

    test('shows as many icons as the value', async () => {
      expect(
        (await showScore(2, {}, { kind: 'empty' }, 3)).children.map(({ isShown }) => isShown),
      ).toEqual([true, true, false]);
    });

    test('shows the variable that it names, rather than the score', async () => {
      const scene = createScene();
      const variable = scene.addVariable('gems', 7).id;
      scene.add('Display', { ...TEXT, behaviors: { variableBinding: { variable } } });
      expect((await runScene(scene, 0.1)).find('Display').props.text).toBe('7');
    });
  });
});
