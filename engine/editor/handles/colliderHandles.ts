import type { Bounds } from '../../math/elementBounds';
import { getLocalBounds } from '../../math/elementBounds';
import { invertMatrix, transformDirection, transformPoint } from '../../math/matrix4';
import { createShapeOutline } from '../../math/shapeOutlines';
import { updateElement } from '../../project/edits/elementEdits';
import type { Vector3 } from '../../project/primitives';
import type { PhysicsBody } from '../../project/records/element';
import { roundVector } from '../../project/worldTransform';
import type { Axis } from '../../runtime/vectorMath';
import { getLength } from '../../runtime/vectorMath';
import {
  createBounds,
  getBoundsCenter,
  getBoundsSize,
  getFaceCenter,
  listBoundsOutlines,
} from '../geometry/boxes';
import {
  addVectors,
  listAxes,
  listCirclePoints,
  mapAxes,
  normalizeVector,
  UNIT_VECTORS,
  ZERO_VECTOR,
} from '../geometry/vectors';
import type { SceneEntry } from '../scene/SceneIndex';
import type { SceneEditor } from '../SceneEditor';
import type { HandleSet, PointHandle } from './handleSet';
import { createPointListHandles } from './pointListHandles';

const MIN_COLLIDER_SIZE = 0.01;

function getColliderBounds(
  { store, dimension }: SceneEditor,
  entry: SceneEntry,
  body: PhysicsBody,
): Bounds {
  const fittedBounds = entry.hasSurface ? entry.localBounds : getLocalBounds(store, entry.element);
  const { min, max } = body.fitsElement ? fittedBounds : createBounds(body.offset, body.size);
  return dimension === '2d' ? { min: { ...min, z: 0 }, max: { ...max, z: 0 } } : { min, max };
}

/** A circle or capsule stays round when its element is stretched, so it is built at world scale. */
function listRoundOutlines(
  { dimension }: SceneEditor,
  { worldMatrix }: SceneEntry,
  shape: 'circle' | 'capsule',
  bounds: Bounds,
): Vector3[][] {
  const scale = mapAxes(
    (axis) => getLength(transformDirection(worldMatrix, UNIT_VECTORS[axis])) || 1,
  );
  const localSize = getBoundsSize(bounds);
  const size = mapAxes((axis) => localSize[axis] * scale[axis]);
  let outlines: Vector3[][];
  if (shape === 'circle') {
    const radius = Math.max(size.x, size.y, size.z) / 2;
    outlines = (dimension === '2d' ? (['z'] as const) : listAxes('3d')).map((axis) =>
      listCirclePoints(ZERO_VECTOR, axis, radius),
    );
  } else {
    const width = dimension === '2d' ? size.x : Math.min(Math.max(size.x, size.z), size.y);
    const profile = createShapeOutline({
      shape,
      size: { x: width, y: size.y },
      cornerRadius: 0,
    });
    const closedProfile = [...profile, profile[0]];
    outlines = [closedProfile.map(({ x, y }) => ({ x, y, z: 0 }))];
    if (dimension === '3d') outlines.push(closedProfile.map(({ x, y }) => ({ x: 0, y, z: x })));
  }
  const center = getBoundsCenter(bounds);
  return outlines.map((outline) =>
    outline.map((point) =>
      addVectors(
        center,
        mapAxes((axis) => point[axis] / scale[axis]),
      ),
    ),
  );
}

function createFaceHandle(
  { id, worldMatrix }: SceneEntry,
  body: PhysicsBody,
  bounds: Bounds,
  axis: Axis,
  side: number,
): PointHandle {
  return {
    role: 'face',
    position: transformPoint(worldMatrix, getFaceCenter(bounds, axis, side)),
    constraint: {
      type: 'line',
      direction: normalizeVector(transformDirection(worldMatrix, UNIT_VECTORS[axis])),
    },
    moveTo(transaction, position) {
      const fixedFace = getFaceCenter(bounds, axis, -side)[axis];
      const length = Math.max(
        MIN_COLLIDER_SIZE,
        side * (transformPoint(invertMatrix(worldMatrix), position)[axis] - fixedFace),
      );
      const startSize = getBoundsSize(bounds);
      // A flat element has no depth, and a stored size must be positive on every axis.
      const size = roundVector(
        mapAxes((sizeAxis) =>
          sizeAxis === axis ? length : startSize[sizeAxis] || body.size[sizeAxis],
        ),
      );
      const offset = roundVector({
        ...getBoundsCenter(bounds),
        [axis]: fixedFace + (side * length) / 2,
      });
      updateElement(transaction, id, { body: { fitsElement: false, size, offset } });
    },
  };
}

/** A `mesh` collider follows its element, and has neither handles nor an outline of its own. */
export function findColliderHandles(editor: SceneEditor, entry: SceneEntry): HandleSet | undefined {
  const { id, worldMatrix, element } = entry;
  const { body } = element;
  if (!body || body.shape === 'mesh') return undefined;
  if (body.shape === 'polygon') {
    const pointHandles = createPointListHandles({
      points: body.points,
      matrix: worldMatrix,
      isClosed: true,
      constraint: {
        type: 'plane',
        normal: normalizeVector(transformDirection(worldMatrix, UNIT_VECTORS.z)),
      },
      writePoints: (transaction, points) =>
        updateElement(transaction, id, {
          body: { points: points.map((point) => ({ ...point, z: 0 })) },
        }),
    });
    return { subject: 'collider', ...pointHandles };
  }
  const bounds = getColliderBounds(editor, entry, body);
  const outlines =
    body.shape === 'box'
      ? listBoundsOutlines(bounds)
      : listRoundOutlines(editor, entry, body.shape, bounds);
  return {
    subject: 'collider',
    handles: listAxes(editor.dimension).flatMap((axis) =>
      [-1, 1].map((side) => createFaceHandle(entry, body, bounds, axis, side)),
    ),
    outlines: outlines.map((outline) => outline.map((point) => transformPoint(worldMatrix, point))),
  };
}
