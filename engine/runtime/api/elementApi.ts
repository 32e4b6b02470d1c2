import type { Behavior } from '../../behaviors/Behavior';
import type { elementFunctions } from '../../catalog/gameplay/elementFunctions';
import { EMPTY_TILE } from '../../project/tileChunks';
import type { Game } from '../Game';
import { getLowerCase } from '../memoize';
import type { Entity } from '../world/Entity';
import { findDescendant } from '../world/EntityTree';
import { checkNumber, checkVector } from './argumentChecks';
import type { GroupImplementation } from './implementationTypes';
import { behaviorParameters } from './propertyAccess';
import { getTileAt, setTileAt } from './tileAccess';

function hasName(entity: Entity, name: string): boolean {
  return entity.name === name;
}

/** Code may write the key in its own casing, as in `PlatformerController`. */
function findBehavior(
  { behaviors, name, world }: Entity,
  behaviorKey: string,
): Behavior | undefined {
  for (let index = 0; index < behaviors.length; index += 1) {
    const behavior = behaviors[index];
    if (getLowerCase(behavior.declaration.key) === getLowerCase(behaviorKey)) return behavior;
  }
  world.game.log.warn('runtime.behaviorMissing', { name: behaviorKey, element: name });
  return undefined;
}

export function createElementApi(game: Game): GroupImplementation<typeof elementFunctions> {
  return {
    spawn: (prefab, position) => game.world.spawnPrefab(prefab, checkVector(position)),
    destroy: (entity) => game.world.destroyEntity(entity),
    setEnabled: (entity, isEnabled) => entity.setEnabled(isEnabled),
    setParent: (entity, parent) => game.world.tree.reparent(entity, parent ?? null),
    addTag: (entity, tag) => game.world.tags.setTag(entity, tag, true),
    removeTag: (entity, tag) => game.world.tags.setTag(entity, tag, false),
    setTile(entity, position, tile) {
      if (!entity.is('tilemap')) return;
      setTileAt(entity, checkVector(position), Math.max(EMPTY_TILE, Math.round(checkNumber(tile))));
    },
    getTile: (entity, position) =>
      entity.is('tilemap') ? getTileAt(entity, checkVector(position)) : EMPTY_TILE,
    exists: (entity) => entity?.isDestroyed === false,
    isEnabled: (entity) => entity.isActive,
    hasTag: (entity, tag) => entity.tags.includes(tag),
    getName: (entity) => entity.name,
    getParent: (entity) => entity.parent,
    findChild: (entity, name) => findDescendant(entity, hasName, name),
    findByName: (name) => game.world.tree.findByName(name),
    findByTag: (tag) => game.world.tags.findFirst(tag),
    listByTag: (tag) => game.world.tags.listActive(tag),
    countByTag: (tag) => game.world.tags.countActive(tag),
    findNearest: (entity, tag) => game.world.tags.findNearest(entity, tag),
    setBehaviorEnabled(entity, behaviorKey, isEnabled) {
      const behavior = findBehavior(entity, behaviorKey);
      if (behavior) game.world.behaviors.setEnabled(behavior, isEnabled);
    },
    isBehaviorEnabled: (entity, behaviorKey) =>
      findBehavior(entity, behaviorKey)?.isEnabled ?? false,
    setBehaviorParameter(entity, behaviorKey, path, value) {
      const behavior = findBehavior(entity, behaviorKey);
      if (behavior) behaviorParameters.setValue(behavior, path, value);
    },
    getBehaviorParameter(entity, behaviorKey, path) {
      const behavior = findBehavior(entity, behaviorKey);
      return behavior ? behaviorParameters.getValue(behavior, path) : 0;
    },
  };
}
