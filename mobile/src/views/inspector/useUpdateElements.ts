import { updateElement } from '@glowsmith/engine/project/edits/elementEdits';
import type { ElementRecord } from '@glowsmith/engine/project/records/element';
import type { ElementOverrides } from '@glowsmith/engine/project/records/elementOverrides';

import { useToast } from '~/contexts/ToastContext';

import { useEditElements } from './useEditElements';

/** Returns a function that changes every element of `elementIds` in one undo entry. */
export function useUpdateElements(
  elementIds: readonly string[],
): (overrides: ElementOverrides | ((element: ElementRecord) => ElementOverrides)) => void {
  const editElements = useEditElements(elementIds);
  const { showError } = useToast();
  return (overrides) => {
    try {
      editElements((transaction, id) =>
        updateElement(
          transaction,
          id,
          typeof overrides === 'function'
            ? overrides(transaction.getRecord('element', id))
            : overrides,
        ),
      );
    } catch (error) {
      showError(error);
    }
  };
}
