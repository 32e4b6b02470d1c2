import type { ChangeSet } from '@glowsmith/engine/project/changeSet';
import type { StoreApi } from 'zustand';
import { createStore } from 'zustand';

import { useCurrentProject } from '~/contexts/ProjectContext';
import type { OpenProject } from '~/state/openProject';

/** It outlasts the code editor, which is mounted only while it is shown. */
export interface CodeViewState {
  /** The first script is shown if this one does not exist. */
  openPath: string | null;
  /** Mutated in place, because nothing is rendered from it. */
  cursorOffsetsByPath: Map<string, number>;
}

const storesByProject = new WeakMap<OpenProject, StoreApi<CodeViewState>>();

/** Returns the script that shows an edit: one that it added, the open one, or else any that it changed. */
function findPathToOpen(changes: ChangeSet, openPath: string | null): string | null {
  const scripts = changes.flatMap(({ before, after }) =>
    after?.recordType === 'script' ? { path: after.path, isAdded: !before } : [],
  );
  const script =
    scripts.find(({ isAdded }) => isAdded) ??
    scripts.find(({ path }) => path === openPath) ??
    scripts.at(0);
  return script?.path ?? openPath;
}

function getCodeViewStore(project: OpenProject): StoreApi<CodeViewState> {
  const knownStore = storesByProject.get(project);
  if (knownStore) return knownStore;
  const store = createStore<CodeViewState>(() => ({
    openPath: null,
    cursorOffsetsByPath: new Map(),
  }));
  // An undo must not change a file out of sight.
  project.session.store.subscribe((changes) =>
    store.setState(({ openPath }) => ({ openPath: findPathToOpen(changes, openPath) })),
  );
  storesByProject.set(project, store);
  return store;
}

export function useCodeViewStore(): StoreApi<CodeViewState> {
  return getCodeViewStore(useCurrentProject());
}
