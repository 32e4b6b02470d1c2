import { findEvent } from '../../../catalog/gameplay/gameplayCatalog';
import { createCheckedConstant, createGameplayCall } from '../checkedExpressions';
import type { CheckedEvent } from '../checkedNodes';

/** The events of one class, by event key. Those with the same key share a handler, in order. */
export type HandlerPlan = Map<string, CheckedEvent[]>;

/** While a handler of one of these waits, the runtime does not start it again. */
const CONTINUOUS_EVENT_KEYS = new Set(['update', 'fixedUpdate', 'drag']);

/** Returns undefined if the event matches every occurrence. */
export function findFilterValue({
  eventKey,
  filters,
}: CheckedEvent): string | number | boolean | undefined {
  const [value] = Object.values(filters) as (string | number | boolean)[];
  return eventKey === 'swipe' && value === 'any' ? undefined : value;
}

/** Code cannot give `interval` a period, so each period becomes a repeating timer. */
function replaceIntervals(events: readonly CheckedEvent[]): CheckedEvent[] {
  const getPeriod = (event: CheckedEvent) => Number(findFilterValue(event) ?? 1);
  const getTimerName = (period: number) => `every ${period} s`;
  const intervals = events.filter(({ eventKey }) => eventKey === 'interval');
  if (intervals.length === 0) return [...events];
  const { record } = intervals[0];
  const timerStarts = [...new Set(intervals.map(getPeriod))].map((period) => ({
    kind: 'evaluate' as const,
    blockId: record.id,
    expression: createGameplayCall(
      'startTimer',
      ...[getTimerName(period), period, true].map(createCheckedConstant),
    ),
  }));
  const start: CheckedEvent = {
    ...intervals[0],
    record: { ...record, comment: undefined },
    eventKey: 'start',
    filters: {},
    body: timerStarts,
    canWait: false,
  };
  return [
    start,
    ...events.map((event) =>
      event.eventKey === 'interval'
        ? { ...event, eventKey: 'timer', filters: { name: getTimerName(getPeriod(event)) } }
        : event,
    ),
  ];
}

/** An element can have two tags, but an occurrence has only one key, message or widget. */
function areExclusive(first: CheckedEvent, second: CheckedEvent): boolean {
  const [firstValue, secondValue] = [first, second].map(findFilterValue);
  return (
    findEvent(first.eventKey)?.filters[0]?.type !== 'tag' &&
    firstValue !== undefined &&
    secondValue !== undefined &&
    firstValue !== secondValue
  );
}

/** Whether a wait in one of two events would hold up the other, if they shared a handler. */
function canDelay(earlier: CheckedEvent, later: CheckedEvent): boolean {
  return (
    (earlier.canWait && !areExclusive(earlier, later)) ||
    (later.canWait && CONTINUOUS_EVENT_KEYS.has(later.eventKey))
  );
}

/** Puts events into as few classes as lets them run concurrently, as they do as blocks. */
export function planHandlers(events: readonly CheckedEvent[]): HandlerPlan[] {
  const plans: HandlerPlan[] = [new Map()];
  for (const event of replaceIntervals(events)) {
    const listSiblings = (plan: HandlerPlan) => plan.get(event.eventKey) ?? [];
    const plan =
      plans.find(
        (candidate) => !listSiblings(candidate).some((earlier) => canDelay(earlier, event)),
      ) ?? new Map();
    if (!plans.includes(plan)) plans.push(plan);
    plan.set(event.eventKey, [...listSiblings(plan), event]);
  }
  return plans;
}
