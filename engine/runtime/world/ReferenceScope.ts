import type { Entity } from './Entity';

/** Maps the element ids of a scene, or of one prefab's template, to the entities of one copy of it. */
export class ReferenceScope {
  private readonly entitiesById = new Map<string, Entity>();

  constructor(
    readonly containerId: string,
    private readonly enclosingScope: ReferenceScope | null,
  ) {}

  /** Adds the entity to the nearest scope of the container that holds the record `elementId`. */
  register(containerId: string, elementId: string, entity: Entity): void {
    if (containerId === this.containerId) this.entitiesById.set(elementId, entity);
    else this.enclosingScope?.register(containerId, elementId, entity);
  }

  /** Returns null if the element does not exist or is destroyed. */
  findEntity(elementId: string | null): Entity | null {
    const entity = this.findRegistered(elementId);
    return entity && !entity.isDestroyed ? entity : null;
  }

  /** Also returns a destroyed entity. */
  findRegistered(elementId: string | null): Entity | undefined {
    if (elementId === null) return undefined;
    return this.entitiesById.get(elementId) ?? this.enclosingScope?.findRegistered(elementId);
  }
}
