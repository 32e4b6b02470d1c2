import type { ListingDetail } from '@glowsmith/engine/store/responses';
import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { ListRow } from '~/components/ListRow';
import { SectionCard } from '~/components/SectionCard';
import { useLanguage } from '~/contexts/SettingsContext';
import { useTranslator } from '~/hooks/useTranslator';
import { storeMessages } from '~/locales/store';
import { formatByteCount } from '~/utils/formatByteCount';

import { CATEGORY_ICONS } from './categoryIcons';

export function ListingFacts({ listing }: { listing: ListingDetail }): ReactElement {
  const translate = useTranslator(storeMessages);
  const language = useLanguage();
  const { category, licence, sizeBytes, downloadCount, entryPaths } = listing;
  return (
    <>
      <Card isFlush>
        <ListRow
          icon={CATEGORY_ICONS[category]}
          title={translate('category')}
          valueText={translate(category)}
        />
        <ListRow
          icon="hard-drive"
          title={translate('size')}
          valueText={formatByteCount(sizeBytes, language)}
        />
        <ListRow
          icon="download"
          title={translate('downloads')}
          valueText={downloadCount.toLocaleString(language)}
        />
        <ListRow icon="scale" title={translate('licence')} subtitle={translate(licence)} />
      </Card>
      {entryPaths.length > 0 && (
        <SectionCard
          icon="package-open"
          title={`${translate('contents')} · ${entryPaths.length}`}
          isInitiallyExpanded={false}
        >
          <AppText variant="mono" color="mutedText">
            {entryPaths.join('\n')}
          </AppText>
        </SectionCard>
      )}
    </>
  );
}
