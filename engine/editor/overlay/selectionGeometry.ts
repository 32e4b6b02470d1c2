import type { Vector3 } from '../../project/primitives';
import { listBoundsOutlines } from '../geometry/boxes';
import type { GizmoFrame } from '../gizmos/gizmoHandles';
import { getFramePoint } from '../gizmos/gizmoHandles';
import { createGizmoFrame, listMovableRoots, transformGizmoFrame } from '../gizmos/selectionFrame';
import { isLargeSelection } from '../largeSelection';
import type { SceneEntry } from '../scene/SceneIndex';
import type { SceneEditor } from '../SceneEditor';

/** What the canvas draws for the selection, in world space. */
export interface SelectionGeometry {
  outlines: Vector3[][];
  movableRoots: readonly SceneEntry[];
  /** Null if no selected element can move. */
  gizmoFrame: GizmoFrame | null;
}

/** A larger selection has one outline around all of its elements, which bounds the cost of a frame. */
export const MAX_OUTLINED_ELEMENT_COUNT = 100;

const cachesByEditor = new WeakMap<
  SceneEditor,
  { selectedIds: readonly string[]; revision: number; geometry: SelectionGeometry }
>();

function listFrameOutlines(frame: GizmoFrame): Vector3[][] {
  return listBoundsOutlines(frame.extents).map((outline) =>
    outline.map((offset) => getFramePoint(frame, offset)),
  );
}

function listEntryOutlines(editor: SceneEditor, entry: SceneEntry): Vector3[][] {
  if (!entry.hasSurface && !editor.store.hasChildren(entry.id)) return [];
  return listFrameOutlines(createGizmoFrame(editor, [entry]));
}

function createSelectionGeometry(editor: SceneEditor): SelectionGeometry {
  const entries = editor.index.listEntries(editor.selection.getIds());
  const movableRoots = listMovableRoots(editor);
  const gizmoFrame = movableRoots.length > 0 ? createGizmoFrame(editor, movableRoots) : null;
  if (entries.length <= MAX_OUTLINED_ELEMENT_COUNT)
    return {
      movableRoots,
      gizmoFrame,
      outlines: entries.flatMap((entry) => listEntryOutlines(editor, entry)),
    };
  const hasOnlyMovableEntries = entries.every(({ isLocked }) => !isLocked);
  const outlinedFrame =
    gizmoFrame && hasOnlyMovableEntries ? gizmoFrame : createGizmoFrame(editor, entries);
  return { movableRoots, gizmoFrame, outlines: listFrameOutlines(outlinedFrame) };
}

/** The result is reused until the selection or the scene changes, so a camera move does not compute it. */
export function getSelectionGeometry(editor: SceneEditor): SelectionGeometry {
  const selectedIds = editor.selection.getIds();
  const { revision } = editor.index;
  const cache = cachesByEditor.get(editor);
  if (cache?.selectedIds === selectedIds && cache.revision === revision) return cache.geometry;
  const geometry = createSelectionGeometry(editor);
  cachesByEditor.set(editor, { selectedIds, revision, geometry });
  return geometry;
}

/** Like `getSelectionGeometry`, and follows the drag of a large selection, which edits nothing until its release. */
export function getDisplayedSelectionGeometry(editor: SceneEditor): SelectionGeometry {
  const geometry = getSelectionGeometry(editor);
  const { dragDelta } = editor.state.getState();
  const isDeferredDrag =
    editor.history.isGestureActive && isLargeSelection(editor.selection.getIds());
  if (!isDeferredDrag || !dragDelta || !geometry.gizmoFrame) return geometry;
  const gizmoFrame = transformGizmoFrame(geometry.gizmoFrame, dragDelta);
  return { ...geometry, gizmoFrame, outlines: listFrameOutlines(gizmoFrame) };
}
