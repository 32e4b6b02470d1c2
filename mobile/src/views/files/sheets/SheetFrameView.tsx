import type { AssetOfType, SheetFrame } from '@glowsmith/engine/project/records/asset';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionView } from '~/atoms/DirectionView';

import { useImageUri } from '../previews/useImageUri';

interface SheetFrameViewProps {
  image: AssetOfType<'image'>;
  frame: SheetFrame;
  /** The untrimmed frame is scaled to fit a square of this size. */
  size: number;
}

/** Shows one frame upright, by clipping the whole sheet. */
export function SheetFrameView({ image, frame, size }: SheetFrameViewProps): ReactElement {
  const sourceSize = Math.max(frame.sourceWidth, frame.sourceHeight, 1);
  const { data: uri } = useImageUri(image, sourceSize);
  const scale = size / sourceSize;
  const [spanX, spanY] = frame.isRotated
    ? [frame.height, frame.width]
    : [frame.width, frame.height];
  // A view turns about its centre, so the clip is centred on the trimmed rectangle.
  const clipStyle = {
    left: (frame.offsetX + (frame.width - spanX) / 2) * scale,
    top: (frame.offsetY + (frame.height - spanY) / 2) * scale,
    width: spanX * scale,
    height: spanY * scale,
    transform: [{ rotate: frame.isRotated ? '-90deg' : '0deg' }],
  };
  const sheetStyle = {
    left: -frame.x * scale,
    top: -frame.y * scale,
    width: image.width * scale,
    height: image.height * scale,
  };
  return (
    <DirectionView
      direction="ltr"
      style={{ width: frame.sourceWidth * scale, height: frame.sourceHeight * scale }}
    >
      <View style={[styles.layer, clipStyle]}>
        <Image
          source={uri}
          contentFit="fill"
          cachePolicy="memory"
          allowDownscaling={false}
          style={[styles.layer, sheetStyle]}
        />
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', overflow: 'hidden' } });
