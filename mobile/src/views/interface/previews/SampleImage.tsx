import type { ThemeKey } from '@glowsmith/engine/project/records/interfaceStyles';
import type { WidgetSample } from '@glowsmith/engine/ui/editor/widgetPreview';
import { layOutSample } from '@glowsmith/engine/ui/editor/widgetPreview';
import type { ThemeStyles } from '@glowsmith/engine/ui/themes/ThemeStyles';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';

import { useProjectSession } from '~/contexts/ProjectContext';
import { loadProjectTextures } from '~/graphics/skia/loadProjectTextures';
import type { PixelSize } from '~/graphics/skia/skiaImages';
import { convertToDataUri, recordPicture, renderImage } from '~/graphics/skia/skiaImages';
import type { TextureCache } from '~/graphics/skia/TextureCache';
import { RADII } from '~/theme/theme';
import { enqueueRender } from '~/views/scene/thumbnails/enqueueRender';
import { useSettledRevision } from '~/views/scene/useSettledRevision';

import { WidgetPainter } from '../canvas/WidgetPainter';
import { useThemeStyles } from '../useThemeStyles';

/** Stands in for a game, so it is the same in the app's light and dark themes. */
export const SAMPLE_BACKGROUND_COLOR = '#2C4058';
const UNUSED_CACHE_MILLISECONDS = 60_000;

async function renderSample(
  textures: TextureCache,
  sample: WidgetSample,
  styles: ThemeStyles,
  size: PixelSize,
): Promise<string> {
  const painter = new WidgetPainter(textures);
  const layout = layOutSample(sample, size.width, size.height);
  // The first pass finds out which images are needed.
  recordPicture((canvas) => painter.paintWidgets(canvas, layout, styles, 1)).dispose();
  await textures.waitForImages();
  return convertToDataUri(
    renderImage(size, (canvas) => painter.paintWidgets(canvas, layout, styles, 1)),
  );
}

interface SampleImageProps extends PixelSize {
  sample: WidgetSample;
  /** The selected theme by default. */
  themeKey?: ThemeKey;
}

/** A still render of widgets. It does not update during a gesture. */
export function SampleImage({ sample, themeKey, width, height }: SampleImageProps): ReactElement {
  const session = useProjectSession();
  const themeStyles = useThemeStyles(themeKey);
  const pixelSize = {
    width: PixelRatio.getPixelSizeForLayoutSize(width),
    height: PixelRatio.getPixelSizeForLayoutSize(height),
  };
  useSettledRevision();
  const { data: uri } = useQuery({
    queryKey: ['widgetSample', session.localId, sample, themeStyles.theme, pixelSize],
    queryFn: ({ signal }) =>
      enqueueRender(signal, async () =>
        renderSample(await loadProjectTextures(session), sample, themeStyles, pixelSize),
      ),
    enabled: !session.history.isGestureActive,
    placeholderData: (previousUri) => previousUri,
    staleTime: Infinity,
    gcTime: UNUSED_CACHE_MILLISECONDS,
    networkMode: 'always',
    retry: false,
  });
  return <Image source={uri} cachePolicy="memory" style={[styles.image, { width, height }]} />;
}

const styles = StyleSheet.create({
  image: { borderRadius: RADII.control, backgroundColor: SAMPLE_BACKGROUND_COLOR },
});
