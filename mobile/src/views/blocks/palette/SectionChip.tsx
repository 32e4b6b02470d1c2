import type { PaletteSection } from '@glowsmith/engine/blocks/blockPalette';
import type { ReactElement } from 'react';

import { Chip } from '~/atoms/Chip';
import { useTranslator } from '~/hooks/useTranslator';
import { blockEditorMessages } from '~/locales/blocks';
import { useTheme } from '~/theme/ThemeContext';

import { SECTION_APPEARANCES } from '../blockAppearance';

interface SectionChipProps {
  section: PaletteSection | 'recent';
  isSelected?: boolean;
  onPress(): void;
}

export function SectionChip({ section, ...chipProps }: SectionChipProps): ReactElement {
  const translate = useTranslator(blockEditorMessages);
  const { isDark } = useTheme();
  const appearance = section === 'recent' ? undefined : SECTION_APPEARANCES[section];
  // As a stroke, a block color has too little contrast on a light chip.
  return (
    <Chip
      {...chipProps}
      label={translate(section)}
      icon={appearance?.icon ?? 'clock'}
      iconTint={appearance?.color}
      iconFill={isDark ? undefined : appearance?.color}
    />
  );
}
