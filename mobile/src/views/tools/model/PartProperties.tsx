import { transformProperties } from '@glowsmith/engine/catalog/elements/transform';
import type { Transform } from '@glowsmith/engine/project/records/element';
import { updateSelectedParts } from '@glowsmith/engine/tools/model/modelCommands';
import type { Part } from '@glowsmith/engine/tools/model/modelDocument';
import { FINISH_KEYS, SEGMENT_COUNTS } from '@glowsmith/engine/tools/model/modelDocument';
import type { ModelEditor } from '@glowsmith/engine/tools/model/ModelEditor';
import { DEFAULT_PALETTE } from '@glowsmith/engine/tools/palette';
import type { ReactElement } from 'react';

import { IconButton } from '~/atoms/IconButton';
import { SegmentedControl } from '~/atoms/SegmentedControl';
import { Switch } from '~/atoms/Switch';
import { findCommonValue } from '~/components/properties/propertyControl';
import { PropertyList } from '~/components/properties/PropertyList';
import { PropertyRow } from '~/components/properties/PropertyRow';
import { SectionCard } from '~/components/SectionCard';
import { useDialogs } from '~/contexts/DialogContext';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useTranslator } from '~/hooks/useTranslator';
import { modelMakerMessages } from '~/locales/modelMaker';
import { toolsMessages } from '~/locales/tools';

import { PaletteRow } from '../frame/PaletteRow';

const MESSAGES = { ...toolsMessages, ...modelMakerMessages };

interface PartPropertiesProps {
  editor: ModelEditor;
  /** The selected parts. There is at least one. */
  parts: readonly Part[];
}

export function AppearanceCard({ editor, parts }: PartPropertiesProps): ReactElement {
  const translate = useTranslator(MESSAGES);
  const { promptColor } = useDialogs();
  const { shape, color, isSmooth } = parts[0];
  const isRound =
    parts.length === 1 && shape.type !== 'mesh' && shape.type !== 'box' && shape.type !== 'wedge';
  const updateParts = (changes: Partial<Part>): void => updateSelectedParts(editor, () => changes);

  async function pickColor(): Promise<void> {
    const pickedColor = await promptColor({ title: translate('color'), value: color });
    if (pickedColor) updateParts({ color: pickedColor });
  }

  return (
    <SectionCard title={translate('appearance')} icon="palette">
      <PaletteRow
        palette={DEFAULT_PALETTE}
        selectedIndex={DEFAULT_PALETTE.findIndex((candidate) =>
          parts.every((part) => part.color === candidate),
        )}
        onSelect={(index) => updateParts({ color: DEFAULT_PALETTE[index] })}
      >
        <IconButton
          icon="pipette"
          accessibilityLabel={translate('otherColor')}
          onPress={pickColor}
        />
      </PaletteRow>
      <SegmentedControl
        accessibilityLabel={translate('finish')}
        options={FINISH_KEYS.map((value) => ({ value, label: translate(value) }))}
        value={findCommonValue(parts.map(({ finish }) => finish)) ?? null}
        onChange={(finish) => updateParts({ finish })}
      />
      {isRound && (
        <PropertyRow label={translate('detail')}>
          <SegmentedControl
            accessibilityLabel={translate('detail')}
            options={SEGMENT_COUNTS.map((value) => ({ value, label: `${value}` }))}
            value={shape.segmentCount}
            onChange={(segmentCount) => updateParts({ shape: { ...shape, segmentCount } })}
          />
        </PropertyRow>
      )}
      <PropertyRow label={translate('smooth')} layout="trailing">
        <Switch
          accessibilityLabel={translate('smooth')}
          value={isSmooth}
          onChange={(value) => updateParts({ isSmooth: value })}
        />
      </PropertyRow>
    </SectionCard>
  );
}

export function TransformCard({ editor, parts }: PartPropertiesProps): ReactElement {
  const labels = useCatalogLabels();
  const { beginGesture, commitGesture } = editor.history;
  return (
    <SectionCard title={labels.getSetLabel(transformProperties.key)} icon="move">
      <PropertyList
        propertySet={transformProperties}
        dimension="3d"
        valueSets={parts.map(({ transform }) => transform)}
        gestureCallbacks={{ onGestureBegin: beginGesture, onGestureCommit: commitGesture }}
        onChange={(key, update) =>
          updateSelectedParts(editor, ({ transform }) => ({
            transform: { ...transform, [key]: update(transform[key as keyof Transform]) },
          }))
        }
      />
    </SectionCard>
  );
}
