import type { LineMeasurer } from '../../math/textMetrics';
import type { ProjectStore } from '../../project/ProjectStore';
import { runInSlices } from '../../tasks/steps';
import { SceneIndex } from './SceneIndex';

/** Builds an index in slices. It follows the edits that are made meanwhile. */
export async function loadSceneIndex(
  store: ProjectStore,
  containerId: string,
  measureLine?: LineMeasurer,
): Promise<SceneIndex> {
  const index = SceneIndex.createEmpty(store, containerId, measureLine);
  const unsubscribe = store.subscribe((changes) => index.applyChanges(changes));
  try {
    await runInSlices(index.addAllEntries());
  } finally {
    unsubscribe();
  }
  return index;
}
