import type { ExportWorker } from '@glowsmith/engine/export/ExportWorker';
import { hexToBytes } from '@noble/hashes/utils.js';

import type { Cryptography } from '~/services/Cryptography';
import type { RunWorkerTask } from '~/services/worker/WorkerTaskQueue';

/** The steps that reading a ZIP needs. */
export function createZipWorker(
  runTask: RunWorkerTask,
  signal?: AbortSignal,
): Pick<ExportWorker, 'computeCrc32' | 'inflateEntry'> {
  return {
    computeCrc32: (content) => runTask('computeCrc32', { content }, signal),
    inflateEntry: (compressedBytes, sizeBytes) =>
      runTask('inflateEntry', { compressedBytes, sizeBytes }, signal),
  };
}

/** Hashes natively, and sends every other step to the worker page. */
export function createExportWorker(
  runTask: RunWorkerTask,
  cryptography: Cryptography,
  signal?: AbortSignal,
): ExportWorker {
  return {
    ...createZipWorker(runTask, signal),
    computeSha256: async (content) => hexToBytes(await cryptography.computeSha256(content)),
    deflateEntry: (content) => runTask('deflateEntry', { content }, signal),
    drawDefaultIcon: () => runTask('drawDefaultIcon', null, signal),
    createKeystore: (options) => runTask('createKeystore', options, signal),
    unlockKeystore: (keystore, credentials) =>
      runTask('unlockKeystore', { keystore, credentials }, signal),
    signContent: (key, content) => runTask('signContent', { key, content }, signal),
  };
}
