import { PooledList } from '../PooledList';
import type { InputEvent, PointerPhase } from './inputEvents';

/** Has the fields of every type of `InputEvent`. Those of other types than `type` are stale. */
class QueuedEvent {
  type: InputEvent['type'] = 'tilt';
  phase: PointerPhase = 'move';
  id = 0;
  index = 0;
  code = '';
  action = '';
  isDown = false;
  x = NaN;
  y = NaN;
}

/** The input events that await the next tick. Their objects are reused after `clear`. */
export class InputQueue {
  private readonly events = new PooledList(() => new QueuedEvent());

  get length(): number {
    return this.events.length;
  }

  get(index: number): InputEvent {
    return this.events.get(index);
  }

  /** Returns the event at the end of the queue, whose fields of `type` the caller must set. */
  append(type: InputEvent['type']): QueuedEvent {
    const last = this.events.getLast();
    // Tilt arrives continuously, also while the game is suspended.
    const event = type === 'tilt' && last?.type === 'tilt' ? last : this.events.append();
    event.type = type;
    return event;
  }

  appendPointer(phase: PointerPhase, id: number, x: number, y: number): void {
    const event = this.appendPosition('pointer', x, y);
    event.phase = phase;
    event.id = id;
  }

  appendPosition(type: InputEvent['type'], x: number, y: number): QueuedEvent {
    const event = this.append(type);
    event.x = x;
    event.y = y;
    return event;
  }

  clear(): void {
    this.events.clear();
  }
}
