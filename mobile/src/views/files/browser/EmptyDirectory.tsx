import { ASSET_ROOT } from '@glowsmith/engine/assets/assetPaths';
import type { ReactElement } from 'react';

import { Button } from '~/atoms/Button';
import { EmptyState } from '~/components/EmptyState';
import { useTranslator } from '~/hooks/useTranslator';
import { filesMessages } from '~/locales/files';

import { useAssetSources } from '../useAssetSources';
import { ROOT_DIRECTORY_ICONS } from './useEntryLabels';

export function EmptyDirectory({ directory }: { directory: string }): ReactElement {
  const translate = useTranslator(filesMessages);
  const { importDocuments, browseIcons } = useAssetSources(directory);
  if (directory === 'prefabs')
    return (
      <EmptyState
        icon={ROOT_DIRECTORY_ICONS.prefabs}
        title={translate('emptyPrefabsTitle')}
        message={translate('emptyPrefabsHint')}
      />
    );
  if (directory === 'scripts')
    return (
      <EmptyState
        icon={ROOT_DIRECTORY_ICONS.scripts}
        title={translate('emptyScriptsTitle')}
        message={translate('emptyScriptsHint')}
      />
    );

  const isRoot = directory === ASSET_ROOT;
  return (
    <EmptyState
      icon={isRoot ? ROOT_DIRECTORY_ICONS.assets : 'folder-open'}
      title={translate(isRoot ? 'emptyAssetsTitle' : 'emptyDirectoryTitle')}
      message={translate('emptyAssetsHint')}
      action={{ label: translate('importFiles'), icon: 'file-up', onPress: importDocuments }}
    >
      <Button
        variant="text"
        icon="shapes"
        label={translate('iconLibrary')}
        onPress={() => browseIcons({ offersPlacement: true })}
      />
    </EmptyState>
  );
}
