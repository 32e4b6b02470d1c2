import { z } from 'zod';

import { parsePriceCents } from './prices';

export const CATEGORIES = ['models', 'sprites', 'sounds', 'interface', 'packs'] as const;
export type Category = (typeof CATEGORIES)[number];

/** SPDX identifiers, and `standard`: use in any game, with no redistribution of the asset itself. */
export const LICENCES = ['CC0-1.0', 'CC-BY-4.0', 'MIT', 'standard'] as const;
export type Licence = (typeof LICENCES)[number];

export const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MIN_PAID_PRICE_CENTS = 99;
export const MAX_PRICE_CENTS = 99_999;
export const MAX_LISTING_FILE_BYTES = 100 * 1024 * 1024;
export const MAX_PREVIEW_FILE_BYTES = 5 * 1024 * 1024;

/** Composes accents, and replaces each run of white space or control characters with one space. */
export function normalizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

const titleSchema = z
  .string('titleLength')
  .overwrite(normalizeLine)
  .refine((title) => {
    const characterCount = [...title].length;
    return characterCount >= MIN_TITLE_LENGTH && characterCount <= MAX_TITLE_LENGTH;
  }, 'titleLength');

const descriptionSchema = z
  .string()
  .overwrite((text) =>
    text
      .replace(/\r\n?/g, '\n')
      .replace(/[^\P{Cc}\n\t]/gu, '')
      .trim(),
  )
  .max(MAX_DESCRIPTION_LENGTH, 'descriptionLength');

/** Takes the price as the user typed it, and outputs cents. */
const priceSchema = z
  .string('priceFormat')
  .transform(parsePriceCents)
  .pipe(
    z
      .number('priceFormat')
      .max(MAX_PRICE_CENTS, 'priceTooHigh')
      .refine((cents) => cents === 0 || cents >= MIN_PAID_PRICE_CENTS, 'priceTooLow'),
  );

/** The message of each issue is a `FieldErrorCode`. */
export const listingFormSchema = z.object({
  title: titleSchema,
  description: descriptionSchema.default(''),
  category: z.enum(CATEGORIES, 'categoryUnknown'),
  licence: z.enum(LICENCES, 'licenceUnknown').default('standard'),
  price: priceSchema,
});
export type ListingFormInput = z.input<typeof listingFormSchema>;

/** The text fields of `POST /assets`. */
export const listingUploadSchema = listingFormSchema.extend({
  status: z.enum(['draft', 'published']).default('published'),
  /** An idempotency key. A second upload with the same key returns the first one's listing. */
  uploadKey: z
    .string()
    .regex(/^[\w-]{8,80}$/)
    .optional(),
});
export type ListingUpload = z.output<typeof listingUploadSchema>;

/** The body of `PATCH /assets/:id`. A published listing cannot become a draft again. */
export const listingUpdateSchema = z
  .object({
    title: titleSchema,
    description: descriptionSchema,
    category: listingFormSchema.shape.category,
    licence: listingFormSchema.shape.licence.unwrap(),
    price: priceSchema,
    status: z.literal('published'),
  })
  .partial();
export type ListingUpdate = z.output<typeof listingUpdateSchema>;
