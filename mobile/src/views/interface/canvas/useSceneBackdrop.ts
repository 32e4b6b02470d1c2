import { getGameViewBounds } from '@glowsmith/engine/editor/commands/viewCommands';
import {
  createFittedProjection,
  createSceneProjection,
} from '@glowsmith/engine/editor/viewport/thumbnailProjections';
import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import { useProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';
import { useSceneEditor } from '~/views/scene/SceneWorkspace';
import { renderSceneImage } from '~/views/scene/thumbnails/renderSceneImage';

/** Renders the open scene once for each screen size, to show behind the widgets. Returns null until it is ready. */
export function useSceneBackdrop(width: number, height: number): SkImage | null {
  const services = useServices();
  const session = useProjectSession();
  const { showError } = useToast();
  const { index, dimension, containerId } = useSceneEditor();
  const key = `${containerId} ${width} ${height}`;
  const [backdrop, setBackdrop] = useState<{ key: string; image: SkImage } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const size = { width: Math.round(width), height: Math.round(height) };
    const projection =
      dimension === '2d'
        ? createFittedProjection(index, size, getGameViewBounds(index))
        : createSceneProjection(index, size);
    renderSceneImage({ services, session, index, projection, hasBackground: true }).then(
      (image) => (isCurrent ? setBackdrop({ key, image }) : image.dispose()),
      showError,
    );
    return () => {
      isCurrent = false;
    };
  }, [services, session, showError, index, dimension, key, width, height]);
  useEffect(() => () => backdrop?.image.dispose(), [backdrop]);
  return backdrop?.key === key ? backdrop.image : null;
}
