import { buildModelOverlay } from '@glowsmith/engine/tools/model/buildModelOverlay';
import type { ModelEditor } from '@glowsmith/engine/tools/model/ModelEditor';
import { addPrimitive } from '@glowsmith/engine/tools/model/modelCommands';
import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useCallback, useEffect, useMemo } from 'react';

import { ThreeCanvas } from '~/graphics/gl/ThreeCanvas';
import { paintOverlay } from '~/graphics/overlay/paintOverlay';
import { PointerSurface } from '~/graphics/PointerSurface';
import { PictureCanvas } from '~/graphics/skia/PictureCanvas';
import { useTranslator } from '~/hooks/useTranslator';
import { modelMakerMessages } from '~/locales/modelMaker';
import { CanvasHint } from '~/views/scene/canvas/CanvasHint';
import { useCameraAnimation } from '~/views/scene/canvas/useCameraAnimation';

import { CanvasArea } from '../frame/CanvasArea';
import { useEditorValue } from '../frame/useEditorValue';
import { ModelCanvasTools } from './ModelCanvasTools';
import { GRID_COLOR, ModelScene } from './ModelScene';

export function ModelStage({ editor }: { editor: ModelEditor }): ReactElement {
  const translate = useTranslator(modelMakerMessages);
  const scene = useMemo(() => new ModelScene(editor), [editor]);
  const animateCamera = useCameraAnimation(editor);
  const isEmpty = useEditorValue(editor, ({ parts }) => parts.length === 0);
  const hasSize = useEditorValue(editor, ({ state }) => state.getState().viewportSize.width > 0);
  const drawOverlay = useCallback(
    (canvas: SkCanvas) => paintOverlay(canvas, buildModelOverlay(editor), GRID_COLOR),
    [editor],
  );

  useEffect(() => () => scene.dispose(), [scene]);
  // A new part can lie outside the view.
  useEffect(
    () =>
      editor.history.state.subscribe(({ document }, previous) => {
        if (document.parts.length > previous.document.parts.length)
          animateCamera(editor.getFramingCamera());
      }),
    [editor, animateCamera],
  );

  return (
    <CanvasArea
      onResize={(viewportSize) => {
        editor.state.setState({ viewportSize });
        editor.state.setState({ camera: editor.getFramingCamera() });
      }}
    >
      {hasSize && (
        <>
          <ThreeCanvas drawFrame={scene.drawFrame} subscribe={editor.subscribe} />
          <PictureCanvas drawFrame={drawOverlay} subscribe={editor.subscribe} />
        </>
      )}
      <PointerSurface pointers={editor.pointers} accessibilityLabel={translate('canvas')} />
      {isEmpty ? (
        <CanvasHint
          coveredHeight={0}
          title={translate('emptyTitle')}
          message={translate('emptyMessage')}
          actionLabel={translate('addBox')}
          onAction={() => addPrimitive(editor, 'box')}
        />
      ) : (
        <ModelCanvasTools editor={editor} />
      )}
    </CanvasArea>
  );
}
