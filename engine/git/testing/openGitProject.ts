import http from 'isomorphic-git/http/node';

import { MemoryFileSystem } from '../../files/testing/MemoryFileSystem';
import { addElement, updateElement } from '../../project/edits/elementEdits';
import { createScriptRecord } from '../../project/records/textFiles';
import { ProjectLibrary } from '../../project/storage/ProjectLibrary';
import { addSoundAsset, openTestSession } from '../../project/testing/openTestSession';
import { GitSession } from '../GitSession';
import { IsomorphicGitClient } from '../IsomorphicGitClient';
import { localGitWorker } from './localGitWorker';
import { GIT_TOKEN } from './startGitServer';

export const AUTHOR = { name: 'Zoë', email: 'zoe@example.com' };
export const SCRIPT_PATH = 'scripts/Hero.cs';
export const SCRIPT_SOURCE = 'line 1\nline 2\nline 3\nline 4\nline 5\n';

export function createTransport(tokensByOrigin) {
  return {
    createHttpClient: () => http,
    findCredentials: async (origin) =>
      tokensByOrigin[origin] ? { username: '', token: tokensByOrigin[origin] } : null,
  };
}

/** One person's phone with a project open. Its functions save and reload as the app does. */
function createCreator(fileSystem, session, transport) {
  const client = new IsomorphicGitClient(fileSystem, transport, session, localGitWorker);
  const applyEdit = (edit) => session.history.applyEdit(edit);
  const findElement = (name) =>
    session.store.listRecords('element').find((element) => element.name === name);
  const git = new GitSession(session, client);
  const commit = (message = 'Change') => git.run(() => client.commit(message, AUTHOR));
  const runAndReload = (operation) => git.runAndReload(operation);
  return {
    fileSystem,
    session,
    client,
    applyEdit,
    findElement,
    commit,
    runAndReload,
    addSprite: (name) =>
      applyEdit((transaction) =>
        addElement(transaction, {
          kind: 'sprite',
          name,
          containerId: transaction.getProject().mainSceneId,
        }),
      ),
    updateElement: (name, overrides) =>
      applyEdit((transaction) => updateElement(transaction, findElement(name).id, overrides)),
    writeScript: (source) =>
      applyEdit((transaction) => transaction.putRecord(createScriptRecord(SCRIPT_PATH, source))),
    readText: (path) => fileSystem.readText(`${session.filesDirectory}/${path}`),
    pull: () => git.pull(AUTHOR),
    async commitAndPush(message) {
      await commit(message);
      await client.push();
    },
    async resolveConflicts(resolution) {
      for (const { path } of (await client.getStatus()).conflicts)
        await client.resolveConflict(path, resolution);
      await runAndReload(() => client.finishMerge(AUTHOR));
    },
  };
}

export async function cloneProject(server, url, branch = '') {
  const fileSystem = new MemoryFileSystem();
  const library = new ProjectLibrary(fileSystem, '/documents');
  const pendingProject = await library.beginProject();
  const transport = createTransport({ [server.origin]: GIT_TOKEN });
  await new IsomorphicGitClient(fileSystem, transport, pendingProject, localGitWorker).clone({
    url,
    branch,
  });
  return createCreator(
    fileSystem,
    await library.openProject(await pendingProject.finish()),
    transport,
  );
}

/** Starts a repository in a project with two sprites, a script and a sound. Nothing is committed. */
export async function startProject(server, repository) {
  const { fileSystem, session } = await openTestSession();
  const creator = createCreator(
    fileSystem,
    session,
    createTransport({ [server.origin]: GIT_TOKEN }),
  );
  creator.addSprite('Hero');
  creator.addSprite('Coin');
  creator.writeScript(SCRIPT_SOURCE);
  await addSoundAsset(session, 'assets/jump.wav', Uint8Array.of(0, 255, 1));
  await creator.client.initialize({ url: repository.url, branch: 'main' });
  return creator;
}

/** Returns two people who have the same pushed project. */
export async function shareProject(server) {
  const repository = server.createRepository();
  const teammate = await startProject(server, repository);
  await teammate.commitAndPush('Start');
  return { repository, teammate, creator: await cloneProject(server, repository.url) };
}
