import { hasErrorCode } from '@glowsmith/engine/errors/AppError';
import type { ReactElement } from 'react';
import { useEffect } from 'react';

import { EmptyState } from '~/components/EmptyState';
import { ErrorState } from '~/components/ErrorState';
import { useServices } from '~/contexts/ServicesContext';
import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { storeMessages } from '~/locales/store';

/** Retries by itself when the network comes back. */
export function StoreErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactElement {
  const translate = useTranslator(storeMessages);
  const translateCommon = useTranslator(commonMessages);
  const getErrorText = useErrorText();
  const { network } = useServices();
  useEffect(() => network.subscribe((isOnline) => isOnline && onRetry()), [network, onRetry]);
  if (!hasErrorCode(error, 'server.offline')) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="wifi-off"
      title={getErrorText(error)}
      message={translate('offlineMessage')}
      action={{ label: translateCommon('retry'), icon: 'rotate-cw', onPress: onRetry }}
    />
  );
}
