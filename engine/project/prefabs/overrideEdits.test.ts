import { updateElement } from '../edits/elementEdits';
import { createTestProject } from '../testing/createTestProject';
import { applyOverridesToPrefab, revertOverrides } from './overrideEdits';
import { makePrefab, placePrefab } from './prefabEdits';

const POSITION = { x: 3, y: 1, z: 0 };

function createOverriddenInstance() {
  const { store, history, sceneId, add } = createTestProject();
  const first = add();
  const prefab = history.applyEdit((transaction) => makePrefab(transaction, first.id));
  const second = history.applyEdit((transaction) =>
    placePrefab(transaction, prefab.id, { containerId: sceneId, position: POSITION }),
  );
  history.applyEdit((transaction) =>
    updateElement(transaction, second.id, { props: { tint: '#FF0000' }, body: {} }),
  );
  return { store, history, firstId: first.id, secondId: second.id };
}

test('applying overrides changes the other instances but not their position', () => {
  const { store, history, firstId, secondId } = createOverriddenInstance();
  history.applyEdit((transaction) => applyOverridesToPrefab(transaction, secondId));
  expect(store.getRecord('element', firstId)).toMatchObject({
    props: { tint: '#FF0000' },
    body: { type: 'dynamic' },
    transform: { pos: { x: 0 } },
  });
});

test('reverting overrides restores the template values and keeps the position', () => {
  const { store, history, secondId } = createOverriddenInstance();
  history.applyEdit((transaction) => revertOverrides(transaction, secondId));
  expect(store.getRecord('element', secondId)).toMatchObject({
    props: { tint: '#FFFFFF' },
    body: null,
    transform: { pos: POSITION },
  });
});
