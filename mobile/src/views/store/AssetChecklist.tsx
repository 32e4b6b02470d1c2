import { getAssetName } from '@glowsmith/engine/assets/assetPaths';
import type { AssetRecord } from '@glowsmith/engine/project/records/asset';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Icon } from '~/atoms/Icon';
import { Touchable } from '~/atoms/Touchable';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';
import { AssetThumbnail } from '~/views/files/thumbnails/AssetThumbnail';

const THUMBNAIL_SIZE = 80;

interface AssetChecklistProps {
  assets: readonly AssetRecord[];
  selectedIds: readonly string[];
  onChange(selectedIds: string[]): void;
}

export function AssetChecklist({
  assets,
  selectedIds,
  onChange,
}: AssetChecklistProps): ReactElement {
  const styles = useStyles();

  function renderAsset(asset: AssetRecord): ReactElement {
    const isSelected = selectedIds.includes(asset.id);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={getAssetName(asset)}
        onPress={() =>
          onChange(
            isSelected ? selectedIds.filter((id) => id !== asset.id) : [...selectedIds, asset.id],
          )
        }
        style={[styles.tile, isSelected && styles.selectedTile]}
      >
        <AssetThumbnail assetId={asset.id} size={THUMBNAIL_SIZE} />
        <AppText variant="caption" align="center" numberOfLines={1}>
          {getAssetName(asset)}
        </AppText>
        <View style={styles.checkMark}>
          <Icon
            name={isSelected ? 'circle-check' : 'circle'}
            size={20}
            color={isSelected ? 'accent' : 'mutedText'}
          />
        </View>
      </Touchable>
    );
  }

  return (
    <FlatList
      horizontal
      data={assets}
      extraData={selectedIds}
      renderItem={({ item }) => renderAsset(item)}
      contentContainerStyle={styles.list}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: 8 },
  tile: {
    width: THUMBNAIL_SIZE + 18,
    gap: 4,
    padding: 8,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.selectedFill },
  checkMark: {
    position: 'absolute',
    top: 4,
    end: 4,
    borderRadius: 10,
    backgroundColor: colors.card,
  },
}));
