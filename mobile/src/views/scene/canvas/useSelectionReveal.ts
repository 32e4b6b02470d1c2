import {
  getRecenteredCamera,
  getRevealCamera,
  isSelectionInView,
} from '@glowsmith/engine/editor/commands/viewCommands';
import { getRectangleCenter } from '@glowsmith/engine/editor/geometry/screenPoints';
import type { SceneEditor } from '@glowsmith/engine/editor/SceneEditor';
import type { Vector2 } from '@glowsmith/engine/project/primitives';
import { useEffect, useRef } from 'react';

import { useEditorState } from '~/contexts/EditorStateContext';

import { useCameraAnimation } from './useCameraAnimation';

/**
 * Pans to the selection when it is out of view: after it changes, and after the panel or the
 * viewport changes size. A new element stays centred when the sheet opens for it, so that the next
 * one is added at the same spot.
 */
export function useSelectionReveal(
  editor: SceneEditor,
  { width, height }: { width: number; height: number },
): void {
  const animateCamera = useCameraAnimation(editor);
  const selectedIds = useEditorState((state) => state.selectedElementIds);
  const addedPointRef = useRef<Vector2 | null>(null);
  useEffect(() => {
    const storeAddedPoint = (): void =>
      void (addedPointRef.current = getRectangleCenter(editor.visibleArea));
    editor.events.on('add', storeAddedPoint);
    return () => {
      editor.events.off('add', storeAddedPoint);
    };
  }, [editor]);
  useEffect(() => {
    const addedPoint = addedPointRef.current;
    addedPointRef.current = null;
    if (width === 0 || editor.history.isGestureActive) return;
    if (addedPoint) animateCamera(getRecenteredCamera(editor, addedPoint));
    else if (!isSelectionInView(editor)) animateCamera(getRevealCamera(editor));
  }, [editor, animateCamera, selectedIds, width, height]);
}
