import type { Language } from '@glowsmith/engine/i18n/messages';
import { LANGUAGES } from '@glowsmith/engine/i18n/messages';
import { z } from 'zod';

import type { Preference } from './storedPreferences';

const settingsSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  theme: z.enum(['system', 'dark', 'light']),
});
export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS_PREFERENCE: Preference<Settings> = {
  key: 'settings',
  schema: settingsSchema,
  defaultValue: { language: 'system', theme: 'dark' },
};

/** For `system`, returns the first supported language of `deviceLanguageTags`, or English. */
export function resolveLanguage(
  setting: Settings['language'],
  deviceLanguageTags: readonly string[],
): Language {
  if (setting !== 'system') return setting;
  const deviceLanguages = deviceLanguageTags.map((tag) =>
    LANGUAGES.find((language) => language === tag.split('-')[0]),
  );
  return deviceLanguages.find((language) => language !== undefined) ?? 'en';
}
