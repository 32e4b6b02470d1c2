import { createHash } from 'node:crypto';
import { deflateSync, inflateSync } from 'node:zlib';

import { createFileDiff } from '../diff/createFileDiff';

export const nodeGitWorker = {
  computeSha1: async (bytes) => createHash('sha1').update(bytes).digest('hex'),
  compress: async (bytes) => deflateSync(bytes),
  decompress: async (bytes) => new Uint8Array(inflateSync(bytes)),
  createFileDiff: async (path, before, after) => createFileDiff(path, before, after),
};
