import type { Behavior } from '../../behaviors/Behavior';
import type { elementFunctions } from '../../catalog/gameplay/elementFunctions';
import type { Vector3 } from '../../project/primitives';
import { EMPTY_TILE, getTile, setTiles } from '../../project/tileChunks';
import type { Game } from '../Game';
import type { Entity, EntityOfKind } from '../world/Entity';
import { findDescendant } from '../world/EntityTree';
import { checkNumber, checkVector } from './argumentChecks';
import type { GroupImplementation } from './implementationTypes';
import { behaviorParameters } from './propertyAccess';

function getCell(
  tilemap: EntityOfKind<'tilemap'>,
  position: Vector3,
): { column: number; row: number } {
  const { x, y } = tilemap.convertPointToLocal({ ...checkVector(position) });
  return {
    column: Math.floor(x / tilemap.props.cellSize.x),
    row: Math.floor(y / tilemap.props.cellSize.y),
  };
}

/** Code may write the key in its own casing, as in `PlatformerController`. */
function findBehavior(
  { behaviors, name, world }: Entity,
  behaviorKey: string,
): Behavior | undefined {
  const behavior = behaviors.find(
    ({ declaration }) => declaration.key.toLowerCase() === behaviorKey.toLowerCase(),
  );
  if (!behavior)
    world.game.log.warn('runtime.behaviorMissing', { name: behaviorKey, element: name });
  return behavior;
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
      entity.setProp(
        'chunks',
        setTiles(entity.props.chunks, [
          {
            ...getCell(entity, position),
            tile: Math.max(EMPTY_TILE, Math.round(checkNumber(tile))),
          },
        ]),
      );
    },
    getTile(entity, position) {
      if (!entity.is('tilemap')) return EMPTY_TILE;
      const { column, row } = getCell(entity, position);
      return getTile(entity.props.chunks, column, row);
    },
    exists: (entity) => entity?.isDestroyed === false,
    isEnabled: (entity) => entity.isActive,
    hasTag: (entity, tag) => entity.tags.includes(tag),
    getName: (entity) => entity.name,
    getParent: (entity) => entity.parent,
    findChild: (entity, name) => findDescendant(entity, (child) => child.name === name),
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
