import type { ProjectTree, RootDirectory, TreeEntry } from '@glowsmith/engine/assets/projectTree';

import type { IconName } from '~/atoms/Icon';
import { useTranslator } from '~/hooks/useTranslator';
import { filesMessages } from '~/locales/files';

import { FILE_KIND_ICONS, getFileKind } from '../assetLabels';
import { useAssetCaption } from '../useAssetCaption';

export const ROOT_DIRECTORY_ICONS: Record<RootDirectory, IconName> = {
  assets: 'images',
  scenes: FILE_KIND_ICONS.scene,
  prefabs: FILE_KIND_ICONS.prefab,
  scripts: FILE_KIND_ICONS.script,
};

export function getEntryIcon({ key, parentPath, record }: TreeEntry): IconName {
  if (record) return FILE_KIND_ICONS[getFileKind(record)];
  return parentPath === '' ? ROOT_DIRECTORY_ICONS[key as RootDirectory] : 'folder';
}

export function useEntryLabels(
  tree: ProjectTree,
): (entry: TreeEntry) => { title: string; caption: string } {
  const translate = useTranslator(filesMessages);
  const getAssetCaption = useAssetCaption();
  return ({ key, name, parentPath, record }) => {
    if (record)
      return {
        title: name,
        caption:
          record.recordType === 'asset' ? getAssetCaption(record) : translate(record.recordType),
      };
    return {
      title: parentPath === '' ? translate(key as RootDirectory) : name,
      caption: translate('itemCount', { count: tree.get(key)?.length ?? 0 }),
    };
  };
}
