import type { SceneEditor } from '@glowsmith/engine/editor/SceneEditor';

import { useToast } from '~/contexts/ToastContext';

import { useSceneWorkspace } from './SceneWorkspace';

/** Returns a function that runs a command on the open editor, and shows a toast if it is refused. */
export function useRunCommand(): (command: (editor: SceneEditor) => unknown) => void {
  const workspace = useSceneWorkspace();
  const { showError } = useToast();
  return async (command) => {
    try {
      await command(workspace.editor);
    } catch (error) {
      showError(error);
    }
  };
}
