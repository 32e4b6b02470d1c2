import type { ElementClipboard } from '../../project/edits/clipboardEdits';
import {
  copyElements,
  copyElementsInSteps,
  duplicateElements,
  pasteElements,
} from '../../project/edits/clipboardEdits';
import { updateElement } from '../../project/edits/elementEdits';
import { groupElements, removeElements, ungroupElement } from '../../project/edits/hierarchyEdits';
import type { Vector3 } from '../../project/primitives';
import type { SlicedEdit } from '../../project/ProjectReader';
import type { ElementOverrides } from '../../project/records/elementOverrides';
import { mapInSteps } from '../../tasks/steps';
import { offsetDuplicate } from '../../ui/editor/insertWidget';
import { getBoundsSize } from '../geometry/boxes';
import { scaleVector, ZERO_VECTOR } from '../geometry/vectors';
import { snapValue } from '../gizmos/snapping';
import { getSelectionGeometryInSteps } from '../overlay/selectionGeometry';
import { getSubtreeBounds, listSubtreeEntries } from '../scene/subtreeBounds';
import type { SceneEditor } from '../SceneEditor';
import { transformElements, transformRootsInSteps } from '../tools/transformDrag';
import { getSupportHeight } from './surfacePlacement';

// Each command is one undo entry, and throws an AppError without changing anything if it is refused.
// Those that return a promise work in slices, and reject instead.

/** In metres, while snapping is off. */
const FINE_NUDGE_STEP = 0.05;
/** The fraction of the visible width beyond which a duplicate is not placed beside its original. */
const MAX_ADJACENT_FRACTION = 0.6;

/** A copy touches its original's right side, so that repeated duplicates build a row. */
function getDuplicateOffset(editor: SceneEditor): Vector3 {
  const roots = editor.listSelectedRoots();
  const { gridStep, isSnapping, camera, viewportSize } = editor.state.getState();
  const width = roots.length > 0 ? getBoundsSize(getSubtreeBounds(editor.index, roots)).x : 0;
  const fitsBeside =
    width > 0 && width * camera.pixelsPerMeter < viewportSize.width * MAX_ADJACENT_FRACTION;
  if (!fitsBeside) return { ...ZERO_VECTOR, x: gridStep };
  return { ...ZERO_VECTOR, x: isSnapping ? Math.max(gridStep, snapValue(width, gridStep)) : width };
}

/** Selects the elements whose ids `edit` returns, unless the user has selected others meanwhile. */
async function applyEditAndSelect(
  { store, history, selection }: SceneEditor,
  edit: SlicedEdit<readonly string[]>,
): Promise<void> {
  const previousIds = selection.getIds();
  const ids = await history.applyEditInSlices(edit);
  if (selection.getIds() !== previousIds) return;
  // An undo that interrupts the edit removes its elements before the promise resolves.
  selection.setIds(ids.filter((id) => store.findRecord('element', id)));
}

/** It runs as a sliced edit that changes nothing, so that no other edit can interleave with it. */
export async function copySelection({
  store,
  history,
  selection,
}: SceneEditor): Promise<ElementClipboard> {
  const ids = selection.getIds();
  const clipboard = await history.applyEditInSlices((reader) => copyElementsInSteps(reader, ids));
  if (clipboard) return clipboard;
  history.finishPendingEdit();
  return copyElements(store, ids);
}

export async function duplicateSelection(editor: SceneEditor): Promise<void> {
  editor.history.finishPendingEdit();
  const clipboard = copyElements(editor.store, editor.selection.getIds());
  if (clipboard.roots.length === 0) return;
  const offset = getDuplicateOffset(editor);
  await applyEditAndSelect(editor, function* (transaction) {
    const copyIds = yield* duplicateElements(transaction, clipboard);
    for (const id of copyIds) {
      const copy = transaction.getRecord('element', id);
      if (copy.kind === 'ui') offsetDuplicate(transaction, copy);
      else transformElements(transaction, editor.index, [copy], { type: 'move', offset });
      yield;
    }
    return copyIds;
  });
}

export function pasteClipboard(editor: SceneEditor, clipboard: ElementClipboard): Promise<void> {
  return applyEditAndSelect(editor, (transaction) =>
    pasteElements(transaction, clipboard, editor.containerId),
  );
}

export function removeSelection(editor: SceneEditor): Promise<void> {
  const ids = editor.selection.getIds();
  return applyEditAndSelect(editor, function* (transaction) {
    yield* removeElements(transaction, ids);
    return [];
  });
}

export function groupSelection(editor: SceneEditor, name: string): Promise<void> {
  const ids = editor.selection.getIds();
  return applyEditAndSelect(editor, function* (transaction) {
    const group = yield* groupElements(transaction, ids, name);
    return group ? [group.id] : [];
  });
}

export function ungroupSelection(editor: SceneEditor): Promise<void> {
  const groupIds = editor.selection.getIds();
  return applyEditAndSelect(editor, function* (transaction) {
    const childIdLists: (readonly string[])[] = [];
    for (const id of groupIds) childIdLists.push(yield* ungroupElement(transaction, id));
    return childIdLists.flat();
  });
}

export async function updateSelection(
  { history, selection }: SceneEditor,
  overrides: ElementOverrides,
): Promise<void> {
  await history.applyEditInSlices((transaction) =>
    mapInSteps(selection.getIds(), (id) => updateElement(transaction, id, overrides)),
  );
}

/** Moves the selection along the unit vector `direction`: by one grid step while snapping, else by a fine step. */
export function nudgeSelection(editor: SceneEditor, direction: Vector3): Promise<void> {
  const { isSnapping, gridStep } = editor.state.getState();
  const offset = scaleVector(direction, isSnapping ? gridStep : FINE_NUDGE_STEP);
  return editor.history.applyEditInSlices(function* (transaction) {
    const { movableRoots } = yield* getSelectionGeometryInSteps(editor);
    yield* transformRootsInSteps(transaction, editor.index, movableRoots, { type: 'move', offset });
  });
}

/** Rests each selected element on the surface below it, or on the ground plane if there is none. */
export function dropSelectionToSurface(editor: SceneEditor): Promise<void> {
  const { history, index } = editor;
  return history.applyEditInSlices(function* (transaction) {
    const { movableRoots } = yield* getSelectionGeometryInSteps(editor);
    const ignoredIds = new Set<string>();
    for (const root of movableRoots) {
      for (const { id } of listSubtreeEntries(index, [root])) ignoredIds.add(id);
      yield;
    }
    for (const root of movableRoots) {
      const bounds = getSubtreeBounds(index, [root]);
      const y = getSupportHeight(editor, bounds, ignoredIds) - bounds.min.y;
      const offset = { ...ZERO_VECTOR, y };
      yield* transformRootsInSteps(transaction, index, [root], { type: 'move', offset });
    }
  });
}
