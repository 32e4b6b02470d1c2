import { defineMessages } from '../../i18n/messages';

export const deviceErrorMessages = defineMessages({
  'device.storageFull': {
    en: 'Your device is out of storage. Free some space and try again.',
    es: 'El dispositivo no tiene espacio. Libera espacio e inténtalo de nuevo.',
    fr: 'Le stockage de l’appareil est plein. Libérez de l’espace et réessayez.',
    pt: 'O dispositivo está sem espaço. Libere espaço e tente novamente.',
    ru: 'На устройстве нет места. Освободите место и повторите попытку.',
    ar: 'لا توجد مساحة كافية على جهازك. أفرغ بعض المساحة ثم حاول مرة أخرى.',
  },
  'device.sharingUnavailable': {
    en: 'This device can’t share files.',
    es: 'Este dispositivo no puede compartir archivos.',
    fr: 'Cet appareil ne peut pas partager de fichiers.',
    pt: 'Este dispositivo não pode compartilhar arquivos.',
    ru: 'Это устройство не может делиться файлами.',
    ar: 'لا يمكن لهذا الجهاز مشاركة الملفات.',
  },
  'number.invalid': {
    en: 'Enter a number or a calculation, such as 1.5 or 2×8.',
    es: 'Escribe un número o un cálculo, como 1,5 o 2×8.',
    fr: 'Saisissez un nombre ou un calcul, comme 1,5 ou 2×8.',
    pt: 'Digite um número ou um cálculo, como 1,5 ou 2×8.',
    ru: 'Введите число или выражение, например 1,5 или 2×8.',
    ar: 'أدخل رقمًا أو عملية حسابية، مثل 1.5 أو 2×8.',
  },
  'number.notInteger': {
    en: 'Enter a whole number.',
    es: 'Escribe un número entero.',
    fr: 'Saisissez un nombre entier.',
    pt: 'Digite um número inteiro.',
    ru: 'Введите целое число.',
    ar: 'أدخل عددًا صحيحًا.',
  },
  'number.tooSmall': {
    en: 'The smallest allowed value is %{min}.',
    es: 'El valor mínimo es %{min}.',
    fr: 'La valeur minimale est %{min}.',
    pt: 'O valor mínimo é %{min}.',
    ru: 'Минимальное значение: %{min}.',
    ar: 'أصغر قيمة مسموح بها هي %{min}.',
  },
  'number.tooLarge': {
    en: 'The largest allowed value is %{max}.',
    es: 'El valor máximo es %{max}.',
    fr: 'La valeur maximale est %{max}.',
    pt: 'O valor máximo é %{max}.',
    ru: 'Максимальное значение: %{max}.',
    ar: 'أكبر قيمة مسموح بها هي %{max}.',
  },
});
