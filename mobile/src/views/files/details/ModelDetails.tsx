import { hasUsualSize, suggestModelScale } from '@glowsmith/engine/assets/models/modelPlacement';
import { getBoundsSize } from '@glowsmith/engine/editor/geometry/boxes';
import type { AssetOfType } from '@glowsmith/engine/project/records/asset';
import { COLLIDER_SHAPES } from '@glowsmith/engine/project/records/asset';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Chip } from '~/atoms/Chip';
import { Banner } from '~/components/Banner';
import { SectionCard } from '~/components/SectionCard';
import { useGestureCallbacks } from '~/hooks/useGestureCallbacks';
import { useTranslator } from '~/hooks/useTranslator';
import { assetDetailsMessages } from '~/locales/assetDetails';
import { commonMessages } from '~/locales/common';

import { formatDimensions } from '../assetLabels';
import { ModelFacts } from '../previews/ModelFacts';
import { NumberRow } from './NumberRow';
import { useUpdateAsset } from './useUpdateAsset';

const MIN_SCALE = 1e-6;

export function ModelDetails({ model }: { model: AssetOfType<'glb'> }): ReactElement {
  const translate = useTranslator(assetDetailsMessages);
  const translateCommon = useTranslator(commonMessages);
  const updateModel = useUpdateAsset(model);
  const gestureCallbacks = useGestureCallbacks();
  const { bounds, defaultScale, colliderShape } = model;
  const suggestedScale = suggestModelScale(bounds);
  const lengths = Object.values(getBoundsSize(bounds)).map((length) => length * defaultScale);
  return (
    <>
      <ModelFacts {...model} />
      <SectionCard icon="ruler" title={translate('placement')}>
        <NumberRow
          {...gestureCallbacks}
          label={translate('scale')}
          value={defaultScale}
          min={MIN_SCALE}
          step={suggestedScale / 10}
          onChange={(value) => updateModel({ defaultScale: value })}
        />
        <AppText variant="caption" color="mutedText">
          {translate('sizeInScene', {
            size: translate('meters', { value: formatDimensions(lengths) }),
          })}
        </AppText>
        {!hasUsualSize(bounds, defaultScale) && (
          <Banner
            tone="warning"
            message={translate('scaleSuggestion', { scale: suggestedScale })}
            action={{
              label: translate('apply'),
              onPress: () => updateModel({ defaultScale: suggestedScale }),
            }}
          />
        )}
        <AppText color="mutedText">{translate('collider')}</AppText>
        <View style={styles.chips}>
          {[undefined, ...COLLIDER_SHAPES].map((shape) => (
            <Chip
              key={shape ?? 'none'}
              label={shape ? translate(shape) : translateCommon('none')}
              isSelected={shape === colliderShape}
              onPress={() => updateModel({ colliderShape: shape })}
            />
          ))}
        </View>
      </SectionCard>
    </>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
