import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Columns } from '~/components/Columns';
import { ListRow } from '~/components/ListRow';
import { Screen } from '~/components/Screen';
import { Section } from '~/components/Section';
import { useTranslator } from '~/hooks/useTranslator';
import { settingsMessages } from '~/locales/settings';
import { CREDITS } from '~/views/settings/credits';

export function CreditsScreen(): ReactElement {
  const translate = useTranslator(settingsMessages);
  const sections = (Object.keys(CREDITS) as (keyof typeof CREDITS)[]).map((sectionKey) => (
    <Section key={sectionKey} title={translate(sectionKey)}>
      <Card isFlush>
        {CREDITS[sectionKey].map(([name, license]) => (
          <ListRow key={name} title={name} valueText={license} />
        ))}
      </Card>
    </Section>
  ));
  const middleIndex = Math.floor(sections.length / 2);
  return (
    <Screen isWide title={translate('credits')}>
      <AppText color="mutedText">{translate('creditsIntroduction')}</AppText>
      <Columns start={sections.slice(0, middleIndex)} end={sections.slice(middleIndex)} />
    </Screen>
  );
}
