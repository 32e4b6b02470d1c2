import type { Vector2 } from '../../project/primitives';
import { getDotProduct } from '../../runtime/vectorMath';
import { findTouchedHandle } from '../geometry/screenPoints';
import { addVectors, mapAxes, subtractVectors } from '../geometry/vectors';
import { trackLineOffset, trackPlaneOffset } from '../gizmos/dragConstraints';
import { snapValue } from '../gizmos/snapping';
import type { HandleSet, PointHandle } from '../handles/handleSet';
import { createEditDrag } from '../input/createEditDrag';
import type { Drag, PointerTool } from '../input/pointerTool';
import type { SceneEditor } from '../SceneEditor';
import { beginNavigationDrag } from './navigationDrag';

function beginHandleDrag(
  { projection, history, snapSteps }: SceneEditor,
  { position, constraint, moveTo }: PointHandle,
  startPoint: Vector2,
): Drag {
  const trackOffset =
    constraint?.type === 'line'
      ? trackLineOffset(projection, position, startPoint, constraint.direction)
      : trackPlaneOffset(projection, position, startPoint, constraint?.normal);
  return createEditDrag(history, (transaction, point) => {
    const offset = trackOffset(point);
    if (!offset) return;
    const snapped = mapAxes((axis) =>
      Math.abs(offset[axis]) < 1e-9
        ? position[axis]
        : snapValue(position[axis] + offset[axis], snapSteps.meters),
    );
    const constrained =
      constraint?.type === 'line'
        ? addVectors(
            position,
            constraint.direction,
            getDotProduct(subtractVectors(snapped, position), constraint.direction),
          )
        : snapped;
    moveTo(transaction, constrained);
  });
}

/** Edits a collider, a path or a joint's anchors. The selection cannot change meanwhile. */
export function createHandleTool(editor: SceneEditor, { handles }: HandleSet): PointerTool {
  const { projection, state, history } = editor;
  function activateHandle(point: Vector2): PointHandle | undefined {
    const visibleHandles = handles.filter(({ position }) => projection.isInFront(position));
    const handle = findTouchedHandle(visibleHandles, point, ({ position }) => [
      projection.projectPoint(position),
    ]);
    state.setState({ activePointIndex: handle?.pointIndex ?? null });
    return handle;
  }
  return {
    beginDrag(startPoint) {
      const handle = activateHandle(startPoint);
      return handle
        ? beginHandleDrag(editor, handle, startPoint)
        : beginNavigationDrag(editor, startPoint);
    },
    handleTap(point) {
      const handle = activateHandle(point);
      if (handle?.role === 'insertion')
        history.applyEdit((transaction) => handle.moveTo(transaction, handle.position));
    },
    handleLongPress: () => false,
  };
}
