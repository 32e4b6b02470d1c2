import { getExtension } from '@glowsmith/engine/files/paths';
import type { AssetOfType } from '@glowsmith/engine/project/records/asset';
import type { ReactElement } from 'react';

import { useLanguage } from '~/contexts/SettingsContext';
import { useTranslator } from '~/hooks/useTranslator';
import { assetDetailsMessages } from '~/locales/assetDetails';
import { formatByteCount } from '~/utils/formatByteCount';

import { formatClockTime } from '../assetLabels';
import { FactRow } from '../previews/FactRow';

export function SoundDetails({ sound }: { sound: AssetOfType<'sound'> }): ReactElement {
  const translate = useTranslator(assetDetailsMessages);
  const language = useLanguage();
  return (
    <FactRow
      facts={[
        { label: translate('duration'), value: formatClockTime(sound.durationSeconds) },
        { label: translate('format'), value: getExtension(sound.path).toUpperCase() },
        { label: translate('fileSize'), value: formatByteCount(sound.sizeBytes, language) },
      ]}
    />
  );
}
