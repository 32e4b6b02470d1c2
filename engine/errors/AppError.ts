import type { MessageParameters } from '../i18n/messages';
import type { errorMessages } from '../locales/errorMessages';

export type ErrorCode = keyof typeof errorMessages;

/** A failure that a user can cause or fix. `describeError` translates it. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly parameters: MessageParameters = {},
    options?: ErrorOptions,
  ) {
    super(`${code} ${JSON.stringify(parameters)}`, options);
    this.name = 'AppError';
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is AppError {
  return error instanceof AppError && error.code === code;
}
