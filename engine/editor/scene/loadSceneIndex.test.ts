import { createTestProject } from '../../project/testing/createTestProject';
import { loadSceneIndex } from './loadSceneIndex';
import { SceneIndex } from './SceneIndex';

test('an index that is built in slices has the entries of one that is built at once', async () => {
  const { store, sceneId, add } = createTestProject();
  const parent = add({ transform: { pos: { x: 1, y: 2, z: 0 } } });
  const ids = [parent, add({ parentId: parent.id }), add()].map(({ id }) => id);
  expect((await loadSceneIndex(store, sceneId)).listEntries(ids)).toEqual(
    new SceneIndex(store, sceneId).listEntries(ids),
  );
});

test('an element that is added while the index loads has an entry', async () => {
  const { store, sceneId, add } = createTestProject();
  const index = loadSceneIndex(store, sceneId);
  const { id } = add();
  expect((await index).listAllIds()).toEqual([id]);
});
