import { createBlock, readLocal } from '../../blocks/blockBuilder';
import type { JsonObject } from '../../project/primitives';
import type { PrefabRecord } from '../../project/records/scene';
import type { VariableRecord } from '../../project/records/variable';
import type { ElementDescription, GameBuilder } from '../GameBuilder';
import { toVector } from '../GameBuilder';
import { addBurstPrefab } from '../shared/effects';
import { createOutcomeBlock } from '../shared/gameInterface';

export type EnemyKey = 'asteroid' | 'scout' | 'gunner';
export type ShooterPrefabs = Record<EnemyKey | 'ship' | 'mothership' | 'repairKit', PrefabRecord>;

// The drawings point along +x, which is also where a weapon fires.
export const FACING_UP = toVector(0, 0, 90);
const FACING_DOWN = toVector(0, 0, -90);
const ROUND_SENSOR = { type: 'kinematic', sensor: true, shape: 'circle' } as const;

const MOTHERSHIP_HEALTH = 30;

/** Gives the mothership a bar behind it, which a variable of its health scales. */
function addHealthBar(builder: GameBuilder, ship: ElementDescription): ElementDescription {
  const { id } = builder.addVariable('mothershipHealth', MOTHERSHIP_HEALTH);
  const bar: ElementDescription = {
    nameKey: 'healthBar',
    kind: 'sprite',
    layer: 1,
    transform: { pos: toVector(-1.7, 0), rot: FACING_UP },
    props: { size: { x: 2.6, y: 0.18 }, cornerRadius: 0.09, tint: '#FF5470' },
    behaviors: { variableBinding: { variable: id, maxValue: MOTHERSHIP_HEALTH, smoothing: 0.1 } },
  };
  const health = { ...ship.behaviors?.health, healthVariable: id };
  return { ...ship, behaviors: { ...ship.behaviors, health }, children: [bar] };
}

function describeDescent(speed: number): Record<string, JsonObject> {
  return { linearMovement: { velocity: toVector(0, -speed) }, destroyOffscreen: {} };
}

export function addShooterPrefabs(
  builder: GameBuilder,
  score: VariableRecord,
  health: VariableRecord,
): ShooterPrefabs {
  const explosion = addBurstPrefab(builder, 'explosion');
  const addShot = (nameKey: 'laser' | 'plasma', projectile: JsonObject): PrefabRecord =>
    builder.addPrefab({
      ...builder.describeSprite(nameKey, `space/${nameKey}.png`),
      tags: [nameKey],
      behaviors: { projectile, destroyOffscreen: { margin: 0 } },
    });
  const laser = addShot('laser', { speed: 18, range: 8.5, targetTag: 'enemy' });
  const plasma = addShot('plasma', { speed: 5.5, targetTag: 'player' });

  function describeEnemy(
    nameKey: EnemyKey | 'mothership',
    maxHealth: number,
    behaviors: Record<string, JsonObject>,
  ): ElementDescription {
    return {
      ...builder.describeSprite(nameKey, `space/${nameKey}.png`),
      layer: 1,
      tags: ['enemy'],
      transform: { rot: FACING_DOWN },
      body: ROUND_SENSOR,
      behaviors: {
        health: {
          maxHealth,
          invulnerabilityTime: 0,
          deathPrefab: explosion.id,
          scoreOnDeath: maxHealth * 10,
          scoreVariable: score.id,
        },
        contactDamage: { knockback: 0 },
        flash: { trigger: 'damage', duration: 0.06, color: '#FFB0B0' },
        ...behaviors,
      },
      blocks: [
        createBlock('health.died', {}, [
          builder.createSoundBlock('explosion'),
          ...(nameKey === 'mothership'
            ? [
                createBlock('shakeCamera', { distance: 0.4, seconds: 0.6 }),
                createOutcomeBlock('won'),
              ]
            : []),
        ]),
      ],
    };
  }

  return {
    ship: builder.addPrefab({
      ...builder.describeSprite('ship', 'space/ship.json'),
      layer: 2,
      tags: ['player'],
      transform: { rot: FACING_UP },
      body: {
        shape: 'circle',
        fitsElement: false,
        size: toVector(0.8, 0.8, 1),
        gravityScale: 0,
        locksRotation: true,
      },
      behaviors: {
        topDownController: { speed: 7.5, acceleration: 60 },
        keepInBounds: {},
        weapon: {
          projectilePrefab: laser.id,
          cooldown: 0.18,
          muzzleOffset: toVector(0.9, 0),
          sound: builder.includeSound('laser'),
        },
        health: {
          maxHealth: Number(health.initial),
          invulnerabilityTime: 1.2,
          healthVariable: health.id,
          deathPrefab: explosion.id,
        },
        flash: { flashMode: 'blink', trigger: 'damage', duration: 1.2 },
      },
      blocks: [
        createBlock('health.damaged', {}, [
          builder.createSoundBlock('hurt'),
          createBlock('shakeCamera'),
        ]),
        createBlock('health.died', {}, [createOutcomeBlock('lost')]),
      ],
    }),
    asteroid: builder.addPrefab(
      describeEnemy('asteroid', 3, {
        ...describeDescent(2.6),
        constantRotation: { degreesPerSecond: 50 },
      }),
    ),
    scout: builder.addPrefab(
      describeEnemy('scout', 1, {
        ...describeDescent(3.4),
        oscillate: { direction: toVector(1, 0), amplitude: 0.8, randomPhase: true },
      }),
    ),
    gunner: builder.addPrefab(
      describeEnemy('gunner', 4, {
        ...describeDescent(1.7),
        weapon: { projectilePrefab: plasma.id, isAutomatic: true, cooldown: 2.2 },
      }),
    ),
    mothership: builder.addPrefab(
      addHealthBar(
        builder,
        describeEnemy('mothership', MOTHERSHIP_HEALTH, {
          followPath: {
            waypoints: [toVector(0, -7)],
            speed: 3,
            loopMode: 'once',
            easing: 'easeOut',
          },
          weapon: {
            projectilePrefab: plasma.id,
            isAutomatic: true,
            cooldown: 1.3,
            projectileCount: 3,
            spreadAngle: 70,
            muzzleOffset: toVector(1.2, 0),
          },
          oscillate: { property: 'angle', angleAmplitude: 20, period: 4.5 },
        }),
      ),
    ),
    repairKit: builder.addPrefab({
      ...builder.describeSprite('repairKit', 'space/repair.png'),
      tags: ['pickup'],
      body: ROUND_SENSOR,
      behaviors: describeDescent(2.4),
      blocks: [
        createBlock('overlapBegin', { tag: 'player' }, [
          createBlock('health.heal', { element: readLocal('other') }),
          builder.createSoundBlock('powerup'),
          createBlock('destroy'),
        ]),
      ],
    }),
  };
}
