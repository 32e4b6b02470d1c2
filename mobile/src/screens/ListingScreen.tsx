import type { ListingDetail } from '@glowsmith/engine/store/responses';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Badge } from '~/atoms/Badge';
import { Button } from '~/atoms/Button';
import { Card } from '~/atoms/Card';
import { Columns } from '~/components/Columns';
import { LoadingState } from '~/components/LoadingState';
import { Screen } from '~/components/Screen';
import { useSession } from '~/hooks/account/useSession';
import { useListing } from '~/hooks/store/storeQueries';
import { useTranslator } from '~/hooks/useTranslator';
import { accountMessages } from '~/locales/account';
import { storeMessages } from '~/locales/store';
import type { StoreRouteParams } from '~/navigation/routes/storeRoutes';
import type { RouteProps } from '~/navigation/RouteScreens';
import { PackPreview } from '~/views/files/packs/PackPreview';
import { ModelPreview } from '~/views/files/previews/ModelPreview';
import { ListingFacts } from '~/views/store/ListingFacts';
import { ListingPicture } from '~/views/store/ListingPicture';
import { OwnerMenuButton } from '~/views/store/OwnerMenuButton';
import { StoreErrorState } from '~/views/store/StoreErrorState';
import { TransferProgress } from '~/views/store/TransferProgress';
import { useListingActions } from '~/views/store/useListingActions';
import { usePriceText } from '~/views/store/usePriceText';

export function ListingScreen({ route }: RouteProps<StoreRouteParams, 'Listing'>): ReactElement {
  const translate = useTranslator(storeMessages);
  const { data: listing, error, refetch } = useListing(route.params.listingId);
  if (listing) return <LoadedListing listing={listing} />;
  return (
    <Screen title={translate('store')}>
      {error ? <StoreErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}

function LoadedListing({ listing }: { listing: ListingDetail }): ReactElement {
  const translate = useTranslator(storeMessages);
  const translateAccount = useTranslator(accountMessages);
  const priceText = usePriceText(listing);
  const { transfer, isBusy, fileBytes, loadFile, buyListing, addToProject } =
    useListingActions(listing);
  const isOwner = useSession()?.account.id === listing.ownerId;
  const isOwned = isOwner || listing.isPurchased;
  const canDownload = isOwned || listing.priceCents === 0;
  const isModel = listing.fileType === 'glb';
  const isPack = listing.fileType === 'pack';

  const mainButton = canDownload
    ? {
        label: translate(isOwned ? 'addToProject' : 'get'),
        icon: 'download' as const,
        onPress: addToProject,
      }
    : {
        label: translate('buy', { price: priceText }),
        icon: 'shopping-bag' as const,
        onPress: buyListing,
      };
  const footer =
    transfer.progress === null ? (
      <Button variant="primary" isBusy={isBusy} {...mainButton} />
    ) : (
      <TransferProgress
        label={translate('downloading')}
        progress={transfer.progress}
        onCancel={transfer.cancelTransfer}
      />
    );

  return (
    <Screen
      isWide
      title={translate('store')}
      actions={isOwner && listing.status !== 'removed' && <OwnerMenuButton listing={listing} />}
      footer={footer}
    >
      <Columns
        start={
          fileBytes && isModel ? (
            <ModelPreview bytes={fileBytes} />
          ) : (
            <Card isFlush style={styles.picture}>
              <ListingPicture listing={listing} />
            </Card>
          )
        }
        end={
          <>
            <View style={styles.heading}>
              <View style={styles.titles}>
                <AppText variant="title" role="heading">
                  {listing.title}
                </AppText>
                <AppText color="mutedText">
                  {translate('byPublisher', {
                    name: listing.ownerName || translateAccount('anonymous'),
                  })}
                </AppText>
              </View>
              <Badge
                label={listing.status === 'published' ? priceText : translate(listing.status)}
                color="accent"
              />
            </View>
            {!!listing.description && <AppText>{listing.description}</AppText>}
            {canDownload && !fileBytes && (isModel || isPack) && (
              <Button
                label={translate(isModel ? 'viewModel' : 'viewPack')}
                icon={isModel ? 'rotate-3d' : 'package-open'}
                isDisabled={isBusy}
                onPress={loadFile}
              />
            )}
            {fileBytes && isPack && <PackPreview bytes={fileBytes} />}
            <ListingFacts listing={listing} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', maxWidth: 520, alignSelf: 'center' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
});
