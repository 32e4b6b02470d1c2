import type { Vector3 } from '../../project/primitives';
import { declareBehavior } from '../behaviorDeclarations';
import {
  CHARACTER_DECLARATION,
  CHARACTER_PROPERTIES,
  CharacterController,
} from '../shared/CharacterController';
import { faceMovement } from '../shared/locomotion';
import { declareDistance, declareTurnSpeed } from '../shared/parameters';

const declaration = declareBehavior({
  ...CHARACTER_DECLARATION,
  key: 'thirdPersonController',
  icon: 'person-walking',
  dimension: '3d',
  isAnimated: true,
  followCamera: { '3d': {} },
  properties: {
    ...CHARACTER_PROPERTIES,
    jumpHeight: declareDistance(1.5),
    turnSpeed: declareTurnSpeed(720),
    stepHeight: declareDistance(0.35),
  },
});

export class ThirdPersonController extends CharacterController<typeof declaration> {
  static readonly declaration = declaration;

  protected steer(stick: Vector3, direction: Vector3, deltaSeconds: number): void {
    faceMovement(
      this.entity,
      this.world.camera.convertStick(stick, direction),
      deltaSeconds,
      this.params.turnSpeed,
    );
  }
}
