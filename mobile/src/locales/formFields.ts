import { defineMessages } from '@glowsmith/engine/i18n/messages';

export const formFieldMessages = defineMessages({
  showSecret: {
    en: 'Show %{label}',
    es: 'Mostrar: %{label}',
    fr: 'Afficher : %{label}',
    pt: 'Mostrar: %{label}',
    ru: 'Показать: %{label}',
    ar: 'إظهار %{label}',
  },
});
