import { AppError } from '@glowsmith/engine/errors/AppError';
import type {
  BackgroundTaskName,
  WorkerTaskHandlers,
} from '@glowsmith/engine/worker/workerProtocol';
import { Buffer } from 'buffer';
import manifoldBinary from 'manifold-3d/manifold.wasm';

import { assetTaskHandlers } from './assetTaskHandlers';
import { createBooleanTaskHandlers } from './createBooleanTaskHandlers';
import { editorTaskHandlers } from './editorTaskHandlers';
import { exportTaskHandlers } from './exportTaskHandlers';
import type { TaskReply, TaskRequest } from './taskMessages';

// isomorphic-git expects Node's global Buffer.
Object.assign(globalThis, { Buffer });

const handlers: WorkerTaskHandlers<BackgroundTaskName> = {
  ...assetTaskHandlers,
  ...createBooleanTaskHandlers(manifoldBinary),
  ...editorTaskHandlers,
  ...exportTaskHandlers,
};

async function runTask({ name, parameters }: TaskRequest): Promise<TaskReply> {
  try {
    return { type: 'result', value: await handlers[name](parameters as never) };
  } catch (error) {
    return error instanceof AppError
      ? { type: 'appError', code: error.code, parameters: error.parameters }
      : { type: 'error', message: String(error) };
  }
}

self.addEventListener(
  'message',
  async ({ data, ports: [replyPort] }: MessageEvent<TaskRequest>) => {
    replyPort.postMessage(await runTask(data));
  },
);
