import { useStore } from 'zustand';

import type { EditorState, EditorStore } from '~/state/editorState';

import { useCurrentProject } from './ProjectContext';

/** For reading or subscribing outside a render. */
export function useEditorStore(): EditorStore {
  return useCurrentProject().editorStore;
}

/** `selector` must return a field or a primitive, not a new object. */
export function useEditorState<Selection>(selector: (state: EditorState) => Selection): Selection {
  return useStore(useEditorStore(), selector);
}
