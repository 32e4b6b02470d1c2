import { OTHER } from '../../catalog/gameplay/functionGroups';
import { createQuaternion, invertQuaternion, rotateVector } from '../../math/quaternion';
import type { Vector3 } from '../../project/primitives';
import type { CastFilter } from '../../runtime/physics/PhysicsQueries';
import {
  addVector,
  copyVector,
  createVector,
  getDotProduct,
  getLength,
} from '../../runtime/vectorMath';
import type { SteadyMotion } from '../../runtime/world/TransformStore';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { getInnerRadius } from '../shared/locomotion';
import { declareFlag, declareTag, declareVector } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'linearMovement',
  icon: 'move-right',
  category: 'movement',
  writesPosition: true,
  properties: {
    velocity: declareVector(2, 0, 0, 'metersPerSecond'),
    acceleration: declareVector(0, 0, 0, 'metersPerSecondSquared'),
    localSpace: declareFlag(false),
    // Empty means that it bounces off nothing.
    bounceTag: declareTag(),
  },
  events: { bounced: [OTHER] },
});

const worldVelocity = createVector();
const position = createVector();
const rotation = createQuaternion();

export class LinearMovement extends Behavior<typeof declaration> {
  static readonly declaration = declaration;
  /** In the space that `localSpace` selects. */
  private readonly velocity = copyVector(createVector(), this.params.velocity);
  private bounceFilter: CastFilter | null = null;

  override start(): void {
    this.entity.body?.setHasGravity(false);
  }

  override resume(): void {
    this.start();
  }

  override stop(): void {
    this.entity.body?.setHasGravity(true);
  }

  override onParameterChange(name: string): void {
    if (name === 'velocity') copyVector(this.velocity, this.params.velocity);
    if (name === 'bounceTag') this.bounceFilter = null;
  }

  override addSteadyMotion(motion: SteadyMotion): boolean {
    const { acceleration, localSpace, bounceTag } = this.params;
    const isSteady = getLength(acceleration) === 0 && !localSpace && bounceTag === '';
    if (isSteady) addVector(motion.velocity, this.velocity);
    return isSteady;
  }

  override update(deltaSeconds: number): void {
    const { entity, params, velocity } = this;
    addVector(velocity, params.acceleration, deltaSeconds);
    if (params.bounceTag !== '') this.bounce(deltaSeconds);
    const { body } = entity;
    if (body?.isDynamic()) body.setVelocity(this.getWorldVelocity());
    else entity.translate(this.getWorldVelocity(), deltaSeconds);
  }

  private getWorldVelocity(): Vector3 {
    return this.params.localSpace
      ? this.entity.convertDirectionToWorld(copyVector(worldVelocity, this.velocity))
      : this.velocity;
  }

  private bounce(deltaSeconds: number): void {
    const { entity, params, velocity } = this;
    this.bounceFilter ??= { source: entity, tag: params.bounceTag };
    const direction = this.getWorldVelocity();
    const hit = this.world.physics.queries.cast(
      entity.getPosition(position),
      direction,
      getLength(direction) * deltaSeconds,
      getInnerRadius(entity),
      this.bounceFilter,
    );
    if (!hit || getDotProduct(direction, hit.normal) >= 0) return;
    const normal = copyVector(position, hit.normal);
    if (params.localSpace)
      rotateVector(invertQuaternion(entity.getWorldQuaternion(rotation), rotation), normal, normal);
    addVector(velocity, normal, -2 * getDotProduct(velocity, normal));
    this.raiseEvent('bounced', hit.body.entity);
  }
}
