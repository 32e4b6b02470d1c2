import { packProjectAssets } from '@glowsmith/engine/assets/packs/packProjectAssets';
import { AppError } from '@glowsmith/engine/errors/AppError';
import { getFileName } from '@glowsmith/engine/files/paths';
import { isFileAsset } from '@glowsmith/engine/project/records/asset';
import type { Listing } from '@glowsmith/engine/store/responses';

import { useProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { useServerClient } from '~/hooks/useServerClient';
import { uploadListing } from '~/services/server/listingFiles';
import type { TransferOptions } from '~/services/server/ServerClient';
import { writePreference } from '~/services/storedPreferences';

import type { PublishDraft } from './publishDraft';
import { createDraftPreference } from './publishDraft';
import { useListingPreviewRenderer } from './useListingPreviewRenderer';

/** Returns a function that uploads one asset as its own file, or several as a resource pack. */
export function usePublishListing(): (
  draft: PublishDraft,
  options: TransferOptions,
) => Promise<Listing> {
  const services = useServices();
  const client = useServerClient();
  const session = useProjectSession();
  const renderPreview = useListingPreviewRenderer();
  return async (draft, options) => {
    const { fields, assetIds, uploadKey } = draft;
    const preference = createDraftPreference(session.localId);
    await writePreference(services.preferences, preference, draft);

    const assets = assetIds.flatMap((id) => session.store.findRecord('asset', id) ?? []);
    const [firstAsset] = assets;
    if (!firstAsset) throw new AppError('server.fileMissing');
    const file =
      assets.length === 1 && isFileAsset(firstAsset)
        ? { name: getFileName(firstAsset.path), bytes: await session.readAssetContent(firstAsset) }
        : {
            name: 'pack.zip',
            bytes: await packProjectAssets(session, assets, {
              title: fields.title.trim(),
              license: fields.licence,
            }),
          };

    const listing = await uploadListing(
      client,
      services,
      { fields: { ...fields, uploadKey }, file, previewPng: await renderPreview(assets) },
      options,
    );
    await services.preferences.removeItem(preference.key);
    return listing;
  };
}
