import { hasErrorCode } from '@glowsmith/engine/errors/AppError';
import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { Banner } from '~/components/Banner';
import { Dialog } from '~/components/overlays/Dialog';
import { useDiscardQuestion } from '~/hooks/useDiscardQuestion';
import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';

interface FormDialogProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  title: string;
  message?: string;
  confirmLabel?: string;
  /** Closes the dialog itself. If it rejects, the dialog shows the error and keeps the fields. */
  onSubmit(values: Values): Promise<unknown>;
  onCancel(): void;
  children: ReactNode;
}

export function FormDialog<Values extends FieldValues>({
  form,
  title,
  message,
  confirmLabel,
  onSubmit,
  onCancel,
  children,
}: FormDialogProps<Values>): ReactElement {
  const translate = useTranslator(commonMessages);
  const getErrorText = useErrorText();
  const confirmDiscard = useDiscardQuestion();
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });

  const submitForm = form.handleSubmit((values) =>
    onSubmit(values).catch((error) => {
      if (!hasErrorCode(error, 'cancelled'))
        form.setError('root', { message: getErrorText(error) });
    }),
  );

  /** A tap outside the dialog may be an accident, unlike a tap on Cancel. */
  async function dismissDialog(): Promise<void> {
    if (!isSubmitting && (!isDirty || (await confirmDiscard()))) onCancel();
  }

  return (
    <Dialog
      title={title}
      message={message}
      onClose={dismissDialog}
      buttons={[
        { label: translate('cancel'), isDisabled: isSubmitting, onPress: onCancel },
        {
          label: confirmLabel ?? translate('save'),
          variant: 'filled',
          isBusy: isSubmitting,
          onPress: submitForm,
        },
      ]}
    >
      {!!errors.root?.message && <Banner tone="error" message={errors.root.message} />}
      {children}
    </Dialog>
  );
}
