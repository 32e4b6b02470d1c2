import type { ApiErrorCode } from '@glowsmith/engine/store/apiErrors';
import { APICallError, InvalidPromptError, MissingToolResultsError } from 'ai';

import { ApiException } from '../shared/errors/ApiException';

const MAX_DETAIL_LENGTH = 300;

function classifyResponse({ statusCode = 0, responseBody }: APICallError): ApiErrorCode {
  // Gemini reports a wrong key as 400, with this reason.
  const isKeyRejected =
    [401, 403].includes(statusCode) || responseBody?.includes('API_KEY_INVALID');
  if (isKeyRejected) return 'providerKeyRejected';
  if (statusCode === 404) return 'providerModelNotFound';
  if (statusCode === 429) return 'providerRateLimited';
  if (statusCode >= 500) return 'providerUnavailable';
  return statusCode >= 400 ? 'providerRejectedRequest' : 'providerReplyInvalid';
}

/** Converts any failure of a turn, so that no SDK error, which holds the request, reaches a log. */
export function classifyProviderError(error: unknown, apiKey: string): ApiException {
  if (error instanceof ApiException) return error;
  if (InvalidPromptError.isInstance(error) || MissingToolResultsError.isInstance(error)) {
    return new ApiException('invalidRequest', {
      detail: error.message.slice(0, MAX_DETAIL_LENGTH),
    });
  }
  if (!APICallError.isInstance(error)) return new ApiException('providerReplyInvalid');
  // Some providers quote the rejected key, and the app keeps this text in the chat history.
  const message = apiKey === '' ? error.message : error.message.replaceAll(apiKey, '[key]');
  return new ApiException(classifyResponse(error), { detail: message.slice(0, MAX_DETAIL_LENGTH) });
}
