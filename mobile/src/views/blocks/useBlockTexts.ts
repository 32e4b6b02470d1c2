import { BlockTexts } from '@glowsmith/engine/blocks/BlockTexts';
import type { Language } from '@glowsmith/engine/i18n/messages';

import { useLanguage } from '~/contexts/SettingsContext';

const textsByLanguage: Partial<Record<Language, BlockTexts>> = {};

export function useBlockTexts(): BlockTexts {
  const language = useLanguage();
  return getBlockTexts(language);
}

function getBlockTexts(language: Language): BlockTexts {
  return (textsByLanguage[language] ??= new BlockTexts(language));
}
