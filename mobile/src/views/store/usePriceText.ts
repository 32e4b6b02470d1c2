import type { Listing } from '@glowsmith/engine/store/responses';

import { useLanguage } from '~/contexts/SettingsContext';
import { useTranslator } from '~/hooks/useTranslator';
import { storeMessages } from '~/locales/store';

export function usePriceText({ priceCents, currency }: Listing): string {
  const translate = useTranslator(storeMessages);
  const language = useLanguage();
  return priceCents === 0
    ? translate('free')
    : (priceCents / 100).toLocaleString(language, { style: 'currency', currency });
}
