import { createBinary, createBlock } from '../../blocks/blockBuilder';
import type { Block } from '../../project/records/blocks';
import type { ElementRecord } from '../../project/records/element';
import type { PrefabRecord } from '../../project/records/scene';
import type { VariableRecord } from '../../project/records/variable';
import type { GameBuilder } from '../GameBuilder';
import { createSpawnBlock } from '../shared/effects';
import { createOutcomeBlock } from '../shared/gameInterface';

export type FlappyVariables = Record<
  'score' | 'best' | 'speed' | 'isFlying' | 'hasRecord',
  VariableRecord
>;

export const SPAWN_X = 8;
const START_SPEED = 3.2;
const MAX_SPEED = 5.5;
const SPEED_PER_COIN = 0.08;
const OBSTACLE_SPACING = 5.6;
/** The width after which the ground's picture repeats. */
const GROUND_PERIOD = 2;

function setVariable(variable: VariableRecord, value: number | boolean | Block): Block {
  return createBlock('setVariable', { variable, value });
}

function createScrolledX(speed: VariableRecord): Block {
  return createBinary(
    'subtract',
    createBlock('getX'),
    createBinary('multiply', speed, createBlock('getDeltaTime')),
  );
}

export function createObstacleBlocks({ speed }: FlappyVariables): Block[] {
  return [
    createBlock('update', {}, [
      createBlock('setX', { value: createScrolledX(speed) }),
      createBlock('if', { condition: createBinary('less', createBlock('getX'), -SPAWN_X) }, [
        createBlock('destroy'),
      ]),
    ]),
  ];
}

export function createGroundBlocks({ speed }: FlappyVariables): Block[] {
  return [
    createBlock('update', {}, [
      createBlock('setX', {
        value: createBinary('remainder', createScrolledX(speed), GROUND_PERIOD),
      }),
    ]),
  ];
}

/** The obstacles come faster with each coin, and stay the same distance apart. */
export function createSpawnerBlocks(
  { score, speed, isFlying }: FlappyVariables,
  obstacle: PrefabRecord,
): Block[] {
  const position = createBlock('makeVector', {
    x: SPAWN_X,
    y: createBlock('getRandomNumber', { min: -1.6, max: 2.6 }),
  });
  return [
    createBlock('message', { message: 'takeoff' }, [
      createBlock('while', { condition: isFlying }, [
        setVariable(
          speed,
          createBinary(
            'min',
            MAX_SPEED,
            createBinary('add', START_SPEED, createBinary('multiply', score, SPEED_PER_COIN)),
          ),
        ),
        createBlock('spawn', { prefab: obstacle, position }),
        createBlock('wait', { seconds: createBinary('divide', OBSTACLE_SPACING, speed) }),
      ]),
    ]),
  ];
}

/** The bird hovers until the first tap. A crash after a new record counts as a win. */
export function createBirdBlocks(
  builder: GameBuilder,
  { speed, isFlying, hasRecord }: FlappyVariables,
  hint: ElementRecord,
  debris: PrefabRecord,
): Block[] {
  return [
    createBlock('tapImpulse.flapped', {}, [
      builder.createSoundBlock('flap'),
      createBlock('if', { condition: createBlock('not', { condition: isFlying }) }, [
        setVariable(isFlying, true),
        createBlock('hide', { element: hint }),
        createBlock('setProperty', { property: 'body.gravityScale', value: 2.4 }),
        createBlock('broadcastMessage', { message: 'takeoff' }),
      ]),
    ]),
    createBlock('highScore.beaten', {}, [setVariable(hasRecord, true)]),
    createBlock('overlapBegin', { tag: 'obstacle' }, [
      setVariable(isFlying, false),
      setVariable(speed, 0),
      builder.createSoundBlock('hurt'),
      createBlock('shakeCamera'),
      createSpawnBlock(debris),
      createBlock('if', { condition: hasRecord }, [createOutcomeBlock('won')]),
      createBlock('else', {}, [createOutcomeBlock('lost')]),
      createBlock('destroy'),
    ]),
  ];
}
