import { runInNewContext } from 'node:vm';

import { strFromU8 } from 'fflate';

import { createTestProject } from '../project/testing/createTestProject';
import { addSoundAsset, openTestSession } from '../project/testing/openTestSession';
import { listStandaloneFiles } from './standaloneFiles';

/** Runs the scripts that hold the game's data, and returns what they define. */
async function loadGame(reader, readAssetContent?) {
  const globals = {};
  globals.window = globals;
  for (const { path, readContent } of listStandaloneFiles({ reader, code: '', readAssetContent }))
    if (/^(game\.js|files\/)/.test(path)) runInNewContext(strFromU8(await readContent()), globals);
  return globals.glowsmithGame;
}

test('a game with hundreds of records holds all of them in order', async () => {
  const { store, add } = createTestProject();
  for (let index = 0; index < 250; index += 1) add();
  expect(JSON.stringify((await loadGame(store)).records)).toBe(
    JSON.stringify(store.listAllRecords()),
  );
});

test('an asset that is encoded in several steps is one base64 text', async () => {
  const { session } = await openTestSession();
  const content = Uint8Array.from({ length: 100_001 }, (_, index) => index % 251);
  await addSoundAsset(session, 'assets/jump.wav', content);
  await session.save();
  const { files } = await loadGame(session.store, async () => content);
  expect(Object.values(files)).toEqual([Buffer.from(content).toString('base64')]);
});
