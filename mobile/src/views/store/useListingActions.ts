import { createSourceFile } from '@glowsmith/engine/assets/import/SourceFile';
import { hasErrorCode } from '@glowsmith/engine/errors/AppError';
import type { ProjectSession } from '@glowsmith/engine/project/storage/ProjectSession';
import type { ListingDetail } from '@glowsmith/engine/store/responses';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useOptionalProjectSession } from '~/contexts/ProjectContext';
import { useProjectLibrary } from '~/contexts/ProjectLibraryContext';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { useSession } from '~/hooks/account/useSession';
import { useRefreshStore } from '~/hooks/store/storeQueries';
import type { Transfer } from '~/hooks/store/useTransfer';
import { useTransfer } from '~/hooks/store/useTransfer';
import { useServerClient } from '~/hooks/useServerClient';
import { useTranslator } from '~/hooks/useTranslator';
import { storeMessages } from '~/locales/store';
import { downloadListingFile } from '~/services/server/listingFiles';
import { purchaseListing } from '~/services/server/purchaseListing';
import { useAssetImport } from '~/views/files/import/useAssetImport';

import { useProjectChooser } from './useProjectChooser';

export interface ListingActions {
  transfer: Transfer;
  isBusy: boolean;
  /** The listing's file, once it has been downloaded. */
  fileBytes: Uint8Array | null;
  loadFile(): void;
  buyListing(): void;
  addToProject(): void;
}

/** Each action leads to sign-in first if it must, and reports its own failure. */
export function useListingActions(listing: ListingDetail): ListingActions {
  const translate = useTranslator(storeMessages);
  const navigation = useNavigation();
  const services = useServices();
  const client = useServerClient();
  const library = useProjectLibrary();
  const openSession = useOptionalProjectSession();
  const isSignedIn = !!useSession();
  const refreshStore = useRefreshStore();
  const chooseProject = useProjectChooser();
  const transfer = useTransfer();
  const { showToast, showError } = useToast();
  const { importSourceFiles, importPack } = useAssetImport();
  const [fileBytes, setFileBytes] = useState<Uint8Array | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (!isSignedIn) return navigation.navigate('SignIn');
    setIsBusy(true);
    try {
      await action();
    } catch (error) {
      if (!hasErrorCode(error, 'cancelled')) showError(error);
    }
    setIsBusy(false);
  }

  async function getFileBytes(): Promise<Uint8Array> {
    if (fileBytes) return fileBytes;
    const bytes = await transfer.runTransfer((options) =>
      downloadListingFile(client, listing, options),
    );
    setFileBytes(bytes);
    void refreshStore();
    return bytes;
  }

  async function importListing(session: ProjectSession, bytes: Uint8Array): Promise<void> {
    const options = { storeListingId: listing.id };
    const assets =
      listing.fileType === 'pack'
        ? await importPack(session, bytes, options)
        : await importSourceFiles(session, [createSourceFile(listing.fileName, bytes)], options);
    await (session === openSession ? session.save() : session.close());
    if (assets.length > 0)
      showToast({
        message: translate('added', { name: session.store.getProject().name }),
        tone: 'success',
      });
  }

  return {
    transfer,
    isBusy,
    fileBytes,
    loadFile: () => runAction(getFileBytes),
    buyListing: () =>
      runAction(async () => {
        await purchaseListing(client, services, listing.id);
        await refreshStore();
        showToast({ message: translate('purchased'), tone: 'success' });
      }),
    addToProject: () =>
      runAction(async () => {
        const localId = await chooseProject();
        if (!localId) return;
        const bytes = await getFileBytes();
        await importListing(
          localId === openSession?.localId ? openSession : await library.openProject(localId),
          bytes,
        );
      }),
  };
}
