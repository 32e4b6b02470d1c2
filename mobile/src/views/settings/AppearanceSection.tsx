import type { Language } from '@glowsmith/engine/i18n/messages';
import { LANGUAGES } from '@glowsmith/engine/i18n/messages';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '~/atoms/Card';
import { SegmentedControl } from '~/atoms/SegmentedControl';
import { ListRow } from '~/components/ListRow';
import { Section } from '~/components/Section';
import { useDialogs } from '~/contexts/DialogContext';
import { useSettings } from '~/contexts/SettingsContext';
import { useToast } from '~/contexts/ToastContext';
import { useTranslator } from '~/hooks/useTranslator';
import { settingsMessages } from '~/locales/settings';
import type { Settings } from '~/services/settings';

/** Each name is in its own language, so that a user can find theirs from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  pt: 'Português',
  ru: 'Русский',
  ar: 'العربية',
};

export function AppearanceSection(): ReactElement {
  const translate = useTranslator(settingsMessages);
  const { settings, updateSettings } = useSettings();
  const { showActionMenu } = useDialogs();
  const { showError } = useToast();
  const getLanguageName = (language: Settings['language']): string =>
    language === 'system' ? translate('deviceLanguage') : LANGUAGE_NAMES[language];

  function showLanguageMenu(): void {
    showActionMenu({
      title: translate('language'),
      actions: (['system', ...LANGUAGES] as const).map((language) => ({
        label: getLanguageName(language),
        isSelected: language === settings.language,
        onPress: () => updateSettings({ language }).catch(showError),
      })),
    });
  }

  return (
    <Section title={translate('appearance')}>
      <Card isFlush>
        <ListRow
          icon="languages"
          title={translate('language')}
          valueText={getLanguageName(settings.language)}
          hasChevron
          onPress={showLanguageMenu}
        />
        <ListRow icon="palette" title={translate('theme')} />
        <View style={styles.themes}>
          <SegmentedControl
            accessibilityLabel={translate('theme')}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme }).catch(showError)}
            options={[
              { value: 'system', label: translate('systemTheme'), icon: 'smartphone' },
              { value: 'dark', label: translate('darkTheme'), icon: 'moon' },
              { value: 'light', label: translate('lightTheme'), icon: 'sun' },
            ]}
          />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ themes: { paddingHorizontal: 12, paddingBottom: 12 } });
