import type { ProjectReader } from '@glowsmith/engine/project/ProjectReader';
import type { ProjectStore } from '@glowsmith/engine/project/ProjectStore';
import type { RecordOfType, RecordType } from '@glowsmith/engine/project/records/recordTypes';
import { useState, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';

import { useProjectSession } from '~/contexts/ProjectContext';

/**
 * Runs `selector` after each edit, and renders again only if the result is not shallowly equal to
 * the last one. An equal result keeps its identity, so it can be a dependency of other hooks.
 */
export function useProjectSelector<Selection>(
  selector: (reader: ProjectReader) => Selection,
): Selection {
  const { store } = useProjectSession();
  const [readSelection] = useState(() => createSelectionCache<Selection>());
  return useSyncExternalStore(store.subscribe, () => readSelection(store, selector));
}

export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null,
): RecordOfType<Type> | undefined {
  const { store } = useProjectSession();
  return useSyncExternalStore(store.subscribe, () => store.findRecord(type, id));
}

type Selector<Selection> = (reader: ProjectReader) => Selection;

/** React reads a snapshot several times for each render, and requires the same value each time. */
function createSelectionCache<Selection>(): (
  store: ProjectStore,
  selector: Selector<Selection>,
) => Selection {
  let cached: {
    store: ProjectStore;
    revision: number;
    selector: Selector<Selection>;
    selection: Selection;
  } | null = null;
  return (store, selector) => {
    if (
      cached?.store === store &&
      cached.revision === store.revision &&
      cached.selector === selector
    )
      return cached.selection;
    const result = selector(store);
    const selection = cached && shallow(cached.selection, result) ? cached.selection : result;
    cached = { store, revision: store.revision, selector, selection };
    return selection;
  };
}
