import { createStore } from 'zustand/vanilla';

import { createTestProject } from '../../project/testing/createTestProject';
import { SceneEditor } from '../SceneEditor';

/** Returns an editor of an empty scene, in a viewport of 400 by 600 dp that shows 50 dp a metre. */
export function createTestEditor(projectOptions = {}) {
  const project = createTestProject(projectOptions);
  const selectedIds = createStore(() => ({ ids: [] }));
  const editor = new SceneEditor({
    store: project.store,
    history: project.history,
    containerId: project.sceneId,
    selection: {
      getIds: () => selectedIds.getState().ids,
      setIds: (ids) => selectedIds.setState({ ids }),
      subscribe: selectedIds.subscribe,
    },
  });
  editor.state.setState({ viewportSize: { width: 400, height: 600 } });
  const { pointers } = editor;
  return {
    ...project,
    editor,
    toScreen: (x, y, z = 0) => editor.projection.projectPoint({ x, y, z }),
    getElement: ({ id }) => project.store.getRecord('element', id),
    tap(point) {
      pointers.handlePointerDown({ id: 0, ...point });
      pointers.handlePointerUp(0);
    },
    drag(startPoint, ...points) {
      pointers.handlePointerDown({ id: 0, ...startPoint });
      for (const point of points) pointers.handlePointerMove([{ id: 0, ...point }]);
      pointers.handlePointerUp(0);
    },
  };
}
