import { listBoundsOutlines } from '../../editor/geometry/boxes';
import { getFramePoint } from '../../editor/gizmos/gizmoHandles';
import { createGizmoShape } from '../../editor/overlay/gizmoShapes';
import { listGridShapes } from '../../editor/overlay/gridShapes';
import type { OverlayShape } from '../../editor/overlay/overlayShapes';
import { projectLines } from '../../editor/overlay/overlayShapes';
import type { Vector3 } from '../../project/primitives';
import { listFaceSegments } from './faceEdits';
import type { ModelEditor } from './ModelEditor';
import { createPartFrame, listModelHandles } from './modelGizmo';

function listSelectionOutlines(editor: ModelEditor): Vector3[][] {
  if (editor.selection.getState().isFaceMode) {
    const face = editor.findSelectedFace();
    return face ? listFaceSegments(face) : [];
  }
  return editor
    .listSelectedParts()
    .map(createPartFrame)
    .flatMap((frame) =>
      listBoundsOutlines(frame.extents).map((outline) =>
        outline.map((offset) => getFramePoint(frame, offset)),
      ),
    );
}

/** Lists what the canvas draws over the model, from the back to the front. */
export function buildModelOverlay(editor: ModelEditor): OverlayShape[] {
  const { projection } = editor;
  return [
    ...(projection.camera.isOrthographic
      ? listGridShapes(projection, editor.state.getState().gridStep)
      : []),
    projectLines(projection, 'selection', listSelectionOutlines(editor)),
    ...listModelHandles(editor).map(createGizmoShape),
  ];
}
