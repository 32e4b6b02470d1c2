import { tilemapProperties } from '@glowsmith/engine/catalog/elements/tilemap';
import type { ReactElement } from 'react';

import { Card } from '~/atoms/Card';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useTranslator } from '~/hooks/useTranslator';
import { sceneMessages } from '~/locales/scene';
import { ElementProperties } from '~/views/inspector/ElementProperties';
import { createFieldSection } from '~/views/inspector/elementSections';

const { tileset, tileSize, margin, spacing } = tilemapProperties.properties;
const TILESET_PROPERTIES = {
  ...tilemapProperties,
  properties: { tileset, tileSize, margin, spacing },
};
const PROPS_SECTION = createFieldSection('props');

/** Sets how the image is cut into tiles, without leaving the brush. */
export function TilesetSheet({
  elementId,
  onClose,
}: {
  elementId: string;
  onClose(): void;
}): ReactElement {
  const translate = useTranslator(sceneMessages);
  return (
    <ModalSheet title={translate('tilesetSettings')} onClose={onClose}>
      <Card>
        <ElementProperties
          elementIds={[elementId]}
          propertySet={TILESET_PROPERTIES}
          section={PROPS_SECTION}
        />
      </Card>
    </ModalSheet>
  );
}
