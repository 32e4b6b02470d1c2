import { BYTES_PER_MEGABYTE, MAX_ASSET_SIZE_BYTES } from '@glowsmith/engine/assets/assetLimits';
import { addAssetDirectory } from '@glowsmith/engine/assets/edits/assetEdits';
import { getParentPath } from '@glowsmith/engine/files/paths';
import type { AssetRecord } from '@glowsmith/engine/project/records/asset';

import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { filesMessages } from '~/locales/files';

import { useAssetSources } from '../useAssetSources';
import { useAssetTools } from '../useAssetTools';
import { useFileBrowserState } from './fileBrowserState';

/** Returns the function that shows the ways to add something to `directory`, which is an asset directory. */
export function useAddMenu(directory: string): () => void {
  const translate = useTranslator(filesMessages);
  const translateCommon = useTranslator(commonMessages);
  const { history } = useProjectSession();
  const { showActionMenu, promptText } = useDialogs();
  const { importDocuments, importPhotos, browseIcons, browsePacks } = useAssetSources(directory);
  const { listCreateActions } = useAssetTools();
  const { viewMode, openDirectory } = useFileBrowserState();

  function showInGrid(path: string): void {
    if (viewMode === 'grid') openDirectory(path);
  }

  function revealAssets([firstAsset]: AssetRecord[]): void {
    if (firstAsset) showInGrid(getParentPath(firstAsset.path));
  }

  function promptDirectory(): void {
    promptText({
      title: translate('newDirectory'),
      label: translateCommon('name'),
      confirmLabel: translateCommon('create'),
      onSubmit(name) {
        history.applyEdit((transaction) => addAssetDirectory(transaction, directory, name));
        showInGrid(directory);
      },
    });
  }

  return () =>
    showActionMenu({
      title: translate('addFiles'),
      actions: [
        {
          label: translate('importFiles'),
          subtitle: translate('importFormats', {
            limit: MAX_ASSET_SIZE_BYTES / BYTES_PER_MEGABYTE,
          }),
          icon: 'file-up',
          onPress: () => importDocuments().then(revealAssets),
        },
        {
          label: translate('photoLibrary'),
          icon: 'images',
          onPress: () => importPhotos().then(revealAssets),
        },
        {
          label: translate('iconLibrary'),
          icon: 'shapes',
          onPress: () => browseIcons({ offersPlacement: true }).then(revealAssets),
        },
        {
          label: translate('resourcePacks'),
          icon: 'package',
          onPress: () => browsePacks().then(revealAssets),
        },
        ...listCreateActions(directory),
        { label: translate('newDirectory'), icon: 'folder-plus', onPress: promptDirectory },
      ],
    });
}
