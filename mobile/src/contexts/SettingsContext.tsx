import type { Language } from '@glowsmith/engine/i18n/messages';
import type { ReactElement, ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';

import type { Settings } from '~/services/settings';
import { resolveLanguage, SETTINGS_PREFERENCE } from '~/services/settings';
import { writePreference } from '~/services/storedPreferences';
import { THEMES } from '~/theme/theme';
import { ThemeContext } from '~/theme/ThemeContext';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

interface SettingsAccess {
  settings: Settings;
  /** Applies `changes` at once, and rejects if they cannot be stored. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export const [SettingsContext, useSettings] =
  createRequiredContext<SettingsAccess>('SettingsContext');
export const [LanguageContext, useLanguage] = createRequiredContext<Language>('LanguageContext');

interface SettingsProviderProps {
  initialSettings: Settings;
  children: ReactNode;
}

export function SettingsProvider({
  initialSettings,
  children,
}: SettingsProviderProps): ReactElement {
  const { preferences, getDeviceLanguageTags } = useServices();
  const [settings, setSettings] = useState(initialSettings);
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const access = useMemo<SettingsAccess>(
    () => ({
      settings,
      updateSettings(changes) {
        const updatedSettings = { ...settings, ...changes };
        setSettings(updatedSettings);
        return writePreference(preferences, SETTINGS_PREFERENCE, updatedSettings);
      },
    }),
    [preferences, settings],
  );
  return (
    <SettingsContext value={access}>
      <LanguageContext value={resolveLanguage(settings.language, getDeviceLanguageTags())}>
        <ThemeContext
          value={THEMES[settings.theme === 'system' ? systemThemeName : settings.theme]}
        >
          {children}
        </ThemeContext>
      </LanguageContext>
    </SettingsContext>
  );
}
