import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '~/atoms/Touchable';
import { ColorSwatch } from '~/components/color/ColorSwatch';
import { useTranslator } from '~/hooks/useTranslator';
import { toolsMessages } from '~/locales/tools';
import { MIN_TOUCH_SIZE, RADII } from '~/theme/theme';
import { createThemedStyles } from '~/theme/ThemeContext';

import { ScrollRow } from './ScrollRow';

interface PaletteRowProps {
  palette: readonly string[];
  /** -1 for none. */
  selectedIndex: number;
  onSelect(index: number): void;
  /** Icon buttons after the swatches, one for each row. */
  children: ReactNode;
  rowCount?: number;
}

export function PaletteRow({
  palette,
  selectedIndex,
  onSelect,
  children,
  rowCount = 1,
}: PaletteRowProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(toolsMessages);
  const columnCount = Math.ceil(palette.length / rowCount);
  return (
    <View style={styles.row}>
      <View style={styles.scroller}>
        <ScrollRow>
          <View style={[styles.swatches, { width: columnCount * MIN_TOUCH_SIZE }]}>
            {palette.map((color, index) => (
              <Touchable
                key={index}
                accessibilityLabel={translate('colorNamed', { color })}
                aria-selected={index === selectedIndex}
                onPress={() => onSelect(index)}
                style={[styles.swatch, index === selectedIndex && styles.selectedSwatch]}
              >
                <ColorSwatch color={color} size={34} />
              </Touchable>
            ))}
          </View>
        </ScrollRow>
      </View>
      <View>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  scroller: { flex: 1, overflow: 'hidden' },
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedSwatch: { borderColor: colors.accent },
}));
