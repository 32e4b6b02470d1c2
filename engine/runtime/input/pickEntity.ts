import type { Behavior } from '../../behaviors/Behavior';
import type { Subscription } from '../scripts/Subscription';
import type { Vector3 } from '../../project/primitives';
import { addVector, AXES, copyVector, createVector, subtractVector } from '../vectorMath';
import type { Entity } from '../world/Entity';
import type { World } from '../world/World';

const POINTER_EVENTS = new Set(['tap', 'press', 'release', 'drag']);

function isPointerSubscription({ handler }: Subscription): boolean {
  return POINTER_EVENTS.has(handler.eventKey);
}

function acceptsPointers(behavior: Behavior): boolean {
  return behavior.isEnabled && behavior.acceptsPointers();
}

function isListening({ subscriptions, behaviors }: Entity): boolean {
  return subscriptions.some(isPointerSubscription) || behaviors.some(acceptsPointers);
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

/** Returns the distance along the ray to the entity's bounds, or Infinity. It is 0 for every hit in 2D. */
function intersectBounds(entity: Entity, origin: Vector3, direction: Vector3): number {
  const localOrigin = entity.convertPointToLocal(copyVector(createVector(), origin));
  const localDirection = subtractVector(
    entity.convertPointToLocal(addVector(copyVector(createVector(), origin), direction)),
    localOrigin,
  );
  const { min, max } = entity.getBounds();
  let entryDistance = 0;
  let exitDistance = Infinity;
  for (const axis of AXES) {
    if (axis === 'z' && entity.world.dimension === '2d') break;
    const minDistance = (min[axis] - localOrigin[axis]) / localDirection[axis];
    const maxDistance = (max[axis] - localOrigin[axis]) / localDirection[axis];
    entryDistance = Math.max(entryDistance, Math.min(minDistance, maxDistance));
    exitDistance = Math.min(exitDistance, Math.max(minDistance, maxDistance));
  }
  return entryDistance <= exitDistance ? entryDistance : Infinity;
}

/**
 * Returns the frontmost entity under a screen point that listens to pointers. A press on a child
 * reaches its nearest listening ancestor, and entities that do not listen block nothing.
 */
export function pickEntity(world: World, screenX: number, screenY: number): Entity | null {
  const origin = createVector();
  const direction = createVector();
  world.camera.view.getRay(screenX, screenY, origin, direction);
  let best: { entity: Entity; distance: number } | null = null;
  for (const entity of world.listInTreeOrder()) {
    if (!entity.isShown || !hasSurface(entity) || !findListener(entity)) continue;
    const distance = intersectBounds(entity, origin, direction);
    if (distance === Infinity) continue;
    const order = best
      ? best.distance - distance ||
        entity.layer - best.entity.layer ||
        entity.sortKey - best.entity.sortKey
      : 0;
    if (order >= 0) best = { entity, distance };
  }
  return findListener(best?.entity ?? null);
}
