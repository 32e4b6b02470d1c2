import type { Vector3 } from '../../project/primitives';
import { addVector, copyVector, createVector, setVector, subtractVector } from '../vectorMath';
import type { Entity } from '../world/Entity';
import type { World } from '../world/World';

const POINTER_EVENTS = new Set(['tap', 'press', 'release', 'drag']);

const origin = createVector();
const direction = createVector();
const localOrigin = createVector();
const localDirection = createVector();
/** The distances along the ray at which it crosses the planes of the bounds' `min` and `max`. */
const minDistances = createVector();
const maxDistances = createVector();

function isListening({ firstSubscription, behaviors }: Entity): boolean {
  for (let subscription = firstSubscription; subscription; subscription = subscription.next)
    if (POINTER_EVENTS.has(subscription.handler.eventKey)) return true;
  for (let index = 0; index < behaviors.length; index += 1)
    if (behaviors[index].isEnabled && behaviors[index].acceptsPointers()) return true;
  return false;
}

function findListener(entity: Entity | null): Entity | null {
  return !entity || isListening(entity) ? entity : findListener(entity.parent);
}

/** An element that draws nothing is touchable only while it has no children to be touched through. */
function hasSurface({ kind, children }: Entity): boolean {
  return (
    kind === 'sprite' ||
    kind === 'mesh' ||
    kind === 'tilemap' ||
    (kind === 'empty' && children.length === 0)
  );
}

function getPlaneDistances({ x, y, z }: Vector3, result: Vector3): Vector3 {
  return setVector(
    result,
    (x - localOrigin.x) / localDirection.x,
    (y - localOrigin.y) / localDirection.y,
    (z - localOrigin.z) / localDirection.z,
  );
}

/** Returns the distance along the ray to the entity's bounds, or Infinity. It is 0 for every hit in 2D. */
function intersectBounds(entity: Entity): number {
  entity.convertPointToLocal(copyVector(localOrigin, origin));
  entity.convertPointToLocal(addVector(copyVector(localDirection, origin), direction));
  subtractVector(localDirection, localOrigin);
  const { min, max } = entity.getBounds();
  const first = getPlaneDistances(min, minDistances);
  const second = getPlaneDistances(max, maxDistances);
  if (entity.world.dimension === '2d') {
    first.z = -Infinity;
    second.z = Infinity;
  }
  const entryDistance = Math.max(
    0,
    Math.min(first.x, second.x),
    Math.min(first.y, second.y),
    Math.min(first.z, second.z),
  );
  const exitDistance = Math.min(
    Math.max(first.x, second.x),
    Math.max(first.y, second.y),
    Math.max(first.z, second.z),
  );
  return entryDistance <= exitDistance ? entryDistance : Infinity;
}

/**
 * Returns the frontmost entity under a screen point that listens to pointers. A press on a child
 * reaches its nearest listening ancestor, and entities that do not listen block nothing.
 */
export function pickEntity(world: World, screenX: number, screenY: number): Entity | null {
  world.camera.view.getRay(screenX, screenY, origin, direction);
  const entities = world.listInTreeOrder();
  let frontmost: Entity | null = null;
  let frontmostDistance = Infinity;
  for (let index = 0; index < entities.length; index += 1) {
    const entity = entities[index];
    if (!entity.isShown || !hasSurface(entity) || !findListener(entity)) continue;
    const distance = intersectBounds(entity);
    if (distance === Infinity) continue;
    const order: number = frontmost
      ? frontmostDistance - distance ||
        entity.layer - frontmost.layer ||
        entity.sortKey - frontmost.sortKey
      : 0;
    if (order < 0) continue;
    frontmost = entity;
    frontmostDistance = distance;
  }
  return findListener(frontmost);
}
