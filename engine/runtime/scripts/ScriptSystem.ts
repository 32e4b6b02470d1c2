import { DISPOSAL_EVENT_KEY } from '../../compiler/programInterface';
import type { ScriptDefinition, ScriptInstance, ScriptTask } from '../../compiler/programInterface';
import { AppError } from '../../errors/AppError';
import type { JsonObject } from '../../project/primitives';
import { retainItems } from '../arrays';
import { MAX_EVENT_DEPTH } from '../limits';
import { ReusableList } from '../ReusableList';
import type { Entity } from '../world/Entity';
import type { World } from '../world/World';
import type { RunningScript } from './Subscription';
import { Subscription } from './Subscription';
import type { TaskWait, WaitingTask } from './WaitingTasks';
import { WaitingTasks } from './WaitingTasks';

/** While a handler of one of these waits, the event does not start it again. */
const CONTINUOUS_EVENTS = new Set(['update', 'fixedUpdate', 'drag']);
const CONTACT_EVENTS = new Set(['collisionBegin', 'collisionEnd', 'overlapBegin', 'overlapEnd']);
const NO_SUBSCRIPTIONS: readonly Subscription[] = [];
const NO_FIELD_VALUES: JsonObject = {};
/** Stopped scripts stay in the subscription lists until they are this fraction of all scripts. */
const MAX_STOPPED_FRACTION = 0.1;

function hasScripts({ record, plan }: Entity): boolean {
  return record.scripts.length + plan.blockScripts.length > 0;
}

function isSubscribed({ script }: Subscription): boolean {
  return !script.isStopped;
}

/** Runs the scripts of a world. A failure stops the one script instance that caused it. */
export class ScriptSystem {
  /** The owner of the running script: null for a scene's blocks, and while none runs. */
  currentEntity: Entity | null = null;
  readonly sceneSubscriptions: Subscription[] = [];

  private readonly sceneScripts: RunningScript[] = [];
  private readonly subscriptionsByEvent = new Map<string, Subscription[]>();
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
    const scripts: RunningScript[] = (entity.scripts = []);
    const subscriptions: Subscription[] = (entity.subscriptions = []);
    const { blockScripts, record } = entity.plan;
    for (let index = 0; index < blockScripts.length; index += 1)
      this.createScript(blockScripts[index], entity, NO_FIELD_VALUES, scripts, subscriptions);
    for (let index = 0; index < record.scripts.length; index += 1) {
      const { path, enabled, params } = record.scripts[index];
      const definition = program.findCodeScript(path);
      if (!definition) log.warn('runtime.scriptMissing', { path });
      else if (enabled) this.createScript(definition, entity, params, scripts, subscriptions);
    }
  }

  attachSceneScripts(): void {
    const { sceneScripts, sceneSubscriptions } = this;
    for (const definition of this.world.game.program?.listBlockScripts(this.world.scene.id) ?? [])
      this.createScript(definition, null, NO_FIELD_VALUES, sceneScripts, sceneSubscriptions);
    for (const subscription of sceneSubscriptions) this.subscribe(subscription);
  }

  startScripts(entity: Entity): void {
    for (let index = 0; index < entity.subscriptions.length; index += 1)
      this.subscribe(entity.subscriptions[index]);
    this.raise('start', entity);
  }

  stopScripts(owner: Entity | null): void {
    this.raise(DISPOSAL_EVENT_KEY, owner);
    const scripts = this.listScripts(owner);
    for (let index = 0; index < scripts.length; index += 1) this.stopScript(scripts[index]);
  }

  /** Call when the owner's `isActive` changes, or one of its scripts stops. */
  refreshListening(owner: Entity | null): void {
    const subscriptions = owner?.subscriptions ?? this.sceneSubscriptions;
    for (let index = 0; index < subscriptions.length; index += 1) {
      const subscription = subscriptions[index];
      subscription.isListening = (owner?.isActive ?? true) && !subscription.script.isStopped;
    }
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
    for (const subscriptions of this.subscriptionsByEvent.values())
      retainItems(subscriptions, isSubscribed);
  }

  /** May hold subscriptions of stopped scripts, which do not listen. */
  listSubscriptions(eventKey: string): readonly Subscription[] {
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
    const subscriptions = owner?.subscriptions ?? this.sceneSubscriptions;
    for (let index = 0; index < subscriptions.length; index += 1) {
      const subscription = subscriptions[index];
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
      const subscription = subscriptions[index];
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
    const script = this.listScripts(instance.element as Entity | null).find(
      (candidate) => candidate.instance === instance,
    );
    if (script) this.waitingTasks.addTask(script, task, null, 0);
    else this.constructorTasks.push(task);
  }

  resumeTasks(): void {
    this.waitingTasks.advanceStep();
  }

  private listScripts(owner: Entity | null): readonly RunningScript[] {
    return owner?.scripts ?? this.sceneScripts;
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

  /** Appends the new script to `scripts`, and its handlers to `subscriptions`. */
  private createScript(
    definition: ScriptDefinition,
    entity: Entity | null,
    fieldValues: JsonObject,
    scripts: RunningScript[],
    subscriptions: Subscription[],
  ): void {
    const callerEntity = this.enterScript(entity);
    const earlierTaskCount = this.constructorTasks.length;
    try {
      if (this.callDepth > MAX_EVENT_DEPTH)
        throw new AppError('runtime.eventDepthLimit', { max: MAX_EVENT_DEPTH });
      const instance = definition.createInstance(entity, fieldValues);
      const script = { instance, entity, isStopped: false };
      this.scriptCount += 1;
      scripts.push(script);
      for (let index = 0; index < definition.handlers.length; index += 1)
        subscriptions.push(new Subscription(script, definition.handlers[index]));
      for (let index = earlierTaskCount; index < this.constructorTasks.length; index += 1)
        this.waitingTasks.addTask(script, this.constructorTasks.get(index), null, 0);
    } catch (error) {
      this.world.game.program?.reportFailure(error);
    }
    this.constructorTasks.truncate(earlierTaskCount);
    this.leaveScript(callerEntity);
  }

  private subscribe(subscription: Subscription): void {
    const { eventKey } = subscription.handler;
    // This event is raised on one owner, and never broadcast or polled.
    if (eventKey === 'start') return;
    const subscriptions = this.subscriptionsByEvent.get(eventKey);
    if (subscriptions) subscriptions.push(subscription);
    else this.subscriptionsByEvent.set(eventKey, [subscription]);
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
