import type { PropertySet, PropertyValues } from '../../catalog/propertyDeclarations';
import { Behavior } from '../Behavior';
import type { BehaviorDeclaration } from '../behaviorDeclarations';
import { declareOptions } from './parameters';

export const TRIGGER_PROPERTIES = {
  trigger: declareOptions(['start', 'tap', 'touch', 'damage', 'message', 'manual']),
  message: { type: 'text', default: '', visibleWhen: { trigger: ['message'] } },
} as const;

type TriggeredDeclaration = BehaviorDeclaration & { properties: typeof TRIGGER_PROPERTIES };

const TRIGGER_BY_EVENT = new Map([
  ['tap', 'tap'],
  ['collisionBegin', 'touch'],
  ['overlapBegin', 'touch'],
  ['health.damaged', 'damage'],
  ['message', 'message'],
]);

/** An effect that plays when its `trigger` occurs, or when a script calls `play`. */
export abstract class TriggeredBehavior<
  Declaration extends TriggeredDeclaration,
> extends Behavior<Declaration> {
  abstract play(): void;

  override start(): void {
    const { trigger } = this.getTriggerParams();
    if (trigger === 'touch') this.entity.body?.reportContacts();
    if (trigger === 'start') this.play();
  }

  override acceptsPointers(): boolean {
    return this.getTriggerParams().trigger === 'tap';
  }

  override onEvent(eventKey: string, subject: unknown): void {
    const { trigger, message } = this.getTriggerParams();
    if (
      TRIGGER_BY_EVENT.get(eventKey) === trigger &&
      (trigger !== 'message' || message === '' || message === subject)
    )
      this.play();
  }

  private getTriggerParams(): PropertyValues<PropertySet<typeof TRIGGER_PROPERTIES>> {
    return this.params as unknown as PropertyValues<PropertySet<typeof TRIGGER_PROPERTIES>>;
  }
}
