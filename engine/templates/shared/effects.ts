import { createBlock } from '../../blocks/blockBuilder';
import type { Block } from '../../project/records/blocks';
import type { PrefabRecord } from '../../project/records/scene';
import type { GameBuilder, NameKey } from '../GameBuilder';

const BURST_PROPS = {
  sparkles: {
    burstCount: 10,
    speed: { min: 1.5, max: 4 },
    startSize: 0.4,
    startColor: '#FFFFFF',
    endColor: '#FFD23D',
  },
  debris: {
    burstCount: 14,
    speed: { min: 2, max: 6 },
    startSize: 0.45,
    startColor: '#FFE3C2',
    endColor: '#FF6B93',
    acceleration: { x: 0, y: -9, z: 0 },
  },
  explosion: {
    burstCount: 30,
    speed: { min: 0.5, max: 5 },
    startSize: 1.1,
    startColor: '#FF9A2E',
    endColor: '#E0241B',
    blendMode: 'additive',
  },
} satisfies Partial<Record<NameKey, object>>;

/** Adds a prefab that throws out particles once and removes itself. */
export function addBurstPrefab(
  builder: GameBuilder,
  nameKey: keyof typeof BURST_PROPS,
): PrefabRecord {
  return builder.addPrefab({
    nameKey,
    kind: 'particles',
    layer: 5,
    props: {
      rate: 0,
      spreadAngle: 360,
      lifetime: { min: 0.25, max: 0.55 },
      spin: { min: -240, max: 240 },
      endSize: 0,
      image: builder.includeAsset(`space/${nameKey === 'explosion' ? 'glow' : 'spark'}.png`),
      ...BURST_PROPS[nameKey],
    },
    behaviors: { destroyAfterTime: { duration: 0.6 } },
  });
}

/** Spawns `prefab` where the block's element is. */
export function createSpawnBlock(prefab: PrefabRecord): Block {
  return createBlock('spawn', { prefab, position: createBlock('getPosition') });
}
