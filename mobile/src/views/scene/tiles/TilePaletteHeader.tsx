import { updateElement } from '@glowsmith/engine/project/edits/elementEdits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '~/atoms/Chip';
import { IconButton } from '~/atoms/IconButton';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useBackButton } from '~/hooks/useBackButton';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { sceneMessages } from '~/locales/scene';

import { HEADER_THUMBNAIL_SIZE, PanelHeader } from '../panel/PanelHeader';
import { useSceneEditor } from '../SceneWorkspace';
import { SubjectThumbnail } from '../thumbnails/SubjectThumbnail';
import { TilePicture } from './TilePicture';
import { useTileset } from './useTileset';

/** Shows the brush's tile, and sets whether bodies collide with it. */
export function TilePaletteHeader({
  elementId,
  onPress,
}: {
  elementId: string;
  onPress?(): void;
}): ReactElement {
  const translate = useTranslator(sceneMessages);
  const translateCommon = useTranslator(commonMessages);
  const applyEdit = useApplyEdit();
  const { state, requests, store } = useSceneEditor();
  const tileset = useTileset(elementId);
  const tile = useStore(state, ({ brushTile }) => brushTile);
  const solidTiles = tileset?.props.solidTiles ?? [];
  const isSolid = solidTiles.includes(tile);
  const stopPainting = (): void => requests.setState({ handleTarget: null });
  useBackButton(true, stopPainting);

  function toggleSolid(): void {
    const newSolidTiles = isSolid
      ? solidTiles.filter((solidTile) => solidTile !== tile)
      : [...solidTiles, tile].sort((first, second) => first - second);
    applyEdit((transaction) =>
      updateElement(transaction, elementId, { props: { solidTiles: newSolidTiles } }),
    );
  }
  return (
    <PanelHeader
      leading={
        tileset ? (
          <TilePicture tileset={tileset} tile={tile} size={HEADER_THUMBNAIL_SIZE} />
        ) : (
          <SubjectThumbnail subject={null} icon="grid-3x3" size={HEADER_THUMBNAIL_SIZE} />
        )
      }
      title={tileset ? translate('tileNumber', { number: tile }) : translate('paintTiles')}
      subtitle={store.findRecord('element', elementId)?.name ?? ''}
      onPress={onPress}
    >
      <View style={styles.buttons}>
        {tileset && (
          <Chip
            icon={isSolid ? 'square-check' : 'square'}
            label={translate('solid')}
            isSelected={isSolid}
            onPress={toggleSolid}
          />
        )}
        <IconButton
          icon="check"
          variant="filled"
          accessibilityLabel={translateCommon('done')}
          onPress={stopPainting}
        />
      </View>
    </PanelHeader>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: 8, paddingEnd: 8 } });
