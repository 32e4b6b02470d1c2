import { bodyProperties } from '@glowsmith/engine/catalog/elements/body';
import type { ReactElement, ReactNode } from 'react';

import { OptionRow } from '~/components/properties/OptionRow';
import { findCommonValue } from '~/components/properties/propertyControl';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useProjectSelector } from '~/hooks/useProjectSelector';

import { CanvasEditButton } from './CanvasEditButton';
import { ElementProperties } from './ElementProperties';
import { createFieldSection } from './elementSections';
import { InspectorCard } from './InspectorCard';
import { useUpdateElements } from './useUpdateElements';

const BODY_SECTION = createFieldSection('body');

export function BodyCard({ elementIds }: { elementIds: readonly string[] }): ReactElement {
  const labels = useCatalogLabels();
  const updateElements = useUpdateElements(elementIds);
  const groupNames = useProjectSelector((store) => store.getProject().collisionGroups);
  const bodies = useProjectSelector((store) =>
    elementIds.map((id) => store.findRecord('element', id)?.body),
  );

  function renderProperty(key: string): ReactNode {
    if (key !== 'collisionGroup') return undefined;
    return (
      groupNames.length > 1 && (
        <OptionRow
          label={labels.getPropertyLabel(bodyProperties.key, key)}
          options={groupNames.map((label, index) => ({ value: String(index), label }))}
          value={findCommonValue(bodies.map((body) => String(body?.collisionGroup)))}
          onChange={(index) => updateElements({ body: { collisionGroup: Number(index) } })}
        />
      )
    );
  }

  return (
    <InspectorCard propertySet={bodyProperties} onRemove={() => updateElements({ body: null })}>
      <ElementProperties
        elementIds={elementIds}
        propertySet={bodyProperties}
        section={BODY_SECTION}
        renderProperty={renderProperty}
      />
      {elementIds.length === 1 && bodies[0]?.shape !== 'mesh' && (
        <CanvasEditButton target={{ type: 'collider', elementId: elementIds[0] }} />
      )}
    </InspectorCard>
  );
}
