import type { Vector2 } from '../../project/primitives';
import type { ProjectHistory } from '../../project/ProjectHistory';
import type { Transaction } from '../../project/ProjectReader';
import type { Drag } from './pointerTool';

/** Begins a gesture, and returns the drag whose edits together are one undo entry. */
export function createEditDrag(
  history: ProjectHistory,
  edit: (transaction: Transaction, point: Vector2) => void,
): Drag {
  history.beginGesture();
  return {
    update(point) {
      // An undo by another finger ends the gesture; later edits would each be an entry.
      if (history.isGestureActive) history.applyEdit((transaction) => edit(transaction, point));
    },
    finish: () => history.commitGesture(),
    cancel: () => history.cancelGesture(),
  };
}
