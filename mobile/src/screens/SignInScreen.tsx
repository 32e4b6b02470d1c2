import { codeVerificationSchema } from '@glowsmith/engine/store/accountRules';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '~/atoms/Button';
import { TextField } from '~/atoms/TextField';
import { EmptyState } from '~/components/EmptyState';
import { Screen } from '~/components/Screen';
import { useToast } from '~/contexts/ToastContext';
import { useAccountActions } from '~/hooks/account/useAccountActions';
import { useErrorText } from '~/hooks/useErrorText';
import { useFieldValidator } from '~/hooks/useFieldValidator';
import { useTranslator } from '~/hooks/useTranslator';
import { accountMessages } from '~/locales/account';

const FIELD_PROPS = {
  email: { inputMode: 'email', autoComplete: 'email' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
} as const;

export function SignInScreen(): ReactElement {
  const translate = useTranslator(accountMessages);
  const navigation = useNavigation();
  const getErrorText = useErrorText();
  const validateField = useFieldValidator();
  const { showToast, showError } = useToast();
  const { requestCode, verifyCode } = useAccountActions();
  const { control, handleSubmit, setError, resetField, formState } = useForm({
    defaultValues: { email: '', code: '' },
  });
  const [recipient, setRecipient] = useState<string | null>(null);
  const step = recipient === null ? 'email' : 'code';

  const submitStep = handleSubmit(async ({ email, code }) => {
    try {
      if (step === 'email') {
        await requestCode(email);
        setRecipient(email.trim());
      } else {
        await verifyCode(email, code);
        navigation.goBack();
      }
    } catch (error) {
      setError(step, { message: getErrorText(error) });
    }
  });

  function resendCode(email: string): void {
    resetField('code');
    requestCode(email).then(
      () => showToast({ message: translate('resent'), tone: 'success' }),
      showError,
    );
  }

  return (
    <Screen
      title={translate('signIn')}
      footer={
        <Button
          variant="primary"
          label={translate(step === 'email' ? 'sendCode' : 'signIn')}
          isBusy={formState.isSubmitting}
          onPress={submitStep}
        />
      }
    >
      <View>
        {recipient === null ? (
          <EmptyState
            icon="user-round"
            title={translate('emailTitle')}
            message={translate('signInReason')}
          />
        ) : (
          <EmptyState
            icon="mail-check"
            title={translate('codeTitle')}
            message={translate('codeSent', { email: recipient })}
          />
        )}
      </View>
      <Controller
        key={step}
        control={control}
        name={step}
        shouldUnregister={step === 'code'}
        rules={{
          validate: (value) => validateField(codeVerificationSchema.shape[step], value) ?? true,
        }}
        render={({ field, fieldState }) => (
          <TextField
            {...FIELD_PROPS[step]}
            label={translate(step)}
            isCode
            autoFocus
            value={field.value ?? ''}
            errorText={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitStep()}
          />
        )}
      />
      {recipient !== null && (
        <View>
          <Button
            variant="text"
            label={translate('resend')}
            onPress={() => resendCode(recipient)}
          />
          <Button
            variant="text"
            label={translate('changeEmail')}
            onPress={() => setRecipient(null)}
          />
        </View>
      )}
    </Screen>
  );
}
