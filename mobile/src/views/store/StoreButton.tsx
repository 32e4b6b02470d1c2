import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '~/atoms/IconButton';
import { useTranslator } from '~/hooks/useTranslator';
import { storeMessages } from '~/locales/store';

export function StoreButton(): ReactElement {
  const translate = useTranslator(storeMessages);
  const navigation = useNavigation();
  return (
    <IconButton
      icon="store"
      accessibilityLabel={translate('store')}
      onPress={() => navigation.navigate('Store')}
    />
  );
}
