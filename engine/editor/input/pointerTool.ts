import type { Vector2 } from '../../project/primitives';

/** One drag in progress. Points are in dp from the viewport's top left corner. */
export interface Drag {
  update(point: Vector2): void;
  finish(): void;
  /** Restores the state from before the drag. */
  cancel(): void;
}

/** What one pointer does. `PointerController` decides which of these a touch is. */
export interface PointerTool {
  beginDrag(startPoint: Vector2): Drag;
  handleTap(point: Vector2): void;
  /** Returns whether the press was used. If it was not, the pointer can still drag or tap. */
  handleLongPress(point: Vector2): boolean;
}

/** A movement of two pointers: their midpoint went from `from` to `to`, and their distance grew by `zoomFactor`. */
export interface Pinch {
  from: Vector2;
  to: Vector2;
  zoomFactor: number;
}
