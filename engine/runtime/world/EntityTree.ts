import { createQuaternion } from '../../math/quaternion';
import { removeItem, retainItems } from '../arrays';
import { createVector, ONES, setVector } from '../vectorMath';
import type { Entity } from './Entity';
import { REMOVED_INDEX } from './TransformStore';

const position = createVector();
const rotation = createQuaternion();
const scale = createVector();
const parentScale = createVector();

export function isAlive(entity: Entity): boolean {
  return !entity.isDestroyed;
}

function isAttached(entity: Entity): boolean {
  return entity.index !== REMOVED_INDEX;
}

/** Entities without children share one empty array, which must stay empty. */
function getMutableChildren(parent: Entity): Entity[] {
  return parent.children as Entity[];
}

function removeDetachedChildren(parent: Entity): void {
  retainItems(getMutableChildren(parent), isAttached);
}

/** The hierarchy of a world's entities. */
export class EntityTree {
  /** Counts the changes to the tree order other than an addition at its end or a removal. */
  reorderCount = 0;
  private readonly roots = new Set<Entity>();
  private readonly orderedEntities: Entity[] = [];
  /** How many of `orderedEntities` the running `listInOrder` has written. */
  private listedCount = 0;
  private isOrderCurrent = true;
  /** How many of `orderedEntities` have been removed. Dropping them visits all, so it is deferred. */
  private removedCount = 0;
  private readonly parentsOfRemoved = new Set<Entity>();
  private readonly entitiesByName = new Map<string, Entity>();

  /** Adds `entity` after the other children of `parent`. */
  attach(entity: Entity, parent: Entity | null): void {
    entity.parent = parent;
    if (!parent) this.roots.add(entity);
    else if (parent.children.length === 0) parent.children = [entity];
    else getMutableChildren(parent).push(entity);
    entity.world.transforms.parentIndices[entity.index] = parent?.index ?? REMOVED_INDEX;
    if (entity.carriesBody) parent?.markCarriesBody();
    const { orderedEntities } = this;
    if (this.isOrderCurrent && (!parent || orderedEntities.at(-1)?.isWithin(parent)))
      orderedEntities.push(entity);
    else {
      this.isOrderCurrent = false;
      this.reorderCount += 1;
    }
  }

  /** Keeps the entity's world transform. Does nothing if `parent` is within the entity. */
  reparent(entity: Entity, parent: Entity | null): void {
    if (parent === entity.parent || parent?.isDestroyed || parent?.isWithin(entity)) return;
    entity.getPosition(position);
    entity.getWorldQuaternion(rotation);
    entity.getWorldScale(scale);
    const { x, y, z } = parent?.getWorldScale(parentScale) ?? ONES;
    if (entity.parent) removeItem(getMutableChildren(entity.parent), entity);
    else this.roots.delete(entity);
    this.isOrderCurrent = false;
    this.attach(entity, parent);
    entity.setScale(setVector(scale, scale.x / (x || 1), scale.y / (y || 1), scale.z / (z || 1)));
    entity.setWorldQuaternion(rotation);
    entity.teleport(position);
    entity.updateInheritedState();
    entity.world.behaviors.refreshSteadyMotion(entity);
    if (entity.body) entity.world.physics.updateNesting(entity.body);
  }

  /** Drops a destroyed entity from the hierarchy. Call `completeRemovals` once its slot is released. */
  detach(entity: Entity): void {
    if (entity.parent) this.parentsOfRemoved.add(entity.parent);
    else this.roots.delete(entity);
    entity.parent = null;
    this.removedCount += 1;
  }

  completeRemovals(): void {
    if (this.parentsOfRemoved.size > 0) {
      this.parentsOfRemoved.forEach(removeDetachedChildren);
      this.parentsOfRemoved.clear();
    }
    if (this.removedCount > this.orderedEntities.length / 4) this.listInOrder();
  }

  /** Lists each parent before its children. The array is reused. */
  listInOrder(): readonly Entity[] {
    if (!this.isOrderCurrent) {
      // Overwriting the array keeps its storage.
      this.listedCount = 0;
      this.roots.forEach(this.listSubtree, this);
      this.orderedEntities.length = this.listedCount;
    } else if (this.removedCount > 0) retainItems(this.orderedEntities, isAttached);
    this.isOrderCurrent = true;
    this.removedCount = 0;
    return this.orderedEntities;
  }

  findByName(name: string): Entity | null {
    const cachedEntity = this.entitiesByName.get(name);
    if (cachedEntity && isAlive(cachedEntity)) return cachedEntity;
    const entities = this.listInOrder();
    for (let index = 0; index < entities.length; index += 1) {
      if (entities[index].name !== name || !isAlive(entities[index])) continue;
      this.entitiesByName.set(name, entities[index]);
      return entities[index];
    }
    return null;
  }

  private listSubtree(entity: Entity): void {
    this.orderedEntities[this.listedCount++] = entity;
    for (let index = 0; index < entity.children.length; index += 1)
      this.listSubtree(entity.children[index]);
  }
}

/** Passes `name` on to `isMatch`, which then needs no closure. */
export function findDescendant(
  root: Entity,
  isMatch: (entity: Entity, name: string) => boolean,
  name = '',
): Entity | null {
  for (let index = 0; index < root.children.length; index += 1) {
    const child = root.children[index];
    const match = child.isDestroyed
      ? null
      : isMatch(child, name)
        ? child
        : findDescendant(child, isMatch, name);
    if (match) return match;
  }
  return null;
}

/** Sets a prop on the entity and on each descendant that has it, so that a group tints or fades as one. */
export function setSubtreeProp(root: Entity, name: string, value: unknown): void {
  root.setProp(name, value);
  for (let index = 0; index < root.children.length; index += 1)
    setSubtreeProp(root.children[index], name, value);
}

export function hasProp(entity: Entity, name: string): boolean {
  return entity.getProp(name) !== undefined;
}

/** Returns the prop of the entity, or else of the first descendant that has it. */
export function getSubtreeProp(root: Entity, name: string): unknown {
  return root.getProp(name) ?? findDescendant(root, hasProp, name)?.getProp(name);
}
