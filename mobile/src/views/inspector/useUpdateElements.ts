import { updateElement } from '@glowsmith/engine/project/edits/elementEdits';
import type { ElementRecord } from '@glowsmith/engine/project/records/element';
import type { ElementOverrides } from '@glowsmith/engine/project/records/elementOverrides';

import { useApplyEdit } from '~/hooks/useApplyEdit';

/** Returns a function that changes every element of `elementIds` in one undo entry. */
export function useUpdateElements(
  elementIds: readonly string[],
): (overrides: ElementOverrides | ((element: ElementRecord) => ElementOverrides)) => void {
  const applyEdit = useApplyEdit();
  return (overrides) =>
    applyEdit((transaction) => {
      for (const id of elementIds) {
        updateElement(
          transaction,
          id,
          typeof overrides === 'function'
            ? overrides(transaction.getRecord('element', id))
            : overrides,
        );
      }
    });
}
