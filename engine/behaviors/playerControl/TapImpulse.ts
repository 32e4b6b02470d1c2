import {
  clamp,
  createVector,
  getSmoothingFraction,
  interpolate,
  setVector,
} from '../../runtime/vectorMath';
import { getFacingSign } from '../../runtime/world/orientation';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { declareAction, declareFlag, declareSpeed, declareVector } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'tapImpulse',
  icon: 'bird',
  category: 'playerControl',
  writesPosition: true,
  body: { type: 'dynamic', shape: 'circle', locksRotation: true, gravityScale: 2.2 },
  properties: {
    // A component of 0 keeps the body's own velocity on that axis.
    velocity: declareVector(0, 8, 0, 'metersPerSecond'),
    holdToRepeat: declareFlag(false),
    maxFallSpeed: declareSpeed(12),
    tiltWithVelocity: declareFlag(true),
    jumpAction: declareAction('jump'),
  },
  events: { flapped: [] },
  functions: { flap: {} },
});

const REPEAT_SECONDS = 0.2;
const TILT_DEGREES_PER_SPEED = 5;
const MAX_UPWARD_TILT = 30;
const MAX_DOWNWARD_TILT = 70;
const TILT_SMOOTHING_SECONDS = 0.06;

const vector = createVector();

export class TapImpulse
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private secondsSinceFlap = Infinity;
  private tilt = 0;

  override start(): void {
    this.entity.body?.updateSettings({ type: 'dynamic', locksRotation: true });
  }

  override update(deltaSeconds: number): void {
    const { entity, params } = this;
    const { input } = this.world.game;
    this.secondsSinceFlap += deltaSeconds;
    const isHeld = input.pointers.active.length > 0 || input.isActionDown(params.jumpAction);
    const isRepeating = params.holdToRepeat && isHeld && this.secondsSinceFlap >= REPEAT_SECONDS;
    if (input.pointers.pressed || input.wasActionPressed(params.jumpAction) || isRepeating)
      this.flap();
    if (!entity.body) return;
    const { x, y, z } = entity.body.getVelocity(vector);
    if (y < -params.maxFallSpeed)
      entity.body.setVelocity(setVector(vector, x, -params.maxFallSpeed, z));
    if (!params.tiltWithVelocity) return;
    const goalTilt = clamp(y * TILT_DEGREES_PER_SPEED, -MAX_DOWNWARD_TILT, MAX_UPWARD_TILT);
    this.tilt = interpolate(
      this.tilt,
      goalTilt,
      getSmoothingFraction(TILT_SMOOTHING_SECONDS, deltaSeconds),
    );
    if (this.world.dimension === '2d') entity.setAngle(this.tilt * getFacingSign(entity));
    else entity.setRotation(setVector(vector, -this.tilt, entity.getAngle(), 0));
  }

  flap(): void {
    const { body } = this.entity;
    if (!body) return;
    const { x, y, z } = this.params.velocity;
    body.getVelocity(vector);
    body.setVelocity(setVector(vector, x || vector.x, y || vector.y, z || vector.z));
    this.secondsSinceFlap = 0;
    this.raiseEvent('flapped');
  }
}
