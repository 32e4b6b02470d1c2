import { createHash } from 'node:crypto';
import { deflateSync } from 'node:zlib';

export const nodeObjectEncoder = {
  computeSha1: async (bytes) => createHash('sha1').update(bytes).digest('hex'),
  compress: async (bytes) => deflateSync(bytes),
};
