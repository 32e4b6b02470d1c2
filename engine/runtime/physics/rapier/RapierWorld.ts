import type * as Rapier from '@dimforge/rapier3d-simd-compat';

import { createQuaternion } from '../../../math/quaternion';
import type { Vector3 } from '../../../project/primitives';
import { addVector, copyVector, createVector, ORIGIN, scaleVector } from '../../vectorMath';
import type { Body } from '../Body';
import { ColliderOwners } from '../ColliderOwners';
import type {
  BodyDefinition,
  CastHit,
  CastQuery,
  ContactListener,
  JointDefinition,
  PhysicsWorld,
  Pose,
} from '../physicsBackend';
import { createPose } from '../poses';
import { RapierBody } from './RapierBody';
import { RapierJoint } from './RapierJoint';

export type RapierModule = Pick<
  typeof Rapier,
  | 'ActiveCollisionTypes'
  | 'ActiveEvents'
  | 'Ball'
  | 'CoefficientCombineRule'
  | 'ColliderDesc'
  | 'EventQueue'
  | 'JointAxis'
  | 'JointData'
  | 'MotorModel'
  | 'Ray'
  | 'RigidBodyDesc'
  | 'RigidBodyType'
  | 'TriMeshFlags'
  | 'World'
>;

/** Rapier indexes colliders for queries only in a step. This one is too short to move anything. */
const INDEXING_STEP_SECONDS = 1e-7;
const NO_ROTATION = createQuaternion();

const pose = createPose();
const normal = createVector();

export class RapierWorld implements PhysicsWorld {
  readonly native: Rapier.World;
  readonly colliderOwners = new ColliderOwners();
  readonly jointsWithMinLength = new Set<RapierJoint>();
  /** The enabled dynamic bodies. */
  readonly simulatedBodies = new Set<RapierBody>();
  private readonly ray: Rapier.Ray;
  private readonly ball: Rapier.Ball;
  /** The argument of the running `cast`. */
  private castQuery!: CastQuery;
  private readonly eventQueue: Rapier.EventQueue;
  /** Pairs of collider handles, held back until every beginning has been reported. */
  private readonly separatedHandles: number[] = [];

  constructor(
    readonly rapier: RapierModule,
    gravity: Vector3,
    private readonly listener: ContactListener,
  ) {
    this.native = new rapier.World({ ...gravity });
    this.ray = new rapier.Ray(ORIGIN, ORIGIN);
    this.ball = new rapier.Ball(0);
    this.eventQueue = new rapier.EventQueue(false);
  }

  createBody(owner: Body, bodyPose: Pose, definition: BodyDefinition): RapierBody {
    return new RapierBody(this, owner, bodyPose, definition);
  }

  createJoint(definition: JointDefinition): RapierJoint {
    return new RapierJoint(this, definition);
  }

  setGravity(gravity: Vector3): void {
    copyVector(this.native.gravity, gravity);
    this.native.forEachRigidBody((rigidBody) => rigidBody.wakeUp());
  }

  prepareQueries(): void {
    this.stepPipeline(INDEXING_STEP_SECONDS);
  }

  step(deltaSeconds: number): void {
    if (this.jointsWithMinLength.size > 0)
      for (const joint of this.jointsWithMinLength) joint.updateMinLengthStop(deltaSeconds);
    this.stepPipeline(deltaSeconds);
    // Rapier's own list of awake bodies allocates about 300 bytes for each that it passes to JavaScript.
    this.simulatedBodies.forEach(passPose);
    this.eventQueue.drainCollisionEvents(this.handleCollisionEvent);
    const { separatedHandles, colliderOwners } = this;
    for (let index = 0; index < separatedHandles.length; index += 2) {
      const first = colliderOwners.find(separatedHandles[index]);
      const second = colliderOwners.find(separatedHandles[index + 1]);
      if (first && second) this.listener.endContact(first, second);
    }
    separatedHandles.length = 0;
    colliderOwners.finishStep();
  }

  cast(query: CastQuery, hit: CastHit): void {
    const { origin, direction, maxDistance, radius } = query;
    const { native, colliderOwners, ray, ball, acceptsCollider } = this;
    this.castQuery = query;
    ray.origin = origin;
    ray.dir = direction;
    ball.radius = radius;
    const result =
      radius === 0
        ? native.castRayAndGetNormal(
            ray,
            maxDistance,
            true,
            undefined,
            undefined,
            undefined,
            undefined,
            acceptsCollider,
          )
        : native.castShape(
            origin,
            NO_ROTATION,
            direction,
            ball,
            0,
            maxDistance,
            true,
            undefined,
            undefined,
            undefined,
            undefined,
            acceptsCollider,
          );
    hit.body = (result && colliderOwners.find(result.collider.handle)) ?? null;
    if (!result) return;
    hit.distance = 'timeOfImpact' in result ? result.timeOfImpact : result.time_of_impact;
    copyVector(
      hit.normal,
      hit.distance === 0 ? ORIGIN : 'normal' in result ? result.normal : result.normal1,
    );
    addVector(
      addVector(copyVector(hit.point, origin), direction, hit.distance),
      hit.normal,
      -radius,
    );
  }

  visitBodiesInSphere(center: Vector3, radius: number, visit: (body: Body) => void): void {
    this.native.intersectionsWithShape(
      center,
      NO_ROTATION,
      new this.rapier.Ball(radius),
      ({ handle }) => {
        const body = this.colliderOwners.find(handle);
        if (body) visit(body);
        return true;
      },
    );
  }

  dispose(): void {
    this.eventQueue.free();
    this.native.free();
  }

  /** `World.step` does this and then rescans every body and collider for torn soft bodies, of which there are none. */
  private stepPipeline(deltaSeconds: number): void {
    const { native } = this;
    native.timestep = deltaSeconds;
    native.physicsPipeline.step(
      native.gravity,
      native.integrationParameters,
      native.islands,
      native.broadPhase,
      native.narrowPhase,
      native.bodies,
      native.colliders,
      native.softBodies,
      native.impulseJoints,
      native.multibodyJoints,
      native.ccdSolver,
      this.eventQueue,
    );
  }

  private readonly acceptsCollider = ({ handle }: Rapier.Collider): boolean => {
    const body = this.colliderOwners.find(handle);
    return body !== undefined && this.castQuery.accepts(body);
  };

  private readonly handleCollisionEvent = (
    firstHandle: number,
    secondHandle: number,
    hasStarted: boolean,
  ): void => {
    if (!hasStarted) return void this.separatedHandles.push(firstHandle, secondHandle);
    const first = this.colliderOwners.find(firstHandle);
    const second = this.colliderOwners.find(secondHandle);
    if (!first || !second) return;
    let impulse = 0;
    copyVector(normal, ORIGIN);
    this.native.narrowPhase.contactPair(
      firstHandle,
      secondHandle,
      this.native.bodies,
      (manifold, isFlipped) => {
        if (manifold.numSolverContacts() > 0)
          scaleVector(manifold.normal(normal), isFlipped ? -1 : 1);
        for (let index = 0; index < manifold.numContacts(); index += 1)
          impulse += manifold.contactImpulse(index);
      },
    );
    this.listener.beginContact(first, second, normal, impulse);
  };
}

function passPose({ rigidBody, owner }: RapierBody): void {
  if (rigidBody.isSleeping()) return;
  rigidBody.translation(pose.position);
  rigidBody.rotation(pose.rotation);
  owner.receivePose(pose);
}
