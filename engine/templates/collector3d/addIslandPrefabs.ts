import type { PrefabRecord } from '../../project/records/scene';
import type { VariableRecord } from '../../project/records/variable';
import type { ElementDescription, GameBuilder, NameKey } from '../GameBuilder';
import { toVector } from '../GameBuilder';
import { createHeroBlocks, describeCoinRules, describeEnemyRules } from '../shared/characterRules';
import { addBurstPrefab } from '../shared/effects';
import type { PropKey } from './islandLevels';

const SENSOR = { type: 'kinematic', sensor: true } as const;
const TRUNK_BODY = {
  type: 'static',
  shape: 'capsule',
  fitsElement: false,
  size: toVector(0.6, 2.6, 0.6),
  offset: toVector(0, 1.3),
} as const;

export function describeModel(
  builder: GameBuilder,
  nameKey: NameKey,
  fileStem: string,
): ElementDescription {
  return {
    nameKey,
    kind: 'mesh',
    props: { source: 'model', model: builder.includeAsset(`islands/${fileStem}.glb`) },
  };
}

export function addIslandPrefabs(
  builder: GameBuilder,
  score: VariableRecord,
  lives: VariableRecord,
): Record<PropKey, PrefabRecord> {
  const debris = addBurstPrefab(builder, 'debris');
  const addProp = (
    key: PropKey,
    fields: Partial<ElementDescription>,
    fileStem: string = key,
  ): PrefabRecord => builder.addPrefab({ ...describeModel(builder, key, fileStem), ...fields });
  const coinRules = describeCoinRules(builder, score, addBurstPrefab(builder, 'sparkles'));
  return {
    hero: addProp(
      'hero',
      {
        tags: ['player'],
        animation: { clip: 'idle' },
        body: {
          shape: 'capsule',
          fitsElement: false,
          size: toVector(0.7, 1.45, 0.7),
          offset: toVector(0, 0.725),
          gravityScale: 2.5,
          friction: 0,
          locksRotation: true,
        },
        behaviors: {
          thirdPersonController: { speed: 5, jumpHeight: 1.8, airJumpCount: 1 },
          movementAnimator: {},
          respawn: { fallLimit: -8, livesVariable: lives.id },
        },
        blocks: createHeroBlocks(builder, 'thirdPersonController', debris),
      },
      'robot',
    ),
    coin: addProp('coin', {
      ...coinRules,
      body: { ...SENSOR, shape: 'circle', fitsElement: false, size: toVector(1.1, 1.1, 1.1) },
      behaviors: { ...coinRules.behaviors, constantRotation: { degreesPerSecond: 140 } },
    }),
    slime: addProp('slime', {
      ...describeEnemyRules(builder, debris, 1.6),
      animation: { clip: 'walk' },
      body: {
        ...SENSOR,
        fitsElement: false,
        size: toVector(0.8, 0.7, 0.8),
        offset: toVector(0, 0.35),
      },
    }),
    mushroom: addProp('mushroom', {
      body: { type: 'static' },
      behaviors: {
        jumpPad: { launchVelocity: toVector(0, 15), sound: builder.includeSound('spring') },
      },
    }),
    pine: addProp('pine', { body: TRUNK_BODY }),
    tree: addProp('tree', { body: TRUNK_BODY }),
    rock: addProp('rock', { body: { type: 'static' } }),
    crate: addProp('crate', { body: { type: 'static' } }),
    flowers: addProp('flowers', {}),
  };
}
