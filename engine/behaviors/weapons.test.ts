import { describe, expect, test } from '@jest/globals';

import { expectVector } from '../runtime/testing/matchers';
import { inPlane, pressButton } from '../runtime/testing/playerInput';
import { DIMENSIONS } from '../runtime/testing/TestScene';
import { createVector } from '../runtime/vectorMath';
import { createFixtures, listPlayedSounds } from './testing/sceneFixtures';

describe.each(DIMENSIONS)('in %s', (dimension) => {
  const { facingRight, startScene } = createFixtures(dimension);

  describe('weapon', () => {
    const startGun = (params) =>
      startScene((scene) =>
        scene.record(
          scene.add('Gun', {
            rot: facingRight,
            behaviors: {
              weapon: { projectilePrefab: scene.addPrefab('Shot').containerId, ...params },
            },
          }),
          'weapon.fired',
        ),
      );

    test('fires from its muzzle once each cooldown while its action is held', async () => {
      const play = await startGun({ cooldown: 0.25 });
      play.run(1);
      pressButton(play, 'fire', 60);
      expect(play.count('Shot')).toBe(4);
      expectVector(play.getPosition('Shot'), [0.6, 0]);
    });

    test('fans several projectiles over its spread', async () => {
      const play = await startGun({ projectileCount: 3, spreadAngle: 40 });
      pressButton(play, 'fire');
      const shots = play.game.world.listInTreeOrder().slice(1);
      expectVector(
        createVector(...shots.map((shot) => shot.getAngle() - play.find('Gun').getAngle())),
        [-20, 0, 20],
      );
    });

    test('pauses to reload when its ammunition runs out', async () => {
      const play = await startGun({
        isAutomatic: true,
        cooldown: 0.1,
        ammunitionCount: 2,
        reloadTime: 1,
      });
      play.run(1);
      expect(play.recorded).toHaveLength(2);
      play.run(0.5);
      expect(play.recorded).toHaveLength(4);
    });

    test('with its defaults damages something that has health, and not its owner', async () => {
      const play = await startScene((scene) => [
        scene.add('Gun', {
          rot: facingRight,
          size: [2, 2, 2],
          behaviors: { weapon: {}, health: {} },
        }),
        scene.add('Target', { at: [4, 0], behaviors: { health: {} } }),
      ]);
      pressButton(play, 'fire');
      play.run(1);
      expect(['Gun', 'Target'].map((name) => play.call('health.getHealth', name))).toEqual([3, 2]);
    });

    test('fires from its muzzle offset, in its own axes', async () => {
      const muzzleOffset = dimension === '2d' ? createVector(2, 1) : createVector(0, 1, 2);
      const play = await startGun({ muzzleOffset });
      pressButton(play, 'fire');
      expectVector(play.getPosition('Shot'), [2, 1]);
    });

    test.each([
      [0.4, 3],
      [0, 1],
    ])(
      'with one round and a reload time of %d s fires %d times in a second',
      async (reloadTime, expectedCount) => {
        const play = await startGun({ isAutomatic: true, ammunitionCount: 1, reloadTime });
        play.run(1);
        expect(play.recorded).toHaveLength(expectedCount);
      },
    );

    test('plays its sound once for a fan of projectiles', async () => {
      const play = await startScene((scene) =>
        scene.add('Gun', {
          behaviors: { weapon: { projectileCount: 3, sound: scene.addSound('bang').id } },
        }),
      );
      pressButton(play, 'fire');
      expect(listPlayedSounds(play)).toEqual(['assets/bang.wav']);
    });
  });

  describe('projectile', () => {
    const startShot = (params, build = () => {}) =>
      startScene((scene) => {
        build(scene);
        return scene.record(
          scene.add('Shot', {
            rot: facingRight,
            size: [0.2, 0.2, 0.2],
            behaviors: { projectile: params },
          }),
          'projectile.hit',
        );
      });
    const addEnemy = (scene, name, at) =>
      scene.add(name, { at, tags: ['enemy'], behaviors: { health: { maxHealth: 10 } } });

    test('flies at its speed until its range ends', async () => {
      const play = await startShot({ speed: 4, range: 6 });
      play.run(1);
      expectVector(play.getPosition('Shot'), [4, 0]);
      play.run(0.5);
      expect(play.count('Shot')).toBe(0);
    });

    test('is stopped by a thin wall at any speed', async () => {
      const play = await startShot({ speed: 600 }, (scene) => [
        scene.addSolid('Wall', { at: [3, 0], size: [0.05, 5, 5] }),
        addEnemy(scene, 'Enemy', [5, 0]),
      ]);
      play.run(0.2);
      expect(play.recorded).toEqual([['Wall']]);
    });

    test('damages one more target for each pierce', async () => {
      const play = await startShot(
        { speed: 600, damage: 4, pierceCount: 1, targetTag: 'enemy' },
        (scene) => [2, 4, 6].map((x) => addEnemy(scene, `Enemy${x}`, [x, 0])),
      );
      play.run(0.2);
      expect([2, 4, 6].map((x) => play.call('health.getHealth', `Enemy${x}`))).toEqual([6, 6, 10]);
    });

    test.each([
      [360, 1],
      [0, 0],
    ])(
      'with a homing rate of %d hits a target to the side %d times',
      async (homingRate, expectedCount) => {
        const play = await startShot({ homingRate }, (scene) =>
          addEnemy(scene, 'Enemy', inPlane(dimension, 3, 6)),
        );
        play.run(1);
        expect(play.recorded).toHaveLength(expectedCount);
      },
    );

    test('passes through what has health but lacks its target tag', async () => {
      const play = await startShot({ targetTag: 'enemy' }, (scene) => [
        scene.add('Friend', { at: [2, 0], behaviors: { health: {} } }),
        addEnemy(scene, 'Enemy', [5, 0]),
      ]);
      play.run(1);
      expect(play.recorded).toEqual([['Enemy']]);
    });
  });
});
