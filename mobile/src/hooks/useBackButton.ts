import { useEffect, useEffectEvent } from 'react';

import { useServices } from '~/contexts/ServicesContext';

/** While `isEnabled`, Android's Back button calls `onBack`. The handler enabled last wins. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const { lifecycle } = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () => (isEnabled ? lifecycle.subscribeToBackButton(() => handleBack()) : undefined),
    [isEnabled, lifecycle],
  );
}
