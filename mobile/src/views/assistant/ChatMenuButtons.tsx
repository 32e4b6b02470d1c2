import type { Conversation } from '@glowsmith/engine/assistant/Conversation';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '~/atoms/IconButton';
import { useDialogs } from '~/contexts/DialogContext';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { useProviders, useRefreshProviders } from '~/hooks/assistant/useProviders';
import { useTranslator } from '~/hooks/useTranslator';
import { assistantMessages } from '~/locales/assistant';
import { commonMessages } from '~/locales/common';
import { selectProvider } from '~/services/assistant/providerStorage';

export function ChatMenuButtons({
  conversation,
  canClear,
}: {
  conversation: Conversation;
  canClear: boolean;
}): ReactElement {
  const translate = useTranslator(assistantMessages);
  const translateCommon = useTranslator(commonMessages);
  const navigation = useNavigation();
  const services = useServices();
  const providers = useProviders() ?? [];
  const refreshProviders = useRefreshProviders();
  const { showActionMenu, confirm } = useDialogs();
  const { showError } = useToast();

  function showProviders(): void {
    const choices = providers.map((provider, index) => ({
      label: translate(provider.kind),
      subtitle: provider.model,
      isSelected: index === 0,
      onPress: () => selectProvider(services, provider).then(refreshProviders, showError),
    }));
    showActionMenu({
      title: translate('provider'),
      actions: [
        ...choices,
        {
          label: translate('addProvider'),
          icon: 'plus',
          onPress: () => navigation.navigate('Provider'),
        },
      ],
    });
  }

  async function confirmClearing(): Promise<void> {
    if (
      await confirm({
        title: translate('clearChat'),
        confirmLabel: translateCommon('clear'),
        isDestructive: true,
      })
    )
      await conversation.clear().catch(showError);
  }

  return (
    <>
      <IconButton icon="cpu" accessibilityLabel={translate('provider')} onPress={showProviders} />
      <IconButton
        icon="trash"
        accessibilityLabel={translate('clearChat')}
        isDisabled={!canClear}
        onPress={confirmClearing}
      />
    </>
  );
}
