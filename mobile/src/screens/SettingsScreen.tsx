import type { ReactElement } from 'react';

import { Screen } from '~/components/Screen';
import { useTranslator } from '~/hooks/useTranslator';
import { editorShellMessages } from '~/locales/editorShell';
import { AssistantSettingsSections } from '~/views/assistant/AssistantSettingsSections';
import { AboutSection } from '~/views/settings/AboutSection';
import { AppearanceSection } from '~/views/settings/AppearanceSection';
import { AccountSection } from '~/views/store/AccountSection';

export function SettingsScreen(): ReactElement {
  const translate = useTranslator(editorShellMessages);
  return (
    <Screen title={translate('settings')}>
      <AppearanceSection />
      <AccountSection />
      <AssistantSettingsSections />
      <AboutSection />
    </Screen>
  );
}
