import type { ElementKind } from '../../catalog/elements/elementKinds';
import { DEFAULT_CAMERA_TRANSFORMS } from '../../math/CameraView';
import { getLocalBounds, transformBounds } from '../../math/elementBounds';
import { composeTransform } from '../../math/matrix4';
import type { NewElement } from '../../project/edits/elementEdits';
import { addElement, updateElement } from '../../project/edits/elementEdits';
import { findUnusedName } from '../../project/edits/recordNames';
import { placePrefab } from '../../project/prefabs/prefabEdits';
import { getDefaultParentId } from '../../project/prefabs/prefabRules';
import type { Transaction } from '../../project/ProjectReader';
import type { ElementRecord, Transform } from '../../project/records/element';
import { convertTransform, roundVector } from '../../project/worldTransform';
import { ZERO_VECTOR } from '../geometry/vectors';
import { SceneIndex } from '../scene/SceneIndex';
import type { SceneEditor } from '../SceneEditor';
import { findSolidTop, getPlacementPoint } from './surfacePlacement';
import { findContentBounds } from './viewCommands';

/** An element before it has a scene or a position. */
export type ElementPreset = {
  [Kind in ElementKind]: Omit<NewElement<Kind>, 'containerId' | 'parentId'>;
}[ElementKind];

/** In metres. A 3D light starts above the surface that it lights. */
const LIGHT_HEIGHT = 3;
/** In metres. Keeps a plane from flickering against the surface below it. */
const PLANE_CLEARANCE = 0.01;

/** Returns how far above a surface the element's origin must be for the element to rest on it. */
function getRestingHeight({ store }: SceneEditor, element: ElementRecord): number {
  if (element.kind === 'light') return LIGHT_HEIGHT;
  if (element.kind !== 'mesh' && element.kind !== 'sprite') return 0;
  const { min, max } = transformBounds(
    composeTransform({ ...element.transform, pos: ZERO_VECTOR }),
    getLocalBounds(store, element),
  );
  // A model that hangs below its origin, such as an island, is itself a surface to build on.
  const isSurface = min.y === max.y || (element.kind === 'mesh' && max.y < PLANE_CLEARANCE);
  return isSurface ? PLANE_CLEARANCE : -min.y;
}

function getWorldTransform(
  editor: SceneEditor,
  element: ElementRecord,
  restingHeight: number,
): Transform {
  const point = getPlacementPoint(editor);
  if (element.kind === 'camera' && editor.dimension === '3d') {
    const { position, camera } = editor.projection;
    // A new camera shows what the editor shows.
    return camera.isOrthographic
      ? DEFAULT_CAMERA_TRANSFORMS['3d']
      : {
          ...element.transform,
          pos: roundVector(position),
          rot: roundVector({ x: camera.pitch, y: camera.yaw, z: 0 }),
        };
  }
  // A tile map's cells line up with the world grid.
  if (element.kind === 'tilemap') return element.transform;
  // In 2D, an element that would start inside a floor rests on it instead.
  const surfaceHeight = editor.dimension === '3d' ? point.y : findSolidTop(editor, point);
  const y = surfaceHeight === undefined ? point.y : surfaceHeight + restingHeight;
  return { ...element.transform, pos: roundVector({ ...point, y }) };
}

function positionElement(
  editor: SceneEditor,
  transaction: Transaction,
  element: ElementRecord,
  restingHeight: number,
): string {
  const transform = convertTransform(
    transaction,
    getWorldTransform(editor, element, restingHeight),
    null,
    element.parentId,
  );
  updateElement(transaction, element.id, { transform });
  return element.id;
}

/** Adds an element at the centre of the view, with a name that no sibling has, and selects it. */
export function addPreset(editor: SceneEditor, preset: ElementPreset): string {
  const { history, containerId, selection } = editor;
  const elementId = history.applyEdit((transaction) => {
    const parentId = getDefaultParentId(transaction, containerId);
    const newElement = {
      ...preset,
      name: findUnusedName(preset.name, (name) =>
        transaction.hasChildNamed(parentId ?? containerId, name),
      ),
      containerId,
      parentId,
    };
    const element = addElement(transaction, newElement as NewElement<ElementKind>) as ElementRecord;
    return element.kind === 'ui'
      ? element.id
      : positionElement(editor, transaction, element, getRestingHeight(editor, element));
  });
  selection.setIds([elementId]);
  editor.events.emit('add');
  return elementId;
}

/** Like `addPreset`, for an instance of a prefab. Throws if a prefab would contain itself. */
export function addInstance(editor: SceneEditor, prefabId: string): void {
  const { history, containerId, selection, store } = editor;
  const bottom = findContentBounds(new SceneIndex(store, prefabId))?.min.y ?? 0;
  const elementId = history.applyEdit((transaction) => {
    const root = placePrefab(transaction, prefabId, { containerId });
    return positionElement(editor, transaction, root, root.transform.pos.y - bottom);
  });
  selection.setIds([elementId]);
  editor.events.emit('add');
}
