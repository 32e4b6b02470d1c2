import { jest } from '@jest/globals';
import isDeepEqual from 'fast-deep-equal';
import fc from 'fast-check';

import { createSceneRecord } from '../createProject';
import { addElement } from '../edits/elementEdits';
import { addSoundAsset, openTestSession } from '../testing/openTestSession';
import { editArbitrary, getRecordsById } from '../testing/randomEdits';

const SOUND_BYTES = new Uint8Array([1, 2, 3, 4]);

function addSprite(session) {
  session.history.applyEdit((transaction) =>
    addElement(transaction, {
      kind: 'sprite',
      name: 'Hero',
      containerId: transaction.getProject().mainSceneId,
    }),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('an edit is saved without being asked', async () => {
  const { session, library, localId } = await openTestSession();
  addSprite(session);
  await jest.runAllTimersAsync();
  expect((await library.openProject(localId)).store.listRecords('element')).toHaveLength(1);
});

test('autosave writes every element of a large scene', async () => {
  const { session, library, localId } = await openTestSession();
  for (let index = 0; index < 250; index += 1) addSprite(session);
  await jest.runAllTimersAsync();
  expect((await library.openProject(localId)).store.listRecords('element')).toHaveLength(250);
});

test('autosave waits for a gesture to end', async () => {
  const { session } = await openTestSession();
  addSprite(session);
  session.history.beginGesture();
  addSprite(session);
  await jest.runAllTimersAsync();
  const stateDuringGesture = session.saveState;
  session.history.commitGesture();
  await jest.runAllTimersAsync();
  expect([stateDuringGesture, session.saveState]).toEqual(['saving', 'saved']);
});

test('closing clears the history', async () => {
  const { session } = await openTestSession();
  addSprite(session);
  await session.close();
  expect(session.history.canUndo).toBe(false);
});

test('a write failing at any step of a save leaves the whole old or new version, with a notice', async () => {
  const outcomes = new Set();
  for (let writeCount = 1, isSaved = false; !isSaved; writeCount += 1) {
    const { session, fileSystem, library, localId } = await openTestSession();
    const oldRecords = getRecordsById(session.store);
    addSprite(session);
    session.history.applyEdit((transaction) => transaction.putRecord(createSceneRecord('Level 2')));
    await addSoundAsset(session, 'assets/jump.wav', SOUND_BYTES);

    fileSystem.remainingWriteCount = writeCount;
    isSaved = await session.save().then(
      () => true,
      () => false,
    );
    fileSystem.remainingWriteCount = Infinity;

    const reopened = await library.openProject(localId);
    const isNew = reopened.store.listRecords('element').length > 0;
    expect(getRecordsById(reopened.store)).toEqual(
      isNew ? getRecordsById(session.store) : oldRecords,
    );
    expect(reopened.notices.map(({ code }) => code)).toEqual(
      isSaved ? [] : ['project.saveInterrupted'],
    );
    outcomes.add(isNew);
  }
  expect(outcomes).toEqual(new Set([false, true]));
});

test('a failed save is reported, and a retry writes its changes', async () => {
  const { session, fileSystem, library, localId } = await openTestSession();
  addSprite(session);
  fileSystem.remainingWriteCount = 2;
  await expect(session.save()).rejects.toThrow('project.saveFailed');
  fileSystem.remainingWriteCount = Infinity;
  await session.save();
  expect((await library.openProject(localId)).store.listRecords('element')).toHaveLength(1);
});

test('a truncated scene file opens as its last good version, with a notice', async () => {
  const { session, fileSystem, library, localId, sceneId } = await openTestSession();
  addSprite(session);
  await session.close();
  const scenePath = `${session.filesDirectory}/scenes/${sceneId}.json`;
  await fileSystem.writeText(scenePath, (await fileSystem.readText(scenePath)).slice(0, 90));
  const reopened = await library.openProject(localId);
  expect(getRecordsById(reopened.store)).toEqual(getRecordsById(session.store));
  expect(reopened.notices.map(({ code }) => code)).toEqual(['project.fileRestored']);
});

test('undoing the saved deletion of an asset brings its file back', async () => {
  const { session: firstSession, fileSystem, library, localId } = await openTestSession();
  const asset = await addSoundAsset(firstSession, 'assets/jump.wav', SOUND_BYTES);
  await firstSession.close();
  const session = await library.openProject(localId);
  session.history.applyEdit((transaction) => transaction.removeRecord(asset.id));
  await session.save();
  session.history.undo();
  await session.close();
  expect(await fileSystem.readBytes(`${session.filesDirectory}/assets/jump.wav`)).toEqual(
    SOUND_BYTES,
  );
});

test('10,000 random edits, undos, imports and failing saves always reopen with every completed save', async () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom(
      'edit',
      'edit',
      'edit',
      'edit',
      'undo',
      'redo',
      'import',
      'moveAsset',
      'save',
      'failSave',
      'restart',
    ),
    edit: editArbitrary,
    writeCount: fc.nat(25),
  });
  const runSteps = async (steps) => {
    const { fileSystem, library, localId, session: firstSession } = await openTestSession();
    let session = firstSession;
    // The last completed save, and each failed save since, which may have reached its commit.
    let acceptableStates = [getRecordsById(session.store)];
    for (const [index, { action, edit, writeCount }] of [
      ...steps,
      { action: 'restart' },
    ].entries()) {
      const [firstAsset] = session.store.listRecords('asset');
      if (action === 'edit') session.history.applyEdit(edit);
      if (action === 'undo' || action === 'redo') session.history[action]();
      if (action === 'import')
        await addSoundAsset(session, `assets/${index}.wav`, new Uint8Array(index + 1));
      if (action === 'moveAsset' && firstAsset) {
        session.history.applyEdit((transaction) =>
          transaction.putRecord({ ...firstAsset, path: `assets/moved/${index}.wav` }),
        );
      }
      if (action === 'save' || action === 'failSave') {
        fileSystem.remainingWriteCount = action === 'save' ? Infinity : writeCount;
        const isSaved = await session.save().then(
          () => true,
          () => false,
        );
        fileSystem.remainingWriteCount = Infinity;
        acceptableStates = [...(isSaved ? [] : acceptableStates), getRecordsById(session.store)];
      }
      if (action === 'restart') {
        session = await library.openProject(localId);
        const state = getRecordsById(session.store);
        expect(acceptableStates.some((acceptable) => isDeepEqual(acceptable, state))).toBe(true);
        for (const { path, sizeBytes } of session.store.listRecords('asset')) {
          expect(await fileSystem.readBytes(`${session.filesDirectory}/${path}`)).toHaveLength(
            sizeBytes,
          );
        }
        acceptableStates = [state];
      }
    }
  };
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 100, maxLength: 100 }), runSteps),
    { seed: 4, numRuns: 100, endOnFailure: true },
  );
});
