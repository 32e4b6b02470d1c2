import { describe, expect, test } from '@jest/globals';

import { expectNear, expectVector } from '../runtime/testing/matchers';
import { DIMENSIONS } from '../runtime/testing/TestScene';
import { createVector } from '../runtime/vectorMath';
import { createFixtures, listPlayedSounds } from './testing/sceneFixtures';

describe.each(DIMENSIONS)('in %s', (dimension) => {
  const { startScene } = createFixtures(dimension);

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

    test('holds for a longer delay', async () => {
      const play = await startPlatform({ delay: 2 });
      play.run(1.9);
      expectVector(play.getPosition('Slab'), [0, 0]);
    });

    test('falls under its trigger tag', async () => {
      const play = await startPlatform({ triggerTag: 'crate' }, ['crate']);
      play.run(1.5);
      expectNear(play.getPosition('Slab').y, -6, 0.3);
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

    test.each([
      [2, 0],
      [4, 1],
    ])(
      'with a threshold of %d leaves %d crates of 1 kg that land at 3 m/s',
      async (impulseThreshold, expectedCount) => {
        const play = await startScene((scene) => [
          scene.addGround(),
          scene.add('Crate', { at: [0, 1.5], behaviors: { breakable: { impulseThreshold } } }),
        ]);
        play.call('setVelocityY', 'Crate', -3);
        play.run(1);
        expect(play.count('Crate')).toBe(expectedCount);
      },
    );

    async function shatterCrate(createParams) {
      const play = await startScene((scene) =>
        scene.add('Crate', { behaviors: { breakable: createParams(scene) } }),
      );
      play.call('breakable.shatter', 'Crate');
      return play;
    }

    test('adds its score to the variable that it names', async () => {
      const play = await shatterCrate((scene) => ({
        score: 7,
        scoreVariable: scene.addVariable('damage', 0).id,
      }));
      expect(play.getVariable('damage')).toBe(7);
    });

    test('plays one sound for crates that one blast breaks together', async () => {
      const play = await startScene((scene) => {
        const breakable = { sound: scene.addSound('crack').id };
        scene.add('Bomb', { behaviors: { breakable: { blastRadius: 9 } } });
        for (const x of [-2, 2]) scene.add('Crate', { at: [x, 0], behaviors: { breakable } });
      });
      play.call('breakable.shatter', 'Bomb');
      play.step(2);
      expect([play.count('Crate'), listPlayedSounds(play)]).toEqual([0, ['assets/crack.wav']]);
    });

    test('plays its sound as it breaks', async () => {
      const play = await shatterCrate((scene) => ({ sound: scene.addSound('crack').id }));
      expect(listPlayedSounds(play)).toEqual(['assets/crack.wav']);
    });
  });
});
