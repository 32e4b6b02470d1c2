import type { ButtonState, ButtonStyle } from '@glowsmith/engine/catalog/elements/boxStyle';
import { boxStyleProperties, BUTTON_STATES } from '@glowsmith/engine/catalog/elements/boxStyle';
import { updateElement } from '@glowsmith/engine/project/edits/elementEdits';
import type { WidgetRecord } from '@glowsmith/engine/ui/edits/widgetEdits';
import { updateButtonStyle } from '@glowsmith/engine/ui/themes/buttonStyles';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Button } from '~/atoms/Button';
import { SegmentedControl } from '~/atoms/SegmentedControl';
import { Screen } from '~/components/Screen';
import { SectionCard } from '~/components/SectionCard';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useIsLandscape } from '~/hooks/useIsLandscape';
import { useTranslator } from '~/hooks/useTranslator';
import { interfaceMessages } from '~/locales/interface';

import { WidgetProperties } from '../inspector/WidgetProperties';
import { SampleCanvas } from '../previews/SampleCanvas';
import { createWidgetSample } from '../previews/samples';
import { StyleProperties } from '../theme/StyleProperties';
import { ButtonActions } from './ButtonActions';

const LABEL_KEYS = ['text', 'icon', 'image', 'fontFamily', 'font', 'fontSize', 'size'] as const;
/** In interface units. A small button is shown at its size in a game, not magnified. */
const MIN_PREVIEW_SIZE = { x: 760, y: 260 };

interface ButtonEditorProps {
  /** The root of the saved button's prefab. */
  button: WidgetRecord;
  buttonStyle: ButtonStyle;
  onBack(): void;
  /** Absent if the button was opened from a scene, which has it already. */
  onAddToScene?(): void;
}

export function ButtonEditor({
  button,
  buttonStyle,
  onBack,
  onAddToScene,
}: ButtonEditorProps): ReactElement {
  const translate = useTranslator(interfaceMessages);
  const labels = useCatalogLabels();
  const isLandscape = useIsLandscape();
  const [state, setState] = useState<ButtonState>('normal');
  const [isHeld, setIsHeld] = useState(false);
  const { widgets, size } = createWidgetSample({
    props: { ...button.props, isDisabled: state === 'disabled' },
    isPressed: isHeld || state === 'pressed',
  });
  const sample = {
    widgets,
    size: { x: Math.max(size.x, MIN_PREVIEW_SIZE.x), y: Math.max(size.y, MIN_PREVIEW_SIZE.y) },
  };
  const addButton = onAddToScene && (
    <Button variant="filled" icon="plus" label={translate('addToScene')} onPress={onAddToScene} />
  );
  return (
    <Screen
      title={button.name}
      subtitle={translate('autosaved')}
      actions={<ButtonActions button={button} />}
      onBack={onBack}
      isScrollable={false}
      footer={!isLandscape && addButton}
    >
      <View style={[styles.fill, isLandscape && styles.row]}>
        <View style={[styles.preview, isLandscape && styles.fill]}>
          {/* Unlike a Touchable it does not dim, because the sample shows the press itself. */}
          <Pressable
            role="button"
            aria-label={translate('tryButton')}
            onPressIn={() => setIsHeld(true)}
            onPressOut={() => setIsHeld(false)}
            style={isLandscape ? styles.fill : styles.portraitSample}
          >
            <SampleCanvas sample={sample} style={styles.fill} />
          </Pressable>
          <SegmentedControl<ButtonState>
            accessibilityLabel={translate('state')}
            options={BUTTON_STATES.map((value) => ({ value, label: translate(value) }))}
            value={state}
            onChange={setState}
          />
          {isLandscape && addButton}
        </View>
        <ScrollView
          style={styles.fill}
          contentContainerStyle={styles.cards}
          keyboardShouldPersistTaps="handled"
        >
          <SectionCard
            title={`${labels.getSetLabel('boxStyle')} · ${translate(state)}`}
            icon="paintbrush"
          >
            <StyleProperties
              propertySet={boxStyleProperties}
              values={buttonStyle[state]}
              onChange={(transaction, values) =>
                updateElement(transaction, button.id, {
                  props: { buttonStyle: updateButtonStyle(buttonStyle, state, values) },
                })
              }
            />
          </SectionCard>
          <SectionCard title={translate('labelAndIcon')} icon="type">
            <WidgetProperties elementIds={[button.id]} keys={LABEL_KEYS} />
          </SectionCard>
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  preview: { gap: 8, paddingHorizontal: 16, paddingBottom: 8 },
  portraitSample: { height: 150 },
  cards: { gap: 8, paddingHorizontal: 16, paddingBottom: 16 },
});
