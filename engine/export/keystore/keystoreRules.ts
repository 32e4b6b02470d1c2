import { AppError } from '../../errors/AppError';
import { getExtension } from '../../files/paths';

export const MIN_PASSWORD_LENGTH = 6;
export const MAX_KEYSTORE_BYTES = 1024 * 1024;
export const DEFAULT_KEY_ALIAS = 'upload';

/** Java's tools, which other Android software signs with, cannot open a non-ASCII password. */
export function validateNewPassword(password: string): AppError | null {
  if (password.length < MIN_PASSWORD_LENGTH)
    return new AppError('export.passwordTooShort', { min: MIN_PASSWORD_LENGTH });
  return /^[ -~]+$/.test(password) ? null : new AppError('export.passwordNotAscii');
}

/** Such a file is never committed or put in a ZIP, even if it was copied into a project. */
export function isKeystorePath(path: string): boolean {
  return ['p12', 'pfx', 'jks', 'keystore'].includes(getExtension(path));
}
