import type { FontStyle } from '@glowsmith/engine/project/records/interfaceStyles';
import { FONT_PRESETS } from '@glowsmith/engine/tools/font/fontTool';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Touchable } from '~/atoms/Touchable';
import { useTranslator } from '~/hooks/useTranslator';
import { fontMakerMessages } from '~/locales/fontMaker';
import { RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { ScrollRow } from '../frame/ScrollRow';
import { FontSample } from '~/views/files/previews/FontSample';
import { DARK_BACKDROP } from './FontStage';

const PRESET_KEYS = Object.keys(FONT_PRESETS) as (keyof typeof FONT_PRESETS)[];

export function FontPresets({
  fontStyle,
  onSelect,
}: {
  fontStyle: FontStyle;
  onSelect(style: FontStyle): void;
}): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(fontMakerMessages);
  return (
    <ScrollRow>
      {PRESET_KEYS.map((key) => {
        const isSelected = FONT_PRESETS[key] === fontStyle;
        return (
          <Touchable
            key={key}
            accessibilityLabel={translate(key)}
            aria-selected={isSelected}
            onPress={() => onSelect(FONT_PRESETS[key])}
            style={styles.tile}
          >
            <View style={[styles.picture, isSelected && styles.selectedPicture]}>
              <FontSample fontStyle={FONT_PRESETS[key]} fontSize={26} />
            </View>
            <AppText variant="caption" color={isSelected ? 'accent' : 'mutedText'} align="center">
              {translate(key)}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { width: 74, gap: 2 },
  picture: {
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: DARK_BACKDROP,
    backgroundColor: DARK_BACKDROP,
  },
  selectedPicture: { borderColor: colors.accent },
}));
