import { defineMessages } from '@glowsmith/engine/i18n/messages';

// U+200E keeps the symbols of C# and C++ after the letter in right-to-left text.
export const projectOptionMessages = defineMessages({
  '2d': { en: '2D', es: '2D', fr: '2D', pt: '2D', ru: '2D', ar: '2D' },
  '3d': { en: '3D', es: '3D', fr: '3D', pt: '3D', ru: '3D', ar: '3D' },
  blocks: { en: 'Blocks', es: 'Bloques', fr: 'Blocs', pt: 'Blocos', ru: 'Блоки', ar: 'كتل' },
  csharp: { en: 'C#', es: 'C#', fr: 'C#', pt: 'C#', ru: 'C#', ar: 'C#\u200E' },
  java: { en: 'Java', es: 'Java', fr: 'Java', pt: 'Java', ru: 'Java', ar: 'Java' },
  cpp: { en: 'C++', es: 'C++', fr: 'C++', pt: 'C++', ru: 'C++', ar: 'C++\u200E' },
  portrait: {
    en: 'Portrait',
    es: 'Vertical',
    fr: 'Portrait',
    pt: 'Retrato',
    ru: 'Книжная',
    ar: 'عمودي',
  },
  landscape: {
    en: 'Landscape',
    es: 'Horizontal',
    fr: 'Paysage',
    pt: 'Paisagem',
    ru: 'Альбомная',
    ar: 'أفقي',
  },
});
