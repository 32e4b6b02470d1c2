import { getAssetName } from '@glowsmith/engine/assets/assetPaths';
import { hasErrorCode } from '@glowsmith/engine/errors/AppError';
import type { AssetRecord } from '@glowsmith/engine/project/records/asset';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Banner } from '~/components/Banner';
import { Columns } from '~/components/Columns';
import { EmptyState } from '~/components/EmptyState';
import { LoadingState } from '~/components/LoadingState';
import { Screen } from '~/components/Screen';
import { Section } from '~/components/Section';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { useSession } from '~/hooks/account/useSession';
import { useRefreshStore } from '~/hooks/store/storeQueries';
import { useTransfer } from '~/hooks/store/useTransfer';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';
import { useErrorText } from '~/hooks/useErrorText';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { storeMessages } from '~/locales/store';
import type { StoreRouteParams } from '~/navigation/routes/storeRoutes';
import type { RouteProps } from '~/navigation/RouteScreens';
import { readPreference } from '~/services/storedPreferences';
import { AssetChecklist } from '~/views/store/AssetChecklist';
import { ListingFields } from '~/views/store/ListingFields';
import type { PublishDraft } from '~/views/store/publishDraft';
import {
  createDraftPreference,
  isPublishable,
  selectAssetDraft,
  suggestCategory,
} from '~/views/store/publishDraft';
import { SignInGate } from '~/views/store/SignInGate';
import { TransferProgress } from '~/views/store/TransferProgress';
import { usePublishListing } from '~/views/store/usePublishListing';

export function PublishScreen({ route }: RouteProps<StoreRouteParams, 'Publish'>): ReactElement {
  const translate = useTranslator(storeMessages);
  const { preferences } = useServices();
  const { localId } = useProjectSession();
  const assets = useProjectSelector((store) => store.listRecords('asset').filter(isPublishable));
  const { data: draft } = useQuery({
    queryKey: ['publishDraft', localId],
    queryFn: () => readPreference(preferences, createDraftPreference(localId)),
    gcTime: 0,
    staleTime: Infinity,
  });
  const isSignedOut = useSession() === null;
  const chosenAsset = assets.find(({ id }) => id === route.params?.assetId);
  if (draft && assets.length > 0 && !isSignedOut)
    return (
      <PublishForm
        initialDraft={chosenAsset ? selectAssetDraft(draft, chosenAsset) : draft}
        assets={assets}
      />
    );
  return (
    <Screen title={translate('publishAsset')} isScrollable={!isSignedOut}>
      <SignInGate message={translate('uploadsHint')}>
        {draft ? (
          <EmptyState
            icon="package-open"
            title={translate('noAssets')}
            message={translate('noAssetsHint')}
          />
        ) : (
          <LoadingState />
        )}
      </SignInGate>
    </Screen>
  );
}

function PublishForm({
  initialDraft,
  assets,
}: {
  initialDraft: PublishDraft;
  assets: readonly AssetRecord[];
}): ReactElement {
  const translate = useTranslator(storeMessages);
  const translateCommon = useTranslator(commonMessages);
  const getErrorText = useErrorText();
  const navigation = useNavigation();
  const publishListing = usePublishListing();
  const refreshStore = useRefreshStore();
  const transfer = useTransfer();
  const { showToast } = useToast();
  const { control, handleSubmit, setValue, reset, formState } = useForm({
    defaultValues: initialDraft.fields,
  });
  // The first draft keeps its upload key across renders.
  const [{ uploadKey }] = useState(initialDraft);
  const [assetIds, setAssetIds] = useState(initialDraft.assetIds);
  const [uploadError, setUploadError] = useState<unknown>(null);
  const { dirtyFields, isDirty, isSubmitting } = formState;
  useDiscardConfirmation(isDirty && !isSubmitting);

  function selectAssets(selectedIds: string[]): void {
    const selectedAssets = assets.filter(({ id }) => selectedIds.includes(id));
    setAssetIds(selectedIds);
    if (!dirtyFields.category) setValue('category', suggestCategory(selectedAssets));
    if (!dirtyFields.title && !formState.defaultValues?.title && selectedAssets.length === 1)
      setValue('title', getAssetName(selectedAssets[0]));
  }

  const submitForm = handleSubmit(async (fields) => {
    setUploadError(null);
    try {
      const listing = await transfer.runTransfer((options) =>
        publishListing({ uploadKey, fields, assetIds }, options),
      );
      void refreshStore();
      showToast({ message: translate('published'), tone: 'success' });
      navigation.dispatch(StackActions.replace('Listing', { listingId: listing.id }));
    } catch (error) {
      // The draft is stored now, so leaving the screen loses nothing.
      reset(fields);
      if (!hasErrorCode(error, 'cancelled')) setUploadError(error);
    }
  });

  const footer =
    transfer.progress === null ? (
      <>
        {!!uploadError && (
          <Banner
            tone="error"
            message={`${translate('uploadFailed')}\n${getErrorText(uploadError)}`}
          />
        )}
        <Button
          variant="primary"
          label={uploadError ? translateCommon('retry') : translate('publish')}
          isDisabled={assetIds.length === 0}
          onPress={submitForm}
        />
      </>
    ) : (
      <TransferProgress
        label={translate('uploading')}
        progress={transfer.progress}
        onCancel={transfer.cancelTransfer}
      />
    );

  return (
    <Screen isWide title={translate('publishAsset')} footer={footer}>
      <Columns
        start={
          <Section title={translate('whatToPublish')}>
            <AppText variant="caption" color="mutedText">
              {translate('whatToPublishHint')}
            </AppText>
            <AssetChecklist assets={assets} selectedIds={assetIds} onChange={selectAssets} />
          </Section>
        }
        end={
          <Section title={translate('details')}>
            <ListingFields control={control} />
          </Section>
        }
      />
    </Screen>
  );
}
