import type { Vector3 } from '../../project/primitives';
import type { CastFilter } from '../../runtime/physics/PhysicsQueries';
import { createVector, getLength, setLength } from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import { getOffsetTo } from '../../runtime/world/orientation';
import type { BehaviorFunctions } from '../Behavior';
import type { World } from '../../runtime/world/World';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import {
  declareDistance,
  declareNumber,
  DEFAULT_SCORE_NAME,
  PREFAB_REFERENCE,
  SIGNED,
  SOUND_REFERENCE,
  VARIABLE_REFERENCE,
} from '../shared/parameters';

const declaration = declareBehavior({
  key: 'breakable',
  icon: 'hammer',
  category: 'level',
  body: { type: 'dynamic' },
  properties: {
    // In newton-seconds: mass times the speed of the impact.
    impulseThreshold: declareNumber(5),
    debrisPrefab: PREFAB_REFERENCE,
    blastRadius: declareDistance(0),
    // At the centre. It falls to 0 at the radius.
    blastImpulse: declareNumber(10),
    score: declareNumber(0, undefined, { ...SIGNED, step: 1 }),
    scoreVariable: VARIABLE_REFERENCE,
    sound: SOUND_REFERENCE,
  },
  events: { broke: [] },
  functions: { shatter: {} },
});

const center = createVector();
const offset = createVector();
const blastFilter: CastFilter = { source: null };

/** The world time at which each sound last started. */
const startTimesByWorld = new WeakMap<World, Map<string | null, number>>();

/** Copies of one sound that start in the same step would add up and clip. */
function playSoundOnce(world: World, sound: string | null): void {
  const startTimes = startTimesByWorld.get(world) ?? new Map<string | null, number>();
  if (startTimes.get(sound) === world.elapsedSeconds) return;
  startTimesByWorld.set(world, startTimes.set(sound, world.elapsedSeconds));
  world.game.playSound(sound);
}

export class Breakable
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private isBroken = false;
  /** A blast breaks its neighbours in their next update, so a chain spreads visibly and without recursion. */
  private isBlasted = false;

  override onTouch(_other: Entity, _normal: Vector3, impulse: number): void {
    if (impulse > 0 && impulse >= this.params.impulseThreshold) this.shatter();
  }

  override update(): void {
    if (this.isBlasted) this.shatter();
  }

  shatter(): void {
    const { entity, params, world } = this;
    if (this.isBroken) return;
    this.isBroken = true;
    entity.getPosition(center);
    if (params.score !== 0)
      this.findVariable(params.scoreVariable ?? DEFAULT_SCORE_NAME)?.add(params.score);
    if (params.blastRadius > 0) this.blast();
    world.spawnPrefab(params.debrisPrefab, center);
    playSoundOnce(world, params.sound);
    this.raiseEvent('broke');
    world.destroyEntity(entity);
  }

  private blast(): void {
    const { blastRadius, blastImpulse } = this.params;
    blastFilter.source = this.entity;
    const bodies = this.world.physics.queries.listBodiesInSphere(center, blastRadius, blastFilter);
    blastFilter.source = null;
    for (let index = 0; index < bodies.length; index += 1) {
      const body = bodies.get(index);
      getOffsetTo(this.entity, body.entity, offset);
      const impulse = blastImpulse * Math.max(0, 1 - getLength(offset) / blastRadius);
      body.applyImpulse(setLength(offset, impulse));
      const neighbor = body.entity.findBehavior(Breakable);
      if (neighbor && impulse >= neighbor.params.impulseThreshold) neighbor.isBlasted = true;
    }
  }
}
