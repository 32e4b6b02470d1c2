import type { Vector3 } from '../../project/primitives';
import type { ElementRecord } from '../../project/records/element';
import type { VariableRecord } from '../../project/records/variable';
import { ParticleEmitter } from '../particles/ParticleEmitter';
import { ReusableList } from '../ReusableList';
import { Variable } from '../Variable';
import { Entity } from './Entity';
import type { ElementPlan } from './InstantiationCache';
import { createElementPlan, InstantiationCache, listChildPlans } from './InstantiationCache';
import { ReferenceScope } from './ReferenceScope';
import type { World } from './World';

function createVariable(record: VariableRecord): Variable {
  return new Variable(record);
}

/**
 * Turns the records of a scene or prefab into entities, in two phases: `addSubtree` builds the
 * hierarchy, and `complete` adds what refers to other entities or depends on their placement.
 */
export class Instantiator {
  private readonly cache: InstantiationCache;
  /** What awaits `complete`. These are stacks, because a script's constructor can spawn. */
  private readonly entities = new ReusableList<Entity>();
  private readonly scopes = new ReusableList<ReferenceScope>();

  constructor(private readonly world: World) {
    this.cache = new InstantiationCache(world.game);
  }

  instantiateScene(): void {
    const { game, scene, scope } = this.world;
    this.scopes.push(scope);
    for (const plan of listChildPlans(game, scene.id)) this.addSubtree(plan, null, scope);
    this.complete(0, 0);
  }

  instantiatePrefab(prefabId: string, position: Vector3): Entity {
    return this.instantiateRoot(this.cache.getPrefabPlan(prefabId), prefabId, null, position);
  }

  /** `record` is in no scene or prefab. */
  instantiateElement(record: ElementRecord, parent: Entity | null): Entity {
    return this.instantiateRoot(createElementPlan(this.world.game, record), '', parent, null);
  }

  private instantiateRoot(
    plan: ElementPlan,
    containerId: string,
    parent: Entity | null,
    position: Vector3 | null,
  ): Entity {
    const entityStart = this.entities.length;
    const scopeStart = this.scopes.length;
    const root = this.addSubtree(plan, parent, this.addScope(containerId, this.world.scope));
    if (position) root.teleport(position);
    this.complete(entityStart, scopeStart);
    return root;
  }

  private addScope(containerId: string, enclosingScope: ReferenceScope): ReferenceScope {
    const scope = new ReferenceScope(containerId, enclosingScope);
    this.scopes.push(scope);
    return scope;
  }

  private addSubtree(
    plan: ElementPlan,
    parent: Entity | null,
    enclosingScope: ReferenceScope,
  ): Entity {
    const { world } = this;
    const { sources, variableRecords, children } = plan;
    let scope = enclosingScope;
    for (let index = 0; index < sources.length; index += 1) {
      const { prefabId } = sources[index];
      if (prefabId !== null) scope = this.addScope(prefabId, scope);
    }
    const entity = new Entity(world, plan, scope);
    for (let index = 0; index < sources.length; index += 1)
      scope.register(sources[index].containerId, sources[index].id, entity);
    if (variableRecords.length > 0) entity.variables = variableRecords.map(createVariable);
    if (entity.kind === 'particles')
      entity.emitter = new ParticleEmitter(world.dimension, world.game.effectRandom.getFraction);
    world.addEntity(entity, parent);
    this.entities.push(entity);
    for (let index = 0; index < children.length; index += 1)
      this.addSubtree(children[index], entity, scope);
    return entity;
  }

  /** Completes the entities from `entityStart` on, and the joints of the scopes from `scopeStart` on. */
  private complete(entityStart: number, scopeStart: number): void {
    const { world, entities, scopes } = this;
    // A spawn that failed halfway may have left more on the stacks.
    const entityEnd = entities.length;
    const scopeEnd = scopes.length;
    for (let index = entityStart; index < entityEnd; index += 1) {
      const entity = entities.get(index);
      world.behaviors.attachBehaviors(entity);
      world.physics.attachBody(entity, world.scripts.mayObserveContacts(entity));
      if (entity.record.animation) world.animations.playInitialClip(entity);
    }
    for (let index = scopeStart; index < scopeEnd; index += 1) this.createJoints(scopes.get(index));
    for (let index = entityStart; index < entityEnd; index += 1)
      world.scripts.attachScripts(entities.get(index));
    entities.truncate(entityStart);
    scopes.truncate(scopeStart);
  }

  private createJoints(scope: ReferenceScope): void {
    const joints = this.cache.listJoints(scope.containerId);
    for (let index = 0; index < joints.length; index += 1) {
      const { aId, bId, type, params } = joints[index];
      const first = scope.findEntity(aId);
      const second = scope.findEntity(bId);
      if (first && second) this.world.physics.joints.createJoint(first, second, type, params);
    }
  }
}
