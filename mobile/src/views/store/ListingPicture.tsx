import type { Listing } from '@glowsmith/engine/store/responses';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '~/atoms/Icon';
import { useServices } from '~/contexts/ServicesContext';
import { useSession } from '~/hooks/account/useSession';
import { createThemedStyles } from '~/theme/ThemeContext';

import { CATEGORY_ICONS } from './categoryIcons';

export function ListingPicture({ listing }: { listing: Listing }): ReactElement {
  const styles = useStyles();
  const { serverUrl } = useServices();
  const session = useSession();
  const headers =
    session && listing.status !== 'published'
      ? { Authorization: `Bearer ${session.token}` }
      : undefined;
  return (
    <View style={styles.frame}>
      {listing.previewPath ? (
        <Image
          source={{ uri: `${serverUrl}${listing.previewPath}`, headers }}
          recyclingKey={listing.id}
          contentFit="contain"
          transition={120}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={CATEGORY_ICONS[listing.category]} size={40} color="accent" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.selectedFill,
  },
}));
