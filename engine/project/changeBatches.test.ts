import { jest } from '@jest/globals';

import { MAX_BATCH_STEP_COUNT } from './changeBatches';
import { addElement } from './edits/elementEdits';
import { addScene, duplicateScene, removeScene } from './edits/sceneEdits';
import { readProjectDirectory } from './storage/projectDirectory';
import { openTestSession } from './testing/openTestSession';
import { createTestProject } from './testing/createTestProject';
import { getRecordsById } from './testing/randomEdits';

const ELEMENT_COUNT = 3 * MAX_BATCH_STEP_COUNT;

function addParentChildPairs(transaction, containerId) {
  for (let count = 0; count < ELEMENT_COUNT; count += 2) {
    const { id } = addElement(transaction, { kind: 'empty', name: 'Parent', containerId });
    addElement(transaction, { kind: 'sprite', name: 'Child', containerId, parentId: id });
  }
}

function createLargeScene() {
  const project = createTestProject();
  project.history.applyEdit((transaction) => {
    addParentChildPairs(transaction, project.sceneId);
    addScene(transaction, 'Other');
  });
  project.history.clear();
  return {
    ...project,
    originalRecords: getRecordsById(project.store),
    applyToScene: (edit) =>
      project.history.applyEditInSlices((transaction) => edit(transaction, project.sceneId)),
  };
}

// Each reading of the clock takes a millisecond, so that these edits span several slices.
beforeEach(() => {
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 1));
});
afterEach(() => jest.restoreAllMocks());

test('a large edit is pending when its call returns', async () => {
  const { history, applyToScene } = createLargeScene();
  const completion = applyToScene(removeScene);
  expect(history.hasPendingEdit).toBe(true);
  await completion;
});

describe.each([
  ['duplicating', duplicateScene],
  ['deleting', removeScene],
])('%s a large scene', (_, edit) => {
  test('is reverted by one undo', async () => {
    const { store, history, originalRecords, applyToScene } = createLargeScene();
    await applyToScene(edit);
    history.undo();
    await history.waitForPendingEdit();
    expect(getRecordsById(store)).toEqual(originalRecords);
  });

  test('is repeated by a redo that interrupts its undo', async () => {
    const { store, history, applyToScene } = createLargeScene();
    await applyToScene(edit);
    const editedRecords = getRecordsById(store);
    history.undo();
    history.redo();
    await history.waitForPendingEdit();
    expect(getRecordsById(store)).toEqual(editedRecords);
  });

  test('never shows subscribers an element without its parent or scene', async () => {
    const { store, history, applyToScene } = createLargeScene();
    const orphans = [];
    store.subscribe(() =>
      orphans.push(
        ...store
          .listRecords('element')
          .filter(({ parentId, containerId }) => !store.findAnyRecord(parentId ?? containerId)),
      ),
    );
    await applyToScene(edit);
    history.undo();
    await history.waitForPendingEdit();
    expect(orphans).toEqual([]);
  });
});

test('an edit that is made meanwhile follows the pending one in the history', async () => {
  const { store, history, applyToScene } = createLargeScene();
  const completion = applyToScene(duplicateScene);
  history.applyEdit((transaction) => addScene(transaction, 'Later'));
  history.undo();
  expect(store.listInContainer('element', (await completion).id)).toHaveLength(ELEMENT_COUNT);
});

test('an edit that throws after several batches changes nothing', async () => {
  const { store, originalRecords, applyToScene } = createLargeScene();
  const completion = applyToScene(function* (transaction, sceneId) {
    yield* removeScene(transaction, sceneId);
    throw new Error('Refused');
  });
  await expect(completion).rejects.toThrow('Refused');
  expect(getRecordsById(store)).toEqual(originalRecords);
});

test('a subscriber that throws during a deletion loses no element', async () => {
  const { store, originalRecords, applyToScene } = createLargeScene();
  const unsubscribe = store.subscribe(() => {
    unsubscribe();
    throw new Error('Broken');
  });
  await expect(applyToScene(removeScene)).rejects.toThrow('Broken');
  expect(getRecordsById(store)).toEqual(originalRecords);
});

test('a save during a pending edit writes the whole edit', async () => {
  const { session, sceneId, fileSystem } = await openTestSession();
  session.history.applyEdit((transaction) => addParentChildPairs(transaction, sceneId));
  void session.history.applyEditInSlices((transaction) => duplicateScene(transaction, sceneId));
  await session.saveImmediately();
  const savedProject = await readProjectDirectory(fileSystem, session.filesDirectory);
  await session.close();
  expect(savedProject.listRecords('element')).toHaveLength(2 * ELEMENT_COUNT);
});
