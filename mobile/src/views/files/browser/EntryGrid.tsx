import type { ProjectTree, TreeEntry } from '@glowsmith/engine/assets/projectTree';
import type { ReactElement } from 'react';

import { useIsTablet } from '~/hooks/useWindowClass';

import { FileTile, MIN_FILE_TILE_WIDTH } from '../thumbnails/FileTile';
import { TileGrid } from '../thumbnails/TileGrid';
import { EntryThumbnail } from './EntryThumbnail';
import { useEntryActions } from './useEntryActions';
import { getEntryIcon, useEntryLabels } from './useEntryLabels';

const MIN_TABLET_TILE_WIDTH = 150;

export function EntryGrid({
  tree,
  entries,
}: {
  tree: ProjectTree;
  entries: readonly TreeEntry[];
}): ReactElement {
  const getLabels = useEntryLabels(tree);
  const { openEntry, showEntryMenu } = useEntryActions();
  const isTablet = useIsTablet();
  return (
    <TileGrid
      items={entries}
      minTileWidth={isTablet ? MIN_TABLET_TILE_WIDTH : MIN_FILE_TILE_WIDTH}
      getKey={({ key }) => key}
      renderTile={(entry, width) => (
        <FileTile
          {...getLabels(entry)}
          width={width}
          captionIcon={entry.record ? getEntryIcon(entry) : undefined}
          renderPicture={(size) => <EntryThumbnail key={entry.key} entry={entry} size={size} />}
          onPress={() => openEntry(entry)}
          onLongPress={() => showEntryMenu(entry)}
        />
      )}
    />
  );
}
