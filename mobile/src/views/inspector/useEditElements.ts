import { isLargeSelection } from '@glowsmith/engine/editor/largeSelection';
import type { Transaction } from '@glowsmith/engine/project/ProjectReader';
import { mapInSteps } from '@glowsmith/engine/tasks/steps';

import { useProjectSession } from '~/contexts/ProjectContext';
import { useApplyEditInSlices } from '~/hooks/useApplyEdit';

type ElementEdit = (transaction: Transaction, elementId: string) => void;

/**
 * Returns a function that applies an edit to each of `elementIds`, as one undo entry. It throws if
 * the edit is refused, except for a large selection, which it edits in slices and reports in a toast.
 */
export function useEditElements(elementIds: readonly string[]): (edit: ElementEdit) => void {
  const { history } = useProjectSession();
  const applyEditInSlices = useApplyEditInSlices();
  return (edit) => {
    if (isLargeSelection(elementIds))
      void applyEditInSlices((transaction) =>
        mapInSteps(elementIds, (id) => edit(transaction, id)),
      );
    else history.applyEdit((transaction) => elementIds.forEach((id) => edit(transaction, id)));
  };
}
