import { translateMessage } from '../i18n/createTranslator';
import type { Language } from '../i18n/messages';
import { errorMessages } from '../locales/errorMessages';
import { AppError } from './AppError';

/** Returns the text that a user sees for `error`. It never contains a stack trace. */
export function describeError(error: unknown, language: Language): string {
  return error instanceof AppError
    ? translateMessage(errorMessages[error.code], language, error.parameters)
    : translateMessage(errorMessages.unexpected, language);
}
