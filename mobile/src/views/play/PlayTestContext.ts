import { useStore } from 'zustand';

import { createRequiredContext } from '~/contexts/createRequiredContext';
import type { PlayTest, PlayTestState } from '~/services/play/PlayTest';

export const [PlayTestContext, usePlayTest] = createRequiredContext<PlayTest>('PlayTestContext');

/** `selector` must return a field or a primitive, not a new object. */
export function usePlayTestState<Selection>(
  selector: (state: PlayTestState) => Selection,
): Selection {
  return useStore(usePlayTest().store, selector);
}
