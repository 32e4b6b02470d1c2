import { createLocalOperator } from '@glowsmith/engine/tools/model/createLocalOperator';
import type { WorkerTaskHandlers } from '@glowsmith/engine/worker/workerProtocol';

export type BooleanTaskName = 'uniteParts' | 'subtractParts';

/** The page passes the `manifoldBinary` that it bundles. Node finds the file by itself. */
export function createBooleanTaskHandlers(
  manifoldBinary?: Uint8Array,
): WorkerTaskHandlers<BooleanTaskName> {
  const operator = createLocalOperator(manifoldBinary);
  return {
    uniteParts: ({ parts }) => operator.uniteParts(parts),
    subtractParts: ({ targets, cutters }) => operator.subtractParts(targets, cutters),
  };
}
