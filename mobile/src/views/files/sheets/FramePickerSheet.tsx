import { appendClipFrame } from '@glowsmith/engine/assets/sheets/clipEdits';
import type { AssetOfType, SheetClip, SheetFrame } from '@glowsmith/engine/project/records/asset';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useTranslator } from '~/hooks/useTranslator';
import { assetDetailsMessages } from '~/locales/assetDetails';
import { commonMessages } from '~/locales/common';
import { filesMessages } from '~/locales/files';

import { ThumbnailFrame } from '../thumbnails/ThumbnailFrame';
import { TileGrid } from '../thumbnails/TileGrid';
import { ClipPlayer } from './ClipPlayer';
import { FrameTile, MIN_FRAME_TILE_WIDTH } from './FrameTile';

const PLAYER_SIZE = 56;

interface FramePickerSheetProps {
  image: AssetOfType<'image'>;
  frames: readonly SheetFrame[];
  clip: SheetClip;
  /** Receives the clip with the tapped frames appended, however the sheet is closed. */
  onClose(clip: SheetClip): void;
}

export function FramePickerSheet({
  image,
  frames,
  clip: initialClip,
  onClose,
}: FramePickerSheetProps): ReactElement {
  const translate = useTranslator(assetDetailsMessages);
  const translateFiles = useTranslator(filesMessages);
  const translateCommon = useTranslator(commonMessages);
  const [clip, setClip] = useState(initialClip);
  const footer = (
    <View style={styles.footer}>
      <ThumbnailFrame size={PLAYER_SIZE}>
        {clip.frames.length > 0 && (
          <ClipPlayer image={image} frames={frames} clip={clip} size={PLAYER_SIZE} />
        )}
      </ThumbnailFrame>
      <View style={styles.fill}>
        <AppText variant="label" numberOfLines={1}>
          {clip.name}
        </AppText>
        <AppText variant="caption" color="mutedText" aria-live="polite">
          {translateFiles('frameCount', { count: clip.frames.length })}
        </AppText>
      </View>
      <Button
        variant="filled"
        label={translateCommon('done')}
        onPress={() => onClose(clip)}
        style={styles.fill}
      />
    </View>
  );
  return (
    <ModalSheet
      layout="fill"
      title={translate('addFrames')}
      subtitle={translate('addFramesHint')}
      footer={footer}
      onClose={() => onClose(clip)}
    >
      <TileGrid
        items={[...frames.keys()]}
        minTileWidth={MIN_FRAME_TILE_WIDTH}
        getKey={String}
        renderTile={(index, width) => (
          <FrameTile
            image={image}
            frame={frames[index]}
            width={width}
            accessibilityLabel={translate('frameNumber', { number: index + 1 })}
            caption={String(index + 1)}
            onPress={() => setClip(appendClipFrame(clip, index))}
          />
        )}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
});
