import isDeepEqual from 'fast-deep-equal';

import type { CoreEventKey } from '../../catalog/gameplay/coreEvents';
import type { Vector3 } from '../../project/primitives';
import { MAX_PENDING_MESSAGE_COUNT } from '../limits';
import { PooledList } from '../PooledList';
import type { Variable } from '../Variable';
import { convertToText } from '../Variable';
import type { Entity } from '../world/Entity';
import type { World } from '../world/World';
import type { Subscription } from './Subscription';

/** A core event, or `<behaviorKey>.<event>`. */
export type EventKey = CoreEventKey | `${string}.${string}`;

interface Message {
  /** Null for a broadcast. */
  recipient: Entity | null;
  name: string;
  value: unknown;
}

function createMessage(): Message {
  return { recipient: null, name: '', value: undefined };
}

function copyValue({ value }: Variable): unknown {
  return Array.isArray(value) ? [...value] : value;
}

/** Routes events to behaviors and scripts. Handlers run at once, except those of messages. */
export class EventDispatcher {
  /** The number of `raise` and `broadcast` calls that have not returned. */
  depth = 0;
  private pendingMessages = new PooledList(createMessage);
  /** Swapped with `pendingMessages` for a delivery, so that replies wait for the next one. */
  private deliveredMessages = new PooledList(createMessage);

  constructor(private readonly world: World) {}

  /** Raises an event on one entity, or on the scene for null. */
  raise(
    eventKey: EventKey,
    entity: Entity | null,
    first?: unknown,
    second?: unknown,
    third?: unknown,
  ): void {
    this.depth += 1;
    for (let index = 0; entity && index < entity.behaviors.length; index += 1) {
      const behavior = entity.behaviors[index];
      if (behavior.isRunning()) behavior.onEvent?.(eventKey, first);
    }
    this.world.scripts.raise(eventKey, entity, first, second, third);
    this.depth -= 1;
  }

  /** Raises a collision or overlap event. `normal` points at `entity`. */
  raiseContact(
    eventKey: CoreEventKey,
    entity: Entity,
    other: Entity,
    normal: Vector3,
    impulse: number,
  ): void {
    this.raise(eventKey, entity, other, normal, impulse);
    if (eventKey !== 'collisionBegin' && eventKey !== 'overlapBegin') return;
    for (let index = 0; index < entity.behaviors.length; index += 1) {
      const behavior = entity.behaviors[index];
      if (behavior.isRunning()) behavior.onTouch?.(other, normal, impulse);
    }
  }

  broadcast(eventKey: CoreEventKey, first?: unknown, second?: unknown): void {
    this.depth += 1;
    this.world.behaviors.broadcastEvent(eventKey, first);
    this.world.scripts.broadcast(eventKey, first, second);
    this.depth -= 1;
  }

  /** The message arrives before the step ends. A reply to it arrives in the next step. */
  sendMessage(recipient: Entity | null, name: string, value: unknown = 0): void {
    if (this.pendingMessages.length >= MAX_PENDING_MESSAGE_COUNT)
      return this.world.game.log.warn('runtime.messageLimit', { max: MAX_PENDING_MESSAGE_COUNT });
    const message = this.pendingMessages.append();
    message.recipient = recipient;
    message.name = name;
    message.value = value;
  }

  deliverMessages(): void {
    const messages = this.pendingMessages;
    this.pendingMessages = this.deliveredMessages;
    this.pendingMessages.clear();
    this.deliveredMessages = messages;
    for (let index = 0; index < messages.length; index += 1) {
      const { recipient, name, value } = messages.get(index);
      if (recipient) this.raise('message', recipient, name, value);
      else this.broadcast('message', name, value);
    }
  }

  /** Without a filter, a handler watches its element's, the scene's and the global variables. */
  watchVariables(subscription: Subscription): void {
    const { variables, game } = this.world;
    const { entity } = subscription;
    const candidates =
      subscription.filter === undefined
        ? [...(entity?.variables ?? []), ...variables.sceneVariables, ...game.globalVariables]
        : [variables.findVariable(subscription.filter as string, entity)];
    subscription.watchedVariables = candidates.flatMap((variable) =>
      variable ? { variable, lastValue: copyValue(variable) } : [],
    );
  }

  /** Scripts write variables directly, so changes are found by comparison. */
  pollVariables(): void {
    const subscriptions = this.world.scripts.listSubscriptions('variableChange');
    for (let index = 0; index < subscriptions.length; index += 1) {
      const subscription = subscriptions.get(index);
      const watches = subscription.watchedVariables;
      for (let watchIndex = 0; watches && watchIndex < watches.length; watchIndex += 1) {
        const watch = watches[watchIndex];
        const { record, value } = watch.variable;
        if (!subscription.isListening || isDeepEqual(value, watch.lastValue)) continue;
        watch.lastValue = copyValue(watch.variable);
        this.world.scripts.invoke(
          subscription,
          record.name,
          Array.isArray(value) ? convertToText(value) : value,
        );
      }
    }
  }

  pollViewExits(): void {
    const subscriptions = this.world.scripts.listSubscriptions('leaveView');
    for (let index = 0; index < subscriptions.length; index += 1) {
      const subscription = subscriptions.get(index);
      const { entity } = subscription;
      if (!entity || !subscription.isListening) continue;
      const { wasInView } = subscription;
      subscription.wasInView = this.world.camera.isInView(entity);
      if (wasInView && !subscription.wasInView) this.world.scripts.invoke(subscription);
    }
  }
}
