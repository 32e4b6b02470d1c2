import { isLargeSelection } from '@glowsmith/engine/editor/largeSelection';
import type { ReactElement } from 'react';

import { NumberField } from '~/components/numbers/NumberField';
import { findCommonValue } from '~/components/properties/propertyControl';
import { PropertyRow } from '~/components/properties/PropertyRow';
import { SectionCard } from '~/components/SectionCard';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useGestureCallbacks } from '~/hooks/useGestureCallbacks';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { inspectorMessages } from '~/locales/inspector';
import { ReferenceChips } from '~/views/references/ReferenceChips';

import { useUpdateElements } from './useUpdateElements';

const MAX_LAYER = 9999;

export function GeneralCard({ elementIds }: { elementIds: readonly string[] }): ReactElement {
  const translate = useTranslator(inspectorMessages);
  const layerLabel = useCatalogLabels().getPropertyLabel('element', 'layer');
  const gestureCallbacks = useGestureCallbacks({ isDeferred: isLargeSelection(elementIds) });
  const updateElements = useUpdateElements(elementIds);
  const layer = useProjectSelector((store) =>
    findCommonValue(elementIds.map((id) => store.findRecord('element', id)?.layer)),
  );
  const commonTags = useProjectSelector((store) =>
    elementIds
      .map((id) => store.findRecord('element', id)?.tags ?? [])
      .reduce((tags, otherTags) => tags.filter((tag) => otherTags.includes(tag))),
  );
  return (
    <SectionCard title={translate('general')} icon="layers">
      <PropertyRow label={layerLabel}>
        <NumberField
          {...gestureCallbacks}
          label={layerLabel}
          value={layer ?? null}
          min={-MAX_LAYER}
          max={MAX_LAYER}
          isInteger
          onChange={(value) => updateElements({ layer: value })}
        />
      </PropertyRow>
      <PropertyRow label={translate('tags')}>
        <ReferenceChips
          label={translate('tags')}
          referenceType="tag"
          values={commonTags}
          onAdd={(tag) => updateElements(({ tags }) => ({ tags: [...new Set([...tags, tag])] }))}
          onRemove={(removedTag) =>
            updateElements(({ tags }) => ({ tags: tags.filter((tag) => tag !== removedTag) }))
          }
        />
      </PropertyRow>
    </SectionCard>
  );
}
