import type { Vector3 } from '../../project/primitives';
import type { Game } from '../../runtime/Game';
import { copyVector, createVector, scaleVector, setVector } from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import { PLAYER_TAG } from '../behaviorDeclarations';

/** A camera behavior on any other kind of element drives the scene's active camera. */
export function getDrivenCamera(entity: Entity): Entity {
  return entity.kind === 'camera' ? entity : entity.world.camera.requireEntity();
}

/** Without a target, a camera follows the player, and any other element is its own target. */
export function findCameraTarget(entity: Entity, targetId: string | null): Entity | null {
  if (targetId !== null) return entity.scope.findEntity(targetId);
  return entity.kind === 'camera' ? entity.world.tags.findFirst(PLAYER_TAG) : entity;
}

/** Degrees a second that a fully deflected stick turns the view. */
const STICK_LOOK_SPEED = 150;

const stick = createVector();

/** Writes how far drags and the stick `lookAction` turned the view in this step: x to the right and y up, in degrees. */
export function readLookInput(
  { input }: Game,
  lookAction: string,
  degreesPerPixel: number,
  deltaSeconds: number,
  result: Vector3,
): Vector3 {
  scaleVector(
    copyVector(result, input.getStick(lookAction, stick)),
    STICK_LOOK_SPEED * deltaSeconds,
  );
  const pointer = input.pointers.active.getOptional(0);
  return pointer
    ? setVector(
        result,
        result.x + pointer.deltaX * degreesPerPixel,
        result.y - pointer.deltaY * degreesPerPixel,
        0,
      )
    : result;
}
