import type { Entity } from './Entity';

/** Maps the element ids of a scene, or of one prefab's template, to the entities of one copy of it. */
export class ReferenceScope {
  /** Most spawned prefabs have one element, which then needs no map. */
  private firstId: string | null = null;
  private firstEntity: Entity | undefined;
  private otherEntitiesById: Map<string, Entity> | undefined;

  constructor(
    readonly containerId: string,
    private readonly enclosingScope: ReferenceScope | null,
  ) {}

  /** Adds the entity to the nearest scope of the container that holds the record `elementId`. */
  register(containerId: string, elementId: string, entity: Entity): void {
    if (containerId !== this.containerId)
      this.enclosingScope?.register(containerId, elementId, entity);
    else if (this.firstId === null || this.firstId === elementId) {
      this.firstId = elementId;
      this.firstEntity = entity;
    } else (this.otherEntitiesById ??= new Map()).set(elementId, entity);
  }

  /** Returns null if the element does not exist or is destroyed. */
  findEntity(elementId: string | null): Entity | null {
    const entity = this.findRegistered(elementId);
    return entity && !entity.isDestroyed ? entity : null;
  }

  /** Also returns a destroyed entity. */
  findRegistered(elementId: string | null): Entity | undefined {
    if (elementId === null) return undefined;
    if (elementId === this.firstId) return this.firstEntity;
    return this.otherEntitiesById?.get(elementId) ?? this.enclosingScope?.findRegistered(elementId);
  }
}
