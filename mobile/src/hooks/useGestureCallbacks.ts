import { useMemo } from 'react';

import type { GestureCallbacks } from '~/components/properties/propertyControl';
import { useProjectSession } from '~/contexts/ProjectContext';

/** Makes a scrub or a slide one undo entry. */
export function useGestureCallbacks(): GestureCallbacks {
  const { history } = useProjectSession();
  return useMemo(
    () => ({
      onGestureBegin: () => history.beginGesture(),
      onGestureCommit: () => history.commitGesture(),
    }),
    [history],
  );
}
