import { z } from 'zod';

import type { Preference } from '~/services/storedPreferences';

export const MIN_FONT_SIZE = 10;
export const MAX_FONT_SIZE = 24;

const codeSettingsSchema = z.object({
  fontSize: z.int().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE),
  wrapsLines: z.boolean(),
});

export const CODE_SETTINGS_PREFERENCE: Preference<z.infer<typeof codeSettingsSchema>> = {
  key: 'codeSettings',
  schema: codeSettingsSchema,
  defaultValue: { fontSize: 13, wrapsLines: true },
};
