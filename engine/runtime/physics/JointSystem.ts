import { jointProperties } from '../../catalog/elements/joint';
import { getDefaultValues } from '../../catalog/propertyDeclarations';
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from '../../math/angles';
import type { Quaternion } from '../../math/quaternion';
import {
  convertEulerToQuaternion,
  invertQuaternion,
  multiplyQuaternions,
  rotateVector,
} from '../../math/quaternion';
import type { Vector3 } from '../../project/primitives';
import { removeItem } from '../arrays';
import { MAX_JOINT_COUNT, STEP_SECONDS } from '../limits';
import { createVector, getDistance, subtractVector } from '../vectorMath';
import type { Entity } from '../world/Entity';
import type { BackendJoint, JointDefinition, JointSettings, Pose } from './physicsBackend';
import type { PhysicsSystem } from './PhysicsSystem';
import { createPose, readWorldPose } from './poses';

export const DEFAULT_JOINT_SETTINGS = getDefaultValues(jointProperties);
const NO_JOINTS: Joint[] = [];
const MIN_LENGTH = 0.01;
/** A hinge limit cannot reach half a turn, where the measured angle wraps. */
const MAX_LIMIT_DEGREES = 178;

interface Joint {
  type: JointDefinition['type'];
  first: Entity;
  second: Entity;
  handle: BackendJoint;
}

/** Returns a rotation that takes the x axis to `axis`. */
function alignXAxis({ x, y, z }: Vector3, is2d: boolean): Quaternion {
  const yaw = is2d ? 0 : Math.atan2(-z, x);
  const roll = Math.atan2(y, is2d ? x : Math.hypot(x, z));
  return convertEulerToQuaternion(
    createVector(0, yaw * DEGREES_PER_RADIAN, roll * DEGREES_PER_RADIAN),
  );
}

function convertToBodySpace(entity: Entity, position: Vector3, rotation: Quaternion): Pose {
  const bodyPose = readWorldPose(entity, createPose());
  const inverse = invertQuaternion(bodyPose.rotation);
  return {
    position: rotateVector(inverse, subtractVector({ ...position }, bodyPose.position)),
    rotation: multiplyQuaternions(inverse, rotation),
  };
}

function convertSettings(
  type: Joint['type'],
  settings: JointSettings,
  anchorDistance: number,
): JointSettings {
  const [min, max] = [settings.limit.min, settings.limit.max]
    .sort((first, second) => first - second)
    .map((bound) => {
      if (type === 'revolute')
        return (
          Math.max(-MAX_LIMIT_DEGREES, Math.min(MAX_LIMIT_DEGREES, bound)) * RADIANS_PER_DEGREE
        );
      return type === 'distance' ? Math.max(MIN_LENGTH, bound) : bound;
    });
  return {
    ...settings,
    length: Math.max(MIN_LENGTH, settings.length || anchorDistance),
    limit: { min, max },
  };
}

function setMotor({ type, handle }: Joint, speed: number, maxForce: number): void {
  if (type === 'weld' || type === 'filter' || type === 'drag' || !Number.isFinite(speed + maxForce))
    return;
  handle.setMotor(type === 'revolute' ? speed * RADIANS_PER_DEGREE : speed, Math.max(0, maxForce));
}

export class JointSystem {
  private readonly jointsByEntity = new Map<Entity, Joint[]>();
  private jointCount = 0;

  constructor(private readonly physics: PhysicsSystem) {}

  /** An element that has no body becomes a fixed anchor. Limits and springs are relative to the present poses. */
  createJoint(
    first: Entity,
    second: Entity,
    type: Joint['type'],
    settings = DEFAULT_JOINT_SETTINGS,
  ): void {
    if (first === second || first.isDestroyed || second.isDestroyed) return;
    if (this.jointCount >= MAX_JOINT_COUNT)
      return first.world.game.log.warn('runtime.jointLimit', { max: MAX_JOINT_COUNT });
    const is2d = first.world.dimension === '2d';
    const firstAnchor = first.convertPointToWorld({ ...settings.anchorA });
    const secondAnchor =
      type === 'distance' ? second.convertPointToWorld({ ...settings.anchorB }) : firstAnchor;
    const axis = type === 'revolute' && !is2d ? settings.hingeAxis : settings.slideAxis;
    const rotation = multiplyQuaternions(
      readWorldPose(first, createPose()).rotation,
      alignXAxis(axis, is2d),
    );
    const [firstBody, secondBody] = [first, second].map((entity) =>
      this.physics.requireAnchorBody(entity),
    );
    for (const body of [firstBody, secondBody])
      if (body.isQueued && body.isDynamic()) body.synchronize(STEP_SECONDS);
    const handle = this.physics.getPhysicsWorld().createJoint({
      type,
      first: firstBody.handle,
      second: secondBody.handle,
      firstFrame: convertToBodySpace(first, firstAnchor, rotation),
      secondFrame: convertToBodySpace(second, secondAnchor, rotation),
      settings: convertSettings(type, settings, getDistance(firstAnchor, secondAnchor)),
    });
    const joint = { type, first, second, handle };
    if (settings.hasMotor) setMotor(joint, settings.motorSpeed, settings.maxMotorForce);
    for (const entity of [first, second])
      this.jointsByEntity.set(entity, [...this.listJoints(entity), joint]);
    this.jointCount += 1;
  }

  /** Removes the entity's joints to `other`, or all of them for null. */
  removeJoints(entity: Entity, other: Entity | null): void {
    if (!this.jointsByEntity.has(entity)) return;
    for (const joint of [...this.listJoints(entity)]) {
      const isSelected = other === null || joint.first === other || joint.second === other;
      if (!isSelected || (joint.type === 'filter' && !entity.isDestroyed)) continue;
      joint.handle.destroy();
      this.jointCount -= 1;
      for (const end of [joint.first, joint.second]) {
        removeItem(this.listJoints(end), joint);
        if (this.listJoints(end).length === 0) this.jointsByEntity.delete(end);
      }
    }
  }

  /** `speed` is in degrees a second for a hinge, and otherwise in metres a second. */
  driveJoints(entity: Entity, speed: number, maxForce: number): void {
    const joints = this.listJoints(entity);
    for (let index = 0; index < joints.length; index += 1) setMotor(joints[index], speed, maxForce);
  }

  private listJoints(entity: Entity): Joint[] {
    return this.jointsByEntity.get(entity) ?? NO_JOINTS;
  }
}
