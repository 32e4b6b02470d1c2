import { countTiles } from '@glowsmith/engine/render/2d/TilemapDrawable';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Icon } from '~/atoms/Icon';
import { IconButton } from '~/atoms/IconButton';
import { Touchable } from '~/atoms/Touchable';
import { useDialogs } from '~/contexts/DialogContext';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';
import { createThemedStyles } from '~/theme/ThemeContext';
import { TileGrid } from '~/views/files/thumbnails/TileGrid';

import { useSceneEditor } from '../SceneWorkspace';
import { TilePicture } from './TilePicture';
import { TilesetSheet } from './TilesetSheet';
import { useChooseTileset } from './useChooseTileset';
import type { Tileset } from './useTileset';
import { useTileset } from './useTileset';

const MIN_TILE_WIDTH = 56;
/** A tile size of a few pixels would otherwise list millions of tiles. */
const MAX_LISTED_TILE_COUNT = 16_384;

function PaletteTile({
  tileset,
  tile,
  width,
}: {
  tileset: Tileset;
  tile: number;
  width: number;
}): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(sceneMessages);
  const { state } = useSceneEditor();
  const isSelected = useStore(state, ({ brushTile }) => brushTile === tile);
  function chooseTile(): void {
    state.setState(({ tileTool }) => ({
      brushTile: tile,
      tileTool: tileTool === 'erase' || tileTool === 'pick' ? 'brush' : tileTool,
    }));
  }
  return (
    <Touchable
      accessibilityLabel={translate('tileNumber', { number: tile })}
      aria-selected={isSelected}
      onPress={chooseTile}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <View style={styles.picture}>
        <TilePicture tileset={tileset} tile={tile} size={width - 8} />
      </View>
      {tileset.props.solidTiles.includes(tile) && (
        <View style={styles.solidMark}>
          <Icon name="brick-wall" size={12} color="accent" />
        </View>
      )}
    </Touchable>
  );
}

export function TilePalette({ elementId }: { elementId: string }): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(sceneMessages);
  const { showDialog } = useDialogs();
  const tileset = useTileset(elementId);
  const chooseTileset = useChooseTileset(elementId);
  const showSettings = (): void =>
    void showDialog<void>((close) => <TilesetSheet elementId={elementId} onClose={close} />);
  const { columnCount, rowCount } = tileset
    ? countTiles(tileset.props, tileset.image)
    : { columnCount: 0, rowCount: 0 };
  if (!tileset || columnCount <= 0 || rowCount <= 0) {
    return (
      <ScrollView contentContainerStyle={styles.notice}>
        <AppText color="mutedText" align="center">
          {translate(tileset ? 'tilesTooLarge' : 'noTilesetMessage')}
        </AppText>
        {tileset ? (
          <Button icon="settings-2" label={translate('tilesetSettings')} onPress={showSettings} />
        ) : (
          <Button icon="image-plus" label={translate('chooseTileset')} onPress={chooseTileset} />
        )}
      </ScrollView>
    );
  }
  const tiles = Array.from(
    { length: Math.min(columnCount * rowCount, MAX_LISTED_TILE_COUNT) },
    (_, tile) => tile,
  );
  return (
    <TileGrid
      items={['settings' as const, ...tiles]}
      minTileWidth={MIN_TILE_WIDTH}
      getKey={String}
      renderTile={(item, width) =>
        item === 'settings' ? (
          <IconButton
            icon="settings-2"
            color="accent"
            accessibilityLabel={translate('tilesetSettings')}
            onPress={showSettings}
            style={[styles.settings, { width: width - 8, height: width - 8 }]}
          />
        ) : (
          <PaletteTile tileset={tileset} tile={item} width={width} />
        )
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: { flexGrow: 1, justifyContent: 'center', gap: 12, padding: 24 },
  tile: { padding: 2, borderRadius: 10, borderWidth: 2, borderColor: 'transparent' },
  settings: { margin: 4, borderRadius: 6, borderWidth: 1, borderColor: colors.outline },
  selectedTile: { borderColor: colors.accent },
  picture: { borderRadius: 6, backgroundColor: colors.raised },
  solidMark: {
    position: 'absolute',
    bottom: 2,
    end: 2,
    padding: 3,
    borderTopStartRadius: 6,
    backgroundColor: colors.sheet,
  },
}));
