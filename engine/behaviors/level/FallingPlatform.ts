import type { Vector3 } from '../../project/primitives';
import { createVector, DOWN } from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import { Behavior } from '../Behavior';
import { declareBehavior, PLAYER_TAG } from '../behaviorDeclarations';
import { makeKinematic } from '../shared/locomotion';
import { declareDuration, declareTag } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'fallingPlatform',
  icon: 'arrow-down-from-line',
  category: 'level',
  writesPosition: true,
  body: { type: 'kinematic' },
  properties: {
    delay: declareDuration(0.5),
    // Counted from the start of the fall. 0 means that it never returns.
    respawnTime: declareDuration(3),
    triggerTag: declareTag(PLAYER_TAG),
  },
  events: { fell: [] },
});

const FALL_ACCELERATION = 12;
const REMOVAL_SECONDS = 5;
const MIN_STANDING_NORMAL_Y = 0.5;

export class FallingPlatform extends Behavior<typeof declaration> {
  static readonly declaration = declaration;
  private readonly restPosition = createVector();
  /** Null while nothing has stood on it. */
  private triggeredSeconds: number | null = null;
  private isFalling = false;

  override start(): void {
    makeKinematic(this.entity);
  }

  override onTouch(other: Entity, normal: Vector3): void {
    if (normal.y < -MIN_STANDING_NORMAL_Y && other.matchesTag(this.params.triggerTag))
      this.triggeredSeconds ??= 0;
  }

  override update(deltaSeconds: number): void {
    const { entity, params } = this;
    if (this.triggeredSeconds === null) return;
    this.triggeredSeconds += deltaSeconds;
    const fallSeconds = this.triggeredSeconds - params.delay;
    if (fallSeconds <= 0) return;
    if (!this.isFalling) {
      this.isFalling = true;
      entity.getPosition(this.restPosition);
      this.raiseEvent('fell');
    }
    entity.translate(DOWN, FALL_ACCELERATION * fallSeconds * deltaSeconds);
    if (fallSeconds < (params.respawnTime || REMOVAL_SECONDS)) return;
    if (params.respawnTime === 0) return this.world.destroyEntity(entity);
    entity.teleport(this.restPosition);
    this.triggeredSeconds = null;
    this.isFalling = false;
  }
}
