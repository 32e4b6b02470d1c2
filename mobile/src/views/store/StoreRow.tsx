import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '~/components/ListRow';
import { useTranslator } from '~/hooks/useTranslator';
import { storeMessages } from '~/locales/store';

export function StoreRow(): ReactElement {
  const translate = useTranslator(storeMessages);
  const navigation = useNavigation();
  return (
    <ListRow
      icon="store"
      title={translate('store')}
      subtitle={translate('storeSummary')}
      hasChevron
      onPress={() => navigation.navigate('Store')}
    />
  );
}
