import type { Listing } from '@glowsmith/engine/store/responses';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '~/atoms/IconButton';
import { useDialogs } from '~/contexts/DialogContext';
import { useToast } from '~/contexts/ToastContext';
import { useRefreshStore } from '~/hooks/store/storeQueries';
import { useServerClient } from '~/hooks/useServerClient';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { storeMessages } from '~/locales/store';
import { ENDPOINTS } from '~/services/server/endpoints';

export function OwnerMenuButton({ listing }: { listing: Listing }): ReactElement {
  const translate = useTranslator(storeMessages);
  const translateCommon = useTranslator(commonMessages);
  const navigation = useNavigation();
  const client = useServerClient();
  const refreshStore = useRefreshStore();
  const { showActionMenu, confirm } = useDialogs();
  const { showError } = useToast();

  async function removeListing(): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('removeListing'),
      message: translate('removeListingMessage'),
      confirmLabel: translateCommon('remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await client.send({ method: 'DELETE', url: ENDPOINTS.listing(listing.id) });
    navigation.goBack();
    await refreshStore();
  }

  return (
    <IconButton
      icon="ellipsis-vertical"
      accessibilityLabel={translateCommon('moreActions')}
      onPress={() =>
        showActionMenu({
          title: listing.title,
          actions: [
            {
              label: translate('editListing'),
              icon: 'pencil',
              onPress: () => navigation.navigate('EditListing', { listing }),
            },
            {
              label: translate('removeListing'),
              icon: 'trash',
              isDestructive: true,
              onPress: () => removeListing().catch(showError),
            },
          ],
        })
      }
    />
  );
}
