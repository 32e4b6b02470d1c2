import type { ImpulseJoint, JointData, RigidBody } from '@dimforge/rapier3d-simd-compat';

import { createQuaternion, rotateVector } from '../../../math/quaternion';
import type { Vector3 } from '../../../project/primitives';
import {
  addVector,
  createVector,
  getDotProduct,
  getLength,
  ORIGIN,
  setLength,
  subtractVector,
} from '../../vectorMath';
import type { BackendJoint, JointDefinition, Pose } from '../physicsBackend';
import { DRAG_FRICTION_LEVER } from '../physicsBackend';
import type { RapierBody } from './RapierBody';
import type { RapierWorld } from './RapierWorld';

const X_AXIS = createVector(1, 0, 0);
/** Rapier integrates springs implicitly, so one this stiff is stable and acts as a rod. */
const RIGID_FREQUENCY_HERTZ = 2000;
const MOTOR_GAIN = 1e5;
const UNLIMITED_FORCE = 1e30;

const rotation = createQuaternion();
const firstAnchor = createVector();
const separation = createVector();
const vector = createVector();

function getAnchor(rigidBody: RigidBody, frame: Pose, result: Vector3): Vector3 {
  return addVector(
    rotateVector(rigidBody.rotation(rotation), frame.position, result),
    rigidBody.translation(vector),
  );
}

/**
 * Rapier has one motor an axis, which is also its spring, and no distance joint. So one joint
 * here is up to four of Rapier's between the same frames: the spring, the motor and two stops.
 */
export class RapierJoint implements BackendJoint {
  private readonly parts: ImpulseJoint[] = [];
  private readonly mainPart: ImpulseJoint;
  private motorPart: ImpulseJoint | null = null;
  private minLengthPart: ImpulseJoint | null = null;
  private readonly first: RigidBody;
  private readonly second: RigidBody;
  /** A `JointAxis`. The raw joint set is the only API that configures a spring joint's motor. */
  private readonly axis: number;

  constructor(
    private readonly world: RapierWorld,
    private readonly definition: JointDefinition,
  ) {
    const { type, settings } = definition;
    const { JointAxis, JointData } = world.rapier;
    this.first = (definition.first as RapierBody).rigidBody;
    this.second = (definition.second as RapierBody).rigidBody;
    this.axis = type === 'revolute' ? JointAxis.AngX : JointAxis.LinX;
    this.mainPart = this.addPart();
    if (type === 'drag') this.configureDrag();
    if (type === 'weld' || type === 'filter' || type === 'drag') return;
    const restPosition = type === 'distance' ? settings.length : 0;
    if (settings.hasSpring)
      this.setSpring(this.mainPart, restPosition, settings.springFrequency, settings.springDamping);
    else if (type === 'distance' && !settings.hasLimit)
      this.setSpring(this.mainPart, restPosition, RIGID_FREQUENCY_HERTZ, 1);
    if (!settings.hasLimit) return;
    if (type === 'distance') {
      this.addPart(JointData.rope(settings.limit.max, ORIGIN, ORIGIN));
      this.minLengthPart = this.addPart();
      this.setSpring(this.minLengthPart, settings.limit.min, RIGID_FREQUENCY_HERTZ, 0);
      world.jointsWithMinLength.add(this);
    } else {
      world.native.impulseJoints.raw.jointSetLimits(
        this.mainPart.handle,
        this.axis,
        settings.limit.min,
        settings.limit.max,
      );
    }
  }

  setMotor(speed: number, maxForce: number): void {
    const { raw } = this.world.native.impulseJoints;
    if (!this.definition.settings.hasSpring) this.setSpring(this.mainPart, 0, 0, 0);
    const { handle } = (this.motorPart ??= this.addPart());
    raw.jointConfigureMotor(handle, this.axis, 0, speed, 0, MOTOR_GAIN);
    raw.jointSetMotorMaxForce(handle, this.axis, maxForce);
    this.first.wakeUp();
    this.second.wakeUp();
  }

  /** Turns the lower stop on for a step in which the anchors would come closer than the limit. */
  updateMinLengthStop(deltaSeconds: number): void {
    const { first, second, definition, minLengthPart } = this;
    if (!minLengthPart) return;
    subtractVector(
      getAnchor(second, definition.secondFrame, separation),
      getAnchor(first, definition.firstFrame, firstAnchor),
    );
    const length = getLength(separation);
    setLength(separation, 1);
    const speed =
      getDotProduct(second.linvel(vector), separation) -
      getDotProduct(first.linvel(vector), separation);
    const isClosing = length + speed * deltaSeconds < definition.settings.limit.min;
    this.world.native.impulseJoints.raw.jointSetMotorMaxForce(
      minLengthPart.handle,
      this.axis,
      isClosing ? UNLIMITED_FORCE : 0,
    );
  }

  destroy(): void {
    this.world.jointsWithMinLength.delete(this);
    for (const part of this.parts) this.world.native.removeImpulseJoint(part, true);
  }

  private configureDrag(): void {
    const { JointAxis } = this.world.rapier;
    const { raw } = this.world.native.impulseJoints;
    const { springFrequency, springDamping, maxMotorForce } = this.definition.settings;
    const { handle } = this.mainPart;
    for (const axis of [JointAxis.LinX, JointAxis.LinY, JointAxis.LinZ] as number[]) {
      this.setSpring(this.mainPart, 0, springFrequency, springDamping, axis);
      raw.jointSetMotorMaxForce(handle, axis, maxMotorForce);
    }
    for (const axis of [JointAxis.AngX, JointAxis.AngY, JointAxis.AngZ] as number[]) {
      raw.jointConfigureMotor(handle, axis, 0, 0, 0, MOTOR_GAIN);
      raw.jointSetMotorMaxForce(handle, axis, maxMotorForce * DRAG_FRICTION_LEVER);
    }
  }

  private setSpring(
    { handle }: ImpulseJoint,
    restPosition: number,
    frequency: number,
    dampingRatio: number,
    axis = this.axis,
  ): void {
    const { raw } = this.world.native.impulseJoints;
    const angularFrequency = 2 * Math.PI * frequency;
    raw.jointConfigureMotor(
      handle,
      axis,
      restPosition,
      0,
      angularFrequency ** 2,
      2 * dampingRatio * angularFrequency,
    );
    raw.jointSetMotorMaxForce(handle, axis, frequency > 0 ? UNLIMITED_FORCE : 0);
  }

  private addPart(data = this.describePart()): ImpulseJoint {
    const { native, rapier } = this.world;
    const { firstFrame, secondFrame, settings, type } = this.definition;
    const part = native.createImpulseJoint(data, this.first, this.second, true);
    part.setLocalFrame1(firstFrame.position, firstFrame.rotation);
    part.setLocalFrame2(secondFrame.position, secondFrame.rotation);
    part.setContactsEnabled(settings.collidesConnected);
    if (type === 'distance') {
      native.impulseJoints.raw.jointConfigureMotorModel(
        part.handle,
        this.axis,
        rapier.MotorModel.AccelerationBased as number,
      );
      this.setSpring(part, 0, 0, 0);
    }
    this.parts.push(part);
    return part;
  }

  private describePart(): JointData {
    const { JointData } = this.world.rapier;
    switch (this.definition.type) {
      case 'revolute':
        return JointData.revolute(ORIGIN, ORIGIN, X_AXIS);
      case 'prismatic':
        return JointData.prismatic(ORIGIN, ORIGIN, X_AXIS);
      case 'distance':
        return JointData.spring(0, 0, 0, ORIGIN, ORIGIN);
      case 'weld':
        return JointData.fixed(ORIGIN, createQuaternion(), ORIGIN, createQuaternion());
      case 'filter':
      case 'drag':
        return JointData.generic(ORIGIN, ORIGIN, X_AXIS, 0 as number);
    }
  }
}
