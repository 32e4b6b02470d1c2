import { defineMessages } from '@glowsmith/engine/i18n/messages';

export const colorPickerMessages = defineMessages({
  hexCode: {
    en: 'Color code',
    es: 'Código de color',
    fr: 'Code couleur',
    pt: 'Código da cor',
    ru: 'Код цвета',
    ar: 'رمز اللون',
  },
  invalidHexCode: {
    en: 'Enter a code such as #FF9F43.',
    es: 'Escribe un código como #FF9F43.',
    fr: 'Saisissez un code comme #FF9F43.',
    pt: 'Digite um código como #FF9F43.',
    ru: 'Введите код вида #FF9F43.',
    ar: 'أدخل رمزًا مثل FF9F43.',
  },
  shade: {
    en: 'Saturation and brightness',
    es: 'Saturación y brillo',
    fr: 'Saturation et luminosité',
    pt: 'Saturação e brilho',
    ru: 'Насыщенность и яркость',
    ar: 'التشبع والسطوع',
  },
  hue: { en: 'Hue', es: 'Tono', fr: 'Teinte', pt: 'Matiz', ru: 'Оттенок', ar: 'درجة اللون' },
  opacity: {
    en: 'Opacity',
    es: 'Opacidad',
    fr: 'Opacité',
    pt: 'Opacidade',
    ru: 'Непрозрачность',
    ar: 'العتامة',
  },
});
