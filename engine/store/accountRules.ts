import { z } from 'zod';

import { LANGUAGES } from '../i18n/messages';
import { convertToAsciiDigits } from './digits';
import { normalizeLine } from './listingRules';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_DISPLAY_NAME_LENGTH = 40;

const emailSchema = z
  .string('emailFormat')
  .trim()
  .toLowerCase()
  .max(254, 'emailFormat')
  .regex(z.regexes.html5Email, 'emailFormat')
  .regex(/@.+\./, 'emailFormat');

/** The body of `POST /auth/code`. `language` selects the language of the email. */
export const codeRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).default('en'),
});
export type CodeRequest = z.output<typeof codeRequestSchema>;

/** The body of `POST /auth/verify`. */
export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string('codeFormat')
    .overwrite((code) => convertToAsciiDigits(code).replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'codeFormat'),
});
export type CodeVerification = z.output<typeof codeVerificationSchema>;

/** The body of `PATCH /me`. An empty `displayName` publishes anonymously. */
export const accountUpdateSchema = z.object({
  displayName: z
    .string()
    .overwrite(normalizeLine)
    .max(MAX_DISPLAY_NAME_LENGTH, 'displayNameLength'),
});
export type AccountUpdate = z.output<typeof accountUpdateSchema>;
