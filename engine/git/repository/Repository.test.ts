import { jest } from '@jest/globals';

import { MemoryFileSystem } from '../../files/testing/MemoryFileSystem';
import { localGitWorker } from '../testing/localGitWorker';
import { AUTHOR } from '../testing/openGitProject';
import { Repository } from './Repository';

async function commitAndRead(fileCount) {
  const worker = {
    ...localGitWorker,
    decodeTree: jest.fn(localGitWorker.decodeTree),
    encodeTree: jest.fn(localGitWorker.encodeTree),
  };
  const repository = new Repository(new MemoryFileSystem(), '/project', worker);
  await repository.initialize({ url: '', branch: 'main' });
  const files = new Map();
  for (let index = 0; index < fileCount; index += 1)
    files.set(`assets/é${index}.txt`, await repository.writeFile(String(index)));
  const commitOid = await repository.writeCommit(files, [], 'Start', AUTHOR);
  return { worker, files, readFiles: await repository.readFileTree(commitOid) };
}

test.each([3, 200])('a commit of %i files is read as it was written', async (fileCount) => {
  const { files, readFiles } = await commitAndRead(fileCount);
  expect(readFiles).toEqual(files);
});

test.each([
  [3, 0],
  [200, 1],
])('with %i files, the worker encodes and decodes %i trees', async (fileCount, treeCount) => {
  const { worker } = await commitAndRead(fileCount);
  expect(worker.encodeTree).toHaveBeenCalledTimes(treeCount);
  expect(worker.decodeTree).toHaveBeenCalledTimes(treeCount);
});
