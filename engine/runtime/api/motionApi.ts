import type { Easing } from '../../catalog/elements/sharedProperties';
import type { motionFunctions } from '../../catalog/gameplay/motionFunctions';
import type { Vector3 } from '../../project/primitives';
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
  entity.getPosition(result)[axis] = value;
  placeEntity(entity, result);
}

function tweenVector(
  entity: Entity,
  property: 'position' | 'scale',
  end: Vector3,
  duration: number,
  easing: Easing,
): void {
  const start =
    property === 'position' ? entity.getPosition(createVector()) : entity.getScale(createVector());
  const goal = { ...checkVector(end) };
  const apply = (fraction: number): void => {
    interpolateVectors(result, start, goal, fraction);
    if (property === 'position') placeEntity(entity, result);
    else entity.setScale(result);
  };
  entity.world.tweens.startTween({ entity, property, duration, easing, apply });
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
    tweenPosition: (entity, position, seconds, easing) =>
      tweenVector(entity, 'position', position, seconds, easing),
    tweenScale: (entity, scale, seconds, easing) =>
      tweenVector(entity, 'scale', scale, seconds, easing),
    tweenAngle(entity, degrees, duration, easing) {
      const start = entity.getAngle();
      checkNumber(degrees);
      entity.world.tweens.startTween({
        entity,
        property: 'angle',
        duration,
        easing,
        apply: (fraction) => entity.setAngle(interpolate(start, degrees, fraction)),
      });
    },
    tweenProperty(entity, property, value, duration, easing) {
      const declaration = entityProperties.requireDeclaration(entity, property);
      const start = Number(entityProperties.getValue(entity, property));
      // A property that takes no number fails here, in the script, and not later in the tween.
      entityProperties.setValue(entity, property, start);
      checkNumber(value);
      entity.world.tweens.startTween({
        entity,
        property,
        duration,
        easing,
        apply: (fraction) =>
          entityProperties.setValue(
            entity,
            property,
            interpolate(start, value, fraction),
            declaration,
          ),
      });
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
