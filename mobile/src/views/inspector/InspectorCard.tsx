import type { PropertySet } from '@glowsmith/engine/catalog/propertyDeclarations';
import type { ReactElement, ReactNode } from 'react';

import { toIconName } from '~/atoms/Icon';
import { IconButton } from '~/atoms/IconButton';
import { Switch } from '~/atoms/Switch';
import { SectionCard } from '~/components/SectionCard';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useTranslator } from '~/hooks/useTranslator';
import { inspectorMessages } from '~/locales/inspector';

interface InspectorCardProps {
  propertySet: Pick<PropertySet, 'key' | 'icon'>;
  /** Replaces the property set's label. */
  title?: string;
  isInitiallyExpanded?: boolean;
  enabledSwitch?: { value: boolean; onChange(isEnabled: boolean): void };
  onRemove?(): void;
  children: ReactNode;
}

export function InspectorCard({
  propertySet,
  title,
  enabledSwitch,
  onRemove,
  ...cardProps
}: InspectorCardProps): ReactElement {
  const translate = useTranslator(inspectorMessages);
  const labels = useCatalogLabels();
  const name = title ?? labels.getSetLabel(propertySet.key);
  return (
    <SectionCard
      {...cardProps}
      title={name}
      icon={toIconName(propertySet.icon)}
      trailing={
        <>
          {enabledSwitch && (
            <Switch {...enabledSwitch} accessibilityLabel={translate('enableSection', { name })} />
          )}
          {onRemove && (
            <IconButton
              icon="x"
              color="mutedText"
              accessibilityLabel={translate('removeSection', { name })}
              onPress={onRemove}
            />
          )}
        </>
      }
    />
  );
}
