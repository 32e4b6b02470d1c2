import { createScriptRecord } from '../records/textFiles';
import { createTestProject } from '../testing/createTestProject';
import {
  removeCollisionGroup,
  setCollisionGroupName,
  setGroupsCollide,
} from './collisionGroupEdits';
import { renameInputAction, renameTag, setOrientation } from './settingsEdits';

test('turning a project to landscape turns its design resolution', () => {
  const { store, history } = createTestProject({ orientation: 'portrait' });
  history.applyEdit((transaction) => setOrientation(transaction, 'landscape'));
  expect(store.getProject().designResolution).toEqual({ width: 1600, height: 900 });
});

test('renaming a tag renames it on elements', () => {
  const { store, history, add } = createTestProject();
  const { id } = add({ tags: ['enemy', 'ground'] });
  history.applyEdit((transaction) => renameTag(transaction, 'enemy', 'monster'));
  expect(store.getRecord('element', id).tags).toEqual(['monster', 'ground']);
});

test('renaming an input action writes the new name into code as an escaped literal', () => {
  const { store, history } = createTestProject();
  const script = createScriptRecord(
    'scripts/Hero.cs',
    'Input.GetStick("move"); Debug.Log("move");',
  );
  history.applyEdit((transaction) => transaction.putRecord(script));
  history.applyEdit((transaction) =>
    renameInputAction(transaction, store.getProject().inputActions[0], 'go "fast"'),
  );
  expect(store.getRecord('script', script.id).source).toBe(
    'Input.GetStick("go \\"fast\\""); Debug.Log("move");',
  );
});

test('removing a collision group renumbers the later groups in bodies and in the matrix', () => {
  const { store, history, add } = createTestProject();
  history.applyEdit((transaction) => {
    ['ghosts', 'bullets'].forEach((name, index) =>
      setCollisionGroupName(transaction, index + 1, name),
    );
    setGroupsCollide(transaction, 2, 2, false);
  });
  const ids = [1, 2].map((collisionGroup) => add({ body: { collisionGroup } }).id);
  history.applyEdit((transaction) => removeCollisionGroup(transaction, 1));
  expect(ids.map((id) => store.getRecord('element', id).body.collisionGroup)).toEqual([0, 1]);
  expect(store.getProject().ignoredCollisionPairs).toEqual([[1, 1]]);
});
