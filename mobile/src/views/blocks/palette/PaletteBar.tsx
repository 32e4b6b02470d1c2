import { PALETTE_SECTIONS } from '@glowsmith/engine/blocks/blockPalette';
import type { ReactElement } from 'react';
import { memo } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '~/atoms/Chip';
import { IconButton } from '~/atoms/IconButton';
import { useIsLandscape } from '~/hooks/useIsLandscape';
import { useTranslator } from '~/hooks/useTranslator';
import { blockEditorMessages } from '~/locales/blocks';
import { commonMessages } from '~/locales/common';
import { createThemedStyles } from '~/theme/ThemeContext';

import type { PaletteStart } from './PaletteSheet';
import { SectionChip } from './SectionChip';

interface PaletteBarProps {
  hasEvents: boolean;
  onOpen(start: PaletteStart): void;
}

/** Opens the palette at a category or at its search field. It is a row in portrait, and a grid in landscape. */
export const PaletteBar = memo(function PaletteBar({
  hasEvents,
  onOpen,
}: PaletteBarProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(blockEditorMessages);
  const translateCommon = useTranslator(commonMessages);
  const isLandscape = useIsLandscape();
  const sections = PALETTE_SECTIONS.filter(
    (section) => section !== 'math' && (hasEvents || section !== 'event'),
  );
  const chips = sections.map((section) => (
    <SectionChip key={section} section={section} onPress={() => onOpen(section)} />
  ));
  if (isLandscape) {
    return (
      <View style={styles.grid}>
        {[
          <Chip
            key="search"
            icon="search"
            label={translateCommon('search')}
            onPress={() => onOpen('search')}
          />,
          ...chips,
        ].map((chip) => (
          <View key={chip.key} style={styles.cell}>
            {chip}
          </View>
        ))}
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {chips}
      </ScrollView>
      <IconButton
        icon="search"
        accessibilityLabel={translate('searchBlocks')}
        onPress={() => onOpen('search')}
        style={styles.search}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 8, paddingEnd: 8 },
  chips: { gap: 6, paddingStart: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, padding: 8 },
  cell: { minWidth: '40%', flexGrow: 1 },
  search: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
}));
