import type { BlockAddress } from '@glowsmith/engine/blocks/edits/blockEdits';
import type { ScriptLanguage } from '@glowsmith/engine/project/primitives';
import type { Block } from '@glowsmith/engine/project/records/blocks';
import type { StoreApi } from 'zustand';
import { createStore, useStore } from 'zustand';

import { useCurrentProject } from '~/contexts/ProjectContext';
import type { OpenProject } from '~/state/openProject';

/** What the Logic tab shows. It outlasts the tab, which is mounted only while it is active. */
export interface LogicState {
  editor: 'blocks' | 'code';
  segment: 'blocks' | 'source' | 'variables';
  /** Replaces the selected element, or the scene, as the owner of the shown blocks. */
  customBlockId: string | null;
  /** The list scrolls to a newly selected block. */
  selection: BlockAddress | null;
  copiedBlocks: readonly Block[] | null;
  /** The language chosen in "View as code". */
  sourceLanguage: ScriptLanguage | null;
}

const storesByProject = new WeakMap<OpenProject, StoreApi<LogicState>>();

function createLogicStore({ session }: OpenProject): StoreApi<LogicState> {
  return createStore<LogicState>(() => ({
    editor: session.store.getProject().scriptMode === 'blocks' ? 'blocks' : 'code',
    segment: 'blocks',
    customBlockId: null,
    selection: null,
    copiedBlocks: null,
    sourceLanguage: null,
  }));
}

function getLogicStore(project: OpenProject): StoreApi<LogicState> {
  const knownStore = storesByProject.get(project);
  if (knownStore) return knownStore;
  const store = createLogicStore(project);
  project.editorStore.subscribe((state, previous) => {
    if (state.selectedElementIds !== previous.selectedElementIds)
      store.setState({ customBlockId: null, selection: null });
  });
  storesByProject.set(project, store);
  return store;
}

export function useLogicStore(): StoreApi<LogicState> {
  return getLogicStore(useCurrentProject());
}

export function useLogicState<Selection>(selector: (state: LogicState) => Selection): Selection {
  return useStore(useLogicStore(), selector);
}
