import { PointerController } from '@glowsmith/engine/editor/input/PointerController';
import { getBackgroundColors } from '@glowsmith/engine/render/background';
import { buildWidgetOverlay } from '@glowsmith/engine/ui/editor/buildWidgetOverlay';
import type { InterfaceEditor } from '@glowsmith/engine/ui/editor/InterfaceEditor';
import { createWidgetTool } from '@glowsmith/engine/ui/editor/widgetTool';
import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useEffect, useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '~/contexts/ServicesContext';
import { paintOverlay } from '~/graphics/overlay/paintOverlay';
import { PointerSurface } from '~/graphics/PointerSurface';
import { PictureCanvas } from '~/graphics/skia/PictureCanvas';
import { useRecord } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { interfaceMessages } from '~/locales/interface';
import { useSceneWorkspace } from '~/views/scene/SceneWorkspace';
import { useElementMenu } from '~/views/scene/useElementMenu';

import { SAMPLE_BACKGROUND_COLOR } from '../previews/SampleImage';
import { useThemeStyles } from '../useThemeStyles';
import { paintBackdrop, paintDevice } from './paintDevice';
import { useSceneBackdrop } from './useSceneBackdrop';
import { WidgetPainter } from './WidgetPainter';

const MAX_BITMAP_SCALE = 4;

/** Rounds up to a power of √2, so that a pinch draws the widgets' bitmaps again only a few times. */
function getBitmapScale(zoom: number): number {
  return Math.min(MAX_BITMAP_SCALE, 2 ** (Math.ceil(2 * Math.log2(zoom * PixelRatio.get())) / 2));
}

/** The previewed device with the scene and its widgets, and the touches that edit them. */
export function InterfaceCanvas({ editor }: { editor: InterfaceEditor }): ReactElement {
  const translate = useTranslator(interfaceMessages);
  const { haptics } = useServices();
  const { textures } = useSceneWorkspace();
  const openMenu = useElementMenu();
  const styles = useThemeStyles();
  const scene = useRecord('scene', editor.containerId);
  const backdrop = useSceneBackdrop(
    useStore(editor.state, () => editor.screen.viewport.width),
    useStore(editor.state, () => editor.screen.viewport.height),
  );
  const painter = useMemo(() => new WidgetPainter(textures), [textures]);
  const pointers = useMemo(() => {
    const tool = createWidgetTool(editor, () => {
      haptics.play('impact');
      openMenu();
    });
    return new PointerController(
      () => tool,
      (pinch) => editor.applyPinch(pinch),
    );
  }, [editor, haptics, openMenu]);
  useEffect(() => textures.subscribe(() => editor.requestRedraw()), [editor, textures]);

  function drawFrame(canvas: SkCanvas): void {
    const { camera, device, screen, tree } = editor;
    canvas.save();
    canvas.translate(camera.x, camera.y);
    canvas.scale(camera.zoom, camera.zoom);
    paintDevice(canvas, device, () => {
      paintBackdrop(
        canvas,
        screen.viewport,
        scene ? getBackgroundColors(scene)[0] : SAMPLE_BACKGROUND_COLOR,
        backdrop,
      );
      painter.paintWidgets(
        canvas,
        { root: tree.root, screen },
        styles,
        getBitmapScale(camera.zoom),
      );
    });
    canvas.restore();
    paintOverlay(canvas, buildWidgetOverlay(editor), '#FFFFFF');
  }
  return (
    <>
      <PictureCanvas drawFrame={drawFrame} subscribe={editor.subscribe} />
      <PointerSurface pointers={pointers} accessibilityLabel={translate('canvas')} />
    </>
  );
}
