import { OTHER } from '../../catalog/gameplay/functionGroups';
import type { Vector3 } from '../../project/primitives';
import { STEP_SECONDS, TIME_TOLERANCE } from '../../runtime/limits';
import type { Body } from '../../runtime/physics/Body';
import { createVector, getLength, setLength } from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import { getOffsetTo } from '../../runtime/world/orientation';
import { Behavior } from '../Behavior';
import { declareBehavior, PLAYER_TAG } from '../behaviorDeclarations';
import { Respawn } from '../gameRules/Respawn';
import { getFootY } from '../shared/CharacterMotor';
import { projectOnWalkable, TRIGGER_BODY } from '../shared/locomotion';
import {
  declareDuration,
  declareFlag,
  declareNumber,
  declareSpeed,
  declareTag,
} from '../shared/parameters';
import { Health } from './Health';

const declaration = declareBehavior({
  key: 'contactDamage',
  icon: 'swords',
  category: 'combat',
  body: TRIGGER_BODY,
  properties: {
    targetTag: declareTag(PLAYER_TAG),
    damage: declareNumber(1, undefined, { step: 1 }),
    knockback: declareSpeed(6),
    interval: declareDuration(1),
    stompable: declareFlag(false),
    stompBounce: declareNumber(10, 'metersPerSecond', { visibleWhen: { stompable: [true] } }),
  },
  events: { hit: [OTHER], stomped: [OTHER] },
});

const MIN_STOMP_NORMAL_Y = 0.6;
/** Under gravity, knockback also lifts, by this fraction of its horizontal part. */
const KNOCKBACK_LIFT = 0.7;
const STOMP_IMMUNITY_SECONDS = 0.3;

const vector = createVector();

/** A target that has the respawn behavior and no health dies at a touch. */
export class ContactDamage extends Behavior<typeof declaration> {
  static readonly declaration = declaration;
  private readonly nextDamageTimes = new WeakMap<Entity, number>();

  override onTouch(other: Entity, normal: Vector3): void {
    const { entity, params, world } = this;
    if (
      !params.stompable ||
      !other.body ||
      !other.matchesTag(params.targetTag) ||
      !this.isStomp(other.body, normal)
    )
      return;
    this.nextDamageTimes.set(other, world.elapsedSeconds + STOMP_IMMUNITY_SECONDS);
    other.body.getVelocity(vector).y = params.stompBounce;
    other.body.setVelocity(vector);
    this.raiseEvent('stomped', other);
    const health = entity.findBehavior(Health);
    if (health) health.applyDamage(1);
    else world.destroyEntity(entity);
  }

  override lateUpdate(): void {
    for (let contact = this.entity.body?.contacts.first; contact; contact = contact.next)
      this.damageIfDue(contact.other);
  }

  private damageIfDue(body: Body): void {
    const isDue =
      this.world.elapsedSeconds >= (this.nextDamageTimes.get(body.entity) ?? 0) - TIME_TOLERANCE;
    if (isDue && body.entity.isActive && body.entity.matchesTag(this.params.targetTag))
      this.damage(body);
  }

  private isStomp(body: Body, normal: Vector3): boolean {
    const isOverlap = getLength(normal) === 0;
    if (!isOverlap) return normal.y < -MIN_STOMP_NORMAL_Y;
    const fallDistance = -body.getVelocity(vector).y * STEP_SECONDS;
    const centerY = this.entity.getPosition(vector).y + (this.entity.body?.box.center.y ?? 0);
    return fallDistance > 0 && getFootY(body) + 2 * fallDistance > centerY;
  }

  private damage(body: Body): void {
    const { params } = this;
    const target = body.entity;
    const health = target.findBehavior(Health);
    if (health?.isVulnerable() === false) return;
    this.nextDamageTimes.set(target, this.world.elapsedSeconds + params.interval);
    if (body.isDynamic() && params.knockback > 0) {
      setLength(projectOnWalkable(target, getOffsetTo(this.entity, target, vector)), 1);
      if (body.hasGravity()) vector.y = KNOCKBACK_LIFT;
      body.setVelocity(setLength(vector, params.knockback));
    }
    this.raiseEvent('hit', target);
    if (health) health.applyDamage(params.damage);
    else if (params.damage > 0) target.findBehavior(Respawn)?.kill();
  }
}
