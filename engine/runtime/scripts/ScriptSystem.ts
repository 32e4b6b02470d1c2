import type { ScriptDefinition, ScriptInstance, ScriptTask } from '../../compiler/programInterface';
import { AppError } from '../../errors/AppError';
import type { JsonObject } from '../../project/primitives';
import type { ElementRecord } from '../../project/records/element';
import { retainItems } from '../arrays';
import { MAX_EVENT_DEPTH, MAX_WAITING_TASK_COUNT, TIME_TOLERANCE } from '../limits';
import type { Entity } from '../world/Entity';
import type { World } from '../world/World';
import type { RunningScript } from './Subscription';
import { Subscription } from './Subscription';

/** While a handler of one of these waits, the event does not start it again. */
const CONTINUOUS_EVENTS = new Set(['update', 'fixedUpdate', 'drag']);
const CONTACT_EVENTS = new Set(['collisionBegin', 'collisionEnd', 'overlapBegin', 'overlapEnd']);
const NO_SUBSCRIPTIONS: readonly Subscription[] = [];
const NO_FIELD_VALUES: JsonObject = {};
/** Stopped scripts stay in the subscription lists until they are this fraction of all scripts. */
const MAX_STOPPED_FRACTION = 0.1;

interface WaitingTask {
  script: RunningScript;
  task: ScriptTask;
  subscription: Subscription | null;
  remainingSeconds: number;
  isDone: boolean;
}

/** Runs the scripts of a world. A failure stops the one script instance that caused it. */
export class ScriptSystem {
  /** The owner of the running script: null for a scene's blocks, and while none runs. */
  currentEntity: Entity | null = null;
  sceneSubscriptions = NO_SUBSCRIPTIONS;

  private sceneScripts: readonly RunningScript[] = [];
  private readonly subscriptionsByEvent = new Map<string, Subscription[]>();
  private readonly waitingTasks: WaitingTask[] = [];
  /** Tasks that a constructor started, before its instance was known. */
  private readonly constructorTasks: ScriptTask[] = [];
  private callDepth = 0;
  private scriptCount = 0;
  private stoppedScriptCount = 0;

  private readonly sceneObservesContacts: boolean;

  constructor(private readonly world: World) {
    const sceneBlocks = world.game.project.listOwnedBy('eventBlock', world.scene.id);
    this.sceneObservesContacts = sceneBlocks.some(({ type }) => CONTACT_EVENTS.has(type));
  }

  /** Whether the element with these records has scripts, or the scene listens to every contact. */
  mayObserveContacts(sources: readonly ElementRecord[]): boolean {
    const { program } = this.world.game;
    return (
      this.sceneObservesContacts ||
      sources[0].scripts.length > 0 ||
      sources.some(({ id }) => program?.listBlockScripts(id).length)
    );
  }

  /** `sources` are the entity's record and the template elements whose blocks it shares. */
  attachScripts(entity: Entity, sources: readonly ElementRecord[]): void {
    const { program, log } = this.world.game;
    if (!program) return;
    for (const { id } of sources) {
      for (const definition of program.listBlockScripts(id))
        this.createScript(definition, entity, NO_FIELD_VALUES);
    }
    for (const { path, enabled, params } of entity.record.scripts) {
      const definition = program.findCodeScript(path);
      if (!definition) log.warn('runtime.scriptMissing', { path });
      else if (enabled) this.createScript(definition, entity, params);
    }
  }

  attachSceneScripts(): void {
    for (const definition of this.world.game.program?.listBlockScripts(this.world.scene.id) ?? [])
      this.createScript(definition, null, NO_FIELD_VALUES);
    for (const subscription of this.sceneSubscriptions) this.subscribe(subscription);
  }

  startScripts(entity: Entity): void {
    for (const subscription of entity.subscriptions) this.subscribe(subscription);
    this.raise('start', entity);
  }

  stopScripts(owner: Entity | null): void {
    for (const script of this.listScripts(owner)) this.stopScript(script);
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
      retainItems(subscriptions, ({ script }) => !script.isStopped);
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
        eventKey === 'start' || eventKey === 'destroyed' || CONTACT_EVENTS.has(eventKey);
      if (isUnconditional ? !subscription.script.isStopped : subscription.isListening())
        this.invoke(subscription, first, second, third);
    }
  }

  broadcast(eventKey: string, first?: unknown, second?: unknown): void {
    const subscriptions = this.listSubscriptions(eventKey);
    for (let index = 0; index < subscriptions.length; index += 1) {
      const subscription = subscriptions[index];
      if (subscription.isListening() && subscription.matchesFilter(first))
        this.invoke(subscription, first, second);
    }
  }

  invoke(subscription: Subscription, first?: unknown, second?: unknown, third?: unknown): void {
    const { script, handler } = subscription;
    if (subscription.waitingCount > 0 && CONTINUOUS_EVENTS.has(handler.eventKey)) return;
    const callerEntity = this.enterScript(script.entity);
    try {
      if (this.callDepth > MAX_EVENT_DEPTH)
        throw new AppError('runtime.eventDepthLimit', { max: MAX_EVENT_DEPTH });
      const task = handler.invoke(script.state, first, second, third) as ScriptTask;
      const result = handler.canWait ? task.next() : null;
      if (result && !result.done) this.addTask(script, task, subscription, result.value);
    } catch (error) {
      this.failScript(script, error);
    }
    this.leaveScript(callerEntity);
  }

  startTask(instance: ScriptInstance, task: ScriptTask): void {
    const script = this.listScripts(instance.element as Entity | null).find(
      (candidate) => candidate.instance === instance,
    );
    if (script) this.addTask(script, task, null, 0);
    else this.constructorTasks.push(task);
  }

  resumeTasks(deltaSeconds: number): void {
    const { waitingTasks } = this;
    const taskCount = waitingTasks.length;
    let retainedCount = 0;
    // Tasks that are added during the loop are retained, and first resume in the next step.
    for (let index = 0; index < waitingTasks.length; index += 1) {
      const waitingTask = waitingTasks[index];
      const { script } = waitingTask;
      if (index < taskCount && script.isListening) {
        waitingTask.remainingSeconds -= deltaSeconds;
        if (!(waitingTask.remainingSeconds > TIME_TOLERANCE)) this.resumeTask(waitingTask);
      }
      if (!waitingTask.isDone && !script.isStopped) waitingTasks[retainedCount++] = waitingTask;
    }
    waitingTasks.length = retainedCount;
  }

  private listScripts(owner: Entity | null): readonly RunningScript[] {
    return owner?.scripts ?? this.sceneScripts;
  }

  private resumeTask(waitingTask: WaitingTask): void {
    const { script, task, subscription } = waitingTask;
    const callerEntity = this.enterScript(script.entity);
    try {
      const result = task.next();
      waitingTask.isDone = result.done === true;
      if (!result.done) waitingTask.remainingSeconds = result.value;
      else if (subscription) subscription.waitingCount -= 1;
    } catch (error) {
      this.failScript(script, error);
    }
    this.leaveScript(callerEntity);
  }

  private addTask(
    script: RunningScript,
    task: ScriptTask,
    subscription: Subscription | null,
    seconds: number,
  ): void {
    if (this.waitingTasks.length >= MAX_WAITING_TASK_COUNT)
      throw new AppError('runtime.taskLimit', { max: MAX_WAITING_TASK_COUNT });
    if (subscription) subscription.waitingCount += 1;
    this.waitingTasks.push({
      script,
      task,
      subscription,
      remainingSeconds: seconds,
      isDone: false,
    });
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
      const script = {
        instance,
        state: instance.state,
        entity,
        isStopped: false,
        isListening: entity?.isActive ?? true,
      };
      this.scriptCount += 1;
      const subscriptions = definition.handlers.map((handler) => new Subscription(script, handler));
      if (entity) {
        // `concat` allocates the exact length; a spread reserves 16 more items for each entity.
        entity.scripts = entity.scripts.concat([script]);
        entity.subscriptions = entity.subscriptions.concat(subscriptions);
      } else {
        this.sceneScripts = this.sceneScripts.concat([script]);
        this.sceneSubscriptions = this.sceneSubscriptions.concat(subscriptions);
      }
      for (let index = earlierTaskCount; index < this.constructorTasks.length; index += 1)
        this.addTask(script, this.constructorTasks[index], null, 0);
    } catch (error) {
      this.world.game.program?.reportFailure(error);
    }
    this.constructorTasks.length = earlierTaskCount;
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
  }

  private stopScript(script: RunningScript): void {
    if (script.isStopped) return;
    script.isStopped = true;
    script.isListening = false;
    this.stoppedScriptCount += 1;
    script.instance.dispose();
  }
}
