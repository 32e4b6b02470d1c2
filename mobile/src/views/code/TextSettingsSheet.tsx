import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { IconButton } from '~/atoms/IconButton';
import { Switch } from '~/atoms/Switch';
import { ListRow } from '~/components/ListRow';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { usePreference } from '~/hooks/usePreference';
import { useTranslator } from '~/hooks/useTranslator';
import { codeMessages } from '~/locales/code';

import { CODE_SETTINGS_PREFERENCE, MAX_FONT_SIZE, MIN_FONT_SIZE } from './codeSettings';

/** It is short, so the code behind it shows each change. */
export function TextSettingsSheet({ onClose }: { onClose(): void }): ReactElement {
  const translate = useTranslator(codeMessages);
  const [settings, setSettings] = usePreference(CODE_SETTINGS_PREFERENCE);
  const { fontSize, wrapsLines } = settings;
  const stepper = (
    <>
      <IconButton
        icon="a-arrow-down"
        accessibilityLabel={translate('smallerText')}
        isDisabled={fontSize <= MIN_FONT_SIZE}
        onPress={() => setSettings({ ...settings, fontSize: fontSize - 1 })}
      />
      <AppText variant="mono" aria-live="polite">
        {fontSize}
      </AppText>
      <IconButton
        icon="a-arrow-up"
        accessibilityLabel={translate('largerText')}
        isDisabled={fontSize >= MAX_FONT_SIZE}
        onPress={() => setSettings({ ...settings, fontSize: fontSize + 1 })}
      />
    </>
  );
  return (
    <ModalSheet title={translate('textSettings')} onClose={onClose}>
      <Card isFlush>
        <ListRow title={translate('fontSize')} icon="type" trailing={stepper} />
        <ListRow
          title={translate('wrapLines')}
          icon="text-wrap"
          trailing={
            <Switch
              accessibilityLabel={translate('wrapLines')}
              value={wrapsLines}
              onChange={(value) => setSettings({ ...settings, wrapsLines: value })}
            />
          }
        />
      </Card>
    </ModalSheet>
  );
}
