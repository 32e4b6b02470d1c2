import type { physicsFunctions } from '../../catalog/gameplay/physicsFunctions';
import type { Vector3 } from '../../project/primitives';
import type { Game } from '../Game';
import { STEP_SECONDS } from '../limits';
import type { Body } from '../physics/Body';
import type { CastFilter } from '../physics/PhysicsQueries';
import type { Axis } from '../vectorMath';
import {
  addVector,
  copyVector,
  createVector,
  ORIGIN,
  setComponent,
  setLength,
} from '../vectorMath';
import type { Entity } from '../world/Entity';
import { checkNumber, checkVector } from './argumentChecks';
import type { GroupImplementation } from './implementationTypes';

const MAX_GROUND_GAP = 0.05;
/** Slopes up to 60 degrees are ground. */
const MIN_GROUND_NORMAL_Y = 0.5;

const result = createVector();

function findBody(entity: Entity): Body | null {
  if (!entity.body && !entity.isDestroyed)
    entity.world.game.log.warn('runtime.bodyMissing', { element: entity.name });
  return entity.body;
}

function getVelocity(entity: Entity): Vector3 {
  return findBody(entity)?.getVelocity(result) ?? copyVector(result, ORIGIN);
}

function setVelocityComponent(entity: Entity, axis: Axis, value: number): void {
  setComponent(getVelocity(entity), axis, checkNumber(value));
  entity.body?.setVelocity(result);
}

export function createPhysicsApi(game: Game): GroupImplementation<typeof physicsFunctions> {
  const lastRaycast = { point: createVector(), normal: createVector(), distance: 0 };
  const raycastFilter: CastFilter = { source: null };
  return {
    setVelocity: (entity, velocity) => findBody(entity)?.setVelocity(checkVector(velocity)),
    setVelocityX: (entity, value) => setVelocityComponent(entity, 'x', value),
    setVelocityY: (entity, value) => setVelocityComponent(entity, 'y', value),
    setAngularVelocity: (entity, velocity) =>
      findBody(entity)?.setAngularVelocity(checkVector(velocity)),
    applyForce: (entity, force) => findBody(entity)?.applyImpulse(checkVector(force), STEP_SECONDS),
    applyImpulse: (entity, impulse) => findBody(entity)?.applyImpulse(checkVector(impulse)),
    applyTorque: (entity, torque) =>
      findBody(entity)?.applyAngularImpulse(checkVector(torque), STEP_SECONDS),
    setGravity: (gravity) => game.world.physics.setGravity(checkVector(gravity)),
    createJoint: (entity, other, jointType) =>
      game.world.physics.joints.createJoint(entity, other, jointType),
    removeJoints: (entity, other) => game.world.physics.joints.removeJoints(entity, other ?? null),
    driveJoints: (entity, speed, force) =>
      game.world.physics.joints.driveJoints(entity, speed, force),
    getVelocity,
    getVelocityX: (entity) => getVelocity(entity).x,
    getVelocityY: (entity) => getVelocity(entity).y,
    getAngularVelocity: (entity) => findBody(entity)?.getAngularVelocity(result) ?? ORIGIN,
    getGravity: () => game.world.physics.gravity,
    isGrounded(entity) {
      const body = findBody(entity);
      return (
        body !== null &&
        game.world.physics.queries.findGround(body, MAX_GROUND_GAP, MIN_GROUND_NORMAL_Y) !== null
      );
    },
    isTouching(entity, tag) {
      findBody(entity)?.reportContacts();
      for (let contact = entity.body?.contacts.first; contact; contact = contact.next)
        if (contact.other.entity.isActive && contact.other.entity.matchesTag(tag)) return true;
      return false;
    },
    raycast(origin, direction, distance) {
      const { physics, scripts } = game.world;
      raycastFilter.source = scripts.currentEntity;
      const hit = physics.queries.cast(origin, direction, distance, 0, raycastFilter);
      lastRaycast.distance = hit?.distance ?? distance;
      copyVector(lastRaycast.normal, hit?.normal ?? ORIGIN);
      addVector(setLength(copyVector(lastRaycast.point, direction), lastRaycast.distance), origin);
      return hit?.body.entity ?? null;
    },
    getRaycastPoint: () => lastRaycast.point,
    getRaycastNormal: () => lastRaycast.normal,
    getRaycastDistance: () => lastRaycast.distance,
  };
}
