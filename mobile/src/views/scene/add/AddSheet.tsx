import { pasteClipboard } from '@glowsmith/engine/editor/commands/selectionCommands';
import { matchesQuery } from '@glowsmith/engine/i18n/matchesQuery';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '~/atoms/Button';
import { SearchField } from '~/atoms/SearchField';
import { SegmentedControl } from '~/atoms/SegmentedControl';
import { EmptyState } from '~/components/EmptyState';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { sceneMessages } from '~/locales/scene';
import { AssetSourceChips } from '~/views/files/picker/AssetSourceChips';
import { TileGrid } from '~/views/files/thumbnails/TileGrid';

import type { AddPage } from '../SceneWorkspace';
import { useSceneWorkspace, useWorkspaceState } from '../SceneWorkspace';
import { useRunCommand } from '../useRunCommand';
import { ChoiceTile, getMinTileWidth } from './ChoiceTile';
import { useAddChoices } from './useAddChoices';

const PAGES: AddPage[] = ['elements', 'assets', 'prefabs'];
/** A page with fewer choices needs no search field. */
const MIN_SEARCHABLE_COUNT = 20;

function EmptyPage({ page, isSearching }: { page: AddPage; isSearching: boolean }): ReactElement {
  const translate = useTranslator(sceneMessages);
  const translateCommon = useTranslator(commonMessages);
  if (isSearching) return <EmptyState icon="search-x" title={translateCommon('noResults')} />;
  return page === 'assets' ? (
    <EmptyState
      icon="images"
      title={translate('noAssetsTitle')}
      message={translate('noAssetsMessage')}
    />
  ) : (
    <EmptyState
      icon="package"
      title={translate('noPrefabsTitle')}
      message={translate('noPrefabsMessage')}
    />
  );
}

export function AddSheet({ onClose }: { onClose(): void }): ReactElement {
  const translate = useTranslator(sceneMessages);
  const translateCommon = useTranslator(commonMessages);
  const workspace = useSceneWorkspace();
  const runCommand = useRunCommand();
  const page = useWorkspaceState((state) => state.addPage);
  const clipboard = useWorkspaceState((state) => state.clipboard);
  const [query, setQuery] = useState('');
  const choices = useAddChoices(onClose);
  const matches = choices[page].filter(({ label }) => matchesQuery(query, label));

  const pasteButton = clipboard && (
    <Button
      variant="text"
      icon="clipboard-paste"
      label={translateCommon('paste')}
      onPress={() => {
        onClose();
        runCommand((editor) => pasteClipboard(editor, clipboard));
      }}
    />
  );
  return (
    <ModalSheet
      layout="fill"
      title={translate('addElement')}
      onClose={onClose}
      actions={pasteButton}
      footer={
        page === 'assets' && <AssetSourceChips offersImages onAdd={choices.addImportedAssets} />
      }
    >
      <View style={styles.controls}>
        <SegmentedControl
          accessibilityLabel={translate('addElement')}
          options={PAGES.map((value) => ({ value, label: translate(value) }))}
          value={page}
          onChange={(addPage) => {
            setQuery('');
            workspace.state.setState({ addPage });
          }}
        />
        {choices[page].length >= MIN_SEARCHABLE_COUNT && (
          <SearchField label={translate('searchByName')} value={query} onChangeText={setQuery} />
        )}
      </View>
      {matches.length > 0 ? (
        <TileGrid
          key={page}
          items={matches}
          minTileWidth={getMinTileWidth(choices[page])}
          getKey={({ key }) => key}
          renderTile={(choice, width) => (
            <ChoiceTile key={choice.key} choice={choice} width={width} />
          )}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyPage page={page} isSearching={query !== ''} />
        </ScrollView>
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: 16, paddingVertical: 6 },
  empty: { flexGrow: 1 },
});
