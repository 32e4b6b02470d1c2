import type { SwipeDirection } from '../../catalog/gameplay/coreEvents';
import type { Game } from '../../runtime/Game';
import { createVector, getLength } from '../../runtime/vectorMath';

const PRESS_DEFLECTION = 0.5;
const stick = createVector();

/** Reads one of four directions from swipes, or from a stick action. */
export class DirectionInput {
  /** The direction that the stick is held in. */
  held: SwipeDirection | null = null;

  /** Returns the direction that was swiped or newly pressed in this step. */
  readPressed({ input }: Game, moveAction: string): SwipeDirection | null {
    const previous = this.held;
    const { x, y } = input.getStick(moveAction, stick);
    if (getLength(stick) < PRESS_DEFLECTION) this.held = null;
    else if (Math.abs(x) > Math.abs(y)) this.held = x > 0 ? 'right' : 'left';
    else this.held = y > 0 ? 'up' : 'down';
    return input.pointers.swipe ?? (this.held === previous ? null : this.held);
  }
}
