import { useMemo } from 'react';

import type { GestureCallbacks } from '~/components/properties/propertyControl';
import { useProjectSession } from '~/contexts/ProjectContext';

/** Makes a scrub or a slide one undo entry. */
export function useGestureCallbacks({ isDeferred = false } = {}): GestureCallbacks {
  const { history } = useProjectSession();
  return useMemo(
    () => ({
      isDeferred,
      onGestureBegin: () => history.beginGesture(),
      onGestureCommit: () => history.commitGesture(),
    }),
    [history, isDeferred],
  );
}
