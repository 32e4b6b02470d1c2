import { jest } from '@jest/globals';

import { SLICE_MILLISECONDS } from '../../tasks/steps';
import { addElement } from '../edits/elementEdits';
import { serializeProject } from '../format/serializeProject';
import { addSoundAsset, openTestSession } from '../testing/openTestSession';

function addSprite({ history }) {
  history.applyEdit((transaction) =>
    addElement(transaction, {
      kind: 'sprite',
      name: 'Héros',
      containerId: transaction.getProject().mainSceneId,
    }),
  );
}

/** From here on, sliced work waits for a timer after every step. */
function exhaustEverySlice() {
  let time = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (time += SLICE_MILLISECONDS));
}

/** Returns a session whose files a second session has changed through `editProject`, as Git would. */
async function openOutdatedSession(editProject) {
  const project = await openTestSession();
  const otherSession = await project.library.openProject(project.localId);
  await editProject(otherSession);
  await otherSession.close();
  return project;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllTimers();
});

describe('saving', () => {
  test('lets the event loop run while it formats', async () => {
    const { session } = await openTestSession();
    addSprite(session);
    exhaustEverySlice();
    const stateAtTimer = new Promise((resolve) => setTimeout(() => resolve(session.saveState), 0));
    await Promise.all([session.save(), jest.runAllTimersAsync()]);
    expect([await stateAtTimer, session.saveState]).toEqual(['saving', 'saved']);
  });

  test('immediately needs no timer, even while a sliced save waits for one', async () => {
    const { session, fileSystem, sceneId } = await openTestSession();
    addSprite(session);
    exhaustEverySlice();
    void session.save();
    await session.saveImmediately();
    const path = `scenes/${sceneId}.json`;
    expect(await fileSystem.readText(`${session.filesDirectory}/${path}`)).toBe(
      serializeProject(session.store).get(path),
    );
  });

  test('writes a file’s bytes once, and copies them for the last good copy', async () => {
    const { session, fileSystem } = await openTestSession();
    addSprite(session);
    const copyFile = jest.spyOn(fileSystem, 'copyFile');
    await session.save();
    expect(copyFile).toHaveBeenCalledTimes(1);
  });

  test('an element reads no asset record', async () => {
    const { session } = await openTestSession();
    addSprite(session);
    const listRecords = jest.spyOn(session.store, 'listRecords');
    await session.save();
    expect(listRecords).not.toHaveBeenCalledWith('asset');
  });
});

describe('reloading', () => {
  test('refuses an edit until it ends', async () => {
    const { session } = await openOutdatedSession(addSprite);
    exhaustEverySlice();
    const reload = session.reload();
    await jest.advanceTimersToNextTimerAsync();
    expect(() => addSprite(session)).toThrow('project.updating');
    await Promise.all([reload, jest.runAllTimersAsync()]);
    addSprite(session);
    expect(session.store.listRecords('element')).toHaveLength(2);
  });

  test('a damaged project leaves the open one editable, with its history', async () => {
    const { session, fileSystem, sceneId } = await openTestSession();
    addSprite(session);
    await session.save();
    await fileSystem.writeText(`${session.filesDirectory}/scenes/${sceneId}.json`, '{');
    await expect(session.reload()).rejects.toThrow('project.fileDamaged');
    session.history.undo();
    expect(session.store.listRecords('element')).toEqual([]);
  });

  test('lets a subscriber read the content of a new asset', async () => {
    const bytes = Uint8Array.of(1, 2);
    const { session } = await openOutdatedSession((otherSession) =>
      addSoundAsset(otherSession, 'assets/jump.wav', bytes),
    );
    const content = new Promise((resolve) =>
      session.store.subscribe(([{ after }]) => resolve(session.readAssetContent(after))),
    );
    await session.reload();
    expect(await content).toEqual(bytes);
  });

  test('leaves nothing to save', async () => {
    const { session, fileSystem } = await openOutdatedSession(addSprite);
    await session.reload();
    fileSystem.remainingWriteCount = 0;
    await session.save();
    expect(session.saveState).toBe('saved');
  });
});
