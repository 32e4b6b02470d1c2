import type { Vector3 } from '../../project/primitives';
import type { PhysicsBody } from '../../project/records/element';
import type { Body } from '../../runtime/physics/Body';
import {
  copyVector,
  createVector,
  getHeading,
  getLength,
  ORIGIN,
  projectOnPlane,
  setLength,
  subtractVector,
} from '../../runtime/vectorMath';
import type { Entity } from '../../runtime/world/Entity';
import { faceSide, getExtent, turnToHeading } from '../../runtime/world/orientation';

const velocity = createVector();
const currentVelocity = createVector();
const position = createVector();
const extent = createVector();

/** Degrees a second at which a moving character turns to face its way. */
const FACING_TURN_SPEED = 720;

export const WALKING_BODY = {
  type: 'dynamic',
  shape: 'capsule',
  friction: 0,
  locksRotation: true,
} as const;
/** A body that only detects touches. */
export const TRIGGER_BODY = { type: 'kinematic', sensor: true } as const;

/** Rounds a box and removes its friction, so that it slides along walls and over the seams between tiles. */
export function prepareWalkingBody({ body }: Entity, changes: Partial<PhysicsBody> = {}): void {
  body?.updateSettings({
    ...WALKING_BODY,
    shape: body.settings.shape === 'circle' ? 'circle' : 'capsule',
    sensor: false,
    restitution: 0,
    ...changes,
  });
}

/** For a behavior that sets the position itself, which gravity must not fight. */
export function makeKinematic({ body }: Entity): void {
  if (body?.isDynamic()) body.updateSettings({ type: 'kinematic' });
}

/** Removes the components that a walker cannot steer: the height in 3D, and in 2D if gravity pulls on it. */
export function projectOnWalkable(entity: Entity, target: Vector3): Vector3 {
  if (entity.body?.hasGravity()) target.y = 0;
  return projectOnPlane(target, entity.world.dimension);
}

/** Moves at `speed` along `direction` for one step: by velocity if the body is dynamic, so that walls stop it. */
export function walk(
  entity: Entity,
  direction: Vector3,
  speed: number,
  deltaSeconds: number,
): void {
  const { body } = entity;
  setLength(projectOnWalkable(entity, copyVector(velocity, direction)), speed);
  if (!body?.isDynamic()) {
    if (speed > 0) entity.translate(velocity, deltaSeconds);
    return;
  }
  if (body.hasGravity()) velocity.y = body.getVelocity(currentVelocity).y;
  body.setVelocity(velocity);
}

export function stopWalking(entity: Entity): void {
  walk(entity, ORIGIN, 0, 0);
}

/** Walks towards `goal` without passing it, and returns whether it is within `stopDistance`. */
export function walkTowards(
  entity: Entity,
  goal: Vector3,
  speed: number,
  stopDistance: number,
  deltaSeconds: number,
): boolean {
  const offset = projectOnWalkable(
    entity,
    subtractVector(copyVector(extent, goal), entity.getPosition(position)),
  );
  const remainingDistance = Math.max(0, getLength(offset) - stopDistance);
  const hasArrived = remainingDistance < 1e-3;
  walk(
    entity,
    offset,
    hasArrived ? 0 : Math.min(speed, remainingDistance / deltaSeconds),
    deltaSeconds,
  );
  return hasArrived;
}

/** Turns towards a direction of movement. A 2D character under gravity mirrors instead. */
export function faceMovement(
  entity: Entity,
  direction: Vector3,
  deltaSeconds: number,
  turnSpeed = FACING_TURN_SPEED,
): void {
  const { dimension } = entity.world;
  if (getLength(projectOnPlane(copyVector(velocity, direction), dimension)) < 1e-3) return;
  if (dimension === '2d' && entity.body?.hasGravity()) faceSide(entity, direction.x);
  else turnToHeading(entity, getHeading(dimension, direction), turnSpeed * deltaSeconds);
}

/** Returns the radius of the largest sphere around the entity's origin that its bounds hold. */
export function getInnerRadius(entity: Entity): number {
  const { x, y, z } = getExtent(entity, extent);
  return Math.min(x, y, z || Infinity);
}

/** Whether `point` is within the entity's bounds, as seen in the movement plane. */
export function containsPoint(entity: Entity, point: Vector3): boolean {
  const { min, max } = entity.getBounds();
  const { x, y, z } = entity.convertPointToLocal(copyVector(position, point));
  return (
    x >= min.x &&
    x <= max.x &&
    (entity.world.dimension === '2d' ? y >= min.y && y <= max.y : z >= min.z && z <= max.z)
  );
}

export function findTaggedAt(source: Entity, tag: string, point: Vector3): Entity | null {
  for (let node = source.world.tags.getFirstNode(tag); node; node = node.next) {
    const entity = node.item;
    if (
      entity !== source &&
      entity.isActive &&
      entity.kind !== 'tilemap' &&
      containsPoint(entity, point)
    )
      return entity;
  }
  return null;
}

/** A wall or floor, as opposed to a character, a crate, a sensor or a one-way platform. */
export function isFixedSolid(body: Body): boolean {
  return !body.settings.sensor && !body.isDynamic() && !body.definition.isOneWay;
}
