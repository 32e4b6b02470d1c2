import type { PaletteSection } from '@glowsmith/engine/blocks/blockPalette';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SectionChip } from './SectionChip';

type Section = PaletteSection | 'recent';

interface SectionChipsProps {
  sections: readonly Section[];
  selectedSection: Section | undefined;
  onSelect(section: Section): void;
}

/** A scrolling row of categories. The one that the palette opened at comes first, so it is in view. */
export function SectionChips({
  sections,
  selectedSection,
  onSelect,
}: SectionChipsProps): ReactElement {
  const [firstSection] = useState(selectedSection);
  const leadingSections = sections.filter(
    (section) => section === 'recent' || section === firstSection,
  );
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {[...new Set([...leadingSections, ...sections])].map((section) => (
          <SectionChip
            key={section}
            section={section}
            isSelected={section === selectedSection}
            onPress={() => onSelect(section)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { gap: 6, paddingHorizontal: 16, paddingBottom: 8 } });
