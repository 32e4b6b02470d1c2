import type { ElementRecord } from '../../project/records/element';
import { ParticleEmitter } from '../particles/ParticleEmitter';
import { Variable } from '../Variable';
import { Entity } from './Entity';
import { ReferenceScope } from './ReferenceScope';
import type { World } from './World';

/**
 * Turns the records of a scene or prefab into entities, in two phases: `addSubtree` builds the
 * hierarchy, and `complete` adds what refers to other entities or depends on their placement.
 */
export class Instantiation {
  /** Each entity, with its record and the template elements that the record is an instance of. */
  private readonly additions: { entity: Entity; sources: readonly ElementRecord[] }[] = [];
  private readonly scopes: ReferenceScope[];

  constructor(
    private readonly world: World,
    private readonly rootScope: ReferenceScope,
  ) {
    this.scopes = [rootScope];
  }

  addSubtree(
    record: ElementRecord,
    parent: Entity | null,
    enclosingScope = this.rootScope,
  ): Entity {
    const { world } = this;
    const { project } = world.game;
    const { sources, variableRecords } = world.instantiationCache.getSources(record);
    let scope = enclosingScope;
    for (const { prefabId } of sources) {
      if (prefabId === null) continue;
      scope = new ReferenceScope(prefabId, scope);
      this.scopes.push(scope);
    }
    const entity = new Entity(world, record, scope);
    for (const { containerId, id } of sources) scope.register(containerId, id, entity);
    if (variableRecords.length > 0)
      entity.variables = variableRecords.map((variable) => new Variable(variable));
    if (record.kind === 'particles')
      entity.emitter = new ParticleEmitter(world.dimension, world.game.effectRandom.getFraction);
    world.addEntity(entity, parent);
    this.additions.push({ entity, sources });
    for (const childId of project.listChildIds(record.id))
      this.addSubtree(project.getRecord('element', childId), entity, scope);
    return entity;
  }

  complete(): void {
    const { world } = this;
    for (const { entity, sources } of this.additions) {
      world.behaviors.attachBehaviors(entity);
      world.physics.attachBody(entity, world.scripts.mayObserveContacts(sources));
      if (entity.record.animation) world.animations.playInitialClip(entity);
    }
    for (const scope of this.scopes) {
      for (const { aId, bId, type, params } of world.instantiationCache.listJoints(
        scope.containerId,
      )) {
        const [first, second] = [scope.findEntity(aId), scope.findEntity(bId)];
        if (first && second) world.physics.joints.createJoint(first, second, type, params);
      }
    }
    for (const { entity, sources } of this.additions) world.scripts.attachScripts(entity, sources);
  }
}
