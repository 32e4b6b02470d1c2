import type { ErrorCode } from '@glowsmith/engine/errors/AppError';
import type { MessageParameters } from '@glowsmith/engine/i18n/messages';
import type { BackgroundTaskName } from '@glowsmith/engine/worker/workerProtocol';

export interface TaskRequest {
  name: BackgroundTaskName;
  parameters: unknown;
}

/** Structured cloning drops the class and fields of an `AppError`, so they travel on their own. */
export type TaskReply =
  | { type: 'result'; value: unknown }
  | { type: 'appError'; code: ErrorCode; parameters: MessageParameters }
  | { type: 'error'; message: string };
