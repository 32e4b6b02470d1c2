import type { ProjectTree, TreeEntry } from '@glowsmith/engine/assets/projectTree';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '~/atoms/Icon';
import { IconButton } from '~/atoms/IconButton';
import { ListRow } from '~/components/ListRow';
import { useTranslator } from '~/hooks/useTranslator';
import { filesMessages } from '~/locales/files';

import { EntryThumbnail } from './EntryThumbnail';
import { useFileBrowserState } from './fileBrowserState';
import { useEntryActions } from './useEntryActions';
import { useEntryLabels } from './useEntryLabels';

const INDENT_WIDTH = 18;
const MAX_INDENT_DEPTH = 5;
const THUMBNAIL_SIZE = 40;
const CHEVRON_SIZE = 16;

export function EntryTree({
  tree,
  rows,
}: {
  tree: ProjectTree;
  rows: readonly { entry: TreeEntry; depth: number }[];
}): ReactElement {
  const translate = useTranslator(filesMessages);
  const getLabels = useEntryLabels(tree);
  const { openEntry, showEntryMenu } = useEntryActions();
  const { expandedPaths, toggleExpansion, query } = useFileBrowserState();

  function renderRow({ entry, depth }: (typeof rows)[number]): ReactElement {
    const { title, caption } = getLabels(entry);
    const isExpandable = !entry.record && query.trim() === '';
    const hasMenu = entry.parentPath !== '';
    const leading = (
      <View
        style={[styles.leading, { marginStart: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH }]}
      >
        <View style={styles.chevron}>
          {isExpandable && (
            <Icon
              name={expandedPaths.has(entry.key) ? 'chevron-down' : 'chevron-right'}
              size={CHEVRON_SIZE}
              color="mutedText"
            />
          )}
        </View>
        <EntryThumbnail key={entry.key} entry={entry} size={THUMBNAIL_SIZE} />
      </View>
    );
    return (
      <ListRow
        title={title}
        subtitle={caption}
        leading={leading}
        trailing={
          hasMenu && (
            <IconButton
              icon="ellipsis-vertical"
              color="mutedText"
              accessibilityLabel={translate('actionsFor', { name: title })}
              onPress={() => showEntryMenu(entry)}
            />
          )
        }
        onPress={() => (isExpandable ? toggleExpansion(entry.key) : openEntry(entry))}
        onLongPress={hasMenu ? () => showEntryMenu(entry) : undefined}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={({ entry }) => entry.key}
      renderItem={({ item }) => renderRow(item)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: 'row', alignItems: 'center', gap: 6, marginVertical: -4 },
  chevron: { width: CHEVRON_SIZE },
});
