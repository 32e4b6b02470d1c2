import { getBackdropScene, getGridColor } from '@glowsmith/engine/editor/scene/backdrop';
import { renderWhenPrepared } from '@glowsmith/engine/render/3d/renderWhenPrepared';
import type { ReactElement } from 'react';
import { useCallback, useEffect, useMemo } from 'react';
import type { WebGLRenderer } from 'three';

import { useToast } from '~/contexts/ToastContext';
import { getProjectAssets3d } from '~/graphics/gl/getProjectAssets3d';
import { ThreeCanvas } from '~/graphics/gl/ThreeCanvas';

import { GroundGrid } from './GroundGrid';
import { ScenePainter3d } from './ScenePainter3d';
import type { SceneViewportProps } from './SceneViewport';
import { useInvalidation, useScenePainter } from './useScenePainter';

export function SceneCanvas3d({
  editor,
  session,
  textures,
  isPaused,
}: SceneViewportProps): ReactElement {
  const { showError } = useToast();
  const { cache, events } = getProjectAssets3d(session, textures.textRasterizer);
  const painter = useMemo(() => new ScenePainter3d(editor.index, cache), [editor, cache]);
  const grid = useMemo(() => new GroundGrid(), []);
  const animateParticles = useScenePainter(editor, painter);

  useEffect(() => () => grid.dispose(), [grid]);
  useEffect(() => {
    function handleSettledAsset(error?: unknown): void {
      if (error) showError(error);
      editor.events.emit('invalidate');
    }
    painter.scene.add(grid);
    editor.setModelRaycaster(painter.raycastModel);
    events.on('settle', handleSettledAsset);
    return () => {
      events.off('settle', handleSettledAsset);
    };
  }, [editor, events, grid, painter, showError]);

  const drawFrame = useCallback(
    (renderer: WebGLRenderer) => {
      const isAnimating = !isPaused && animateParticles();
      grid.update(editor.state.getState(), getGridColor(getBackdropScene(editor.index)));
      const { camera, status } = painter.prepareFrame(editor.projection);
      if (status === 'addingElements') return true;
      const isRendered = renderWhenPrepared(renderer, painter.scene, camera);
      return isAnimating || !isRendered || status === 'partial';
    },
    [editor, grid, painter, animateParticles, isPaused],
  );
  return <ThreeCanvas drawFrame={drawFrame} subscribe={useInvalidation(editor)} />;
}
