import { ASSET_ROOT, isInsideDirectory } from '@glowsmith/engine/assets/assetPaths';
import type { ProjectTree } from '@glowsmith/engine/assets/projectTree';
import { listVisibleEntries, searchProjectTree } from '@glowsmith/engine/assets/projectTree';
import { getParentPath } from '@glowsmith/engine/files/paths';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '~/atoms/IconButton';
import { SearchField } from '~/atoms/SearchField';
import { EmptyState } from '~/components/EmptyState';
import { useEditorState } from '~/contexts/EditorStateContext';
import { useIsLandscape } from '~/hooks/useIsLandscape';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { filesMessages } from '~/locales/files';
import { EditorTopBar } from '~/views/editor/EditorTopBar';

import { DirectoryBar } from './browser/DirectoryBar';
import { EmptyDirectory } from './browser/EmptyDirectory';
import { EntryGrid } from './browser/EntryGrid';
import { EntryTree } from './browser/EntryTree';
import { useFileBrowserState } from './browser/fileBrowserState';
import { useAddMenu } from './browser/useAddMenu';
import { useProjectTree } from './browser/useProjectTree';

/** An edit or an undo can remove the open directory, and its nearest ancestor then takes its place. */
function findExistingDirectory(tree: ProjectTree, path: string): string {
  const parentPath = getParentPath(path);
  return tree.get(parentPath)?.some(({ key }) => key === path)
    ? path
    : findExistingDirectory(tree, parentPath);
}

function useAssetNavigationTarget(): void {
  const navigation = useNavigation();
  const target = useEditorState((state) => state.navigationTarget);
  const clearNavigationTarget = useEditorState((state) => state.clearNavigationTarget);
  useEffect(() => {
    if (target?.type !== 'asset') return;
    clearNavigationTarget();
    navigation.navigate('Asset', { assetId: target.assetId });
  }, [target, clearNavigationTarget, navigation]);
}

export function FilesTab(): ReactElement {
  const translate = useTranslator(filesMessages);
  const isLandscape = useIsLandscape();
  const tree = useProjectTree();
  const {
    viewMode,
    query,
    setQuery,
    toggleViewMode,
    directory: requestedDirectory,
  } = useFileBrowserState();
  const directory = findExistingDirectory(tree, requestedDirectory);
  const showAddMenu = useAddMenu(isInsideDirectory(directory, ASSET_ROOT) ? directory : ASSET_ROOT);
  useAssetNavigationTarget();

  const isGrid = viewMode === 'grid';
  return (
    <>
      <EditorTopBar title={translate('title')} />
      <View style={[styles.toolbars, isLandscape && styles.landscapeToolbars]}>
        <View style={[styles.searchRow, isLandscape && styles.fill]}>
          <View style={styles.fill}>
            <SearchField label={translate('searchFiles')} value={query} onChangeText={setQuery} />
          </View>
          <IconButton
            variant="outline"
            icon={isGrid ? 'list-tree' : 'layout-grid'}
            accessibilityLabel={translate(isGrid ? 'showTree' : 'showGrid')}
            onPress={toggleViewMode}
          />
          <IconButton
            variant="filled"
            icon="plus"
            accessibilityLabel={translate('addFiles')}
            onPress={showAddMenu}
          />
        </View>
        {isGrid && query.trim() === '' && (
          <View style={isLandscape && styles.fill}>
            <DirectoryBar directory={directory} />
          </View>
        )}
      </View>
      <FileList tree={tree} directory={directory} />
    </>
  );
}

function FileList({ tree, directory }: { tree: ProjectTree; directory: string }): ReactElement {
  const translate = useTranslator(filesMessages);
  const translateCommon = useTranslator(commonMessages);
  const { viewMode, query, expandedPaths } = useFileBrowserState();
  const isSearching = query.trim() !== '';
  if (viewMode === 'tree' && !isSearching)
    return <EntryTree tree={tree} rows={listVisibleEntries(tree, expandedPaths)} />;

  const entries = isSearching ? searchProjectTree(tree, query) : (tree.get(directory) ?? []);
  if (entries.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
        {isSearching ? (
          <EmptyState
            icon="search-x"
            title={translateCommon('noResults')}
            message={translate('noMatchHint')}
          />
        ) : (
          <EmptyDirectory directory={directory} />
        )}
      </ScrollView>
    );
  }
  if (viewMode === 'tree')
    return (
      <EntryTree key={query} tree={tree} rows={entries.map((entry) => ({ entry, depth: 0 }))} />
    );
  return <EntryGrid key={isSearching ? query : directory} tree={tree} entries={entries} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbars: { gap: 8, paddingTop: 10, paddingBottom: 6 },
  landscapeToolbars: { flexDirection: 'row-reverse', alignItems: 'center', gap: 0 },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12 },
  empty: { flexGrow: 1 },
});
