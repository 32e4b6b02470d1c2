import { createBlock } from '../../blocks/blockBuilder';
import type { PrefabRecord } from '../../project/records/scene';
import type { VariableRecord } from '../../project/records/variable';
import type { ElementDescription, GameBuilder, NameKey } from '../GameBuilder';
import { toVector } from '../GameBuilder';
import { createHeroBlocks, describeCoinRules, describeEnemyRules } from '../shared/characterRules';
import { addBurstPrefab, createSpawnBlock } from '../shared/effects';
import { createOutcomeBlock } from '../shared/gameInterface';
import { LEVEL_WIDTH } from './levelMaps';

export interface MapSymbol {
  prefab: PrefabRecord;
  /** The height of the prefab's centre above the bottom of its cell. */
  centerY: number;
}

const SENSOR = { type: 'kinematic', sensor: true } as const;

/** Returns the prefabs by their character in a level map. */
export function addPlatformerPrefabs(
  builder: GameBuilder,
  score: VariableRecord,
  lives: VariableRecord,
): Record<string, MapSymbol | undefined> {
  const sparkles = addBurstPrefab(builder, 'sparkles');
  const debris = addBurstPrefab(builder, 'debris');
  const addSymbol = (
    nameKey: NameKey,
    fileName: string,
    centerY: number,
    fields: Partial<ElementDescription>,
  ): MapSymbol => ({
    prefab: builder.addPrefab({
      ...builder.describeSprite(nameKey, `platformer/${fileName}`),
      ...fields,
    }),
    centerY,
  });
  return {
    H: addSymbol('hero', 'hero.json', 0.7, {
      layer: 2,
      tags: ['player'],
      body: {
        shape: 'capsule',
        fitsElement: false,
        size: toVector(0.62, 1.2, 1),
        offset: toVector(0, -0.07),
        gravityScale: 3,
        friction: 0,
        locksRotation: true,
      },
      behaviors: {
        platformerController: { speed: 6, jumpHeight: 3.2, hasVariableJump: true },
        movementAnimator: {},
        respawn: { fallLimit: -4, livesVariable: lives.id },
        keepInBounds: {
          boundsSource: 'region',
          boundsMin: toVector(0, -20),
          boundsMax: toVector(LEVEL_WIDTH, 20),
        },
      },
      blocks: createHeroBlocks(builder, 'platformerController', debris),
    }),
    o: addSymbol('coin', 'coin.json', 0.5, {
      body: { ...SENSOR, shape: 'circle' },
      ...describeCoinRules(builder, score, sparkles),
    }),
    s: addSymbol('slime', 'slime.json', 0.38, {
      layer: 1,
      body: { ...SENSOR, fitsElement: false, size: toVector(0.8, 0.62, 1) },
      ...describeEnemyRules(builder, debris, 1.5),
    }),
    b: addSymbol('bee', 'bee.json', 1.5, {
      layer: 1,
      body: { ...SENSOR, fitsElement: false, size: toVector(0.7, 0.5, 1) },
      ...describeEnemyRules(builder, debris, 2),
    }),
    '^': addSymbol('spikes', 'spikes.png', 0.25, {
      tags: ['enemy'],
      body: { ...SENSOR, fitsElement: false, size: toVector(0.7, 0.3, 1) },
      behaviors: { contactDamage: {} },
    }),
    J: addSymbol('spring', 'spring.png', 0.25, {
      body: SENSOR,
      behaviors: {
        jumpPad: { launchVelocity: toVector(0, 18), sound: builder.includeSound('spring') },
      },
    }),
    C: addSymbol('crate', 'crate.png', 0.5, { tags: ['ground'], body: { type: 'static' } }),
    '=': addSymbol('platform', 'platform.png', 0.8, {
      tags: ['ground'],
      body: { type: 'kinematic' },
      behaviors: {
        oneWayPlatform: {},
        followPath: { waypoints: [toVector(3, 0)], speed: 1.5, easing: 'easeInOut' },
      },
    }),
    K: addSymbol('checkpoint', 'checkpoint.json', 0.7, {
      body: { ...SENSOR, fitsElement: false, size: toVector(0.8, 8, 1), offset: toVector(0, 3.3) },
      behaviors: { checkpoint: { activeAnimation: 'on' } },
      blocks: [
        createBlock('checkpoint.activated', {}, [
          builder.createSoundBlock('powerup'),
          createSpawnBlock(sparkles),
        ]),
      ],
    }),
    F: addSymbol('flag', 'flag.json', 1, {
      body: SENSOR,
      blocks: [
        createBlock('overlapBegin', { tag: 'player' }, [
          createSpawnBlock(sparkles),
          createOutcomeBlock('won'),
        ]),
      ],
    }),
    t: addSymbol('tree', 'tree.png', 1.55, { layer: -2 }),
    u: addSymbol('bush', 'bush.png', 0.33, { layer: -1 }),
    f: addSymbol('flowers', 'flowers.png', 0.23, { layer: -1 }),
  };
}
