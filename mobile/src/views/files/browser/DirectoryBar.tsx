import { createDirectoryEntry, ROOT_DIRECTORIES } from '@glowsmith/engine/assets/projectTree';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Chip } from '~/atoms/Chip';
import { IconButton } from '~/atoms/IconButton';
import { useBackButton } from '~/hooks/useBackButton';
import { useTranslator } from '~/hooks/useTranslator';
import { filesMessages } from '~/locales/files';

import { useFileBrowserState } from './fileBrowserState';
import { useEntryActions } from './useEntryActions';
import { VideosChip } from './VideosChip';

/** Switches between the root directories, or leads out of a subdirectory. */
export function DirectoryBar({ directory }: { directory: string }): ReactElement {
  const translate = useTranslator(filesMessages);
  const { openDirectory } = useFileBrowserState();
  const { showEntryMenu } = useEntryActions();
  const entry = createDirectoryEntry(directory);
  const isRoot = entry.parentPath === '';
  useBackButton(!isRoot, () => openDirectory(entry.parentPath));

  if (isRoot) {
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {ROOT_DIRECTORIES.map((root) => (
          <Chip
            key={root}
            label={translate(root)}
            isSelected={root === directory}
            onPress={() => openDirectory(root)}
          />
        ))}
        <VideosChip />
      </ScrollView>
    );
  }
  return (
    <View style={styles.location}>
      <IconButton
        icon="arrow-left"
        accessibilityLabel={translate('parentDirectory')}
        onPress={() => openDirectory(entry.parentPath)}
      />
      <View style={styles.names}>
        <AppText variant="label" role="heading" numberOfLines={1}>
          {entry.name}
        </AppText>
        <AppText variant="caption" color="mutedText" numberOfLines={1}>
          {[translate('assets'), ...entry.parentPath.split('/').slice(1)].join(' / ')}
        </AppText>
      </View>
      <IconButton
        icon="ellipsis-vertical"
        accessibilityLabel={translate('actionsFor', { name: entry.name })}
        onPress={() => showEntryMenu(entry)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 8, paddingHorizontal: 12 },
  location: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
  names: { flex: 1 },
});
