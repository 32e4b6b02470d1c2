import { convertEulerToQuaternion, createQuaternion } from '../../math/quaternion';
import type { Vector3 } from '../../project/primitives';
import { clamp, createVector, setVector } from '../../runtime/vectorMath';
import { getEntityHeading, turnToHeading } from '../../runtime/world/orientation';
import { declareBehavior } from '../behaviorDeclarations';
import { readLookInput } from '../shared/cameraRig';
import {
  CHARACTER_DECLARATION,
  CHARACTER_PROPERTIES,
  CharacterController,
} from '../shared/CharacterController';
import { getFootY } from '../shared/CharacterMotor';
import {
  declareAction,
  declareAngle,
  declareDistance,
  declareNumber,
  declareSpeed,
} from '../shared/parameters';

const declaration = declareBehavior({
  ...CHARACTER_DECLARATION,
  key: 'firstPersonController',
  icon: 'scan-eye',
  dimension: '3d',
  properties: {
    ...CHARACTER_PROPERTIES,
    speed: declareSpeed(5),
    jumpHeight: declareDistance(1.2),
    stepHeight: declareDistance(0.35),
    eyeHeight: declareDistance(1.6),
    lookSensitivity: declareNumber(0.2, undefined, { max: 2, step: 0.01, hasSlider: true }),
    pitchLimit: declareAngle(80, 89),
    lookAction: declareAction('aim'),
  },
});

const vector = createVector();
const rotation = createQuaternion();

export class FirstPersonController extends CharacterController<typeof declaration> {
  static readonly declaration = declaration;
  private pitch = 0;

  override start(): void {
    super.start();
    this.lateUpdate();
  }

  protected steer(stick: Vector3, direction: Vector3, deltaSeconds: number): void {
    const { entity, params } = this;
    const look = readLookInput(
      this.world.game,
      params.lookAction,
      params.lookSensitivity,
      deltaSeconds,
      vector,
    );
    this.pitch = clamp(this.pitch + look.y, -params.pitchLimit, params.pitchLimit);
    turnToHeading(entity, getEntityHeading(entity) - look.x);
    // The entity faces +z, so its right is -x.
    entity.convertDirectionToWorld(setVector(direction, -stick.x, 0, stick.y));
  }

  override lateUpdate(): void {
    const { entity } = this;
    const camera = this.world.camera.requireEntity();
    entity.getPosition(vector);
    vector.y = (entity.body ? getFootY(entity.body) : vector.y) + this.params.eyeHeight;
    camera.setPosition(vector);
    camera.setWorldQuaternion(
      convertEulerToQuaternion(
        setVector(vector, this.pitch, getEntityHeading(entity) + 180, 0),
        rotation,
      ),
    );
  }
}
