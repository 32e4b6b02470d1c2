import type { LinkedNode } from '../LinkedSet';
import { LinkedSet } from '../LinkedSet';
import { createVector, getDistance } from '../vectorMath';
import type { Entity } from './Entity';

const origin = createVector();
const position = createVector();

/** Finds entities by tag. Disabled and destroyed entities are never found. */
export class TagIndex {
  private readonly entitiesByTag = new Map<string, LinkedSet<Entity>>();

  addEntity(entity: Entity): void {
    for (let index = 0; index < entity.tags.length; index += 1) {
      const tag = entity.tags[index];
      if (!this.entitiesByTag.has(tag)) this.entitiesByTag.set(tag, new LinkedSet());
      this.entitiesByTag.get(tag)!.add(entity);
    }
  }

  removeEntity(entity: Entity): void {
    for (let index = 0; index < entity.tags.length; index += 1)
      this.entitiesByTag.get(entity.tags[index])?.delete(entity);
  }

  setTag(entity: Entity, tag: string, isTagged: boolean): void {
    if (entity.matchesTag(tag) === isTagged) return;
    this.removeEntity(entity);
    entity.tags = isTagged
      ? [...entity.tags, tag]
      : entity.tags.filter((otherTag) => otherTag !== tag);
    this.addEntity(entity);
  }

  /** Returns the head of the list of tagged entities, which includes disabled ones. */
  getFirstNode(tag: string): LinkedNode<Entity> | null {
    return this.entitiesByTag.get(tag)?.first ?? null;
  }

  findFirst(tag: string): Entity | null {
    for (let node = this.getFirstNode(tag); node; node = node.next)
      if (node.item.isActive) return node.item;
    return null;
  }

  listActive(tag: string): Entity[] {
    const entities: Entity[] = [];
    for (let node = this.getFirstNode(tag); node; node = node.next)
      if (node.item.isActive) entities.push(node.item);
    return entities;
  }

  countActive(tag: string): number {
    let count = 0;
    for (let node = this.getFirstNode(tag); node; node = node.next)
      if (node.item.isActive) count += 1;
    return count;
  }

  /** Never returns `source` itself. */
  findNearest(source: Entity, tag: string, maxDistance = Infinity): Entity | null {
    source.getPosition(origin);
    let nearest: Entity | null = null;
    let nearestDistance = maxDistance;
    for (let node = this.getFirstNode(tag); node; node = node.next) {
      const entity = node.item;
      if (entity === source || !entity.isActive) continue;
      const distance = getDistance(origin, entity.getPosition(position));
      if (distance > nearestDistance) continue;
      nearest = entity;
      nearestDistance = distance;
    }
    return nearest;
  }
}
