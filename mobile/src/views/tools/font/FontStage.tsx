import type { ViewportSize } from '@glowsmith/engine/editor/viewport/Projection';
import type { FontStyle } from '@glowsmith/engine/project/records/interfaceStyles';
import { layOutText } from '@glowsmith/engine/render/2d/textLayout';
import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '~/atoms/IconButton';
import { ErrorState } from '~/components/ErrorState';
import { LoadingState } from '~/components/LoadingState';
import { useDialogs } from '~/contexts/DialogContext';
import { PictureCanvas } from '~/graphics/skia/PictureCanvas';
import { useTranslator } from '~/hooks/useTranslator';
import { fontMakerMessages } from '~/locales/fontMaker';
import { PreviewFrame } from '~/views/files/previews/PreviewFrame';
import { ToolGroup } from '~/views/scene/tools/ToolGroup';

import { CanvasArea } from '../frame/CanvasArea';
import { useTextRasterizer } from '~/graphics/skia/useTextRasterizer';

const MAX_FONT_SIZE = 56;
/** A game's backdrop does not follow the app's theme. */
export const DARK_BACKDROP = '#24405C';
const LIGHT_BACKDROP = '#CDEEFF';

export function FontStage({ fontStyle }: { fontStyle: FontStyle }): ReactElement {
  const translate = useTranslator(fontMakerMessages);
  const { promptText } = useDialogs();
  const { data: rasterizer, error, refetch } = useTextRasterizer();
  const [size, setSize] = useState<ViewportSize | null>(null);
  const [typedText, setTypedText] = useState('');
  const [isLight, setIsLight] = useState(false);
  const text = typedText.trim() || `${translate('sample')}\n12 345`;

  const drawFrame = useCallback(
    (canvas: SkCanvas) => {
      if (!rasterizer || !size) return;
      const layout = layOutText(text, fontStyle, 'center', MAX_FONT_SIZE, rasterizer.measureLine);
      const scale = Math.min(1, size.width / layout.width, size.height / layout.height);
      canvas.translate(
        (size.width - layout.width * scale) / 2,
        (size.height - layout.height * scale) / 2,
      );
      canvas.scale(scale, scale);
      rasterizer.drawText(canvas, layout);
    },
    [rasterizer, size, text, fontStyle],
  );

  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (!rasterizer) return <LoadingState />;
  return (
    <PreviewFrame
      style={[styles.frame, { backgroundColor: isLight ? LIGHT_BACKDROP : DARK_BACKDROP }]}
    >
      <CanvasArea onResize={setSize}>
        <PictureCanvas drawFrame={drawFrame} />
      </CanvasArea>
      <ToolGroup isVertical style={styles.tools}>
        <IconButton
          icon="text-cursor-input"
          accessibilityLabel={translate('sampleText')}
          onPress={() =>
            promptText({
              title: translate('sampleText'),
              label: translate('sampleText'),
              initialValue: text,
              multiline: true,
              onSubmit: setTypedText,
            })
          }
        />
        <IconButton
          icon="sun"
          accessibilityLabel={translate('lightBackground')}
          isSelected={isLight}
          onPress={() => setIsLight(!isLight)}
        />
      </ToolGroup>
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', margin: 12, marginTop: 4 },
  tools: { alignSelf: 'flex-end', margin: 6 },
});
