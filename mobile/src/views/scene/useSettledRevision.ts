import { useEffect, useState } from 'react';

import { useProjectSession } from '~/contexts/ProjectContext';

/** Renders again after each undo entry, undo and redo, but not for the edits within a gesture. */
export function useSettledRevision(): number {
  const { store, history } = useProjectSession();
  const [revision, setRevision] = useState(store.revision);
  useEffect(() => history.subscribe(() => setRevision(store.revision)), [history, store]);
  return revision;
}
