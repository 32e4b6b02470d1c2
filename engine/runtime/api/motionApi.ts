import type { motionFunctions } from '../../catalog/gameplay/motionFunctions';
import type { Vector3 } from '../../project/primitives';
import type { Tween } from '../animation/TweenSystem';
import type { Axis } from '../vectorMath';
import {
  addVector,
  copyVector,
  createVector,
  getDistance,
  getHeading,
  getLength,
  interpolate,
  interpolateVectors,
  moveVectorTowards,
  setComponent,
  setLength,
} from '../vectorMath';
import type { Entity } from '../world/Entity';
import { facePoint, getForward, getOffsetTo } from '../world/orientation';
import { checkNumber, checkVector } from './argumentChecks';
import type { GroupImplementation } from './implementationTypes';
import { entityProperties } from './propertyAccess';

/** A script that moves an element farther than this in one call means a jump, which is not interpolated. */
const MAX_INTERPOLATED_DISTANCE = 2;

const result = createVector();
const currentPosition = createVector();
const newPosition = createVector();

function placeEntity(entity: Entity, position: Vector3): void {
  copyVector(newPosition, checkVector(position));
  if (entity.world.transforms.is2d) newPosition.z = 0;
  if (getDistance(entity.getPosition(currentPosition), newPosition) > MAX_INTERPOLATED_DISTANCE)
    entity.teleport(newPosition);
  else entity.setPosition(newPosition);
}

function setCoordinate(entity: Entity, axis: Axis, value: number): void {
  placeEntity(entity, setComponent(entity.getPosition(result), axis, value));
}

function applyPosition({ entity, start, end }: Tween, fraction: number): void {
  placeEntity(entity, interpolateVectors(result, start, end, fraction));
}

function applyScale({ entity, start, end }: Tween, fraction: number): void {
  entity.setScale(interpolateVectors(result, start, end, fraction));
}

function applyAngle({ entity, start, end }: Tween, fraction: number): void {
  entity.setAngle(interpolate(start.x, end.x, fraction));
}

function applyProperty(
  { entity, property, start, end, declaration }: Tween,
  fraction: number,
): void {
  entityProperties.setValue(entity, property, interpolate(start.x, end.x, fraction), declaration);
}

export function createMotionApi(): GroupImplementation<typeof motionFunctions> {
  return {
    setPosition: placeEntity,
    setX: (entity, value) => setCoordinate(entity, 'x', value),
    setY: (entity, value) => setCoordinate(entity, 'y', value),
    setZ: (entity, value) => setCoordinate(entity, 'z', value),
    setLocalPosition: (entity, position) => entity.setLocalPosition(checkVector(position)),
    moveBy: (entity, offset) => placeEntity(entity, addVector(entity.getPosition(result), offset)),
    moveForward: (entity, distance) =>
      entity.translate(getForward(entity, result), checkNumber(distance)),
    moveTowards: (entity, position, distance) =>
      placeEntity(entity, moveVectorTowards(entity.getPosition(result), position, distance)),
    setAngle: (entity, degrees) => entity.setAngle(checkNumber(degrees)),
    rotateBy: (entity, degrees) => entity.setAngle(entity.getAngle() + checkNumber(degrees)),
    setRotation: (entity, rotation) => entity.setRotation(checkVector(rotation)),
    lookAt: (entity, position) => facePoint(entity, checkVector(position)),
    setScale: (entity, scale) => entity.setScale(checkVector(scale)),
    tweenPosition(entity, position, seconds, easing) {
      checkVector(position);
      const tween = entity.world.tweens.startTween(
        entity,
        'position',
        seconds,
        easing,
        applyPosition,
      );
      entity.getPosition(tween.start);
      copyVector(tween.end, position);
    },
    tweenScale(entity, scale, seconds, easing) {
      checkVector(scale);
      const tween = entity.world.tweens.startTween(entity, 'scale', seconds, easing, applyScale);
      entity.getScale(tween.start);
      copyVector(tween.end, scale);
    },
    tweenAngle(entity, degrees, seconds, easing) {
      checkNumber(degrees);
      const tween = entity.world.tweens.startTween(entity, 'angle', seconds, easing, applyAngle);
      tween.start.x = entity.getAngle();
      tween.end.x = degrees;
    },
    tweenProperty(entity, property, value, seconds, easing) {
      const declaration = entityProperties.requireDeclaration(entity, property);
      const start = Number(entityProperties.getValue(entity, property));
      // A property that takes no number fails here, in the script, and not later in the tween.
      entityProperties.setValue(entity, property, start);
      checkNumber(value);
      const tween = entity.world.tweens.startTween(
        entity,
        property,
        seconds,
        easing,
        applyProperty,
      );
      tween.start.x = start;
      tween.end.x = value;
      tween.declaration = declaration;
    },
    stopTweens: (entity) => entity.world.tweens.stopTweens(entity),
    getPosition: (entity) => entity.getPosition(result),
    getX: (entity) => entity.getPosition(result).x,
    getY: (entity) => entity.getPosition(result).y,
    getZ: (entity) => entity.getPosition(result).z,
    getLocalPosition: (entity) => entity.getLocalPosition(result),
    getAngle: (entity) => entity.getAngle(),
    getRotation: (entity) => entity.getRotation(result),
    getScale: (entity) => entity.getScale(result),
    getForward: (entity) => getForward(entity, result),
    getDistanceTo: (entity, other) => getLength(getOffsetTo(entity, other, result)),
    getAngleTo: (entity, other) =>
      getHeading(entity.world.dimension, getOffsetTo(entity, other, result)),
    getDirectionTo: (entity, other) => setLength(getOffsetTo(entity, other, result), 1),
  };
}
