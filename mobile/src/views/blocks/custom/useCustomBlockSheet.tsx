import { useDialogs } from '~/contexts/DialogContext';

import { CustomBlockSheet } from './CustomBlockSheet';

/** Returns a function that edits a custom block's signature, or makes a new one. It resolves to the id, or to null if the user cancels. */
export function useCustomBlockSheet(): (customBlockId?: string) => Promise<string | null> {
  const { showDialog } = useDialogs();
  return (customBlockId) =>
    showDialog((close) => <CustomBlockSheet customBlockId={customBlockId} onClose={close} />);
}
