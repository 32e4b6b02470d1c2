import { OTHER } from '../../catalog/gameplay/functionGroups';
import { TIME_TOLERANCE } from '../../runtime/limits';
import type { Body } from '../../runtime/physics/Body';
import type { CastFilter } from '../../runtime/physics/PhysicsQueries';
import { createVector, getHeading } from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import { getForward, getOffsetTo, turnToHeading } from '../../runtime/world/orientation';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { getInnerRadius, TRIGGER_BODY } from '../shared/locomotion';
import {
  declareCount,
  declareDistance,
  declareNumber,
  declareSpeed,
  declareTag,
  declareTurnSpeed,
} from '../shared/parameters';
import { Health } from './Health';

const declaration = declareBehavior({
  key: 'projectile',
  icon: 'rocket',
  category: 'combat',
  writesPosition: true,
  properties: {
    speed: declareSpeed(12),
    damage: declareNumber(1, undefined, { step: 1 }),
    // Empty means everything that has health.
    targetTag: declareTag(),
    pierceCount: declareCount(0),
    // It homes on the nearest element with `targetTag`, or with the tag "enemy" if that is empty.
    homingRate: declareTurnSpeed(0),
    range: declareDistance(30),
  },
  events: { hit: [OTHER] },
});

const DEFAULT_HOMING_TAG = 'enemy';

const position = createVector();
const direction = createVector();

/** Walls stop it. It passes through its shooter, and through what has health but is no target. */
export class Projectile extends Behavior<typeof declaration> {
  static readonly declaration = declaration;
  shooter: Entity | null = null;
  private travelledDistance = 0;
  /** The targets that it has passed through. Most projectiles end at their first. */
  private piercedEntities: Entity[] | null = null;
  private readonly filter: CastFilter = {
    source: this.entity,
    accepts: (body) => this.canHit(body),
  };

  override start(): void {
    this.entity.body?.updateSettings(TRIGGER_BODY);
  }

  override update(deltaSeconds: number): void {
    const { entity, params, world } = this;
    const target =
      params.homingRate > 0
        ? world.tags.findNearest(entity, params.targetTag || DEFAULT_HOMING_TAG)
        : null;
    if (target)
      turnToHeading(
        entity,
        getHeading(world.dimension, getOffsetTo(entity, target, direction)),
        params.homingRate * deltaSeconds,
      );
    let distance = Math.min(params.speed * deltaSeconds, params.range - this.travelledDistance);
    this.travelledDistance += distance;
    while (entity.isActive && this.isEnabled) {
      const hit = world.physics.queries.cast(
        entity.getPosition(position),
        getForward(entity, direction),
        distance,
        getInnerRadius(entity),
        this.filter,
      );
      entity.translate(direction, hit?.distance ?? distance);
      if (!hit) break;
      distance -= hit.distance;
      this.strike(hit.body.entity);
    }
    if (this.travelledDistance >= params.range - TIME_TOLERANCE) world.destroyEntity(entity);
  }

  private isTarget(other: Entity): boolean {
    return this.params.targetTag
      ? other.matchesTag(this.params.targetTag)
      : other.findBehavior(Health) !== undefined;
  }

  private canHit({ entity: other, settings, definition }: Body): boolean {
    const { shooter } = this;
    if (
      this.piercedEntities?.includes(other) ||
      (shooter && (other.isWithin(shooter) || shooter.isWithin(other)))
    )
      return false;
    return (
      this.isTarget(other) ||
      (!settings.sensor && !definition.isOneWay && !other.findBehavior(Health))
    );
  }

  private strike(other: Entity): void {
    const isTarget = this.isTarget(other);
    this.raiseEvent('hit', other);
    if (isTarget) other.findBehavior(Health)?.applyDamage(this.params.damage);
    if (isTarget && (this.piercedEntities?.length ?? 0) < this.params.pierceCount)
      (this.piercedEntities ??= []).push(other);
    else this.world.destroyEntity(this.entity);
  }
}
