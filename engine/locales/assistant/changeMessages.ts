import { defineMessages } from '../../i18n/messages';

// U+200F keeps an Arabic line right-to-left when its subject is a Latin name.
export const changeMessages = defineMessages({
  added: {
    en: '%{subject}: add %{item}',
    es: '%{subject}: añadir %{item}',
    fr: '%{subject} : ajouter %{item}',
    pt: '%{subject}: adicionar %{item}',
    ru: '%{subject}: добавить «%{item}»',
    ar: '\u200f%{subject}: إضافة %{item}',
  },
  removed: {
    en: '%{subject}: remove %{item}',
    es: '%{subject}: quitar %{item}',
    fr: '%{subject} : retirer %{item}',
    pt: '%{subject}: remover %{item}',
    ru: '%{subject}: убрать «%{item}»',
    ar: '\u200f%{subject}: إزالة %{item}',
  },
  changed: {
    en: '%{subject}: change %{item}',
    es: '%{subject}: cambiar %{item}',
    fr: '%{subject} : modifier %{item}',
    pt: '%{subject}: alterar %{item}',
    ru: '%{subject}: изменить «%{item}»',
    ar: '\u200f%{subject}: تغيير %{item}',
  },
  blocks: { en: 'blocks', es: 'bloques', fr: 'des blocs', pt: 'blocos', ru: 'блоки', ar: 'كتل' },
  settings: {
    en: 'settings',
    es: 'los ajustes',
    fr: 'les réglages',
    pt: 'as configurações',
    ru: 'настройки',
    ar: 'الإعدادات',
  },
  variable: {
    en: 'the variable %{name}',
    es: 'la variable %{name}',
    fr: 'la variable %{name}',
    pt: 'a variável %{name}',
    ru: 'переменная %{name}',
    ar: 'المتغير %{name}',
  },
  scene: {
    en: 'the scene %{name}',
    es: 'la escena %{name}',
    fr: 'la scène %{name}',
    pt: 'a cena %{name}',
    ru: 'сцена %{name}',
    ar: 'المشهد %{name}',
  },
  prefab: {
    en: 'the prefab %{name}',
    es: 'el prefab %{name}',
    fr: 'le préfab %{name}',
    pt: 'o prefab %{name}',
    ru: 'префаб %{name}',
    ar: 'القالب %{name}',
  },
  on: { en: 'on', es: 'sí', fr: 'oui', pt: 'sim', ru: 'да', ar: 'نعم' },
  off: { en: 'off', es: 'no', fr: 'non', pt: 'não', ru: 'нет', ar: 'لا' },
});
