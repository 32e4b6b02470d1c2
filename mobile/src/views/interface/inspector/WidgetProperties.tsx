import type { WidgetProps } from '@glowsmith/engine/catalog/elements/widget';
import { widgetProperties } from '@glowsmith/engine/catalog/elements/widget';
import type { ReactElement, ReactNode } from 'react';

import { ElementProperties } from '~/views/inspector/ElementProperties';
import { createFieldSection } from '~/views/inspector/elementSections';

import { AnchorGrid } from './AnchorGrid';
import { ButtonDesignRow } from './ButtonDesignRow';
import { IconRow } from './IconRow';

const PROPS_SECTION = createFieldSection('props');

/** The rows of those of `keys` that apply to the widgets. */
export function WidgetProperties({
  elementIds,
  keys,
}: {
  elementIds: readonly string[];
  keys: readonly (keyof WidgetProps)[];
}): ReactElement {
  const properties = Object.fromEntries(keys.map((key) => [key, widgetProperties.properties[key]]));
  function renderProperty(key: string): ReactNode {
    if (key === 'anchor') return <AnchorGrid elementIds={elementIds} />;
    if (key === 'icon') return <IconRow elementIds={elementIds} />;
    return key === 'buttonStyle' && elementIds.length === 1 ? (
      <ButtonDesignRow elementId={elementIds[0]} />
    ) : undefined;
  }
  return (
    <ElementProperties
      elementIds={elementIds}
      propertySet={{ ...widgetProperties, properties }}
      section={PROPS_SECTION}
      renderProperty={renderProperty}
    />
  );
}
