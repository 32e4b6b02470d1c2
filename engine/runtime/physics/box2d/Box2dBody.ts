import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '../../../math/angles';
import type { Vector3 } from '../../../project/primitives';
import {
  copyVector,
  createVector,
  setComponent,
  setVector,
  subtractVector,
  wrapDegrees,
} from '../../vectorMath';
import type { Body } from '../Body';
import type { BackendBody, BodyDefinition, ColliderShape, Pose } from '../physicsBackend';
import { getPlanarAngle } from '../poses';
import type { Box2dBodyId, Box2dContext, Box2dModule, Box2dShapeId } from './box2dModule';
import { getShapeKey, QUERY_CATEGORY, useAndDelete } from './box2dModule';
import type { Box2dWorld } from './Box2dWorld';

const NOT_READ = -1;
const BODY_TYPE_NAMES = {
  static: 'b2_staticBody',
  kinematic: 'b2_kinematicBody',
  dynamic: 'b2_dynamicBody',
} as const;

const displacement = createVector();
const capCenter = createVector();

function getBodyType(
  box2d: Box2dModule,
  { settings }: BodyDefinition,
): Box2dContext['bodyDefinition']['type'] {
  return box2d.b2BodyType[BODY_TYPE_NAMES[settings.type]];
}

function createHullPolygon(
  box2d: Box2dModule,
  points: Vector3[],
): ReturnType<Box2dModule['b2MakePolygon']> | null {
  return useAndDelete(box2d.b2ComputeHull(points), (hull) =>
    hull.count > 0 ? box2d.b2MakePolygon(hull, 0) : null,
  );
}

export class Box2dBody implements BackendBody {
  readonly id: Box2dBodyId;
  private readonly shapeIds: Box2dShapeId[] = [];
  private readonly context: Box2dContext;
  private readonly box2d: Box2dModule;
  /** Each read through the binding allocates, so the velocity is kept until something can change it. */
  private velocity: Vector3 | null = null;
  /** The world's `stepCount` when `velocity` was read. */
  private velocityStepCount = NOT_READ;
  /** As Box2D has it, in 32 bits. */
  private gravityScale = NaN;

  constructor(
    private readonly world: Box2dWorld,
    readonly owner: Body,
    pose: Pose,
    definition: BodyDefinition,
  ) {
    const context = (this.context = world.context);
    this.box2d = context.box2d;
    context.bodyDefinition.type = getBodyType(this.box2d, definition);
    context.bodyDefinition.position = context.convertVector(pose.position);
    context.bodyDefinition.rotation = context.convertAngle(getPlanarAngle(pose));
    this.id = this.box2d.b2CreateBody(world.id, context.bodyDefinition);
    this.configure(definition);
  }

  configure(definition: BodyDefinition): void {
    const { box2d, id, context } = this;
    const { settings } = definition;
    this.velocityStepCount = NOT_READ;
    for (let index = 0; index < this.shapeIds.length; index += 1)
      box2d.b2DestroyShape(this.shapeIds[index], false);
    this.releaseShapeKeys();
    box2d.b2Body_SetType(id, getBodyType(box2d, definition));
    context.motionLocks.angularZ = settings.locksRotation && settings.type === 'dynamic';
    box2d.b2Body_SetMotionLocks(id, context.motionLocks);
    box2d.b2Body_SetLinearDamping(id, settings.type === 'dynamic' ? settings.linearDamping : 0);
    box2d.b2Body_SetAngularDamping(id, settings.type === 'dynamic' ? settings.angularDamping : 0);
    box2d.b2Body_SetGravityScale(id, settings.gravityScale);
    this.gravityScale = Math.fround(settings.gravityScale);
    box2d.b2Body_SetBullet(id, settings.isContinuous);
    this.prepareShapeDefinition(definition);
    this.createShapes(definition.shapes);
    box2d.b2Body_ApplyMassFromShapes(id);
    if (settings.type === 'dynamic') this.scaleMassTo(settings.mass);
    this.wake();
  }

  wake(): void {
    this.box2d.b2Body_SetAwake(this.id, true);
  }

  setPose(pose: Pose): void {
    this.box2d.b2Body_SetTransform(
      this.id,
      this.context.convertVector(pose.position),
      this.context.convertAngle(getPlanarAngle(pose)),
    );
    this.wake();
  }

  setKinematicMotion(start: Pose, end: Pose, deltaSeconds: number): void {
    this.velocityStepCount = NOT_READ;
    // Starting from the exact pose keeps integration error from accumulating.
    this.setPose(start);
    subtractVector(copyVector(displacement, end.position), start.position);
    const turn =
      wrapDegrees((getPlanarAngle(end) - getPlanarAngle(start)) * DEGREES_PER_RADIAN) *
      RADIANS_PER_DEGREE;
    this.box2d.b2Body_SetLinearVelocity(
      this.id,
      this.context.convertVector(displacement, 1 / deltaSeconds),
    );
    this.box2d.b2Body_SetAngularVelocity(this.id, turn / deltaSeconds);
  }

  getVelocity(result: Vector3): Vector3 {
    const { world } = this;
    const velocity = (this.velocity ??= createVector());
    if (world.isStepping || this.velocityStepCount !== world.stepCount) {
      this.context.readAndDeleteVector(this.box2d.b2Body_GetLinearVelocity(this.id), velocity);
      this.velocityStepCount = world.stepCount;
    }
    return copyVector(result, velocity);
  }

  setVelocity(velocity: Vector3): void {
    this.velocityStepCount = NOT_READ;
    this.box2d.b2Body_SetLinearVelocity(this.id, this.context.convertVector(velocity));
  }

  getAngularVelocity(result: Vector3): Vector3 {
    return setVector(result, 0, 0, this.box2d.b2Body_GetAngularVelocity(this.id));
  }

  setAngularVelocity({ z }: Vector3): void {
    this.box2d.b2Body_SetAngularVelocity(this.id, z);
  }

  applyImpulse(impulse: Vector3): void {
    this.velocityStepCount = NOT_READ;
    this.box2d.b2Body_ApplyLinearImpulseToCenter(
      this.id,
      this.context.convertVector(impulse),
      true,
    );
  }

  applyAngularImpulse({ z }: Vector3): void {
    this.box2d.b2Body_ApplyAngularImpulse(this.id, z, true);
  }

  setGravityScale(scale: number): void {
    if (Math.fround(scale) === this.gravityScale) return;
    this.gravityScale = Math.fround(scale);
    this.box2d.b2Body_SetGravityScale(this.id, scale);
    this.wake();
  }

  setEnabled(isEnabled: boolean): void {
    this.velocityStepCount = NOT_READ;
    if (isEnabled) this.box2d.b2Body_Enable(this.id);
    else this.box2d.b2Body_Disable(this.id);
  }

  destroy(): void {
    this.releaseShapeKeys();
    this.world.bodiesByIndex[this.id.index1] = undefined;
    this.box2d.b2DestroyBody(this.id);
  }

  private releaseShapeKeys(): void {
    for (let index = 0; index < this.shapeIds.length; index += 1)
      this.world.colliderOwners.remove(getShapeKey(this.shapeIds[index]));
  }

  private createShapes(shapes: readonly ColliderShape[]): void {
    const { shapeIds } = this;
    let shapeCount = 0;
    for (let index = 0; index < shapes.length; index += 1) {
      const shapeId = this.createShape(shapes[index]);
      if (!shapeId) continue;
      shapeIds[shapeCount++] = shapeId;
      this.world.colliderOwners.add(getShapeKey(shapeId), this.owner);
    }
    shapeIds.length = shapeCount;
  }

  private prepareShapeDefinition({
    settings,
    collisionMask,
    reportsContacts,
    isOneWay,
  }: BodyDefinition): void {
    const { shapeDefinition, shapeFilter: filter, shapeMaterial: material } = this.context;
    filter.categoryBits = 1 << settings.collisionGroup;
    filter.maskBits = collisionMask | QUERY_CATEGORY;
    material.friction = settings.friction;
    material.restitution = settings.restitution;
    shapeDefinition.isSensor = settings.sensor;
    shapeDefinition.enableSensorEvents = true;
    shapeDefinition.enableContactEvents = reportsContacts;
    shapeDefinition.enablePreSolveEvents = isOneWay;
    shapeDefinition.updateBodyMass = false;
  }

  /** Returns null for a hull that is too small or flat to be a polygon. */
  private createShape(shape: ColliderShape): Box2dShapeId | null {
    const { box2d, id, context } = this;
    const { shapeDefinition, circle, capsule } = context;
    if (shape.type === 'sphere') {
      circle.center = context.convertVector(shape.center);
      circle.radius = shape.radius;
      return box2d.b2CreateCircleShape(id, shapeDefinition, circle);
    }
    if (shape.type === 'capsule') {
      const { center, axis, halfLength } = shape;
      capsule.center1 = context.convertVector(
        setComponent(copyVector(capCenter, center), axis, center[axis] - halfLength),
      );
      capsule.center2 = context.convertVector(
        setComponent(capCenter, axis, center[axis] + halfLength),
      );
      capsule.radius = shape.radius;
      return box2d.b2CreateCapsuleShape(id, shapeDefinition, capsule);
    }
    const polygon =
      shape.type === 'box'
        ? box2d.b2MakeOffsetBox(
            shape.halfSize.x,
            shape.halfSize.y,
            context.convertVector(shape.center),
            context.convertAngle(0),
          )
        : createHullPolygon(box2d, shape.type === 'hull' ? shape.points : []);
    if (!polygon) return null;
    const shapeId = box2d.b2CreatePolygonShape(id, shapeDefinition, polygon);
    polygon.delete();
    return shapeId;
  }

  /** The shapes have a density of 1, so their inertia scales with the mass. */
  private scaleMassTo(mass: number): void {
    const massData = this.box2d.b2Body_GetMassData(this.id);
    massData.rotationalInertia =
      massData.mass > 0 ? (massData.rotationalInertia * mass) / massData.mass : mass;
    massData.mass = mass;
    this.box2d.b2Body_SetMassData(this.id, massData);
    massData.delete();
  }
}
