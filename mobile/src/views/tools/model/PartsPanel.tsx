import { countTriangles } from '@glowsmith/engine/tools/model/faceMesh';
import { addPrimitive } from '@glowsmith/engine/tools/model/modelCommands';
import { MODEL_PRIMITIVES } from '@glowsmith/engine/tools/model/modelDocument';
import type { ModelEditor } from '@glowsmith/engine/tools/model/ModelEditor';
import { getShapeMesh } from '@glowsmith/engine/tools/model/partGeometry';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '~/atoms/AppText';
import { Chip } from '~/atoms/Chip';
import { ChipRow } from '~/components/ChipRow';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useTranslator } from '~/hooks/useTranslator';
import { modelMakerMessages } from '~/locales/modelMaker';

import { PanelHeading } from '../frame/PanelHeading';
import { TileRow } from '../frame/TileRow';
import { useEditorValue } from '../frame/useEditorValue';
import { useToolCommand } from '../frame/useToolCommand';
import { PartActions } from './PartActions';
import { AppearanceCard, TransformCard } from './PartProperties';

const SHAPE_ICONS = {
  box: 'box',
  sphere: 'globe',
  cylinder: 'cylinder',
  cone: 'cone',
  torus: 'torus',
  wedge: 'triangle-right',
  mesh: 'shapes',
} as const;

/** Reaches a part that others hide on the canvas. */
function PartList({ editor }: { editor: ModelEditor }): ReactElement | null {
  const translate = useTranslator(modelMakerMessages);
  const labels = useCatalogLabels();
  const parts = useStore(editor.history.state, ({ committedDocument }) => committedDocument.parts);
  const selectedIds = useStore(editor.selection, ({ partIds }) => partIds);
  if (parts.length === 0) return null;
  const total = parts.reduce((count, { shape }) => count + countTriangles(getShapeMesh(shape)), 0);
  return (
    <>
      <PanelHeading title={translate('parts')}>
        <AppText variant="caption" color="mutedText">
          {translate('triangleCount', { total })}
        </AppText>
      </PanelHeading>
      <ChipRow>
        {parts.map((part, index) => (
          <Chip
            key={part.id}
            label={`${part.shape.type === 'mesh' ? translate('customShape') : labels.getOptionLabel('mesh', part.shape.type)} ${index + 1}`}
            icon={SHAPE_ICONS[part.shape.type]}
            iconTint={part.color}
            isSelected={selectedIds.includes(part.id)}
            onPress={() => editor.pickPart(part)}
          />
        ))}
      </ChipRow>
      <AppText variant="caption" color="mutedText">
        {translate('selectHint')}
      </AppText>
    </>
  );
}

function SelectionControls({ editor }: { editor: ModelEditor }): ReactElement | null {
  const parts = useEditorValue(editor, () => editor.listSelectedParts());
  if (parts.length === 0) return null;
  return (
    <>
      <PartActions editor={editor} parts={parts} />
      <AppearanceCard editor={editor} parts={parts} />
      {parts.length === 1 && <TransformCard editor={editor} parts={parts} />}
    </>
  );
}

export function PartsPanel({ editor }: { editor: ModelEditor }): ReactElement {
  const translate = useTranslator(modelMakerMessages);
  const labels = useCatalogLabels();
  const runCommand = useToolCommand();
  const tiles = MODEL_PRIMITIVES.map((primitive) => ({
    label: labels.getOptionLabel('mesh', primitive),
    icon: SHAPE_ICONS[primitive],
    onPress: () => runCommand(() => addPrimitive(editor, primitive)),
  }));
  return (
    <>
      <PanelHeading title={translate('addShape')} />
      <TileRow tiles={tiles} />
      <SelectionControls editor={editor} />
      <PartList editor={editor} />
    </>
  );
}
