import { getBoundsCenter } from '../../editor/geometry/boxes';
import {
  mapAxes,
  normalizeVector,
  subtractVectors,
  UNIT_VECTORS,
} from '../../editor/geometry/vectors';
import type { GizmoFrame, GizmoHandle } from '../../editor/gizmos/gizmoHandles';
import { listGizmoHandles } from '../../editor/gizmos/gizmoHandles';
import type { Bounds } from '../../math/elementBounds';
import { composeTransform, transformDirection } from '../../math/matrix4';
import { AXES } from '../../runtime/vectorMath';
import { getFaceBounds } from './faceEdits';
import type { Part } from './modelDocument';
import type { ModelEditor } from './ModelEditor';
import { getPartsBounds, getShapeBounds } from './partGeometry';

/** Returns the frame at the part's own origin and axes. */
export function createPartFrame({ transform, shape }: Part): GizmoFrame {
  const matrix = composeTransform(transform);
  const [x, y, z] = AXES.map((axis) =>
    normalizeVector(transformDirection(matrix, UNIT_VECTORS[axis])),
  );
  const bounds = getShapeBounds(shape);
  const [min, max] = [bounds.min, bounds.max].map((corner) =>
    mapAxes((axis) => corner[axis] * Math.abs(transform.scale[axis])),
  );
  return {
    dimension: '3d',
    origin: transform.pos,
    axes: { x, y, z },
    extents: { min, max },
    canStretch: true,
  };
}

function createWorldFrame(bounds: Bounds, canStretch: boolean): GizmoFrame {
  const origin = getBoundsCenter(bounds);
  const extents = {
    min: subtractVectors(bounds.min, origin),
    max: subtractVectors(bounds.max, origin),
  };
  return { dimension: '3d', origin, axes: UNIT_VECTORS, extents, canStretch };
}

/** Returns the frame of the selected face or parts, or null if nothing is selected. */
export function findGizmoFrame(editor: ModelEditor): GizmoFrame | null {
  if (editor.selection.getState().isFaceMode) {
    const face = editor.findSelectedFace();
    return face && createWorldFrame(getFaceBounds(face), true);
  }
  const parts = editor.listSelectedParts();
  if (parts.length === 0) return null;
  return parts.length === 1
    ? createPartFrame(parts[0])
    : createWorldFrame(getPartsBounds(parts), false);
}

export function listModelHandles(editor: ModelEditor): GizmoHandle[] {
  const frame = findGizmoFrame(editor);
  return frame ? listGizmoHandles(editor.projection, frame, editor.state.getState().gizmoMode) : [];
}
