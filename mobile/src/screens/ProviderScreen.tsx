import type { ProviderConnection, ProviderKind } from '@glowsmith/engine/assistant/chatProtocol';
import {
  DEFAULT_PROVIDER_ENDPOINTS,
  PROVIDER_KINDS,
  providerConnectionSchema,
} from '@glowsmith/engine/assistant/chatProtocol';
import { createId } from '@glowsmith/engine/project/primitives';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '~/atoms/Button';
import { Chip } from '~/atoms/Chip';
import { IconButton } from '~/atoms/IconButton';
import { Banner } from '~/components/Banner';
import { ChipRow } from '~/components/ChipRow';
import { FormTextField } from '~/components/FormTextField';
import { Screen } from '~/components/Screen';
import { useDialogs } from '~/contexts/DialogContext';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { useRefreshProviders } from '~/hooks/assistant/useProviders';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';
import { useErrorText } from '~/hooks/useErrorText';
import { useServerClient } from '~/hooks/useServerClient';
import { useTranslator } from '~/hooks/useTranslator';
import { assistantMessages } from '~/locales/assistant';
import { commonMessages } from '~/locales/common';
import type { AssistantRouteParams } from '~/navigation/routes/assistantRoutes';
import type { RouteProps } from '~/navigation/RouteScreens';
import { readConnection, removeProvider, saveProvider } from '~/services/assistant/providerStorage';
import { sendChat } from '~/services/assistant/sendChat';

const NEW_CONNECTION: ProviderConnection = {
  kind: 'openai',
  endpoint: DEFAULT_PROVIDER_ENDPOINTS.openai,
  model: '',
  apiKey: '',
};
const FIELD_ERROR_KEYS = {
  endpoint: 'endpointFormat',
  model: 'modelMissing',
  apiKey: 'apiKeyFormat',
} as const;

export function ProviderScreen({
  route,
}: RouteProps<AssistantRouteParams, 'Provider'>): ReactElement {
  const provider = route.params?.provider;
  const translate = useTranslator(assistantMessages);
  const translateCommon = useTranslator(commonMessages);
  const getErrorText = useErrorText();
  const navigation = useNavigation();
  const services = useServices();
  const client = useServerClient();
  const refreshProviders = useRefreshProviders();
  const { confirm } = useDialogs();
  const { showError } = useToast();
  const { control, handleSubmit, setValue, formState } = useForm<ProviderConnection>({
    defaultValues: provider ? () => readConnection(services, provider) : NEW_CONNECTION,
  });
  const selectedKind = useWatch({ control, name: 'kind' });
  const connectionTest = useMutation({
    mutationFn: (connection: ProviderConnection) =>
      sendChat(client, {
        provider: connection,
        messages: [{ role: 'user', content: 'Reply with OK.' }],
      }),
  });
  useDiscardConfirmation(formState.isDirty && !formState.isSubmitting);

  function selectKind(kind: ProviderKind): void {
    if (kind === selectedKind) return;
    setValue('kind', kind, { shouldDirty: true });
    setValue('endpoint', DEFAULT_PROVIDER_ENDPOINTS[kind]);
    // A key belongs to one provider, and must not be sent to another.
    setValue('apiKey', '');
  }

  async function leaveAfter(change: Promise<void>): Promise<void> {
    await change.then(refreshProviders).then(navigation.goBack, showError);
  }

  async function confirmRemoval(providerId: string): Promise<void> {
    if (
      await confirm({
        title: translate('removeProvider'),
        confirmLabel: translateCommon('remove'),
        isDestructive: true,
      })
    )
      await leaveAfter(removeProvider(services, providerId));
  }

  function renderField(name: keyof typeof FIELD_ERROR_KEYS, helperText?: string): ReactElement {
    return (
      <FormTextField
        control={control}
        name={name}
        label={translate(name)}
        helperText={helperText}
        isCode
        isSecret={name === 'apiKey'}
        inputMode={name === 'endpoint' ? 'url' : 'text'}
        findError={(text) =>
          providerConnectionSchema.shape[name].safeParse(text).success
            ? null
            : translate(FIELD_ERROR_KEYS[name])
        }
      />
    );
  }

  const submitForm = handleSubmit((fields) =>
    leaveAfter(
      saveProvider(services, provider?.id ?? createId(), providerConnectionSchema.parse(fields)),
    ),
  );
  return (
    <Screen
      title={translate(provider ? 'provider' : 'addProvider')}
      actions={
        provider && (
          <IconButton
            icon="trash"
            accessibilityLabel={translateCommon('remove')}
            onPress={() => confirmRemoval(provider.id)}
          />
        )
      }
      footer={<Button variant="primary" label={translateCommon('save')} onPress={submitForm} />}
    >
      <ChipRow>
        {PROVIDER_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={translate(kind)}
            isSelected={kind === selectedKind}
            onPress={() => selectKind(kind)}
          />
        ))}
      </ChipRow>
      {!formState.isLoading && (
        <>
          {renderField('endpoint')}
          {renderField('model', translate('modelHint'))}
          {renderField('apiKey', translate('apiKeyHint'))}
        </>
      )}
      <Button
        icon="plug-zap"
        label={translate('testConnection')}
        isBusy={connectionTest.isPending}
        onPress={handleSubmit((fields) => connectionTest.mutate(fields))}
      />
      {connectionTest.isSuccess && <Banner tone="success" message={translate('connectionWorks')} />}
      {connectionTest.isError && (
        <Banner tone="error" message={getErrorText(connectionTest.error)} />
      )}
    </Screen>
  );
}
