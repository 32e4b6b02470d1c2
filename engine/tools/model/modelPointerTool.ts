import { findTouchedHandle } from '../../editor/geometry/screenPoints';
import type { GizmoFrame, GizmoHandle } from '../../editor/gizmos/gizmoHandles';
import { getSnapSteps } from '../../editor/gizmos/snapping';
import { trackGizmoDrag } from '../../editor/gizmos/trackGizmoDrag';
import { applyTransformDelta } from '../../editor/gizmos/transformDelta';
import type { Drag, PointerTool } from '../../editor/input/pointerTool';
import { beginNavigationDrag } from '../../editor/tools/navigationDrag';
import { createIdentityMatrix } from '../../math/matrix4';
import type { Vector2 } from '../../project/primitives';
import { createDocumentDrag } from '../createDocumentDrag';
import { transformFace } from './faceEdits';
import type { ModelEditor } from './ModelEditor';
import { findGizmoFrame, listModelHandles } from './modelGizmo';
import { listPartHits } from './partGeometry';

function beginGizmoDrag(
  editor: ModelEditor,
  frame: GizmoFrame,
  handle: GizmoHandle,
  startPoint: Vector2,
): Drag {
  const { projection } = editor;
  const { isSnapping, gridStep, camera } = editor.state.getState();
  const snapSteps = getSnapSteps(isSnapping ? gridStep : null, camera.pixelsPerMeter);
  const trackDelta = trackGizmoDrag(handle, { projection, frame, startPoint, snapSteps });
  const face = editor.findSelectedFace();
  const parts = editor.listSelectedParts();
  const drag = createDocumentDrag(editor.history, (point) => {
    const delta = trackDelta(point);
    if (!delta) return null;
    const changedParts = face
      ? [transformFace(face, delta)]
      : parts.map((part) => ({
          ...part,
          transform: applyTransformDelta(part.transform, createIdentityMatrix(), delta),
        }));
    editor.state.setState({ dragDelta: delta });
    return { parts: editor.mergeParts(changedParts) };
  });
  const endDrag = (end: () => void) => () => {
    end();
    editor.state.setState({ dragDelta: null });
  };
  return { update: drag.update, finish: endDrag(drag.finish), cancel: endDrag(drag.cancel) };
}

function beginDrag(editor: ModelEditor, startPoint: Vector2): Drag {
  const frame = findGizmoFrame(editor);
  const handle = findTouchedHandle(listModelHandles(editor), startPoint, ({ points }) => points);
  return frame && handle
    ? beginGizmoDrag(editor, frame, handle, startPoint)
    : beginNavigationDrag(editor, startPoint);
}

function handleTap(editor: ModelEditor, point: Vector2): void {
  const hits = listPartHits(editor.parts, editor.projection.getRay(point));
  const hit = hits.at(0);
  if (editor.selection.getState().isFaceMode) {
    editor.selection.setState(
      hit ? { partIds: [hit.part.id], faceIndex: hit.faceIndex } : { faceIndex: null },
    );
  } else if (hit) {
    editor.pickPart(hit.part);
  } else {
    editor.selectParts([]);
  }
}

/** A tap selects, a drag of a handle transforms the selection, and any other drag turns the view. */
export function createModelPointerTool(editor: ModelEditor): PointerTool {
  return {
    beginDrag: (startPoint) => beginDrag(editor, startPoint),
    handleTap: (point) => handleTap(editor, point),
    handleLongPress: () => false,
  };
}
