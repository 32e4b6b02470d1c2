import { runGit } from '@glowsmith/engine/git/testing/startGitServer';
import { serializeProject } from '@glowsmith/engine/project/format/serializeProject';
import { writeFiles } from '@glowsmith/engine/project/storage/projectDirectory';

import { nodeFileSystem } from '../../cli/nodeFileSystem';
import { PREFERENCE_PREFIX } from '../../dev/browser/storageLayout';

/** For `openApp`, so that the first commit does not ask for an author. */
export const AUTHOR_STORAGE = {
  [`${PREFERENCE_PREFIX}gitAuthor`]: JSON.stringify({ name: 'Zoë', email: 'zoe@example.com' }),
};

/** Commits and pushes the project with the real `git`, as a teammate would. */
export async function pushProject(server, repository, store, message) {
  const directory = server.createCheckout(repository);
  await writeFiles(nodeFileSystem, directory, serializeProject(store));
  runGit(directory, 'add', '--all');
  runGit(directory, 'commit', '--message', message);
  runGit(directory, 'push', 'origin', 'HEAD:main');
}
