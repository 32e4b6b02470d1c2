import type { TreeEntry } from '@glowsmith/engine/assets/projectTree';
import type { ReactElement } from 'react';

import { Icon } from '~/atoms/Icon';
import { PrefabThumbnail } from '~/views/scene/thumbnails/PrefabThumbnail';

import { AssetThumbnail } from '../thumbnails/AssetThumbnail';
import { getGlyphSize, ThumbnailFrame } from '../thumbnails/ThumbnailFrame';
import { getEntryIcon } from './useEntryLabels';

export function EntryThumbnail({ entry, size }: { entry: TreeEntry; size: number }): ReactElement {
  const { record } = entry;
  if (record?.recordType === 'asset') return <AssetThumbnail assetId={record.id} size={size} />;
  if (record?.recordType === 'prefab') return <PrefabThumbnail prefabId={record.id} size={size} />;
  return (
    <ThumbnailFrame size={size}>
      <Icon name={getEntryIcon(entry)} size={getGlyphSize(size)} color="accent" />
    </ThumbnailFrame>
  );
}
