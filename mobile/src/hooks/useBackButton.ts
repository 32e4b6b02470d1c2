import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '~/contexts/ServicesContext';

/** The handlers of the open dialogs and sheets, with the topmost last. */
const modalHandlers: (() => void)[] = [];

/**
 * While `isEnabled` and the screen is focused, Android's Back button calls `onBack`. The handler
 * enabled last wins, but an open dialog precedes one that a rotation mounts below it.
 */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const { lifecycle } = useServices();
  const isActive = useIsFocused() && isEnabled;
  const handleBack = useEffectEvent(() => (modalHandlers.at(-1) ?? onBack)());
  useEffect(
    () => (isActive ? lifecycle.subscribeToBackButton(() => handleBack()) : undefined),
    [isActive, lifecycle],
  );
}

/** Closes a dialog or a sheet on Android's Back button, before any handler of the screen below it. */
export function useModalBackButton(onClose: () => void): void {
  const handleClose = useEffectEvent(onClose);
  useEffect(() => {
    const handler = (): void => handleClose();
    modalHandlers.push(handler);
    return () => void modalHandlers.splice(modalHandlers.indexOf(handler), 1);
  }, []);
  useBackButton(true, onClose);
}
