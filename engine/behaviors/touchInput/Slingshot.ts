import type { Vector3 } from '../../project/primitives';
import { pickEntity } from '../../runtime/input/pickEntity';
import type { Pointer } from '../../runtime/input/Pointer';
import { PointerReference } from '../../runtime/input/Pointer';
import {
  addVector,
  copyVector,
  createVector,
  getDistance,
  getLength,
  limitLength,
  scaleVector,
  setLength,
  subtractVector,
} from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { getInnerRadius, makeKinematic } from '../shared/locomotion';
import {
  declareCount,
  declareDistance,
  declareDuration,
  declareFlag,
  declareNumber,
  POSITIVE,
} from '../shared/parameters';
import { spawnDot } from '../shared/spawnDot';

const declaration = declareBehavior({
  key: 'slingshot',
  icon: 'bow-arrow',
  category: 'touchInput',
  writesPosition: true,
  body: { type: 'dynamic', shape: 'circle', isContinuous: true, angularDamping: 1 },
  properties: {
    // In newton-seconds, at the full pull.
    launchImpulse: declareNumber(14),
    maxDistance: declareDistance(2, POSITIVE),
    // 0 means no limit.
    shotCount: declareCount(3),
    reloadTime: declareDuration(4),
    showTrajectory: declareFlag(true),
  },
  events: { launched: [], emptied: [] },
  functions: { getShotsLeft: { returns: 'integer' } },
});

const DOT_COUNT = 12;
const DOT_INTERVAL_SECONDS = 0.07;
const DOT_SIZE = 0.22;
/** In metres. A press this far outside the shot still grabs it, because a shot is smaller than a finger. */
const GRAB_MARGIN = 0.8;
/** A shorter pull, as a fraction of the longest, cancels the shot. */
const MIN_PULL_FRACTION = 0.1;
/** Seen from above, a 3D shot rises by this fraction of its horizontal speed. */
const OVERHEAD_LOFT = 0.5;

const position = createVector();
const velocity = createVector();

export class Slingshot
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private readonly restPosition = createVector();
  private readonly restRotation = createVector();
  private readonly pull = createVector();
  private readonly pressPosition = createVector();
  private readonly dots: Entity[] = [];
  private readonly pointer = new PointerReference();
  private firedCount = 0;
  /** Null while the shot is loaded. */
  private flightSeconds: number | null = null;

  override start(): void {
    this.entity.getPosition(this.restPosition);
    this.entity.getRotation(this.restRotation);
    makeKinematic(this.entity);
  }

  override stop(): void {
    this.pointer.current = null;
    for (const dot of this.dots.splice(0)) this.world.destroyEntity(dot);
  }

  override onPress(pointer: Pointer): void {
    if (this.flightSeconds !== null || this.pointer.current) return;
    this.pointer.current = pointer;
    this.world.game.input.pointers.getWorldPosition(pointer, this.pressPosition, this.restPosition);
  }

  override update(deltaSeconds: number): void {
    const { pressed } = this.world.game.input.pointers;
    if (pressed && this.isNearMiss(pressed)) this.onPress(pressed);
    if (this.pointer.current?.isDown === false) this.onRelease(this.pointer.current);
    if (this.pointer.current) {
      this.followPointer(this.pointer.current);
      if (this.params.showTrajectory) this.placeDots();
    } else if (this.flightSeconds !== null && this.flightSeconds < Infinity) {
      this.flightSeconds += deltaSeconds;
      if (this.flightSeconds >= this.params.reloadTime) this.reload();
    }
  }

  override onRelease(pointer: Pointer): void {
    const { entity } = this;
    if (pointer !== this.pointer.current) return;
    this.followPointer(pointer);
    this.stop();
    if (pointer.isCanceled || getLength(this.pull) < this.params.maxDistance * MIN_PULL_FRACTION)
      return entity.teleport(this.restPosition);
    entity.body?.updateSettings({ type: 'dynamic' });
    entity.body?.setVelocity(this.computeLaunchVelocity());
    this.firedCount += 1;
    this.flightSeconds = 0;
    this.raiseEvent('launched');
  }

  /** Returns -1 if there is no limit. */
  getShotsLeft(): number {
    return this.params.shotCount === 0 ? -1 : Math.max(0, this.params.shotCount - this.firedCount);
  }

  private isNearMiss(pointer: Pointer): boolean {
    const { entity, world, restPosition } = this;
    world.game.input.pointers.getWorldPosition(pointer, position, restPosition);
    return (
      getDistance(position, restPosition) <= getInnerRadius(entity) + GRAB_MARGIN &&
      pickEntity(world, pointer.x, pointer.y) === null
    );
  }

  private followPointer(pointer: Pointer): void {
    const { pull, restPosition } = this;
    limitLength(
      subtractVector(
        this.world.game.input.pointers.getWorldPosition(pointer, pull, restPosition),
        this.pressPosition,
      ),
      this.params.maxDistance,
    );
    this.entity.teleport(addVector(copyVector(position, restPosition), pull));
  }

  private computeLaunchVelocity(): Vector3 {
    const { params, world } = this;
    scaleVector(
      copyVector(velocity, this.pull),
      -params.launchImpulse / params.maxDistance / (this.entity.body?.settings.mass ?? 1),
    );
    const speed = getLength(velocity);
    if (world.dimension === '3d' && world.camera.isOverhead()) velocity.y += speed * OVERHEAD_LOFT;
    return setLength(velocity, speed);
  }

  private placeDots(): void {
    const { entity, world } = this;
    this.computeLaunchVelocity();
    for (let index = 0; index < DOT_COUNT; index += 1) {
      const time = (index + 1) * DOT_INTERVAL_SECONDS;
      const dot = (this.dots[index] ??= spawnDot(entity, DOT_SIZE, {
        opacity: 1 - index / (DOT_COUNT + 2),
      }));
      addVector(entity.getPosition(position), velocity, time);
      dot.teleport(
        addVector(
          position,
          world.physics.gravity,
          ((entity.body?.settings.gravityScale ?? 1) * time ** 2) / 2,
        ),
      );
    }
  }

  private reload(): void {
    if (this.getShotsLeft() === 0) {
      this.flightSeconds = Infinity;
      return this.raiseEvent('emptied');
    }
    this.flightSeconds = null;
    makeKinematic(this.entity);
    this.entity.setRotation(this.restRotation);
    this.entity.teleport(this.restPosition);
  }
}
