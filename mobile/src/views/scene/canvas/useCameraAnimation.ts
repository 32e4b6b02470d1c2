import type { SceneEditor } from '@glowsmith/engine/editor/SceneEditor';
import { interpolateCameras } from '@glowsmith/engine/editor/viewport/cameraMoves';
import type { ViewportCamera } from '@glowsmith/engine/editor/viewport/Projection';
import { useCallback } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MILLISECONDS = 200;

/** Returns a function that glides the editor's camera to another. Any other move of the camera, or a drag, ends the glide. */
export function useCameraAnimation({
  state,
  history,
}: Pick<SceneEditor, 'state'> & { history: { isGestureActive: boolean } }): (
  endCamera: ViewportCamera,
) => void {
  const isMotionReduced = useReducedMotion();
  return useCallback(
    (endCamera) => {
      const startCamera = state.getState().camera;
      if (endCamera === startCamera) return;
      const startTime = Date.now();
      function showFrame(): void {
        const fraction = isMotionReduced
          ? 1
          : Math.min(1, (Date.now() - startTime) / DURATION_MILLISECONDS);
        const camera = interpolateCameras(startCamera, endCamera, 1 - (1 - fraction) ** 3);
        state.setState({ camera });
        if (fraction < 1)
          requestAnimationFrame(
            () => state.getState().camera === camera && !history.isGestureActive && showFrame(),
          );
      }
      showFrame();
    },
    [state, history, isMotionReduced],
  );
}
