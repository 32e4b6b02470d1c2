import { useToast } from '~/contexts/ToastContext';

/** Returns a function that runs a command, and shows a toast if it throws or rejects. */
export function useToolCommand(): (command: () => unknown) => Promise<void> {
  const { showError } = useToast();
  return async (command) => {
    try {
      await command();
    } catch (error) {
      showError(error);
    }
  };
}
