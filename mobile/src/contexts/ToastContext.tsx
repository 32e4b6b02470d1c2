import { hasErrorCode } from '@glowsmith/engine/errors/AppError';
import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider as ToastQueueProvider } from '@gluestack-ui/toast';
import type { ReactElement, ReactNode } from 'react';
import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { BannerProps } from '~/components/Banner';
import { useHasCenteredModal } from '~/components/overlays/centeredModals';
import { Toast } from '~/components/overlays/Toast';
import { useErrorText } from '~/hooks/useErrorText';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

export type ToastOptions = Omit<BannerProps, 'trailing'>;

export interface Toasts {
  /** Replaces the toast that is showing. */
  showToast(options: ToastOptions): void;
  /** Shows the translated text of a thrown value. A cancellation shows nothing. */
  showError(error: unknown): void;
  /** Hides the toast unless it reports a problem or offers an action. */
  hideConfirmation(): void;
}

export const [ToastContext, useToast] = createRequiredContext<Toasts>('ToastContext');

const SHORT_DURATION_MILLISECONDS = 3000;
const LONG_DURATION_MILLISECONDS = 7000;

function PassThrough({ children }: { children: ReactNode }): ReactNode {
  return children;
}

// The queue removes a hidden toast only if it has a presence component.
const useToastQueue = createToastHook(PassThrough, PassThrough);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <OverlayProvider>
      <ToastQueueProvider>
        <ToastsProvider>{children}</ToastsProvider>
      </ToastQueueProvider>
    </OverlayProvider>
  );
}

function needsAttention({ action, tone }: ToastOptions): boolean {
  return !!action || tone === 'error' || tone === 'warning';
}

function ToastsProvider({ children }: { children: ReactNode }): ReactElement {
  const { show, close } = useToastQueue();
  const { haptics } = useServices();
  const getErrorText = useErrorText();
  const [toast, setToast] = useState<ToastOptions | null>(null);
  // A toast floats above dialogs, whose buttons can reach the bottom of a low window.
  const placement = useHasCenteredModal() ? 'top' : 'bottom';

  useEffect(() => {
    if (!toast) return undefined;
    const id = show({
      placement,
      duration: null,
      render: () => <Toast {...toast} placement={placement} onClose={() => setToast(null)} />,
    });
    return () => close(id);
  }, [toast, placement, show, close]);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      () => setToast(null),
      needsAttention(toast) ? LONG_DURATION_MILLISECONDS : SHORT_DURATION_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const toasts = useMemo<Toasts>(() => {
    function showToast(options: ToastOptions): void {
      setToast(options);
      if (options.tone === 'success' || options.tone === 'error') haptics.play(options.tone);
      AccessibilityInfo.announceForAccessibility(options.message);
    }
    return {
      showToast,
      hideConfirmation: () =>
        setToast((current) => (current && needsAttention(current) ? current : null)),
      showError(error) {
        if (!hasErrorCode(error, 'cancelled'))
          showToast({ tone: 'error', message: getErrorText(error) });
      },
    };
  }, [getErrorText, haptics]);
  return <ToastContext value={toasts}>{children}</ToastContext>;
}
