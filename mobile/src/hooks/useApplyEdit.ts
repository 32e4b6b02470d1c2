import type { Edit, SlicedEdit } from '@glowsmith/engine/project/ProjectReader';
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

/** Like `useApplyEdit`, for an edit of many records. Its function resolves to whether the edit was applied. */
export function useApplyEditInSlices(): (edit: SlicedEdit<unknown>) => Promise<boolean> {
  const { history } = useProjectSession();
  const { showError } = useToast();
  return useCallback(
    async (edit) => {
      try {
        await history.applyEditInSlices(edit);
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [history, showError],
  );
}
