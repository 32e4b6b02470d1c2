import { createIdentityMatrix } from '../../math/matrix4';
import { updateElement } from '../../project/edits/elementEdits';
import type { Vector2, Vector3 } from '../../project/primitives';
import type { Transaction } from '../../project/ProjectReader';
import type { ElementRecord } from '../../project/records/element';
import { roundVector } from '../../project/worldTransform';
import type { Steps } from '../../tasks/steps';
import type { GizmoHandle } from '../gizmos/gizmoHandles';
import { createGizmoFrame } from '../gizmos/selectionFrame';
import type { DeltaTracker } from '../gizmos/trackGizmoDrag';
import { trackGizmoDrag } from '../gizmos/trackGizmoDrag';
import type { TransformDelta } from '../gizmos/transformDelta';
import { applyTransformDelta } from '../gizmos/transformDelta';
import { createDeferredEditDrag } from '../input/createDeferredEditDrag';
import { createEditDrag } from '../input/createEditDrag';
import type { Drag } from '../input/pointerTool';
import { isLargeSelection } from '../largeSelection';
import { getSelectionGeometry } from '../overlay/selectionGeometry';
import type { SceneEntry, SceneIndex } from '../scene/SceneIndex';
import type { SceneEditor } from '../SceneEditor';
import { beginNavigationDrag } from './navigationDrag';

/** Returns the size that a stretch should give instead of a scale, which would distort tiles, borders or corners. */
function findStretchedSize(
  transaction: Transaction,
  element: ElementRecord,
  delta: TransformDelta,
): Vector2 | null {
  if (delta.type !== 'scale' || delta.factors.x === delta.factors.y || element.kind !== 'sprite')
    return null;
  const { appearance, drawMode, size } = element.props;
  const isResizable = appearance === 'shape' || (appearance === 'image' && drawMode !== 'stretch');
  const hasOwnCollider =
    element.body !== null && (!element.body.fitsElement || element.body.shape === 'polygon');
  if (!isResizable || hasOwnCollider || transaction.hasChildren(element.id)) return null;
  const { x, y } = roundVector({ x: size.x * delta.factors.x, y: size.y * delta.factors.y, z: 0 });
  return x > 0 && y > 0 ? { x, y } : null;
}

/** Sets each of `elements` to its given state with `delta` applied. None may be an ancestor of another. */
export function transformElements(
  transaction: Transaction,
  index: SceneIndex,
  elements: readonly ElementRecord[],
  delta: TransformDelta,
): void {
  for (const element of elements) {
    const parentMatrix = index.findEntry(element.parentId)?.worldMatrix ?? createIdentityMatrix();
    const transform = applyTransformDelta(element.transform, parentMatrix, delta);
    const size = findStretchedSize(transaction, element, delta);
    if (size)
      updateElement(transaction, element.id, {
        transform: { pos: transform.pos },
        props: { size },
      });
    else transaction.putRecord({ ...element, transform });
  }
}

/** Applies `delta` to the current state of `roots`, with one step for each. It skips removed elements. */
export function* transformRootsInSteps(
  transaction: Transaction,
  index: SceneIndex,
  roots: readonly SceneEntry[],
  delta: TransformDelta,
): Steps {
  for (const { id } of roots) {
    const element = transaction.findRecord('element', id);
    if (element) transformElements(transaction, index, [element], delta);
    yield;
  }
}

/** Edits `roots` on each move. */
function createLiveDrag(
  { history, index, state }: SceneEditor,
  roots: readonly SceneEntry[],
  trackDelta: DeltaTracker,
): Drag {
  const elements = roots.map(({ element }) => element);
  return createEditDrag(history, (transaction, point) => {
    const dragDelta = trackDelta(point);
    if (!dragDelta) return;
    transformElements(transaction, index, elements, dragDelta);
    state.setState({ dragDelta });
  });
}

/** Moves only the outline and the gizmo, and edits `roots` on release. */
function createOutlineDrag(
  editor: SceneEditor,
  roots: readonly SceneEntry[],
  trackDelta: DeltaTracker,
): Drag {
  let dragDelta: TransformDelta | null = null;
  return createDeferredEditDrag(
    editor,
    (point) => {
      dragDelta = trackDelta(point) ?? dragDelta;
      editor.state.setState({ dragDelta });
    },
    function* (transaction) {
      if (dragDelta) yield* transformRootsInSteps(transaction, editor.index, roots, dragDelta);
    },
  );
}

/** Drags the selection by one of its gizmo's handles, or the view if no selected element can move. */
export function beginTransformDrag(
  editor: SceneEditor,
  handle: GizmoHandle,
  startPoint: Vector2,
  grabPosition?: Vector3,
): Drag {
  // A drag edits the stored transform, so the canvas must show that one.
  editor.requests.setState({ previewPose: null });
  const { state, projection, snapSteps } = editor;
  const { movableRoots: roots, gizmoFrame: frame } = getSelectionGeometry(editor);
  if (!frame) return beginNavigationDrag(editor, startPoint);
  // A move snaps the first element, which keeps a selection on the grid that its centre may not be on.
  const isMove = handle.type === 'moveFreely' || handle.type === 'moveAlongAxis';
  const snapOrigin = isMove ? createGizmoFrame(editor, roots.slice(0, 1)).origin : undefined;
  const trackDelta = trackGizmoDrag(handle, {
    projection,
    frame,
    startPoint,
    snapSteps,
    grabPosition,
    snapOrigin,
  });
  const createDrag = isLargeSelection(editor.selection.getIds())
    ? createOutlineDrag
    : createLiveDrag;
  const drag = createDrag(editor, roots, trackDelta);
  const endDrag = (end: () => void) => () => {
    end();
    state.setState({ dragDelta: null, lastTapPoint: null });
  };
  return { update: drag.update, finish: endDrag(drag.finish), cancel: endDrag(drag.cancel) };
}
