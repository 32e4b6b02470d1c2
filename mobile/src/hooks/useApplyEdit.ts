import type { Edit } from '@glowsmith/engine/project/ProjectReader';
import { useCallback } from 'react';

import { useProjectSession } from '~/contexts/ProjectContext';
import { useToast } from '~/contexts/ToastContext';

/** Returns a function that applies an edit. A refused edit shows a toast and returns undefined. */
export function useApplyEdit(): <Result>(edit: Edit<Result>) => Result | undefined {
  const { history } = useProjectSession();
  const { showError } = useToast();
  return useCallback(
    (edit) => {
      try {
        return history.applyEdit(edit);
      } catch (error) {
        showError(error);
        return undefined;
      }
    },
    [history, showError],
  );
}
