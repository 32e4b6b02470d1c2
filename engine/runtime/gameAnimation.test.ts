import { describe, expect, test } from '@jest/globals';
import { particleProperties } from '../catalog/elements/particles';
import { getDefaultValues } from '../catalog/propertyDeclarations';
import { createIdentityMatrix } from '../math/matrix4';
import { ParticleEmitter } from './particles/ParticleEmitter';
import { expectNear, expectVector } from './testing/matchers';
import { DIMENSIONS } from './testing/TestScene';
import { createVector } from './vectorMath';
import { startScene } from './testing/startScene';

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
