import { describe, expect, test } from '@jest/globals';

import { expectNear, expectVector } from '../runtime/testing/matchers';
import { DIMENSIONS, TestScene } from '../runtime/testing/TestScene';
import { createVector } from '../runtime/vectorMath';
import { inPlane, pressButton } from '../runtime/testing/playerInput';

describe.each(DIMENSIONS)('in %s', (dimension) => {
  const facingRight = dimension === '2d' ? [] : [0, 90];
  async function startScene(build, gravityY = 0) {
    const scene = new TestScene(dimension, { gravityY });
    const recorded = build(scene);
    const play = await scene.start();
    const count = (name) =>
      play.game.world.listInTreeOrder().filter((entity) => entity.name === name).length;
    return {
      ...play,
      recorded,
      count,
      call: (key, name, ...values) => play.api[key](play.find(name), ...values),
    };
  }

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
  });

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

  describe('fallingPlatform', () => {
    const startPlatform = (params, tags = ['player']) =>
      startScene(
        (scene) => [
          scene.add('Slab', { behaviors: { fallingPlatform: params } }),
          scene.add('Player', { at: [0, 1], tags, body: {} }),
        ],
        -10,
      );

    test('falls at 12 m/s² after its delay, and returns', async () => {
      const play = await startPlatform({ delay: 0.5, respawnTime: 2 });
      const heights = [0.45, 1.05, 1.2].map(
        (seconds) => (play.run(seconds), play.getPosition('Slab').y),
      );
      expectVector(createVector(...heights), [0, -6, 0], 0.3);
    });

    test('holds other tags', async () => {
      const play = await startPlatform({}, ['crate']);
      play.run(2);
      expectVector(play.getPosition('Slab'), [0, 0]);
    });
  });

  test.each([
    ['', 1],
    ['player', 0],
  ])('jumpPad for tag "%s" launches and sounds %d times', async (targetTag, expectedCount) => {
    const play = await startScene(
      (scene) => [
        scene.add('Pad', {
          behaviors: { jumpPad: { targetTag, sound: scene.addSound('boing').id } },
        }),
        scene.add('Ball', { at: [0, 1.2], body: {} }),
      ],
      -10,
    );
    play.run(0.5);
    expect([
      Number(play.getVelocity('Ball').y > 10),
      play.host.playSound.mock.calls.length,
    ]).toEqual([expectedCount, expectedCount]);
  });

  describe('forceField', () => {
    const startField = (params, at, gravityY = 0) =>
      startScene(
        (scene) => [
          scene.add('Field', { size: [20, 20, 20], behaviors: { forceField: params } }),
          scene.add('Box', { at, body: { mass: 5 } }),
        ],
        gravityY,
      );

    test.each([
      [{ strength: 2, direction: createVector(0, 3) }, [0, 1]],
      [{ forceMode: 'magnet', strength: 2 }, [-1, 0]],
      [{ forceMode: 'magnet', strength: 2, falloff: 1 }, [-0.5, 0]],
      [{ targetTag: 'player' }, [0, 0]],
    ])('with %j gives the velocity %j in half a second', async (params, expected) => {
      const play = await startField(params, [5, 0]);
      play.run(0.5);
      expectVector(play.getVelocity('Box'), expected, 0.05);
    });

    test('as a solid conveyor carries a box at its speed', async () => {
      const play = await startScene(
        (scene) => [
          scene.addGround({ behaviors: { forceField: { forceMode: 'conveyor', strength: 2 } } }),
          scene.add('Box', { at: [0, 0.5], body: {} }),
        ],
        -10,
      );
      play.run(2);
      expectVector(play.getPosition('Box'), [4, 0.5], 0.1);
    });

    test('as water with twice the strength of gravity floats a box half submerged', async () => {
      const play = await startField({ forceMode: 'buoyancy', strength: 20 }, [0, 8], -10);
      play.run(8);
      expectNear(play.getPosition('Box').y, 10, 0.05);
    });
  });

  describe('breakable', () => {
    test.each([
      [3, 1, 0],
      [8, 0, 1],
    ])(
      'landing at %d m/s leaves %d crates and %d debris',
      async (speed, crateCount, debrisCount) => {
        const play = await startScene((scene) => {
          scene.addGround();
          scene.addVariable('score', 0);
          scene.add('Crate', {
            at: [0, 1.5],
            behaviors: {
              breakable: {
                impulseThreshold: 5,
                score: 7,
                debrisPrefab: scene.addPrefab('Debris').containerId,
              },
            },
          });
        });
        play.call('setVelocityY', 'Crate', -speed);
        play.run(1);
        expect([play.count('Crate'), play.count('Debris'), play.getVariable('score')]).toEqual([
          crateCount,
          debrisCount,
          7 * debrisCount,
        ]);
      },
    );

    test('blasts its neighbours, less with distance', async () => {
      const play = await startScene((scene) => {
        scene.add('Bomb', { behaviors: { breakable: { blastRadius: 4, blastImpulse: 12 } } });
        scene.add('Box', { at: [3, 0], body: {} });
        scene.add('Crate', { at: [-2, 0], behaviors: { breakable: {} } });
      });
      play.call('breakable.shatter', 'Bomb');
      play.step(2);
      expectVector(play.getVelocity('Box'), [3, 0]);
      expect(play.count('Crate')).toBe(0);
    });
  });
});
