import type { Vector3 } from '../../project/primitives';
import { setVector } from '../../runtime/vectorMath';
import { faceSide, getFacingSign } from '../../runtime/world/orientation';
import { declareBehavior } from '../behaviorDeclarations';
import { OneWayPlatform } from '../level/OneWayPlatform';
import {
  CHARACTER_DECLARATION,
  CHARACTER_PROPERTIES,
  CharacterController,
} from '../shared/CharacterController';
import { declareFlag } from '../shared/parameters';

const declaration = declareBehavior({
  ...CHARACTER_DECLARATION,
  key: 'platformerController',
  icon: 'footprints',
  dimension: '2d',
  isAnimated: true,
  // A camera that also followed a fall would hide that the ground is missing.
  followCamera: { '2d': { axes: 'horizontal', deadZone: 1.5 } },
  properties: {
    ...CHARACTER_PROPERTIES,
    hasVariableJump: declareFlag(false),
    autoRun: declareFlag(false),
    flipWithDirection: declareFlag(true),
  },
});

const DROP_DEFLECTION = -0.8;

export class PlatformerController extends CharacterController<typeof declaration> {
  static readonly declaration = declaration;

  protected steer(stick: Vector3, direction: Vector3): void {
    const { entity, params } = this;
    setVector(direction, params.autoRun ? getFacingSign(entity) : stick.x, 0, 0);
    if (params.flipWithDirection) faceSide(entity, direction.x);
    if (stick.y < DROP_DEFLECTION)
      this.motor.ground?.entity.findBehavior(OneWayPlatform)?.dropThrough(entity);
  }
}
