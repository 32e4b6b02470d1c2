import type { Language } from '@glowsmith/engine/i18n/messages';
import dayjs from 'dayjs';
import 'dayjs/locale/ar';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/pt';
import 'dayjs/locale/ru';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

/** Describes a past time, as in "2 minutes ago". A time after `now` counts as now. */
export function formatRelativeTime(
  timestamp: number,
  language: Language,
  now = Date.now(),
): string {
  return dayjs(Math.min(timestamp, now)).locale(language).from(now);
}
