import type { AssetOfType, SheetFrame } from '@glowsmith/engine/project/records/asset';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Touchable } from '~/atoms/Touchable';

import { ThumbnailFrame } from '../thumbnails/ThumbnailFrame';
import { SheetFrameView } from './SheetFrameView';

export const MIN_FRAME_TILE_WIDTH = 68;
const PADDING = 4;

interface FrameTileProps {
  image: AssetOfType<'image'>;
  frame: SheetFrame;
  width: number;
  accessibilityLabel: string;
  caption: string;
  onPress(): void;
}

export function FrameTile({
  image,
  frame,
  width,
  accessibilityLabel,
  caption,
  onPress,
}: FrameTileProps): ReactElement {
  const size = width - 2 * PADDING;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.tile, { width }]}
    >
      <ThumbnailFrame size={size}>
        <SheetFrameView image={image} frame={frame} size={size - 2 * PADDING} />
      </ThumbnailFrame>
      <AppText variant="caption" color="mutedText" align="center" numberOfLines={1}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ tile: { gap: 2, padding: PADDING } });
