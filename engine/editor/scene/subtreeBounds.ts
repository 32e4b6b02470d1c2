import type { Bounds } from '../../math/elementBounds';
import { transformBounds } from '../../math/elementBounds';
import type { Matrix4 } from '../../math/matrix4';
import { multiplyMatrices } from '../../math/matrix4';
import { listSubtree } from '../../project/elementTree';
import { mergeBounds } from '../geometry/boxes';
import type { SceneEntry, SceneIndex } from './SceneIndex';

export function listSubtreeEntries(index: SceneIndex, roots: readonly SceneEntry[]): SceneEntry[] {
  return index.listEntries(
    roots.flatMap((root) => listSubtree(index.reader, root.id).map(({ id }) => id)),
  );
}

/**
 * Returns the box around what `roots` and their descendants draw or, if they draw nothing, around
 * their positions. It is in world space, or in the space that `worldToSpace` maps to. `roots` must not be empty.
 */
export function getSubtreeBounds(
  index: SceneIndex,
  roots: readonly SceneEntry[],
  worldToSpace?: Matrix4,
): Bounds {
  const surfaces = listSubtreeEntries(index, roots).filter(
    ({ hasSurface, isVisible }) => hasSurface && isVisible,
  );
  return (surfaces.length > 0 ? surfaces : roots)
    .map(({ worldBounds, worldMatrix, localBounds }) =>
      worldToSpace
        ? transformBounds(multiplyMatrices(worldToSpace, worldMatrix), localBounds)
        : worldBounds,
    )
    .reduce(mergeBounds);
}
