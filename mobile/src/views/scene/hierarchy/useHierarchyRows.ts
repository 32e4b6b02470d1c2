import type {
  HierarchyOptions,
  HierarchyRow,
} from '@glowsmith/engine/editor/hierarchy/hierarchyRows';
import { HierarchyRowSource } from '@glowsmith/engine/editor/hierarchy/HierarchyRowSource';
import { useMemo, useSyncExternalStore } from 'react';

import { useProjectSession } from '~/contexts/ProjectContext';

/** Renders again only when an edit changes a row. */
export function useHierarchyRows(
  containerId: string,
  { collapsedIds, query, includesRoot }: HierarchyOptions,
): HierarchyRow[] {
  const { store } = useProjectSession();
  const source = useMemo(
    () => new HierarchyRowSource(store, containerId, { collapsedIds, query, includesRoot }),
    [store, containerId, collapsedIds, query, includesRoot],
  );
  return useSyncExternalStore(source.subscribe, source.getRows);
}
