import { MemoryFileSystem } from '@glowsmith/engine/files/testing/MemoryFileSystem';
import { localGitWorker } from '@glowsmith/engine/git/testing/localGitWorker';
import { Buffer } from 'buffer';
import { strFromU8 } from 'fflate';

const AUTHOR = { name: 'Zoë', email: 'zoe@example.com' };

/** Commits three versions of a script, merges them, and returns the merged file. */
export async function run() {
  // As in the app, isomorphic-git finds Buffer in the global scope.
  globalThis.Buffer ??= Buffer;
  const { Repository } = await import('@glowsmith/engine/git/repository/Repository');
  const { mergeTrees } = await import('@glowsmith/engine/git/merge/mergeTrees');
  const repository = new Repository(new MemoryFileSystem(), '/project', localGitWorker);
  await repository.initialize({ url: 'https://example.com/game.git', branch: 'main' });
  async function commitScript(source) {
    const files = new Map([['scripts/Héros.cs', await repository.writeFile(source)]]);
    return repository.readFileTree(await repository.writeCommit(files, [], 'Edit', AUTHOR));
  }
  const trees = {
    base: await commitScript('a\nb\nc\n'),
    mine: await commitScript('é\nb\nc\n'),
    theirs: await commitScript('a\nb\nя\n'),
  };
  const [[path, file]] = (await mergeTrees(repository, localGitWorker, trees, new Map())).files;
  return { path, oid: file.oid, text: strFromU8(await repository.readBytes(file)) };
}
