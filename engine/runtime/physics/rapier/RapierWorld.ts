import type * as Rapier from '@dimforge/rapier3d-simd-compat';

import { createQuaternion } from '../../../math/quaternion';
import type { Vector3 } from '../../../project/primitives';
import { ReusableList } from '../../ReusableList';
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
  /** The argument of the running `visitBodiesInSphere`. */
  private visitBody!: (body: Body) => void;
  /** The sum over the manifolds of the contact that is being reported. */
  private contactImpulse = 0;
  /** The argument of the running `step`. */
  private stepSeconds = 0;
  private readonly eventQueue: Rapier.EventQueue;
  /** Pairs of collider handles, held back until every beginning has been reported. */
  private readonly separatedHandles = new ReusableList<number>();

  constructor(
    readonly rapier: RapierModule,
    gravity: Vector3,
    private readonly listener: ContactListener,
    iterationCount: number,
  ) {
    this.native = new rapier.World({ ...gravity });
    this.native.numSolverIterations = iterationCount;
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
    this.native.forEachRigidBody(wakeBody);
  }

  prepareQueries(): void {
    this.stepPipeline(INDEXING_STEP_SECONDS);
  }

  step(deltaSeconds: number): void {
    this.stepSeconds = deltaSeconds;
    this.jointsWithMinLength.forEach(this.updateMinLengthStop);
    this.stepPipeline(deltaSeconds);
    // Rapier's own list of awake bodies allocates about 300 bytes for each that it passes to JavaScript.
    this.simulatedBodies.forEach(passPose);
    this.eventQueue.drainCollisionEvents(this.handleCollisionEvent);
    const { separatedHandles, colliderOwners } = this;
    for (let index = 0; index < separatedHandles.length; index += 2) {
      const first = colliderOwners.find(separatedHandles.get(index));
      const second = colliderOwners.find(separatedHandles.get(index + 1));
      if (first && second) this.listener.endContact(first, second);
    }
    separatedHandles.truncate(0);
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
    this.visitBody = visit;
    this.ball.radius = radius;
    this.native.intersectionsWithShape(center, NO_ROTATION, this.ball, this.visitCollider);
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

  private readonly visitCollider = ({ handle }: Rapier.Collider): boolean => {
    const body = this.colliderOwners.find(handle);
    if (body) this.visitBody(body);
    return true;
  };

  private readonly updateMinLengthStop = (joint: RapierJoint): void =>
    joint.updateMinLengthStop(this.stepSeconds);

  private readonly readManifold = (
    manifold: Rapier.TempContactManifold,
    isFlipped: boolean,
  ): void => {
    if (manifold.numSolverContacts() > 0) scaleVector(manifold.normal(normal), isFlipped ? -1 : 1);
    for (let index = 0; index < manifold.numContacts(); index += 1)
      this.contactImpulse += manifold.contactImpulse(index);
  };

  private readonly handleCollisionEvent = (
    firstHandle: number,
    secondHandle: number,
    hasStarted: boolean,
  ): void => {
    if (!hasStarted) {
      this.separatedHandles.push(firstHandle);
      this.separatedHandles.push(secondHandle);
      return;
    }
    const first = this.colliderOwners.find(firstHandle);
    const second = this.colliderOwners.find(secondHandle);
    if (!first || !second) return;
    this.contactImpulse = 0;
    copyVector(normal, ORIGIN);
    this.native.narrowPhase.contactPair(
      firstHandle,
      secondHandle,
      this.native.bodies,
      this.readManifold,
    );
    this.listener.beginContact(first, second, normal, this.contactImpulse);
  };
}

function wakeBody(rigidBody: Rapier.RigidBody): void {
  rigidBody.wakeUp();
}

function passPose({ rigidBody, owner }: RapierBody): void {
  if (rigidBody.isSleeping()) return;
  rigidBody.translation(pose.position);
  rigidBody.rotation(pose.rotation);
  owner.receivePose(pose);
}
