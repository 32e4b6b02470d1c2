import type { InterfaceEditorState } from '@glowsmith/engine/ui/editor/InterfaceEditor';
import {
  createInterfaceEditorState,
  InterfaceEditor,
} from '@glowsmith/engine/ui/editor/InterfaceEditor';
import { useLayoutEffect, useMemo } from 'react';
import type { StoreApi } from 'zustand';

import type { SceneWorkspace } from '~/views/scene/SceneWorkspace';
import { useSceneEditor, useSceneWorkspace } from '~/views/scene/SceneWorkspace';

// The previewed device and the tool settings outlive the tab.
const statesByWorkspace = new WeakMap<SceneWorkspace, StoreApi<InterfaceEditorState>>();

function getEditorState(workspace: SceneWorkspace): StoreApi<InterfaceEditorState> {
  const state = statesByWorkspace.get(workspace) ?? createInterfaceEditorState();
  statesByWorkspace.set(workspace, state);
  return state;
}

/** Creates the editor of the open scene or prefab, and keeps only widgets selected. */
export function useInterfaceEditor(): InterfaceEditor {
  const workspace = useSceneWorkspace();
  const sceneEditor = useSceneEditor();
  const editor = useMemo(
    () => new InterfaceEditor(sceneEditor, getEditorState(workspace)),
    [sceneEditor, workspace],
  );
  useLayoutEffect(() => {
    const disconnect = editor.connect();
    editor.selection.setIds(
      editor.selection.getIds().filter((id) => editor.tree.widgetsById.has(id)),
    );
    return disconnect;
  }, [editor]);
  return editor;
}
