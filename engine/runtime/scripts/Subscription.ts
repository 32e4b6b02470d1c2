import type { EventHandlerDefinition, ScriptInstance } from '../../compiler/programInterface';
import { normalizeKeyCode } from '../input/keyCodes';
import type { Variable } from '../Variable';
import type { Entity } from '../world/Entity';

export interface RunningScript {
  readonly instance: ScriptInstance;
  /** That of `instance`. */
  readonly state: unknown;
  /** Null for a scene's blocks. */
  readonly entity: Entity | null;
  isStopped: boolean;
  /** Whether it is not stopped and its entity is active. Loops over all scripts read only this. */
  isListening: boolean;
}

/** An event has at most one filter. */
function findFilter({ filters }: EventHandlerDefinition): unknown {
  for (const name in filters) return filters[name];
  return undefined;
}

/** One handler of one running script. */
export class Subscription {
  /** The value of the event's filter, or undefined if every occurrence matches. */
  readonly filter: unknown;
  /** How many runs of the handler are waiting now. */
  waitingCount = 0;
  /** What a polled event remembers between steps: the time, the variable's value or whether it was in view. */
  elapsedSeconds = 0;
  wasInView = false;
  watchedVariables: { variable: Variable; lastValue: unknown }[] | null = null;

  constructor(
    readonly script: RunningScript,
    readonly handler: EventHandlerDefinition,
  ) {
    const filter = findFilter(handler);
    const isWildcard =
      filter === null || filter === '' || (handler.eventKey === 'swipe' && filter === 'any');
    this.filter = isWildcard ? undefined : filter;
  }

  isListening(): boolean {
    return this.script.isListening;
  }

  /** `subject` is the first value of the event's payload. */
  matchesFilter(subject: unknown): boolean {
    const { filter } = this;
    const { entity } = this.script;
    switch (this.handler.eventKey) {
      case 'collisionBegin':
      case 'collisionEnd':
      case 'overlapBegin':
      case 'overlapEnd':
        return filter === undefined || (subject as Entity).matchesTag(filter as string);
      case 'buttonClick':
      case 'widgetChange': {
        const widget = subject as Entity;
        if (filter === undefined) return entity?.kind !== 'ui' || widget.isWithin(entity);
        return (entity?.scope ?? widget.world.scope).findEntity(filter as string) === widget;
      }
      case 'keyDown':
      case 'keyUp':
        return filter === undefined || normalizeKeyCode(filter as string) === subject;
      default:
        return filter === undefined || filter === subject;
    }
  }
}
