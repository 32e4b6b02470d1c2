import type { GameWidget } from './GameWidget';
import type { WidgetTouch } from './widgetTouches';
import { createWidgetTouch, findScroller } from './widgetTouches';

/** In interface units. A longer vertical drag scrolls instead of pressing. */
const SCROLL_THRESHOLD = 24;
/** The weight of the latest tick in the speed at which a released container coasts. */
const SPEED_SMOOTHING = 0.5;

/** A pointer that went down on a widget. It operates that widget, or scrolls the container around it. */
export class WidgetPointer {
  private touch: WidgetTouch | null;
  private readonly scroller: GameWidget | null;
  private isScrolling = false;
  private previousY: number;
  private scrolledDistance = 0;
  private scrollSpeed = 0;

  constructor(
    readonly widget: GameWidget,
    x: number,
    private readonly startY: number,
  ) {
    const keepsDrags = widget.props.widget === 'slider' || widget.props.widget === 'joystick';
    this.scroller = keepsDrags ? null : (findScroller(widget) as GameWidget | null);
    if (this.scroller) this.scroller.scrollSpeed = 0;
    this.previousY = startY;
    this.touch = createWidgetTouch(widget, x, startY);
    this.touch?.move(x, startY);
  }

  move(x: number, y: number): void {
    if (this.scroller && !this.isScrolling && Math.abs(y - this.startY) > SCROLL_THRESHOLD) {
      this.isScrolling = true;
      this.touch?.finish(true);
      this.touch = null;
    }
    this.touch?.move(x, y);
    if (!this.scroller || !this.isScrolling) return;
    this.scroller.scrollOffset += this.previousY - y;
    this.scrolledDistance += this.previousY - y;
    this.previousY = y;
  }

  measureScrollSpeed(deltaSeconds: number): void {
    this.scrollSpeed += (this.scrolledDistance / deltaSeconds - this.scrollSpeed) * SPEED_SMOOTHING;
    this.scrolledDistance = 0;
  }

  finish(isCanceled: boolean): void {
    this.touch?.finish(isCanceled);
    if (this.scroller && !isCanceled) this.scroller.scrollSpeed = this.scrollSpeed;
  }
}
