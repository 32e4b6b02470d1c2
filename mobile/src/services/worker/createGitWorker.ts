import type { GitWorker } from '@glowsmith/engine/git/GitWorker';

import type { Cryptography } from '~/services/Cryptography';

import type { RunWorkerTask } from './WorkerTaskQueue';

/** Hashes natively, and sends every other step to the worker page. */
export function createGitWorker(
  runTask: RunWorkerTask,
  { computeSha1 }: Pick<Cryptography, 'computeSha1'>,
): GitWorker {
  return {
    computeSha1,
    compress: (content) => runTask('compressGitObject', { content }),
    decompress: (content) => runTask('decompressGitObject', { content }),
    decodeTree: (tree) => runTask('decodeGitTree', tree),
    encodeTree: (entries) => runTask('encodeGitTree', entries),
    createPack: (objects) => runTask('createGitPack', { objects }),
    unpackObjects: (pack) => runTask('unpackGitObjects', { pack }),
    unpackResponse: (response) => runTask('unpackGitResponse', { response }),
    mergeContents: (request) => runTask('mergeFileContents', request),
    mergeAssets: (request) => runTask('mergeGitAssets', request),
    createFileDiff: (path, before, after) => runTask('createFileDiff', { path, before, after }),
  };
}
