import fc from 'fast-check';

import { createTestProject } from '../../project/testing/createTestProject';
import { runAllSteps } from '../../tasks/steps';
import { treeEditListArbitrary } from '../testing/randomTreeEdits';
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

test('an index that follows edits between its steps has the entries of a new one', () => {
  fc.assert(
    fc.property(treeEditListArbitrary, (edits) => {
      const { store, history, sceneId, add } = createTestProject();
      for (let count = 0; count < 10; count += 1) add({ parentId: add().id });
      const index = SceneIndex.createEmpty(store, sceneId);
      store.subscribe((changes) => index.applyChanges(changes));
      const steps = index.addAllEntries();
      for (const edit of edits) {
        steps.next();
        history.applyEdit(edit);
      }
      runAllSteps(steps);
      const expectedIndex = new SceneIndex(store, sceneId);
      expect(index.listEntries(index.listAllIds().sort())).toEqual(
        expectedIndex.listEntries(expectedIndex.listAllIds().sort()),
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});
