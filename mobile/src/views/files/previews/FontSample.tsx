import type { FontStyle } from '@glowsmith/engine/project/records/interfaceStyles';
import { layOutText } from '@glowsmith/engine/render/2d/textLayout';
import type { ReactElement } from 'react';
import { useMemo } from 'react';
import { Image, PixelRatio } from 'react-native';

import { convertToDataUri } from '~/graphics/skia/skiaImages';

import { useTextRasterizer } from '~/graphics/skia/useTextRasterizer';

const SAMPLE_TEXT = 'Aa';

/** Two letters, drawn as a game draws them. It is empty until the typefaces have loaded. */
export function FontSample({
  fontStyle,
  fontSize,
}: {
  fontStyle: FontStyle;
  fontSize: number;
}): ReactElement | null {
  const { data: rasterizer } = useTextRasterizer();
  const picture = useMemo(() => {
    if (!rasterizer) return null;
    const pixelRatio = PixelRatio.get();
    const layout = layOutText(
      SAMPLE_TEXT,
      fontStyle,
      'center',
      fontSize * pixelRatio,
      rasterizer.measureLine,
    );
    return {
      uri: convertToDataUri(rasterizer.rasterizeText(layout)),
      size: { width: layout.width / pixelRatio, height: layout.height / pixelRatio },
    };
  }, [rasterizer, fontStyle, fontSize]);
  return picture && <Image aria-hidden source={{ uri: picture.uri }} style={picture.size} />;
}
