import { searchIcons } from '@glowsmith/engine/assets/icons/searchIcons';
import { createSourceFile } from '@glowsmith/engine/assets/import/SourceFile';
import type { AssetRecord } from '@glowsmith/engine/project/records/asset';
import { useFont } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '~/atoms/Button';
import { SearchField } from '~/atoms/SearchField';
import { SegmentedControl } from '~/atoms/SegmentedControl';
import { ColorField } from '~/components/color/ColorField';
import { EmptyState } from '~/components/EmptyState';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useIsLandscape } from '~/hooks/useIsLandscape';
import { useTranslator } from '~/hooks/useTranslator';
import { assetImportMessages } from '~/locales/assetImport';
import { commonMessages } from '~/locales/common';
import { filesMessages } from '~/locales/files';
import { MIN_TOUCH_SIZE } from '~/theme/theme';

import { useAssetImport } from '../import/useAssetImport';
import { ThumbnailFrame } from '../thumbnails/ThumbnailFrame';
import { useAssetPlacement } from '../useAssetPlacement';
import { drawIconPng, ICON_IMAGE_SIZE, SOLID_ICON_FONT } from './drawIconPng';
import { IconGrid, LibraryGlyph } from './IconGrid';
import type { IconStyle } from './iconSets';
import { ICONS_BY_STYLE } from './iconSets';

const DEFAULT_ICON_COLOR = '#FFC857';
const ICON_STYLES: IconStyle[] = ['outline', 'solid'];

interface IconLibrarySheetProps {
  directory?: string;
  offersPlacement?: boolean;
  onClose(addedAssets: AssetRecord[]): void;
}

/** Adds an icon to the project as a PNG image, one metre wide, in the chosen colour. */
export function IconLibrarySheet({
  directory,
  offersPlacement = false,
  onClose,
}: IconLibrarySheetProps): ReactElement {
  const translate = useTranslator(assetImportMessages);
  const translateFiles = useTranslator(filesMessages);
  const translateCommon = useTranslator(commonMessages);
  const isLandscape = useIsLandscape();
  const session = useProjectSession();
  const { showActionMenu } = useDialogs();
  const { importSourceFiles } = useAssetImport();
  const { addToScene, addToInterface } = useAssetPlacement();
  const solidFont = useFont(SOLID_ICON_FONT, ICON_IMAGE_SIZE);
  const [style, setStyle] = useState<IconStyle>('outline');
  const [query, setQuery] = useState('');
  const [color, setColor] = useState(DEFAULT_ICON_COLOR);
  const [selectedIcon, setSelectedIcon] = useState(ICONS_BY_STYLE.outline[0]);
  const icons = useMemo(() => searchIcons(ICONS_BY_STYLE[style], query), [style, query]);

  async function importIcon(placeAsset?: (asset: AssetRecord) => void): Promise<void> {
    if (!solidFont) return;
    const file = createSourceFile(
      `${selectedIcon.name}.png`,
      drawIconPng(selectedIcon, color, solidFont),
      { pixelsPerUnit: ICON_IMAGE_SIZE },
    );
    const assets = await importSourceFiles(session, [file], { directory });
    if (assets.length === 0) return;
    placeAsset?.(assets[0]);
    onClose(assets);
  }

  function chooseDestination(): void {
    showActionMenu({
      title: selectedIcon.name,
      actions: [
        {
          label: translate('addAsSprite'),
          icon: 'image-plus',
          onPress: () => importIcon(addToScene),
        },
        {
          label: translate('addAsInterfaceIcon'),
          icon: 'layout-template',
          onPress: () => importIcon(addToInterface),
        },
        { label: translate('saveToFiles'), icon: 'folder-down', onPress: () => importIcon() },
      ],
    });
  }

  const footer = (
    <View style={styles.row}>
      <ThumbnailFrame size={MIN_TOUCH_SIZE}>
        <LibraryGlyph icon={selectedIcon} color={color} />
      </ThumbnailFrame>
      <ColorField
        label={translate('iconColor')}
        value={color}
        onChange={setColor}
        style={styles.fill}
      />
      <Button
        variant="filled"
        label={translate('useIcon')}
        isBusy={!solidFont}
        onPress={offersPlacement ? chooseDestination : () => importIcon()}
        style={styles.fill}
      />
    </View>
  );
  return (
    <ModalSheet
      layout="fill"
      title={translateFiles('iconLibrary')}
      subtitle={translate('iconCount', { count: icons.length })}
      footer={footer}
      onClose={() => onClose([])}
    >
      <View style={[styles.filters, isLandscape && styles.row]}>
        <View style={isLandscape && styles.fill}>
          <SearchField label={translate('searchIcons')} value={query} onChangeText={setQuery} />
        </View>
        <SegmentedControl<IconStyle>
          accessibilityLabel={translate('iconStyle')}
          options={ICON_STYLES.map((value) => ({ value, label: translate(value) }))}
          value={style}
          onChange={setStyle}
          style={isLandscape && styles.fill}
        />
      </View>
      {icons.length > 0 ? (
        <IconGrid
          key={`${style} ${query}`}
          icons={icons}
          selectedIcon={selectedIcon}
          onSelect={setSelectedIcon}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyState
            icon="search-x"
            title={translateCommon('noResults')}
            message={translate('noIconHint')}
          />
        </ScrollView>
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 8, paddingHorizontal: 12, paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  empty: { flexGrow: 1 },
});
