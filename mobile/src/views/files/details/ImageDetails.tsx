import { getExtension } from '@glowsmith/engine/files/paths';
import type { AssetOfType } from '@glowsmith/engine/project/records/asset';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { SectionCard } from '~/components/SectionCard';
import { useLanguage } from '~/contexts/SettingsContext';
import { useGestureCallbacks } from '~/hooks/useGestureCallbacks';
import { useTranslator } from '~/hooks/useTranslator';
import { assetDetailsMessages } from '~/locales/assetDetails';
import { formatByteCount } from '~/utils/formatByteCount';

import { formatDimensions } from '../assetLabels';
import { FactRow } from '../previews/FactRow';
import { NumberRow } from './NumberRow';
import { useUpdateAsset } from './useUpdateAsset';

export function ImageDetails({ image }: { image: AssetOfType<'image'> }): ReactElement {
  const translate = useTranslator(assetDetailsMessages);
  const language = useLanguage();
  const navigation = useNavigation();
  const updateImage = useUpdateAsset(image);
  const gestureCallbacks = useGestureCallbacks();
  const { width, height, pixelsPerUnit } = image;
  const sceneSize = translate('meters', {
    value: formatDimensions([width / pixelsPerUnit, height / pixelsPerUnit]),
  });
  return (
    <>
      <FactRow
        facts={[
          { label: translate('pixels'), value: formatDimensions([width, height]) },
          { label: translate('format'), value: getExtension(image.path).toUpperCase() },
          { label: translate('fileSize'), value: formatByteCount(image.sizeBytes, language) },
        ]}
      />
      <Button
        icon="grid-3x3"
        label={translate('slice')}
        onPress={() => navigation.navigate('SheetSlicer', { imageId: image.id })}
      />
      <SectionCard icon="ruler" title={translate('placement')}>
        <NumberRow
          {...gestureCallbacks}
          label={translate('pixelsPerMeter')}
          value={pixelsPerUnit}
          min={1}
          step={1}
          onChange={(value) => updateImage({ pixelsPerUnit: value })}
        />
        <AppText variant="caption" color="mutedText">
          {translate('sizeInScene', { size: sceneSize })}
        </AppText>
      </SectionCard>
    </>
  );
}
