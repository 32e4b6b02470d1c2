import { createFileEntry, filterEntries, sortEntries } from '@glowsmith/engine/assets/projectTree';
import type { AssetRecord } from '@glowsmith/engine/project/records/asset';
import type { ReactElement } from 'react';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '~/atoms/Button';
import { SearchField } from '~/atoms/SearchField';
import { EmptyState } from '~/components/EmptyState';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { filesMessages } from '~/locales/files';

import { FILE_KIND_ICONS } from '../assetLabels';
import { SoundButton } from '../previews/SoundButton';
import { useSoundPlayback } from '../previews/useSoundPlayback';
import { AssetThumbnail } from '../thumbnails/AssetThumbnail';
import { FileTile, MIN_FILE_TILE_WIDTH } from '../thumbnails/FileTile';
import { TileGrid } from '../thumbnails/TileGrid';
import { useAssetCaption } from '../useAssetCaption';
import { AssetSourceChips } from './AssetSourceChips';

interface AssetPickerSheetProps {
  assetType: AssetRecord['type'];
  selectedId?: string | null;
  title?: string;
  /** Null means "None", which is offered while an asset is selected. The caller closes the sheet. */
  onSelect(assetId: string | null): void;
  onClose(): void;
}

/** Chooses an asset of the open project, or adds a new one and chooses that. */
export function AssetPickerSheet({
  assetType,
  selectedId,
  title,
  onSelect,
  onClose,
}: AssetPickerSheetProps): ReactElement {
  const translate = useTranslator(filesMessages);
  const translateCommon = useTranslator(commonMessages);
  const getCaption = useAssetCaption();
  const playback = useSoundPlayback();
  const [query, setQuery] = useState('');
  const assets = useProjectSelector((reader) =>
    reader.listRecords('asset').filter(({ type }) => type === assetType),
  );
  const entries = useMemo(() => sortEntries(assets.map(createFileEntry)), [assets]);
  const matches = filterEntries(entries, query);

  function selectIfSingle(addedAssets: AssetRecord[]): void {
    const candidates = addedAssets.filter(({ type }) => type === assetType);
    if (candidates.length === 1) onSelect(candidates[0].id);
  }

  function renderTile(asset: AssetRecord, name: string, width: number): ReactElement {
    return (
      <FileTile
        width={width}
        title={name}
        caption={getCaption(asset)}
        isSelected={asset.id === selectedId}
        renderPicture={(size) => <AssetThumbnail assetId={asset.id} size={size} />}
        onPress={() => onSelect(asset.id)}
        overlay={asset.type === 'sound' && <SoundButton sound={asset} playback={playback} />}
      />
    );
  }

  const isFont = assetType === 'font';
  return (
    <ModalSheet
      layout="fill"
      title={title ?? translate(assetType)}
      onClose={onClose}
      actions={
        !!selectedId && (
          <Button variant="text" label={translateCommon('none')} onPress={() => onSelect(null)} />
        )
      }
      footer={
        !isFont && <AssetSourceChips offersImages={assetType === 'image'} onAdd={selectIfSingle} />
      }
    >
      {entries.length > 0 && (
        <View style={styles.search}>
          <SearchField label={translate('searchFiles')} value={query} onChangeText={setQuery} />
        </View>
      )}
      {matches.length > 0 ? (
        <TileGrid
          items={matches}
          minTileWidth={MIN_FILE_TILE_WIDTH}
          getKey={({ key }) => key}
          renderTile={({ record, name }, width) => renderTile(record as AssetRecord, name, width)}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.empty}>
          {entries.length > 0 ? (
            <EmptyState
              icon="search-x"
              title={translateCommon('noResults')}
              message={translate('noMatchHint')}
            />
          ) : (
            <EmptyState
              icon={FILE_KIND_ICONS[assetType]}
              title={translate('emptyPickerTitle')}
              message={translate(isFont ? 'emptyFontPickerHint' : 'emptyPickerHint')}
            />
          )}
        </ScrollView>
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: 12, paddingVertical: 6 },
  empty: { flexGrow: 1 },
});
