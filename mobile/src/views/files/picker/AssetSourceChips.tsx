import type { AssetRecord } from '@glowsmith/engine/project/records/asset';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '~/atoms/Chip';
import { useTranslator } from '~/hooks/useTranslator';
import { filesMessages } from '~/locales/files';

import { useAssetSources } from '../useAssetSources';

export function AssetSourceChips({
  offersImages,
  onAdd,
}: {
  offersImages: boolean;
  onAdd(assets: AssetRecord[]): void;
}): ReactElement {
  const translate = useTranslator(filesMessages);
  const { importDocuments, importPhotos, browseIcons, browsePacks } = useAssetSources();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon="file-up"
        label={translate('importShort')}
        onPress={() => importDocuments().then(onAdd)}
      />
      {offersImages && (
        <Chip
          icon="shapes"
          label={translate('iconsShort')}
          onPress={() => browseIcons().then(onAdd)}
        />
      )}
      {offersImages && (
        <Chip
          icon="images"
          label={translate('photosShort')}
          onPress={() => importPhotos().then(onAdd)}
        />
      )}
      <Chip
        icon="package"
        label={translate('packsShort')}
        onPress={() => browsePacks().then(onAdd)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { flexGrow: 1, justifyContent: 'center', gap: 8 } });
