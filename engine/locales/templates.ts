import { defineMessages } from '../i18n/messages';

export const templateMessages = defineMessages({
  mainSceneName: {
    en: 'Main',
    es: 'Principal',
    fr: 'Principale',
    pt: 'Principal',
    ru: 'Главная',
    ar: 'الرئيسي',
  },
  'falling-box': {
    en: 'Falling box',
    es: 'Caja que cae',
    fr: 'Caisse qui tombe',
    pt: 'Caixa caindo',
    ru: 'Падающий ящик',
    ar: 'الصندوق الساقط',
  },
  'falling-box.description': {
    en: 'A box, a floor and gravity.',
    es: 'Una caja, un suelo y la gravedad.',
    fr: 'Une caisse, un sol et la gravité.',
    pt: 'Uma caixa, um chão e a gravidade.',
    ru: 'Ящик, пол и гравитация.',
    ar: 'صندوق وأرضية وجاذبية.',
  },
  'falling-box.box': { en: 'Box', es: 'Caja', fr: 'Caisse', pt: 'Caixa', ru: 'Ящик', ar: 'صندوق' },
  'falling-box.floor': { en: 'Floor', es: 'Suelo', fr: 'Sol', pt: 'Chão', ru: 'Пол', ar: 'أرضية' },
});
