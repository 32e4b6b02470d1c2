import { createVector, getHeading, getLength, subtractVector } from '../../runtime/vectorMath';
import { turnToHeading } from '../../runtime/world/orientation';
import type { BehaviorFunctions } from '../Behavior';
import { Behavior } from '../Behavior';
import { declareBehavior } from '../behaviorDeclarations';
import { findWeapon } from '../combat/Weapon';
import { declareAction, declareFlag, declareTurnSpeed } from '../shared/parameters';

const declaration = declareBehavior({
  key: 'aimControl',
  icon: 'crosshair',
  category: 'touchInput',
  controls: [{ widget: 'joystick', actionProperty: 'aimAction' }],
  properties: {
    aimAction: declareAction('aim'),
    turnSpeed: declareTurnSpeed(900),
    fireWhileAiming: declareFlag(true),
  },
  functions: { isAiming: { returns: 'boolean' } },
});

const MIN_DEFLECTION = 0.25;
const MAX_FIRING_ERROR_DEGREES = 15;

const direction = createVector();
const position = createVector();

export class AimControl
  extends Behavior<typeof declaration>
  implements BehaviorFunctions<typeof declaration>
{
  static readonly declaration = declaration;
  private hasAim = false;

  override update(deltaSeconds: number): void {
    const { entity, params, world } = this;
    const { input } = world.game;
    const pointer = input.pointers.active.getOptional(0) ?? input.pointers.pressed;
    const isStickUsed = getLength(input.getStick(params.aimAction, direction)) >= MIN_DEFLECTION;
    if (isStickUsed) world.camera.convertStick(direction, direction);
    else if (pointer)
      subtractVector(
        input.pointers.getWorldPosition(pointer, direction, entity.getPosition(position)),
        position,
      );
    this.hasAim = isStickUsed || Boolean(pointer);
    if (!this.hasAim) return;
    const remainingDegrees = turnToHeading(
      entity,
      getHeading(world.dimension, direction),
      params.turnSpeed * deltaSeconds,
    );
    if (params.fireWhileAiming && remainingDegrees <= MAX_FIRING_ERROR_DEGREES)
      findWeapon(entity)?.fire();
  }

  isAiming(): boolean {
    return this.hasAim;
  }
}
