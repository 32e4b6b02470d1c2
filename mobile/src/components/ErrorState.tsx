import type { ReactElement } from 'react';

import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry?(): void;
}

export function ErrorState({ error, title, onRetry }: ErrorStateProps): ReactElement {
  const translate = useTranslator(commonMessages);
  const getErrorText = useErrorText();
  return (
    <EmptyState
      icon="circle-x"
      tone="error"
      title={title ?? translate('loadFailed')}
      message={getErrorText(error)}
      action={onRetry && { label: translate('retry'), icon: 'rotate-cw', onPress: onRetry }}
    />
  );
}
