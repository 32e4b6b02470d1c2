import { hasErrorCode } from '@glowsmith/engine/errors/AppError';
import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider as ToastQueueProvider } from '@gluestack-ui/toast';
import type { ReactElement, ReactNode } from 'react';
import { useMemo, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { BannerProps } from '~/components/Banner';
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

function ToastsProvider({ children }: { children: ReactNode }): ReactElement {
  const { show, close, closeAll } = useToastQueue();
  const { haptics } = useServices();
  const getErrorText = useErrorText();
  const isConfirmationRef = useRef(false);
  const toasts = useMemo<Toasts>(() => {
    function showToast(options: ToastOptions): void {
      const needsAttention =
        !!options.action || options.tone === 'error' || options.tone === 'warning';
      isConfirmationRef.current = !needsAttention;
      closeAll();
      show({
        placement: 'bottom',
        duration: needsAttention ? LONG_DURATION_MILLISECONDS : SHORT_DURATION_MILLISECONDS,
        render: ({ id }) => <Toast {...options} onClose={() => close(id)} />,
      });
      if (options.tone === 'success' || options.tone === 'error') haptics.play(options.tone);
      AccessibilityInfo.announceForAccessibility(options.message);
    }
    return {
      showToast,
      hideConfirmation() {
        if (isConfirmationRef.current) closeAll();
      },
      showError(error) {
        if (!hasErrorCode(error, 'cancelled'))
          showToast({ tone: 'error', message: getErrorText(error) });
      },
    };
  }, [show, close, closeAll, getErrorText, haptics]);
  return <ToastContext value={toasts}>{children}</ToastContext>;
}
