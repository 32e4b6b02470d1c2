import { animationProperties } from '@glowsmith/engine/catalog/elements/animation';
import type { ReactElement } from 'react';

import { ElementProperties } from './ElementProperties';
import { createFieldSection } from './elementSections';
import { InspectorCard } from './InspectorCard';
import { KeyframeClips } from './keyframes/KeyframeClips';
import { useUpdateElements } from './useUpdateElements';

const ANIMATION_SECTION = createFieldSection('animation');

export function AnimationCard({ elementIds }: { elementIds: readonly string[] }): ReactElement {
  const updateElements = useUpdateElements(elementIds);
  return (
    <InspectorCard
      propertySet={animationProperties}
      onRemove={() => updateElements({ animation: null })}
    >
      <ElementProperties
        elementIds={elementIds}
        propertySet={animationProperties}
        section={ANIMATION_SECTION}
      />
      {elementIds.length === 1 && <KeyframeClips key={elementIds[0]} elementId={elementIds[0]} />}
    </InspectorCard>
  );
}
