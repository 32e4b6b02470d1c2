import type { WidgetSample } from '@glowsmith/engine/ui/editor/widgetPreview';
import { layOutSample } from '@glowsmith/engine/ui/editor/widgetPreview';
import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useMemo, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { PictureCanvas } from '~/graphics/skia/PictureCanvas';
import { RADII } from '~/theme/theme';
import { useSceneWorkspace } from '~/views/scene/SceneWorkspace';

import { WidgetPainter } from '../canvas/WidgetPainter';
import { useThemeStyles } from '../useThemeStyles';
import { SAMPLE_BACKGROUND_COLOR } from './SampleImage';

/** A live render of widgets, which follows a slider as it moves. `style` gives it its size. */
export function SampleCanvas({
  sample,
  style,
}: {
  sample: WidgetSample;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const { textures } = useSceneWorkspace();
  const themeStyles = useThemeStyles();
  const painter = useMemo(() => new WidgetPainter(textures), [textures]);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  function drawFrame(canvas: SkCanvas): void {
    painter.paintWidgets(
      canvas,
      layOutSample(sample, width, height),
      themeStyles,
      PixelRatio.get(),
    );
  }
  return (
    <View
      aria-hidden
      style={[styles.frame, style]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {width > 0 && height > 0 && (
        <PictureCanvas drawFrame={drawFrame} subscribe={textures.subscribe} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: SAMPLE_BACKGROUND_COLOR,
  },
});
