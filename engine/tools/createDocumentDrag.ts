import type { Drag } from '../editor/input/pointerTool';
import type { Vector2 } from '../project/primitives';
import type { DocumentHistory } from './DocumentHistory';

/** Begins a gesture, and returns the drag that is one undo entry. A null from `getDocument` changes nothing. */
export function createDocumentDrag<Document>(
  history: DocumentHistory<Document>,
  getDocument: (point: Vector2) => Document | null,
): Drag {
  history.beginGesture();
  return {
    update(point) {
      // An undo by another finger ends the gesture.
      const document = history.isGestureActive ? getDocument(point) : null;
      if (document) history.setDocument(document);
    },
    finish: history.commitGesture,
    cancel: history.cancelGesture,
  };
}
