import { translateMessage } from '@glowsmith/engine/i18n/createTranslator';
import type { Language } from '@glowsmith/engine/i18n/messages';

import { byteUnitMessages } from '~/locales/byteUnits';

const UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'] as const;

/** Writes a size such as "1.5 MB", where each unit is 1024 of the one before. */
export function formatByteCount(byteCount: number, language: Language): string {
  const unitIndex = Math.min(UNITS.length - 1, Math.floor(Math.log2(Math.max(1, byteCount)) / 10));
  const value = byteCount / 1024 ** unitIndex;
  const size = value.toLocaleString(language, { maximumFractionDigits: value < 100 ? 1 : 0 });
  return translateMessage(byteUnitMessages[UNITS[unitIndex]], language, { size });
}
