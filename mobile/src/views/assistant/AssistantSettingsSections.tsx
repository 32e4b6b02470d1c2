import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '~/atoms/Card';
import { ListRow } from '~/components/ListRow';
import { Section } from '~/components/Section';
import { useProviders } from '~/hooks/assistant/useProviders';
import { useTranslator } from '~/hooks/useTranslator';
import { assistantMessages } from '~/locales/assistant';
import { ConnectorSection } from '~/views/connector/ConnectorSection';

export function AssistantSettingsSections(): ReactElement {
  const translate = useTranslator(assistantMessages);
  const navigation = useNavigation();
  const providers = useProviders();
  return (
    <>
      <Section title={translate('providers')}>
        <Card isFlush>
          {providers?.map((provider) => (
            <ListRow
              key={provider.id}
              icon={provider.hasKey ? 'key-round' : 'sparkles'}
              title={translate(provider.kind)}
              subtitle={provider.model}
              hasChevron
              onPress={() => navigation.navigate('Provider', { provider })}
            />
          ))}
          <ListRow
            icon="plus"
            title={translate('addProvider')}
            hasChevron
            onPress={() => navigation.navigate('Provider')}
          />
        </Card>
      </Section>
      <ConnectorSection />
    </>
  );
}
