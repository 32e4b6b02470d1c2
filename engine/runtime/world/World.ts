import type { ElementKind, ElementProps } from '../../catalog/elements/elementKinds';
import { createIdentityMatrix } from '../../math/matrix4';
import type { Dimension, Vector3 } from '../../project/primitives';
import type { ElementRecord } from '../../project/records/element';
import { getDefaultContent } from '../../project/records/element';
import type { ElementOverrides } from '../../project/records/elementOverrides';
import { applyOverrides } from '../../project/records/elementOverrides';
import type { SceneRecord } from '../../project/records/scene';
import { AnimationSystem } from '../animation/AnimationSystem';
import { TweenSystem } from '../animation/TweenSystem';
import { retainItems } from '../arrays';
import type { Game } from '../Game';
import { MAX_BODY_COUNT, MAX_ENTITY_COUNT, STEP_SECONDS } from '../limits';
import { PhysicsSystem } from '../physics/PhysicsSystem';
import { ReusableList } from '../ReusableList';
import { EventDispatcher } from '../scripts/EventDispatcher';
import { ScriptSystem } from '../scripts/ScriptSystem';
import { TimerSystem } from '../scripts/TimerSystem';
import { BehaviorSystem } from './BehaviorSystem';
import type { Entity, EntityOfKind } from './Entity';
import { EntityTree, isAlive } from './EntityTree';
import { GameCamera } from './GameCamera';
import { Instantiator } from './Instantiator';
import { ReferenceScope } from './ReferenceScope';
import { TagIndex } from './TagIndex';
import { REMOVED_INDEX, TransformStore } from './TransformStore';
import { VariableResolver } from './VariableResolver';

/** Tells a renderer what changed, as it happens. Transforms are not reported. */
export interface WorldListener {
  onAdd(entity: Entity): void;
  onRemove(entity: Entity): void;
  /** A prop, `isShown` or `repeat` changed. */
  onAppearanceChange(entity: Entity): void;
  /** The layer or `sortKey` changed. `EntityTree.reorderCount` tells of a new parent. */
  onOrderChange?(entity: Entity): void;
}

const emitterMatrix = createIdentityMatrix();

/** One run of one scene. */
export class World {
  listener: WorldListener | null = null;
  /** Game time since the scene started. */
  elapsedSeconds = 0;
  /** By `Entity.index`. */
  readonly entities: (Entity | undefined)[] = [undefined];
  /** The interface widgets, in order of creation. */
  readonly widgets: EntityOfKind<'ui'>[] = [];
  readonly dimension: Dimension;
  readonly scope: ReferenceScope;
  readonly transforms: TransformStore;
  readonly tree = new EntityTree();
  readonly tags = new TagIndex();
  readonly variables: VariableResolver;
  readonly physics: PhysicsSystem;
  readonly camera: GameCamera;
  readonly scripts: ScriptSystem;
  readonly events = new EventDispatcher(this);
  readonly behaviors = new BehaviorSystem();
  readonly animations = new AnimationSystem();
  readonly tweens = new TweenSystem();
  readonly timers = new TimerSystem(this);

  private readonly instantiator: Instantiator;
  private entityCount = 0;
  private readonly emitters = new ReusableList<EntityOfKind<'particles'>>();
  private readonly unstartedEntities = new ReusableList<Entity>();
  private readonly destroyedEntities = new ReusableList<Entity>();

  constructor(
    readonly game: Game,
    readonly scene: SceneRecord,
  ) {
    this.dimension = game.settings.dimension;
    this.scope = new ReferenceScope(scene.id, null);
    this.instantiator = new Instantiator(this);
    this.transforms = new TransformStore(this.dimension);
    this.variables = new VariableResolver(this);
    this.physics = new PhysicsSystem(this);
    this.camera = new GameCamera(this);
    this.scripts = new ScriptSystem(this);
  }

  /** Creates the scene's entities, calls `prepare`, and runs the start handlers. */
  start(prepare?: (world: World) => void): void {
    this.instantiator.instantiateScene();
    this.scripts.attachSceneScripts();
    prepare?.(this);
    this.physics.prepareQueries();
    this.camera.updateView();
    this.events.raise('start', null);
    this.startEntities();
    this.events.broadcast('sceneStart');
    this.completeChanges();
    this.camera.updateView();
    this.transforms.savePrevious();
  }

  /** Advances by one fixed step. */
  step(): void {
    this.transforms.beginStep();
    this.elapsedSeconds += STEP_SECONDS;
    this.behaviors.runHook('update');
    this.scripts.broadcast('fixedUpdate', STEP_SECONDS);
    this.tweens.update(STEP_SECONDS);
    this.animations.update(STEP_SECONDS);
    this.startEntities();
    this.physics.step(STEP_SECONDS);
    this.scripts.resumeTasks();
    this.scripts.broadcast('update', STEP_SECONDS);
    this.timers.update(STEP_SECONDS);
    this.behaviors.runHook('lateUpdate');
    this.camera.update(STEP_SECONDS);
    this.behaviors.runHook('updateForView');
    this.events.pollViewExits();
    this.completeChanges();
    this.updateEmitters(STEP_SECONDS);
  }

  /** Finishes what handlers deferred. It runs while the game is paused too. */
  completeChanges(): void {
    this.startEntities();
    this.events.deliverMessages();
    this.events.pollVariables();
    this.removeDestroyedEntities();
  }

  dispose(): void {
    this.scripts.stopAll();
    this.physics.dispose();
  }

  listInTreeOrder(): readonly Entity[] {
    return this.tree.listInOrder();
  }

  /** Returns the root of a new copy, or null with a warning. It starts before the step ends. */
  spawnPrefab(prefabReference: string | null, position: Vector3): Entity | null {
    const prefabId = this.game.lookup.findId('prefab', prefabReference);
    if (prefabId === null || !this.hasCapacity()) return null;
    return this.instantiator.instantiatePrefab(prefabId, position);
  }

  /** Creates an entity that has no record in the project, such as a marker that a behavior shows. */
  spawnElement<Kind extends ElementKind>(
    kind: Kind,
    overrides: ElementOverrides<ElementProps<Kind>>,
    parent: Entity | null = null,
  ): EntityOfKind<Kind> {
    const record = {
      ...applyOverrides(getDefaultContent(kind), overrides as ElementOverrides),
      recordType: 'element',
      id: '',
      containerId: '',
      parentId: null,
      order: '',
      prefabId: null,
      templateElementId: null,
    } as ElementRecord;
    return this.instantiator.instantiateElement(record, parent) as EntityOfKind<Kind>;
  }

  addEntity(entity: Entity, parent: Entity | null): void {
    this.entities[entity.index] = entity;
    this.entityCount += 1;
    entity.isActive = parent?.isActive ?? true;
    entity.isShown = entity.visible && (parent?.isShown ?? true);
    this.tree.attach(entity, parent);
    this.tags.addEntity(entity);
    this.unstartedEntities.push(entity);
    if (entity.is('particles')) this.emitters.push(entity);
    if (entity.is('ui')) this.widgets.push(entity);
    if (entity.is('camera')) this.camera.markCamerasChanged();
    this.listener?.onAdd(entity);
  }

  /** The subtree stops acting at once. Its state stays readable until the end of the step. */
  destroyEntity(entity: Entity): void {
    if (entity.isDestroyed) return;
    entity.isDestroyed = true;
    this.events.raise('destroyed', entity);
    this.destroyedEntities.push(entity);
    entity.updateInheritedState();
    // A handler can reparent a child.
    if (entity.children.length > 0)
      for (const child of [...entity.children]) this.destroyEntity(child);
  }

  /** Returns false, with a warning, if the scene is at a limit. */
  hasCapacity(): boolean {
    if (this.entityCount >= MAX_ENTITY_COUNT)
      this.game.log.warn('runtime.elementLimit', { max: MAX_ENTITY_COUNT });
    else if (this.physics.bodyCount >= MAX_BODY_COUNT)
      this.game.log.warn('runtime.bodyLimit', { max: MAX_BODY_COUNT });
    else return true;
    return false;
  }

  /** What these entities spawn starts in the next call, so a prefab that spawns itself cannot hang a step. */
  private startEntities(): void {
    const entities = this.unstartedEntities;
    const entityCount = entities.length;
    for (let index = 0; index < entityCount; index += 1) {
      const entity = entities.get(index);
      if (!entity.isDestroyed) this.behaviors.startBehaviors(entity);
    }
    for (let index = 0; index < entityCount; index += 1) {
      const entity = entities.get(index);
      if (entity.isDestroyed) continue;
      this.scripts.startScripts(entity);
      this.transforms.resetInterpolation(entity.index);
    }
    entities.removeRange(0, entityCount);
  }

  private updateEmitters(deltaSeconds: number): void {
    for (let index = 0; index < this.emitters.length; index += 1) {
      const entity = this.emitters.get(index);
      if (entity.isShown)
        entity.emitter?.step(entity.props, entity.getWorldMatrix(emitterMatrix), deltaSeconds);
    }
  }

  private removeDestroyedEntities(): void {
    const entities = this.destroyedEntities;
    if (entities.length === 0) return;
    // A behavior that stops can destroy more entities, which this loop then reaches too.
    for (let index = 0; index < entities.length; index += 1) {
      const entity = entities.get(index);
      this.behaviors.stopBehaviors(entity);
      this.scripts.stopScripts(entity);
      this.physics.detachBody(entity);
      this.tags.removeEntity(entity);
    }
    for (let index = 0; index < entities.length; index += 1) {
      const entity = entities.get(index);
      this.tree.detach(entity);
      this.listener?.onRemove(entity);
      this.entities[entity.index] = undefined;
      this.transforms.releaseSlot(entity.index);
      entity.index = REMOVED_INDEX;
    }
    this.entityCount -= entities.length;
    entities.truncate(0);
    this.tree.completeRemovals();
    this.emitters.retain(isAlive);
    retainItems(this.widgets, isAlive);
    this.scripts.removeStopped();
  }
}
