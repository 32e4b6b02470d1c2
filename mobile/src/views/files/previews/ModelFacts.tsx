import type { AssetOfType } from '@glowsmith/engine/project/records/asset';
import type { ReactElement } from 'react';

import { useLanguage } from '~/contexts/SettingsContext';
import { useTranslator } from '~/hooks/useTranslator';
import { assetDetailsMessages } from '~/locales/assetDetails';
import { formatByteCount } from '~/utils/formatByteCount';

import { FactRow } from './FactRow';

export function ModelFacts({
  triangleCount,
  textureCount,
  clips,
  sizeBytes,
}: Pick<
  AssetOfType<'glb'>,
  'triangleCount' | 'textureCount' | 'clips' | 'sizeBytes'
>): ReactElement {
  const translate = useTranslator(assetDetailsMessages);
  const language = useLanguage();
  return (
    <FactRow
      facts={[
        { label: translate('triangles'), value: triangleCount.toLocaleString(language) },
        { label: translate('textures'), value: textureCount.toLocaleString(language) },
        { label: translate('clips'), value: clips.length.toLocaleString(language) },
        { label: translate('fileSize'), value: formatByteCount(sizeBytes, language) },
      ]}
    />
  );
}
