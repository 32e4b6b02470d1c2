import isDeepEqual from 'fast-deep-equal';

import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '../../math/angles';
import { convertEulerToQuaternion } from '../../math/quaternion';
import type { Vector3 } from '../../project/primitives';
import type { PhysicsBody } from '../../project/records/element';
import { STEP_SECONDS } from '../limits';
import {
  addVector,
  copyVector,
  createVector,
  getLength,
  isFiniteVector,
  isSameVector,
  limitLength,
  ORIGIN,
  scaleVector,
  setVector,
  subtractVector,
} from '../vectorMath';
import type { Entity } from '../world/Entity';
import type { Box } from './colliderShapes';
import {
  createBox,
  createColliderShapes,
  getColliderBox,
  hasBoxDerivedColliders,
} from './colliderShapes';
import { ContactList, findContact } from './ContactList';
import type { BackendBody, BodyDefinition, PhysicsWorld, Pose } from './physicsBackend';
import type { PhysicsSystem } from './PhysicsSystem';
import { copyPose, createPose, readWorldPose } from './poses';

/** Keeps absurd script values from overflowing the backends' 32-bit arithmetic. */
const MAX_MAGNITUDE = 1e6;
/** How far a body's underside can be below a one-way platform's surface and still land on it. */
const PLATFORM_TOLERANCE = 0.05;
const MIN_PLATFORM_NORMAL_Y = 0.5;

const NO_CHANGES: Partial<PhysicsBody> = {};

const vector = createVector();
const entityPose = createPose();
const currentBox = createBox();

function sanitizeVector(source: Vector3, factor = 1): Vector3 {
  return limitLength(
    scaleVector(copyVector(vector, isFiniteVector(source) ? source : ORIGIN), factor),
    MAX_MAGNITUDE,
  );
}

export interface BodyOptions {
  reportsContacts: boolean;
  /** False for the anchor of a joint to an element that has no body. */
  hasColliders: boolean;
}

/**
 * The physics body of an entity. The simulation moves a dynamic body's entity. Any other body
 * follows its entity, and a static one that moves becomes kinematic, so that it carries its riders.
 */
export class Body {
  readonly handle: BackendBody;
  definition: BodyDefinition;
  /** The box of a box, circle or capsule collider, in the body's space. */
  box: Box;
  /** Filled only if contacts are reported. */
  readonly contacts = new ContactList();
  /** The world time until which one-way platforms let this body fall. */
  dropThroughEndTime = 0;
  /** Counts the calls that set the velocity or apply an impulse, so that a controller can tell when it was pushed. */
  pushCount = 0;
  isRemoved = false;
  /** Whether the physics system has the body in its list of bodies to synchronize. */
  isQueued = false;
  /** Whether the running overlap query has the body in its result. */
  isListed = false;

  /** The pose that the backend has. A dynamic body keeps it current only while it has a parent. */
  private readonly pose = createPose();
  private readonly kinematicVelocity = createVector();
  private readonly kinematicAngularVelocity = createVector();
  private readonly measuredVelocity = createVector();
  private hasMoved = false;
  private hasTeleported = false;
  private hasDefinitionChanged = false;
  private isEnabled = true;

  constructor(
    readonly entity: Entity,
    public settings: PhysicsBody,
    private readonly options: BodyOptions,
    private readonly system: PhysicsSystem,
    physicsWorld: PhysicsWorld,
  ) {
    this.box = getColliderBox(entity, settings, createBox());
    this.definition = this.createDefinition(false, this.box);
    this.handle = physicsWorld.createBody(this, readWorldPose(entity, this.pose), this.definition);
    if (!entity.isActive) this.markActivityChanged();
  }

  isDynamic(): boolean {
    return this.settings.type === 'dynamic';
  }

  hasGravity(): boolean {
    return this.isDynamic() && this.system.gravity.y * this.settings.gravityScale !== 0;
  }

  updateSettings(changes: Partial<PhysicsBody>, isOneWay = this.definition.isOneWay): void {
    if (this.isRemoved) return;
    const wasDynamic = this.isDynamic();
    const hasSameSettings = isOneWay === this.definition.isOneWay && this.hasSettings(changes);
    if (hasSameSettings && this.isDefinitionCurrent()) return;
    if (!hasSameSettings) this.settings = { ...this.settings, ...changes };
    const box = getColliderBox(this.entity, this.settings, createBox());
    const definition = this.createDefinition(isOneWay, box);
    if (isDeepEqual(definition, this.definition)) return;
    this.definition = definition;
    this.box = box;
    if (wasDynamic && !this.isDynamic()) {
      this.handle.setVelocity(ORIGIN);
      this.handle.setAngularVelocity(ORIGIN);
      readWorldPose(this.entity, this.pose);
    }
    this.handle.configure(definition);
  }

  /** `value` must fit the declaration. */
  setSetting(name: keyof PhysicsBody, value: unknown): void {
    this.updateSettings(this.settings[name] === value ? NO_CHANGES : { [name]: value });
  }

  /** Contacts are known from the next step on. */
  reportContacts(): void {
    if (this.options.reportsContacts) return;
    this.options.reportsContacts = true;
    this.updateSettings(NO_CHANGES);
  }

  getVelocity(result: Vector3): Vector3 {
    if (this.isDynamic() && !this.isRemoved) return this.handle.getVelocity(result);
    return copyVector(
      result,
      getLength(this.kinematicVelocity) > 0 ? this.kinematicVelocity : this.measuredVelocity,
    );
  }

  setVelocity(velocity: Vector3): void {
    if (this.isRemoved) return;
    this.pushCount += 1;
    if (this.isDynamic()) return this.handle.setVelocity(sanitizeVector(velocity));
    copyVector(this.kinematicVelocity, sanitizeVector(velocity));
    if (this.entity.world.dimension === '2d') this.kinematicVelocity.z = 0;
    this.system.queueBody(this);
  }

  /** In degrees a second. */
  getAngularVelocity(result: Vector3): Vector3 {
    return this.isDynamic() && !this.isRemoved
      ? scaleVector(this.handle.getAngularVelocity(result), DEGREES_PER_RADIAN)
      : copyVector(result, this.kinematicAngularVelocity);
  }

  setAngularVelocity(velocity: Vector3): void {
    if (this.isRemoved) return;
    if (this.isDynamic())
      return this.handle.setAngularVelocity(sanitizeVector(velocity, RADIANS_PER_DEGREE));
    copyVector(this.kinematicAngularVelocity, sanitizeVector(velocity));
    this.system.queueBody(this);
  }

  applyImpulse(impulse: Vector3, factor = 1): void {
    this.pushCount += 1;
    if (this.isDynamic() && !this.isRemoved)
      this.handle.applyImpulse(sanitizeVector(impulse, factor));
  }

  applyAngularImpulse(impulse: Vector3, factor = 1): void {
    if (this.isDynamic() && !this.isRemoved)
      this.handle.applyAngularImpulse(sanitizeVector(impulse, factor));
  }

  /** Overrides the setting until `setHasGravity(true)`, for a behavior that holds the body up. */
  setHasGravity(hasGravity: boolean): void {
    if (!this.isRemoved) this.handle.setGravityScale(hasGravity ? this.settings.gravityScale : 0);
  }

  /** Whether this one-way platform stops `other` at a surface point. `normalY` points away from the platform. */
  blocksAsPlatform(other: Body, pointY: number, normalY: number): boolean {
    if (
      normalY < MIN_PLATFORM_NORMAL_Y ||
      other.dropThroughEndTime > this.entity.world.elapsedSeconds
    )
      return false;
    if (findContact(this, other)) return true;
    const fallDistance =
      Math.max(0, this.measuredVelocity.y - other.getVelocity(vector).y) * STEP_SECONDS;
    const undersideY =
      other.entity.getPosition(vector).y + other.box.center.y - other.box.halfSize.y * normalY;
    return undersideY + fallDistance >= pointY - PLATFORM_TOLERANCE;
  }

  markMoved(isTeleport: boolean): void {
    // The simulation places a dynamic child itself when it moves the parent.
    if (this.system.isStepping && this.isDynamic()) return;
    this.hasMoved = true;
    this.hasTeleported ||= isTeleport;
    this.system.queueBody(this);
  }

  markDefinitionChanged(): void {
    this.hasDefinitionChanged = true;
    this.system.queueBody(this);
  }

  markActivityChanged(): void {
    this.system.queueBody(this);
  }

  /** Passes the entity's changes to the backend. Returns whether it must run again before the next step. */
  synchronize(deltaSeconds: number): boolean {
    const { entity, handle } = this;
    if (this.isEnabled !== entity.isActive) handle.setEnabled((this.isEnabled = entity.isActive));
    if (!this.isEnabled) return false;
    if (this.hasDefinitionChanged) this.updateSettings(NO_CHANGES);
    if (!this.isDynamic()) this.applyKinematicVelocity(deltaSeconds);
    const { hasMoved, hasTeleported } = this;
    this.hasMoved = this.hasTeleported = this.hasDefinitionChanged = false;
    if (this.isDynamic() && !hasMoved) return false;
    if (
      !(getLength(readWorldPose(entity, entityPose).position) < MAX_MAGNITUDE) ||
      Number.isNaN(entityPose.rotation.w)
    )
      return false;
    if (this.settings.type === 'static' && hasMoved) this.updateSettings({ type: 'kinematic' });
    if (this.isDynamic() || hasTeleported) handle.setPose(copyPose(this.pose, entityPose));
    if (this.settings.type !== 'kinematic') return false;
    scaleVector(
      subtractVector(copyVector(this.measuredVelocity, entityPose.position), this.pose.position),
      1 / deltaSeconds,
    );
    handle.setKinematicMotion(this.pose, entityPose, deltaSeconds);
    copyPose(this.pose, entityPose);
    return hasMoved;
  }

  /** The 2D backend calls this for a dynamic body that moved. */
  receivePlanarPose(x: number, y: number, degrees: number): void {
    const { entity, pose } = this;
    if (entity.parent) {
      setVector(pose.position, x, y, 0);
      convertEulerToQuaternion(setVector(vector, 0, 0, degrees), pose.rotation);
      return;
    }
    entity.setLocalPosition(setVector(vector, x, y, 0));
    entity.setAngle(degrees);
  }

  /** The 3D backend calls this for a dynamic body that moved. */
  receivePose(pose: Pose): void {
    if (this.entity.parent) return void copyPose(this.pose, pose);
    this.entity.setLocalPosition(pose.position);
    this.entity.setQuaternion(pose.rotation);
  }

  /** Places a dynamic body that has a parent, once the parent has its own new pose. */
  applyNestedPose(): void {
    if (!this.isDynamic() || !this.isEnabled) return;
    this.entity.setPosition(this.pose.position);
    this.entity.setWorldQuaternion(this.pose.rotation);
  }

  private applyKinematicVelocity(deltaSeconds: number): void {
    const { entity, kinematicVelocity, kinematicAngularVelocity } = this;
    if (getLength(kinematicVelocity) > 0) entity.translate(kinematicVelocity, deltaSeconds);
    if (getLength(kinematicAngularVelocity) > 0)
      entity.setRotation(
        addVector(entity.getRotation(vector), kinematicAngularVelocity, deltaSeconds),
      );
  }

  private hasSettings(changes: Partial<PhysicsBody>): boolean {
    let name: keyof PhysicsBody;
    for (name in changes) if (changes[name] !== this.settings[name]) return false;
    return true;
  }

  /** Tells without building a definition that it would equal the present one, as after most flips. */
  private isDefinitionCurrent(): boolean {
    const { entity, settings, definition, box } = this;
    if (!hasBoxDerivedColliders(entity, settings)) return false;
    getColliderBox(entity, settings, currentBox);
    return (
      definition.reportsContacts === (this.options.reportsContacts || definition.isOneWay) &&
      isSameVector(currentBox.center, box.center) &&
      isSameVector(currentBox.halfSize, box.halfSize)
    );
  }

  private createDefinition(isOneWay: boolean, box: Box): BodyDefinition {
    const { entity, settings, options } = this;
    return {
      settings,
      shapes: options.hasColliders ? createColliderShapes(entity, settings, box) : [],
      collisionMask: this.system.collisionMasks[settings.collisionGroup],
      reportsContacts: options.reportsContacts || isOneWay,
      isOneWay,
    };
  }
}
