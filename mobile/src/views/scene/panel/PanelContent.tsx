import { listSubtree } from '@glowsmith/engine/project/elementTree';
import type { ElementRecord } from '@glowsmith/engine/project/records/element';
import type { ReactElement } from 'react';
import { useCallback } from 'react';

import { useEditorState } from '~/contexts/EditorStateContext';
import { Inspector } from '~/views/inspector/Inspector';
import { ThemePanel } from '~/views/interface/theme/ThemePanel';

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

/** The hierarchy, the inspector, the Interface tab's theme or, while painting, the tile palette. */
export function PanelContent(): ReactElement {
  const { state } = useSceneWorkspace();
  const { containerId, store } = useSceneEditor();
  const isInterfaceTab = useEditorState(({ tab }) => tab === 'interface');
  const hasSelection = useEditorState(({ selectedElementIds }) => selectedElementIds.length > 0);
  const containsWidget = useCallback(
    ({ id }: ElementRecord) => listSubtree(store, id).some(({ kind }) => kind === 'ui'),
    [store],
  );
  const openMenu = useElementMenu();
  const panelTab = useWorkspaceState((current) => current.panelTab);
  const tilemapId = usePaintedTilemapId();
  if (panelTab === 'hierarchy') {
    // The keyboard would cover the results in a lower sheet.
    return (
      <HierarchyTree
        containerId={containerId}
        includesRoot={isInterfaceTab ? containsWidget : undefined}
        onOpenMenu={openMenu}
        onSearchFocus={() => state.setState({ chosenDetent: 'full' })}
      />
    );
  }
  if (isInterfaceTab && !hasSelection) return <ThemePanel />;
  return tilemapId ? <TilePalette elementId={tilemapId} /> : <Inspector />;
}
