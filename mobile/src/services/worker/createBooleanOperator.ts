import { throwIfCancelled } from '@glowsmith/engine/errors/cancellation';
import { yieldToEventLoop } from '@glowsmith/engine/tasks/steps';
import type { BooleanOperator } from '@glowsmith/engine/tools/model/modelCommands';

import type { RunWorkerTask } from './WorkerTaskQueue';

export function createBooleanOperator(
  runTask: RunWorkerTask,
  signal?: AbortSignal,
): BooleanOperator {
  /** Parsing a large result and storing it in the draft each take most of a frame, so they get a task each. */
  async function deferResult<Result>(task: Promise<Result>): Promise<Result> {
    const result = await task;
    await yieldToEventLoop();
    throwIfCancelled(signal);
    return result;
  }
  return {
    uniteParts: (parts) => deferResult(runTask('uniteParts', { parts }, signal)),
    subtractParts: (targets, cutters) =>
      deferResult(runTask('subtractParts', { targets, cutters }, signal)),
  };
}
