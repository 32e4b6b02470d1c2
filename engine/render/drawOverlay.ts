import type { CameraView } from '../math/CameraView';
import { packColor, packHexColor } from '../math/color';
import type { Game } from '../runtime/Game';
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
const start = { x: 0, y: 0, z: 0 };
const end = { x: 0, y: 0, z: 0 };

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

function readPoint(target: typeof start, values: readonly number[], offset: number): void {
  target.x = values[offset];
  target.y = values[offset + 1];
  target.z = values[offset + 2];
}

/** Returns false if the whole segment from `start` to `end` is behind the camera. Otherwise cuts off what is. */
function clipSegment({ viewMatrix, props }: CameraView): boolean {
  const getClearance = ({ x, y, z }: typeof start): number =>
    -(viewMatrix[2] * x + viewMatrix[6] * y + viewMatrix[10] * z + viewMatrix[14]) -
    props.nearPlane;
  const startClearance = getClearance(start);
  const endClearance = getClearance(end);
  if (startClearance * endClearance >= 0) return startClearance + endClearance > 0;
  const fraction = startClearance / (startClearance - endClearance);
  const hiddenPoint = startClearance < 0 ? start : end;
  for (const axis of ['x', 'y', 'z'] as const)
    hiddenPoint[axis] = start[axis] + (end[axis] - start[axis]) * fraction;
  return true;
}

export function drawColliderOutlines(list: DrawList, game: Game, view: CameraView): void {
  const segments = game.world.physics.listColliderOutlines();
  const left = view.viewport.x;
  const bottom = view.viewport.y + view.viewport.height;
  // A dark line below the bright one keeps it visible on any colour.
  for (const [style, thickness] of [
    [OUTLINE_SHADOW_STYLE, 2 * OUTLINE_THICKNESS],
    [OUTLINE_STYLE, OUTLINE_THICKNESS],
  ] as const) {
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
}

/** Darkens the view during a scene change. */
export function drawTransition(list: DrawList, { transition }: Game): void {
  if (transition.opacity === 0) return;
  const { centerY, halfWidth, halfHeight } = list.view;
  fadeStyle.color = packColor(0, 0, 0, transition.opacity);
  drawLine(list, fadeStyle, 0, centerY, 2 * halfWidth, centerY, 2 * halfHeight);
}
