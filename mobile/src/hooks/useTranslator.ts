import type { Translator } from '@glowsmith/engine/i18n/createTranslator';
import { createTranslator } from '@glowsmith/engine/i18n/createTranslator';
import type { MessageTable } from '@glowsmith/engine/i18n/messages';
import { useMemo } from 'react';

import { useLanguage } from '~/contexts/SettingsContext';

export function useTranslator<Table extends MessageTable>(messages: Table): Translator<Table> {
  const language = useLanguage();
  return useMemo(() => createTranslator(messages, language), [messages, language]);
}
