import type { BooleanOperator } from '@glowsmith/engine/tools/model/modelCommands';

import type { RunWorkerTask } from './WorkerTaskQueue';

export function createBooleanOperator(
  runTask: RunWorkerTask,
  signal?: AbortSignal,
): BooleanOperator {
  return {
    uniteParts: (parts) => runTask('uniteParts', { parts }, signal),
    subtractParts: (targets, cutters) => runTask('subtractParts', { targets, cutters }, signal),
  };
}
