import { AppError } from '@glowsmith/engine/errors/AppError';
import type {
  BackgroundTaskName,
  WorkerTaskHandlers,
} from '@glowsmith/engine/worker/workerProtocol';
import { backgroundTasks, workerProtocol } from '@glowsmith/engine/worker/workerProtocol';

import { connectToApp } from '../channel/connectToApp';
import { soundTaskHandlers } from './soundTaskHandlers';
import type { TaskReply, TaskRequest } from './taskMessages';
import workerSource from './taskWorker?script';

// Android's WebViews share one main thread, so work done here would stall a running game.
const worker = new Worker(
  URL.createObjectURL(new Blob([workerSource], { type: 'text/javascript' })),
);
const workerFailure = new Promise<never>((_resolve, reject) => {
  worker.addEventListener('error', () => reject(new AppError('assets.workerStopped')));
});

async function runInWorker(request: TaskRequest): Promise<unknown> {
  const { port1, port2 } = new MessageChannel();
  const message = new Promise<MessageEvent<TaskReply>>((resolve) => (port1.onmessage = resolve));
  worker.postMessage(request, [port2]);
  const { data: reply } = await Promise.race([message, workerFailure]);
  port1.close();
  if (reply.type === 'appError') throw new AppError(reply.code, reply.parameters);
  if (reply.type === 'error') throw new Error(reply.message);
  return reply.value;
}

const backgroundHandlers = Object.fromEntries(
  (Object.keys(backgroundTasks) as BackgroundTaskName[]).map((name) => [
    name,
    (parameters: unknown) => runInWorker({ name, parameters }),
  ]),
) as WorkerTaskHandlers<BackgroundTaskName>;

connectToApp(workerProtocol, { ...backgroundHandlers, ...soundTaskHandlers });
