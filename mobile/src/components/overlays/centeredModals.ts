import { useEffect } from 'react';
import { create } from 'zustand';

const useOpenCount = create(() => 0);

/** Counts the caller as an open dialog or floating sheet while `isCentered`. */
export function useCenteredModalRegistration(isCentered: boolean): void {
  useEffect(() => {
    if (!isCentered) return undefined;
    useOpenCount.setState((openCount) => openCount + 1);
    return () => useOpenCount.setState((openCount) => openCount - 1);
  }, [isCentered]);
}

export function useHasCenteredModal(): boolean {
  return useOpenCount((openCount) => openCount > 0);
}
