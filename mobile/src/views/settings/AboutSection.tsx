import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Card } from '~/atoms/Card';
import { ListRow } from '~/components/ListRow';
import { Section } from '~/components/Section';
import { useServices } from '~/contexts/ServicesContext';
import { useLanguage } from '~/contexts/SettingsContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { settingsMessages } from '~/locales/settings';
import { formatByteCount } from '~/utils/formatByteCount';

import { measureDirectorySize } from './measureDirectorySize';

export function AboutSection(): ReactElement {
  const translate = useTranslator(settingsMessages);
  const translateCommon = useTranslator(commonMessages);
  const language = useLanguage();
  const navigation = useNavigation();
  const { fileSystem, documentDirectory } = useServices();
  const { data: storage, isError } = useQuery({
    queryKey: ['storageUsage'],
    queryFn: async () => ({
      usedBytes: await measureDirectorySize(fileSystem, documentDirectory),
      freeBytes: await fileSystem.getFreeSpaceBytes(),
    }),
  });
  const storageStatus = storage
    ? translate('storageFree', { size: formatByteCount(storage.freeBytes, language) })
    : translateCommon(isError ? 'loadFailed' : 'loading');
  return (
    <Section title={translate('about')}>
      <Card isFlush>
        <ListRow
          icon="hard-drive"
          title={translate('storageUsed')}
          subtitle={storageStatus}
          valueText={storage && formatByteCount(storage.usedBytes, language)}
        />
        <ListRow
          icon="info"
          title={translate('version')}
          valueText={Constants.expoConfig?.version}
        />
        <ListRow
          icon="heart"
          title={translate('credits')}
          hasChevron
          onPress={() => navigation.navigate('Credits')}
        />
      </Card>
    </Section>
  );
}
