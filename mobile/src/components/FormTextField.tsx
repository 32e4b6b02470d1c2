import { type ReactElement, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { IconButton } from '~/atoms/IconButton';
import { TextField, type TextFieldProps } from '~/atoms/TextField';
import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { formFieldMessages } from '~/locales/formFields';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'errorText'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Returns why the text is refused, as an error or as translated text, or null. */
  findError?(text: string, values: Values): Error | string | null;
  /** Hides the text, and adds a button that shows it. */
  isSecret?: boolean;
}

/** A text field of a react-hook-form form, with its error beside it. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  findError,
  isSecret,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const translate = useTranslator(formFieldMessages);
  const getErrorText = useErrorText();
  const [isRevealed, setIsRevealed] = useState(false);
  function validate(text: string, values: Values): string | true {
    const error = findError?.(text, values) ?? true;
    return error instanceof Error ? getErrorText(error) : error;
  }
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate } });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorText={fieldState.error?.message}
      isCode={isSecret}
      secureTextEntry={isSecret && !isRevealed}
      trailing={
        isSecret && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            color="mutedText"
            accessibilityLabel={translate('showSecret', { label: fieldProps.label })}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )
      }
      {...fieldProps}
    />
  );
}
