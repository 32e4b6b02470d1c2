import type { ReactElement } from 'react';

import { Inspector } from '~/views/inspector/Inspector';

import { useCanvasRequests } from '../canvasRequests';
import { HierarchyTree } from '../hierarchy/HierarchyTree';
import { useSceneEditor, useSceneWorkspace, useWorkspaceState } from '../SceneWorkspace';
import { TilePalette } from '../tiles/TilePalette';
import { useElementMenu } from '../useElementMenu';

export function usePaintedTilemapId(): string | null {
  return useCanvasRequests(({ handleTarget }) =>
    handleTarget?.type === 'tiles' ? handleTarget.elementId : null,
  );
}

/** The hierarchy, the inspector or, while painting, the tile palette. */
export function PanelContent(): ReactElement {
  const { state } = useSceneWorkspace();
  const { containerId } = useSceneEditor();
  const openMenu = useElementMenu();
  const panelTab = useWorkspaceState((current) => current.panelTab);
  const tilemapId = usePaintedTilemapId();
  if (panelTab === 'hierarchy') {
    // The keyboard would cover the results in a lower sheet.
    return (
      <HierarchyTree
        containerId={containerId}
        onOpenMenu={openMenu}
        onSearchFocus={() => state.setState({ chosenDetent: 'full' })}
      />
    );
  }
  return tilemapId ? <TilePalette elementId={tilemapId} /> : <Inspector />;
}
