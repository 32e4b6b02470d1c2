import { getRevealCamera, isSelectionInView } from '@glowsmith/engine/editor/commands/viewCommands';
import type { SceneEditor } from '@glowsmith/engine/editor/SceneEditor';
import { useEffect } from 'react';

import { useEditorState } from '~/contexts/EditorStateContext';

import { useCameraAnimation } from './useCameraAnimation';

/** Pans to the selection when it is out of view: after it changes, and after the panel or the viewport changes size. */
export function useSelectionReveal(
  editor: SceneEditor,
  visibleSize: { width: number; height: number },
): void {
  const animateCamera = useCameraAnimation(editor);
  const selectedIds = useEditorState((state) => state.selectedElementIds);
  const { width, height } = visibleSize;
  useEffect(() => {
    if (width > 0 && !editor.history.isGestureActive && !isSelectionInView(editor))
      animateCamera(getRevealCamera(editor));
  }, [editor, animateCamera, selectedIds, width, height]);
}
