import type { ProjectTree } from '@glowsmith/engine/assets/projectTree';
import { buildProjectTree } from '@glowsmith/engine/assets/projectTree';
import { getChangedRecord } from '@glowsmith/engine/project/changeSet';
import { useEffect, useState } from 'react';

import { useProjectSession } from '~/contexts/ProjectContext';

const LISTED_RECORD_TYPES = new Set(['project', 'asset', 'scene', 'prefab', 'script']);

/** Builds the tree again only after an edit of a record that it lists. */
export function useProjectTree(): ProjectTree {
  const { store } = useProjectSession();
  const [tree, setTree] = useState(() => buildProjectTree(store));
  useEffect(
    () =>
      store.subscribe((changes) => {
        if (changes.some((change) => LISTED_RECORD_TYPES.has(getChangedRecord(change).recordType)))
          setTree(buildProjectTree(store));
      }),
    [store],
  );
  return tree;
}
