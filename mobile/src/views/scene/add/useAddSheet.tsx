import { useDialogs } from '~/contexts/DialogContext';

import { AddSheet } from './AddSheet';

/** Returns the function that opens the Add sheet. */
export function useAddSheet(): () => void {
  const { showDialog } = useDialogs();
  return () => void showDialog<void>((close) => <AddSheet onClose={() => close()} />);
}
