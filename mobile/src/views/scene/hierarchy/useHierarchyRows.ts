import type {
  HierarchyOptions,
  HierarchyRow,
} from '@glowsmith/engine/editor/hierarchy/hierarchyRows';
import { HierarchyRowSource } from '@glowsmith/engine/editor/hierarchy/HierarchyRowSource';
import { useLayoutEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { useProjectSession } from '~/contexts/ProjectContext';

/** Renders again only when a row changes. In a large scene, the rows follow the options after a few frames. */
export function useHierarchyRows(
  containerId: string,
  { collapsedIds, query, includesRoot }: HierarchyOptions,
): HierarchyRow[] {
  const { store } = useProjectSession();
  const options = useMemo(
    () => ({ collapsedIds, query, includesRoot }),
    [collapsedIds, query, includesRoot],
  );
  const createSource = (): HierarchyRowSource =>
    new HierarchyRowSource(store, containerId, options);
  const [source, setSource] = useState(createSource);
  if (source.store !== store || source.containerId !== containerId) setSource(createSource());
  useLayoutEffect(() => void source.setOptions(options), [source, options]);
  return useSyncExternalStore(source.subscribe, source.getRows);
}
