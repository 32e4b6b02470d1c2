import { DISPOSAL_EVENT_KEY } from '../../compiler/programInterface';
import type { ScriptDefinition, ScriptInstance, ScriptTask } from '../../compiler/programInterface';
import { AppError } from '../../errors/AppError';
import type { JsonObject } from '../../project/primitives';
import { MAX_EVENT_DEPTH } from '../limits';
import { ReusableList } from '../ReusableList';
import type { Entity } from '../world/Entity';
import type { World } from '../world/World';
import type { RunningScript, ScriptOwner } from './Subscription';
import { appendNode, Subscription } from './Subscription';
import type { TaskWait, WaitingTask } from './WaitingTasks';
import { WaitingTasks } from './WaitingTasks';

/** While a handler of one of these waits, the event does not start it again. */
const CONTINUOUS_EVENTS = new Set(['update', 'fixedUpdate', 'drag']);
const CONTACT_EVENTS = new Set(['collisionBegin', 'collisionEnd', 'overlapBegin', 'overlapEnd']);
const NO_SUBSCRIPTIONS = new ReusableList<Subscription>();
const NO_FIELD_VALUES: JsonObject = {};
/** Stopped scripts stay in the subscription lists until they are this fraction of all scripts. */
const MAX_STOPPED_FRACTION = 0.1;

function hasScripts({ record, plan }: Entity): boolean {
  return record.scripts.length + plan.blockScripts.length > 0;
}

function isSubscribed({ script }: Subscription): boolean {
  return !script.isStopped;
}

function removeStoppedSubscriptions(subscriptions: ReusableList<Subscription>): void {
  subscriptions.retain(isSubscribed);
}

/** Runs the scripts of a world. A failure stops the one script instance that caused it. */
export class ScriptSystem {
  /** The owner of the running script: null for a scene's blocks, and while none runs. */
  currentEntity: Entity | null = null;
  readonly scene: ScriptOwner = { firstScript: null, firstSubscription: null };

  private readonly subscriptionsByEvent = new Map<string, ReusableList<Subscription>>();
  private readonly waitingTasks = new WaitingTasks((waitingTask) => this.resumeTask(waitingTask));
  /** Tasks that a constructor started, before its instance was known. */
  private readonly constructorTasks = new ReusableList<ScriptTask>();
  private callDepth = 0;
  private scriptCount = 0;
  private stoppedScriptCount = 0;

  private readonly sceneObservesContacts: boolean;

  constructor(private readonly world: World) {
    const sceneBlocks = world.game.project.listOwnedBy('eventBlock', world.scene.id);
    this.sceneObservesContacts = sceneBlocks.some(({ type }) => CONTACT_EVENTS.has(type));
  }

  /** Whether the entity has scripts, or the scene listens to every contact. */
  mayObserveContacts(entity: Entity): boolean {
    return this.sceneObservesContacts || hasScripts(entity);
  }

  attachScripts(entity: Entity): void {
    const { program, log } = this.world.game;
    if (!program || !hasScripts(entity)) return;
    const { blockScripts, record } = entity.plan;
    for (let index = 0; index < blockScripts.length; index += 1)
      this.createScript(blockScripts[index], entity, NO_FIELD_VALUES);
    for (let index = 0; index < record.scripts.length; index += 1) {
      const { path, enabled, params } = record.scripts[index];
      const definition = program.findCodeScript(path);
      if (!definition) log.warn('runtime.scriptMissing', { path });
      else if (enabled) this.createScript(definition, entity, params);
    }
  }

  attachSceneScripts(): void {
    for (const definition of this.world.game.program?.listBlockScripts(this.world.scene.id) ?? [])
      this.createScript(definition, null, NO_FIELD_VALUES);
    this.subscribeAll(this.scene);
  }

  startScripts(entity: Entity): void {
    this.subscribeAll(entity);
    this.raise('start', entity);
  }

  stopScripts(owner: Entity | null): void {
    this.raise(DISPOSAL_EVENT_KEY, owner);
    for (let script = (owner ?? this.scene).firstScript; script; script = script.next)
      this.stopScript(script);
  }

  /** Call when the owner's `isActive` changes, or one of its scripts stops. */
  refreshListening(owner: Entity | null): void {
    const { firstSubscription } = owner ?? this.scene;
    for (let subscription = firstSubscription; subscription; subscription = subscription.next)
      subscription.isListening = (owner?.isActive ?? true) && !subscription.script.isStopped;
  }

  stopAll(): void {
    this.stopScripts(null);
    for (const entity of this.world.entities) if (entity) this.stopScripts(entity);
  }

  /** Compaction visits every subscription, so it waits until enough scripts have stopped. */
  removeStopped(): void {
    if (this.stoppedScriptCount <= this.scriptCount * MAX_STOPPED_FRACTION) return;
    this.scriptCount -= this.stoppedScriptCount;
    this.stoppedScriptCount = 0;
    this.subscriptionsByEvent.forEach(removeStoppedSubscriptions);
  }

  /** May hold subscriptions of stopped scripts, which do not listen. */
  listSubscriptions(eventKey: string): ReusableList<Subscription> {
    return this.subscriptionsByEvent.get(eventKey) ?? NO_SUBSCRIPTIONS;
  }

  /** Runs the matching handlers of one entity, or of the scene for null. */
  raise(
    eventKey: string,
    owner: Entity | null,
    first?: unknown,
    second?: unknown,
    third?: unknown,
  ): void {
    const { firstSubscription } = owner ?? this.scene;
    for (let subscription = firstSubscription; subscription; subscription = subscription.next) {
      if (subscription.handler.eventKey !== eventKey || !subscription.matchesFilter(first))
        continue;
      // These reach an entity even while it is disabled or being destroyed.
      const isUnconditional =
        eventKey === 'start' ||
        eventKey === 'destroyed' ||
        eventKey === DISPOSAL_EVENT_KEY ||
        CONTACT_EVENTS.has(eventKey);
      if (isUnconditional ? !subscription.script.isStopped : subscription.isListening)
        this.invoke(subscription, first, second, third);
    }
  }

  broadcast(eventKey: string, first?: unknown, second?: unknown): void {
    const subscriptions = this.listSubscriptions(eventKey);
    for (let index = 0; index < subscriptions.length; index += 1) {
      const subscription = subscriptions.get(index);
      if (subscription.isListening && subscription.matchesFilter(first))
        this.invoke(subscription, first, second);
    }
  }

  invoke(subscription: Subscription, first?: unknown, second?: unknown, third?: unknown): void {
    const { script, handler } = subscription;
    if (subscription.waitingCount > 0 && CONTINUOUS_EVENTS.has(handler.eventKey)) return;
    const callerEntity = this.enterScript(subscription.entity);
    try {
      if (this.callDepth > MAX_EVENT_DEPTH)
        throw new AppError('runtime.eventDepthLimit', { max: MAX_EVENT_DEPTH });
      const task = handler.invoke(subscription.state, first, second, third) as ScriptTask;
      const result = handler.canWait ? task.next() : null;
      if (result && !result.done)
        this.waitingTasks.addTask(script, task, subscription, result.value);
    } catch (error) {
      this.failScript(script, error);
    }
    this.leaveScript(callerEntity);
  }

  startTask(instance: ScriptInstance, task: ScriptTask): void {
    let script = ((instance.element as Entity | null) ?? this.scene).firstScript;
    while (script && script.instance !== instance) script = script.next;
    if (script) this.waitingTasks.addTask(script, task, null, 0);
    else this.constructorTasks.push(task);
  }

  resumeTasks(): void {
    this.waitingTasks.advanceStep();
  }

  private resumeTask({ script, task, subscription }: WaitingTask): TaskWait {
    const callerEntity = this.enterScript(script.entity);
    try {
      const result = task.next();
      if (!result.done) return result;
      if (subscription) subscription.waitingCount -= 1;
    } catch (error) {
      this.failScript(script, error);
    } finally {
      this.leaveScript(callerEntity);
    }
    return null;
  }

  private createScript(
    definition: ScriptDefinition,
    entity: Entity | null,
    fieldValues: JsonObject,
  ): void {
    const callerEntity = this.enterScript(entity);
    const earlierTaskCount = this.constructorTasks.length;
    try {
      if (this.callDepth > MAX_EVENT_DEPTH)
        throw new AppError('runtime.eventDepthLimit', { max: MAX_EVENT_DEPTH });
      const instance = definition.createInstance(entity, fieldValues);
      const script: RunningScript = { instance, entity, isStopped: false, next: null };
      const owner = entity ?? this.scene;
      this.scriptCount += 1;
      owner.firstScript = appendNode(owner.firstScript, script);
      for (let index = 0; index < definition.handlers.length; index += 1) {
        const subscription = new Subscription(script, definition.handlers[index]);
        owner.firstSubscription = appendNode(owner.firstSubscription, subscription);
      }
      for (let index = earlierTaskCount; index < this.constructorTasks.length; index += 1)
        this.waitingTasks.addTask(script, this.constructorTasks.get(index), null, 0);
    } catch (error) {
      this.world.game.program?.reportFailure(error);
    }
    this.constructorTasks.truncate(earlierTaskCount);
    this.leaveScript(callerEntity);
  }

  private subscribeAll({ firstSubscription }: ScriptOwner): void {
    for (let subscription = firstSubscription; subscription; subscription = subscription.next)
      this.subscribe(subscription);
  }

  private subscribe(subscription: Subscription): void {
    const { eventKey } = subscription.handler;
    // This event is raised on one owner, and never broadcast or polled.
    if (eventKey === 'start') return;
    if (!this.subscriptionsByEvent.has(eventKey))
      this.subscriptionsByEvent.set(eventKey, new ReusableList());
    this.listSubscriptions(eventKey).push(subscription);
    if (eventKey === 'variableChange') this.world.events.watchVariables(subscription);
  }

  /** Returns the entity to restore with `leaveScript`. */
  private enterScript(entity: Entity | null): Entity | null {
    if (this.callDepth === 0) this.world.game.program?.resetBudget();
    const callerEntity = this.currentEntity;
    this.currentEntity = entity;
    this.callDepth += 1;
    return callerEntity;
  }

  private leaveScript(callerEntity: Entity | null): void {
    this.currentEntity = callerEntity;
    this.callDepth -= 1;
  }

  private failScript(script: RunningScript, error: unknown): void {
    if (!script.isStopped) this.world.game.program?.reportFailure(error);
    this.stopScript(script);
    this.waitingTasks.markScriptFailed();
  }

  private stopScript(script: RunningScript): void {
    if (script.isStopped) return;
    script.isStopped = true;
    this.refreshListening(script.entity);
    this.stoppedScriptCount += 1;
    script.instance.dispose();
  }
}
