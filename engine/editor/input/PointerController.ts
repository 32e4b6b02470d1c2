import type { Vector2 } from '../../project/primitives';
import { getMidpoint, getScreenDistance } from '../geometry/screenPoints';
import type { Drag, Pinch, PointerTool } from './pointerTool';

/** A pointer that stays within this distance, in dp, taps instead of dragging. */
export const DRAG_THRESHOLD = 6;
export const LONG_PRESS_MILLISECONDS = 500;

export interface PointerSample extends Vector2 {
  id: number;
}

type PointerState =
  | { name: 'idle' }
  | { name: 'pressing'; startPoint: Vector2; timer: ReturnType<typeof setTimeout> }
  | { name: 'dragging'; drag: Drag }
  /** Lasts until every pointer is up, so that the last finger of a pinch never edits. */
  | { name: 'navigating' };

/** Turns pointer events into taps, long presses and drags for a tool, and two pointers into pinches. */
export class PointerController {
  private state: PointerState = { name: 'idle' };
  private readonly pointsById = new Map<number, Vector2>();

  constructor(
    private readonly getTool: () => PointerTool,
    private readonly applyPinch: (pinch: Pinch) => void,
  ) {}

  handlePointerDown({ id, x, y }: PointerSample): void {
    const startPoint = { x, y };
    this.pointsById.set(id, startPoint);
    this.cancelState();
    this.state =
      this.pointsById.size > 1
        ? { name: 'navigating' }
        : {
            name: 'pressing',
            startPoint,
            timer: setTimeout(() => this.handleLongPress(startPoint), LONG_PRESS_MILLISECONDS),
          };
  }

  /** `samples` holds the pointers that moved in one event. */
  handlePointerMove(samples: readonly PointerSample[]): void {
    const previousPoints = [...this.pointsById.values()];
    for (const { id, x, y } of samples) {
      if (this.pointsById.has(id)) this.pointsById.set(id, { x, y });
    }
    const [point, secondPoint] = this.pointsById.values();
    if (secondPoint) {
      const previousDistance = getScreenDistance(previousPoints[0], previousPoints[1]);
      this.applyPinch({
        from: getMidpoint(previousPoints[0], previousPoints[1]),
        to: getMidpoint(point, secondPoint),
        zoomFactor:
          Math.max(getScreenDistance(point, secondPoint), 1) / Math.max(previousDistance, 1),
      });
      return;
    }
    if (
      this.state.name === 'pressing' &&
      getScreenDistance(point, this.state.startPoint) > DRAG_THRESHOLD
    ) {
      clearTimeout(this.state.timer);
      this.state = { name: 'dragging', drag: this.getTool().beginDrag(this.state.startPoint) };
    }
    if (this.state.name === 'dragging') this.state.drag.update(point);
  }

  handlePointerUp(id: number): void {
    this.pointsById.delete(id);
    if (this.pointsById.size > 0) return;
    const { state } = this;
    this.state = { name: 'idle' };
    if (state.name === 'dragging') state.drag.finish();
    if (state.name === 'pressing') {
      clearTimeout(state.timer);
      this.getTool().handleTap(state.startPoint);
    }
  }

  /** Abandons the current touch, as when the system takes it or the view is removed. */
  cancelPointers(): void {
    this.pointsById.clear();
    this.cancelState();
  }

  private cancelState(): void {
    const { state } = this;
    this.state = { name: 'idle' };
    if (state.name === 'pressing') clearTimeout(state.timer);
    if (state.name === 'dragging') state.drag.cancel();
  }

  private handleLongPress(point: Vector2): void {
    if (this.getTool().handleLongPress(point)) this.cancelPointers();
  }
}
