import type { SceneEditor } from '@glowsmith/engine/editor/SceneEditor';
import { useCallback, useEffect, useMemo } from 'react';

import type { SubscribeToInvalidation } from '~/graphics/useFrameLoop';

import type { ScenePainter } from './ScenePainter';

export function useInvalidation({ events }: SceneEditor): SubscribeToInvalidation {
  return useCallback(
    (listener) => {
      events.on('invalidate', listener);
      return () => events.off('invalidate', listener);
    },
    [events],
  );
}

/**
 * Keeps `painter` in step with the editor, and disposes it afterwards. Returns the function to call
 * on each frame, which runs the selected emitters and returns whether there are any.
 */
export function useScenePainter(editor: SceneEditor, painter: ScenePainter): () => boolean {
  useEffect(() => {
    const updateEntries = (ids: ReadonlySet<string>): void => painter.updateEntries(ids);
    editor.events.on('sceneChange', updateEntries);
    return () => {
      editor.events.off('sceneChange', updateEntries);
      painter.dispose();
    };
  }, [editor, painter]);
  return useMemo(() => createParticleClock(editor, painter), [editor, painter]);
}

function createParticleClock(
  { index, selection }: SceneEditor,
  painter: ScenePainter,
): () => boolean {
  let previousTime = Date.now();
  return () => {
    const elapsedSeconds = (Date.now() - previousTime) / 1000;
    previousTime = Date.now();
    return painter.animateParticles(index.listEntries(selection.getIds()), elapsedSeconds);
  };
}
