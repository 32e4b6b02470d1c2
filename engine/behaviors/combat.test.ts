import { describe, expect, test } from '@jest/globals';

import { expectNear, expectVector, measureRange } from '../runtime/testing/matchers';
import { DIMENSIONS } from '../runtime/testing/TestScene';
import { createVector } from '../runtime/vectorMath';
import { createFixtures } from './testing/sceneFixtures';

describe.each(DIMENSIONS)('in %s', (dimension) => {
  const { startScene } = createFixtures(dimension);

  describe('health', () => {
    const startVictim = (createParams) =>
      startScene((scene) =>
        scene.record(
          scene.add('Victim', { behaviors: { health: createParams(scene) } }),
          'health.damaged',
        ),
      );

    test('ignores damage while it is invulnerable', async () => {
      const play = await startVictim(() => ({ maxHealth: 10, invulnerabilityTime: 0.5 }));
      for (const amount of [1, 2, 3]) {
        play.call('health.applyDamage', 'Victim', amount);
        play.run(0.3);
      }
      expect(play.recorded).toEqual([[1], [3]]);
      expect(play.call('health.getHealth', 'Victim')).toBe(6);
    });

    test('regenerates up to its maximum, into its variable', async () => {
      const play = await startVictim((scene) => ({
        maxHealth: 10,
        regeneration: 2,
        healthVariable: scene.addVariable('life', 0).id,
      }));
      play.call('health.applyDamage', 'Victim', 5);
      play.run(1);
      expectNear(play.getVariable('life'), 7, 1e-6);
      play.run(3);
      expect(play.getVariable('life')).toBe(10);
    });

    test('at death scores, spawns its prefab and is destroyed', async () => {
      const play = await startVictim(
        (scene) =>
          scene.addVariable('score', 0) && {
            scoreOnDeath: 50,
            deathPrefab: scene.addPrefab('Smoke').containerId,
          },
      );
      play.call('health.applyDamage', 'Victim', 3);
      play.step();
      expect([play.getVariable('score'), play.count('Smoke'), play.count('Victim')]).toEqual([
        50, 1, 0,
      ]);
    });

    test('adds its score to the variable that it names', async () => {
      const play = await startVictim((scene) => ({
        scoreOnDeath: 50,
        scoreVariable: scene.addVariable('bounty', 0).id,
      }));
      play.call('health.applyDamage', 'Victim', 3);
      expect(play.getVariable('bounty')).toBe(50);
    });

    test('stays after death without destroyOnDeath', async () => {
      const play = await startVictim(() => ({ destroyOnDeath: false }));
      play.call('health.applyDamage', 'Victim', 3);
      play.step();
      expect(play.count('Victim')).toBe(1);
    });

    test('drops to a maximum that a script lowers', async () => {
      const play = await startVictim(() => ({ maxHealth: 10 }));
      play.call('setBehaviorParameter', 'Victim', 'health', 'maxHealth', 4);
      expect(play.call('health.getHealth', 'Victim')).toBe(4);
    });
  });

  describe('contactDamage', () => {
    const startContact = (params, at, gravityY, body = null) =>
      startScene((scene) => {
        scene.add('Enemy', { behaviors: { contactDamage: params }, body });
        scene.add('Player', {
          at,
          tags: ['player'],
          body: {},
          behaviors: { health: { maxHealth: 10 } },
        });
      }, gravityY);

    test('damages once each interval while it touches', async () => {
      const play = await startContact({ damage: 2, interval: 1, knockback: 0 }, [0.5, 0]);
      play.run(2.5);
      expect(play.call('health.getHealth', 'Player')).toBe(4);
    });

    test('knocks its target away', async () => {
      const play = await startContact({ knockback: 5 }, [0.5, 0]);
      play.step(3);
      expectVector(play.getVelocity('Player'), [5, 0]);
    });

    test('spares other tags', async () => {
      const play = await startContact({ targetTag: 'enemy' }, [0.5, 0]);
      play.run(0.5);
      expect(play.call('health.getHealth', 'Player')).toBe(10);
    });

    test.each([null, { type: 'static' }])(
      'with body %j is defeated from above, and bounces the player',
      async (body) => {
        const play = await startContact({ stompable: true }, [0, 2], -10, body);
        play.run(0.6);
        expect([
          play.count('Enemy'),
          play.call('health.getHealth', 'Player'),
          play.getVelocity('Player').y > 5,
        ]).toEqual([0, 10, true]);
      },
    );

    test('damages more often with a shorter interval', async () => {
      const play = await startContact({ interval: 0.5, knockback: 0 }, [0.5, 0]);
      play.run(2.25);
      expect(play.call('health.getHealth', 'Player')).toBe(5);
    });

    test('bounces a stomping player at its stomp bounce', async () => {
      const play = await startContact({ stompable: true, stompBounce: 4 }, [0, 2], -10);
      expectNear(measureRange(play, 0.6, () => play.getVelocity('Player').y).max, 4, 0.2);
    });
  });

  describe('spawner', () => {
    const startSpawner = (params) =>
      startScene((scene) => {
        const prefabs = ['Bat', 'Rat'].map(
          (name) => scene.addPrefab(name, { tags: ['enemy'] }).containerId,
        );
        scene.add('Nest', {
          at: [10, 0],
          behaviors: { spawner: { prefabs, intervalRange: { min: 0.1, max: 0.1 }, ...params } },
        });
      });

    test('spawns each prefab at its interval, within its area', async () => {
      const play = await startSpawner({ area: createVector(4, 0, 0) });
      play.run(1);
      const offsets = play.api
        .listByTag('enemy')
        .map((enemy) => Math.abs(play.api.getX(enemy) - 10));
      expect([offsets.length, play.count('Bat') > 0, play.count('Rat') > 0]).toEqual([
        10,
        true,
        true,
      ]);
      expectNear(Math.max(...offsets), 1.5, 0.5);
    });

    test('stops at its limit', async () => {
      const play = await startSpawner({ maxAliveCount: 3 });
      play.run(1);
      expect(play.api.countByTag('enemy')).toBe(3);
    });

    test('starts a larger wave once the last one is gone', async () => {
      const play = await startSpawner({ waveSize: 2, waveGrowth: 3 });
      const waveSizes = [0, 1].map(() => {
        play.run(1);
        return play.api.listByTag('enemy').map((enemy) => play.api.destroy(enemy)).length;
      });
      expect(waveSizes).toEqual([2, 5]);
    });
  });

  test('destroyAfterTime fades during the end of its duration, and then is gone', async () => {
    const play = await startScene((scene) =>
      scene.add('Spark', { behaviors: { destroyAfterTime: { duration: 2, fadeDuration: 1 } } }),
    );
    play.run(1.5);
    expectNear(play.find('Spark').props.opacity, 0.5, 1e-6);
    play.run(0.5);
    expect(play.count('Spark')).toBe(0);
  });

  test.each([
    [0, {}, 0],
    [0, { margin: 50 }, 1],
    [30, {}, 1],
    [30, { requireSeenFirst: false }, 0],
  ])('destroyOffscreen from x = %d with %j leaves %d', async (x, params, expectedCount) => {
    const play = await startScene((scene) =>
      scene.add('Rock', {
        at: [x, 0],
        behaviors: { linearMovement: {}, destroyOffscreen: params },
      }),
    );
    play.run(5);
    expect(play.count('Rock')).toBe(expectedCount);
  });
});
