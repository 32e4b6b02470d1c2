import type { Behavior, BehaviorClass } from '../../behaviors/Behavior';
import { getBehaviorDefaults, PLAYER_TAG } from '../../behaviors/behaviorDeclarations';
import { findBehaviorClass } from '../../behaviors/behaviorRegistry';
import { retainItems } from '../arrays';
import type { Entity } from './Entity';

/** The started behaviors of one class. Running them together keeps their code and data in the cache. */
interface BehaviorGroup {
  behaviorClass: BehaviorClass;
  members: Behavior[];
  hasStoppedMembers: boolean;
}

/** Creates and runs the behaviors of a world. */
export class BehaviorSystem {
  private readonly groups: BehaviorGroup[] = [];

  attachBehaviors(entity: Entity): void {
    const { record, world } = entity;
    if (record.behaviors.length === 0) return;
    entity.behaviors = record.behaviors.flatMap(({ behaviorKey, params, enabled }) => {
      const behaviorClass = findBehaviorClass(behaviorKey);
      if (
        !behaviorClass ||
        (behaviorClass.declaration.dimension ?? world.dimension) !== world.dimension
      ) {
        world.game.log.warn('runtime.behaviorUnavailable', { name: behaviorKey });
        return [];
      }
      // Pickups, enemies and cameras look for this tag by default, so a new controller works with them at once.
      if (behaviorClass.declaration.category === 'playerControl' && entity.tags.length === 0)
        world.tags.setTag(entity, PLAYER_TAG, true);
      const values = {
        ...getBehaviorDefaults(behaviorClass.declaration, world.dimension),
        ...params,
      };
      return new behaviorClass(entity, values as never, enabled);
    });
  }

  startBehaviors(entity: Entity): void {
    for (const behavior of entity.behaviors) if (behavior.isEnabled) this.startBehavior(behavior);
  }

  setEnabled(behavior: Behavior, isEnabled: boolean): void {
    if (behavior.isEnabled === isEnabled) return;
    behavior.isEnabled = isEnabled;
    if (isEnabled) this.startBehavior(behavior);
    else if (behavior.isStarted) behavior.stop?.();
  }

  stopBehaviors(entity: Entity): void {
    for (const behavior of entity.behaviors) {
      this.setEnabled(behavior, false);
      if (behavior.isStarted) this.getGroup(behavior).hasStoppedMembers = true;
    }
  }

  removeStopped(): void {
    for (const group of this.groups) {
      if (group.hasStoppedMembers) retainItems(group.members, ({ entity }) => !entity.isDestroyed);
      group.hasStoppedMembers = false;
    }
  }

  runHook(hookName: 'update' | 'lateUpdate' | 'updateForView', deltaSeconds: number): void {
    for (let groupIndex = 0; groupIndex < this.groups.length; groupIndex += 1) {
      const { members } = this.groups[groupIndex];
      const hook = members[0]?.[hookName];
      if (hook) runMembers(members, hook, deltaSeconds);
    }
  }

  /** Lists the started behaviors of the same class as `behavior`, itself included. */
  listPeers<Instance extends Behavior>(behavior: Instance): readonly Instance[] {
    return this.getGroup(behavior).members as Instance[];
  }

  broadcastEvent(eventKey: string, subject: unknown): void {
    for (const { members } of this.groups) {
      if (!members[0]?.onEvent) continue;
      for (const behavior of members)
        if (behavior.isRunning()) behavior.onEvent?.(eventKey, subject);
    }
  }

  private startBehavior(behavior: Behavior): void {
    if (behavior.isStarted) return behavior.resume?.();
    behavior.isStarted = true;
    this.getGroup(behavior).members.push(behavior);
    behavior.start?.();
  }

  private getGroup(behavior: Behavior): BehaviorGroup {
    const behaviorClass = behavior.constructor as BehaviorClass;
    let group = this.groups.find((candidate) => candidate.behaviorClass === behaviorClass);
    if (!group)
      this.groups.push((group = { behaviorClass, members: [], hasStoppedMembers: false }));
    return group;
  }
}

function runMembers(
  members: readonly Behavior[],
  method: (this: Behavior, deltaSeconds: number) => void,
  deltaSeconds: number,
): void {
  for (let index = 0; index < members.length; index += 1) {
    const behavior = members[index];
    if (behavior.isEnabled && behavior.entity.isActive) method.call(behavior, deltaSeconds);
  }
}
