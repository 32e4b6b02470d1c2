import { z } from 'zod';

import { bytesSchema } from '../channel/messages';
import type { RequestParameters, RequestResult } from '../channel/protocol';
import { definePageProtocol } from '../channel/protocol';
import { assetTasks } from './assetTasks';
import { editorTasks } from './editorTasks';
import { exportTasks } from './exportTasks';

/** The tasks that run in the page's Web Worker. pages/worker/taskWorker.ts implements them. */
export const backgroundTasks = { ...assetTasks, ...editorTasks, ...exportTasks };

/** Web Audio exists only on a page's main thread. */
const mainThreadTasks = {
  computeWaveform: {
    parameters: z.object({ bytes: bytesSchema, barCount: z.int().positive() }),
    result: z.array(z.number()),
  },
  convertSoundToWav: { parameters: z.object({ bytes: bytesSchema }), result: bytesSchema },
};

export const workerProtocol = definePageProtocol({
  page: { requests: { ...backgroundTasks, ...mainThreadTasks }, events: {} },
  app: { requests: {}, events: {} },
});

type WorkerEndpoint = typeof workerProtocol.page;
export type WorkerTaskName = keyof WorkerEndpoint['requests'];
export type BackgroundTaskName = keyof typeof backgroundTasks;
export type WorkerTaskParameters<Name extends WorkerTaskName> = RequestParameters<
  WorkerEndpoint,
  Name
>;
export type WorkerTaskResult<Name extends WorkerTaskName> = RequestResult<WorkerEndpoint, Name>;

export type WorkerTaskHandlers<Names extends WorkerTaskName> = {
  [Name in Names]: (
    parameters: WorkerTaskParameters<Name>,
  ) => WorkerTaskResult<Name> | Promise<WorkerTaskResult<Name>>;
};
