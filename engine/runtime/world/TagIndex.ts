import { createVector, getDistance } from '../vectorMath';
import type { Entity } from './Entity';

const NO_ENTITIES: ReadonlySet<Entity> = new Set();
const origin = createVector();
const position = createVector();

/** Finds entities by tag. Disabled and destroyed entities are never found. */
export class TagIndex {
  private readonly entitiesByTag = new Map<string, Set<Entity>>();

  addEntity(entity: Entity): void {
    for (let index = 0; index < entity.tags.length; index += 1) {
      const tag = entity.tags[index];
      this.entitiesByTag.set(tag, (this.entitiesByTag.get(tag) ?? new Set<Entity>()).add(entity));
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

  /** Includes disabled entities. */
  getTagged(tag: string): ReadonlySet<Entity> {
    return this.entitiesByTag.get(tag) ?? NO_ENTITIES;
  }

  findFirst(tag: string): Entity | null {
    for (const entity of this.getTagged(tag)) if (entity.isActive) return entity;
    return null;
  }

  listActive(tag: string): Entity[] {
    return [...this.getTagged(tag)].filter(({ isActive }) => isActive);
  }

  countActive(tag: string): number {
    let count = 0;
    for (const entity of this.getTagged(tag)) if (entity.isActive) count += 1;
    return count;
  }

  /** Never returns `source` itself. */
  findNearest(source: Entity, tag: string, maxDistance = Infinity): Entity | null {
    source.getPosition(origin);
    let nearest: Entity | null = null;
    let nearestDistance = maxDistance;
    for (const entity of this.getTagged(tag)) {
      if (entity === source || !entity.isActive) continue;
      const distance = getDistance(origin, entity.getPosition(position));
      if (distance > nearestDistance) continue;
      nearest = entity;
      nearestDistance = distance;
    }
    return nearest;
  }
}
