import { sha256 } from '@noble/hashes/sha2.js';

import { drawDefaultIcon } from './android/drawDefaultIcon';
import { computeCrc32 } from './binary/checksums';
import type { ExportWorker } from './ExportWorker';
import { createKeystore, type RandomSource } from './keystore/createKeystore';
import { signContent } from './keystore/signContent';
import { unlockKeystore } from './keystore/unlockKeystore';
import { deflateEntry, inflateEntry } from './zip/entryCodec';

/** Runs the steps on the calling thread: in the command line, and inside the worker page. */
export function createLocalExportWorker(getRandomBytes: RandomSource): ExportWorker {
  return {
    computeCrc32: async (content) => computeCrc32(content),
    computeSha256: async (content) => sha256(content),
    deflateEntry: async (content) => deflateEntry(content),
    inflateEntry: async (compressedBytes, sizeBytes) => inflateEntry(compressedBytes, sizeBytes),
    drawDefaultIcon: async () => drawDefaultIcon(),
    createKeystore: async (options) => createKeystore(options, getRandomBytes),
    unlockKeystore: async (keystore, credentials) => unlockKeystore(keystore, credentials),
    signContent: async (key, content) => signContent(key, content),
  };
}
