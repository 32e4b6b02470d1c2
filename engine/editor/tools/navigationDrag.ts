import type { Vector2 } from '../../project/primitives';
import type { Drag } from '../input/pointerTool';
import type { SceneEditor } from '../SceneEditor';
import { applyPinch, orbitCamera } from '../viewport/cameraMoves';

/** One finger pans a 2D scene or an axis view, and orbits a perspective view. */
export function beginNavigationDrag(
  { state, projection }: Pick<SceneEditor, 'state' | 'projection'>,
  startPoint: Vector2,
): Drag {
  return {
    update(point) {
      state.setState({
        camera: projection.camera.isOrthographic
          ? applyPinch(projection, { from: startPoint, to: point, zoomFactor: 1 })
          : orbitCamera(projection.camera, startPoint, point),
      });
    },
    finish() {},
    // The pinch that interrupts this drag continues from where the camera is.
    cancel() {},
  };
}
