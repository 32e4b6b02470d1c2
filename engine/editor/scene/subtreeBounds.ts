import type { Bounds } from '../../math/elementBounds';
import { transformBounds } from '../../math/elementBounds';
import type { Matrix4 } from '../../math/matrix4';
import { multiplyMatrices } from '../../math/matrix4';
import { listSubtree } from '../../project/elementTree';
import type { Steps } from '../../tasks/steps';
import { runAllSteps } from '../../tasks/steps';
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
export function* getSubtreeBoundsInSteps(
  index: SceneIndex,
  roots: readonly SceneEntry[],
  worldToSpace?: Matrix4,
): Steps<Bounds> {
  const surfaces: SceneEntry[] = [];
  for (const root of roots) {
    for (const entry of listSubtreeEntries(index, [root]))
      if (entry.hasSurface && entry.isVisible) surfaces.push(entry);
    yield;
  }
  const getBounds = ({ worldBounds, worldMatrix, localBounds }: SceneEntry): Bounds =>
    worldToSpace
      ? transformBounds(multiplyMatrices(worldToSpace, worldMatrix), localBounds)
      : worldBounds;
  const entries = surfaces.length > 0 ? surfaces : roots;
  let bounds = getBounds(entries[0]);
  for (const entry of entries.slice(1)) {
    bounds = mergeBounds(bounds, getBounds(entry));
    yield;
  }
  return bounds;
}

export function getSubtreeBounds(
  index: SceneIndex,
  roots: readonly SceneEntry[],
  worldToSpace?: Matrix4,
): Bounds {
  return runAllSteps(getSubtreeBoundsInSteps(index, roots, worldToSpace));
}
