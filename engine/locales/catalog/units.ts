import { defineMessages } from '../../i18n/messages';

export const unitMessages = defineMessages({
  meters: { en: 'm', es: 'm', fr: 'm', pt: 'm', ru: 'м', ar: 'م' },
  degrees: { en: '°', es: '°', fr: '°', pt: '°', ru: '°', ar: '°' },
  seconds: { en: 's', es: 's', fr: 's', pt: 's', ru: 'с', ar: 'ث' },
  kilograms: { en: 'kg', es: 'kg', fr: 'kg', pt: 'kg', ru: 'кг', ar: 'كغ' },
  pixels: { en: 'px', es: 'px', fr: 'px', pt: 'px', ru: 'пкс', ar: 'بكسل' },
  hertz: { en: 'Hz', es: 'Hz', fr: 'Hz', pt: 'Hz', ru: 'Гц', ar: 'هرتز' },
  perSecond: { en: '/s', es: '/s', fr: '/s', pt: '/s', ru: '/с', ar: '/ث' },
  metersPerSecond: { en: 'm/s', es: 'm/s', fr: 'm/s', pt: 'm/s', ru: 'м/с', ar: 'م/ث' },
  metersPerSecondSquared: {
    en: 'm/s²',
    es: 'm/s²',
    fr: 'm/s²',
    pt: 'm/s²',
    ru: 'м/с²',
    ar: 'م/ث²',
  },
  degreesPerSecond: { en: '°/s', es: '°/s', fr: '°/s', pt: '°/s', ru: '°/с', ar: '°/ث' },
  newtons: { en: 'N', es: 'N', fr: 'N', pt: 'N', ru: 'Н', ar: 'نيوتن' },
});
