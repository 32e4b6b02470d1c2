import type { ProjectReader } from '@glowsmith/engine/project/ProjectReader';
import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';

export const EDITOR_TABS = ['scene', 'logic', 'interface', 'files', 'more'] as const;
export type EditorTab = (typeof EDITOR_TABS)[number];

/** `auto` follows the orientation of the device. */
export type LayoutMode = 'auto' | 'vertical' | 'horizontal';

/** A request to show something. The view that fulfils it calls `clearNavigationTarget`. */
export type NavigationTarget =
  | { type: 'script'; scriptId: string; line?: number; column?: number }
  /** `ownerId` is the scene, element or custom block whose blocks are shown. */
  | { type: 'block'; ownerId: string; blockId?: string }
  | { type: 'variables' }
  | { type: 'asset'; assetId: string }
  | { type: 'play' };

const TARGET_TABS: Record<NavigationTarget['type'], EditorTab> = {
  script: 'logic',
  block: 'logic',
  variables: 'logic',
  asset: 'files',
  play: 'scene',
};

/** What the user is looking at. It is held above the layout, so a rotation keeps it. */
export interface EditorState {
  tab: EditorTab;
  /** The open scene. While a prefab is open, the scene to return to. */
  sceneId: string;
  prefabId: string | null;
  /** `prefabId`, or else `sceneId`. */
  containerId: string;
  selectedElementIds: readonly string[];
  layoutMode: LayoutMode;
  navigationTarget: NavigationTarget | null;
  setTab(tab: EditorTab): void;
  /** Opens a scene or a prefab, and clears the selection if that is a change. */
  openContainer(containerId: string): void;
  selectElements(elementIds: readonly string[]): void;
  setLayoutMode(layoutMode: LayoutMode): void;
  /** Also switches to the tab that shows `target`. */
  navigateTo(target: NavigationTarget): void;
  clearNavigationTarget(): void;
  /** Forgets the scene, prefab and elements that no longer exist. */
  pruneRemovedRecords(): void;
}

export type EditorStore = StoreApi<EditorState>;

export function createEditorStore(reader: ProjectReader): EditorStore {
  const { mainSceneId } = reader.getProject();
  return createStore<EditorState>((set, get) => ({
    tab: 'scene',
    sceneId: mainSceneId,
    prefabId: null,
    containerId: mainSceneId,
    selectedElementIds: [],
    layoutMode: 'auto',
    navigationTarget: null,
    setTab: (tab) => set({ tab }),
    openContainer(containerId) {
      if (containerId === get().containerId) return;
      if (reader.findRecord('prefab', containerId))
        set({ containerId, prefabId: containerId, selectedElementIds: [] });
      else if (reader.findRecord('scene', containerId))
        set({ containerId, sceneId: containerId, prefabId: null, selectedElementIds: [] });
    },
    selectElements: (selectedElementIds) => set({ selectedElementIds }),
    setLayoutMode: (layoutMode) => set({ layoutMode }),
    navigateTo: (navigationTarget) =>
      set({ navigationTarget, tab: TARGET_TABS[navigationTarget.type] }),
    clearNavigationTarget: () => set({ navigationTarget: null }),
    pruneRemovedRecords() {
      const state = get();
      const sceneId =
        reader.findRecord('scene', state.sceneId)?.id ?? reader.getProject().mainSceneId;
      const prefabId = reader.findRecord('prefab', state.prefabId)?.id ?? null;
      if (sceneId !== state.sceneId || prefabId !== state.prefabId)
        set({ sceneId, prefabId, containerId: prefabId ?? sceneId });
      const selectedElementIds = state.selectedElementIds.filter((id) =>
        reader.findRecord('element', id),
      );
      if (selectedElementIds.length < state.selectedElementIds.length) set({ selectedElementIds });
    },
  }));
}
