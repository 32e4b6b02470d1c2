import type { ReactElement } from 'react';

import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';

import { Dialog } from './Dialog';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
  ...texts
}: ConfirmOptions & { onClose(isConfirmed: boolean): void }): ReactElement {
  const translate = useTranslator(commonMessages);
  return (
    <Dialog
      {...texts}
      onClose={() => onClose(false)}
      buttons={[
        { label: cancelLabel ?? translate('cancel'), onPress: () => onClose(false) },
        {
          label: confirmLabel,
          variant: isDestructive ? 'danger' : 'filled',
          onPress: () => onClose(true),
        },
      ]}
    />
  );
}
