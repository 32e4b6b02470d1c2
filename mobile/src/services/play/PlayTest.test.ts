import { Channel } from '@glowsmith/engine/channel/Channel';
import { READY_MESSAGE } from '@glowsmith/engine/channel/messages';
import { playerProtocol } from '@glowsmith/engine/player/playerProtocol';
import {
  addElement,
  removeElement,
  updateElement,
} from '@glowsmith/engine/project/edits/elementEdits';
import { addSoundAsset, openTestSession } from '@glowsmith/engine/project/testing/openTestSession';
import { startPendingEdit } from '@glowsmith/engine/project/testing/startPendingEdit';

import {
  LOAD_TIMEOUT_MILLISECONDS,
  MAX_RELOAD_COUNT,
  PageConnection,
} from '~/services/pages/PageConnection';

import { IDLE_DELAY_MILLISECONDS } from './PlayerSynchronizer';
import { appendLogEntries, MAX_LOG_ROW_COUNT } from './playLog';
import { PlayTest, RESPONSE_TIMEOUT_SECONDS } from './PlayTest';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Connects a play test to a page that records what it receives. */
async function openPlayTest({ code = '' } = {}) {
  const { session, fileSystem, sceneId } = await openTestSession();
  const compiler = { compileProject: async () => ({ code, problems: [] }) };
  const lifecycle = { subscribe: jest.fn(() => () => undefined) };
  const playTest = new PlayTest(session, { fileSystem, lifecycle }, compiler);
  const connection = new PageConnection(playerProtocol);
  connection.setHandlers(playTest.handlers);
  connection.subscribe(() =>
    playTest.setPage({ ...connection.getState(), reloadPage: connection.reloadPage }),
  );

  function loadPage() {
    const names = [
      ...Object.keys(playerProtocol.page.requests),
      ...Object.keys(playerProtocol.page.events),
    ];
    const handlers = Object.fromEntries(names.map((name) => [name, jest.fn()]));
    handlers.updateRecords.mockImplementation(({ records }) =>
      records.flatMap(({ contentHash }) => contentHash ?? []),
    );
    const channel = new Channel({
      local: playerProtocol.page,
      remote: playerProtocol.app,
      handlers,
      postText: connection.receiveText,
    });
    connection.attachView({ postMessage: (text) => channel.receiveText(text) });
    connection.receiveText(READY_MESSAGE);
    return { ...handlers, channel };
  }
  const addSprite = () =>
    session.history.applyEdit((transaction) =>
      addElement(transaction, { kind: 'sprite', name: 'Box', containerId: sceneId }),
    );
  return {
    session,
    sceneId,
    playTest,
    connection,
    lifecycle,
    loadPage,
    addSprite,
    getState: playTest.store.getState,
  };
}

describe('starting', () => {
  test('a project with a compile error does not play', async () => {
    const { playTest, sceneId, getState } = await openPlayTest({ code: null });
    expect(await playTest.startGame(sceneId)).toBe(false);
    expect(getState().phase).toBe('stopped');
  });

  test('a game that is started before the page has loaded runs once it has', async () => {
    const { playTest, sceneId, loadPage, getState } = await openPlayTest();
    await playTest.startGame(sceneId);
    loadPage();
    await jest.advanceTimersByTimeAsync(0);
    expect(getState().phase).toBe('running');
  });

  test('a game that is stopped while it starts never runs', async () => {
    const { playTest, sceneId, loadPage } = await openPlayTest();
    await playTest.startGame(sceneId);
    const page = loadPage();
    playTest.stopGame();
    await jest.advanceTimersByTimeAsync(0);
    expect(page.startGame).not.toHaveBeenCalled();
  });

  test('Play sends only the record that changed since the page was last updated', async () => {
    const { session, playTest, sceneId, loadPage, addSprite } = await openPlayTest();
    const [sprite] = [addSprite(), addSprite()];
    const page = loadPage();
    await jest.advanceTimersByTimeAsync(IDLE_DELAY_MILLISECONDS);
    session.history.applyEdit((transaction) => updateElement(transaction, sprite.id, { layer: 2 }));
    await playTest.startGame(sceneId);
    expect(page.updateRecords).toHaveBeenLastCalledWith({
      records: [{ ...sprite, layer: 2 }],
      removedIds: [],
    });
  });

  test('Play during a pending edit sends the project as that edit leaves it', async () => {
    const { session, playTest, sceneId, loadPage, addSprite } = await openPlayTest();
    const { id } = addSprite();
    const page = loadPage();
    void startPendingEdit(session.history, (transaction) => removeElement(transaction, id));
    void playTest.startGame(sceneId);
    await jest.advanceTimersByTimeAsync(IDLE_DELAY_MILLISECONDS / 2);
    expect(page.updateRecords.mock.calls.flatMap(([{ removedIds }]) => removedIds)).toEqual([id]);
  });

  test('a file crosses to the page once', async () => {
    const { session, playTest, sceneId, loadPage } = await openPlayTest();
    await addSoundAsset(session, 'assets/jump.wav', Uint8Array.of(1, 2, 3));
    const page = loadPage();
    await playTest.startGame(sceneId);
    await playTest.restartGame();
    expect(page.storeAsset.mock.calls.map(([{ bytes }]) => [...bytes])).toEqual([[1, 2, 3]]);
  });

  test('a file that cannot be read does not stop the game', async () => {
    const { session, playTest, sceneId, loadPage, getState } = await openPlayTest();
    await addSoundAsset(session, 'assets/jump.wav', Uint8Array.of(1));
    jest.spyOn(session, 'readAssetContent').mockRejectedValue(new Error('ENOENT'));
    loadPage();
    await playTest.startGame(sceneId);
    expect(getState().phase).toBe('running');
  });

  test('the next game gets what the previous one saved', async () => {
    const { playTest, sceneId, loadPage } = await openPlayTest();
    const page = loadPage();
    await playTest.startGame(sceneId);
    page.channel.sendEvent('storeSavedData', { best: 7 });
    await playTest.restartGame();
    expect(page.startGame.mock.lastCall[0].savedData).toEqual({ best: 7 });
  });
});

describe('failures', () => {
  async function startPlaying() {
    const context = await openPlayTest();
    context.loadPage();
    await context.playTest.startGame(context.sceneId);
    return context;
  }

  test('a silent page is reported as unresponsive and replaced', async () => {
    const { connection, getState } = await startPlaying();
    await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_SECONDS * 1000);
    expect(getState().error.code).toBe('player.unresponsive');
    expect(connection.getState().loadCount).toBe(1);
  });

  test('silence in the background is not a failure', async () => {
    const { lifecycle, getState } = await startPlaying();
    lifecycle.subscribe.mock.lastCall[0](false);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(getState().phase).toBe('running');
  });

  test('the page that replaces a crashed one gets the whole project', async () => {
    const { session, playTest, connection, loadPage } = await startPlaying();
    connection.handleCrash();
    const page = loadPage();
    await playTest.restartGame();
    expect(page.updateRecords.mock.lastCall[0].records).toEqual(session.store.listAllRecords());
  });

  test('a page that keeps crashing is not loaded again', async () => {
    const { connection } = await openPlayTest();
    for (let count = 0; count <= MAX_RELOAD_COUNT; count += 1) connection.handleCrash();
    expect(connection.getState()).toMatchObject({
      loadCount: MAX_RELOAD_COUNT,
      error: { code: 'page.crashed' },
    });
  });

  test('a page that never becomes ready fails the start', async () => {
    const { playTest, sceneId, connection, getState } = await openPlayTest();
    connection.beginLoading();
    await playTest.startGame(sceneId);
    await jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MILLISECONDS);
    expect(getState().error.code).toBe('page.loadFailed');
  });
});

describe('the log', () => {
  const createEntry = (message) => ({ level: 'info', message: String(message) });

  test('consecutive repeats share a row', () => {
    expect(
      appendLogEntries([], ['a', 'a', 'b', 'a'].map(createEntry)).map(
        ({ repeatCount }) => repeatCount,
      ),
    ).toEqual([2, 1, 1]);
  });

  test('the oldest rows are dropped at the limit', () => {
    const rows = appendLogEntries(
      [],
      Array.from({ length: MAX_LOG_ROW_COUNT + 5 }, (_, index) => createEntry(index)),
    );
    expect(rows[0].entry.message).toBe('5');
  });
});
