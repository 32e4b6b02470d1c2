import type { Vector2 } from '../../project/primitives';
import type { SlicedEdit } from '../../project/ProjectReader';
import type { SceneEditor } from '../SceneEditor';
import type { Drag } from './pointerTool';

/** Like `createEditDrag`, but a move only calls `updatePreview`, and the release applies `edit` in slices. */
export function createDeferredEditDrag(
  { history, events }: SceneEditor,
  updatePreview: (point: Vector2) => void,
  edit: SlicedEdit<void>,
): Drag {
  // An undo by another finger ends the gesture, which discards the drag.
  history.beginGesture();
  return {
    update(point) {
      if (history.isGestureActive) updatePreview(point);
    },
    finish() {
      if (!history.isGestureActive) return;
      history.commitGesture();
      history.applyEditInSlices(edit).catch((error: unknown) => events.emit('editError', error));
    },
    cancel: () => history.cancelGesture(),
  };
}
