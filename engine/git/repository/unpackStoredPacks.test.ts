import { fetch } from 'isomorphic-git';
import http from 'isomorphic-git/http/node';

import { listFiles } from '../../files/listFiles';
import { IsomorphicGitClient } from '../IsomorphicGitClient';
import { localGitWorker } from '../testing/localGitWorker';
import { SCRIPT_PATH, SCRIPT_SOURCE, shareProject } from '../testing/openGitProject';
import { startGitServer } from '../testing/startGitServer';
import { createGitFileSystem } from './createGitFileSystem';

const server = await startGitServer();
afterAll(() => server.stop());

/** Returns a clone whose objects isomorphic-git's `fetch` has stored, as in version 0.1.0. Its script is edited. */
async function openPackedClone() {
  const { creator } = await shareProject(server);
  const { fileSystem, session } = creator;
  const objectDirectory = `${session.filesDirectory}/.git/objects`;
  await fileSystem.remove(objectDirectory);
  await fetch({
    fs: createGitFileSystem(fileSystem),
    dir: session.filesDirectory,
    http,
    singleBranch: true,
  });
  creator.writeScript('edited');
  await session.save();
  return {
    ...creator,
    listPackFiles: () => listFiles(fileSystem, `${objectDirectory}/pack`),
    async restoreScript() {
      await creator.client.discardChanges([SCRIPT_PATH]);
      return creator.readText(SCRIPT_PATH);
    },
  };
}

test('the first status replaces a packfile by its objects', async () => {
  const { client, listPackFiles, restoreScript } = await openPackedClone();
  expect(await listPackFiles()).toHaveLength(2);
  await client.getStatus();
  expect([await listPackFiles(), await restoreScript()]).toEqual([[], SCRIPT_SOURCE]);
});

test('a packfile stays if its objects would fill the disk', async () => {
  const { fileSystem, client, listPackFiles } = await openPackedClone();
  fileSystem.freeSpaceBytes = 1024 * 1024;
  await client.getStatus();
  expect(await listPackFiles()).toHaveLength(2);
});

test('the status is still listed if the worker fails to unpack', async () => {
  const { fileSystem, session } = await openPackedClone();
  const worker = { ...localGitWorker, unpackObjects: () => Promise.reject(new Error('Crashed')) };
  const { changes } = await new IsomorphicGitClient(fileSystem, null, session, worker).getStatus();
  expect(changes.map(({ path }) => path)).toEqual([SCRIPT_PATH]);
});

test.each([1, 2, 10])('no object is lost if write %i of the unpacking fails', async (index) => {
  const { fileSystem, client, restoreScript } = await openPackedClone();
  fileSystem.remainingWriteCount = index;
  await expect(client.getStatus()).rejects.toThrow('ENOSPC');
  fileSystem.remainingWriteCount = Infinity;
  expect(await restoreScript()).toBe(SCRIPT_SOURCE);
});
