import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

interface ObservableEditor {
  subscribe(listener: () => void): () => void;
}

/** Renders again when the result of `selector` changes, by shallow equality. */
export function useEditorValue<Editor extends ObservableEditor, Value>(
  editor: Editor,
  selector: (editor: Editor) => Value,
): Value {
  const selectStableValue = useShallow(selector);
  return useSyncExternalStore(editor.subscribe, () => selectStableValue(editor));
}
