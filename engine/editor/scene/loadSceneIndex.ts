import type { LineMeasurer } from '../../math/textMetrics';
import type { ProjectStore } from '../../project/ProjectStore';
import { runInSlices } from '../../tasks/steps';
import { SceneIndex } from './SceneIndex';

/** Builds an index in slices. It starts again if the project changes meanwhile. */
export async function loadSceneIndex(
  store: ProjectStore,
  containerId: string,
  measureLine?: LineMeasurer,
): Promise<SceneIndex> {
  const { revision } = store;
  const index = await runInSlices(SceneIndex.createInSteps(store, containerId, measureLine));
  return store.revision === revision ? index : loadSceneIndex(store, containerId, measureLine);
}
