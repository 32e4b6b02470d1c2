import { throwIfCancelled } from '@glowsmith/engine/errors/cancellation';

export type SerialQueue = <Result>(
  task: () => Promise<Result>,
  signal?: AbortSignal,
) => Promise<Result>;

/** Returns a function that runs tasks one after another. A task whose signal aborts while it waits is skipped. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task, signal) => {
    const result = lastTask.then(() => {
      throwIfCancelled(signal);
      return task();
    });
    lastTask = result.catch(() => undefined);
    return result;
  };
}
