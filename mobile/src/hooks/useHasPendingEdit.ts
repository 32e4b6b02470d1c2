import { useCallback, useSyncExternalStore } from 'react';

import { useProjectSession } from '~/contexts/ProjectContext';

/** Whether a sliced edit, undo or redo has applied some of its batches but not all. */
export function useHasPendingEdit(): boolean {
  const { store, history } = useProjectSession();
  const subscribe = useCallback(
    (listener: () => void) => {
      // Both notify from inside a step, when even a small or a finished edit still counts as pending.
      const notifyAfterStep = (): void => void Promise.resolve().then(listener);
      const unsubscribers = [store.subscribe(notifyAfterStep), history.subscribe(notifyAfterStep)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [store, history],
  );
  return useSyncExternalStore(subscribe, () => history.hasPendingEdit);
}
