import { buildOverlay } from '@glowsmith/engine/editor/overlay/buildOverlay';
import { getBackdropScene, getGridColor } from '@glowsmith/engine/editor/scene/backdrop';
import type { SceneEditor } from '@glowsmith/engine/editor/SceneEditor';
import type { ProjectSession } from '@glowsmith/engine/project/storage/ProjectSession';
import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { lazy, memo, Suspense, useCallback, useEffect, useMemo } from 'react';
import { PixelRatio } from 'react-native';

import { LoadingState } from '~/components/LoadingState';
import { paintOverlay } from '~/graphics/overlay/paintOverlay';
import { PointerSurface } from '~/graphics/PointerSurface';
import { PictureCanvas } from '~/graphics/skia/PictureCanvas';
import type { TextureCache } from '~/graphics/skia/TextureCache';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';

import { ScenePainter2d } from './ScenePainter2d';
import { useInvalidation, useScenePainter } from './useScenePainter';

const SceneCanvas3d = lazy(async () => ({
  default: (await import('./SceneCanvas3d')).SceneCanvas3d,
}));

export interface SceneViewportProps {
  editor: SceneEditor;
  /** The source of the assets that elements show. */
  session: ProjectSession;
  textures: TextureCache;
  /** While set, selected emitters stand still, as they should under a running game. */
  isPaused?: boolean;
}

function paintEditorOverlay(canvas: SkCanvas, editor: SceneEditor): void {
  paintOverlay(canvas, buildOverlay(editor), getGridColor(getBackdropScene(editor.index)));
}

function SceneCanvas2d({ editor, textures, isPaused }: SceneViewportProps): ReactElement {
  const painter = useMemo(() => new ScenePainter2d(editor.index, textures), [editor, textures]);
  const animateParticles = useScenePainter(editor, painter);
  useEffect(
    () =>
      textures.subscribe(() => {
        painter.updateIncompleteEntries();
        editor.events.emit('invalidate');
      }),
    [editor, painter, textures],
  );
  const drawFrame = useCallback(
    (canvas: SkCanvas) => {
      const isAnimating = !isPaused && animateParticles();
      painter.paintBackground(canvas, editor.projection);
      const isRefining = painter.paintElements(canvas, editor.projection, PixelRatio.get());
      paintEditorOverlay(canvas, editor);
      return isAnimating || isRefining;
    },
    [editor, painter, animateParticles, isPaused],
  );
  return <PictureCanvas drawFrame={drawFrame} subscribe={useInvalidation(editor)} />;
}

function OverlayCanvas({ editor }: SceneViewportProps): ReactElement {
  const drawFrame = useCallback((canvas: SkCanvas) => paintEditorOverlay(canvas, editor), [editor]);
  return <PictureCanvas drawFrame={drawFrame} subscribe={useInvalidation(editor)} />;
}

/** Draws an editor's scene and passes it the touches. It fills its parent, whose size the editor's state must have. */
export const SceneViewport = memo(function SceneViewport(props: SceneViewportProps): ReactElement {
  const translate = useTranslator(sceneMessages);
  return (
    <>
      {props.editor.dimension === '2d' ? (
        <SceneCanvas2d {...props} />
      ) : (
        <Suspense fallback={<LoadingState />}>
          <SceneCanvas3d {...props} />
          <OverlayCanvas {...props} />
        </Suspense>
      )}
      <PointerSurface pointers={props.editor.pointers} accessibilityLabel={translate('canvas')} />
    </>
  );
});
