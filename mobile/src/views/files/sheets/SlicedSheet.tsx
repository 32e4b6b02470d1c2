import type { AssetOfType, SheetFrame } from '@glowsmith/engine/project/records/asset';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '~/theme/ThemeContext';

import { Checkerboard } from '../previews/Checkerboard';
import { MeasuredView } from '../previews/MeasuredView';
import { useImageUri } from '../previews/useImageUri';

/** The whole image, with the outline of each frame over it. */
export function SlicedSheet({
  image,
  frames,
}: {
  image: AssetOfType<'image'>;
  frames: readonly SheetFrame[];
}): ReactElement {
  const { colors } = useTheme();
  const { data: uri } = useImageUri(image, Math.min(image.width, image.height));
  const outlines = frames
    .map(({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}z`)
    .join('');
  return (
    <Checkerboard>
      <MeasuredView>
        {({ width, height }) => {
          const scale = Math.min(width / image.width, height / image.height);
          const size = { width: image.width * scale, height: image.height * scale };
          return (
            <View style={size}>
              <Image source={uri} contentFit="fill" style={size} />
              <Svg
                aria-hidden
                {...size}
                viewBox={`0 0 ${image.width} ${image.height}`}
                style={StyleSheet.absoluteFill}
              >
                <Path
                  d={outlines}
                  fill="none"
                  stroke={colors.background}
                  strokeWidth={4 / scale}
                  strokeOpacity={0.8}
                />
                <Path d={outlines} fill="none" stroke={colors.accent} strokeWidth={2 / scale} />
              </Svg>
            </View>
          );
        }}
      </MeasuredView>
    </Checkerboard>
  );
}
