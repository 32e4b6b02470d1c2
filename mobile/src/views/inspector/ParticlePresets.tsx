import { particleProperties } from '@glowsmith/engine/catalog/elements/particles';
import type { ParticlePresetKey } from '@glowsmith/engine/catalog/particlePresets';
import { PARTICLE_PRESETS } from '@glowsmith/engine/catalog/particlePresets';
import { getDefaultValues } from '@glowsmith/engine/catalog/propertyDeclarations';
import type { ReactElement } from 'react';

import { Chip } from '~/atoms/Chip';
import { toIconName } from '~/atoms/Icon';
import { ChipRow } from '~/components/ChipRow';
import { PropertyRow } from '~/components/properties/PropertyRow';
import { useTranslator } from '~/hooks/useTranslator';
import { inspectorMessages } from '~/locales/inspector';

import { useUpdateElements } from './useUpdateElements';

export function ParticlePresets({ elementIds }: { elementIds: readonly string[] }): ReactElement {
  const translate = useTranslator(inspectorMessages);
  const updateElements = useUpdateElements(elementIds);
  return (
    <PropertyRow label={translate('presets')} layout="stacked">
      <ChipRow>
        {Object.entries(PARTICLE_PRESETS).map(([key, { icon, props }]) => (
          <Chip
            key={key}
            label={translate(key as ParticlePresetKey)}
            icon={toIconName(icon)}
            onPress={() =>
              updateElements({ props: { ...getDefaultValues(particleProperties), ...props } })
            }
          />
        ))}
      </ChipRow>
    </PropertyRow>
  );
}
