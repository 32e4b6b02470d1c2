import type { Collider, ColliderDesc, RigidBody } from '@dimforge/rapier3d-simd-compat';

import type { Vector3 } from '../../../project/primitives';
import type { Body } from '../Body';
import type { BackendBody, BodyDefinition, ColliderShape, Pose } from '../physicsBackend';
import type { RapierModule, RapierWorld } from './RapierWorld';

const RIGID_BODY_TYPES = {
  static: 'Fixed',
  dynamic: 'Dynamic',
  kinematic: 'KinematicPositionBased',
} as const;

function describeShape(
  { ColliderDesc, TriMeshFlags }: RapierModule,
  shape: ColliderShape,
): ColliderDesc | null {
  if (shape.type === 'hull')
    return ColliderDesc.convexHull(
      Float32Array.from(shape.points.flatMap(({ x, y, z }) => [x, y, z])),
    );
  if (shape.type === 'triangles')
    return ColliderDesc.trimesh(
      shape.positions,
      shape.indices,
      TriMeshFlags.MERGE_DUPLICATE_VERTICES,
    );
  const description =
    shape.type === 'box'
      ? ColliderDesc.cuboid(shape.halfSize.x, shape.halfSize.y, shape.halfSize.z)
      : shape.type === 'sphere'
        ? ColliderDesc.ball(shape.radius)
        : ColliderDesc.capsule(shape.halfLength, shape.radius);
  return description.setTranslation(shape.center.x, shape.center.y, shape.center.z);
}

export class RapierBody implements BackendBody {
  readonly rigidBody: RigidBody;
  private colliders: Collider[] = [];

  constructor(
    private readonly world: RapierWorld,
    readonly owner: Body,
    { position, rotation }: Pose,
    definition: BodyDefinition,
  ) {
    const { RigidBodyDesc, RigidBodyType } = world.rapier;
    const description = new RigidBodyDesc(
      RigidBodyType[RIGID_BODY_TYPES[definition.settings.type]],
    );
    this.rigidBody = world.native.createRigidBody(
      description.setTranslation(position.x, position.y, position.z).setRotation(rotation),
    );
    this.configure(definition);
  }

  configure(definition: BodyDefinition): void {
    const { rigidBody, world } = this;
    const { settings } = definition;
    this.releaseColliderKeys();
    for (const collider of this.colliders) world.native.removeCollider(collider, true);
    rigidBody.setBodyType(world.rapier.RigidBodyType[RIGID_BODY_TYPES[settings.type]], true);
    this.updateSimulatedBodies();
    rigidBody.lockRotations(settings.locksRotation && settings.type === 'dynamic', true);
    rigidBody.setLinearDamping(settings.linearDamping);
    rigidBody.setAngularDamping(settings.angularDamping);
    rigidBody.setGravityScale(settings.gravityScale, true);
    rigidBody.enableCcd(settings.isContinuous);
    this.colliders = definition.shapes.flatMap(
      (shape) => this.createCollider(shape, definition) ?? [],
    );
    if (settings.type !== 'dynamic') return;
    const volume = this.colliders.reduce((sum, collider) => sum + collider.volume(), 0);
    if (volume > 0)
      for (const collider of this.colliders) collider.setDensity(settings.mass / volume);
    rigidBody.setAdditionalMass(volume > 0 ? 0 : settings.mass, true);
    // An impulse before the first step needs the mass already.
    rigidBody.recomputeMassPropertiesFromColliders();
  }

  setPose({ position, rotation }: Pose): void {
    this.rigidBody.setTranslation(position, true);
    this.rigidBody.setRotation(rotation, true);
  }

  setKinematicMotion(_start: Pose, { position, rotation }: Pose): void {
    this.rigidBody.setNextKinematicTranslation(position);
    this.rigidBody.setNextKinematicRotation(rotation);
  }

  getVelocity(result: Vector3): Vector3 {
    return this.rigidBody.linvel(result);
  }

  setVelocity(velocity: Vector3): void {
    this.rigidBody.setLinvel(velocity, true);
  }

  getAngularVelocity(result: Vector3): Vector3 {
    return this.rigidBody.angvel(result);
  }

  setAngularVelocity(velocity: Vector3): void {
    this.rigidBody.setAngvel(velocity, true);
  }

  applyImpulse(impulse: Vector3): void {
    this.rigidBody.applyImpulse(impulse, true);
  }

  applyAngularImpulse(impulse: Vector3): void {
    this.rigidBody.applyTorqueImpulse(impulse, true);
  }

  setGravityScale(scale: number): void {
    this.rigidBody.setGravityScale(scale, true);
  }

  setEnabled(isEnabled: boolean): void {
    this.rigidBody.setEnabled(isEnabled);
    this.updateSimulatedBodies();
  }

  destroy(): void {
    this.releaseColliderKeys();
    this.world.simulatedBodies.delete(this);
    this.world.native.removeRigidBody(this.rigidBody);
  }

  private updateSimulatedBodies(): void {
    const { rigidBody, world } = this;
    if (rigidBody.isDynamic() && rigidBody.isEnabled()) world.simulatedBodies.add(this);
    else world.simulatedBodies.delete(this);
  }

  private releaseColliderKeys(): void {
    for (const { handle } of this.colliders) this.world.colliderOwners.remove(handle);
  }

  private createCollider(
    shape: ColliderShape,
    { settings, collisionMask, reportsContacts }: BodyDefinition,
  ): Collider | null {
    const { rapier, native, colliderOwners } = this.world;
    const description = describeShape(rapier, shape);
    if (!description) return null;
    description
      .setSensor(settings.sensor)
      // The product of the square roots, and the larger restitution, are how Box2D mixes materials.
      .setFriction(Math.sqrt(settings.friction))
      .setFrictionCombineRule(rapier.CoefficientCombineRule.Multiply)
      .setRestitution(settings.restitution)
      .setRestitutionCombineRule(rapier.CoefficientCombineRule.Max)
      .setCollisionGroups(((1 << (16 + settings.collisionGroup)) | collisionMask) >>> 0)
      .setActiveCollisionTypes(rapier.ActiveCollisionTypes[settings.sensor ? 'ALL' : 'DEFAULT'])
      .setActiveEvents(
        rapier.ActiveEvents[reportsContacts || settings.sensor ? 'COLLISION_EVENTS' : 'NONE'],
      );
    const collider = native.createCollider(description, this.rigidBody);
    colliderOwners.add(collider.handle, this.owner);
    return collider;
  }
}
