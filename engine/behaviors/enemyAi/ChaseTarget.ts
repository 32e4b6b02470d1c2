import {
  addVector,
  clamp,
  createVector,
  getLength,
  setLength,
  setToHeading,
} from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import { getOffsetTo } from '../../runtime/world/orientation';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior, PLAYER_TAG } from '../behaviorDeclarations';
import { faceMovement, projectOnWalkable, stopWalking, walk } from '../shared/locomotion';
import {
  declareDistance,
  declareFlag,
  declareOptions,
  declareSpeed,
  declareTag,
} from '../shared/parameters';

const declaration = declareBehavior({
  key: 'chaseTarget',
  icon: 'ghost',
  category: 'enemyAi',
  writesPosition: true,
  properties: {
    targetTag: declareTag(PLAYER_TAG),
    steeringMode: declareOptions(['chase', 'flee']),
    speed: declareSpeed(3),
    range: declareDistance(12),
    stopDistance: declareDistance(0.5, { visibleWhen: { steeringMode: ['chase'] } }),
    // The distance that it keeps from other chasers.
    separation: declareDistance(0),
    faceMovement: declareFlag(false),
  },
  defaults3d: { faceMovement: true },
  functions: { isChasing: { returns: 'boolean' } },
});

/** How much stronger than the chase the push between two coinciding chasers is. */
const SEPARATION_WEIGHT = 4;

const steering = createVector();
const offset = createVector();

export class ChaseTarget
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private target: Entity | null = null;

  override stop(): void {
    stopWalking(this.entity);
  }

  override update(deltaSeconds: number): void {
    const { entity, params } = this;
    this.target = this.world.tags.findNearest(entity, params.targetTag, params.range);
    if (!this.target) return stopWalking(entity);
    const distance = getLength(
      projectOnWalkable(entity, getOffsetTo(entity, this.target, steering)),
    );
    const throttle =
      params.steeringMode === 'flee'
        ? -1
        : clamp((distance - params.stopDistance) / (params.speed * deltaSeconds || 1), 0, 1);
    setLength(steering, throttle);
    if (params.faceMovement) faceMovement(entity, steering, deltaSeconds);
    if (params.separation > 0)
      this.world.behaviors.getPeers(this).forEach(this.addSeparation, this);
    walk(entity, steering, params.speed * Math.min(1, getLength(steering)), deltaSeconds);
  }

  isChasing(): boolean {
    return this.target !== null;
  }

  private addSeparation(peer: ChaseTarget): void {
    const { entity } = this;
    const { separation } = this.params;
    if (peer === this || !peer.isRunning()) return;
    const distance = getLength(getOffsetTo(peer.entity, entity, offset));
    if (distance >= separation) return;
    if (distance === 0)
      setToHeading(offset, this.world.dimension, this.world.game.random.getBetween(0, 360));
    addVector(steering, setLength(offset, SEPARATION_WEIGHT * (1 - distance / separation)));
  }
}
