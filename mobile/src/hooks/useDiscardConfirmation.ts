import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDiscardQuestion } from './useDiscardQuestion';

/** While `hasDraft`, leaving the screen asks whether to discard what the user typed. */
export function useDiscardConfirmation(hasDraft: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardQuestion();
  usePreventRemove(hasDraft, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
