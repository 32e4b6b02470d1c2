import { ASSET_ROOT } from '@glowsmith/engine/assets/assetPaths';
import type { ProjectSession } from '@glowsmith/engine/project/storage/ProjectSession';
import type { StoreApi } from 'zustand';
import { createStore, useStore } from 'zustand';

import { useProjectSession } from '~/contexts/ProjectContext';

export interface FileBrowserState {
  viewMode: 'grid' | 'tree';
  /** The directory that the grid shows, and that new assets go into. */
  directory: string;
  expandedPaths: ReadonlySet<string>;
  query: string;
  toggleViewMode(): void;
  openDirectory(directory: string): void;
  toggleExpansion(directory: string): void;
  setQuery(query: string): void;
}

function createFileBrowserStore(): StoreApi<FileBrowserState> {
  return createStore<FileBrowserState>((set) => ({
    viewMode: 'grid',
    directory: ASSET_ROOT,
    expandedPaths: new Set([ASSET_ROOT]),
    query: '',
    toggleViewMode: () =>
      set(({ viewMode }) => ({
        viewMode: viewMode === 'grid' ? 'tree' : 'grid',
        directory: ASSET_ROOT,
      })),
    openDirectory: (directory) => set({ directory, viewMode: 'grid', query: '' }),
    toggleExpansion: (directory) =>
      set((state) => {
        const expandedPaths = new Set(state.expandedPaths);
        if (!expandedPaths.delete(directory)) expandedPaths.add(directory);
        return { expandedPaths };
      }),
    setQuery: (query) => set({ query }),
  }));
}

const storeBySession = new WeakMap<ProjectSession, StoreApi<FileBrowserState>>();

function getFileBrowserStore(session: ProjectSession): StoreApi<FileBrowserState> {
  const store = storeBySession.get(session) ?? createFileBrowserStore();
  storeBySession.set(session, store);
  return store;
}

/** The state lasts while the project is open, because the tab unmounts whenever another shows. */
export function useFileBrowserState(): FileBrowserState {
  return useStore(getFileBrowserStore(useProjectSession()));
}
