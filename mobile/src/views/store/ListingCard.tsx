import type { Listing } from '@glowsmith/engine/store/responses';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { useTranslator } from '~/hooks/useTranslator';
import { storeMessages } from '~/locales/store';

import { ListingPicture } from './ListingPicture';
import { usePriceText } from './usePriceText';

export function ListingCard({ listing }: { listing: Listing }): ReactElement {
  const translate = useTranslator(storeMessages);
  const navigation = useNavigation();
  const priceText = usePriceText(listing);
  const { id, title, status, category, downloadCount } = listing;
  return (
    <Touchable
      accessibilityLabel={title}
      accessibilityHint={priceText}
      onPress={() => navigation.navigate('Listing', { listingId: id })}
      style={styles.cell}
    >
      <Card isFlush>
        <ListingPicture listing={listing} />
        <View style={styles.texts}>
          <AppText isDense variant="label" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="mutedText" numberOfLines={1}>
            {translate(category)}
          </AppText>
          <View style={styles.footer}>
            <AppText
              variant="captionStrong"
              color={status === 'published' ? 'accent' : 'warning'}
              style={styles.price}
            >
              {status === 'published' ? priceText : translate(status)}
            </AppText>
            <Icon name="download" size={13} color="mutedText" />
            <AppText
              variant="caption"
              color="mutedText"
              aria-label={`${translate('downloads')}: ${downloadCount}`}
            >
              {downloadCount}
            </AppText>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { padding: 6 },
  texts: { padding: 10 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 4 },
  price: { flex: 1 },
});
