import { z } from 'zod';

import { AppError } from '../../errors/AppError';
import { describeError } from '../../errors/describeError';
import type { Transaction } from '../../project/ProjectReader';
import { formatSchemaError } from '../../project/records/validateRecord';
import { findByName, findContainerId } from './findByName';
import { PATCH_ACTIONS } from './patchActions';
import type { Patch, PatchOperation } from './patchSchema';

/** Returns the English text that a model gets for a failed tool call. */
export function describeToolError(error: unknown): string {
  if (error instanceof z.ZodError) return formatSchemaError(error);
  if (error instanceof AppError)
    return [describeError(error, 'en'), error.parameters.detail].filter(Boolean).join(' ');
  return (error as Error).message;
}

function applyOperation(
  transaction: Transaction,
  operation: PatchOperation,
  openContainerId: string,
): void {
  const scope = {
    reader: transaction,
    containerId: findContainerId(transaction, operation.scene || openContainerId),
  };
  const element = operation.target
    ? transaction.getRecord('element', findByName(scope, 'element', operation.target).id)
    : undefined;
  PATCH_ACTIONS[operation.action]({
    ...scope,
    ...(element && { elementId: element.id, containerId: element.containerId }),
    transaction,
    operation,
    input: JSON.parse(operation.json || '{}'),
  });
}

/** Throws an error that names the change at fault. */
export function applyPatch(transaction: Transaction, patch: Patch, openContainerId: string): void {
  for (const [index, operation] of patch.changes.entries()) {
    try {
      applyOperation(transaction, operation, openContainerId);
    } catch (cause) {
      throw new Error(`changes[${index}] (${operation.action}): ${describeToolError(cause)}`, {
        cause,
      });
    }
  }
}
