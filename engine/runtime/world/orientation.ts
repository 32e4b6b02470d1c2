import { DEGREES_PER_RADIAN } from '../../math/angles';
import { convertEulerToQuaternion, createQuaternion } from '../../math/quaternion';
import type { Vector3 } from '../../project/primitives';
import {
  clamp,
  copyVector,
  createVector,
  getHeading,
  getLength,
  setVector,
  subtractVector,
  wrapDegrees,
} from '../vectorMath';
import type { Entity } from './Entity';

const vector = createVector();
const position = createVector();
const rotation = createQuaternion();

/** Returns -1 if a 2D entity is mirrored so that it faces its -x axis, and otherwise 1. */
export function getFacingSign(entity: Entity): number {
  return entity.isMirrored() === (entity.is('sprite') && entity.props.flipX) ? 1 : -1;
}

/** Mirrors a 2D entity so that it faces the side that has the sign of `directionX`. */
export function faceSide(entity: Entity, directionX: number): void {
  if (directionX * getFacingSign(entity) >= 0) return;
  if (entity.is('sprite') && entity.children.length === 0)
    return entity.setProp('flipX', !entity.props.flipX);
  entity.getScale(vector).x *= -1;
  entity.setScale(vector);
}

/** As in glTF, cameras and lights face -z, and everything else faces +z. */
function getForwardZ({ kind }: Entity): number {
  return kind === 'camera' || kind === 'light' ? -1 : 1;
}

/** Writes the unit direction that the entity faces. In 2D that is its x axis. */
export function getForward(entity: Entity, result: Vector3): Vector3 {
  if (entity.world.dimension === '2d') setVector(result, getFacingSign(entity), 0, 0);
  else setVector(result, 0, 0, getForwardZ(entity));
  return entity.convertDirectionToWorld(result);
}

export function getEntityHeading(entity: Entity): number {
  return getHeading(entity.world.dimension, getForward(entity, vector));
}

/** Turns the entity within the movement plane, by at most `maxDegrees`. Returns the angle left to turn. */
export function turnToHeading(entity: Entity, heading: number, maxDegrees = 180): number {
  const difference = wrapDegrees(heading - getEntityHeading(entity));
  const turn = clamp(difference, -maxDegrees, maxDegrees);
  const parentScale = entity.parent?.getWorldScale(vector);
  const isMirrored =
    parentScale &&
    parentScale.x * (entity.world.dimension === '2d' ? parentScale.y : parentScale.z) < 0;
  if (Math.abs(turn) > 1e-6)
    entity.setAngle(wrapDegrees(entity.getAngle() + (isMirrored ? -turn : turn)));
  return Math.abs(difference - turn);
}

/** Makes the entity face along `direction`, pitching it too in 3D. A zero direction changes nothing. */
export function faceDirection(entity: Entity, direction: Vector3): void {
  if (getLength(direction) < 1e-9) return;
  const { dimension } = entity.world;
  if (dimension === '2d') return void turnToHeading(entity, getHeading(dimension, direction));
  const forwardZ = getForwardZ(entity);
  const elevation =
    Math.atan2(direction.y, Math.sqrt(direction.x ** 2 + direction.z ** 2)) * DEGREES_PER_RADIAN;
  const yaw = getHeading(dimension, direction) + (forwardZ < 0 ? 180 : 0);
  entity.setWorldQuaternion(
    convertEulerToQuaternion(setVector(vector, -forwardZ * elevation, yaw, 0), rotation),
  );
}

export function facePoint(entity: Entity, point: Vector3): void {
  faceDirection(entity, subtractVector(copyVector(vector, point), entity.getPosition(position)));
}

/** Writes the world vector from `entity` to `other`. */
export function getOffsetTo(entity: Entity, other: Entity, result: Vector3): Vector3 {
  return subtractVector(other.getPosition(result), entity.getPosition(position));
}

/** Writes how far the entity's bounds reach from its origin along each of its axes, in metres. */
export function getExtent(entity: Entity, result: Vector3): Vector3 {
  const { min, max } = entity.getBounds();
  const { x, y, z } = entity.getWorldScale(result);
  return setVector(
    result,
    Math.max(-min.x, max.x) * Math.abs(x),
    Math.max(-min.y, max.y) * Math.abs(y),
    Math.max(-min.z, max.z) * Math.abs(z),
  );
}
