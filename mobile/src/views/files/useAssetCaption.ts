import type { AssetRecord } from '@glowsmith/engine/project/records/asset';

import { useLanguage } from '~/contexts/SettingsContext';
import { useTranslator } from '~/hooks/useTranslator';
import { filesMessages } from '~/locales/files';
import { formatByteCount } from '~/utils/formatByteCount';

import { formatClockTime, formatDimensions } from './assetLabels';

/** Returns a function that gives the most telling fact about an asset in a few characters. */
export function useAssetCaption(): (asset: AssetRecord) => string {
  const translate = useTranslator(filesMessages);
  const language = useLanguage();
  return (asset) => {
    switch (asset.type) {
      case 'image':
        return formatDimensions([asset.width, asset.height]);
      case 'sound':
        return formatClockTime(asset.durationSeconds);
      case 'animation':
        return translate('frameCount', { count: asset.frames.length });
      case 'glb':
        return formatByteCount(asset.sizeBytes, language);
      case 'font':
        return translate('font');
    }
  };
}
