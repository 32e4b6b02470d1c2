import { findContentBounds, getGameViewBounds } from '../commands/viewCommands';
import { createBounds, getBoundsCenter, getBoundsSize, overlapsInPlane } from '../geometry/boxes';
import { mapAxes, ZERO_VECTOR } from '../geometry/vectors';
import type { SceneIndex } from '../scene/SceneIndex';
import { createDefaultCamera, frameBounds } from './cameraMoves';
import type { ViewportSize } from './Projection';
import { Projection } from './Projection';

/** In metres. A larger scene is cropped, because all of it would be too small to recognize. */
const MAX_SCENE_SIZE = { '2d': { x: 16, y: 9, z: 0 }, '3d': { x: 12, y: 4, z: 12 } };
const MIN_SCENE_SIZE = 3;

/** Fits `bounds`, by default those of all the index's elements, into an image of `size`. */
export function createFittedProjection(
  index: SceneIndex,
  size: ViewportSize,
  bounds = findContentBounds(index),
): Projection {
  const projection = new Projection(createDefaultCamera(index.reader.getProject().dimension), size);
  const area = { left: 1, top: 1, right: size.width - 1, bottom: size.height - 1 };
  return new Projection(
    frameBounds(projection, bounds ?? createBounds(ZERO_VECTOR, ZERO_VECTOR), area),
    size,
  );
}

/** Shows where the scene's elements are densest: in 2D, among those in the game's first view. */
export function createSceneProjection(index: SceneIndex, size: ViewportSize): Projection {
  const { dimension } = index.reader.getProject();
  const gameView = getGameViewBounds(index);
  const surfacesInView =
    dimension === '2d' ? index.querySurfaces((bounds) => overlapsInPlane(bounds, gameView)) : [];
  const centers = (
    surfacesInView.length > 0 ? surfacesInView : index.querySurfaces(() => true)
  ).map(({ worldBounds }) => getBoundsCenter(worldBounds));
  const content = findContentBounds(index);
  if (!content || centers.length === 0) return createFittedProjection(index, size);
  const contentSize = getBoundsSize(content);
  const shownSize = mapAxes((axis) =>
    Math.min(Math.max(contentSize[axis], MIN_SCENE_SIZE), MAX_SCENE_SIZE[dimension][axis]),
  );
  const center = mapAxes((axis) => {
    if (contentSize[axis] <= shownSize[axis]) return getBoundsCenter(content)[axis];
    const median = centers.map((point) => point[axis]).sort((first, second) => first - second)[
      centers.length >> 1
    ];
    return Math.max(
      content.min[axis] + shownSize[axis] / 2,
      Math.min(content.max[axis] - shownSize[axis] / 2, median),
    );
  });
  return createFittedProjection(index, size, createBounds(center, shownSize));
}
