import type { CatalogLabels } from '@glowsmith/engine/locales/catalog/catalogLabels';
import { createCatalogLabels } from '@glowsmith/engine/locales/catalog/catalogLabels';
import { useMemo } from 'react';

import { useLanguage } from '~/contexts/SettingsContext';

export function useCatalogLabels(): CatalogLabels {
  const language = useLanguage();
  return useMemo(() => createCatalogLabels(language), [language]);
}
