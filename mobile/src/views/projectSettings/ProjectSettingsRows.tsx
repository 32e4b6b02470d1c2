import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '~/components/ListRow';
import { useTranslator } from '~/hooks/useTranslator';
import { projectSettingsMessages } from '~/locales/projectSettings';

export function ProjectSettingsRows(): ReactElement {
  const translate = useTranslator(projectSettingsMessages);
  const navigation = useNavigation();
  return (
    <ListRow
      icon="sliders-horizontal"
      title={translate('title')}
      subtitle={translate('summary')}
      hasChevron
      onPress={() => navigation.navigate('ProjectSettings')}
    />
  );
}
