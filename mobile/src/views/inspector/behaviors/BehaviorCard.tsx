import { getBehaviorDefaults } from '@glowsmith/engine/behaviors/behaviorDeclarations';
import { findBehavior } from '@glowsmith/engine/behaviors/behaviorRegistry';
import type { PropertyDeclaration } from '@glowsmith/engine/catalog/propertyDeclarations';
import { findPositionConflict } from '@glowsmith/engine/project/edits/behaviorEdits';
import type { BehaviorInstance } from '@glowsmith/engine/project/records/element';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '~/atoms/AppText';
import { Banner } from '~/components/Banner';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { inspectorMessages } from '~/locales/inspector';

import { CanvasEditButton } from '../CanvasEditButton';
import { ElementProperties } from '../ElementProperties';
import { createAttachmentSection } from '../elementSections';
import { InspectorCard } from '../InspectorCard';
import { useUpdateElements } from '../useUpdateElements';

export function BehaviorCard({
  elementId,
  behavior: { id, behaviorKey, enabled },
}: {
  elementId: string;
  behavior: BehaviorInstance;
}): ReactElement {
  const { store } = useProjectSession();
  const translate = useTranslator(inspectorMessages);
  const translateCommon = useTranslator(commonMessages);
  const { getSetLabel } = useCatalogLabels();
  const updateElements = useUpdateElements([elementId]);
  const declaration = findBehavior(behaviorKey);
  const conflict = useProjectSelector((reader) => {
    const element = reader.findRecord('element', elementId);
    return element && declaration && enabled
      ? findPositionConflict(element, declaration, id)
      : undefined;
  });
  const removeBehavior = (): void => updateElements({ behaviors: [{ id, isRemoved: true }] });
  if (!declaration)
    return (
      <Banner
        tone="error"
        message={translate('unknownBehavior')}
        action={{ label: translateCommon('remove'), onPress: removeBehavior }}
      />
    );

  function renderProperty(property: string, propertyDeclaration: PropertyDeclaration): ReactNode {
    if (propertyDeclaration.type !== 'points') return undefined;
    return (
      <CanvasEditButton
        target={{
          type: 'points',
          elementId,
          behaviorId: id,
          property,
          defaultPoints: propertyDeclaration.default,
        }}
      />
    );
  }

  return (
    <InspectorCard
      propertySet={declaration}
      onRemove={removeBehavior}
      enabledSwitch={{
        value: enabled,
        onChange: (isEnabled) => updateElements({ behaviors: [{ id, enabled: isEnabled }] }),
      }}
    >
      <AppText variant="caption" color="mutedText">
        {getSetLabel(`${behaviorKey}.description`)}
      </AppText>
      {conflict && (
        <Banner
          tone="warning"
          message={translate('positionConflict', { name: getSetLabel(conflict.key) })}
        />
      )}
      <ElementProperties
        elementIds={[elementId]}
        propertySet={declaration}
        section={createAttachmentSection('behaviors', id)}
        defaultValues={getBehaviorDefaults(declaration, store.getProject().dimension)}
        renderProperty={renderProperty}
      />
    </InspectorCard>
  );
}
