import { defineMessages } from '../../i18n/messages';

export const generalErrorMessages = defineMessages({
  unexpected: {
    en: 'Something went wrong. Try again.',
    es: 'Algo salió mal. Inténtalo de nuevo.',
    fr: 'Un problème est survenu. Réessayez.',
    pt: 'Algo deu errado. Tente novamente.',
    ru: 'Что-то пошло не так. Попробуйте ещё раз.',
    ar: 'حدث خطأ ما. حاول مرة أخرى.',
  },
  cancelled: {
    en: 'Cancelled.',
    es: 'Cancelado.',
    fr: 'Annulé.',
    pt: 'Cancelado.',
    ru: 'Отменено.',
    ar: 'تم الإلغاء.',
  },
});
