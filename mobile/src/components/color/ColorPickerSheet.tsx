import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '~/atoms/Button';
import { DirectionView } from '~/atoms/DirectionView';
import { TextField } from '~/atoms/TextField';
import { Touchable } from '~/atoms/Touchable';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useTranslator } from '~/hooks/useTranslator';
import { useIsCompactHeight } from '~/hooks/useWindowClass';
import { colorPickerMessages } from '~/locales/colorPicker';
import { commonMessages } from '~/locales/common';
import { MIN_TOUCH_SIZE } from '~/theme/theme';

import { ColorSurface } from './ColorSurface';
import { ColorSwatch } from './ColorSwatch';
import type { HsvColor } from './hsvColor';
import { convertHexToHsv, convertHsvToHex, normalizeHexColor } from './hsvColor';

const HUE_STOPS = ['#F00', '#FF0', '#0F0', '#0FF', '#00F', '#F0F', '#F00'].map((color) => ({
  color,
}));
const PRESET_COLORS = [
  '#FFFFFF',
  '#93A7B5',
  '#0B1218',
  '#A9714B',
  '#FF5C6C',
  '#FF9F43',
  '#FFD23F',
  '#6BCB5F',
  '#2EC4B6',
  '#87FBFF',
  '#5AB0F2',
  '#3D6BF5',
  '#7C5CFF',
  '#FF7AB8',
];

export interface ColorPickerOptions {
  title: string;
  /** `#RRGGBB` or `#RRGGBBAA`. */
  value: string;
  hasAlpha?: boolean;
}

export function ColorPickerSheet({
  title,
  value,
  hasAlpha = false,
  onClose,
}: ColorPickerOptions & { onClose(color: string | null): void }): ReactElement {
  const translate = useTranslator(colorPickerMessages);
  const translateCommon = useTranslator(commonMessages);
  const isSideBySide = useIsCompactHeight();
  const [color, setColor] = useState(() => convertHexToHsv(value));
  const [typedText, setTypedText] = useState<string | null>(null);
  const opaqueColor = convertHsvToHex({ ...color, alpha: 1 });
  const hexColor = hasAlpha ? convertHsvToHex(color) : opaqueColor;
  const hueColor = convertHsvToHex({ hue: color.hue, saturation: 1, brightness: 1, alpha: 1 });
  const isTextInvalid = typedText !== null && normalizeHexColor(typedText) === null;

  function updateColor(changes: Partial<HsvColor>): void {
    setColor({ ...color, ...changes });
    setTypedText(null);
  }

  function changeText(text: string): void {
    const typedColor = normalizeHexColor(text);
    if (typedColor) setColor(convertHexToHsv(typedColor));
    setTypedText(text);
  }

  const doneButton = (
    <Button
      variant="filled"
      label={translateCommon('done')}
      isDisabled={isTextInvalid}
      onPress={() => onClose(hexColor)}
    />
  );
  const presets = (
    <View style={styles.presets}>
      {PRESET_COLORS.map((presetColor) => (
        <Touchable
          key={presetColor}
          accessibilityLabel={presetColor}
          onPress={() => updateColor({ ...convertHexToHsv(presetColor), alpha: color.alpha })}
          style={[styles.swatchTarget, styles.preset]}
        >
          <ColorSwatch color={presetColor} size={36} />
        </Touchable>
      ))}
    </View>
  );
  return (
    <ModalSheet title={title} onClose={() => onClose(null)} footer={!isSideBySide && doneButton}>
      <View style={isSideBySide ? styles.columns : styles.column}>
        <View style={[styles.column, isSideBySide && styles.fields]}>
          <TextField
            isCode
            isLabelHidden
            label={translate('hexCode')}
            value={typedText ?? hexColor}
            onChangeText={changeText}
            errorText={isTextInvalid ? translate('invalidHexCode') : null}
            trailing={
              <View style={styles.swatchTarget}>
                <ColorSwatch color={hexColor} />
              </View>
            }
          />
          {isSideBySide && presets}
          {isSideBySide && doneButton}
        </View>
        <DirectionView direction="ltr" style={[styles.surfaces, isSideBySide && styles.fill]}>
          <ColorSurface
            accessibilityLabel={translate('shade')}
            height={148}
            hasShade
            stops={[{ color: 'white' }, { color: hueColor }]}
            thumbColor={opaqueColor}
            thumbPosition={{ x: color.saturation, y: 1 - color.brightness }}
            onChange={({ x, y }) => updateColor({ saturation: x, brightness: 1 - y })}
          />
          <ColorSurface
            accessibilityLabel={translate('hue')}
            height={MIN_TOUCH_SIZE}
            stops={HUE_STOPS}
            thumbColor={hueColor}
            thumbPosition={{ x: color.hue, y: 0.5 }}
            onChange={({ x }) => updateColor({ hue: x })}
          />
          {hasAlpha && (
            <ColorSurface
              accessibilityLabel={translate('opacity')}
              height={MIN_TOUCH_SIZE}
              stops={[{ color: opaqueColor, opacity: 0.05 }, { color: opaqueColor }]}
              thumbColor={hexColor}
              thumbPosition={{ x: color.alpha, y: 0.5 }}
              onChange={({ x }) => updateColor({ alpha: x })}
            />
          )}
        </DirectionView>
        {!isSideBySide && presets}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: 16 },
  column: { gap: 12 },
  fields: { width: 7 * MIN_TOUCH_SIZE + 1 },
  fill: { flex: 1 },
  surfaces: { gap: 10 },
  presets: { flexDirection: 'row', flexWrap: 'wrap' },
  preset: { width: '14.28%' },
  swatchTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
