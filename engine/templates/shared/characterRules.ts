import { createBlock } from '../../blocks/blockBuilder';
import type { Block } from '../../project/records/blocks';
import type { PrefabRecord } from '../../project/records/scene';
import type { VariableRecord } from '../../project/records/variable';
import type { ElementDescription, GameBuilder } from '../GameBuilder';
import { createSpawnBlock } from './effects';
import { createOutcomeBlock } from './gameInterface';

type Rules = Pick<ElementDescription, 'tags' | 'behaviors' | 'blocks'>;

/** The sounds and effects of a hero with the respawn behavior, which stops once the level is won. */
export function createHeroBlocks(
  builder: GameBuilder,
  controllerKey: string,
  debris: PrefabRecord,
): Block[] {
  return [
    createBlock(`${controllerKey}.jumped`, {}, [builder.createSoundBlock('jump')]),
    createBlock('respawn.died', {}, [
      builder.createSoundBlock('hurt'),
      createSpawnBlock(debris),
      createBlock('shakeCamera'),
    ]),
    createBlock('message', { message: 'won' }, [
      createBlock('setBehaviorEnabled', { behavior: controllerKey, isEnabled: false }),
    ]),
    createBlock('respawn.gameOver', {}, [createOutcomeBlock('lost')]),
  ];
}

export function describeCoinRules(
  builder: GameBuilder,
  score: VariableRecord,
  sparkles: PrefabRecord,
): Rules {
  return {
    tags: ['pickup'],
    behaviors: { collectible: { variable: score.id, sound: builder.includeSound('coin') } },
    blocks: [createBlock('collectible.collected', {}, [createSpawnBlock(sparkles)])],
  };
}

/** An enemy that walks to and fro, hurts at a touch, and bursts when it is jumped on. */
export function describeEnemyRules(
  builder: GameBuilder,
  debris: PrefabRecord,
  maxDistance: number,
): Rules {
  return {
    tags: ['enemy'],
    behaviors: {
      patrol: { speed: 1.4, maxDistance },
      contactDamage: { stompable: true, stompBounce: 10 },
    },
    blocks: [
      createBlock('contactDamage.stomped', {}, [
        builder.createSoundBlock('pop'),
        createSpawnBlock(debris),
      ]),
    ],
  };
}
