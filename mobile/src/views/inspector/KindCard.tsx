import type { ElementKind } from '@glowsmith/engine/catalog/elements/elementKinds';
import { propertiesByKind } from '@glowsmith/engine/catalog/elements/elementKinds';
import type { ReactElement } from 'react';

import { CanvasEditButton } from './CanvasEditButton';
import { ElementProperties } from './ElementProperties';
import { createFieldSection } from './elementSections';
import { InspectorCard } from './InspectorCard';
import { ParticlePresets } from './ParticlePresets';

const PROPS_SECTION = createFieldSection('props');

/** The properties that elements of one kind have. */
export function KindCard({
  elementIds,
  kind,
}: {
  elementIds: readonly string[];
  kind: ElementKind;
}): ReactElement {
  return (
    <InspectorCard propertySet={propertiesByKind[kind]}>
      {kind === 'particles' && <ParticlePresets elementIds={elementIds} />}
      {kind === 'tilemap' && elementIds.length === 1 && (
        <CanvasEditButton target={{ type: 'tiles', elementId: elementIds[0] }} />
      )}
      <ElementProperties
        elementIds={elementIds}
        propertySet={propertiesByKind[kind]}
        section={PROPS_SECTION}
      />
    </InspectorCard>
  );
}
