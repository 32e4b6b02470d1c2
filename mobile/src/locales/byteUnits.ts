import { defineMessages } from '@glowsmith/engine/i18n/messages';

export const byteUnitMessages = defineMessages({
  bytes: {
    en: '%{size} B',
    es: '%{size} B',
    fr: '%{size} o',
    pt: '%{size} B',
    ru: '%{size} Б',
    ar: '%{size} بايت',
  },
  kilobytes: {
    en: '%{size} KB',
    es: '%{size} KB',
    fr: '%{size} Ko',
    pt: '%{size} KB',
    ru: '%{size} КБ',
    ar: '%{size} ك.ب',
  },
  megabytes: {
    en: '%{size} MB',
    es: '%{size} MB',
    fr: '%{size} Mo',
    pt: '%{size} MB',
    ru: '%{size} МБ',
    ar: '%{size} م.ب',
  },
  gigabytes: {
    en: '%{size} GB',
    es: '%{size} GB',
    fr: '%{size} Go',
    pt: '%{size} GB',
    ru: '%{size} ГБ',
    ar: '%{size} غ.ب',
  },
});
