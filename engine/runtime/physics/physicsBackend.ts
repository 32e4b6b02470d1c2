import type { jointProperties } from '../../catalog/elements/joint';
import type { PropertyValues } from '../../catalog/propertyDeclarations';
import type { Quaternion } from '../../math/quaternion';
import type { Vector3 } from '../../project/primitives';
import type { PhysicsBody } from '../../project/records/element';
import type { JointType } from '../../project/records/joint';
import type { TriangleMesh } from '../GameHost';
import type { Body } from './Body';

// Both backends take three-dimensional values. The 2D one uses x and y, and z for rotations.
// Angular values are in radians here.

export interface Pose {
  position: Vector3;
  rotation: Quaternion;
}

/** In the body's space, in metres. */
export type ColliderShape =
  | { type: 'box'; center: Vector3; halfSize: Vector3 }
  | { type: 'sphere'; center: Vector3; radius: number }
  /** `halfLength` is the distance from the centre to the centre of each cap. */
  | { type: 'capsule'; center: Vector3; radius: number; halfLength: number; axis: 'x' | 'y' }
  /** In 2D it has at most 8 points. */
  | { type: 'hull'; points: Vector3[] }
  /** A hollow surface, in 3D only. */
  | ({ type: 'triangles' } & TriangleMesh);

export interface BodyDefinition {
  settings: PhysicsBody;
  shapes: readonly ColliderShape[];
  /** A bit for each collision group that the body meets. */
  collisionMask: number;
  /** A contact is reported if either body asks for it. Sensors always report. */
  reportsContacts: boolean;
  /** Makes the 2D backend ask `Body.blocksAsPlatform` about each contact. */
  isOneWay: boolean;
}

export interface BackendBody {
  /** Replaces the colliders and settings. The pose, velocity and joints stay. */
  configure(definition: BodyDefinition): void;
  setPose(pose: Pose): void;
  /** Makes a kinematic body travel from `start` to `end` during the next step, pushing what it meets. */
  setKinematicMotion(start: Pose, end: Pose, deltaSeconds: number): void;
  getVelocity(result: Vector3): Vector3;
  setVelocity(velocity: Vector3): void;
  getAngularVelocity(result: Vector3): Vector3;
  setAngularVelocity(velocity: Vector3): void;
  applyImpulse(impulse: Vector3): void;
  applyAngularImpulse(impulse: Vector3): void;
  setGravityScale(scale: number): void;
  setEnabled(isEnabled: boolean): void;
  destroy(): void;
}

export type JointSettings = PropertyValues<typeof jointProperties>;

/** In metres. Times a `drag` joint's `maxMotorForce`, it gives the torque that slows the rotation. */
export const DRAG_FRICTION_LEVER = 0.005;

export interface JointDefinition {
  /**
   * A `filter` joint only keeps its two bodies from colliding. A `drag` joint pulls the frames together
   * with a spring of at most `maxMotorForce`, and slows the rotation between them.
   */
  type: JointType | 'filter' | 'drag';
  first: BackendBody;
  second: BackendBody;
  /** In each body's space. The x axis of a frame is the hinge (3D) or slide axis. */
  firstFrame: Pose;
  secondFrame: Pose;
  /** With a resolved `length`, an ordered `limit`, and angles in radians. */
  settings: JointSettings;
}

export interface BackendJoint {
  setMotor(speed: number, maxForce: number): void;
  /** Call before destroying either body. */
  destroy(): void;
}

export interface CastHit {
  body: Body | null;
  distance: number;
  point: Vector3;
  /** Zero if the cast started inside the body. */
  normal: Vector3;
}

export interface CastQuery {
  origin: Vector3;
  /** Of unit length. */
  direction: Vector3;
  maxDistance: number;
  /** 0 casts a ray. */
  radius: number;
  accepts(body: Body): boolean;
}

/** Called once for each pair of colliders, during `step`. It must not change the physics world. */
export interface ContactListener {
  /** `normal` points from `first` to `second`, and is zero for a sensor. */
  beginContact(first: Body, second: Body, normal: Vector3, impulse: number): void;
  endContact(first: Body, second: Body): void;
}

export interface PhysicsWorld {
  createBody(owner: Body, pose: Pose, definition: BodyDefinition): BackendBody;
  createJoint(definition: JointDefinition): BackendJoint;
  /** Wakes every body. */
  setGravity(gravity: Vector3): void;
  /** Makes the bodies that were created since the last step visible to queries. */
  prepareQueries(): void;
  /** Passes each moved dynamic body its new pose. Contacts that begin are reported before those that end. */
  step(deltaSeconds: number): void;
  /** Writes the nearest hit. `hit.body` is null if there is none. */
  cast(query: CastQuery, hit: CastHit): void;
  /** May visit a body once for each of its colliders. */
  visitBodiesInSphere(center: Vector3, radius: number, visit: (body: Body) => void): void;
  dispose(): void;
}

export interface PhysicsBackend {
  /** Only the 3D solver takes `iterationCount`. */
  createWorld(gravity: Vector3, listener: ContactListener, iterationCount: number): PhysicsWorld;
  /** Spends the cost of the library's first use now. It affects no world. */
  warmUp?(): void;
}
