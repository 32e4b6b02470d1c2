import { z } from 'zod';

/** Every failure that the server reports, with its HTTP status. */
export const API_ERROR_STATUSES = {
  invalidRequest: 400,
  signInRequired: 401,
  codeRejected: 401,
  notFound: 404,
  requestTooLarge: 413,
  rateLimited: 429,
  internalError: 500,
  databaseUnavailable: 503,
  mailUnavailable: 503,

  fileMissing: 400,
  receiptRejected: 402,
  notOwner: 403,
  purchaseRequired: 403,
  receiptAlreadyUsed: 409,
  fileUnsupported: 415,
  previewInvalid: 415,
  purchasesUnavailable: 501,

  // No provider failure is a 401, which tells the app that its own session has ended.
  endpointNotAllowed: 400,
  providerKeyRejected: 502,
  providerRateLimited: 502,
  providerModelNotFound: 502,
  providerRejectedRequest: 502,
  providerUnavailable: 502,
  providerUnreachable: 502,
  providerRedirected: 502,
  providerReplyEmpty: 502,
  providerReplyInvalid: 502,
  providerTimeout: 504,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

/** The issue messages of the schemas in `listingRules` and `accountRules`. */
export type FieldErrorCode =
  | 'titleLength'
  | 'descriptionLength'
  | 'categoryUnknown'
  | 'licenceUnknown'
  | 'priceFormat'
  | 'priceTooLow'
  | 'priceTooHigh'
  | 'emailFormat'
  | 'codeFormat'
  | 'displayNameLength';

export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(API_ERROR_STATUSES) as ApiErrorCode[]),
  /** Technical English, or the provider's own message. Not translated. */
  detail: z.string().optional(),
  /** With `invalidRequest`: the first issue message of each invalid field, by its path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** With `rateLimited`. */
  retryAfterSeconds: z.int().optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
