import { createEmptyProject } from '../createProject';
import { addElement } from '../edits/elementEdits';
import { ProjectHistory } from '../ProjectHistory';

/** Returns an empty project, and `add`, which adds an element (a sprite by default) to its scene. */
export function createTestProject(options = {}) {
  const store = createEmptyProject({
    name: 'Test',
    dimension: '2d',
    scriptMode: 'blocks',
    orientation: 'portrait',
    mainSceneName: 'Main',
    ...options,
  });
  const history = new ProjectHistory(store);
  const sceneId = store.getProject().mainSceneId;
  const add = (element = {}) =>
    history.applyEdit((transaction) =>
      addElement(transaction, {
        kind: 'sprite',
        name: 'Element',
        containerId: sceneId,
        ...element,
      }),
    );
  return { store, history, sceneId, add };
}
