import { layoutMessages } from '@glowsmith/engine/locales/interfaceLayouts';
import {
  addSavedButton,
  isSavedButton,
  listWidgetPrefabRoots,
} from '@glowsmith/engine/ui/edits/savedButtons';
import type { ButtonPresetKey } from '@glowsmith/engine/ui/themes/buttonStyles';
import { BUTTON_PRESETS, deriveButtonStyle } from '@glowsmith/engine/ui/themes/buttonStyles';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '~/components/Screen';
import { Section } from '~/components/Section';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { interfaceMessages } from '~/locales/interface';

import { createRecordSample, createWidgetSample } from '../previews/samples';
import type { SampleChoice } from '../previews/SampleTile';
import { SampleTile } from '../previews/SampleTile';

const MIN_TILE_WIDTH = 150;

function ButtonTiles({ choices }: { choices: SampleChoice[] }): ReactElement {
  const [width, setWidth] = useState(0);
  const tileWidth = Math.floor(width / Math.max(1, Math.floor(width / MIN_TILE_WIDTH)));
  return (
    <View style={styles.tiles} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 &&
        choices.map((choice) => (
          <SampleTile key={choice.key} choice={choice} width={tileWidth} aspectRatio={1.8} />
        ))}
    </View>
  );
}

/** Lists the saved buttons, and the looks that a new one can start from. */
export function ButtonGallery({ onOpen }: { onOpen(prefabId: string): void }): ReactElement {
  const translate = useTranslator(interfaceMessages);
  const text = useTranslator(layoutMessages)('play');
  const applyEdit = useApplyEdit();
  const { store } = useProjectSession();
  const buttons = useProjectSelector((reader) =>
    listWidgetPrefabRoots(reader).filter(isSavedButton),
  );

  const savedChoices = buttons.map((button) => ({
    key: button.id,
    label: store.getRecord('prefab', button.containerId).name,
    sample: createRecordSample(store, button),
    onPress: () => onOpen(button.containerId),
  }));
  const presetChoices = (Object.keys(BUTTON_PRESETS) as ButtonPresetKey[]).map((key) => {
    const label = translate(`preset.${key}`);
    function startButton(): void {
      const prefabId = applyEdit((transaction) =>
        addSavedButton(transaction, label, text, BUTTON_PRESETS[key]),
      );
      if (prefabId) onOpen(prefabId);
    }
    return {
      key,
      label,
      sample: createWidgetSample({
        props: {
          widget: 'button',
          text,
          size: { x: 380, y: 124 },
          buttonStyle: deriveButtonStyle(BUTTON_PRESETS[key]),
        },
      }),
      onPress: startButton,
    };
  });
  return (
    <Screen isWide title={translate('buttonMaker')} subtitle={translate('buttonMakerHint')}>
      {savedChoices.length > 0 && (
        <Section title={translate('yourButtons')}>
          <ButtonTiles choices={savedChoices} />
        </Section>
      )}
      <Section title={translate('startFrom')}>
        <ButtonTiles choices={presetChoices} />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 } });
