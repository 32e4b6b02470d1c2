import { AppError } from '@glowsmith/engine/errors/AppError';
import {
  normalizeBranchName,
  normalizeRemoteUrl,
} from '@glowsmith/engine/git/remote/remoteAddress';

function findThrownError(normalizeText: (text: string) => string, text: string): AppError | null {
  try {
    normalizeText(text);
    return null;
  } catch (error) {
    if (error instanceof AppError) return error;
    throw error;
  }
}

export const findUrlError = (text: string): AppError | null =>
  findThrownError(normalizeRemoteUrl, text);
export const findBranchError = (text: string): AppError | null =>
  findThrownError(normalizeBranchName, text);
