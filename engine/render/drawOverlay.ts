import type { CameraView } from '../math/CameraView';
import { packColor, packHexColor } from '../math/color';
import type { Vector3 } from '../project/primitives';
import type { Game } from '../runtime/Game';
import { createVector, interpolateVectors } from '../runtime/vectorMath';
import type { DrawList, DrawStyle } from './2d/DrawList';
import { drawLine } from './2d/drawLine';

const OUTLINE_STYLE: DrawStyle = {
  color: packHexColor('#3DFF8F'),
  isAdditive: false,
  isLit: false,
};
const OUTLINE_SHADOW_STYLE: DrawStyle = { ...OUTLINE_STYLE, color: packHexColor('#0B121899') };
const OUTLINE_THICKNESS = 2;
const fadeStyle: DrawStyle = { ...OUTLINE_STYLE };
const start = createVector();
const end = createVector();

/**
 * Empties `list` for the pass that is painted over the world in both dimensions. Its units are
 * screen pixels from the bottom left of the viewport, with y up.
 */
export function beginOverlay(list: DrawList, { viewport }: CameraView, pixelRatio: number): void {
  list.clear();
  list.view.centerX = list.view.halfWidth = viewport.width / 2;
  list.view.centerY = list.view.halfHeight = viewport.height / 2;
  list.view.pixelsPerUnit = pixelRatio;
}

function readPoint(target: Vector3, values: readonly number[], offset: number): void {
  target.x = values[offset];
  target.y = values[offset + 1];
  target.z = values[offset + 2];
}

/** Returns how far a point is beyond the camera's near plane. */
function getClearance({ viewMatrix, props }: CameraView, { x, y, z }: Vector3): number {
  return (
    -(viewMatrix[2] * x + viewMatrix[6] * y + viewMatrix[10] * z + viewMatrix[14]) - props.nearPlane
  );
}

/** Returns false if the whole segment from `start` to `end` is behind the camera. Otherwise cuts off what is. */
function clipSegment(view: CameraView): boolean {
  const startClearance = getClearance(view, start);
  const endClearance = getClearance(view, end);
  if (startClearance * endClearance >= 0) return startClearance + endClearance > 0;
  const fraction = startClearance / (startClearance - endClearance);
  interpolateVectors(startClearance < 0 ? start : end, start, end, fraction);
  return true;
}

/** `segments` holds x, y and z of the start and the end of each segment, in world space. */
function drawSegments(
  list: DrawList,
  view: CameraView,
  segments: readonly number[],
  style: DrawStyle,
  thickness: number,
): void {
  const left = view.viewport.x;
  const bottom = view.viewport.y + view.viewport.height;
  for (let offset = 0; offset < segments.length; offset += 6) {
    readPoint(start, segments, offset);
    readPoint(end, segments, offset + 3);
    if (view.isPerspective && !clipSegment(view)) continue;
    view.projectPoint(start, start);
    view.projectPoint(end, end);
    drawLine(
      list,
      style,
      start.x - left,
      bottom - start.y,
      end.x - left,
      bottom - end.y,
      thickness,
    );
  }
}

export function drawColliderOutlines(list: DrawList, game: Game, view: CameraView): void {
  const segments = game.world.physics.listColliderOutlines();
  // A dark line below the bright one keeps it visible on any colour.
  drawSegments(list, view, segments, OUTLINE_SHADOW_STYLE, 2 * OUTLINE_THICKNESS);
  drawSegments(list, view, segments, OUTLINE_STYLE, OUTLINE_THICKNESS);
}

/** Darkens the view during a scene change. */
export function drawTransition(list: DrawList, { transition }: Game): void {
  if (transition.opacity === 0) return;
  const { centerY, halfWidth, halfHeight } = list.view;
  fadeStyle.color = packColor(0, 0, 0, transition.opacity);
  drawLine(list, fadeStyle, 0, centerY, 2 * halfWidth, centerY, 2 * halfHeight);
}
