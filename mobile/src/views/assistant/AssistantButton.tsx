import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '~/atoms/Button';
import { IconButton } from '~/atoms/IconButton';
import { useTranslator } from '~/hooks/useTranslator';
import { assistantMessages } from '~/locales/assistant';

export function AssistantButton(): ReactElement {
  const translate = useTranslator(assistantMessages);
  const navigation = useNavigation();
  return (
    <IconButton
      icon="sparkles"
      accessibilityLabel={translate('assistant')}
      onPress={() => navigation.navigate('Assistant')}
    />
  );
}

/** Opens the assistant with a request to fix the compile errors, ready to send. */
export function FixWithAssistantButton(): ReactElement {
  const translate = useTranslator(assistantMessages);
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      icon="sparkles"
      label={translate('fixWithAssistant')}
      onPress={() => navigation.navigate('Assistant', { prompt: translate('fixErrors') })}
    />
  );
}
