import { createIdentityMatrix, invertMatrix, transformDirection } from '../../math/matrix4';
import { listTopmostElementsInSteps } from '../../project/edits/hierarchyEdits';
import type { Vector3 } from '../../project/primitives';
import { AXES, getLength } from '../../runtime/vectorMath';
import type { Steps } from '../../tasks/steps';
import { runAllSteps } from '../../tasks/steps';
import { getBoundsCenter, getLongestSide, createBounds } from '../geometry/boxes';
import {
  addVectors,
  mapAxes,
  normalizeVector,
  subtractVectors,
  UNIT_VECTORS,
  ZERO_VECTOR,
} from '../geometry/vectors';
import type { SceneEntry } from '../scene/SceneIndex';
import { getWorldPosition } from '../scene/SceneIndex';
import { getSubtreeBoundsInSteps } from '../scene/subtreeBounds';
import type { SceneEditor } from '../SceneEditor';
import type { GizmoFrame } from './gizmoHandles';
import type { TransformDelta } from './transformDelta';
import { getWorldOffset } from './transformDelta';

function getEntryAxes({ worldMatrix }: SceneEntry): GizmoFrame['axes'] {
  const [x, y, z] = AXES.map((axis) =>
    normalizeVector(transformDirection(worldMatrix, UNIT_VECTORS[axis])),
  );
  return [x, y, z].some((axis) => getLength(axis) === 0) ? UNIT_VECTORS : { x, y, z };
}

/** One element has a frame at its own origin and axes, and several have one at their centre. `roots` must not be empty. */
export function* createGizmoFrameInSteps(
  { index, dimension }: Pick<SceneEditor, 'index' | 'dimension'>,
  roots: readonly SceneEntry[],
): Steps<GizmoFrame> {
  const isSingle = roots.length === 1;
  const origin = isSingle
    ? getWorldPosition(roots[0])
    : getBoundsCenter(yield* getSubtreeBoundsInSteps(index, roots));
  const axes = isSingle ? getEntryAxes(roots[0]) : UNIT_VECTORS;
  const frameMatrix = createIdentityMatrix();
  [axes.x, axes.y, axes.z, origin].forEach(({ x, y, z }, column) =>
    frameMatrix.splice(column * 4, 3, x, y, z),
  );
  const bounds = yield* getSubtreeBoundsInSteps(index, roots, invertMatrix(frameMatrix));
  const extents =
    getLongestSide(bounds) > 1e-9
      ? bounds
      : createBounds(ZERO_VECTOR, { x: 1, y: 1, z: dimension === '2d' ? 0 : 1 });
  return { dimension, origin, axes, extents, canStretch: isSingle };
}

export function createGizmoFrame(
  editor: Pick<SceneEditor, 'index' | 'dimension'>,
  roots: readonly SceneEntry[],
): GizmoFrame {
  return runAllSteps(createGizmoFrameInSteps(editor, roots));
}

/** Returns `frame` with `delta` applied. A scale must be along the axes of `frame`. */
export function transformGizmoFrame(frame: GizmoFrame, delta: TransformDelta): GizmoFrame {
  const movePoint = (point: Vector3): Vector3 => addVectors(point, getWorldOffset(point, delta));
  const origin = movePoint(frame.origin);
  if (delta.type === 'scale') {
    const [min, max] = [frame.extents.min, frame.extents.max].map((corner) =>
      mapAxes((axis) => corner[axis] * delta.factors[axis]),
    );
    return { ...frame, origin, extents: { min, max } };
  }
  const [x, y, z] = AXES.map((axis) =>
    subtractVectors(movePoint(addVectors(frame.origin, frame.axes[axis])), origin),
  );
  return { ...frame, origin, axes: { x, y, z } };
}

/** Lists the selected roots that the canvas may transform. */
export function* listMovableRoots({ store, index, selection }: SceneEditor): Steps<SceneEntry[]> {
  const elements = yield* listTopmostElementsInSteps(store, selection.getIds());
  yield;
  return index.listEntries(elements.map(({ id }) => id)).filter(({ isLocked }) => !isLocked);
}
