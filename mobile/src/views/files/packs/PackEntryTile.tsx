import { getImportableType } from '@glowsmith/engine/assets/import/decodeAssetFile';
import type { SourceFile } from '@glowsmith/engine/assets/import/SourceFile';
import { getFileStem } from '@glowsmith/engine/files/paths';
import type { AssetRecord } from '@glowsmith/engine/project/records/asset';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Icon } from '~/atoms/Icon';
import { useToast } from '~/contexts/ToastContext';

import { FILE_KIND_ICONS } from '../assetLabels';
import { SoundButton } from '../previews/SoundButton';
import type { SoundPlayback } from '../previews/useSoundPlayback';
import { AssetPicture } from '../thumbnails/AssetPicture';
import { FileTile } from '../thumbnails/FileTile';
import { getGlyphSize, ThumbnailFrame } from '../thumbnails/ThumbnailFrame';
import { useAssetCaption } from '../useAssetCaption';
import type { PackInspector } from './PackInspector';

interface PackEntryTileProps {
  inspector: PackInspector;
  file: SourceFile;
  width: number;
  isSelected: boolean;
  playback: SoundPlayback;
  /** With it a tap selects the entry, even before its preview has loaded. */
  onSelect?(): void;
  onOpen(asset: AssetRecord, sheetImage?: AssetRecord): void;
}

export function PackEntryTile({
  inspector,
  file,
  width,
  isSelected,
  playback,
  onSelect,
  onOpen,
}: PackEntryTileProps): ReactElement {
  const getCaption = useAssetCaption();
  const { showError } = useToast();
  const { data: entry, error } = useQuery({
    queryKey: ['packEntry', inspector.id, file.path],
    queryFn: ({ signal }) => inspector.inspectEntry(file, signal),
    staleTime: Infinity,
  });
  const kindIcon = FILE_KIND_ICONS[getImportableType(file.path)];
  return (
    <FileTile
      width={width}
      title={getFileStem(file.path)}
      caption={entry && getCaption(entry.asset)}
      captionIcon={kindIcon}
      isSelected={isSelected}
      renderPicture={(size) =>
        entry ? (
          <AssetPicture {...entry} size={size} />
        ) : (
          <ThumbnailFrame size={size}>
            <Icon
              name={error ? 'file-x' : kindIcon}
              size={getGlyphSize(size)}
              color={error ? 'error' : 'mutedText'}
            />
          </ThumbnailFrame>
        )
      }
      overlay={
        entry?.asset.type === 'sound' && <SoundButton sound={entry.asset} playback={playback} />
      }
      onPress={() => {
        if (error) showError(error);
        else if (onSelect) onSelect();
        else if (entry) onOpen(entry.asset, entry.sheetImage);
      }}
    />
  );
}
