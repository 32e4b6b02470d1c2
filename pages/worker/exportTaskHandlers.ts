import { createLocalExportWorker } from '@glowsmith/engine/export/createLocalExportWorker';
import type { exportTasks } from '@glowsmith/engine/worker/exportTasks';
import type { WorkerTaskHandlers } from '@glowsmith/engine/worker/workerProtocol';

const worker = createLocalExportWorker((byteCount) =>
  crypto.getRandomValues(new Uint8Array(byteCount)),
);

export const exportTaskHandlers: WorkerTaskHandlers<keyof typeof exportTasks> = {
  computeCrc32: ({ content }) => worker.computeCrc32(content),
  deflateEntry: ({ content }) => worker.deflateEntry(content),
  inflateEntry: ({ compressedBytes, sizeBytes }) => worker.inflateEntry(compressedBytes, sizeBytes),
  drawDefaultIcon: () => worker.drawDefaultIcon(),
  createKeystore: (options) => worker.createKeystore(options),
  unlockKeystore: ({ keystore, credentials }) => worker.unlockKeystore(keystore, credentials),
  signContent: ({ key, content }) => worker.signContent(key, content),
};
