import { useState } from 'react';
import { useStore } from 'zustand';

import type { SheetDetent } from '~/components/overlays/sheetDetents';
import { useEditorState } from '~/contexts/EditorStateContext';

import { useSceneEditor, useWorkspaceState } from '../SceneWorkspace';

/** Until the user sizes the sheet, it is open exactly while it has a selection or the hierarchy to show. */
export function useSheetDetent(): SheetDetent {
  const chosenDetent = useWorkspaceState((state) => state.chosenDetent);
  const showsHierarchy = useWorkspaceState((state) => state.panelTab === 'hierarchy');
  const hasSelection = useEditorState((state) => state.selectedElementIds.length > 0);
  const [showsSelection, setShowsSelection] = useState(hasSelection);
  // A drag that selects an element must not raise the sheet under the finger.
  const isChangeDue = useStore(
    useSceneEditor().state,
    ({ dragDelta }) => dragDelta === null && showsSelection !== hasSelection,
  );
  if (isChangeDue) setShowsSelection(hasSelection);
  return chosenDetent ?? (showsSelection || showsHierarchy ? 'half' : 'collapsed');
}
