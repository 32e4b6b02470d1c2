import type { FieldErrorCode } from '@glowsmith/engine/store/apiErrors';
import type { z } from 'zod';

import { fieldErrorMessages } from '~/locales/fieldErrors';

import { useTranslator } from './useTranslator';

/** Checks a value with a schema that the server uses too. Returns the translated refusal, or null. */
export function useFieldValidator(): (schema: z.ZodType, value: unknown) => string | null {
  const translate = useTranslator(fieldErrorMessages);
  return (schema, value) => {
    const { error } = schema.safeParse(value);
    return error ? translate(error.issues[0].message as FieldErrorCode) : null;
  };
}
