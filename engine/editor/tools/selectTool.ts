import { listAncestors } from '../../project/elementTree';
import type { Vector2 } from '../../project/primitives';
import { findTouchedHandle, getScreenDistance } from '../geometry/screenPoints';
import type { GizmoHandle } from '../gizmos/gizmoHandles';
import { listGizmoHandles } from '../gizmos/gizmoHandles';
import { isLargeSelection } from '../largeSelection';
import { getSelectionGeometry } from '../overlay/selectionGeometry';
import type { Drag, PointerTool } from '../input/pointerTool';
import type { SceneHit } from '../scene/picking';
import { getSelectionTargetId, listHits } from '../scene/picking';
import type { SceneEditor } from '../SceneEditor';
import { beginMarqueeDrag } from './marqueeDrag';
import { beginNavigationDrag } from './navigationDrag';
import { beginTransformDrag } from './transformDrag';

/** A tap within this distance, in dp, of the previous one selects the next element beneath. */
const REPEATED_TAP_DISTANCE = 20;
const FREE_MOVE_HANDLE: GizmoHandle = { type: 'moveFreely', points: [] };

export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

function findGizmoHandle(editor: SceneEditor, point: Vector2): GizmoHandle | undefined {
  const { gizmoFrame } = getSelectionGeometry(editor);
  if (!gizmoFrame) return undefined;
  const handles = listGizmoHandles(
    editor.projection,
    gizmoFrame,
    editor.state.getState().gizmoMode,
  );
  return findTouchedHandle(handles, point, ({ points }) => points);
}

function isInSelection({ store, selection }: SceneEditor, { entry }: SceneHit): boolean {
  const selectedIds = selection.getIds();
  return [entry.element, ...listAncestors(store, entry.element)].some(({ id }) =>
    selectedIds.includes(id),
  );
}

/** An element that fills the view leaves no empty space to pan from, so a drag moves it only once it is selected. */
function isBackdrop({ projection }: SceneEditor, { entry }: SceneHit): boolean {
  const { left, top, right, bottom } = projection.projectBounds(entry.worldBounds);
  return (
    entry.element.kind === 'tilemap' ||
    right - left > projection.size.width ||
    bottom - top > projection.size.height
  );
}

function beginDrag(editor: SceneEditor, startPoint: Vector2): Drag {
  // A transform would have to complete the pending edit first, which blocks the thread.
  if (editor.history.hasPendingEdit && isLargeSelection(editor.selection.getIds()))
    return beginNavigationDrag(editor, startPoint);
  const handle = findGizmoHandle(editor, startPoint);
  if (handle) return beginTransformDrag(editor, handle, startPoint);
  const hits = listHits(editor, startPoint);
  const selectedHit = hits.find((hit) => isInSelection(editor, hit));
  if (selectedHit)
    return beginTransformDrag(editor, FREE_MOVE_HANDLE, startPoint, selectedHit.position);
  if (editor.state.getState().isMultiSelecting) return beginMarqueeDrag(editor, startPoint);
  const [hit] = hits;
  if (!hit || editor.dimension === '3d' || isBackdrop(editor, hit))
    return beginNavigationDrag(editor, startPoint);
  editor.selection.setIds([getSelectionTargetId(editor.index, hit.entry)]);
  return beginTransformDrag(editor, FREE_MOVE_HANDLE, startPoint, hit.position);
}

function handleTap(editor: SceneEditor, point: Vector2): void {
  const { selection, state, index } = editor;
  const { isMultiSelecting, lastTapPoint } = state.getState();
  const candidateIds = [
    ...new Set(
      listHits(editor, point).flatMap(({ entry }) => [
        getSelectionTargetId(index, entry),
        entry.id,
      ]),
    ),
  ];
  const selectedIds = selection.getIds();
  state.setState({ lastTapPoint: point });
  if (candidateIds.length === 0) {
    if (!isMultiSelecting && !findGizmoHandle(editor, point)) selection.setIds([]);
  } else if (isMultiSelecting) {
    selection.setIds(toggleId(selectedIds, candidateIds[0]));
  } else {
    const isRepeated =
      lastTapPoint !== null &&
      selectedIds.length === 1 &&
      getScreenDistance(lastTapPoint, point) < REPEATED_TAP_DISTANCE;
    const nextIndex = isRepeated ? candidateIds.indexOf(selectedIds[0]) + 1 : 0;
    selection.setIds([candidateIds[nextIndex % candidateIds.length]]);
  }
}

function handleLongPress(editor: SceneEditor, point: Vector2): boolean {
  // A finger that rests on an arrow or a ring is about to drag it.
  const handle = findGizmoHandle(editor, point);
  if (handle && handle.type !== 'moveFreely') return false;
  const hits = listHits(editor, point);
  if (hits.length === 0) return false;
  if (!isInSelection(editor, hits[0]))
    editor.selection.setIds([getSelectionTargetId(editor.index, hits[0].entry)]);
  editor.events.emit('contextMenu');
  return true;
}

/** The default tool: it selects, and transforms the selection with its gizmo. */
export function createSelectTool(editor: SceneEditor): PointerTool {
  return {
    beginDrag: (startPoint) => beginDrag(editor, startPoint),
    handleTap: (point) => handleTap(editor, point),
    handleLongPress: (point) => handleLongPress(editor, point),
  };
}
