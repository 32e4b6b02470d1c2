import type {
  HierarchyOptions,
  HierarchyRow,
} from '@glowsmith/engine/editor/hierarchy/hierarchyRows';
import {
  changesHierarchy,
  listHierarchyRows,
} from '@glowsmith/engine/editor/hierarchy/hierarchyRows';
import { useMemo, useSyncExternalStore } from 'react';

import { useProjectSession } from '~/contexts/ProjectContext';

/** The rows are listed again only when the tree's structure or a name changes. */
export function useHierarchyRows(
  containerId: string,
  { collapsedIds, query, includesRoot }: HierarchyOptions,
): HierarchyRow[] {
  const { store } = useProjectSession();
  const source = useMemo(() => {
    const cache: { rows?: HierarchyRow[] } = {};
    return {
      getRows: () =>
        (cache.rows ??= listHierarchyRows(store, containerId, {
          collapsedIds,
          query,
          includesRoot,
        })),
      subscribe: (listener: () => void) =>
        store.subscribe((changes) => {
          if (!changesHierarchy(changes)) return;
          cache.rows = undefined;
          listener();
        }),
    };
  }, [store, containerId, collapsedIds, query, includesRoot]);
  return useSyncExternalStore(source.subscribe, source.getRows);
}
