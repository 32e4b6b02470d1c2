import type { ReactElement } from 'react';

import { Columns } from '~/components/Columns';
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
    <Screen isWide title={translate('settings')}>
      <Columns
        start={
          <>
            <AppearanceSection />
            <AccountSection />
          </>
        }
        end={
          <>
            <AssistantSettingsSections />
            <AboutSection />
          </>
        }
      />
    </Screen>
  );
}
