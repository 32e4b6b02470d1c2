import { DEGREES_PER_RADIAN } from '../../math/angles';
import type { Bounds } from '../../math/elementBounds';
import type { Vector2 } from '../../project/primitives';
import { clamp } from '../../runtime/vectorMath';
import { createBounds, getBoundsCenter, getLongestSide, mergeBounds } from '../geometry/boxes';
import type { ScreenRectangle } from '../geometry/screenPoints';
import { getRectangleCenter } from '../geometry/screenPoints';
import { addVectors, normalizeVector, ZERO_VECTOR } from '../geometry/vectors';
import {
  createCameraView,
  findGameCamera,
  getGameCameraView,
  listViewCorners,
} from '../scene/gameCamera';
import type { SceneEntry, SceneIndex } from '../scene/SceneIndex';
import { getWorldPosition } from '../scene/SceneIndex';
import { getSubtreeBounds } from '../scene/subtreeBounds';
import type { SceneEditor } from '../SceneEditor';
import type { ViewOrientation } from '../viewport/cameraMoves';
import { applyPinch, frameBounds, revealBounds, VIEW_ORIENTATIONS } from '../viewport/cameraMoves';
import { createFrustumTest } from '../viewport/createFrustumTest';
import type { ViewportCamera } from '../viewport/Projection';
import { Projection } from '../viewport/Projection';

// These functions return a camera and change nothing, so that the caller can animate to it.

const MAX_FRAMING_PIXELS_PER_METER = 110;
/** On a small screen, the game's whole view would leave a 1 m element too small for a finger. */
const MIN_OPENING_PIXELS_PER_METER = 32;
const MIN_OPENING_PIXELS_PER_METER_3D = 20;
/** In degrees. Looking down a little more keeps the camera's icon off what the camera looks at. */
const OPENING_PITCH_OFFSET = 10;
/** In metres. The limits of the distance from a 3D game camera to the point that the view orbits. */
const MIN_ORBIT_DISTANCE = 2;
const MAX_ORBIT_DISTANCE = 20;
/** In dp. Revealing a selection also makes room for its gizmo, where the area allows. */
const GIZMO_MARGIN = 64;

export function findContentBounds(index: SceneIndex): Bounds | null {
  const roots = index.listEntries(index.reader.listChildIds(index.containerId));
  return roots.length > 0 ? getSubtreeBounds(index, roots) : null;
}

export function getGameViewBounds(index: SceneIndex): Bounds {
  return listViewCorners(getGameCameraView(index), 0)
    .map((corner) => createBounds(corner, ZERO_VECTOR))
    .reduce(mergeBounds);
}

function findSelectionBounds(editor: SceneEditor): Bounds | null {
  const roots = editor.listSelectedRoots();
  return roots.length > 0 ? getSubtreeBounds(editor.index, roots) : null;
}

/** Frames the selection or, if nothing is selected, the whole scene. */
export function getFocusCamera(editor: SceneEditor): ViewportCamera {
  const { projection, visibleArea, index } = editor;
  const bounds =
    findSelectionBounds(editor) ??
    findContentBounds(index) ??
    createBounds(ZERO_VECTOR, ZERO_VECTOR);
  // A tiny element is enlarged beyond the usual limit, to a size that a finger can work on.
  const longestSide = getLongestSide(bounds);
  const maxScale = MAX_FRAMING_PIXELS_PER_METER / (longestSide > 0 ? Math.min(longestSide, 1) : 2);
  return frameBounds(projection, bounds, visibleArea, maxScale);
}

/** Looks the way that a 3D camera element does, from far enough behind it to fit the width of its view at y = 0. */
function getCameraBehind(
  { index, projection, visibleArea }: SceneEditor,
  entry: SceneEntry,
): ViewportCamera {
  const position = getWorldPosition(entry);
  const [x, y, z] = entry.worldMatrix.slice(8, 11);
  const forward = normalizeVector({ x: -x, y: -y, z: -z });
  const groundDistance = -position.y / forward.y;
  const distance =
    groundDistance > 0
      ? clamp(groundDistance, MIN_ORBIT_DISTANCE, MAX_ORBIT_DISTANCE)
      : MAX_ORBIT_DISTANCE;
  const target = addVectors(position, forward, distance);
  const { halfWidth, isPerspective } = createCameraView(index, entry);
  const viewWidth = 2 * halfWidth * (isPerspective ? distance : 1);
  const fittingScale = (visibleArea.right - visibleArea.left) / viewWidth;
  const pitch = Math.atan2(-y, Math.hypot(x, z)) * DEGREES_PER_RADIAN;
  const camera = {
    ...projection.camera,
    yaw: Math.atan2(x, z) * DEGREES_PER_RADIAN,
    pitch: Math.max(-90, pitch - OPENING_PITCH_OFFSET),
    isOrthographic: false,
  };
  return frameBounds(
    new Projection(camera, projection.size),
    createBounds(target, ZERO_VECTOR),
    visibleArea,
    Math.max(fittingScale, MIN_OPENING_PIXELS_PER_METER_3D),
  );
}

/** A scene opens on what its game camera shows. A prefab, or a 3D scene without a camera, opens on all of its content. */
export function getOpeningCamera(editor: SceneEditor): ViewportCamera {
  const { projection, visibleArea, index, store, dimension } = editor;
  const isScene = store.findRecord('scene', index.containerId) !== undefined;
  if (isScene && dimension === '2d') {
    const camera = frameBounds(projection, getGameViewBounds(index), visibleArea);
    const center = getRectangleCenter(visibleArea);
    const zoomFactor = Math.max(1, MIN_OPENING_PIXELS_PER_METER / camera.pixelsPerMeter);
    return applyPinch(new Projection(camera, projection.size), {
      from: center,
      to: center,
      zoomFactor,
    });
  }
  const gameCamera = isScene && findGameCamera(index);
  if (gameCamera) return getCameraBehind(editor, gameCamera);
  const bounds = findContentBounds(index) ?? createBounds(ZERO_VECTOR, ZERO_VECTOR);
  return frameBounds(
    projection,
    bounds,
    visibleArea,
    isScene ? projection.camera.pixelsPerMeter : MAX_FRAMING_PIXELS_PER_METER,
  );
}

function getGizmoArea({ left, top, right, bottom }: ScreenRectangle): ScreenRectangle {
  const marginX = Math.min(GIZMO_MARGIN, (right - left) / 4);
  const marginY = Math.min(GIZMO_MARGIN, (bottom - top) / 4);
  return {
    left: left + marginX,
    top: top + marginY,
    right: right - marginX,
    bottom: bottom - marginY,
  };
}

/** Pans just enough to show the selection beside the panels. */
export function getRevealCamera(editor: SceneEditor): ViewportCamera {
  const bounds = findSelectionBounds(editor);
  return bounds
    ? revealBounds(editor.projection, bounds, getGizmoArea(editor.visibleArea))
    : editor.projection.camera;
}

/**
 * Whether the centre of the selection, if there is one, shows clear of the edges and the floating
 * tools. For a selection that is larger than the viewport, such as a floor, any part is enough.
 */
export function isSelectionInView(editor: SceneEditor): boolean {
  const bounds = findSelectionBounds(editor);
  if (!bounds) return true;
  const { projection, visibleArea } = editor;
  const { left, top, right, bottom } = projection.projectBounds(bounds);
  const fitsViewport =
    right - left <= projection.size.width && bottom - top <= projection.size.height;
  const center = getBoundsCenter(bounds);
  return createFrustumTest(
    projection,
    visibleArea,
  )(fitsViewport ? { min: center, max: center } : bounds);
}

/** Pans so that the world point that shows at `point` is at the centre of the visible area. */
export function getRecenteredCamera(
  { projection, visibleArea }: SceneEditor,
  point: Vector2,
): ViewportCamera {
  return applyPinch(projection, {
    from: point,
    to: getRectangleCenter(visibleArea),
    zoomFactor: 1,
  });
}

/** Turns the camera around the selection or, without one, around the centre of the visible area. */
export function getOrientedCamera(
  editor: SceneEditor,
  orientation: ViewOrientation,
): ViewportCamera {
  const { camera, size } = editor.projection;
  const areaCenter = getRectangleCenter(editor.visibleArea);
  const bounds = findSelectionBounds(editor);
  const target = bounds ? getBoundsCenter(bounds) : editor.projection.unprojectPoint(areaCenter);
  const projection = new Projection({ ...camera, ...VIEW_ORIENTATIONS[orientation], target }, size);
  return applyPinch(projection, {
    from: { x: size.width / 2, y: size.height / 2 },
    to: areaCenter,
    zoomFactor: 1,
  });
}
