import type { ReactElement } from 'react';
import { memo, useState } from 'react';
import { useStore } from 'zustand';

import { PanelSheet } from '~/components/overlays/PanelSheet';
import type { SheetDetent, SheetHeights } from '~/components/overlays/sheetDetents';
import { useEditorState } from '~/contexts/EditorStateContext';
import { useBackButton } from '~/hooks/useBackButton';

import { useSceneEditor, useSceneWorkspace, useWorkspaceState } from '../SceneWorkspace';
import { TilePaletteHeader } from '../tiles/TilePaletteHeader';
import { PanelContent, usePaintedTilemapId } from './PanelContent';
import { SelectionHeader } from './SelectionHeader';

/** Until the user sizes the sheet, it is open exactly while it has a selection or the hierarchy to show. */
export function useSheetDetent(): SheetDetent {
  const chosenDetent = useWorkspaceState((state) => state.chosenDetent);
  const showsHierarchy = useWorkspaceState((state) => state.panelTab === 'hierarchy');
  const hasSelection = useEditorState((state) => state.selectedElementIds.length > 0);
  // A drag that selects an element must not raise the sheet under the finger.
  const isDragging = useStore(useSceneEditor().state, (state) => state.dragDelta !== null);
  const [showsSelection, setShowsSelection] = useState(hasSelection);
  if (!isDragging && showsSelection !== hasSelection) setShowsSelection(hasSelection);
  return chosenDetent ?? (showsSelection || showsHierarchy ? 'half' : 'collapsed');
}

export const BottomPanel = memo(function BottomPanel({
  heights,
  detent,
}: {
  heights: SheetHeights;
  detent: SheetDetent;
}): ReactElement {
  const { state } = useSceneWorkspace();
  const tilemapId = usePaintedTilemapId();
  const setDetent = (chosenDetent: SheetDetent): void => state.setState({ chosenDetent });
  useBackButton(detent === 'full', () => setDetent('half'));

  function handleHeaderPress(): void {
    const showsInspector = detent !== 'collapsed' && state.getState().panelTab === 'inspector';
    state.setState(
      showsInspector
        ? { chosenDetent: 'collapsed' }
        : { panelTab: 'inspector', chosenDetent: detent === 'full' ? 'full' : 'half' },
    );
  }
  return (
    <PanelSheet
      heights={heights}
      detent={detent}
      onDetentChange={setDetent}
      header={
        tilemapId ? (
          <TilePaletteHeader elementId={tilemapId} onPress={handleHeaderPress} />
        ) : (
          <SelectionHeader isWide onPress={handleHeaderPress} />
        )
      }
    >
      <PanelContent />
    </PanelSheet>
  );
});
