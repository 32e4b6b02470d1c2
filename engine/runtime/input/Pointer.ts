import type { Entity } from '../world/Entity';
import type { PointerInput } from './inputEvents';

/**
 * A finger or mouse button that is down on the world. Positions are in viewport pixels. A later
 * press reuses the object, unless a `PointerReference` holds it.
 */
export class Pointer {
  id = 0;
  startX = NaN;
  startY = NaN;
  x = NaN;
  y = NaN;
  /** The movement since the previous step, in pixels of the design resolution. */
  deltaX = NaN;
  deltaY = NaN;
  /** The entity that the press landed on, among those that listen. */
  target: Entity | null = null;
  isDown = false;
  isCanceled = false;
  /** Whether it has moved too far to be a tap. */
  isDragging = false;
  hasSwiped = false;
  referenceCount = 0;

  beginPress({ id, x, y }: PointerInput, target: Entity | null): void {
    this.id = id;
    this.startX = this.x = x;
    this.startY = this.y = y;
    this.deltaX = this.deltaY = 0;
    this.target = target;
    this.isDown = true;
    this.isCanceled = this.isDragging = this.hasSwiped = false;
  }
}

/** Keeps a pointer from being reused, for a behavior that may learn of its release only later. */
export class PointerReference {
  private pointer: Pointer | null = null;

  get current(): Pointer | null {
    return this.pointer;
  }

  set current(pointer: Pointer | null) {
    if (this.pointer) this.pointer.referenceCount -= 1;
    if (pointer) pointer.referenceCount += 1;
    this.pointer = pointer;
  }
}
