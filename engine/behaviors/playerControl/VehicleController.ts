import {
  addVector,
  clamp,
  createVector,
  getDotProduct,
  moveNumberTowards,
  scaleVector,
} from '../../runtime/vectorMath';
import { getEntityHeading, getForward, turnToHeading } from '../../runtime/world/orientation';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import {
  declareAcceleration,
  declareAction,
  declareNumber,
  declareSpeed,
  declareTurnSpeed,
} from '../shared/parameters';

const declaration = declareBehavior({
  key: 'vehicleController',
  icon: 'car',
  category: 'playerControl',
  writesPosition: true,
  body: { type: 'dynamic', friction: 0, locksRotation: true },
  controls: [{ widget: 'joystick', actionProperty: 'moveAction' }],
  // The vehicle starts facing +z.
  followCamera: { '3d': { offset: { x: 0, y: 9, z: -9 } } },
  properties: {
    maxSpeed: declareSpeed(10),
    acceleration: declareAcceleration(10),
    steeringRate: declareTurnSpeed(160),
    // The rate at which sideways sliding dies away. A low value drifts.
    lateralFriction: declareNumber(8, 'perSecond'),
    moveAction: declareAction('move'),
  },
  functions: { getSpeed: { returns: 'number' } },
});

const BRAKE_FACTOR = 2;
const COAST_FACTOR = 0.4;
const REVERSE_SPEED_FACTOR = 0.4;
/** Below this speed the steering weakens, so that a standing vehicle cannot spin. */
const FULL_STEERING_SPEED = 2;

const stick = createVector();
const forward = createVector();
const velocity = createVector();

export class VehicleController
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;

  override start(): void {
    const { body } = this.entity;
    body?.updateSettings({
      ...declaration.body,
      sensor: false,
      gravityScale: this.world.dimension === '2d' ? 0 : body.settings.gravityScale,
    });
  }

  override update(deltaSeconds: number): void {
    const { entity, params, world } = this;
    if (!entity.body) return;
    const { x: steering, y: throttle } = world.game.input.getStick(params.moveAction, stick);
    const steeringFactor = clamp(this.getSpeed() / FULL_STEERING_SPEED, -1, 1);
    turnToHeading(
      entity,
      getEntityHeading(entity) - steering * steeringFactor * params.steeringRate * deltaSeconds,
    );

    const speed = this.getSpeed();
    const goalSpeed = throttle * params.maxSpeed * (throttle < 0 ? REVERSE_SPEED_FACTOR : 1);
    const rateFactor = throttle === 0 ? COAST_FACTOR : throttle * speed < 0 ? BRAKE_FACTOR : 1;
    const fallVelocity = entity.body.getVelocity(velocity).y;
    scaleVector(
      addVector(velocity, getForward(entity, forward), -speed),
      Math.exp(-params.lateralFriction * deltaSeconds),
    );
    addVector(
      velocity,
      forward,
      moveNumberTowards(speed, goalSpeed, params.acceleration * rateFactor * deltaSeconds),
    );
    if (world.dimension === '3d') velocity.y = fallVelocity;
    entity.body.setVelocity(velocity);
  }

  /** Negative in reverse. */
  getSpeed(): number {
    const { body } = this.entity;
    return body ? getDotProduct(body.getVelocity(velocity), getForward(this.entity, forward)) : 0;
  }
}
