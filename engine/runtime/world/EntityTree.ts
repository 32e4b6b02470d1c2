import { createQuaternion } from '../../math/quaternion';
import { removeItem, retainItems } from '../arrays';
import { createVector, setVector } from '../vectorMath';
import type { Entity } from './Entity';
import { REMOVED_INDEX } from './TransformStore';

function isAlive(entity: Entity): boolean {
  return !entity.isDestroyed;
}

/** The hierarchy of a world's entities. */
export class EntityTree {
  private readonly roots = new Set<Entity>();
  private readonly orderedEntities: Entity[] = [];
  private isOrderCurrent = true;
  private readonly entitiesByName = new Map<string, Entity>();

  /** Adds `entity` after the other children of `parent`. */
  attach(entity: Entity, parent: Entity | null): void {
    entity.parent = parent;
    if (parent) parent.children.push(entity);
    else this.roots.add(entity);
    entity.world.transforms.parentIndices[entity.index] = parent?.index ?? REMOVED_INDEX;
    if (entity.carriesBody) parent?.markCarriesBody();
    if (this.isOrderCurrent && !parent && entity.children.length === 0)
      this.orderedEntities.push(entity);
    else this.isOrderCurrent = false;
  }

  /** Keeps the entity's world transform. Does nothing if `parent` is within the entity. */
  reparent(entity: Entity, parent: Entity | null): void {
    if (parent === entity.parent || parent?.isDestroyed || parent?.isWithin(entity)) return;
    const position = entity.getPosition(createVector());
    const rotation = entity.getWorldQuaternion(createQuaternion());
    const scale = entity.getWorldScale(createVector());
    const { x, y, z } = parent?.getWorldScale(createVector()) ?? createVector(1, 1, 1);
    if (entity.parent) removeItem(entity.parent.children, entity);
    else this.roots.delete(entity);
    this.isOrderCurrent = false;
    this.attach(entity, parent);
    entity.setScale(setVector(scale, scale.x / (x || 1), scale.y / (y || 1), scale.z / (z || 1)));
    entity.setWorldQuaternion(rotation);
    entity.teleport(position);
    entity.updateInheritedState();
    entity.world.behaviors.refreshSteadyMotion(entity);
    if (entity.body) entity.world.physics.updateNesting(entity.body);
    entity.world.listener?.onOrderChange(entity);
  }

  /** Drops `destroyedEntities` from the hierarchy. */
  detachDestroyed(destroyedEntities: readonly Entity[]): void {
    const parents = new Set<Entity>();
    for (const entity of destroyedEntities) {
      if (entity.parent) parents.add(entity.parent);
      else this.roots.delete(entity);
    }
    for (const { children } of parents) retainItems(children, isAlive);
    retainItems(this.orderedEntities, isAlive);
  }

  /** Lists each parent before its children. The array is reused. */
  listInOrder(): readonly Entity[] {
    if (!this.isOrderCurrent) {
      this.orderedEntities.length = 0;
      this.appendSubtrees(this.roots);
      this.isOrderCurrent = true;
    }
    return this.orderedEntities;
  }

  findByName(name: string): Entity | null {
    const cachedEntity = this.entitiesByName.get(name);
    if (cachedEntity && isAlive(cachedEntity)) return cachedEntity;
    const entity = this.listInOrder().find(
      (candidate) => candidate.name === name && isAlive(candidate),
    );
    if (entity) this.entitiesByName.set(name, entity);
    return entity ?? null;
  }

  private appendSubtrees(entities: Iterable<Entity>): void {
    for (const entity of entities) {
      this.orderedEntities.push(entity);
      this.appendSubtrees(entity.children);
    }
  }
}

export function findDescendant(root: Entity, isMatch: (entity: Entity) => boolean): Entity | null {
  for (const child of root.children) {
    const match = child.isDestroyed
      ? null
      : isMatch(child)
        ? child
        : findDescendant(child, isMatch);
    if (match) return match;
  }
  return null;
}

/** Sets a prop on the entity and on each descendant that has it, so that a group tints or fades as one. */
export function setSubtreeProp(root: Entity, name: string, value: unknown): void {
  root.setProp(name, value);
  for (const child of root.children) setSubtreeProp(child, name, value);
}

/** Returns the prop of the entity, or else of the first descendant that has it. */
export function getSubtreeProp(root: Entity, name: string): unknown {
  return (
    root.getProp(name) ??
    findDescendant(root, (entity) => entity.getProp(name) !== undefined)?.getProp(name)
  );
}
