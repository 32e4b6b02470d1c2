import type { Vector3 } from '../../project/primitives';
import type { Steps } from '../../tasks/steps';
import { runAllSteps, runSlice, yieldToEventLoop } from '../../tasks/steps';
import { listBoundsOutlines } from '../geometry/boxes';
import type { GizmoFrame } from '../gizmos/gizmoHandles';
import { getFramePoint } from '../gizmos/gizmoHandles';
import {
  createGizmoFrame,
  createGizmoFrameInSteps,
  listMovableRoots,
  transformGizmoFrame,
} from '../gizmos/selectionFrame';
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

const EMPTY_GEOMETRY: SelectionGeometry = { outlines: [], movableRoots: [], gizmoFrame: null };

interface GeometryCache {
  selectedIds: readonly string[];
  revision: number;
  /** Null until it has been computed. */
  geometry: SelectionGeometry | null;
  hasStartedLoading: boolean;
}

const cachesByEditor = new WeakMap<SceneEditor, GeometryCache>();

function listFrameOutlines(frame: GizmoFrame): Vector3[][] {
  return listBoundsOutlines(frame.extents).map((outline) =>
    outline.map((offset) => getFramePoint(frame, offset)),
  );
}

function listEntryOutlines(editor: SceneEditor, entry: SceneEntry): Vector3[][] {
  if (!entry.hasSurface && !editor.store.hasChildren(entry.id)) return [];
  return listFrameOutlines(createGizmoFrame(editor, [entry]));
}

function* createSelectionGeometry(editor: SceneEditor): Steps<SelectionGeometry> {
  const entries = editor.index.listEntries(editor.selection.getIds());
  const movableRoots = yield* listMovableRoots(editor);
  const gizmoFrame =
    movableRoots.length > 0 ? yield* createGizmoFrameInSteps(editor, movableRoots) : null;
  if (entries.length <= MAX_OUTLINED_ELEMENT_COUNT)
    return {
      movableRoots,
      gizmoFrame,
      outlines: entries.flatMap((entry) => listEntryOutlines(editor, entry)),
    };
  const hasOnlyMovableEntries = entries.every(({ isLocked }) => !isLocked);
  const outlinedFrame =
    gizmoFrame && hasOnlyMovableEntries
      ? gizmoFrame
      : yield* createGizmoFrameInSteps(editor, entries);
  return { movableRoots, gizmoFrame, outlines: listFrameOutlines(outlinedFrame) };
}

function getCurrentCache(editor: SceneEditor): GeometryCache {
  const selectedIds = editor.selection.getIds();
  const { revision } = editor.index;
  const previousCache = cachesByEditor.get(editor);
  if (previousCache?.selectedIds === selectedIds && previousCache.revision === revision)
    return previousCache;
  const cache = { selectedIds, revision, geometry: null, hasStartedLoading: false };
  cachesByEditor.set(editor, cache);
  return cache;
}

/**
 * The result is reused until the selection or the scene changes, so a camera move does not compute
 * it. The project must not change between two steps.
 */
export function* getSelectionGeometryInSteps(editor: SceneEditor): Steps<SelectionGeometry> {
  const cache = getCurrentCache(editor);
  cache.geometry ??= yield* createSelectionGeometry(editor);
  return cache.geometry;
}

export function getSelectionGeometry(editor: SceneEditor): SelectionGeometry {
  return runAllSteps(getSelectionGeometryInSteps(editor));
}

/** Fills `cache` in slices, and then emits `invalidate`. A change of the selection or the project aborts it. */
async function loadGeometry(editor: SceneEditor, cache: GeometryCache): Promise<void> {
  cache.hasStartedLoading = true;
  // The index of a disposed editor no longer follows the store.
  const { revision } = editor.store;
  const steps = getSelectionGeometryInSteps(editor);
  if (runSlice(steps).done) return;
  do {
    await yieldToEventLoop();
    if (getCurrentCache(editor) !== cache || editor.store.revision !== revision) return;
  } while (!cache.geometry && !runSlice(steps).done);
  editor.events.emit('invalidate');
}

/**
 * Like `getSelectionGeometry`, except for a large selection: its geometry is empty while it is
 * computed in slices, and follows a drag, which edits nothing until its release.
 */
export function getDisplayedSelectionGeometry(editor: SceneEditor): SelectionGeometry {
  if (!isLargeSelection(editor.selection.getIds())) return getSelectionGeometry(editor);
  const cache = getCurrentCache(editor);
  if (!cache.hasStartedLoading) void loadGeometry(editor, cache);
  const geometry = cache.geometry ?? EMPTY_GEOMETRY;
  const { dragDelta } = editor.state.getState();
  if (!editor.history.isGestureActive || !dragDelta || !geometry.gizmoFrame) return geometry;
  const gizmoFrame = transformGizmoFrame(geometry.gizmoFrame, dragDelta);
  return { ...geometry, gizmoFrame, outlines: listFrameOutlines(gizmoFrame) };
}
