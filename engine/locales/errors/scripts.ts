import { defineMessages } from '../../i18n/messages';

export const scriptErrorMessages = defineMessages({
  'scripts.nameInvalid': {
    en: 'Use letters, digits and _ with no spaces, and start with a letter.',
    es: 'Usa letras, dígitos y _ sin espacios, y empieza por una letra.',
    fr: 'Utilisez des lettres, des chiffres et _ sans espaces, en commençant par une lettre.',
    pt: 'Use letras, dígitos e _ sem espaços, e comece com uma letra.',
    ru: 'Используйте буквы, цифры и _ без пробелов и начните с буквы.',
    ar: 'استخدم حروفًا وأرقامًا و _ دون مسافات، وابدأ بحرف.',
  },
  'scripts.nameTaken': {
    en: 'There is already a script with this name.',
    es: 'Ya hay un script con este nombre.',
    fr: 'Un script porte déjà ce nom.',
    pt: 'Já existe um script com este nome.',
    ru: 'Скрипт с таким именем уже есть.',
    ar: 'يوجد برنامج نصي بهذا الاسم.',
  },
  'scripts.nameReserved': {
    en: '“%{name}” already has a meaning in code. Choose another name.',
    es: '«%{name}» ya tiene un significado en el código. Elige otro nombre.',
    fr: '« %{name} » a déjà un sens dans le code. Choisissez un autre nom.',
    pt: '“%{name}” já tem um significado no código. Escolha outro nome.',
    ru: '«%{name}» уже что-то значит в коде. Выберите другое имя.',
    ar: 'للاسم «%{name}» معنى محجوز في الشيفرة. اختر اسمًا آخر.',
  },
});
