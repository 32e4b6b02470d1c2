import type { EventHandlerDefinition, ScriptInstance } from '../../compiler/programInterface';
import { normalizeKeyCode } from '../input/keyCodes';
import type { Variable } from '../Variable';
import type { Entity } from '../world/Entity';

export interface RunningScript {
  readonly instance: ScriptInstance;
  /** Null for a scene's blocks. */
  readonly entity: Entity | null;
  isStopped: boolean;
  /** The owner's next script. */
  next: RunningScript | null;
}

/** An entity, or the scene. Its lists are linked, because two arrays would be a fifth of a spawn's memory. */
export interface ScriptOwner {
  firstScript: RunningScript | null;
  firstSubscription: Subscription | null;
}

/** Adds `node` at the end of the list that starts with `first`, and returns the list's first node. */
export function appendNode<Node extends { next: Node | null }>(
  first: Node | null,
  node: Node,
): Node {
  let last = first;
  while (last?.next) last = last.next;
  if (last) last.next = node;
  return first ?? node;
}

/** An event has at most one filter. */
function findFilter({ filters }: EventHandlerDefinition): unknown {
  for (const name in filters) return filters[name];
  return undefined;
}

/** One handler of one running script. It repeats what a call needs, so that a broadcast reads one object for each. */
export class Subscription {
  /** Whether the script is not stopped and its entity is active. */
  isListening: boolean;
  readonly entity: Entity | null;
  /** That of the script's instance. */
  readonly state: unknown;
  /** The value of the event's filter, or undefined if every occurrence matches. */
  readonly filter: unknown;
  /** How many runs of the handler are waiting now. */
  waitingCount = 0;
  /** What a polled event remembers between steps: the time, the variable's value or whether it was in view. */
  elapsedSeconds = 0;
  wasInView = false;
  watchedVariables: { variable: Variable; lastValue: unknown }[] | null = null;
  /** The owner's next subscription. */
  next: Subscription | null = null;
  private readonly isFiltered: boolean;

  constructor(
    readonly script: RunningScript,
    readonly handler: EventHandlerDefinition,
  ) {
    this.entity = script.entity;
    this.state = script.instance.state;
    this.isListening = script.entity?.isActive ?? true;
    const filter = findFilter(handler);
    const isWildcard =
      filter === null || filter === '' || (handler.eventKey === 'swipe' && filter === 'any');
    this.filter = isWildcard ? undefined : filter;
    // A widget's own handler hears only that widget and its descendants.
    this.isFiltered =
      this.filter !== undefined ||
      handler.eventKey === 'buttonClick' ||
      handler.eventKey === 'widgetChange';
  }

  /** `subject` is the first value of the event's payload. */
  matchesFilter(subject: unknown): boolean {
    return !this.isFiltered || this.applyFilter(subject);
  }

  private applyFilter(subject: unknown): boolean {
    const { filter, entity } = this;
    switch (this.handler.eventKey) {
      case 'collisionBegin':
      case 'collisionEnd':
      case 'overlapBegin':
      case 'overlapEnd':
        return (subject as Entity).matchesTag(filter as string);
      case 'buttonClick':
      case 'widgetChange': {
        const widget = subject as Entity;
        if (filter === undefined) return entity?.kind !== 'ui' || widget.isWithin(entity);
        return (entity?.scope ?? widget.world.scope).findEntity(filter as string) === widget;
      }
      case 'keyDown':
      case 'keyUp':
        return normalizeKeyCode(filter as string) === subject;
      default:
        return filter === subject;
    }
  }
}
