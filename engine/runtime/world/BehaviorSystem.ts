import type { Behavior, BehaviorClass } from '../../behaviors/Behavior';
import { getBehaviorDefaults, PLAYER_TAG } from '../../behaviors/behaviorDeclarations';
import { findBehaviorClass } from '../../behaviors/behaviorRegistry';
import type { ElementRecord } from '../../project/records/element';
import { STEP_SECONDS } from '../limits';
import { PooledList } from '../PooledList';
import { copyVector, createVector, ORIGIN } from '../vectorMath';
import type { Entity } from './Entity';
import type { SteadyMotion } from './TransformStore';

/** The started behaviors of one class. Running them together keeps their code and data in the cache. */
interface BehaviorGroup {
  behaviorClass: BehaviorClass;
  members: Set<Behavior>;
  /** The members whose hooks run: all but those whose whole effect is a steady motion. */
  steppedMembers: Set<Behavior>;
}

/** For `Set.forEach`, which unlike `for...of` allocates no iterator. `this` is the hook. */
function callHook(this: (deltaSeconds: number) => void, behavior: Behavior): void {
  if (behavior.isEnabled && behavior.entity.isActive) this.call(behavior, STEP_SECONDS);
}

interface BroadcastEvent {
  eventKey: string;
  subject: unknown;
}

/** For `Set.forEach`. */
function deliverEvent(this: BroadcastEvent, behavior: Behavior): void {
  if (behavior.isRunning()) behavior.onEvent?.(this.eventKey, this.subject);
}

type BehaviorAttachment = ElementRecord['behaviors'][number];

const motion: SteadyMotion = { velocity: createVector(), degreesPerSecond: 0 };

/** Creates and runs the behaviors of a world. */
export class BehaviorSystem {
  private readonly groups: BehaviorGroup[] = [];
  /** The parameters with their defaults, which the spawned copies of a prefab share. */
  private readonly paramsByAttachment = new WeakMap<BehaviorAttachment, object>();
  /** A stack, because a behavior's response to a broadcast can cause another. */
  private readonly broadcasts = new PooledList<BroadcastEvent>(() => ({
    eventKey: '',
    subject: undefined,
  }));

  attachBehaviors(entity: Entity): void {
    const attachments = entity.record.behaviors;
    if (attachments.length === 0) return;
    const behaviors = new Array<Behavior>(attachments.length);
    let behaviorCount = 0;
    for (let index = 0; index < attachments.length; index += 1) {
      const behavior = this.createBehavior(entity, attachments[index]);
      if (behavior) behaviors[behaviorCount++] = behavior;
    }
    behaviors.length = behaviorCount;
    entity.behaviors = behaviors;
  }

  startBehaviors(entity: Entity): void {
    for (let index = 0; index < entity.behaviors.length; index += 1) {
      const behavior = entity.behaviors[index];
      if (behavior.isEnabled && !behavior.isStarted) this.startBehavior(behavior);
    }
    this.refreshSteadyMotion(entity);
  }

  setEnabled(behavior: Behavior, isEnabled: boolean): void {
    if (behavior.isEnabled === isEnabled) return;
    behavior.isEnabled = isEnabled;
    if (behavior.isStarted) behavior[isEnabled ? 'resume' : 'stop']?.();
    else if (isEnabled) this.startBehavior(behavior);
    this.refreshSteadyMotion(behavior.entity);
  }

  stopBehaviors(entity: Entity): void {
    for (let index = 0; index < entity.behaviors.length; index += 1) {
      const behavior = entity.behaviors[index];
      this.setEnabled(behavior, false);
      const { members, steppedMembers } = this.getGroup(behavior);
      members.delete(behavior);
      steppedMembers.delete(behavior);
    }
  }

  /**
   * Hands constant motion to the transform store, which integrates all of it in one loop over typed
   * arrays. Call it when the entity's activity, parent, body or behavior parameters change.
   */
  refreshSteadyMotion(entity: Entity): void {
    if (entity.behaviors.length === 0) return;
    const isFree = entity.isActive && !entity.parent && !entity.carriesBody;
    copyVector(motion.velocity, ORIGIN);
    motion.degreesPerSecond = 0;
    for (let index = 0; index < entity.behaviors.length; index += 1) {
      const behavior = entity.behaviors[index];
      if (!behavior.addSteadyMotion || !behavior.isStarted) continue;
      const { steppedMembers } = this.getGroup(behavior);
      if (entity.isDestroyed || (isFree && behavior.isEnabled && behavior.addSteadyMotion(motion)))
        steppedMembers.delete(behavior);
      else steppedMembers.add(behavior);
    }
    entity.world.transforms.setSteadyMotion(entity.index, motion);
  }

  runHook(hookName: 'update' | 'lateUpdate' | 'updateForView'): void {
    for (let index = 0; index < this.groups.length; index += 1) {
      const { behaviorClass, steppedMembers } = this.groups[index];
      const hook = (behaviorClass.prototype as Behavior)[hookName];
      if (hook) steppedMembers.forEach(callHook, hook);
    }
  }

  /** Returns the started behaviors of the same class as `behavior`, itself included. */
  getPeers<Instance extends Behavior>(behavior: Instance): ReadonlySet<Instance> {
    return this.getGroup(behavior).members as Set<Instance>;
  }

  broadcastEvent(eventKey: string, subject: unknown): void {
    const event = this.broadcasts.append();
    event.eventKey = eventKey;
    event.subject = subject;
    for (let index = 0; index < this.groups.length; index += 1) {
      const { behaviorClass, members } = this.groups[index];
      if ((behaviorClass.prototype as Behavior).onEvent) members.forEach(deliverEvent, event);
    }
    this.broadcasts.removeLast();
  }

  /** Returns null, with a warning, if the behavior does not exist in the world's dimension. */
  private createBehavior(entity: Entity, attachment: BehaviorAttachment): Behavior | null {
    const { world } = entity;
    const behaviorClass = findBehaviorClass(attachment.behaviorKey);
    if (
      !behaviorClass ||
      (behaviorClass.declaration.dimension ?? world.dimension) !== world.dimension
    ) {
      world.game.log.warn('runtime.behaviorUnavailable', { name: attachment.behaviorKey });
      return null;
    }
    // Pickups, enemies and cameras look for this tag by default, so a new controller works with them at once.
    if (behaviorClass.declaration.category === 'playerControl' && entity.tags.length === 0)
      world.tags.setTag(entity, PLAYER_TAG, true);
    if (!this.paramsByAttachment.has(attachment))
      this.paramsByAttachment.set(attachment, {
        ...getBehaviorDefaults(behaviorClass.declaration, world.dimension),
        ...attachment.params,
      });
    const params = this.paramsByAttachment.get(attachment);
    return new behaviorClass(entity, params as never, attachment.enabled);
  }

  private startBehavior(behavior: Behavior): void {
    const { members, steppedMembers } = this.getGroup(behavior);
    behavior.isStarted = true;
    members.add(behavior);
    steppedMembers.add(behavior);
    behavior.start?.();
  }

  private getGroup(behavior: Behavior): BehaviorGroup {
    const behaviorClass = behavior.constructor as BehaviorClass;
    for (let index = 0; index < this.groups.length; index += 1) {
      if (this.groups[index].behaviorClass === behaviorClass) return this.groups[index];
    }
    const group = {
      behaviorClass,
      members: new Set<Behavior>(),
      steppedMembers: new Set<Behavior>(),
    };
    this.groups.push(group);
    return group;
  }
}
