import type { Vector3 } from '../../project/primitives';
import { createVector, scaleVector } from '../../runtime/vectorMath';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import type { BehaviorDeclaration } from '../behaviorDeclarations';
import type { MotorInput } from './CharacterMotor';
import { CharacterMotor } from './CharacterMotor';
import { prepareWalkingBody, stopWalking, WALKING_BODY } from './locomotion';
import {
  declareAcceleration,
  declareAction,
  declareAngle,
  declareCount,
  declareDistance,
  declareDuration,
  declareSpeed,
} from './parameters';

/** What the three walking controllers declare in common. */
export const CHARACTER_DECLARATION = {
  category: 'playerControl',
  writesPosition: true,
  // Real gravity makes a jump of several body heights feel slow.
  body: { ...WALKING_BODY, gravityScale: 3 },
  controls: [
    { widget: 'joystick', actionProperty: 'moveAction' },
    { widget: 'button', actionProperty: 'jumpAction' },
  ],
  events: { jumped: [], landed: [] },
  functions: { jump: {}, isOnGround: { returns: 'boolean' } },
} as const;

export const CHARACTER_PROPERTIES = {
  speed: declareSpeed(6),
  acceleration: declareAcceleration(60),
  jumpHeight: declareDistance(2.2),
  airJumpCount: declareCount(0),
  ledgeGraceTime: declareDuration(0.1),
  jumpBufferTime: declareDuration(0.12),
  maxSlope: declareAngle(50, 80),
  moveAction: declareAction('move'),
  jumpAction: declareAction('jump'),
} as const;

type CharacterDeclaration = BehaviorDeclaration &
  typeof CHARACTER_DECLARATION & { properties: typeof CHARACTER_PROPERTIES };

const stick = createVector();

/** A controller that walks and jumps. A subclass decides which way the stick points. */
export abstract class CharacterController<
  Declaration extends CharacterDeclaration = CharacterDeclaration,
>
  extends Behavior<Declaration>
  implements BehaviorFunctions<typeof CHARACTER_DECLARATION>
{
  readonly motor = new CharacterMotor(this.entity, (name) =>
    (this as unknown as CharacterController).raiseEvent(name),
  );
  private readonly motorInput: MotorInput = {
    velocity: createVector(),
    climb: 0,
    isJumpHeld: false,
  };

  /** Writes the horizontal direction to walk in, with a length of at most 1, and turns the entity. */
  protected abstract steer(stick: Vector3, direction: Vector3, deltaSeconds: number): void;

  override start(): void {
    prepareWalkingBody(this.entity);
  }

  override stop(): void {
    this.entity.body?.setHasGravity(true);
    stopWalking(this.entity);
  }

  override update(deltaSeconds: number): void {
    const { motor, motorInput, entity } = this;
    const params = this.params as unknown as CharacterController['params'];
    const { input } = this.world.game;
    motorInput.climb = input.getStick(params.moveAction, stick).y;
    motorInput.isJumpHeld = input.isActionDown(params.jumpAction);
    this.steer(stick, motorInput.velocity, deltaSeconds);
    scaleVector(motorInput.velocity, params.speed);
    if (input.wasActionPressed(params.jumpAction)) motor.requestJump();
    if (entity.body?.isDynamic()) motor.update(entity.body, params, motorInput, deltaSeconds);
  }

  jump(): void {
    this.motor.requestJump();
  }

  isOnGround(): boolean {
    return this.motor.ground !== null;
  }
}
