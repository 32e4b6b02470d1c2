import type { ReactElement } from 'react';
import { useState } from 'react';

import type { TextFieldProps } from '~/atoms/TextField';
import { TextField } from '~/atoms/TextField';
import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';

import { Dialog } from './Dialog';

export interface PromptOptions extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'isCode' | 'multiline' | 'secureTextEntry' | 'inputMode'
> {
  title: string;
  message?: string;
  initialValue?: string;
  confirmLabel?: string;
  /** Returns the reason why `text` is refused, or null. */
  validate?(text: string): string | null;
  /** If this throws or rejects, the dialog stays open with the text and shows the error. */
  onSubmit?(text: string): unknown;
}

export function PromptDialog({
  title,
  message,
  initialValue = '',
  confirmLabel,
  validate,
  onSubmit,
  onClose,
  ...fieldProps
}: PromptOptions & { onClose(text: string | null): void }): ReactElement {
  const translate = useTranslator(commonMessages);
  const getErrorText = useErrorText();
  const [text, setText] = useState(initialValue);
  const [errorText, setErrorText] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  async function submitText(): Promise<void> {
    const refusal = validate?.(text) ?? null;
    setErrorText(refusal);
    if (refusal !== null || isBusy) return;
    setIsBusy(true);
    try {
      await onSubmit?.(text);
      onClose(text);
    } catch (error) {
      setErrorText(getErrorText(error));
      setIsBusy(false);
    }
  }

  return (
    <Dialog
      title={title}
      message={message}
      onClose={() => onClose(null)}
      buttons={[
        { label: translate('cancel'), onPress: () => onClose(null) },
        {
          label: confirmLabel ?? translate('save'),
          variant: 'filled',
          isBusy,
          onPress: submitText,
        },
      ]}
    >
      <TextField
        {...fieldProps}
        autoFocus
        selectTextOnFocus={!fieldProps.multiline}
        value={text}
        errorText={errorText}
        onChangeText={(changedText) => {
          setText(changedText);
          setErrorText(null);
        }}
        onSubmitEditing={fieldProps.multiline ? undefined : submitText}
      />
    </Dialog>
  );
}
