import { RADIANS_PER_DEGREE } from '../../math/angles';
import { transformPoint } from '../../math/matrix4';
import type { Vector3 } from '../../project/primitives';
import type { ElementOfKind } from '../../project/records/element';
import { listCirclePoints, ZERO_VECTOR } from '../geometry/vectors';
import { findColliderHandles } from '../handles/colliderHandles';
import { findJointHandles } from '../handles/jointHandles';
import { createCameraView, listViewCorners } from '../scene/gameCamera';
import type { SceneEntry } from '../scene/SceneIndex';
import { getWorldPosition } from '../scene/SceneIndex';
import type { SceneEditor } from '../SceneEditor';
import { createFrustumTest } from '../viewport/createFrustumTest';
import type { OverlayIcon, OverlayShape } from './overlayShapes';
import { projectLines } from './overlayShapes';

/** More icons than this would hide the scene. */
const MAX_ICON_COUNT = 150;
/** In metres. */
const FRUSTUM_DEPTH = 2;
const SUN_RAY_LENGTH = 3;

function getIcon({ element }: SceneEntry): OverlayIcon {
  if (element.kind === 'light') return element.props.lightType === 'directional' ? 'sun' : 'light';
  return element.kind === 'camera' || element.kind === 'particles' ? element.kind : 'empty';
}

function listColliderShapes(editor: SceneEditor, entry: SceneEntry): OverlayShape[] {
  const collider = findColliderHandles(editor, entry);
  return collider ? [projectLines(editor.projection, 'collider', collider.outlines)] : [];
}

/** Returns an icon for each element in view that draws nothing itself, with its collider if it has one. */
export function listIconShapes(editor: SceneEditor): OverlayShape[] {
  const { projection, index, selection } = editor;
  const isInView = createFrustumTest(projection, {
    left: 0,
    top: 0,
    right: projection.size.width,
    bottom: projection.size.height,
  });
  return index
    .queryIcons(isInView)
    .slice(0, MAX_ICON_COUNT)
    .flatMap((entry): OverlayShape[] => [
      ...listColliderShapes(editor, entry),
      {
        type: 'icon',
        icon: getIcon(entry),
        center: projection.projectPoint(getWorldPosition(entry)),
        isSelected: selection.getIds().includes(entry.id),
      },
    ]);
}

function listLightOutlines(
  { dimension }: SceneEditor,
  entry: SceneEntry,
  { props }: ElementOfKind<'light'>,
): Vector3[][] {
  const position = getWorldPosition(entry);
  if (dimension === '2d' || props.lightType === 'point')
    return [listCirclePoints(position, dimension === '2d' ? 'z' : 'y', props.range)];
  const toWorld = (point: Vector3): Vector3 => transformPoint(entry.worldMatrix, point);
  if (props.lightType === 'directional')
    return [[position, toWorld({ ...ZERO_VECTOR, z: -SUN_RAY_LENGTH })]];
  const halfAngle = (props.coneAngle * RADIANS_PER_DEGREE) / 2;
  const rim = listCirclePoints(
    { ...ZERO_VECTOR, z: -props.range * Math.cos(halfAngle) },
    'z',
    props.range * Math.sin(halfAngle),
  ).map(toWorld);
  return [rim, ...[0, 1, 2, 3].map((quarter) => [position, rim[(quarter * (rim.length - 1)) / 4]])];
}

function listCameraOutlines({ dimension, index }: SceneEditor, entry: SceneEntry): Vector3[][] {
  const view = createCameraView(index, entry);
  const nearCorners = listViewCorners(view, 0);
  if (dimension === '2d') return [nearCorners];
  const farCorners = listViewCorners(view, FRUSTUM_DEPTH);
  return [
    farCorners,
    ...farCorners.slice(1).map((corner, cornerIndex) => [nearCorners[cornerIndex + 1], corner]),
  ];
}

/** Returns what the selected element reaches or is tied to: its light, view, collider and joints. */
export function listDetailShapes(editor: SceneEditor, entry: SceneEntry): OverlayShape[] {
  const { projection, index, store } = editor;
  const { element } = entry;
  const jointOutlines = store
    .listJointsOf(entry.id)
    .flatMap((joint) => findJointHandles(index, joint)?.outlines ?? []);
  const shapes = [projectLines(projection, 'joint', jointOutlines)];
  // A fitted box coincides with the selection outline.
  if (entry.hasSurface && !(element.body?.shape === 'box' && element.body.fitsElement))
    shapes.push(...listColliderShapes(editor, entry));
  if (element.kind === 'light')
    shapes.push(projectLines(projection, 'light', listLightOutlines(editor, entry, element)));
  if (element.kind === 'camera')
    shapes.push(projectLines(projection, 'camera', listCameraOutlines(editor, entry)));
  return shapes;
}
